"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawPolygon } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import type { Point } from "@/types/geometry";

export const BUG_HALF_WIDTH = 12;

const BUG_OUTLINE = [
  { x: -BUG_HALF_WIDTH, y: 0 },
  { x: BUG_HALF_WIDTH, y: 0 },
  { x: BUG_HALF_WIDTH, y: 9 },
  { x: 6, y: 9 },
  { x: 0, y: 2.5 },
  { x: -6, y: 9 },
  { x: -BUG_HALF_WIDTH, y: 9 },
];

/** Draws a notched marker with its base centred on `base`. At rotation 0 the notch opens downwards. */
export function drawSelectionBug(
  painter: Painter,
  base: Point,
  rotationDeg: number,
  color: ColorName
): void {
  painter.canvas.save();
  painter.canvas.translate(base.x, base.y);
  painter.canvas.rotate(rotationDeg, 0, 0);
  drawPolygon(painter, BUG_OUTLINE, { color });
  painter.canvas.restore();
}
