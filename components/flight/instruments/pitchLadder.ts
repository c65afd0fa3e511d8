"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawLine, drawPolygon } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { calculateFadeOpacity } from "@/components/flight/instruments/fade";
import { convertToRadians } from "@/utils/angles";

const MARK_STEP_DEG = 2.5;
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

function drawMark(painter: Painter, mark: LadderMark) {
  const { ladderDeg, y, opacity } = mark;
  const magnitudeDeg = 90 - Math.abs(90 - Math.abs(ladderDeg));
  if (magnitudeDeg % 10 === 0) {
    drawMarkLine(painter, mark, 44, 2);
    const style = { size: 16, color: "overlayText", opacity, isOutlined: true } as const;
    drawText(painter, String(magnitudeDeg), { x: -60, y }, style);
    drawText(painter, String(magnitudeDeg), { x: 60, y }, style);
  } else if (magnitudeDeg % 5 === 0) {
    drawMarkLine(painter, mark, 22, 2);
    const markPitchDeg = Math.sign(ladderDeg) * magnitudeDeg;
    if (markPitchDeg > NOSE_HIGH_CHEVRON_DEG || markPitchDeg < NOSE_LOW_CHEVRON_DEG) {
      drawChevron(painter, mark);
    }
  } else if (magnitudeDeg < FINE_MARK_LIMIT_DEG) {
    drawMarkLine(painter, mark, 9, 1.5);
  }
}

/** Draws in the rolled frame, with the origin at the aircraft symbol. */
export function drawPitchLadder(
  painter: Painter,
  layout: FlightLayout,
  pitchDeg: number,
  rollDeg: number
): void {
  const unitsPerDeg = getUnitsPerPitchDeg(layout);
  const maxDistance = layout.rollArcRadius - 28;
  const maxScreenDrop = layout.slipIndicator.y - layout.center.y - 2;
  const rollCosine = Math.cos(convertToRadians(rollDeg));
  const rangeDeg = maxDistance / unitsPerDeg;
  const firstDeg = Math.ceil((pitchDeg - rangeDeg) / MARK_STEP_DEG) * MARK_STEP_DEG;

  for (let ladderDeg = firstDeg; ladderDeg < pitchDeg + rangeDeg; ladderDeg += MARK_STEP_DEG) {
    const y = (pitchDeg - ladderDeg) * unitsPerDeg;
    const opacity = calculateFadeOpacity(
      Math.min(maxDistance - Math.abs(y), maxScreenDrop - y * rollCosine)
    );
    if (ladderDeg !== 0 && opacity > 0) {
      drawMark(painter, { ladderDeg, y, opacity });
    }
  }
}
