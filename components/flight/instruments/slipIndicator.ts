"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawCircle, drawLine, drawRect } from "@/components/drawing/shapes";
import { calculateSlipDeflection } from "@/domain/flight/guidance";
import type { Rect } from "@/types/geometry";
import { getRectCenter } from "@/utils/geometry";

const BALL_RADIUS = 8.5;
const CENTER_MARK_OFFSET = BALL_RADIUS + 3;

export function drawSlipIndicatorFace(painter: Painter, rect: Rect): void {
  const center = getRectCenter(rect);
  const cornerRadius = rect.height / 2;
  drawRect(painter, rect, { color: "overlayBackground", opacity: 0.85, cornerRadius });
  drawRect(painter, rect, { color: "overlayOutline", strokeWidth: 1, cornerRadius });
  for (const x of [center.x - CENTER_MARK_OFFSET, center.x + CENTER_MARK_OFFSET]) {
    drawLine(
      painter,
      { x, y: rect.y },
      { x, y: rect.y + rect.height },
      { color: "overlayText", strokeWidth: 1.5 }
    );
  }
}

export function drawSlipBall(painter: Painter, rect: Rect, slipG: number): void {
  const center = getRectCenter(rect);
  const x = center.x + (calculateSlipDeflection(slipG) * (rect.width - rect.height)) / 2;
  drawCircle(painter, { x, y: center.y }, BALL_RADIUS, { color: "overlayText" });
}
