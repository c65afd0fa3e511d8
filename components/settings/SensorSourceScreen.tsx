import { useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { MessagePanel } from "@/components/settings/MessagePanel";
import { useColumnLayout } from "@/components/settings/useColumnLayout";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { RadioRow } from "@/components/ui/RadioRow";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { GAPS } from "@/constants/layout";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { SENSOR_SOURCE_TEXT as TEXT } from "@/i18n/settingsText";
import { noneEngineSource } from "@/sources/noneEngineSource";
import type { EngineConnection, EngineSource } from "@/types/engine";
import { MISSING_VALUE } from "@/utils/format";

const SOURCE_OPTIONS = [
  { sensorSource: "none", icon: "remove-circle-outline" },
  { sensorSource: "module", icon: "hardware-chip-outline" },
] as const;

function useConnection(source: EngineSource): EngineConnection {
  const readConnection = useCallback(() => source.getConnection(), [source]);
  return usePolledValue(readConnection, true);
}

function SourceChoice() {
  const selectedSource = usePreferences((state) => state.settings.sensorSource);
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <ListGroup role="radiogroup" title={TEXT.sourceHeading}>
      {SOURCE_OPTIONS.map(({ sensorSource, icon }) => (
        <RadioRow
          detail={TEXT.sources[sensorSource].detail}
          icon={icon}
          isSelected={sensorSource === selectedSource}
          key={sensorSource}
          onSelect={() => updateSettings({ sensorSource })}
          title={TEXT.sources[sensorSource].title}
        />
      ))}
    </ListGroup>
  );
}

function ConnectionStatus() {
  const { engineModuleSource } = useAppContext().services;
  const isModuleSelected = usePreferences((state) => state.settings.sensorSource === "module");
  const isDemo = usePreferences((state) => state.settings.demoMode);
  const connection = useConnection(isModuleSelected ? engineModuleSource : noneEngineSource);
  const isConnected = connection.state === "connected";
  return (
    <ListGroup title={TEXT.statusHeading}>
      <ListRow
        detail={isDemo && isModuleSelected ? TEXT.ignoredInDemo : undefined}
        icon="link-outline"
        title={TEXT.connection}
      >
        <AppText color={isConnected ? "normalText" : "secondaryText"} variant="label">
          {isConnected ? TEXT.connected : TEXT.notConnected}
        </AppText>
      </ListRow>
      <ListRow icon="time-outline" title={TEXT.lastFrame}>
        <AppText color={isConnected ? "primaryText" : "secondaryText"} variant="label">
          {connection.lastFrameEpochMs === null
            ? MISSING_VALUE
            : new Date(connection.lastFrameEpochMs).toLocaleTimeString()}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}

export function SensorSourceScreen({ onBack }: { onBack: () => void }) {
  const moduleConnection = useConnection(useAppContext().services.engineModuleSource);
  const { insets } = useViewport();
  const { hasTwoColumns, gap, horizontalPadding } = useColumnLayout();
  return (
    <>
      <ScreenHeader onBack={onBack} title={TEXT.title} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          horizontalPadding,
          { gap, paddingTop: GAPS.xs, paddingBottom: insets.bottom + gap },
        ]}
      >
        <View style={[hasTwoColumns && styles.columns, { gap }]}>
          <View style={hasTwoColumns && styles.column}>
            <SourceChoice />
          </View>
          <View style={hasTwoColumns && styles.column}>
            <ConnectionStatus />
          </View>
        </View>
        {moduleConnection.state === "unavailable" ? (
          <MessagePanel
            detail={TEXT.comingSoonDetail}
            icon="hardware-chip"
            isHorizontal={hasTwoColumns}
            title={TEXT.comingSoon}
          />
        ) : null}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1 },
});
