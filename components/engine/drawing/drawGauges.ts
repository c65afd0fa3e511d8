"worklet";

import { ClipOp, type SkPicture } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawPictureAt } from "@/components/drawing/shapes";
import type { GaugeScene, SceneGauge } from "@/components/engine/drawing/gaugeScene";
import { BAR_CAP_LENGTH, getBarOutline } from "@/components/engine/drawing/linearArtwork";
import { drawReadout } from "@/components/engine/drawing/readouts";
import { getDialAngleDeg } from "@/components/engine/layout/dialLayout";
import type { AlertFrameLayout, BarIndicator } from "@/components/engine/layout/gaugeLayout";
import {
  type GaugeReading,
  type GaugeReadings,
  MISSING_READING,
} from "@/domain/engine/gaugeReadings";
import { NORMAL_STATE, type ValueState } from "@/domain/engine/thresholds";

export interface GaugeFrame {
  readings: GaugeReadings;
  isFlashOn: boolean;
  /** Set by the frame watchdog: every value is drawn as missing, and the alerts remain. */
  isExpired: boolean;
}

/** After a change of aircraft the scene arrives one frame before its readings, so some may be absent. */
function getReading({ channel, index }: SceneGauge, frame: GaugeFrame): GaugeReading {
  const reading = frame.readings[channel][index] ?? MISSING_READING;
  return frame.isExpired ? { ...MISSING_READING, isHighest: reading.isHighest } : reading;
}

/** A channel with several readings has no cautions, so its first alert is also its most severe. */
function findAlert({ channel, index }: AlertFrameLayout, readings: GaugeReadings): ValueState {
  const reading =
    index === null
      ? readings[channel].find(({ alert }) => alert.level !== "normal")
      : readings[channel][index];
  return reading?.alert ?? NORMAL_STATE;
}

/** Translates `fullBar` until its cap is at `fraction`. The cap remains visible at 0. */
function drawBar(painter: Painter, bar: BarIndicator, fullBar: SkPicture, fraction: number): void {
  const length = bar.isVertical ? bar.rect.height : bar.rect.width;
  const offset = Math.min(length * (1 - fraction), length - BAR_CAP_LENGTH);
  painter.canvas.save();
  painter.canvas.clipRRect(getBarOutline(bar), ClipOp.Intersect, true);
  painter.canvas.translate(bar.isVertical ? 0 : -offset, bar.isVertical ? offset : 0);
  painter.canvas.drawPicture(fullBar);
  painter.canvas.restore();
}

/** Draws the parts that lie below the markings: a bar, or the band that contains the value. */
function drawFill(painter: Painter, { indicator, artwork }: SceneGauge, reading: GaugeReading) {
  if (artwork === null || reading.fraction === null) {
    return;
  }
  const activeBand = artwork.activeBands[reading.bandIndex];
  if (indicator?.kind === "bar") {
    drawBar(painter, indicator, artwork.pointers[reading.level], reading.fraction);
  } else if (activeBand !== undefined) {
    painter.canvas.drawPicture(activeBand);
  }
}

function drawPointer(painter: Painter, { indicator, artwork }: SceneGauge, reading: GaugeReading) {
  if (artwork === null || reading.fraction === null) {
    return;
  }
  const pointer = artwork.pointers[reading.level];
  if (indicator?.kind === "dial") {
    const { x, y } = indicator.center;
    painter.canvas.save();
    painter.canvas.rotate(getDialAngleDeg(reading.fraction), x, y);
    painter.canvas.drawPicture(pointer);
    painter.canvas.restore();
  } else if (indicator?.kind === "strip") {
    drawPictureAt(painter, pointer, { x: indicator.rect.width * (reading.fraction - 1), y: 0 });
  }
}

export function drawGauges(painter: Painter, scene: GaugeScene, frame: GaugeFrame): void {
  painter.canvas.drawPicture(scene.background);
  for (const alertFrame of scene.alertFrames) {
    const { level, isLow } = findAlert(alertFrame, frame.readings);
    painter.canvas.drawPicture(alertFrame.artwork[level][isLow ? "low" : "high"]);
  }
  for (const gauge of scene.gauges) {
    drawFill(painter, gauge, getReading(gauge, frame));
  }
  painter.canvas.drawPicture(scene.markings);

  const readoutStyle = { colors: scene.colors, isFlashOn: frame.isFlashOn };
  for (const gauge of scene.gauges) {
    const reading = getReading(gauge, frame);
    const { readout, hottestMarker } = gauge;
    drawPointer(painter, gauge, reading);
    if (readout && (reading.isHighest || !readout.isOnlyForHighest)) {
      drawReadout(painter, readout, reading, readoutStyle);
    }
    if (hottestMarker && reading.isHottest) {
      painter.canvas.drawPicture(hottestMarker);
    }
  }
}
