"worklet";

import { Skia } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawMarker } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import type { Point } from "@/types/geometry";

export const BUG_HALF_WIDTH = 12;

/** Two convex halves, which overlap at the centre so that no seam shows. */
const BUG_HALVES = [-1, 1].map((side) =>
  Skia.Path.Polygon(
    [
      { x: -2 * side, y: 0 },
      { x: BUG_HALF_WIDTH * side, y: 0 },
      { x: BUG_HALF_WIDTH * side, y: 9 },
      { x: 6 * side, y: 9 },
    ],
    true
  )
);

/** Draws a notched marker with its base centred on `base`. At rotation 0 the notch opens downwards. */
export function drawSelectionBug(
  painter: Painter,
  base: Point,
  rotationDeg: number,
  color: ColorName
): void {
  for (const half of BUG_HALVES) {
    drawMarker(painter, half, { ...base, rotationDeg }, { color });
  }
}
