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

export function drawVerticalSpeedIndicator(
  painter: Painter,
  rect: Rect,
  verticalSpeedFpm: number | null,
  isReliable: boolean
): void {
  const centerY = rect.y + rect.height / 2;
  const halfLength = rect.height / 2 - 13;
  const color = isReliable ? "primaryText" : "staleText";

  drawRect(painter, { ...rect, width: 1 }, { color: "staleText" });
  if (verticalSpeedFpm !== null) {
    const rise = calculateVsiDeflection(verticalSpeedFpm) * halfLength;
    const bar = {
      x: rect.x + 1,
      y: centerY - Math.max(rise, 0),
      width: 11,
      height: Math.abs(rise),
    };
    drawRect(painter, bar, { color: isReliable ? "guidance" : "staleText" });
  }
  for (let markFpm = -FULL_SCALE_FPM; markFpm <= FULL_SCALE_FPM; markFpm += TICK_STEP_FPM) {
    const y = centerY - calculateVsiDeflection(markFpm) * halfLength;
    const isLabelled = markFpm % 1000 === 0;
    drawRect(
      painter,
      { x: rect.x, y: y - 0.75, width: isLabelled ? 15 : 8, height: 1.5 },
      { color }
    );
    if (isLabelled) {
      drawText(
        painter,
        String(Math.abs(markFpm) / 1000),
        { x: rect.x + 24, y },
        { size: 15, color }
      );
    }
  }
}
