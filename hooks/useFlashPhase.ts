import { useEffect } from "react";
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";

/** 1.25 Hz. `useIsMotionReduced` replaces Reanimated's own check, which is read only at launch. */
const CYCLE_TIMING = { duration: 800, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * Alternates on the UI thread while `shouldFlash`, unless reduced motion is enabled. Otherwise it
 * is true.
 */
export function useFlashPhase(shouldFlash: boolean): DerivedValue<boolean> {
  const cycleFraction = useSharedValue(0);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (!shouldFlash || isMotionReduced) {
      return;
    }
    cycleFraction.set(
      withRepeat(withTiming(1, CYCLE_TIMING), -1, false, undefined, ReduceMotion.Never)
    );
    return () => cycleFraction.set(0);
  }, [shouldFlash, isMotionReduced, cycleFraction]);

  return useDerivedValue(() => cycleFraction.get() < 0.5);
}
