import { useFlightLayout } from "@/components/flight/useFlightLayout";
import { GAPS, OUTLINE_WIDTH, PAGE_DOTS_HEIGHT } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";
import { getAbsoluteStyle } from "@/utils/geometry";

const MAX_PANEL_SIZE = { width: 480, height: 356 };
const PANEL_PADDING = 10;
const KEY_COLUMN_WIDTH = 138;
const KEY_SPACING = 6;

/** Returns the measurements, in points, of a selector that fits between the speed and altitude tapes. */
export function useSelectorLayout() {
  const { insets, isTablet } = useViewport();
  const { scale, size, attitude, turnCues } = useFlightLayout().layout;
  // On a phone the keys need the whole height, so the panel also covers the cue and the strip.
  const bottom = isTablet
    ? turnCues.left.y - GAPS.xs
    : size.height - (insets.bottom + PAGE_DOTS_HEIGHT) / scale;
  const containerHeight = bottom - attitude.y;
  const width = Math.min(MAX_PANEL_SIZE.width, attitude.width - 2 * GAPS.sm);
  const height = Math.min(MAX_PANEL_SIZE.height, containerHeight);
  const rect = {
    x: attitude.x + (attitude.width - width) / 2,
    y: attitude.y + (containerHeight - height) / 2,
    width,
    height,
  };
  const contentSide =
    Math.min(width - KEY_COLUMN_WIDTH - PANEL_PADDING, height) -
    2 * (PANEL_PADDING + OUTLINE_WIDTH);
  return {
    scale,
    panelStyle: {
      ...getAbsoluteStyle(rect, scale),
      padding: PANEL_PADDING * scale,
      gap: PANEL_PADDING * scale,
    },
    keyColumnStyle: { width: KEY_COLUMN_WIDTH * scale, gap: KEY_SPACING * scale },
    keyGap: KEY_SPACING * scale,
    /** Side of the largest square beside the key column. */
    contentSide: contentSide * scale,
  };
}
