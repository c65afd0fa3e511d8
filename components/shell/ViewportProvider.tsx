import { type PropsWithChildren, useMemo } from "react";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { TABLET_MIN_SHORTER_SIDE } from "@/constants/layout";
import { ViewportContext } from "@/hooks/useViewport";

/** Reads the safe area once, at the root, because iOS reports zero insets inside the pager. */
export function ViewportProvider({ children }: PropsWithChildren) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const viewport = useMemo(
    () => ({ width, height, insets, isTablet: Math.min(width, height) >= TABLET_MIN_SHORTER_SIDE }),
    [width, height, insets]
  );
  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}
