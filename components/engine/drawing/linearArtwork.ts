import type { SkRRect } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawPolygon, drawRect } from "@/components/drawing/shapes";
import {
  fillWithGradient,
  type IndicatorArtwork,
  recordLevelPictures,
} from "@/components/engine/drawing/artworkParts";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import type { BarIndicator, StripIndicator } from "@/components/engine/layout/gaugeLayout";
import { calculateScaleFraction } from "@/domain/engine/gaugeScales";
import type { AlertLevel } from "@/domain/engine/thresholds";
import type { Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";

export const BAR_CAP_LENGTH = 3;

const MAX_BAR_CORNER_RADIUS = 5;
const BAR_OPACITIES = { cap: 0.55, base: 0.14 };
const POINTER_SIZE = 4;

export function getBarOutline({ rect }: BarIndicator): SkRRect {
  "worklet";
  const radius = Math.min(Math.min(rect.width, rect.height) / 6 + 1, MAX_BAR_CORNER_RADIUS);
  return { rect, rx: radius, ry: radius };
}

export function drawBarTrack(painter: Painter, bar: BarIndicator, colors: GaugeColors): void {
  drawRect(painter, bar.rect, { color: colors.track, cornerRadius: getBarOutline(bar).rx });
}

/** Draws a full bar. Without a limit its cap is neutral, because green would indicate a safe value. */
function drawFullBar(painter: Painter, bar: BarIndicator, level: AlertLevel, colors: GaugeColors) {
  const { rect, scale, isVertical, isNeutral } = bar;
  const capColor = scale.bands.length === 0 ? "cylinderBar" : colors.bands[level];
  const color = isNeutral && level === "normal" ? "cylinderBar" : capColor;
  const capPoint = { x: isVertical ? rect.x : rect.x + rect.width, y: rect.y };
  const basePoint = { x: rect.x, y: isVertical ? rect.y + rect.height : rect.y };
  fillWithGradient(
    painter,
    [
      { point: capPoint, color, opacity: level === "warning" ? 1 : BAR_OPACITIES.cap },
      { point: basePoint, color, opacity: level === "warning" ? 1 : BAR_OPACITIES.base },
    ],
    (paint) => painter.canvas.drawRect(rect, paint)
  );
  const capRect = isVertical
    ? { ...rect, height: BAR_CAP_LENGTH }
    : insetRect(rect, { left: rect.width - BAR_CAP_LENGTH });
  drawRect(painter, capRect, { color: capColor });
}

export function recordBarArtwork(
  tools: DrawingTools,
  bar: BarIndicator,
  colors: GaugeColors
): IndicatorArtwork {
  return {
    activeBands: [],
    pointers: recordLevelPictures(tools, (painter, level) =>
      drawFullBar(painter, bar, level, colors)
    ),
  };
}

function getBandRect({ rect, scale }: StripIndicator, band: { from: number; to: number }): Rect {
  return insetRect(rect, {
    left: rect.width * calculateScaleFraction(scale, band.from) + 0.5,
    right: rect.width * (1 - calculateScaleFraction(scale, band.to)) + 0.5,
  });
}

/** Draws every band of the strip in its inactive state. */
export function drawStripBands(painter: Painter, strip: StripIndicator, colors: GaugeColors): void {
  const thinStrip = { ...strip, rect: insetRect(strip.rect, { top: 1, bottom: 1 }) };
  if (strip.scale.bands.length === 0) {
    drawRect(painter, thinStrip.rect, { color: colors.missingText });
  }
  for (const band of strip.scale.bands) {
    drawRect(painter, getBandRect(thinStrip, band), { color: colors.inactiveBands[band.level] });
  }
}

export function recordStripArtwork(
  tools: DrawingTools,
  strip: StripIndicator,
  colors: GaugeColors
): IndicatorArtwork {
  const { x, y, width, height } = strip.rect;
  const pointer = [
    { x: x + width, y: y - 1 },
    { x: x + width + POINTER_SIZE, y: y + height + 3 },
    { x: x + width - POINTER_SIZE, y: y + height + 3 },
  ];
  return {
    activeBands: strip.scale.bands.map((band) =>
      recordPicture(tools, (painter) =>
        drawRect(painter, getBandRect(strip, band), { color: colors.bands[band.level] })
      )
    ),
    pointers: recordLevelPictures(tools, (painter, level) =>
      drawPolygon(
        painter,
        pointer,
        { color: colors.background, strokeWidth: 2 },
        { color: colors.values[level] }
      )
    ),
  };
}
