import { StyleSheet, View } from "react-native";
import { getSafeRect } from "@/components/engine/layout/panelGrid";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { isFuelEstimateAlert } from "@/domain/fuel/fuelAlerts";
import { useAlerts, useSoundingWarning } from "@/hooks/useAlerts";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import type { PageName } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { useViewport } from "@/hooks/useViewport";
import { SILENCE_BUTTON_TEXT as TEXT } from "@/i18n/alertText";
import type { RankedAlert } from "@/types/alerts";

/** Layout units. The touch target extends beyond the button. */
const BUTTON_HEIGHT = 42;
const LINE_HEIGHT = 16;

/** Names and acknowledges `warning`, on the pages that have no alert slot. */
export function SilenceButton({ warning, scale }: { warning: RankedAlert; scale: number }) {
  const palette = usePalette();
  const acknowledgeAlert = useAlerts((state) => state.acknowledgeAlert);
  const warningText = warning.text.replace("\n", " ");
  const buttonStyle = {
    height: BUTTON_HEIGHT * scale,
    gap: GAPS.sm * scale,
    paddingHorizontal: GAPS.md * scale,
    borderRadius: CORNER_RADII.control * scale,
    backgroundColor: palette.warningFill,
  };
  const textProps = { color: "textOnWarning", style: { lineHeight: LINE_HEIGHT * scale } } as const;
  return (
    <TapTarget
      aria-live="assertive"
      key={warning.id}
      label={TEXT.formatLabel(warningText)}
      onTap={() => acknowledgeAlert(warning.id)}
      pressedStyle={PRESSED_STYLE}
      style={styles.target}
    >
      <View style={[styles.button, buttonStyle]}>
        <AppIcon color="textOnWarning" name="volume-mute" size={22 * scale} />
        <View>
          <InstrumentText {...textProps} size={14 * scale}>
            {warningText}
          </InstrumentText>
          <InstrumentText {...textProps} size={12 * scale} weight="medium">
            {TEXT.caption}
          </InstrumentText>
        </View>
      </View>
    </TapTarget>
  );
}

/** In the bottom left corner, unless `NoDataBanner` has the button above the fuel estimate. */
export function FloatingSilenceButton({ currentPage }: { currentPage: PageName }) {
  const viewport = useViewport();
  const warning = useSoundingWarning();
  const hasEngineData = useHasEngineData();
  if (warning === null || currentPage === "flight") {
    return null;
  }
  if (currentPage === "engine" && !hasEngineData && isFuelEstimateAlert(warning.id)) {
    return null;
  }
  const position = { left: getSafeRect(viewport).x, bottom: viewport.insets.bottom };
  return (
    <View style={[styles.floating, position]}>
      <SilenceButton scale={1} warning={warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute" },
  target: { minHeight: TOUCH_TARGETS.inFlight, justifyContent: "center" },
  button: { flexDirection: "row", alignItems: "center" },
});
