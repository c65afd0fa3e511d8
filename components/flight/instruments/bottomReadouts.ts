"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawLine, drawRect } from "@/components/drawing/shapes";
import { type CanvasTextStyle, drawText, measureTextWidth } from "@/components/drawing/text";
import type { FlightScene } from "@/components/flight/flightScene";
import { CORNER_RADII } from "@/constants/layout";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Point, Rect } from "@/types/geometry";
import { formatBearing, formatElapsedTime, formatSignedNumber } from "@/utils/format";

const CAPTION_STYLE = { size: 12, color: "secondaryText" } as const;

function drawCaptionedValue(
  painter: Painter,
  { x, y }: Point,
  { caption, value }: { caption: string; value: string },
  style: CanvasTextStyle
) {
  drawText(painter, caption, { x, y: y + 13 }, { ...CAPTION_STYLE, align: style.align });
  drawText(painter, value, { x, y: y + 34 }, style);
}

function drawCourseButton(
  painter: Painter,
  { layout, trackReference }: FlightScene,
  courseDeg: number
) {
  const rect = layout.courseButton;
  const cornerRadius = CORNER_RADII.control;
  const caption = `${INSTRUMENT_TEXT.course} · ${INSTRUMENT_TEXT.referenceLetters[trackReference]}`;
  drawRect(painter, rect, { color: "accentPanel", cornerRadius });
  drawRect(painter, rect, { color: "accent", strokeWidth: 1, cornerRadius });
  drawCaptionedValue(
    painter,
    { x: rect.x + 10, y: rect.y },
    { caption, value: `${formatBearing(courseDeg)}°` },
    { size: 27, color: "accent", align: "left" }
  );
  const tip = { x: rect.x + rect.width - 11, y: rect.y + 34 };
  for (const side of [-1, 1]) {
    drawLine(
      painter,
      { x: tip.x + 0.7, y: tip.y - side * 0.7 },
      { x: tip.x - 7, y: tip.y + side * 7 },
      { color: "accent", strokeWidth: 2 }
    );
  }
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
  readings: FlightReadings
): void {
  const { horizon, flightTime, verticalSpeed } = scene.layout;
  drawRect(painter, { ...horizon, y: horizon.height, height: 1 }, { color: "outline" });
  drawCourseButton(painter, scene, readings.courseDeg);
  drawCaptionedValue(
    painter,
    { x: verticalSpeed.x + verticalSpeed.width, y: verticalSpeed.y - 1 },
    {
      caption: INSTRUMENT_TEXT.verticalSpeedWithUnit,
      value: formatSignedNumber(readings.verticalSpeedFpm),
    },
    { size: 27, color: readings.isAltitudeReliable ? "primaryText" : "staleText", align: "right" }
  );
  if (readings.flightTimeS !== null) {
    drawFlightTime(painter, flightTime, readings.flightTimeS, readings.isTimerRunning);
  }
}
