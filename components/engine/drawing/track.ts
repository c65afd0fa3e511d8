"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawArc, drawRect, type ShapeStyle } from "@/components/drawing/shapes";
import type { StraightTrack, Track } from "@/components/engine/layout/cardLayout";
import type { Point, Rect } from "@/types/geometry";
import { getPointOnCircle } from "@/utils/geometry";

const MAX_BAR_CORNER_RADIUS = 5;

export function getTrackThickness(track: Track): number {
  if (track.shape === "arc") {
    return track.thickness;
  }
  return track.shape === "horizontal" ? track.rect.height : track.rect.width;
}

export function getBarCornerRadius(track: StraightTrack): number {
  return Math.min(getTrackThickness(track) / 5 + 1, MAX_BAR_CORNER_RADIUS);
}

/** Returns the point at `fraction` along the track, `offset` outside, below or right of its centre line. */
export function getTrackPoint(track: Track, fraction: number, offset: number): Point {
  if (track.shape === "arc") {
    return getPointOnCircle(track.center, track.radius + offset, (fraction - 0.5) * track.sweepDeg);
  }
  const { x, y, width, height } = track.rect;
  return track.shape === "horizontal"
    ? { x: x + width * fraction, y: y + height / 2 + offset }
    : { x: x + width / 2 + offset, y: y + height * (1 - fraction) };
}

export function getSegmentRect(
  track: StraightTrack,
  startFraction: number,
  endFraction: number
): Rect {
  const { x, y, width, height } = track.rect;
  const lengthFraction = endFraction - startFraction;
  return track.shape === "horizontal"
    ? { x: x + width * startFraction, y, width: width * lengthFraction, height }
    : { x, y: y + height * (1 - endFraction), width, height: height * lengthFraction };
}

export function drawTrackSegment(
  painter: Painter,
  track: Track,
  fractions: { start: number; end: number },
  style: ShapeStyle
): void {
  if (track.shape === "arc") {
    const arc = {
      center: track.center,
      radius: track.radius,
      startDeg: (fractions.start - 0.5) * track.sweepDeg,
      sweepDeg: (fractions.end - fractions.start) * track.sweepDeg,
    };
    drawArc(painter, arc, { ...style, strokeWidth: track.thickness });
  } else {
    drawRect(painter, getSegmentRect(track, fractions.start, fractions.end), style);
  }
}
