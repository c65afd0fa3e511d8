import { useEffect, useState } from "react";
import {
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";

/** A longer display interval indicates a suspended UI thread, not a blocked JavaScript thread. */
const MAX_DISPLAY_INTERVAL_MS = 100;

interface FrameWatchdogOptions {
  timeoutMs: number;
  isVisible: boolean;
}

function createFrameAgeCounter(frameAgeMs: SharedValue<number>) {
  return ({ timeSincePreviousFrame }: FrameInfo) => {
    "worklet";
    frameAgeMs.set(
      frameAgeMs.get() + Math.min(timeSincePreviousFrame ?? 0, MAX_DISPLAY_INTERVAL_MS)
    );
  };
}

/**
 * Returns whether `frame` has been unchanged for `timeoutMs`. It runs on the UI thread, so it also
 * expires while the JavaScript thread, which runs the stores' timeouts, is blocked.
 */
export function useFrameWatchdog<Frame>(
  frame: SharedValue<Frame>,
  { timeoutMs, isVisible }: FrameWatchdogOptions
): DerivedValue<boolean> {
  const frameAgeMs = useSharedValue(0);
  useAnimatedReaction(
    () => frame.get(),
    () => frameAgeMs.set(0)
  );

  // Reanimated registers a changed callback again, and React Compiler removes a `useCallback` here.
  const [increaseFrameAge] = useState(() => createFrameAgeCounter(frameAgeMs));
  const { setActive } = useFrameCallback(increaseFrameAge, false);
  useEffect(() => setActive(isVisible), [setActive, isVisible]);

  return useDerivedValue(() => frameAgeMs.get() >= timeoutMs);
}
