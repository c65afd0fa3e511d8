"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawRect } from "@/components/drawing/shapes";
import { drawSprite } from "@/components/drawing/sprites";
import type { FlightScene } from "@/components/flight/flightScene";
import {
  drawReadoutDigits,
  drawReadoutText,
  type ReadoutBox,
} from "@/components/flight/instruments/rollingReadout";
import {
  drawTapeFrame,
  drawTapeHeaderText,
  drawTapeMarks,
  getTapeWindow,
  getTapeY,
  type ScrolledScale,
  type TapeScale,
} from "@/components/flight/instruments/tape";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { MISSING_VALUE } from "@/utils/format";
import { getRectCenter } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

/** Speed from the readout to either end of the tape. */
export const SPEED_TAPE_RANGE_KT = 43;
const MIN_VISIBLE_TREND_KT = 2;
const TICK_INSET = 17;
const RED_LINE_WIDTH = 31;
/** `inset` is the distance of a band's left side from the tape's right edge. */
const BAND_STYLES = {
  flap: { color: "flapBand", inset: 16, width: 5 },
  normal: { color: "normalBand", inset: 10, width: 8 },
  caution: { color: "cautionBand", inset: 10, width: 8 },
} as const;

function drawSpeedBands(
  painter: Painter,
  scale: ScrolledScale,
  { speedBands, speedFactor }: FlightScene
) {
  const { window } = scale;
  const right = window.x + window.width;
  painter.canvas.save();
  clipToRect(painter, { ...window, height: window.height - 3 });
  for (const band of speedBands.bands) {
    const { color, inset, width } = BAND_STYLES[band.kind];
    const y = getTapeY(scale, band.to.value * speedFactor);
    const rect = {
      x: right - inset,
      y,
      width,
      height: getTapeY(scale, band.from.value * speedFactor) - y,
    };
    if (band.kind === "flap") {
      // The outline keeps the white band visible on the day theme's white tape.
      drawRect(painter, rect, { color: "overlayBackground", strokeWidth: 2 });
    }
    drawRect(painter, rect, { color });
  }
  for (const point of speedBands.points) {
    if (point.kind === "limit") {
      const y = getTapeY(scale, point.value * speedFactor) - 2.5;
      drawRect(
        painter,
        { x: right - RED_LINE_WIDTH, y, width: RED_LINE_WIDTH - 2, height: 5 },
        { color: "warningBand" }
      );
    }
  }
  painter.canvas.restore();
}

function drawSpeedTrend(painter: Painter, scale: ScrolledScale, trend: number) {
  const { window } = scale;
  const startY = getTapeY(scale, scale.value);
  const endY = clampToRange(
    getTapeY(scale, scale.value + trend),
    window.y,
    window.y + window.height
  );
  const rect = {
    x: window.x + window.width + 2,
    y: Math.min(startY, endY),
    width: 5,
    height: Math.abs(endY - startY),
  };
  drawRect(painter, rect, { color: "overlayBackground", strokeWidth: 2 });
  drawRect(painter, rect, { color: "overlayGuidance" });
}

/** The scale is in display units, of which a knot has `speedFactor`. */
export function getSpeedScale(tape: Rect, speedFactor: number): TapeScale {
  const window = getTapeWindow(tape);
  return {
    window,
    unitsPerValue: window.height / 2 / (SPEED_TAPE_RANGE_KT * speedFactor),
    minimumValue: 0,
    tickStep: 5,
    labelStep: 10,
    tickX: tape.x + tape.width - TICK_INSET,
    direction: -1,
  };
}

export function getSpeedBox(tape: Rect): ReadoutBox {
  return {
    left: tape.x + 1,
    right: tape.x + tape.width - 19,
    centerY: getRectCenter(getTapeWindow(tape)).y,
    pointerSide: "right",
    step: 1,
    digitCount: 1,
    drumDigitSize: 37,
  };
}

export function drawSpeedTapeFace(painter: Painter, tape: Rect, unitLabel: string): void {
  drawTapeFrame(painter, tape);
  drawTapeHeaderText(painter, tape, INSTRUMENT_TEXT.groundSpeed, {
    align: "left",
    inset: 9,
    color: "overlayText",
  });
  drawTapeHeaderText(painter, tape, unitLabel, {
    align: "right",
    inset: 9,
    color: "overlayAccent",
  });
}

function drawSpeedReadout(
  painter: Painter,
  box: ReadoutBox,
  speed: number | null,
  isReliable: boolean
) {
  const color = isReliable ? "overlayText" : "overlayStaleText";
  if (speed === null) {
    drawReadoutText(painter, box, MISSING_VALUE, color);
  } else if (speed === 0) {
    drawReadoutText(painter, box, INSTRUMENT_TEXT.unresolvedSpeed, color);
  } else {
    drawReadoutDigits(painter, box, speed, color);
  }
}

export function drawSpeedTape(painter: Painter, scene: FlightScene, readings: FlightFrame): void {
  const { layout, speedFactor } = scene;
  const tape = layout.speedTape;
  const speed = readings.groundSpeedKt === null ? null : readings.groundSpeedKt * speedFactor;
  const isReliable = readings.gpsQuality === "good";

  drawSprite(painter, scene.faces.speedTape);
  if (speed !== null) {
    const scale = { ...getSpeedScale(tape, speedFactor), value: speed };
    drawTapeMarks(painter, scale, scene.faces.speedTicks, isReliable);
    drawSpeedBands(painter, scale, scene);
    if (Math.abs(readings.speedTrendKt) >= MIN_VISIBLE_TREND_KT) {
      drawSpeedTrend(painter, scale, readings.speedTrendKt * speedFactor);
    }
  }
  drawSprite(painter, scene.faces.speedBox);
  drawSpeedReadout(painter, getSpeedBox(tape), speed, isReliable);
}
