import { Skia, type SkPaint, type SkPicture, TileMode } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { ALIGNMENT_RATIOS, drawText, measureTextWidth } from "@/components/drawing/text";
import type { LabelLayout } from "@/components/engine/layout/gaugeLayout";
import type { ColorName } from "@/constants/palettes";
import type { AlertLevel } from "@/domain/engine/thresholds";
import type { Point } from "@/types/geometry";

interface GradientStop {
  point: Point;
  color: ColorName;
  opacity: number;
}

/** The recorded parts of an indicator that a frame selects and positions. */
export interface IndicatorArtwork {
  /** By index into the scale's `bands`. */
  activeBands: SkPicture[];
  /** The needle at the top of its dial, or the pointer or bar at the end of its scale. */
  pointers: Record<AlertLevel, SkPicture>;
}

export function recordLevelPictures(
  tools: DrawingTools,
  drawLevel: (painter: Painter, level: AlertLevel) => void
): Record<AlertLevel, SkPicture> {
  return {
    normal: recordPicture(tools, (painter) => drawLevel(painter, "normal")),
    caution: recordPicture(tools, (painter) => drawLevel(painter, "caution")),
    warning: recordPicture(tools, (painter) => drawLevel(painter, "warning")),
  };
}

/** Calls `drawShape` with a paint that fills with the linear gradient from `start` to `end`. */
export function fillWithGradient(
  painter: Painter,
  [start, end]: [GradientStop, GradientStop],
  drawShape: (paint: SkPaint) => void
): void {
  const colors = [start, end].map(({ color, opacity }) =>
    Float32Array.of(...painter.colors[color].slice(0, 3), opacity)
  );
  const shader = Skia.Shader.MakeLinearGradient(
    start.point,
    end.point,
    colors,
    null,
    TileMode.Clamp
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  drawShape(paint);
  paint.dispose();
  shader.dispose();
}

export function drawLabel(painter: Painter, label: LabelLayout): void {
  const { text, anchor, align = "center", letterSpacing } = label;
  if (letterSpacing === undefined) {
    drawText(painter, text, anchor, label);
    return;
  }
  const width = measureTextWidth(painter, text, label) + letterSpacing * (text.length - 1);
  let x = anchor.x - width * ALIGNMENT_RATIOS[align];
  for (const character of text) {
    drawText(painter, character, { x, y: anchor.y }, { ...label, align: "left" });
    x += measureTextWidth(painter, character, label) + letterSpacing;
  }
}
