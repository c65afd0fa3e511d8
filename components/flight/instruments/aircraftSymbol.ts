import type { Painter } from "@/components/drawing/drawingTools";
import { drawPolygon } from "@/components/drawing/shapes";
import type { Point, Rect } from "@/types/geometry";

const HALF_WIDTH = 142;
const BAR_HALF_HEIGHT = 4;
const WING_DROP = 28;

export const SYMBOL_OUTLINE = { color: "overlayBackground", strokeWidth: 1.5 } as const;

export function getAircraftSymbolBounds({ x, y }: Point): Rect {
  return {
    x: x - HALF_WIDTH,
    y: y - BAR_HALF_HEIGHT,
    width: 2 * HALF_WIDTH,
    height: BAR_HALF_HEIGHT + WING_DROP,
  };
}

export function drawAircraftSymbol(painter: Painter, center: Point): void {
  for (const side of [-1, 1]) {
    const getPoint = (x: number, y: number) => ({ x: center.x + side * x, y: center.y + y });
    const underside = [center, getPoint(58, WING_DROP), getPoint(40, WING_DROP)];
    const wing = [center, getPoint(86, WING_DROP), getPoint(58, WING_DROP)];
    const outerBar = [
      getPoint(102, 0),
      getPoint(108, -BAR_HALF_HEIGHT),
      getPoint(HALF_WIDTH, -BAR_HALF_HEIGHT),
      getPoint(HALF_WIDTH, BAR_HALF_HEIGHT),
      getPoint(108, BAR_HALF_HEIGHT),
    ];
    drawPolygon(painter, underside, { color: "aircraftSymbolShade" }, SYMBOL_OUTLINE);
    drawPolygon(painter, wing, { color: "aircraftSymbol" }, SYMBOL_OUTLINE);
    drawPolygon(painter, outerBar, { color: "aircraftSymbol" }, SYMBOL_OUTLINE);
  }
}
