import { useMemo } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { TABLET_MIN_SHORTER_SIDE } from "@/constants/layout";
import type { Viewport } from "@/types/geometry";

/** Reads the root safe-area provider, whose insets stay correct inside the pager on iOS. */
export function useViewport(): Viewport {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(
    () => ({ width, height, insets, isTablet: Math.min(width, height) >= TABLET_MIN_SHORTER_SIDE }),
    [width, height, insets]
  );
}
