"worklet";

import { PathOp, Skia, type SkPath } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawPath, drawRect } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import type { Point, Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

const FADE_DISTANCE = 10;
const READOUT_RADIUS = 5;

/** Returns the opacity of a mark that has `clearance` canvas units left before it must be hidden. */
export function calculateFadeOpacity(clearance: number): number {
  return clampToRange(clearance / FADE_DISTANCE, 0, 1);
}

export function drawGlass(painter: Painter, rect: Rect, cornerRadius: number): void {
  const edgeRect = insetRect(rect, { top: 0.5, right: 0.5, bottom: 0.5, left: 0.5 });
  drawRect(painter, rect, { color: "glass", cornerRadius });
  drawRect(painter, edgeRect, { color: "glassEdge", strokeWidth: 1, cornerRadius });
}

/** Draws the union of `rects` and the polygon `pointer` as one opaque box with an edge. */
export function drawReadoutBox(
  painter: Painter,
  rects: Rect[],
  pointer: Point[],
  edgeColor: ColorName = "readoutEdge"
): void {
  let outline: SkPath = Skia.Path.Polygon(pointer, true);
  for (const rect of rects) {
    const rectPath = Skia.Path.RRect({ rect, rx: READOUT_RADIUS, ry: READOUT_RADIUS });
    outline = Skia.Path.MakeFromOp(outline, rectPath, PathOp.Union) ?? outline;
  }
  drawPath(
    painter,
    outline,
    { color: "overlayBackground" },
    { color: edgeColor, strokeWidth: 1.25 }
  );
}
