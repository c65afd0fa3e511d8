import { getSafeRect } from "@/components/engine/layout/panelGrid";
import { useViewport } from "@/hooks/useViewport";
import type { Size } from "@/types/geometry";

/** `phone` has the tanks beside the summary card; the others have them beneath it. */
type Arrangement = "phone" | "tablet" | "portrait";

/** The size in layout units that each arrangement needs. The page scales from it to fill the window. */
const DESIGN_SIZES: Record<Arrangement, Size> = {
  phone: { width: 651, height: 348 },
  tablet: { width: 700, height: 510 },
  portrait: { width: 470, height: 632 },
};

const PHONE_MIN_ASPECT_RATIO = 1.7;
const TABLET_MIN_ASPECT_RATIO = 1.2;
const NARROW_MAX_WIDTH = 700;

function selectArrangement({ width, height }: Size): Arrangement {
  if (width / height >= PHONE_MIN_ASPECT_RATIO) {
    return "phone";
  }
  return width / height >= TABLET_MIN_ASPECT_RATIO ? "tablet" : "portrait";
}

export function useFuelLayout() {
  const safeRect = getSafeRect(useViewport());
  const arrangement = selectArrangement(safeRect);
  const { width, height } = DESIGN_SIZES[arrangement];
  const scale = Math.min(safeRect.width / width, safeRect.height / height);
  return {
    /** In points. */
    safeRect,
    /** Points per layout unit. */
    scale,
    arrangement,
    isNarrow: safeRect.width / scale < NARROW_MAX_WIDTH,
  };
}
