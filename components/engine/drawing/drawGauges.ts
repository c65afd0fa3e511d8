"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import type { GaugeScene } from "@/components/engine/drawing/gaugeScene";
import { dimBands, drawBar, drawPointer, drawSweep } from "@/components/engine/drawing/indicators";
import { ALERT_TEXT_COLORS, BAND_COLORS } from "@/components/engine/drawing/levelColors";
import { drawHottestMarker, drawReadout } from "@/components/engine/drawing/readouts";
import type { CardLayout, GaugeLayout } from "@/components/engine/layout/cardLayout";
import { CORNER_RADII } from "@/constants/layout";
import type { GaugeReading, GaugeReadings } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";

const ALERT_OUTLINE_WIDTH = 2.5;
const ALERT_WORD_SIZE = 13;
/** A worklet copies each object that it references, and `ENGINE_TEXT` also holds functions. */
const ALERT_WORDS = { low: ENGINE_TEXT.low, high: ENGINE_TEXT.high };

interface GaugeFrame {
  readings: GaugeReadings;
  isFlashOn: boolean;
}

interface LiveGauge {
  layout: GaugeLayout;
  reading: GaugeReading;
}

/** After a change of aircraft the scene arrives one frame before its readings, so some may be absent. */
function getLiveGauges(card: CardLayout, readings: GaugeReadings): LiveGauge[] {
  const gauges: LiveGauge[] = [];
  for (const layout of card.gauges) {
    const reading = readings[layout.channel][layout.index];
    if (reading !== undefined) {
      gauges.push({ layout, reading });
    }
  }
  return gauges;
}

function drawCardAlert(
  painter: Painter,
  { rect, alertWordAnchor }: CardLayout,
  gauges: LiveGauge[]
): void {
  for (const { reading } of gauges) {
    // No card mixes cautions with warnings, so its first alert is also its most severe.
    if (reading.level !== "normal") {
      drawRect(painter, rect, {
        color: BAND_COLORS[reading.level],
        cornerRadius: CORNER_RADII.control,
        strokeWidth: ALERT_OUTLINE_WIDTH,
      });
      if (alertWordAnchor) {
        drawText(painter, reading.isLow ? ALERT_WORDS.low : ALERT_WORDS.high, alertWordAnchor, {
          size: ALERT_WORD_SIZE,
          color: ALERT_TEXT_COLORS[reading.level],
          align: "right",
        });
      }
      return;
    }
  }
}

function drawGaugeFill(
  painter: Painter,
  { layout: { indicator }, reading: { fraction, level } }: LiveGauge
): void {
  if (indicator === undefined) {
    return;
  }
  if (indicator.kind === "bar") {
    drawBar(painter, indicator, fraction, level);
  } else if (fraction === null) {
    dimBands(painter, indicator);
  } else {
    drawSweep(painter, indicator, fraction, level);
  }
}

function drawGaugeValue(
  painter: Painter,
  { layout, reading }: LiveGauge,
  isFlashOn: boolean
): void {
  if (layout.readout) {
    drawReadout(painter, layout.readout, reading, isFlashOn);
  }
  if (layout.indicator?.kind === "pointer" && reading.fraction !== null) {
    drawPointer(painter, layout.indicator, reading.fraction);
  }
  if (layout.cylinderLabel && reading.isHottest) {
    drawHottestMarker(painter, layout.cylinderLabel);
  }
}

export function drawGauges(painter: Painter, scene: GaugeScene, frame: GaugeFrame): void {
  painter.canvas.drawPicture(scene.background);
  const gauges: LiveGauge[] = [];
  for (const card of scene.cards) {
    const cardGauges = getLiveGauges(card, frame.readings);
    drawCardAlert(painter, card, cardGauges);
    gauges.push(...cardGauges);
  }
  for (const gauge of gauges) {
    drawGaugeFill(painter, gauge);
  }
  painter.canvas.drawPicture(scene.markings);
  for (const gauge of gauges) {
    drawGaugeValue(painter, gauge, frame.isFlashOn);
  }
}
