import { StyleSheet, View } from "react-native";
import { getSafeRect } from "@/components/engine/layout/panelGrid";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useAlerts } from "@/hooks/useAlerts";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { usePalette } from "@/hooks/usePalette";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { SILENCE_BUTTON_TEXT as TEXT } from "@/i18n/alertText";

const BUTTON_HEIGHT = 44;

/** Covers no reading: either the dash gauges above the fuel estimate, or the bottom left corner. */
function useButtonPosition(page: "engine" | "settings") {
  const viewport = useViewport();
  const hasEngineData = useHasEngineData();
  const { x, y } = getSafeRect(viewport);
  return page === "engine" && !hasEngineData
    ? ({ top: y, alignSelf: "center" } as const)
    : { left: x, bottom: Math.max(viewport.insets.bottom, GAPS.xs) };
}

/** Names and acknowledges the warning that is sounding, on the pages that have no alert slot. */
export function SilenceButton({ page }: { page: "engine" | "settings" }) {
  const palette = usePalette();
  const position = useButtonPosition(page);
  const isSoundEnabled = usePreferences((state) => state.settings.isSoundEnabled);
  const acknowledgeAlert = useAlerts((state) => state.acknowledgeAlert);
  const alert = useAlerts(({ rankedAlerts, repeatingAlertId }) =>
    rankedAlerts.find(({ id }) => id === repeatingAlertId)
  );
  if (alert === undefined || !isSoundEnabled) {
    return null;
  }

  const alertText = alert.text.replace("\n", " ");
  const colors = { backgroundColor: palette.warningFill, borderColor: palette.screen };
  return (
    <View aria-live="assertive" style={[styles.frame, position]}>
      <TapTarget
        key={alert.id}
        label={TEXT.formatLabel(alertText)}
        onTap={() => acknowledgeAlert(alert.id)}
        pressedStyle={PRESSED_STYLE}
        style={styles.target}
      >
        <View style={[styles.button, colors]}>
          <AppIcon color="textOnWarning" name="volume-mute" />
          <View>
            <InstrumentText color="textOnWarning" size={14} style={styles.line}>
              {alertText}
            </InstrumentText>
            <InstrumentText color="textOnWarning" size={12} style={styles.line} weight="medium">
              {TEXT.caption}
            </InstrumentText>
          </View>
        </View>
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
  target: { minHeight: TOUCH_TARGETS.inFlight, justifyContent: "flex-end" },
  button: {
    height: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    borderRadius: CORNER_RADII.control,
    borderWidth: 2,
  },
  line: { lineHeight: 16 },
});
