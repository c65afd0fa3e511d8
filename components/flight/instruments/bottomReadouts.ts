"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawLine, drawRect } from "@/components/drawing/shapes";
import { drawSprite } from "@/components/drawing/sprites";
import { drawText, measureTextWidth } from "@/components/drawing/text";
import type { FlightScene } from "@/components/flight/flightScene";
import { CORNER_RADII } from "@/constants/layout";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatBearing, formatElapsedTime, formatSignedNumber } from "@/utils/format";

const CAPTION_STYLE = { size: 12, color: "secondaryText" } as const;
const CAPTION_OFFSET_Y = 13;
const VALUE_OFFSET_Y = 34;
const VALUE_SIZE = 27;
const COURSE_TEXT_INSET = 10;

export function drawCourseButtonFace(painter: Painter, rect: Rect, referenceLetter: string): void {
  const cornerRadius = CORNER_RADII.control;
  const captionAnchor = { x: rect.x + COURSE_TEXT_INSET, y: rect.y + CAPTION_OFFSET_Y };
  const tip = { x: rect.x + rect.width - 11, y: rect.y + VALUE_OFFSET_Y };
  drawRect(painter, rect, { color: "accentPanel", cornerRadius });
  drawRect(painter, rect, { color: "accent", strokeWidth: 1, cornerRadius });
  drawText(painter, `${INSTRUMENT_TEXT.course} · ${referenceLetter}`, captionAnchor, {
    ...CAPTION_STYLE,
    align: "left",
  });
  for (const side of [-1, 1]) {
    drawLine(
      painter,
      { x: tip.x + 0.7, y: tip.y - side * 0.7 },
      { x: tip.x - 7, y: tip.y + side * 7 },
      { color: "accent", strokeWidth: 2 }
    );
  }
}

function drawCourse(painter: Painter, rect: Rect, courseDeg: number | null) {
  const anchor = { x: rect.x + COURSE_TEXT_INSET, y: rect.y + VALUE_OFFSET_Y };
  drawText(painter, courseDeg === null ? "OFF" : `${formatBearing(courseDeg)}°`, anchor, {
    size: VALUE_SIZE,
    color: "accent",
    align: "left",
  });
}

function drawVerticalSpeed(painter: Painter, rect: Rect, readings: FlightFrame) {
  const x = rect.x + rect.width;
  const color = readings.isAltitudeReliable ? "primaryText" : "staleText";
  drawText(
    painter,
    INSTRUMENT_TEXT.verticalSpeedWithUnit,
    { x, y: rect.y + CAPTION_OFFSET_Y },
    { ...CAPTION_STYLE, align: "right" }
  );
  drawText(
    painter,
    formatSignedNumber(readings.verticalSpeedFpm),
    { x, y: rect.y + VALUE_OFFSET_Y },
    { size: VALUE_SIZE, color, align: "right" }
  );
}

function drawFlightTime(painter: Painter, rect: Rect, flightTimeS: number, isRunning: boolean) {
  const text = formatElapsedTime(flightTimeS);
  const style = {
    size: 16,
    color: isRunning ? "primaryText" : "secondaryText",
    align: "right",
  } as const;
  const anchor = { x: rect.x + rect.width, y: rect.y + rect.height / 2 + 2 };
  const captionX = anchor.x - measureTextWidth(painter, text, style) - 5;
  drawText(painter, text, anchor, style);
  drawText(
    painter,
    INSTRUMENT_TEXT.flightTime,
    { ...anchor, x: captionX },
    { ...CAPTION_STYLE, align: "right" }
  );
}

/** Draws the band under the horizon, with the course, vertical speed and flight time. */
export function drawBottomReadouts(
  painter: Painter,
  scene: FlightScene,
  readings: FlightFrame
): void {
  const { horizon, courseButton, flightTime, verticalSpeed } = scene.layout;
  drawRect(painter, { ...horizon, y: horizon.height, height: 1 }, { color: "outline" });
  drawSprite(painter, scene.faces.courseButton);
  drawCourse(painter, courseButton, readings.courseDeg);
  drawVerticalSpeed(painter, verticalSpeed, readings);
  if (readings.flightTimeS !== null) {
    drawFlightTime(painter, flightTime, readings.flightTimeS, readings.isTimerRunning);
  }
}
