"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawCircle, drawLine, drawPictureAt } from "@/components/drawing/shapes";
import { drawSprite, drawSpriteAt } from "@/components/drawing/sprites";
import type { FlightLayout } from "@/components/flight/flightLayout";
import type { AttitudeArtwork } from "@/components/flight/instruments/attitudeArtwork";
import { calculateFadeOpacity } from "@/components/flight/instruments/glass";
import { drawPitchLadder, getLadderDrop } from "@/components/flight/instruments/pitchLadder";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { calculateSlipDeflection } from "@/domain/flight/guidance";
import type { Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/** Depth of the sky or ground that stays clear of the glass at any pitch. */
const MIN_VISIBLE_STRIP = 18;
const SLIP_BALL_RADIUS = 7.25;
const FLIGHT_PATH_MARKER_RADIUS = 9;

/** Returns how far from the centre the sky-ground boundary may move before it leaves the display. */
function calculateMaxHorizonOffset(layout: FlightLayout, frame: FlightFrame): number {
  const { attitude, center, headingStrip } = layout;
  const rollRad = convertToRadians(frame.rollDeg);
  const movesDown = frame.pitchDeg * Math.cos(rollRad) > 0;
  const verticalClearance = movesDown ? headingStrip.y - center.y : center.y - attitude.y;
  const horizontalClearance = attitude.x + attitude.width - center.x;
  return (
    Math.hypot(Math.sin(rollRad) * horizontalClearance, Math.cos(rollRad) * verticalClearance) -
    MIN_VISIBLE_STRIP
  );
}

/**
 * Returns the flight path marker's distance below the aircraft symbol, or null while it is hidden.
 * The ladder crosses the screen's vertical centre line at the bank angle, hence the cosine.
 */
function calculateFlightPathY(unitsPerDeg: number, frame: FlightFrame): number | null {
  if (frame.flightPathDeg === null || frame.isUnusualAttitude) {
    return null;
  }
  const ladderY = (frame.pitchDeg - frame.flightPathDeg) * unitsPerDeg;
  return ladderY / Math.cos(convertToRadians(frame.rollDeg));
}

function drawRollScale(painter: Painter, artwork: AttitudeArtwork, bankDeg: number | null) {
  painter.canvas.drawPicture(artwork.rollScale);
  drawSprite(painter, artwork.zeroBankIndex);
  if (bankDeg !== null) {
    painter.canvas.rotate(bankDeg, 0, 0);
    drawSprite(painter, artwork.standardRateMark);
    painter.canvas.rotate(-2 * bankDeg, 0, 0);
    drawSprite(painter, artwork.standardRateMark);
  }
}

function drawHorizon(
  painter: Painter,
  artwork: AttitudeArtwork,
  layout: FlightLayout,
  frame: FlightFrame
) {
  const { canvas } = painter;
  const ladder = artwork.pitchLadder;
  const horizonY = frame.pitchDeg * ladder.unitsPerDeg;
  const maxOffset = calculateMaxHorizonOffset(layout, frame);
  const flightPathY = calculateFlightPathY(ladder.unitsPerDeg, frame);

  canvas.save();
  canvas.translate(layout.center.x, layout.center.y);
  canvas.save();
  canvas.rotate(-frame.rollDeg, 0, 0);
  drawPictureAt(painter, artwork.skyAndGround, {
    x: 0,
    y: clampToRange(horizonY, -maxOffset, maxOffset),
  });
  // The line stays at zero pitch even while the colours are clamped.
  drawPictureAt(painter, artwork.horizonLine, { x: 0, y: horizonY });
  drawPitchLadder(painter, ladder, frame, flightPathY);
  canvas.restore();

  canvas.save();
  clipToRect(painter, artwork.rollScaleWindow);
  canvas.rotate(-frame.rollDeg, 0, 0);
  drawRollScale(painter, artwork, frame.standardRateBankDeg);
  canvas.restore();

  drawSprite(painter, artwork.rollPointer);
  drawSprite(painter, artwork.aircraftSymbol);
  if (flightPathY !== null) {
    // Beyond the ladder it fades out: a clamped marker would indicate a wrong angle.
    const clearance =
      flightPathY > 0 ? getLadderDrop(ladder, frame) - flightPathY : ladder.radius + flightPathY;
    const opacity = calculateFadeOpacity(clearance - FLIGHT_PATH_MARKER_RADIUS);
    drawSpriteAt(painter, artwork.flightPathMarker, { x: 0, y: flightPathY }, opacity);
  }
  canvas.restore();
}

function drawSlipBall(painter: Painter, { slipIndicator, center }: FlightLayout, slipG: number) {
  const travel = (slipIndicator.width - slipIndicator.height) / 2;
  const position = {
    x: center.x + calculateSlipDeflection(slipG) * travel,
    y: slipIndicator.y + slipIndicator.height / 2,
  };
  drawCircle(painter, position, SLIP_BALL_RADIUS, { color: "overlayText" });
}

function drawFailureCross(painter: Painter, { x, y, width, height }: Rect) {
  const style = { color: "overlayWarningBand", strokeWidth: 6 } as const;
  drawLine(painter, { x, y }, { x: x + width, y: y + height }, style);
  drawLine(painter, { x: x + width, y }, { x, y: y + height }, style);
}

export function drawAttitudeIndicator(
  painter: Painter,
  artwork: AttitudeArtwork,
  layout: FlightLayout,
  frame: FlightFrame
): void {
  if (!isAttitudeUsable(frame.attitudeStatus)) {
    painter.canvas.drawColor(painter.colors.blankHorizon);
    if (frame.attitudeStatus === "failed") {
      drawFailureCross(painter, layout.attitudeStatus);
    }
    return;
  }
  drawHorizon(painter, artwork, layout, frame);
  if (frame.isYokeMode) {
    painter.canvas.drawPicture(artwork.yokeLabel);
  } else {
    painter.canvas.drawPicture(artwork.slipTube);
    drawSlipBall(painter, layout, frame.slipG);
  }
}
