import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";

/** Half of a 1.25 Hz cycle. */
const FLASH_PHASE_DURATION_MS = 400;

/** Alternates while `shouldFlash`, unless the system asks for reduced motion. Otherwise it is true. */
export function useFlashPhase(shouldFlash: boolean): SharedValue<boolean> {
  const isFlashOn = useSharedValue(true);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (!shouldFlash || isMotionReduced) {
      return;
    }
    let isOn = true;
    const intervalId = setInterval(() => {
      isOn = !isOn;
      isFlashOn.set(isOn);
    }, FLASH_PHASE_DURATION_MS);
    return () => {
      clearInterval(intervalId);
      isFlashOn.set(true);
    };
  }, [shouldFlash, isMotionReduced, isFlashOn]);

  return isFlashOn;
}
