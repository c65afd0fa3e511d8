"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import type { Point, Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";

const BORDER_WIDTH = 1.5;
const CORNER_RADIUS = 5;
/** A square that is drawn turned by 45°, so that one corner stands out of the box. */
const POINTER_SQUARE = { x: -7, y: -7, width: 14, height: 14 };

interface PointerBox {
  /** The box is the union of these. */
  rects: Rect[];
  /** Centre of the pointer, just inside the border. */
  pointerCenter: Point;
}

function drawLayer(
  painter: Painter,
  { rects, pointerCenter }: PointerBox,
  inset: number,
  color: ColorName
) {
  const insets = { top: inset, right: inset, bottom: inset, left: inset };
  for (const rect of rects) {
    drawRect(painter, insetRect(rect, insets), { color, cornerRadius: CORNER_RADIUS - inset });
  }
  painter.canvas.save();
  painter.canvas.translate(pointerCenter.x, pointerCenter.y);
  painter.canvas.rotate(45, 0, 0);
  drawRect(painter, insetRect(POINTER_SQUARE, insets), { color });
  painter.canvas.restore();
}

/** Draws a black readout box with a white border. */
export function drawPointerBox(painter: Painter, box: PointerBox): void {
  drawLayer(painter, box, 0, "overlayText");
  drawLayer(painter, box, BORDER_WIDTH, "overlayBackground");
}
