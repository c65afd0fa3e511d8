"worklet";

import { ClipOp } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawPolygon, drawRect } from "@/components/drawing/shapes";
import { BAND_COLORS } from "@/components/engine/drawing/levelColors";
import {
  drawTrackSegment,
  getBarCornerRadius,
  getSegmentRect,
  getTrackPoint,
  getTrackThickness,
} from "@/components/engine/drawing/track";
import type { BarIndicator, PointerIndicator } from "@/components/engine/layout/cardLayout";
import type { AlertLevel } from "@/domain/engine/alerts";

const SWEEP_GAP = 2;
const SWEEP_OPACITIES = { normal: 0.11, caution: 0.25, warning: 0.3 };
const POINTER_OUTLINE_WIDTH = 3;

/** A bar without a limit is grey, because green would claim that its value is safe. */
export function drawBar(
  painter: Painter,
  { track, scale }: BarIndicator,
  fraction: number,
  level: AlertLevel
): void {
  const cornerRadius = getBarCornerRadius(track);
  if (level === "warning") {
    // An empty tank has no bar left to turn red.
    drawRect(painter, track.rect, { color: "warningBand", opacity: 0.25, cornerRadius });
  }
  painter.canvas.save();
  painter.canvas.clipRect(getSegmentRect(track, 0, fraction), ClipOp.Intersect, true);
  drawRect(painter, track.rect, {
    color: scale.bands.length === 0 ? "secondaryText" : BAND_COLORS[level],
    cornerRadius,
  });
  painter.canvas.restore();
}

/** Shades a dial from its start to the pointer, which makes the pointer's angle visible at a glance. */
export function drawSweep(
  painter: Painter,
  { track, pointerLength }: PointerIndicator,
  fraction: number,
  level: AlertLevel
): void {
  if (track.shape !== "arc") {
    return;
  }
  const thickness = pointerLength - track.thickness - SWEEP_GAP;
  const radius = track.radius - (track.thickness + thickness) / 2 - SWEEP_GAP;
  drawTrackSegment(
    painter,
    { ...track, radius, thickness },
    { start: 0, end: fraction },
    {
      color: level === "normal" ? "primaryText" : BAND_COLORS[level],
      opacity: SWEEP_OPACITIES[level],
    }
  );
}

export function drawPointer(
  painter: Painter,
  { track, pointerLength }: PointerIndicator,
  fraction: number
): void {
  const tipOffset = getTrackThickness(track) / 2;
  const tip = getTrackPoint(track, fraction, tipOffset);
  const base = getTrackPoint(track, fraction, tipOffset - pointerLength);
  const halfWidthRatio = track.shape === "arc" ? 0.3 : 0.4;
  const halfBase = { x: (tip.y - base.y) * halfWidthRatio, y: (base.x - tip.x) * halfWidthRatio };
  drawPolygon(
    painter,
    [
      tip,
      { x: base.x + halfBase.x, y: base.y + halfBase.y },
      { x: base.x - halfBase.x, y: base.y - halfBase.y },
    ],
    { color: "panel", strokeWidth: POINTER_OUTLINE_WIDTH },
    { color: "primaryText" }
  );
}
