"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawRect } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { drawReadoutBox } from "@/components/flight/instruments/glass";
import {
  createTapeScale,
  drawHeaderText,
  drawTapeGlass,
  drawTapeLabels,
  drawTapeTicks,
  getTapeWindow,
  getTapeY,
  type TapeScale,
} from "@/components/flight/instruments/tape";
import type { BandScale } from "@/domain/aircraft/bandScale";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { SpeedUnit } from "@/types/settings";
import { formatNumber } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";
import { UNITS } from "@/utils/units";

/** The least speed range from the readout to the top of the tape. */
const MIN_RANGE_KT = 43;
const MAX_UNITS_PER_KT = 4.4;
const MIN_VISIBLE_TREND_KT = 2;
const READOUT_HALF_HEIGHT = 24;
/** Each inset is a distance from the tape's right edge. */
const TICK_INSET = 19;
const RED_LINE = { inset: 30, width: 26, height: 4 };
const BAND_STYLES = {
  flap: { color: "flapBand", inset: 16, width: 4 },
  normal: { color: "overlayNormalBand", inset: 10, width: 6 },
  caution: { color: "overlayCautionBand", inset: 10, width: 6 },
} as const;

type SpeedTape = ReturnType<typeof createSpeedTape>;

export function getUnitsPerKnot({ speedTape, center }: FlightLayout): number {
  return Math.min(MAX_UNITS_PER_KT, (center.y - getTapeWindow(speedTape).y) / MIN_RANGE_KT);
}

/** The scale's values are in `unit`. */
function createUnitFace(builder: ArtworkBuilder, layout: FlightLayout, unit: SpeedUnit) {
  const tape = layout.speedTape;
  const { factor, symbol } = UNITS[unit];
  return {
    factor,
    glass: builder.record((painter) => {
      drawTapeGlass(painter, tape);
      drawHeaderText(painter, tape, INSTRUMENT_TEXT.groundSpeed, "left", "overlayText");
      drawHeaderText(painter, tape, symbol.toUpperCase(), "right", "overlayAccent");
    }),
    scale: createTapeScale(builder, {
      window: getTapeWindow(tape),
      datumY: layout.center.y,
      unitsPerValue: getUnitsPerKnot(layout) / factor,
      minimumValue: 0,
      tickStep: 5,
      labelStep: 10,
      tickX: tape.x + tape.width - TICK_INSET,
      direction: -1,
      readoutHalfHeight: READOUT_HALF_HEIGHT,
    }),
  };
}

export function createSpeedTape(builder: ArtworkBuilder, layout: FlightLayout) {
  const { speedTape: tape, center } = layout;
  const boxRight = tape.x + tape.width - TICK_INSET;
  const box = {
    x: tape.x + 4,
    y: center.y - READOUT_HALF_HEIGHT,
    width: boxRight - tape.x - 4,
    height: 2 * READOUT_HALF_HEIGHT,
  };
  const pointer = [
    { x: boxRight - 1, y: center.y - 9 },
    { x: boxRight + 8, y: center.y },
    { x: boxRight - 1, y: center.y + 9 },
  ];
  return {
    faces: {
      kt: createUnitFace(builder, layout, "kt"),
      mph: createUnitFace(builder, layout, "mph"),
    },
    readoutBox: builder.rasterize({ ...box, width: box.width + 8 }, (painter) =>
      drawReadoutBox(painter, [box], pointer)
    ),
    readoutAnchor: { x: boxRight - 6, y: center.y },
  };
}

function drawSpeedBands(
  painter: Painter,
  scale: TapeScale,
  { bands, points }: BandScale,
  getY: (speedKt: number) => number
) {
  const right = scale.window.x + scale.window.width;
  painter.canvas.save();
  clipToRect(painter, scale.window);
  for (const band of bands) {
    const { color, inset, width } = BAND_STYLES[band.kind];
    const y = getY(band.to.value);
    drawRect(painter, { x: right - inset, y, width, height: getY(band.from.value) - y }, { color });
  }
  for (const point of points) {
    if (point.kind === "limit") {
      const { inset, width, height } = RED_LINE;
      const rect = { x: right - inset, y: getY(point.value) - height / 2, width, height };
      drawRect(painter, rect, { color: "overlayWarningBand" });
    }
  }
  painter.canvas.restore();
}

function drawSpeedTrend(painter: Painter, { window, datumY }: TapeScale, trendY: number) {
  const x = window.x + window.width + 1;
  const endY = clampToRange(trendY, window.y, window.y + window.height);
  const bar = { x, y: Math.min(datumY, endY), width: 4, height: Math.abs(endY - datumY) };
  drawRect(painter, bar, { color: "textOutline", strokeWidth: 1.6 });
  drawRect(painter, bar, { color: "overlayGuidance" });
  drawRect(painter, { x, y: datumY - 0.7, width: 8, height: 1.4 }, { color: "overlayText" });
}

export function drawSpeedTape(
  painter: Painter,
  tape: SpeedTape,
  { speedBands, speedUnit }: { speedBands: BandScale; speedUnit: SpeedUnit },
  { groundSpeedKt, speedTrendKt, gpsQuality }: FlightFrame
): void {
  const { glass, scale, factor } = tape.faces[speedUnit];
  const speed = groundSpeedKt === null ? null : groundSpeedKt * factor;
  const isReliable = gpsQuality === "good";

  painter.canvas.drawPicture(glass);
  if (speed !== null) {
    const getY = (speedKt: number) => getTapeY(scale, speed, speedKt * factor);
    drawTapeTicks(painter, scale, speed);
    drawSpeedBands(painter, scale, speedBands, getY);
    drawTapeLabels(painter, scale, speed, isReliable, null);
    if (Math.abs(speedTrendKt) >= MIN_VISIBLE_TREND_KT) {
      drawSpeedTrend(painter, scale, getY(speed / factor + speedTrendKt));
    }
  }
  drawSprite(painter, tape.readoutBox);
  drawText(
    painter,
    speed === 0 ? INSTRUMENT_TEXT.unresolvedSpeed : formatNumber(speed),
    tape.readoutAnchor,
    { size: 42, color: isReliable ? "overlayText" : "readoutStaleText", align: "right" }
  );
}
