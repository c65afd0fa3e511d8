import { StyleSheet, View } from "react-native";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { DemoWatermark } from "@/components/ui/DemoWatermark";
import { getTurnDirection } from "@/domain/flight/guidance";
import { useGuidanceReading } from "@/hooks/useGuidance";
import { usePalette } from "@/hooks/usePalette";
import { getAbsoluteStyle } from "@/utils/geometry";

/** Puts the demo watermark in the turn cue slot that is not in use. */
export function FlightWatermark({ layout }: { layout: FlightLayout }) {
  const { scale, turnCues } = layout;
  const palette = usePalette();
  const isCueOnLeft = useGuidanceReading(
    (state) => getTurnDirection(state.courseDeviationDeg ?? 0) === "left"
  );
  return (
    <View
      style={[getAbsoluteStyle(isCueOnLeft ? turnCues.right : turnCues.left, scale), styles.slot]}
    >
      <DemoWatermark
        color="overlayText"
        size={31 * scale}
        style={{
          textShadowColor: palette.overlayBackground,
          textShadowRadius: 4,
          textShadowOffset: { width: 0, height: 1 },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", justifyContent: "flex-end", pointerEvents: "none" },
});
