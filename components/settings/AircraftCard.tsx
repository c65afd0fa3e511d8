import { StyleSheet, View } from "react-native";
import { FlightLogLink } from "@/components/flightLog/FlightLogLink";
import { formatAircraftSummary, getSetupHint } from "@/components/settings/aircraftSummary";
import { getEditorLinks } from "@/components/settings/editorLinks";
import { SpeedSummary } from "@/components/settings/SpeedSummary";
import { ActionButton } from "@/components/ui/ActionButton";
import type { IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { GAPS } from "@/constants/layout";
import { useOpenScreen } from "@/hooks/useOpenScreen";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { type RecordProblem, SETTINGS_TEXT } from "@/i18n/settingsText";
import type { Aircraft } from "@/types/aircraft";

const TEXT = SETTINGS_TEXT.aircraft;

const PROBLEM_ICONS: Record<RecordProblem, IconName> = {
  absent: "add-circle",
  incomplete: "add-circle",
  rejected: "alert-circle",
  corrupt: "alert-circle",
};

/** The name and summary; a tap makes the aircraft active. */
function AircraftRadio({ aircraft, isActive }: { aircraft: Aircraft; isActive: boolean }) {
  const volumeUnit = usePreferences((state) => state.settings.volumeUnit);
  const updateSettings = usePreferences((state) => state.updateSettings);
  const { id, name } = aircraft.profile;
  const summary = formatAircraftSummary(aircraft, volumeUnit);
  const setupHint = getSetupHint(aircraft);
  return (
    <AppPressable
      accessibilityHint={setupHint ? `${summary}. ${setupHint}` : summary}
      aria-checked={isActive}
      aria-label={name}
      onPress={() => updateSettings({ activeProfileId: id })}
      role="radio"
      style={({ pressed }) => [styles.radio, pressed && PRESSED_STYLE]}
    >
      {isActive ? (
        <IconTile color="textOnAccent" fill="accent" icon="aircraft" />
      ) : (
        <IconTile color="secondaryText" fill="raisedPanel" icon="aircraft" />
      )}
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText style={styles.name} variant="heading">
            {name}
          </AppText>
          {isActive ? (
            <AppText color="accent" variant="overline">
              {TEXT.active}
            </AppText>
          ) : null}
        </View>
        <AppText color="secondaryText" variant="caption">
          {summary}
        </AppText>
        {setupHint ? (
          <AppText color="cautionText" variant="caption">
            {setupHint}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  );
}

function ActiveAircraftDetails({ aircraft }: { aircraft: Aircraft }) {
  const { isTablet } = useViewport();
  const openScreen = useOpenScreen();
  return (
    <>
      <View style={[styles.details, { gap: isTablet ? GAPS.md : GAPS.sm }]}>
        <SpeedSummary speeds={aircraft.profile} />
        <View style={styles.editorButtons}>
          {getEditorLinks(aircraft).map(({ shortLabel, icon, href, problem }) => (
            <ActionButton
              icon={problem ? PROBLEM_ICONS[problem] : icon}
              key={shortLabel}
              label={shortLabel}
              onPress={() => openScreen(href)}
              style={styles.editorButton}
            />
          ))}
        </View>
      </View>
      <Divider />
      <FlightLogLink onOpen={openScreen} profileId={aircraft.profile.id} />
    </>
  );
}

interface AircraftCardProps {
  aircraft: Aircraft;
  onOpenMenu: (aircraft: Aircraft) => void;
}

export function AircraftCard({ aircraft, onOpenMenu }: AircraftCardProps) {
  const { id, name } = aircraft.profile;
  const isActive = usePreferences((state) => state.settings.activeProfileId === id);
  return (
    <Panel
      border={isActive ? "accent" : "outline"}
      style={styles.card}
      topFill={isActive ? "accentPanel" : "panelTop"}
    >
      <View style={styles.header}>
        <AircraftRadio aircraft={aircraft} isActive={isActive} />
        <IconButton
          accessibilityLabel={TEXT.formatMenuLabel(name)}
          icon="ellipsis-vertical"
          onPress={() => onOpenMenu(aircraft)}
        />
      </View>
      {isActive ? <ActiveAircraftDetails aircraft={aircraft} /> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: GAPS.sm },
  header: { flexDirection: "row", alignItems: "center" },
  radio: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.md,
    paddingLeft: GAPS.md,
    paddingVertical: GAPS.md,
  },
  text: { flex: 1, gap: 2 },
  name: { flexGrow: 1, maxWidth: "100%" },
  // The active label wraps to its own line, above a name that needs the full width.
  nameRow: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    columnGap: GAPS.sm,
  },
  details: { paddingHorizontal: GAPS.md, paddingBottom: GAPS.md },
  editorButtons: { flexDirection: "row", flexWrap: "wrap", gap: GAPS.sm },
  editorButton: { flexGrow: 1, gap: GAPS.xs, paddingHorizontal: GAPS.xs },
});
