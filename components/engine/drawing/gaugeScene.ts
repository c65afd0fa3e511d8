import { ClipOp, type SkPicture } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawLine, drawRect } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import { BAND_COLORS } from "@/components/engine/drawing/levelColors";
import {
  drawTrackSegment,
  getBarCornerRadius,
  getTrackPoint,
  getTrackThickness,
} from "@/components/engine/drawing/track";
import type { CardLayout, Indicator } from "@/components/engine/layout/cardLayout";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { calculateScaleFraction } from "@/domain/engine/gaugeScales";

export interface GaugeScene {
  cards: CardLayout[];
  /** Cards, labels, tracks and bands. */
  background: SkPicture;
  /** Ticks and limit lines, which lie above the bars. */
  markings: SkPicture;
}

function drawTrack(painter: Painter, indicator: Indicator): void {
  if (indicator.kind === "bar") {
    drawRect(painter, indicator.track.rect, {
      color: "gaugeTrack",
      cornerRadius: getBarCornerRadius(indicator.track),
    });
    return;
  }
  const { track, scale } = indicator;
  painter.canvas.save();
  if (track.shape !== "arc") {
    const radius = getBarCornerRadius(track);
    painter.canvas.clipRRect({ rect: track.rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
  }
  if (scale.bands.length === 0) {
    drawTrackSegment(painter, track, { start: 0, end: 1 }, { color: "gaugeTrack" });
  }
  for (const { from, to, level } of scale.bands) {
    const fractions = {
      start: calculateScaleFraction(scale, from),
      end: calculateScaleFraction(scale, to),
    };
    drawTrackSegment(painter, track, fractions, { color: BAND_COLORS[level] });
  }
  painter.canvas.restore();
}

function drawCardBackground(painter: Painter, { rect, labels, gauges, divider }: CardLayout): void {
  const cornerRadius = CORNER_RADII.control;
  drawRect(painter, rect, { color: "panel", cornerRadius });
  drawRect(painter, rect, { color: "outline", cornerRadius, strokeWidth: OUTLINE_WIDTH });
  if (divider) {
    drawRect(painter, divider, { color: "outline" });
  }
  for (const label of [...labels, ...gauges.flatMap(({ cylinderLabel }) => cylinderLabel ?? [])]) {
    drawText(painter, label.text, label.anchor, label);
  }
}

/** Draws a line across the track at `value`, which extends `overhang` beyond each edge. */
function drawCrossLine(
  painter: Painter,
  { track, scale }: Indicator,
  value: number,
  style: { color: ColorName; strokeWidth: number; overhang: number }
): void {
  const fraction = calculateScaleFraction(scale, value);
  const offset = getTrackThickness(track) / 2 + style.overhang;
  drawLine(
    painter,
    getTrackPoint(track, fraction, -offset),
    getTrackPoint(track, fraction, offset),
    style
  );
}

function drawMarkings(painter: Painter, indicator: Indicator): void {
  for (const { value, label } of indicator.scale.ticks) {
    drawCrossLine(painter, indicator, value, {
      color: "panel",
      strokeWidth: label === null ? 1 : 2,
      overhang: 0.5,
    });
  }
  const overhang = Math.min(getTrackThickness(indicator.track) * 0.3, 3);
  const strokeWidth = indicator.kind === "bar" ? 2 : 3;
  for (const { value, isLimit } of indicator.scale.marks) {
    drawCrossLine(painter, indicator, value, {
      color: isLimit ? "warningBand" : "secondaryText",
      strokeWidth,
      overhang,
    });
  }
}

/** Records the parts of `cards` that no sample changes. */
export function recordGaugeScene(tools: DrawingTools, cards: CardLayout[]): GaugeScene {
  const indicators = cards.flatMap(({ gauges }) =>
    gauges.flatMap(({ indicator }) => indicator ?? [])
  );
  return {
    cards,
    background: recordPicture(tools, (painter) => {
      for (const card of cards) {
        drawCardBackground(painter, card);
      }
      for (const indicator of indicators) {
        drawTrack(painter, indicator);
      }
    }),
    markings: recordPicture(tools, (painter) => {
      for (const indicator of indicators) {
        drawMarkings(painter, indicator);
      }
    }),
  };
}
