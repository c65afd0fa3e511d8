import { useWindowDimensions } from "react-native";
import { useContentMargin } from "@/components/ui/useContentMargin";
import { GAPS, MAX_CONTENT_WIDTH } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";

const LANDSCAPE_MIN_ASPECT_RATIO = 1.2;
/** At a font scale of 1. In a narrower column, a row's title does not fit beside its control. */
const TWO_COLUMN_MIN_WIDTH = 640;
const ONE_COLUMN_MAX_WIDTH = 680;

/** Chooses one or two columns, and the padding that centres them inside the safe area. */
export function useColumnLayout() {
  const { width, height, insets, isTablet } = useViewport();
  const { fontScale } = useWindowDimensions();
  const isLandscape = width >= height * LANDSCAPE_MIN_ASPECT_RATIO;
  const safeWidth = width - insets.left - insets.right;
  const hasTwoColumns = isLandscape && safeWidth >= TWO_COLUMN_MIN_WIDTH * fontScale;
  const gap = isTablet ? GAPS.xl : GAPS.md;
  const margin = useContentMargin(gap, hasTwoColumns ? MAX_CONTENT_WIDTH : ONE_COLUMN_MAX_WIDTH);
  return { isLandscape, hasTwoColumns, gap, horizontalPadding: { paddingHorizontal: margin } };
}
