"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawSvgPath } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSpriteAt, type Sprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, ROSE_RADIUS } from "@/components/flight/flightLayout";
import { calculateFadeOpacity } from "@/components/flight/instruments/glass";
import { getTurnCueDirection } from "@/components/flight/instruments/turnCue";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import type { Point, Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";
import { measureDistanceToRect, ORIGIN } from "@/utils/geometry";

/** The fine, minor and major rungs. Skia batches consecutive draws of one sprite. */
const RUNG_SERIES = [
  { offsetDeg: 2.5, stepDeg: 5 },
  { offsetDeg: 5, stepDeg: 10 },
  { offsetDeg: 0, stepDeg: 10 },
];
const FINE_RUNG_LIMIT_DEG = 20;
const NOSE_HIGH_CHEVRON_DEG = 50;
const NOSE_LOW_CHEVRON_DEG = -30;
/** The pitch range between the aircraft symbol and the roll arc. */
const PITCH_PER_ARC_RADIUS_DEG = 23;
const MAJOR_HALF_WIDTH = 42;
const LABEL_OFFSET = 57;
const LABEL_RADIUS = 8;
const DIMMED_RUNG_OPACITY = 0.3;
const SYMBOL_HEIGHT = 24;
/** The parts of the aircraft symbol's right half that a label can reach. */
const SYMBOL_RECTS = [
  { x: 30, y: 10, width: 28, height: 13 },
  { x: 58, y: 18, width: 24, height: 5 },
  { x: 103, y: -4, width: 40, height: 8 },
];

type PitchLadder = ReturnType<typeof createPitchLadder>;

interface Bank {
  sine: number;
  cosine: number;
}

function rasterizeRung(builder: ArtworkBuilder, halfWidth: number, hookLength: number): Sprite {
  const bounds = { x: -halfWidth, y: Math.min(0, hookLength), width: 2 * halfWidth };
  const strokeWidth = hookLength === 0 ? 1.4 : 1.8;
  const svgPath = `M${-halfWidth} ${hookLength} V0 H${halfWidth} V${hookLength}`;
  return builder.rasterizeRotating({ ...bounds, height: Math.abs(hookLength) }, (painter) =>
    drawSvgPath(
      painter,
      svgPath,
      { color: "lineOutline", strokeWidth: strokeWidth + 1.6 },
      { color: "overlayText", strokeWidth }
    )
  );
}

/** `direction` is 1 for a chevron that points down the ladder, and -1 for up. */
function rasterizeChevron(builder: ArtworkBuilder, direction: number): Sprite {
  const tipY = 16 * direction;
  return builder.rasterizeRotating({ x: -36, y: -16, width: 72, height: 32 }, (painter) =>
    drawSvgPath(
      painter,
      `M0 ${tipY} L36 ${-tipY} H20 L0 ${tipY / 8} L-20 ${-tipY} H-36 Z`,
      { color: "overlayWarningBand" },
      { color: "overlayText", strokeWidth: 1.25 }
    )
  );
}

function rasterizeLabel(builder: ArtworkBuilder, pitchDeg: number): Sprite {
  return builder.rasterizeRotating({ x: -10, y: -7, width: 20, height: 14 }, (painter) =>
    drawText(painter, String(pitchDeg), ORIGIN, {
      size: 16,
      color: "overlayText",
      isOutlined: true,
    })
  );
}

/** All coordinates are relative to the aircraft symbol. */
export function createPitchLadder(builder: ArtworkBuilder, layout: FlightLayout) {
  const { center, slipIndicator, trackBox, roseCenter, turnCues } = layout;
  const moveToCenter = (rect: Rect) => ({ ...rect, x: rect.x - center.x, y: rect.y - center.y });
  return {
    unitsPerDeg: layout.rollArcRadius / PITCH_PER_ARC_RADIUS_DEG,
    radius: center.y - slipIndicator.y - slipIndicator.height - 2,
    trackBoxDrop: trackBox.y - center.y,
    roseDrop: roseCenter === null ? null : roseCenter.y - ROSE_RADIUS - 8 - center.y,
    slipRect: moveToCenter(slipIndicator),
    turnCueRects: { left: moveToCenter(turnCues.left), right: moveToCenter(turnCues.right) },
    fineRung: rasterizeRung(builder, 10, 0),
    minorRung: rasterizeRung(builder, 22, 0),
    /** Keyed by the direction of the nearer horizon, as are `chevrons`. */
    majorRungs: {
      down: rasterizeRung(builder, MAJOR_HALF_WIDTH, 5),
      up: rasterizeRung(builder, MAJOR_HALF_WIDTH, -5),
    },
    chevrons: { down: rasterizeChevron(builder, 1), up: rasterizeChevron(builder, -1) },
    /** Indexed by pitch / 10. */
    labels: Array.from({ length: 10 }, (_, index) => rasterizeLabel(builder, 10 * index)),
  };
}

/** Returns the distance from the aircraft symbol down to the rose or the track box. */
export function getLadderDrop(ladder: PitchLadder, frame: FlightFrame): number {
  return ladder.roseDrop === null || frame.isUnusualAttitude
    ? ladder.trackBoxDrop
    : ladder.roseDrop;
}

/** Returns the distance from the label at the screen position `point` to the nearest instrument. */
function measureLabelClearance(ladder: PitchLadder, frame: FlightFrame, point: Point): number {
  const mirroredPoint = { x: Math.abs(point.x), y: point.y };
  const direction = getTurnCueDirection(frame);
  let distance = Math.min(
    getLadderDrop(ladder, frame) - point.y,
    measureDistanceToRect(point, ladder.slipRect)
  );
  for (const rect of SYMBOL_RECTS) {
    distance = Math.min(distance, measureDistanceToRect(mirroredPoint, rect));
  }
  if (direction === "left" || direction === "right") {
    distance = Math.min(distance, measureDistanceToRect(point, ladder.turnCueRects[direction]));
  }
  return distance - LABEL_RADIUS;
}

/** A short rung is dimmed behind the aircraft symbol and the flight path marker. */
function calculateDimming(y: number, bank: Bank, flightPathY: number | null): number {
  const screenX = y * bank.sine;
  const screenY = y * bank.cosine;
  const symbolDistance = Math.max(-screenY, screenY - SYMBOL_HEIGHT, Math.abs(screenX) - 60);
  const markerDistance =
    flightPathY === null ? symbolDistance : Math.hypot(screenX, screenY - flightPathY) - 10;
  const visibility = calculateFadeOpacity(3 * Math.min(symbolDistance, markerDistance));
  return DIMMED_RUNG_OPACITY + (1 - DIMMED_RUNG_OPACITY) * visibility;
}

/** Returns the sprite at `ladderDeg`, which continues past ±90° to the opposite horizon. */
function getRung(ladder: PitchLadder, ladderDeg: number, magnitudeDeg: number): Sprite | null {
  const horizonSide = ladderDeg > 0 === Math.abs(ladderDeg) <= 90 ? "down" : "up";
  const pitchDeg = Math.sign(ladderDeg) * magnitudeDeg;
  if (magnitudeDeg % 10 === 0) {
    return magnitudeDeg === 0 ? null : ladder.majorRungs[horizonSide];
  }
  if (magnitudeDeg % 5 !== 0) {
    return magnitudeDeg < FINE_RUNG_LIMIT_DEG ? ladder.fineRung : null;
  }
  const isExtreme = pitchDeg > NOSE_HIGH_CHEVRON_DEG || pitchDeg < NOSE_LOW_CHEVRON_DEG;
  return isExtreme ? ladder.chevrons[horizonSide] : ladder.minorRung;
}

/** Draws in the rolled frame, with the origin at the aircraft symbol. */
export function drawPitchLadder(
  painter: Painter,
  ladder: PitchLadder,
  frame: FlightFrame,
  flightPathY: number | null
): void {
  const { unitsPerDeg, radius } = ladder;
  const rollRad = convertToRadians(frame.rollDeg);
  const bank = { sine: Math.sin(rollRad), cosine: Math.cos(rollRad) };
  const drop = getLadderDrop(ladder, frame);
  const rangeDeg = radius / unitsPerDeg;

  function drawLabel(label: Sprite, x: number, y: number, rungOpacity: number) {
    const screenPoint = { x: x * bank.cosine + y * bank.sine, y: y * bank.cosine - x * bank.sine };
    const opacity = calculateFadeOpacity(3 * measureLabelClearance(ladder, frame, screenPoint));
    drawSpriteAt(painter, label, { x, y }, Math.min(opacity, rungOpacity));
  }

  function drawRung(ladderDeg: number) {
    const magnitudeDeg = 90 - Math.abs(90 - Math.abs(ladderDeg));
    const rung = getRung(ladder, ladderDeg, magnitudeDeg);
    if (rung === null) {
      return;
    }
    const y = (frame.pitchDeg - ladderDeg) * unitsPerDeg;
    const { width, height } = rung.rect;
    const lowestY = y * bank.cosine + (width * Math.abs(bank.sine) + height) / 2;
    const opacity = calculateFadeOpacity(
      Math.min(radius - Math.abs(y) - height / 4, drop - lowestY)
    );
    const isShort = rung === ladder.fineRung || rung === ladder.minorRung;
    const dimming = isShort ? calculateDimming(y, bank, flightPathY) : 1;
    drawSpriteAt(painter, rung, { x: 0, y }, opacity * dimming);

    const label = ladder.labels[magnitudeDeg / 10];
    if (label !== undefined) {
      drawLabel(label, -LABEL_OFFSET, y, opacity);
      drawLabel(label, LABEL_OFFSET, y, opacity);
    }
  }

  for (const { offsetDeg, stepDeg } of RUNG_SERIES) {
    const firstDeg =
      Math.ceil((frame.pitchDeg - rangeDeg - offsetDeg) / stepDeg) * stepDeg + offsetDeg;
    for (let ladderDeg = firstDeg; ladderDeg < frame.pitchDeg + rangeDeg; ladderDeg += stepDeg) {
      drawRung(ladderDeg);
    }
  }
}
