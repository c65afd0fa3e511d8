"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawPolygon, drawRect } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, PILL_HEIGHT } from "@/components/flight/flightLayout";
import { SYMBOL_OUTLINE } from "@/components/flight/instruments/aircraftSymbol";
import { getTurnDirection } from "@/domain/flight/guidance";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { getRectCenter } from "@/utils/geometry";

const ON_COURSE_WIDTH = 102;
const SHAFT_HALF_HEIGHT = 28;
const MIN_SHAFT_WIDTH = 82;
const MAX_HEAD_WIDTH = 46;

function drawOnCourseLabel(painter: Painter, slot: Rect) {
  const rect = {
    x: slot.x + slot.width - ON_COURSE_WIDTH,
    y: slot.y + slot.height - PILL_HEIGHT,
    width: ON_COURSE_WIDTH,
    height: PILL_HEIGHT,
  };
  drawRect(painter, rect, {
    color: "overlayBackground",
    opacity: 0.8,
    cornerRadius: PILL_HEIGHT / 2,
  });
  drawText(painter, INSTRUMENT_TEXT.turnCues.onCourse, getRectCenter(rect), {
    size: 14,
    color: "overlayNormal",
  });
}

/** Draws a block arrow that fills `slot`, with the command in its shaft. */
function drawTurnArrow(painter: Painter, slot: Rect, label: string, deviationDeg: number) {
  const side = Math.sign(deviationDeg);
  const center = getRectCenter(slot);
  const tip = { x: center.x + (side * slot.width) / 2, y: center.y };
  const tailX = center.x - (side * slot.width) / 2;
  const headX = tip.x - side * Math.min(MAX_HEAD_WIDTH, slot.width - MIN_SHAFT_WIDTH);
  const shaft = {
    x: Math.min(tailX, headX),
    y: center.y - SHAFT_HALF_HEIGHT,
    width: Math.abs(headX - tailX),
    height: 2 * SHAFT_HALF_HEIGHT,
  };
  const head = [
    tip,
    { x: headX - side * 2, y: slot.y },
    { x: headX - side * 2, y: slot.y + slot.height },
  ];
  const textX = getRectCenter(shaft).x;

  drawRect(painter, shaft, { color: "overlayBackground", cornerRadius: 4 });
  drawRect(painter, shaft, { color: "overlayGuidance", strokeWidth: 2, cornerRadius: 4 });
  drawPolygon(painter, head, { color: "overlayGuidance" }, SYMBOL_OUTLINE);
  drawText(painter, label, { x: textX, y: center.y - 16 }, { size: 14, color: "overlayGuidance" });
  drawText(
    painter,
    `${formatNumber(Math.abs(deviationDeg))}°`,
    { x: textX, y: center.y + 9 },
    { size: 33, color: "overlayText" }
  );
}

export function drawTurnCue(
  painter: Painter,
  slots: FlightLayout["turnCues"],
  deviationDeg: number | null
): void {
  if (deviationDeg === null) {
    return;
  }
  const direction = getTurnDirection(deviationDeg);
  if (direction === "onCourse") {
    drawOnCourseLabel(painter, slots.right);
  } else {
    drawTurnArrow(painter, slots[direction], INSTRUMENT_TEXT.turnCues[direction], deviationDeg);
  }
}
