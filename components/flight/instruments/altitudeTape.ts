"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawSprite } from "@/components/drawing/sprites";
import { measureTextWidth } from "@/components/drawing/text";
import { TAPE_HEADER_HEIGHT, VSI_WIDTH } from "@/components/flight/flightLayout";
import type { FlightScene } from "@/components/flight/flightScene";
import {
  drawReadoutDigits,
  drawReadoutText,
  type ReadoutBox,
} from "@/components/flight/instruments/rollingReadout";
import { BUG_HALF_WIDTH, drawSelectionBug } from "@/components/flight/instruments/selectionBug";
import {
  drawTapeFrame,
  drawTapeHeader,
  drawTapeHeaderText,
  drawTapeMarks,
  getTapeWindow,
  getTapeY,
  type ScrolledScale,
  type TapeScale,
} from "@/components/flight/instruments/tape";
import { drawVsiBar, drawVsiScale } from "@/components/flight/instruments/verticalSpeedIndicator";
import type { ColorName } from "@/constants/palettes";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatNumber, MISSING_VALUE } from "@/utils/format";
import { getRectCenter, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

export const ALTITUDE_UNITS_PER_FOOT = 0.46;
const HEADER_BUG_SCALE = 0.55;

function drawBugSetting(painter: Painter, tape: Rect, bugFt: number, color: ColorName) {
  const text = `${formatNumber(bugFt)} ${INSTRUMENT_TEXT.feet}`;
  drawTapeHeaderText(painter, tape, text, { align: "right", inset: 6, color });
  const iconX = tape.x + tape.width - 14 - measureTextWidth(painter, text, { size: 14 });
  painter.canvas.save();
  painter.canvas.translate(iconX, tape.y + TAPE_HEADER_HEIGHT / 2);
  painter.canvas.scale(HEADER_BUG_SCALE, HEADER_BUG_SCALE);
  drawSelectionBug(painter, { x: 0, y: 0 }, -90, color);
  painter.canvas.restore();
}

function drawHeaderState(
  painter: Painter,
  tape: Rect,
  { altitudeBugFt, altitudeBugState, isAltitudeReliable }: FlightFrame
) {
  const isDeviating = altitudeBugState === "high" || altitudeBugState === "low";
  const altitudeDeviation = isDeviating && isAltitudeReliable ? altitudeBugState : null;
  if (altitudeDeviation !== null) {
    const cueText = INSTRUMENT_TEXT.altitudeDeviations[altitudeDeviation];
    drawTapeHeader(painter, tape, "overlayCaution");
    drawTapeHeaderText(painter, tape, cueText, {
      align: "left",
      inset: 9,
      color: "overlayBackground",
    });
  }
  if (altitudeBugFt === null) {
    drawTapeHeaderText(painter, tape, INSTRUMENT_TEXT.feet, {
      align: "left",
      inset: 71,
      color: "overlaySecondaryText",
    });
    drawTapeHeaderText(painter, tape, INSTRUMENT_TEXT.verticalSpeed, {
      align: "right",
      inset: 9,
      color: "overlayText",
    });
  } else {
    drawBugSetting(
      painter,
      tape,
      altitudeBugFt,
      altitudeDeviation === null ? "overlayAccent" : "overlayBackground"
    );
  }
}

function drawAltitudeBug(painter: Painter, scale: ScrolledScale, bugFt: number) {
  const { window } = scale;
  const y = clampToRange(
    getTapeY(scale, bugFt),
    window.y + BUG_HALF_WIDTH,
    window.y + window.height - BUG_HALF_WIDTH - 4
  );
  drawSelectionBug(painter, { x: window.x + 2, y }, -90, "accent");
}

function getVsiRect(tape: Rect): Rect {
  return insetRect(getTapeWindow(tape), { left: tape.width - VSI_WIDTH });
}

export function getAltitudeScale(tape: Rect): TapeScale {
  return {
    window: getTapeWindow(tape),
    unitsPerValue: ALTITUDE_UNITS_PER_FOOT,
    minimumValue: Number.NEGATIVE_INFINITY,
    tickStep: 20,
    labelStep: 100,
    tickX: tape.x,
    direction: 1,
  };
}

export function getAltitudeBox(tape: Rect): ReadoutBox {
  return {
    left: tape.x + 9,
    right: getVsiRect(tape).x - 1,
    centerY: getRectCenter(getTapeWindow(tape)).y,
    pointerSide: "left",
    step: 10,
    digitCount: 2,
    drumDigitSize: 27,
  };
}

export function drawAltitudeTapeFace(painter: Painter, tape: Rect): void {
  drawTapeFrame(painter, tape);
  drawTapeHeaderText(painter, tape, INSTRUMENT_TEXT.altitude, {
    align: "left",
    inset: 9,
    color: "overlayText",
  });
  drawVsiScale(painter, getVsiRect(tape));
}

export function drawAltitudeTape(
  painter: Painter,
  { layout, faces }: FlightScene,
  readings: FlightFrame
): void {
  const { altitudeFt, altitudeBugFt, verticalSpeedFpm, isAltitudeReliable } = readings;
  const tape = layout.altitudeTape;
  const box = getAltitudeBox(tape);
  const digitColor = isAltitudeReliable ? "overlayText" : "overlayStaleText";

  drawSprite(painter, faces.altitudeTape);
  drawHeaderState(painter, tape, readings);
  if (verticalSpeedFpm !== null) {
    drawVsiBar(painter, getVsiRect(tape), verticalSpeedFpm, isAltitudeReliable);
  }
  if (altitudeFt === null) {
    drawSprite(painter, faces.altitudeBox);
    drawReadoutText(painter, box, MISSING_VALUE, digitColor);
    return;
  }
  const scale = { ...getAltitudeScale(tape), value: altitudeFt };
  drawTapeMarks(painter, scale, faces.altitudeTicks, isAltitudeReliable);
  drawSprite(painter, faces.altitudeBox);
  drawReadoutDigits(painter, box, altitudeFt, digitColor);
  if (altitudeBugFt !== null) {
    drawAltitudeBug(painter, scale, altitudeBugFt);
  }
}
