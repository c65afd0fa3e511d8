"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import type { Rect } from "@/types/geometry";

const FULL_SCALE_FPM = 2000;
const EXPANDED_RANGE_FPM = 1000;
/** Share of the scale's length that the expanded range takes. */
const EXPANDED_FRACTION = 0.66;
const TICK_STEP_FPM = 500;
const END_MARGIN = 13;

/** Returns the position on the scale from -1 to 1. */
export function calculateVsiDeflection(verticalSpeedFpm: number): number {
  const magnitudeFpm = Math.min(Math.abs(verticalSpeedFpm), FULL_SCALE_FPM);
  const innerShare = Math.min(magnitudeFpm / EXPANDED_RANGE_FPM, 1);
  const outerShare =
    Math.max(magnitudeFpm - EXPANDED_RANGE_FPM, 0) / (FULL_SCALE_FPM - EXPANDED_RANGE_FPM);
  return (
    Math.sign(verticalSpeedFpm) *
    (innerShare * EXPANDED_FRACTION + outerShare * (1 - EXPANDED_FRACTION))
  );
}

function getScaleY(rect: Rect, verticalSpeedFpm: number): number {
  const halfHeight = rect.height / 2;
  return rect.y + halfHeight - calculateVsiDeflection(verticalSpeedFpm) * (halfHeight - END_MARGIN);
}

export function drawVsiScale(painter: Painter, rect: Rect): void {
  drawRect(painter, { ...rect, width: 1 }, { color: "staleText" });
  for (let markFpm = -FULL_SCALE_FPM; markFpm <= FULL_SCALE_FPM; markFpm += TICK_STEP_FPM) {
    const y = getScaleY(rect, markFpm);
    const isLabelled = markFpm % 1000 === 0;
    drawRect(
      painter,
      { x: rect.x, y: y - 0.75, width: isLabelled ? 16 : 8, height: 1.5 },
      { color: "secondaryText" }
    );
    if (isLabelled) {
      drawText(
        painter,
        String(Math.abs(markFpm) / 1000),
        { x: rect.x + 25, y },
        { size: 15, color: "secondaryText" }
      );
    }
  }
}

export function drawVsiBar(
  painter: Painter,
  rect: Rect,
  verticalSpeedFpm: number,
  isReliable: boolean
): void {
  const zeroY = getScaleY(rect, 0);
  const valueY = getScaleY(rect, verticalSpeedFpm);
  const bar = {
    x: rect.x + 1,
    y: Math.min(zeroY, valueY),
    width: 11,
    height: Math.abs(zeroY - valueY),
  };
  drawRect(painter, bar, { color: isReliable ? "guidance" : "staleText" });
}
