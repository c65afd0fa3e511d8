"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawCircle, drawPolygon, drawSvgPath, type ShapeStyle } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import { ORIGIN } from "@/utils/geometry";

export const BUG_HALF_WIDTH = 12;
export const BUG_DEPTH = 10;
export const BUG_BOUNDS = { x: -12, y: -12, width: 24, height: 24 };
const HOME_DISC_RADIUS = 9;
const HOUSE_PATH = "M0 -5.6 L5.8 -0.2 H4.2 V4.8 H1.3 V1.2 H-1.3 V4.8 H-4.2 V-0.2 H-5.8 Z";

/** Draws a marker whose notch opens upwards, with the notched edge centred on the origin. */
export function drawBug(painter: Painter, ...styles: ShapeStyle[]): void {
  const points = [
    { x: -BUG_HALF_WIDTH, y: BUG_DEPTH },
    { x: BUG_HALF_WIDTH, y: BUG_DEPTH },
    { x: BUG_HALF_WIDTH, y: 0 },
    { x: 6.5, y: 0 },
    { x: 0, y: 6 },
    { x: -6.5, y: 0 },
    { x: -BUG_HALF_WIDTH, y: 0 },
  ];
  drawPolygon(painter, points, ...styles);
}

/** Draws a house on a disc that is centred on the origin. */
export function drawHomeDisc(painter: Painter, color: ColorName): void {
  drawCircle(painter, ORIGIN, HOME_DISC_RADIUS + 0.8, { color: "textOutline" });
  drawCircle(painter, ORIGIN, HOME_DISC_RADIUS, { color });
  drawSvgPath(painter, HOUSE_PATH, { color: "overlayBackground" });
}
