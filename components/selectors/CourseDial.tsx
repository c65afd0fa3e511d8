import { use, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { recordPicture } from "@/components/drawing/drawingTools";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { DIAL_SIDE, drawCompassRose, drawCourseDial } from "@/components/selectors/drawCourseDial";
import { ReportInputContext } from "@/components/selectors/useInputTimeout";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { useAppContext } from "@/hooks/useAppContext";
import { useGuidance, useGuidanceReading } from "@/hooks/useGuidance";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import { useTapGuard } from "@/hooks/useTapGuard";
import { SELECTOR_TEXT } from "@/i18n/selectorText";
import type { Point } from "@/types/geometry";
import { convertToDegrees } from "@/utils/angles";
import { formatBearing } from "@/utils/format";

const TEXT = SELECTOR_TEXT.course;
/** Fraction of the radius within which a small touch offset would cause a large course change. */
const DEAD_ZONE_RATIO = 0.4;

function selectFrame(readings: GuidanceReadings): GuidanceReadings {
  return readings;
}

export function CourseDial() {
  const { displaySide } = useSelectorLayout();
  const tools = useDrawingTools();
  const reportInput = use(ReportInputContext);
  const { beginTouch } = useTapGuard({ actionKey: TEXT.compassRose });
  const isDraggingRef = useRef(false);
  const frame = useStoreFrame(useAppContext().stores.guidanceReadings, selectFrame, true);
  const setCourse = useGuidance((state) => state.setCourse);
  const referenceName = useGuidance((state) => TEXT.references[state.courseReference]);
  const valueText = useGuidanceReading(({ courseDeg }) =>
    courseDeg === null ? TEXT.off : `${formatBearing(courseDeg)}° ${referenceName}`
  );
  const compassRose = useMemo(
    () => recordPicture(tools, (painter) => drawCompassRose(painter, referenceName)),
    [tools, referenceName]
  );
  const radius = displaySide / 2;

  function calculateRadiusRatio({ x, y }: Point): number {
    return Math.hypot(x - radius, y - radius) / radius;
  }

  function dragCourse(point: Point) {
    if (isDraggingRef.current && calculateRadiusRatio(point) > DEAD_ZONE_RATIO) {
      reportInput();
      setCourse(convertToDegrees(Math.atan2(point.x - radius, radius - point.y)));
    }
  }

  const panGesture = usePanGesture({
    testID: TEXT.compassRose,
    disableReanimated: true,
    minDistance: 0,
    // A drag must start on the rose, and may then leave it.
    onBegin: (event) => {
      isDraggingRef.current =
        calculateRadiusRatio(event) <= 1 && beginTouch({ x: event.absoluteX, y: event.absoluteY });
      dragCourse(event);
    },
    onUpdate: (event) => dragCourse(event),
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        aria-label={TEXT.compassRose}
        aria-valuetext={valueText}
        collapsable={false}
        role="img"
        style={[styles.dial, { width: displaySide, height: displaySide }]}
      >
        <InstrumentCanvas
          drawFrame={drawCourseDial}
          frame={frame}
          scale={displaySide / DIAL_SIDE}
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
