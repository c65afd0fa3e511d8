import { useFlightLayout } from "@/components/flight/useFlightLayout";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import { getAbsoluteStyle } from "@/utils/geometry";

const MAX_PANEL_SIZE = { width: 446, height: 300 };
const PANEL_PADDING = 8;
const KEY_GAP = 6;
const ROW_COUNT = 4;

/** Returns the measurements, in points, of a selector that leaves the tapes and the alert slot free. */
export function useSelectorLayout() {
  const { scale, selectorArea } = useFlightLayout();
  const width = Math.min(MAX_PANEL_SIZE.width, selectorArea.width);
  const height = Math.min(MAX_PANEL_SIZE.height, selectorArea.height);
  const rect = {
    x: selectorArea.x + (selectorArea.width - width) / 2,
    y: selectorArea.y + (selectorArea.height - height) / 2,
    width,
    height,
  };
  const keyGap = KEY_GAP * scale;
  const inset = PANEL_PADDING * scale + OUTLINE_WIDTH;
  const columnWidth = (width * scale - 2 * inset - keyGap) / 2;
  const keyHeight = (height * scale - 2 * inset - (ROW_COUNT - 1) * keyGap) / ROW_COUNT;
  return {
    scale,
    panelStyle: {
      ...getAbsoluteStyle(rect, scale),
      padding: PANEL_PADDING * scale,
      gap: keyGap,
      borderRadius: CORNER_RADII.dialog * scale,
    },
    keyGap,
    keyHeight,
    /** Width of each of the two columns. */
    columnWidth,
    /** Side of the largest square in the display column. */
    displaySide: Math.min(columnWidth, (ROW_COUNT - 1) * (keyHeight + keyGap) - keyGap),
  };
}
