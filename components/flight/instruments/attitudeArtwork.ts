import type { Painter } from "@/components/drawing/drawingTools";
import { drawArc, drawLine, drawPolygon, drawSvgPath } from "@/components/drawing/shapes";
import type { ArtworkBuilder } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { drawGlass } from "@/components/flight/instruments/glass";
import { createPitchLadder } from "@/components/flight/instruments/pitchLadder";
import { drawSkyAndGround, getHorizonExtent } from "@/components/flight/instruments/skyAndGround";
import type { ColorName } from "@/constants/palettes";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { getPointOnCircle, getRectCenter, insetRect, ORIGIN } from "@/utils/geometry";

const ROLL_ARC_LIMIT_DEG = 60;
const ROLL_TICKS = [
  { bankDeg: 10, length: 7 },
  { bankDeg: 20, length: 7 },
  { bankDeg: 30, length: 13 },
  { bankDeg: 45, length: 7 },
  { bankDeg: 60, length: 13 },
];
/** A light line over a wider dark one stays visible in the haze. */
const LINE_STYLES = [
  { color: "lineOutline", strokeWidth: 3.2 },
  { color: "overlayText", strokeWidth: 1.6 },
] as const;
const SYMBOL_OUTLINE = { color: "overlayBackground", strokeWidth: 1.25 } as const;
const SYMBOL_BOUNDS = { x: -143, y: -4, width: 286, height: 28 };
const SYMBOL_PATHS = {
  wings: "M0 0 L85 23.5 H44 Z M0 0 L-85 23.5 H-44 Z",
  undersides: "M0 0 L63 23.5 H44 Z M0 0 L-63 23.5 H-44 Z",
  bars: "M103 0 L111 -4 H143 V4 H111 Z M-103 0 L-111 -4 H-143 V4 H-111 Z",
};
const FLIGHT_PATH_MARKER_BOUNDS = { x: -21, y: -15, width: 42, height: 24 };
const FLIGHT_PATH_MARKER_PATH =
  "M7.5 0 A7.5 7.5 0 1 1 -7.5 0 A7.5 7.5 0 1 1 7.5 0 Z M7.5 0 H20 M-7.5 0 H-20 M0 -7.5 V-14";
const SLIP_MARK_OFFSET = 9.5;

export type AttitudeArtwork = ReturnType<typeof createAttitudeArtwork>;

/** Draws a triangle with its tip at `tipY` above the origin; a negative `height` points it down. */
function drawIndex(painter: Painter, tipY: number, height: number, color: ColorName) {
  const halfWidth = 0.55 * height;
  const points = [
    { x: 0, y: tipY },
    { x: -halfWidth, y: tipY + height },
    { x: halfWidth, y: tipY + height },
  ];
  drawPolygon(painter, points, { color: "textOutline", strokeWidth: 1.6 }, { color });
}

function drawRollScale(painter: Painter, radius: number) {
  const arc = {
    center: ORIGIN,
    radius,
    startDeg: -ROLL_ARC_LIMIT_DEG,
    sweepDeg: 2 * ROLL_ARC_LIMIT_DEG,
  };
  for (const style of LINE_STYLES) {
    drawArc(painter, arc, style);
    for (const { bankDeg, length } of ROLL_TICKS) {
      for (const angleDeg of [-bankDeg, bankDeg]) {
        const innerEnd = getPointOnCircle(ORIGIN, radius - 0.8, angleDeg);
        drawLine(painter, innerEnd, getPointOnCircle(ORIGIN, radius + length, angleDeg), style);
      }
    }
  }
}

function drawAircraftSymbol(painter: Painter) {
  drawSvgPath(painter, SYMBOL_PATHS.wings, { color: "aircraftSymbol" });
  drawSvgPath(painter, SYMBOL_PATHS.undersides, { color: "aircraftSymbolShade" });
  drawSvgPath(painter, SYMBOL_PATHS.wings, SYMBOL_OUTLINE);
  drawSvgPath(painter, SYMBOL_PATHS.bars, { color: "aircraftSymbol" }, SYMBOL_OUTLINE);
}

function drawSlipTube(painter: Painter, rect: Rect) {
  const { x } = getRectCenter(rect);
  drawGlass(painter, rect, rect.height / 2);
  for (const markX of [x - SLIP_MARK_OFFSET, x + SLIP_MARK_OFFSET]) {
    const bottom = { x: markX, y: rect.y + rect.height - 1 };
    drawLine(painter, { x: markX, y: rect.y + 1 }, bottom, {
      color: "overlaySecondaryText",
      strokeWidth: 1.2,
    });
  }
}

function drawYokeLabel(painter: Painter, rect: Rect) {
  drawGlass(painter, insetRect(rect, { left: 10, right: 10 }), rect.height / 2);
  drawText(painter, INSTRUMENT_TEXT.yoke, getRectCenter(rect), {
    size: 12,
    color: "overlaySecondaryText",
  });
}

/** The parts that move with the attitude have their origin at the aircraft symbol. */
export function createAttitudeArtwork(builder: ArtworkBuilder, layout: FlightLayout) {
  const { size, center, rollArcRadius, slipIndicator, headingStrip } = layout;
  const extent = getHorizonExtent(layout);

  function rasterizeIndex(tipY: number, height: number, color: ColorName) {
    const bounds = { x: -8, y: Math.min(tipY, tipY + height), width: 16, height: Math.abs(height) };
    return builder.rasterizeRotating(bounds, (painter) => drawIndex(painter, tipY, height, color));
  }

  return {
    skyAndGround: builder.record((painter) => drawSkyAndGround(painter, layout)),
    horizonLine: builder.record((painter) =>
      drawLine(
        painter,
        { x: -extent, y: 0 },
        { x: extent, y: 0 },
        { color: "horizonLine", strokeWidth: 1.6 }
      )
    ),
    pitchLadder: createPitchLadder(builder, layout),
    rollScale: builder.record((painter) => drawRollScale(painter, rollArcRadius)),
    /** Keeps an inverted roll scale from showing through the heading strip. */
    rollScaleWindow: { x: -center.x, y: -center.y, width: size.width, height: headingStrip.y },
    zeroBankIndex: rasterizeIndex(-rollArcRadius - 2, -12, "overlayText"),
    standardRateMark: rasterizeIndex(-rollArcRadius - 2, -8.5, "overlayNormal"),
    rollPointer: rasterizeIndex(-rollArcRadius + 3, 13, "aircraftSymbol"),
    aircraftSymbol: builder.rasterize(SYMBOL_BOUNDS, drawAircraftSymbol),
    flightPathMarker: builder.rasterize(FLIGHT_PATH_MARKER_BOUNDS, (painter) =>
      drawSvgPath(
        painter,
        FLIGHT_PATH_MARKER_PATH,
        { color: "overlayBackground", strokeWidth: 4 },
        { color: "overlayNormal", strokeWidth: 2.2 }
      )
    ),
    slipTube: builder.record((painter) => drawSlipTube(painter, slipIndicator)),
    yokeLabel: builder.record((painter) => drawYokeLabel(painter, slipIndicator)),
  };
}
