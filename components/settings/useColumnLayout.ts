import { GAPS, MAX_CONTENT_WIDTH } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";

const LANDSCAPE_MIN_ASPECT_RATIO = 1.2;
const TWO_COLUMN_MIN_WIDTH = 640;
const ONE_COLUMN_MAX_WIDTH = 620;

/** Chooses one or two columns, and the padding that centres them inside the safe area. */
export function useColumnLayout(maxColumnCount: 1 | 2 = 2) {
  const { width, height, insets, isTablet } = useViewport();
  const isLandscape = width >= height * LANDSCAPE_MIN_ASPECT_RATIO;
  const safeWidth = width - insets.left - insets.right;
  const hasTwoColumns = maxColumnCount === 2 && isLandscape && safeWidth >= TWO_COLUMN_MIN_WIDTH;
  const maxContentWidth = hasTwoColumns ? MAX_CONTENT_WIDTH : ONE_COLUMN_MAX_WIDTH;
  const gap = isTablet ? GAPS.xl : GAPS.md;
  const margin = Math.max(gap, (width - maxContentWidth) / 2);
  return {
    isLandscape,
    hasTwoColumns,
    gap,
    horizontalPadding: {
      paddingLeft: Math.max(insets.left, margin),
      paddingRight: Math.max(insets.right, margin),
    },
  };
}
