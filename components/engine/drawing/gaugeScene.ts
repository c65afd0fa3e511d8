import type { SkPicture } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawCircle, drawLine } from "@/components/drawing/shapes";
import {
  type AlertFrameArtwork,
  recordAlertFrameArtwork,
} from "@/components/engine/drawing/alertFrameArtwork";
import { drawLabel, type IndicatorArtwork } from "@/components/engine/drawing/artworkParts";
import {
  drawDialFace,
  drawDialTicks,
  recordDialArtwork,
} from "@/components/engine/drawing/dialArtwork";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import {
  drawBarTrack,
  drawStripBands,
  recordBarArtwork,
  recordStripArtwork,
} from "@/components/engine/drawing/linearArtwork";
import type {
  AlertFrameLayout,
  GaugeGroup,
  GaugeLayout,
  Indicator,
  LabelLayout,
  LineLayout,
} from "@/components/engine/layout/gaugeLayout";

const LIMIT_DASH = { length: 4, period: 8, opacity: 0.85 };
const HOTTEST_DISC_RADIUS = 9;

export interface SceneGauge extends GaugeLayout {
  artwork: IndicatorArtwork | null;
  hottestMarker: SkPicture | null;
}

/** Every part of a group of gauges that no sample changes. */
export interface GaugeScene {
  colors: GaugeColors;
  /** Faces, tracks and inactive bands. */
  background: SkPicture;
  /** Ticks, labels and limit lines, which lie above the active bands and the bars. */
  markings: SkPicture;
  gauges: SceneGauge[];
  alertFrames: (AlertFrameLayout & { artwork: AlertFrameArtwork })[];
}

function drawBackground(painter: Painter, group: GaugeGroup, colors: GaugeColors): void {
  for (const line of group.lines.filter(({ isLimit }) => !isLimit)) {
    drawLine(painter, line.start, line.end, line);
  }
  for (const { indicator } of group.gauges) {
    if (indicator?.kind === "dial") {
      drawDialFace(painter, indicator, colors);
    } else if (indicator?.kind === "strip") {
      drawStripBands(painter, indicator, colors);
    } else if (indicator?.kind === "bar") {
      drawBarTrack(painter, indicator, colors);
    }
  }
}

function drawLimitLine(painter: Painter, { start, end, color, strokeWidth }: LineLayout): void {
  for (let { x } = start; x + LIMIT_DASH.length <= end.x; x += LIMIT_DASH.period) {
    drawLine(
      painter,
      { x, y: start.y },
      { x: x + LIMIT_DASH.length, y: start.y },
      { color, strokeWidth, opacity: LIMIT_DASH.opacity }
    );
  }
}

function drawMarkings(painter: Painter, { lines, labels, gauges }: GaugeGroup): void {
  for (const line of lines.filter(({ isLimit }) => isLimit)) {
    drawLimitLine(painter, line);
  }
  for (const { indicator } of gauges) {
    if (indicator?.kind === "dial") {
      drawDialTicks(painter, indicator);
    }
  }
  for (const label of [...labels, ...gauges.flatMap(({ cylinderLabel }) => cylinderLabel ?? [])]) {
    drawLabel(painter, label);
  }
}

function recordIndicatorArtwork(tools: DrawingTools, indicator: Indicator, colors: GaugeColors) {
  if (indicator.kind === "dial") {
    return recordDialArtwork(tools, indicator, colors);
  }
  return indicator.kind === "bar"
    ? recordBarArtwork(tools, indicator, colors)
    : recordStripArtwork(tools, indicator, colors);
}

function recordHottestMarker(tools: DrawingTools, label: LabelLayout): SkPicture {
  return recordPicture(tools, (painter) => {
    drawCircle(painter, label.anchor, HOTTEST_DISC_RADIUS, { color: "primaryText" });
    drawLabel(painter, { ...label, color: "panel" });
  });
}

export function recordGaugeScene(
  tools: DrawingTools,
  group: GaugeGroup,
  colors: GaugeColors
): GaugeScene {
  return {
    colors,
    background: recordPicture(tools, (painter) => drawBackground(painter, group, colors)),
    markings: recordPicture(tools, (painter) => drawMarkings(painter, group)),
    gauges: group.gauges.map((gauge) => ({
      ...gauge,
      artwork: gauge.indicator ? recordIndicatorArtwork(tools, gauge.indicator, colors) : null,
      hottestMarker: gauge.cylinderLabel ? recordHottestMarker(tools, gauge.cylinderLabel) : null,
    })),
    alertFrames: group.alertFrames.map((frame) => ({
      ...frame,
      artwork: recordAlertFrameArtwork(tools, frame, colors),
    })),
  };
}
