import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { SilenceButton } from "@/components/alerts/SilenceButton";
import { DashGauge, GAUGE_CHANNELS } from "@/components/fuel/DashGauge";
import { FuelCaption, FuelText } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { getLimitsEditorHref } from "@/components/shell/routeHrefs";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { isFuelEstimateAlert } from "@/domain/fuel/fuelAlerts";
import { useAlerts, useSoundingWarning } from "@/hooks/useAlerts";
import { useAppContext } from "@/hooks/useAppContext";
import { useDemoGuard } from "@/hooks/useDemoGuard";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { usePolledValue } from "@/hooks/usePolledValue";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Aircraft } from "@/types/aircraft";

const TEXT = FUEL_TEXT.banner;
const BANNER_HEIGHT = 60;

function SourceLink() {
  const { scale } = useFuelLayout();
  const palette = usePalette();
  const openScreen = useOpenScreen();
  const { engineModuleSource } = useAppContext().services;
  const isModuleSelected = usePreferences((state) => state.settings.sensorSource === "module");
  const readConnection = useCallback(
    () => engineModuleSource.getConnection(),
    [engineModuleSource]
  );
  const connection = usePolledValue(readConnection, useIsPageVisible("engine") && isModuleSelected);
  const isComingSoon = isModuleSelected && connection.state === "unavailable";
  const frame = {
    paddingHorizontal: 14 * scale,
    gap: 2 * scale,
    backgroundColor: palette.raisedPanel,
    borderColor: palette.outline,
  };
  return (
    <AppPressable
      accessibilityHint={isComingSoon ? TEXT.comingSoonHint : TEXT.title}
      aria-label={TEXT.sensorSource}
      onPress={() => openScreen("/sensor-source")}
      role="button"
      style={({ pressed }) => [styles.sourceLink, frame, pressed && PRESSED_STYLE]}
    >
      <FuelText color={isModuleSelected && !isComingSoon ? "cautionText" : "primaryText"} size={16}>
        {TEXT.title}
      </FuelText>
      <View style={styles.row}>
        <FuelCaption color="accent">
          {isComingSoon ? TEXT.comingSoon : TEXT.sensorSource}
        </FuelCaption>
        <AppIcon name="chevron-forward" size={14 * scale} />
      </View>
    </AppPressable>
  );
}

interface BannerActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function BannerAction({ label, icon, onPress }: BannerActionProps) {
  const { scale } = useFuelLayout();
  const palette = usePalette();
  const frame = { paddingHorizontal: 10 * scale, gap: 4 * scale, borderColor: palette.outline };
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [styles.action, frame, pressed && PRESSED_STYLE]}
    >
      <AppIcon name={icon} size={22 * scale} />
      <FuelText color="accent" size={12}>
        {label}
      </FuelText>
    </AppPressable>
  );
}

/**
 * A warning stays active without data, because missing data does not indicate that the fault has
 * ended.
 */
function LatchedWarning({ text }: { text: string }) {
  const { scale } = useFuelLayout();
  const frame = { paddingHorizontal: GAPS.md * scale, backgroundColor: usePalette().warningFill };
  return (
    <View accessible role="alert" style={[styles.warning, frame]}>
      <FuelText color="textOnWarning" size={15}>
        {text}
      </FuelText>
      <FuelCaption color="textOnWarning" size={12}>
        {TEXT.latchedWarning}
      </FuelCaption>
    </View>
  );
}

/** The top row of the engine page without engine data: the cause, and a dash for each gauge. */
export function NoDataBanner({ aircraft }: { aircraft: Aircraft }) {
  const { scale, isNarrow, arrangement } = useFuelLayout();
  const openScreen = useOpenScreen();
  const { isDemoOffered, startDemo } = useDemoGuard();
  const warningText = useAlerts(
    ({ rankedAlerts }) =>
      rankedAlerts
        .find(({ id, level }) => level === "warning" && !isFuelEstimateAlert(id))
        ?.text.replace("\n", " ") ?? null
  );
  const soundingWarning = useSoundingWarning();
  const isVisible = useIsPageVisible("engine");
  const isMissingLimits = aircraft.limits === null;
  const hasTwoRows = arrangement === "portrait";
  const rowFrame = { height: BANNER_HEIGHT * scale - 2 * OUTLINE_WIDTH };

  function openLimitsEditor() {
    openScreen(getLimitsEditorHref(aircraft.profile.id));
  }

  const isShort = isNarrow || isMissingLimits || warningText !== null;
  const gauges = (
    <View style={[styles.gauges, rowFrame]}>
      {isVisible && soundingWarning !== null && isFuelEstimateAlert(soundingWarning.id) ? (
        <SilenceButton scale={scale} warning={soundingWarning} />
      ) : (
        GAUGE_CHANNELS.map((channel) => (
          <DashGauge channel={channel} isShort={isShort} key={channel} />
        ))
      )}
    </View>
  );

  return (
    <Panel
      border={warningText === null ? "outline" : "warningBand"}
      style={[styles.banner, { borderRadius: CORNER_RADII.panel * scale }]}
    >
      <View style={[styles.cells, rowFrame]}>
        <SourceLink />
        {hasTwoRows ? <View style={styles.gauges} /> : gauges}
        {isMissingLimits ? (
          <BannerAction
            icon={aircraft.limitsError ? "alert-circle-outline" : "thermometer-outline"}
            label={aircraft.limitsError ? TEXT.limitsUnread : TEXT.setLimits}
            onPress={openLimitsEditor}
          />
        ) : null}
        {isDemoOffered && warningText === null ? (
          <BannerAction
            icon="play-circle-outline"
            label={COMMON_TEXT.startDemo}
            onPress={startDemo}
          />
        ) : null}
        {warningText === null ? null : <LatchedWarning text={warningText} />}
      </View>
      {hasTwoRows ? (
        <>
          <Divider />
          {gauges}
        </>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: "hidden" },
  cells: { flexDirection: "row" },
  row: { flexDirection: "row", alignItems: "center" },
  sourceLink: { justifyContent: "center", borderRightWidth: OUTLINE_WIDTH },
  gauges: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  action: { alignItems: "center", justifyContent: "center", borderLeftWidth: OUTLINE_WIDTH },
  warning: { justifyContent: "center" },
});
