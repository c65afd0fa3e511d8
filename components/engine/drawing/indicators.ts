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
const SWEEP_THICKNESS_RATIO = 0.9;
const SWEEP_OPACITIES = { normal: 0.14, caution: 0.3, warning: 0.35 };
const DIMMING_OPACITY = 0.45;
const POINTER_OUTLINE_WIDTH = 3;

/** A bar without a limit is grey, because green would claim that its value is safe. */
export function drawBar(
  painter: Painter,
  { track, scale }: BarIndicator,
  fraction: number | null,
  level: AlertLevel
): void {
  const cornerRadius = getBarCornerRadius(track);
  if (level === "warning") {
    // An empty tank has no bar left to turn red, and a red track would look like a full one.
    drawRect(painter, track.rect, { color: "warningBand", strokeWidth: 1.5, cornerRadius });
  }
  if (fraction === null) {
    return;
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
  { track }: PointerIndicator,
  fraction: number,
  level: AlertLevel
): void {
  if (track.shape !== "arc") {
    return;
  }
  const thickness = track.thickness * SWEEP_THICKNESS_RATIO;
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

/** Dims the bands of a gauge without a value, which could otherwise pass for a full green bar. */
export function dimBands(painter: Painter, { track, scale }: PointerIndicator): void {
  if (scale.bands.length > 0) {
    drawTrackSegment(
      painter,
      track,
      { start: 0, end: 1 },
      { color: "panel", opacity: DIMMING_OPACITY }
    );
  }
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
