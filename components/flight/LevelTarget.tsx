import { StyleSheet, View } from "react-native";
import { GestureDetector, useLongPressGesture } from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { useLevelAttitude } from "@/hooks/useLevelAttitude";
import { usePalette } from "@/hooks/usePalette";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT } from "@/i18n/flightText";
import { getAbsoluteStyle } from "@/utils/geometry";

const HOLD_DURATION_MS = 1200;
const MAX_HOLD_DISTANCE = 24;
/**
 * The indicator stays hidden for this fraction of the long press, so that a tap or a swipe never
 * shows it.
 */
const HIDDEN_PROGRESS = 0.2;
const LEVEL_ACTIONS = [{ name: "level", label: FLIGHT_TEXT.level.action }];

/** Covers the attitude indicator and levels it on a long press. */
export function LevelTarget({
  layout,
  accessibilityValue,
}: {
  layout: FlightLayout;
  accessibilityValue: string;
}) {
  const { scale, center, attitude, trackBox } = layout;
  const palette = usePalette();
  const { levelAttitude } = useLevelAttitude();
  const progress = useSharedValue(0);

  const longPressGesture = useLongPressGesture({
    testID: FLIGHT_ACCESSIBILITY_TEXT.labels.attitude,
    disableReanimated: true,
    minDuration: HOLD_DURATION_MS,
    maxDistance: MAX_HOLD_DISTANCE,
    onBegin: () =>
      progress.set(
        withTiming(1, {
          duration: HOLD_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        })
      ),
    onActivate: () => {
      progress.set(0);
      levelAttitude();
    },
    onFinalize: () => progress.set(0),
  });
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > HIDDEN_PROGRESS ? 1 : 0,
  }));
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const targetRect = { ...attitude, height: Math.min(attitude.height, trackBox.y - attitude.y) };
  const indicatorRect = { x: center.x - 80, y: center.y - 84, width: 160, height: 52 };

  return (
    <>
      <View style={getAbsoluteStyle(targetRect, scale)}>
        <GestureDetector gesture={longPressGesture}>
          <View
            accessibilityActions={LEVEL_ACTIONS}
            accessible
            aria-label={FLIGHT_ACCESSIBILITY_TEXT.labels.attitude}
            aria-valuetext={accessibilityValue}
            collapsable={false}
            onAccessibilityAction={levelAttitude}
            role="img"
            style={styles.target}
          />
        </GestureDetector>
      </View>
      <Animated.View
        aria-hidden
        style={[getAbsoluteStyle(indicatorRect, scale), styles.indicator, indicatorStyle]}
      >
        <Panel border="overlayAccent" fill="overlayBackground" style={styles.panel}>
          <InstrumentText color="overlayText" size={16 * scale}>
            {FLIGHT_TEXT.level.progress}
          </InstrumentText>
          <View style={[styles.track, { height: 6 * scale, backgroundColor: palette.glassEdge }]}>
            <Animated.View
              style={[styles.bar, { backgroundColor: palette.overlayAccent }, barStyle]}
            />
          </View>
        </Panel>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  indicator: { pointerEvents: "none", zIndex: 1 },
  panel: { flex: 1, alignItems: "center", justifyContent: "center", gap: GAPS.xs },
  track: { width: "80%", borderRadius: CORNER_RADII.capsule, overflow: "hidden" },
  bar: { flex: 1, transformOrigin: "left" },
});
