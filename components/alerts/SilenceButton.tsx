import { StyleSheet, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useAlerts } from "@/hooks/useAlerts";
import { usePalette } from "@/hooks/usePalette";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { SILENCE_BUTTON_TEXT as TEXT } from "@/i18n/alertText";

const BUTTON_HEIGHT = 44;

/** Names and acknowledges the warning that is sounding, on the pages that have no alert slot. */
export function SilenceButton() {
  const palette = usePalette();
  const { insets } = useViewport();
  const isSoundEnabled = usePreferences((state) => state.settings.isSoundEnabled);
  const acknowledgeAlert = useAlerts((state) => state.acknowledgeAlert);
  const alert = useAlerts(({ rankedAlerts, repeatingAlertId }) =>
    rankedAlerts.find(({ id }) => id === repeatingAlertId)
  );
  if (alert === undefined || !isSoundEnabled) {
    return null;
  }

  const alertText = alert.text.replace("\n", " ");
  const position = { left: Math.max(insets.left, GAPS.sm), bottom: insets.bottom };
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
