import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { useEditorContext } from "@/components/forms/editorContext";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TOUCH_TARGETS } from "@/constants/layout";
import { MAX_TAP_DISTANCE } from "@/domain/input/tapRules";
import { usePalette } from "@/hooks/usePalette";
import { useTapGuard } from "@/hooks/useTapGuard";
import { clampToRange } from "@/utils/numbers";

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 10;
const LABEL_WIDTH = 48;
/** A drag activates at this horizontal offset, so that a vertical one scrolls the sheet instead. */
const DRAG_START_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface LevelSliderProps {
  /** The accessibility label, which is also the drag gesture's test id. */
  label: string;
  valueText: string;
  /** Null hides the thumb. */
  fraction: number | null;
  scaleMarks: readonly { label: string; fraction: number }[];
  onChange: (fraction: number) => void;
  onStep: (direction: -1 | 1) => void;
}

export function LevelSlider({
  label,
  valueText,
  fraction,
  scaleMarks,
  onChange,
  onStep,
}: LevelSliderProps) {
  const palette = usePalette();
  const { isSaving } = useEditorContext();
  const { beginTouch } = useTapGuard({ actionKey: label });
  const isTouchAcceptedRef = useRef(false);
  const [width, setWidth] = useState(0);

  function moveThumb({ x }: { x: number }) {
    if (isTouchAcceptedRef.current) {
      onChange(clampToRange((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1));
    }
  }

  const dragGesture = usePanGesture({
    testID: label,
    enabled: !isSaving,
    disableReanimated: true,
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    failOffsetY: [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE],
    onBegin: ({ absoluteX, absoluteY }) => {
      isTouchAcceptedRef.current = beginTouch({ x: absoluteX, y: absoluteY });
    },
    onUpdate: (event) => moveThumb(event),
  });
  const tapGesture = useTapGesture({
    enabled: !isSaving,
    disableReanimated: true,
    maxDistance: DRAG_START_DISTANCE,
    onActivate: (event) => moveThumb(event),
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);
  const position = `${(fraction ?? 0) * 100}%` as const;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessibilityActions={ADJUST_ACTIONS}
        accessible
        aria-label={label}
        aria-valuetext={valueText}
        collapsable={false}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        role="slider"
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: palette.gaugeTrack }]}>
          <View
            style={[
              styles.fill,
              {
                width: position,
                backgroundColor: palette.accent,
                backgroundImage: `linear-gradient(to right, ${palette.gaugeTrack}99, ${palette.gaugeTrack}00)`,
              },
            ]}
          />
          {scaleMarks.map((mark) => (
            <View key={mark.label} style={[styles.mark, { left: `${mark.fraction * 100}%` }]}>
              <View
                style={[styles.tick, mark.fraction % 1 > 0 && { backgroundColor: palette.panel }]}
              />
              <InstrumentText color="secondaryText" size={12} weight="medium">
                {mark.label}
              </InstrumentText>
            </View>
          ))}
          {fraction === null ? null : (
            <View
              style={[
                styles.thumb,
                {
                  left: position,
                  backgroundColor: palette.primaryText,
                  borderColor: palette.panel,
                },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGETS.inFlight, paddingHorizontal: THUMB_SIZE / 2 },
  track: {
    height: TRACK_HEIGHT,
    marginTop: 13,
    borderRadius: TRACK_HEIGHT / 2,
    pointerEvents: "none",
  },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  mark: {
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: "center",
    gap: 12,
  },
  tick: { width: 2, height: TRACK_HEIGHT },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
  },
});
