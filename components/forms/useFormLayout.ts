import { use } from "react";
import { useWindowDimensions } from "react-native";
import { useContentMargin } from "@/components/ui/useContentMargin";
import { InFlightFormContext } from "@/components/ui/useTouchTargetSize";
import { GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";

const NARROW_MAX_WIDTH = 480;

/** Returns the spacing of an editor, whose content is centred inside the safe area. */
export function useFormLayout() {
  const { width, insets, isTablet } = useViewport();
  const { fontScale } = useWindowDimensions();
  const { phoneGap, phoneControlHeight } = use(InFlightFormContext)
    ? { phoneGap: GAPS.sm, phoneControlHeight: TOUCH_TARGETS.inFlight }
    : { phoneGap: GAPS.md, phoneControlHeight: 48 };
  const sectionGap = isTablet ? GAPS.xl : phoneGap;
  const sideMargin = useContentMargin(sectionGap);
  const scaledWidth = (width - 2 * sideMargin) / fontScale;
  return {
    isTablet,
    /** The content width divided by the system font scale, so that large text gets fewer columns. */
    scaledWidth,
    isNarrow: scaledWidth <= NARROW_MAX_WIDTH,
    sectionGap,
    fieldGap: isTablet ? GAPS.lg : phoneGap,
    controlHeight: isTablet ? 56 : phoneControlHeight,
    contentPadding: {
      paddingHorizontal: sideMargin,
      paddingBottom: Math.max(sectionGap, insets.bottom),
    },
  };
}
