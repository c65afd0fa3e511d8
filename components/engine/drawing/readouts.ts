"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { ALIGNMENT_RATIOS, drawText, measureTextWidth } from "@/components/drawing/text";
import { ALERT_TEXT_COLORS } from "@/components/engine/drawing/levelColors";
import type { LabelLayout, ReadoutLayout } from "@/components/engine/layout/cardLayout";
import { CORNER_RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import type { GaugeReading } from "@/domain/engine/gaugeReadings";
import { MISSING_VALUE } from "@/utils/format";

const MAX_WARNING_BOX_PADDING = 4;

function selectReadoutColor(
  readout: ReadoutLayout,
  { text, level }: GaugeReading,
  isFlashOn: boolean
): ColorName {
  if (level === "normal") {
    return text === MISSING_VALUE ? "staleText" : readout.color;
  }
  return level === "warning" && isFlashOn ? "textOnWarning" : ALERT_TEXT_COLORS[level];
}

/** Only the fill flashes. The outline stays, so that a glance in either phase shows the warning. */
function drawWarningBox(
  painter: Painter,
  readout: ReadoutLayout,
  textWidth: number,
  isFlashOn: boolean
): void {
  const { anchor, size } = readout;
  const padding = Math.min(size * 0.17, MAX_WARNING_BOX_PADDING);
  const height = size * 0.76 + 2 * padding;
  const box = {
    x: anchor.x - textWidth * ALIGNMENT_RATIOS[readout.align ?? "center"] - padding,
    y: anchor.y - height / 2,
    width: textWidth + 2 * padding,
    height,
  };
  const cornerRadius = height / 5;
  drawRect(painter, box, { color: isFlashOn ? "warningFill" : "panel", cornerRadius });
  drawRect(painter, box, { color: "warningFill", cornerRadius, strokeWidth: 1.5 });
}

export function drawReadout(
  painter: Painter,
  readout: ReadoutLayout,
  reading: GaugeReading,
  isFlashOn: boolean
): void {
  const fullWidth = measureTextWidth(painter, reading.text, readout);
  const textWidth = Math.min(fullWidth, readout.maxWidth);
  const style = {
    ...readout,
    size: (readout.size * textWidth) / fullWidth,
    color: selectReadoutColor(readout, reading, isFlashOn),
  };
  if (reading.level === "warning") {
    drawWarningBox(painter, style, textWidth, isFlashOn);
  }
  drawText(painter, reading.text, readout.anchor, style);
}

export function drawHottestMarker(painter: Painter, label: LabelLayout): void {
  const side = label.size + 4;
  const box = {
    x: label.anchor.x - side / 2,
    y: label.anchor.y - side / 2,
    width: side,
    height: side,
  };
  drawRect(painter, box, { color: "primaryText", cornerRadius: CORNER_RADII.marker });
  drawText(painter, label.text, label.anchor, { ...label, color: "panel" });
}
