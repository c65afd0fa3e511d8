"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { getRectCenter } from "@/utils/geometry";

export function drawGMeter(
  painter: Painter,
  rect: Rect,
  { loadFactorG, peakLoadFactorG }: FlightFrame
): void {
  if (peakLoadFactorG === null) {
    return;
  }
  const { x } = getRectCenter(rect);
  const currentText = `${formatNumber(loadFactorG, 1)} ${INSTRUMENT_TEXT.loadFactorUnit}`;
  const peakText = `${INSTRUMENT_TEXT.loadFactorPeak} ${formatNumber(peakLoadFactorG, 1)}`;
  drawRect(painter, rect, { color: "overlayBackground", cornerRadius: 8 });
  drawRect(painter, rect, { color: "overlayOutline", strokeWidth: 1, cornerRadius: 8 });
  drawText(painter, currentText, { x, y: rect.y + 14 }, { size: 20, color: "overlayText" });
  drawText(painter, peakText, { x, y: rect.y + 32 }, { size: 12, color: "overlaySecondaryText" });
}
