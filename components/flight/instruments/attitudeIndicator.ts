"worklet";

import { Skia } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import {
  clipToRect,
  drawLine,
  drawMarker,
  drawPictureAt,
  drawRect,
} from "@/components/drawing/shapes";
import { drawSprite } from "@/components/drawing/sprites";
import type { FlightLayout } from "@/components/flight/flightLayout";
import type { FlightScene } from "@/components/flight/flightScene";
import { SYMBOL_OUTLINE } from "@/components/flight/instruments/aircraftSymbol";
import { drawPitchLadder, getUnitsPerPitchDeg } from "@/components/flight/instruments/pitchLadder";
import { drawSlipBall } from "@/components/flight/instruments/slipIndicator";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import type { Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";
import { getPointOnCircle, ORIGIN } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

/** Depth of the sky or ground that stays visible at any pitch. */
const MIN_VISIBLE_STRIP = 26;
const ROLL_POINTER = Skia.Path.Polygon([ORIGIN, { x: -10, y: 17 }, { x: 10, y: 17 }], true);
const STANDARD_RATE_MARK = Skia.Path.Polygon([ORIGIN, { x: -6, y: -12 }, { x: 6, y: -12 }], true);

/** Returns how far from the centre the sky-ground boundary may move before it leaves the display. */
function calculateMaxHorizonOffset(
  { horizon, attitude, center }: FlightLayout,
  readings: FlightFrame
): number {
  const rollRad = convertToRadians(readings.rollDeg);
  const movesDown = readings.pitchDeg * Math.cos(rollRad) > 0;
  const verticalClearance = movesDown ? horizon.height - center.y : center.y;
  const horizontalClearance = attitude.x + attitude.width - center.x;
  return (
    Math.hypot(Math.sin(rollRad) * horizontalClearance, Math.cos(rollRad) * verticalClearance) -
    MIN_VISIBLE_STRIP
  );
}

function drawStandardRateMarks(painter: Painter, radius: number, bankDeg: number) {
  for (const rotationDeg of [-bankDeg, bankDeg]) {
    const tip = getPointOnCircle(ORIGIN, radius + 1, rotationDeg);
    drawMarker(painter, STANDARD_RATE_MARK, { ...tip, rotationDeg }, { color: "overlayNormal" });
  }
}

function drawHorizon(painter: Painter, scene: FlightScene, readings: FlightFrame) {
  const { layout, artwork } = scene;
  const { canvas } = painter;
  const horizonY = readings.pitchDeg * getUnitsPerPitchDeg(layout);
  const maxOffset = calculateMaxHorizonOffset(layout, readings);
  const extent = layout.size.width + layout.size.height;

  canvas.save();
  clipToRect(painter, layout.horizon);
  canvas.translate(layout.center.x, layout.center.y);
  canvas.rotate(-readings.rollDeg, 0, 0);
  drawPictureAt(painter, artwork.skyAndGround, {
    x: 0,
    y: clampToRange(horizonY, -maxOffset, maxOffset),
  });
  // The line keeps to zero pitch even when the colours are held on screen.
  drawLine(
    painter,
    { x: -extent, y: horizonY },
    { x: extent, y: horizonY },
    { color: "overlayText", strokeWidth: 2 }
  );
  drawPitchLadder(painter, scene, readings);
  canvas.drawPicture(artwork.rollScale);
  if (readings.standardRateBankDeg !== null) {
    drawStandardRateMarks(painter, layout.rollArcRadius, readings.standardRateBankDeg);
  }
  canvas.restore();
}

function drawRollPointer(painter: Painter, { center, rollArcRadius }: FlightLayout) {
  const tip = { x: center.x, y: center.y - rollArcRadius + 2 };
  drawMarker(painter, ROLL_POINTER, tip, { color: "aircraftSymbol" }, SYMBOL_OUTLINE);
}

function drawFailureCross(painter: Painter, { x, y, width, height }: Rect) {
  const style = { color: "warningBand", strokeWidth: 7 } as const;
  drawLine(painter, { x, y }, { x: x + width, y: y + height }, style);
  drawLine(painter, { x: x + width, y }, { x, y: y + height }, style);
}

export function drawAttitudeIndicator(
  painter: Painter,
  scene: FlightScene,
  readings: FlightFrame
): void {
  const { layout, faces } = scene;
  if (isAttitudeUsable(readings.attitudeStatus)) {
    drawHorizon(painter, scene, readings);
    drawRollPointer(painter, layout);
    drawSprite(painter, faces.aircraftSymbol);
    drawSprite(painter, faces.slipIndicator);
    drawSlipBall(painter, layout.slipIndicator, readings.slipG);
    return;
  }
  drawRect(painter, layout.horizon, { color: "raisedPanel" });
  if (readings.attitudeStatus === "failed") {
    drawFailureCross(painter, layout.attitudeFlag);
  }
}
