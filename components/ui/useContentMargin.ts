import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";

/** Returns the side margin that centres content of at most `maxWidth` points in the safe area. */
export function useContentMargin(minMargin: number, maxWidth = MAX_CONTENT_WIDTH): number {
  const { width, insets } = useViewport();
  return Math.max(minMargin, insets.left, insets.right, (width - maxWidth) / 2);
}
