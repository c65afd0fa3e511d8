"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { ALIGNMENT_RATIOS, drawText, measureTextWidth } from "@/components/drawing/text";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import type { ReadoutLayout } from "@/components/engine/layout/gaugeLayout";
import { CAP_HEIGHT_RATIO } from "@/components/engine/layout/layoutParts";
import type { ColorName } from "@/constants/palettes";
import type { GaugeReading } from "@/domain/engine/gaugeReadings";
import type { Rect } from "@/types/geometry";
import { MISSING_VALUE } from "@/utils/format";

const MAX_WARNING_FILL_PADDING = 4;

interface ReadoutStyle {
  colors: GaugeColors;
  isFlashOn: boolean;
}

function selectDigitColor(
  readout: ReadoutLayout,
  { text, level }: GaugeReading,
  { colors, isFlashOn }: ReadoutStyle
): ColorName {
  if (level === "normal") {
    return text === MISSING_VALUE ? colors.missingText : readout.color;
  }
  return level === "warning" && isFlashOn ? "textOnWarning" : colors.values[level];
}

function drawWarningFill(painter: Painter, textRect: Rect): void {
  const padding = Math.min(textRect.height * 0.22, MAX_WARNING_FILL_PADDING);
  const rect = {
    x: textRect.x - padding,
    y: textRect.y - padding,
    width: textRect.width + 2 * padding,
    height: textRect.height + 2 * padding,
  };
  drawRect(painter, rect, { color: "warningFill", cornerRadius: rect.height / 6 });
}

/** Draws the digits and their unit. In a warning, a red fill flashes behind them. */
export function drawReadout(
  painter: Painter,
  readout: ReadoutLayout,
  reading: GaugeReading,
  style: ReadoutStyle
): void {
  const { anchor, weight } = readout;
  const unit = reading.text === MISSING_VALUE ? undefined : readout.unit;
  const unitWidth = unit
    ? unit.gap + measureTextWidth(painter, unit.text, { size: unit.size, weight: "medium" })
    : 0;
  const fullWidth = measureTextWidth(painter, reading.text, readout);
  const digitsWidth = Math.min(fullWidth, readout.maxWidth - unitWidth);
  const size = (readout.size * digitsWidth) / fullWidth;
  const width = digitsWidth + unitWidth;
  const x = anchor.x - width * ALIGNMENT_RATIOS[readout.align ?? "center"];
  const baselineY = anchor.y + (readout.size * CAP_HEIGHT_RATIO) / 2;
  const height = size * CAP_HEIGHT_RATIO;

  const isFilled = reading.level === "warning" && style.isFlashOn;
  if (isFilled) {
    drawWarningFill(painter, { x, y: baselineY - height, width, height });
  }
  const color = selectDigitColor(readout, reading, style);
  drawText(
    painter,
    reading.text,
    { x, y: baselineY - height / 2 },
    { size, weight, color, align: "left" }
  );
  if (unit) {
    drawText(
      painter,
      unit.text,
      { x: x + digitsWidth + unit.gap, y: baselineY - (unit.size * CAP_HEIGHT_RATIO) / 2 },
      {
        size: unit.size,
        weight: "medium",
        color: isFilled ? color : style.colors.unitText,
        align: "left",
      }
    );
  }
}
