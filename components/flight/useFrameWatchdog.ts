import { useCallback, useEffect } from "react";
import {
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import type { FlightReadings } from "@/domain/flight/flightReadings";

/** A longer pause between display frames is a suspended UI thread, not a blocked JavaScript thread. */
const MAX_DISPLAY_INTERVAL_MS = 100;

const EXPIRED_READINGS = {
  attitudeStatus: "failed",
  peakLoadFactorG: null,
  flightPathDeg: null,
  isTrackReliable: false,
  gpsQuality: "stale",
  speedTrendKt: 0,
  isAltitudeReliable: false,
  altitudeDeviation: null,
  courseDeviationDeg: null,
} satisfies Partial<FlightReadings>;

/**
 * The store's timeouts run on the JavaScript thread. If that thread blocks, this expires the frame
 * from the UI thread, so that the horizon cannot freeze in a believable position.
 */
export function useFrameWatchdog(
  frame: SharedValue<FlightReadings>,
  isVisible: boolean
): DerivedValue<FlightReadings> {
  const frameAgeMs = useSharedValue(0);
  const isExpired = useDerivedValue(() => frameAgeMs.get() >= MOTION_TIMEOUT_MS);

  useAnimatedReaction(
    () => frame.get(),
    () => frameAgeMs.set(0)
  );
  // Memoized, because Reanimated registers the frame callback again whenever it changes.
  const increaseFrameAge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      frameAgeMs.set(
        frameAgeMs.get() + Math.min(timeSincePreviousFrame ?? 0, MAX_DISPLAY_INTERVAL_MS)
      );
    },
    [frameAgeMs]
  );
  const { setActive } = useFrameCallback(increaseFrameAge, false);
  useEffect(() => setActive(isVisible), [setActive, isVisible]);

  return useDerivedValue(() =>
    isExpired.get() ? { ...frame.get(), ...EXPIRED_READINGS } : frame.get()
  );
}
