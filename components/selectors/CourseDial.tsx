import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { recordPicture } from "@/components/drawing/drawingTools";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { DIAL_SIDE, drawCompassRose, drawCourseDial } from "@/components/selectors/drawCourseDial";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { useFlightFrame } from "@/hooks/useFlightTelemetry";
import { usePreferences } from "@/hooks/usePreferences";
import { SELECTOR_TEXT } from "@/i18n/flightText";
import type { Point } from "@/types/geometry";
import { convertToDegrees } from "@/utils/angles";
import { formatBearing } from "@/utils/format";

/** Share of the radius around the centre in which a small slip would swing the course widely. */
const DEAD_ZONE_RATIO = 0.4;

export function CourseDial({ onDrag }: { onDrag: (bearingDeg: number) => void }) {
  const { contentSide } = useSelectorLayout();
  const tools = useDrawingTools();
  const frame = useFlightFrame(true);
  const courseDeg = usePreferences((state) => state.courseDeg);
  const referenceName = usePreferences(
    (state) => SELECTOR_TEXT.course.references[state.settings.trackReference]
  );
  const compassRose = useMemo(
    () => recordPicture(tools, (painter) => drawCompassRose(painter, referenceName)),
    [tools, referenceName]
  );

  function handleTouch({ x, y }: Point) {
    const radius = contentSide / 2;
    if (Math.hypot(x - radius, y - radius) > radius * DEAD_ZONE_RATIO) {
      onDrag(convertToDegrees(Math.atan2(x - radius, radius - y)));
    }
  }

  const panGesture = usePanGesture({
    testID: SELECTOR_TEXT.course.compassRose,
    disableReanimated: true,
    minDistance: 0,
    onBegin: (event) => handleTouch(event),
    onUpdate: (event) => handleTouch(event),
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        aria-label={SELECTOR_TEXT.course.compassRose}
        aria-valuetext={`${formatBearing(courseDeg)}° ${referenceName}`}
        collapsable={false}
        role="img"
        style={[styles.dial, { width: contentSide, height: contentSide }]}
      >
        <InstrumentCanvas
          drawFrame={drawCourseDial}
          frame={frame}
          scale={contentSide / DIAL_SIDE}
          scene={compassRose}
          testID="course-dial-canvas"
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: "center" },
});
