"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSpriteAt } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, VSI_WIDTH } from "@/components/flight/flightLayout";
import { calculateFadeOpacity, drawReadoutBox } from "@/components/flight/instruments/glass";
import { drawHeaderText, getTapeWindow } from "@/components/flight/instruments/tape";
import type { ColorName } from "@/constants/palettes";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import { formatSignedNumber, MISSING_VALUE } from "@/utils/format";
import { insetRect } from "@/utils/geometry";

const FULL_SCALE_FPM = 2000;
const EXPANDED_RANGE_FPM = 1000;
/** The expanded range as a fraction of the scale's length. */
const EXPANDED_FRACTION = 0.66;
const TICK_STEP_FPM = 500;
const LABELLED_RATES_FPM = [-2000, -1000, 1000, 2000];
const END_MARGIN = 15;
const MAX_HALF_LENGTH = 190;
const POINTER_BOX = { x: 9, y: -12, width: VSI_WIDTH - 11, height: 24 };
const POINTER_TIP = [
  { x: 12.5, y: -12 },
  { x: 2, y: 0 },
  { x: 12.5, y: 12 },
];
/** Indexed by the number's character count, its sign included. */
const NUMBER_SIZES = [16, 16, 16, 16, 16, 14];
const MIN_NUMBER_SIZE = 12;

type Vsi = ReturnType<typeof createVsi>;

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

function rasterizePointer(builder: ArtworkBuilder, edgeColor: ColorName) {
  return builder.rasterize({ ...POINTER_BOX, x: 0, width: VSI_WIDTH }, (painter) =>
    drawReadoutBox(painter, [POINTER_BOX], POINTER_TIP, edgeColor)
  );
}

export function createVsi(builder: ArtworkBuilder, { altitudeTape, center }: FlightLayout) {
  const column = insetRect(altitudeTape, { left: altitudeTape.width - VSI_WIDTH });
  const { x } = column;
  const halfLength = Math.min(MAX_HALF_LENGTH, center.y - getTapeWindow(column).y - END_MARGIN);
  const getY = (rateFpm: number) => center.y - calculateVsiDeflection(rateFpm) * halfLength;

  function drawScale(painter: Painter) {
    drawHeaderText(painter, column, INSTRUMENT_TEXT.verticalSpeed, "center", "overlayText");
    drawRect(
      painter,
      { ...insetRect(column, { top: 1, bottom: 1 }), width: 1 },
      { color: "glassEdge" }
    );
    for (let rateFpm = -FULL_SCALE_FPM; rateFpm <= FULL_SCALE_FPM; rateFpm += TICK_STEP_FPM) {
      const isMajor = rateFpm % 1000 === 0;
      drawRect(
        painter,
        { x: x + 1, y: getY(rateFpm) - 0.7, width: isMajor ? 10 : 6, height: 1.4 },
        { color: "overlayText", opacity: isMajor ? 0.9 : 0.55 }
      );
    }
  }

  return {
    x,
    zeroY: center.y,
    halfLength,
    labels: LABELLED_RATES_FPM.map((rateFpm) => ({
      text: String(Math.abs(rateFpm) / 1000),
      anchor: { x: x + 22, y: getY(rateFpm) },
    })),
    scale: builder.record(drawScale),
    pointer: rasterizePointer(builder, "overlayGuidance"),
    stalePointer: rasterizePointer(builder, "readoutStaleText"),
  };
}

function drawPointer(painter: Painter, vsi: Vsi, y: number, text: string, isReliable: boolean) {
  const { x, zeroY } = vsi;
  const bar = { x: x + 1, y: Math.min(zeroY, y), width: 4, height: Math.abs(zeroY - y) };
  drawRect(painter, bar, { color: isReliable ? "overlayGuidance" : "readoutStaleText" });
  drawSpriteAt(painter, isReliable ? vsi.pointer : vsi.stalePointer, { x, y });
  drawText(
    painter,
    text,
    { x: x + POINTER_BOX.x + POINTER_BOX.width / 2 - 1, y },
    {
      size: NUMBER_SIZES[text.length] ?? MIN_NUMBER_SIZE,
      color: isReliable ? "overlayText" : "readoutStaleText",
    }
  );
}

export function drawVsi(painter: Painter, vsi: Vsi, frame: FlightFrame): void {
  const { verticalSpeedFpm } = frame;
  const y = vsi.zeroY - calculateVsiDeflection(verticalSpeedFpm ?? 0) * vsi.halfLength;
  painter.canvas.drawPicture(vsi.scale);
  for (const { text, anchor } of vsi.labels) {
    const opacity = calculateFadeOpacity(3 * (Math.abs(anchor.y - y) - 17));
    drawText(painter, text, anchor, {
      size: 14,
      weight: "medium",
      color: "overlaySecondaryText",
      opacity,
    });
  }
  if (verticalSpeedFpm === null) {
    const anchor = { x: vsi.x + VSI_WIDTH / 2 + 4, y };
    drawText(painter, MISSING_VALUE, anchor, { size: 16, color: "overlayStaleText" });
  } else {
    drawPointer(painter, vsi, y, formatSignedNumber(verticalSpeedFpm), frame.isAltitudeReliable);
  }
}
