"worklet";

import type { DrawingTools, Painter } from "@/components/drawing/drawingTools";
import { configurePaint } from "@/components/drawing/shapes";
import type { ColorName } from "@/constants/palettes";
import type { FontWeightName } from "@/types/fonts";
import type { Point } from "@/types/geometry";

interface FontStyle {
  size: number;
  /** Defaults to bold. */
  weight?: FontWeightName;
}

export interface CanvasTextStyle extends FontStyle {
  color: ColorName;
  /** Defaults to center. */
  align?: "left" | "center" | "right";
  opacity?: number;
  /** Adds the dark outline that text needs over the horizon. */
  isOutlined?: boolean;
}

const ROBOTO_CAP_HEIGHT_RATIO = 0.711;
const OUTLINE_STROKE_WIDTH = 3;
/** The part of a text's width that lies left of its anchor. */
export const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

export function measureTextWidth(tools: DrawingTools, text: string, style: FontStyle): number {
  const { advanceWidths } = tools.fonts[style.weight ?? "bold"];
  let width = 0;
  for (const character of text) {
    width += advanceWidths[character] ?? 0;
  }
  return width * style.size;
}

/** `anchor.y` is the vertical centre of digits and capitals. */
export function drawText(
  painter: Painter,
  text: string,
  anchor: Point,
  style: CanvasTextStyle
): void {
  if (style.opacity === 0) {
    return;
  }
  const { font } = painter.fonts[style.weight ?? "bold"];
  font.setSize(style.size);
  const x =
    anchor.x - measureTextWidth(painter, text, style) * ALIGNMENT_RATIOS[style.align ?? "center"];
  const baselineY = anchor.y + (style.size * ROBOTO_CAP_HEIGHT_RATIO) / 2;
  if (style.isOutlined) {
    const outlinePaint = configurePaint(painter, {
      color: "textOutline",
      strokeWidth: OUTLINE_STROKE_WIDTH,
    });
    painter.canvas.drawText(text, x, baselineY, outlinePaint, font);
  }
  painter.canvas.drawText(text, x, baselineY, configurePaint(painter, style), font);
}
