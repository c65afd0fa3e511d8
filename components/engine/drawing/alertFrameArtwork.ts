import type { SkPicture } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { drawLabel, fillWithGradient } from "@/components/engine/drawing/artworkParts";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import type { AlertFrameLayout } from "@/components/engine/layout/gaugeLayout";
import { createTitle } from "@/components/engine/layout/layoutParts";
import type { AlertLevel, ValueState } from "@/domain/engine/thresholds";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Point } from "@/types/geometry";

const MAX_CORNER_RADIUS = 10;
const OUTLINE_WIDTH = 1.4;
const TINT_OPACITY = 0.1;
const TAG_SIZE = { width: 52, height: 18 };
const TAG_COLORS = {
  caution: { fill: "cautionFill", text: "textOnCaution" },
  warning: { fill: "warningFill", text: "textOnWarning" },
} as const;

export type AlertFrameArtwork = Record<AlertLevel, Record<"low" | "high", SkPicture>>;

function drawTag(painter: Painter, center: Point, level: "caution" | "warning", isLow: boolean) {
  const { fill, text } = TAG_COLORS[level];
  const rect = { x: center.x - TAG_SIZE.width / 2, y: center.y - TAG_SIZE.height / 2, ...TAG_SIZE };
  drawRect(painter, rect, { color: fill, cornerRadius: 5 });
  const label = createTitle(isLow ? ENGINE_TEXT.low : ENGINE_TEXT.high, center, "center");
  drawLabel(painter, { ...label, color: text });
}

function drawAlertFrame(
  painter: Painter,
  { rect, title, caption, tagCenter }: AlertFrameLayout,
  { level, isLow }: ValueState,
  colors: GaugeColors
): void {
  if (level === "normal") {
    for (const label of [title, caption].filter((candidate) => candidate !== undefined)) {
      drawLabel(painter, label);
    }
    return;
  }
  const color = colors.bands[level];
  const cornerRadius = Math.min(rect.height / 5, MAX_CORNER_RADIUS);
  fillWithGradient(
    painter,
    [
      { point: { x: 0, y: rect.y }, color, opacity: 0 },
      { point: { x: 0, y: rect.y + rect.height }, color, opacity: TINT_OPACITY },
    ],
    (paint) => painter.canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, paint)
  );
  drawRect(painter, rect, { color, cornerRadius, strokeWidth: OUTLINE_WIDTH });
  if (title) {
    drawLabel(painter, { ...title, color: colors.values[level] });
  }
  if (tagCenter) {
    drawTag(painter, tagCenter, level, isLow);
  }
}

export function recordAlertFrameArtwork(
  tools: DrawingTools,
  frame: AlertFrameLayout,
  colors: GaugeColors
): AlertFrameArtwork {
  function recordState(level: AlertLevel, isLow: boolean): SkPicture {
    return recordPicture(tools, (painter) =>
      drawAlertFrame(painter, frame, { level, isLow }, colors)
    );
  }

  const normalPicture = recordState("normal", false);
  return {
    normal: { low: normalPicture, high: normalPicture },
    caution: { low: recordState("caution", true), high: recordState("caution", false) },
    warning: { low: recordState("warning", true), high: recordState("warning", false) },
  };
}
