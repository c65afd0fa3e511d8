import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { PillButton } from "@/components/flight/PillButton";
import { StatusPill } from "@/components/flight/StatusPill";
import { CORNER_RADII } from "@/constants/layout";
import { useFlashPhase } from "@/hooks/useFlashPhase";
import { useIsPageVisible, usePager } from "@/hooks/usePager";
import { usePalette } from "@/hooks/usePalette";
import { SPOKEN_FLIGHT_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle } from "@/utils/geometry";

const DIMMED_FILL_OPACITY = 0.55;

/** The most urgent red engine alert. Its fill flashes behind steady text. */
export function EngineAlertButton({ layout, text }: { layout: FlightLayout; text: string }) {
  const palette = usePalette();
  const { showPage } = usePager();
  const isFlashOn = useFlashPhase(useIsPageVisible("flight"));
  const flashStyle = useAnimatedStyle(() => ({
    opacity: isFlashOn.get() ? 1 : DIMMED_FILL_OPACITY,
  }));
  return (
    <PillButton
      hint={SPOKEN_FLIGHT_TEXT.hints.engineAlert}
      label={text}
      onTap={() => showPage("engine")}
      style={getAbsoluteStyle(layout.cornerFlag, layout.scale)}
    >
      <StatusPill scale={layout.scale} text={text} tone="neutral">
        <Animated.View
          style={[styles.fill, { backgroundColor: palette.warningFill }, flashStyle]}
        />
      </StatusPill>
    </PillButton>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, borderRadius: CORNER_RADII.capsule },
});
