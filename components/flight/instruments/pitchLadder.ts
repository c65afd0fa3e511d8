"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawLine, drawPolygon } from "@/components/drawing/shapes";
import { drawSprite, type Sprite } from "@/components/drawing/sprites";
import type { FlightLayout } from "@/components/flight/flightLayout";
import type { FlightScene } from "@/components/flight/flightScene";
import { calculateFadeOpacity } from "@/components/flight/instruments/fade";
import { getTurnDirection } from "@/domain/flight/guidance";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import type { Point, Rect } from "@/types/geometry";
import { convertToRadians } from "@/utils/angles";
import { measureDistanceToRect } from "@/utils/geometry";

const MARK_STEP_DEG = 2.5;
const MAJOR_HALF_WIDTH = 40;
const LABEL_OFFSET = 55;
const LABEL_RADIUS = 7;
const FINE_MARK_LIMIT_DEG = 20;
const NOSE_HIGH_CHEVRON_DEG = 50;
const NOSE_LOW_CHEVRON_DEG = -30;
/** The pitch range between the aircraft symbol and the roll arc. */
const PITCH_PER_ARC_RADIUS_DEG = 30;

export function getUnitsPerPitchDeg(layout: FlightLayout): number {
  return layout.rollArcRadius / PITCH_PER_ARC_RADIUS_DEG;
}

interface LadderMark {
  /** Continues past ±90, where the ladder leads down to the opposite horizon. */
  ladderDeg: number;
  y: number;
  opacity: number;
}

function drawChevron(painter: Painter, { ladderDeg, y, opacity }: LadderMark) {
  const isPastVertical = Math.abs(ladderDeg) > 90;
  const tipOffset = Math.sign(ladderDeg) * (isPastVertical ? -17 : 17);
  const baseY = y - tipOffset;
  const points = [
    { x: 0, y: y + tipOffset },
    { x: 36, y: baseY },
    { x: 20, y: baseY },
    { x: 0, y },
    { x: -20, y: baseY },
    { x: -36, y: baseY },
  ];
  drawPolygon(
    painter,
    points,
    { color: "warningBand", opacity },
    { color: "overlayText", opacity, strokeWidth: 1.5 }
  );
}

function drawMarkLine(
  painter: Painter,
  { y, opacity }: LadderMark,
  halfWidth: number,
  strokeWidth: number
) {
  drawLine(
    painter,
    { x: -halfWidth, y },
    { x: halfWidth, y },
    { color: "overlayText", opacity, strokeWidth }
  );
}

/** Returns the pitch angle's magnitude, which decreases again past the vertical. */
function getMagnitudeDeg(ladderDeg: number): number {
  return 90 - Math.abs(90 - Math.abs(ladderDeg));
}

function drawMark(painter: Painter, mark: LadderMark) {
  const magnitudeDeg = getMagnitudeDeg(mark.ladderDeg);
  const markPitchDeg = Math.sign(mark.ladderDeg) * magnitudeDeg;
  if (magnitudeDeg % 10 === 0) {
    drawMarkLine(painter, mark, MAJOR_HALF_WIDTH, 2);
  } else if (magnitudeDeg % 5 !== 0) {
    if (magnitudeDeg < FINE_MARK_LIMIT_DEG) {
      drawMarkLine(painter, mark, 9, 1.5);
    }
  } else if (markPitchDeg > NOSE_HIGH_CHEVRON_DEG || markPitchDeg < NOSE_LOW_CHEVRON_DEG) {
    drawChevron(painter, mark);
  } else {
    drawMarkLine(painter, mark, 22, 2);
  }
}

/** Returns the areas in which another instrument would cover part of a label. */
function getOccupiedRects(
  { center, rollArcRadius, headingStrip, slipIndicator, turnCues }: FlightLayout,
  deviationDeg: number | null
): Rect[] {
  const rollPointer = { x: center.x - 12, y: center.y - rollArcRadius, width: 24, height: 22 };
  const fixedRects = [rollPointer, slipIndicator, headingStrip];
  const direction = getTurnDirection(deviationDeg ?? 0);
  return direction === "onCourse" ? fixedRects : [...fixedRects, turnCues[direction]];
}

function listVisibleMarks(layout: FlightLayout, pitchDeg: number, rollRad: number): LadderMark[] {
  const unitsPerDeg = getUnitsPerPitchDeg(layout);
  const maxDistance = layout.rollArcRadius - 28;
  const maxScreenDrop =
    layout.slipIndicator.y - layout.center.y - MAJOR_HALF_WIDTH * Math.abs(Math.sin(rollRad));
  const rangeDeg = maxDistance / unitsPerDeg;
  const firstDeg = Math.ceil((pitchDeg - rangeDeg) / MARK_STEP_DEG) * MARK_STEP_DEG;
  const marks: LadderMark[] = [];
  for (let ladderDeg = firstDeg; ladderDeg < pitchDeg + rangeDeg; ladderDeg += MARK_STEP_DEG) {
    const y = (pitchDeg - ladderDeg) * unitsPerDeg;
    const clearance = Math.min(maxDistance - Math.abs(y), maxScreenDrop - y * Math.cos(rollRad));
    if (ladderDeg !== 0 && clearance > 0) {
      marks.push({ ladderDeg, y, opacity: calculateFadeOpacity(clearance) });
    }
  }
  return marks;
}

/** Draws in the rolled frame, with the origin at the aircraft symbol. */
export function drawPitchLadder(
  painter: Painter,
  { layout, artwork }: FlightScene,
  readings: FlightFrame
): void {
  const rollRad = convertToRadians(readings.rollDeg);
  const marks = listVisibleMarks(layout, readings.pitchDeg, rollRad);
  const occupiedRects = getOccupiedRects(layout, readings.courseDeviationDeg);

  function drawLabel(sprite: Sprite, { x, y }: Point, opacity: number) {
    const screenPoint = {
      x: layout.center.x + x * Math.cos(rollRad) + y * Math.sin(rollRad),
      y: layout.center.y - x * Math.sin(rollRad) + y * Math.cos(rollRad),
    };
    const distance = Math.min(
      ...occupiedRects.map((rect) => measureDistanceToRect(screenPoint, rect))
    );
    const rect = { ...sprite.rect, x: sprite.rect.x + x, y: sprite.rect.y + y };
    drawSprite(
      painter,
      { ...sprite, rect },
      Math.min(opacity, calculateFadeOpacity(2 * (distance - LABEL_RADIUS)))
    );
  }

  // All lines precede all labels, so that the GPU draws each kind in one batch.
  for (const mark of marks) {
    drawMark(painter, mark);
  }
  for (const { ladderDeg, y, opacity } of marks) {
    const sprite = artwork.pitchLabels[getMagnitudeDeg(ladderDeg)];
    if (sprite !== undefined) {
      drawLabel(sprite, { x: -LABEL_OFFSET, y }, opacity);
      drawLabel(sprite, { x: LABEL_OFFSET, y }, opacity);
    }
  }
}
