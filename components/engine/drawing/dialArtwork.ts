import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawArc, drawCircle, drawLine, drawPolygon } from "@/components/drawing/shapes";
import {
  fillWithGradient,
  type IndicatorArtwork,
  recordLevelPictures,
} from "@/components/engine/drawing/artworkParts";
import type { GaugeColors } from "@/components/engine/drawing/gaugeColors";
import { DIAL_TINT_WIDTH, getDialAngleDeg } from "@/components/engine/layout/dialLayout";
import type { DialIndicator } from "@/components/engine/layout/gaugeLayout";
import type { ColorName } from "@/constants/palettes";
import { calculateScaleFraction } from "@/domain/engine/gaugeScales";
import { getPointOnCircle } from "@/utils/geometry";

const INACTIVE_BAND_WIDTH = 2;
const ACTIVE_BAND_WIDTH = 3.5;
/** Half of the gap between two bands, along the arc. */
const BAND_END_INSET = 0.7;
const TINT_OPACITIES = { normal: 0.13, caution: 0.24, warning: 0.26 };

function getValueAngleDeg({ scale }: DialIndicator, value: number): number {
  return getDialAngleDeg(calculateScaleFraction(scale, value));
}

/** Strokes the arc between two values, from `inset` inside the dial's radius inwards. */
function drawBandArc(
  painter: Painter,
  dial: DialIndicator,
  { from, to }: { from: number; to: number },
  style: { color: ColorName; width: number; inset?: number; opacity?: number }
): void {
  const { color, width, inset = 0, opacity } = style;
  const insetDeg = (BAND_END_INSET / dial.radius) * (180 / Math.PI);
  const startDeg = getValueAngleDeg(dial, from) + insetDeg;
  const arc = {
    center: dial.center,
    radius: dial.radius - (inset + width / 2) * dial.strokeRatio,
    startDeg,
    sweepDeg: Math.max(getValueAngleDeg(dial, to) - insetDeg - startDeg, 0),
  };
  drawArc(painter, arc, { color, opacity, strokeWidth: width * dial.strokeRatio });
}

/** Draws the face and every band in its inactive state. */
export function drawDialFace(painter: Painter, dial: DialIndicator, colors: GaugeColors): void {
  const { center, radius, scale } = dial;
  fillWithGradient(
    painter,
    [
      { point: { x: 0, y: center.y - radius }, color: "dialFace", opacity: 1 },
      { point: { x: 0, y: center.y + radius * 0.26 }, color: "dialFace", opacity: 0 },
    ],
    (paint) => painter.canvas.drawCircle(center.x, center.y, radius - 1, paint)
  );
  if (scale.bands.length === 0) {
    const range = { from: scale.minimum, to: scale.maximum };
    drawBandArc(painter, dial, range, { color: "cylinderBar", width: INACTIVE_BAND_WIDTH });
  }
  for (const band of scale.bands) {
    const color = colors.inactiveBands[band.level];
    drawBandArc(painter, dial, band, { color, width: INACTIVE_BAND_WIDTH });
  }
}

/** Draws the graduations, a red tick at each limit and a neutral one at the oil temperature minimum. */
export function drawDialTicks(painter: Painter, dial: DialIndicator): void {
  const { center, radius, scale, strokeRatio } = dial;

  function drawTick(
    value: number,
    [outerInset, innerInset]: [number, number],
    color: ColorName,
    width: number
  ) {
    const angleDeg = getValueAngleDeg(dial, value);
    drawLine(
      painter,
      getPointOnCircle(center, radius - outerInset * strokeRatio, angleDeg),
      getPointOnCircle(center, radius - innerInset * strokeRatio, angleDeg),
      { color, strokeWidth: width * strokeRatio }
    );
  }

  const majorInset = radius < 60 ? 9.5 : 13;
  for (const { value, label } of scale.ticks) {
    if (label === null) {
      drawTick(value, [6, majorInset * 0.4 + 4], "staleText", 0.8);
    } else {
      drawTick(value, [6, majorInset], "secondaryText", radius < 60 ? 1 : 1.4);
    }
  }
  for (const [index, { value, level }] of scale.thresholds.entries()) {
    if (level === "warning") {
      drawTick(value, [-2.5, 9], "warningBand", 2.2);
    } else if (index === 0) {
      drawTick(value, [-2.5, 9], "secondaryText", 1.6);
    }
  }
}

function drawNeedle(painter: Painter, dial: DialIndicator, color: ColorName, colors: GaugeColors) {
  const { center, radius, strokeRatio } = dial;
  const hubRadius = 3.2 + radius * 0.028;
  const halfWidth = 1.3 + radius * 0.02;
  const tipY = center.y - radius + 4.5 * strokeRatio;
  const tailY = center.y + (radius < 60 ? 0 : radius * 0.14);
  const outline = [
    { x: center.x - 0.6, y: tipY },
    { x: center.x + 0.6, y: tipY },
    { x: center.x + halfWidth, y: tailY },
    { x: center.x - halfWidth, y: tailY },
  ];
  drawPolygon(painter, outline, { color });
  drawCircle(painter, center, hubRadius, { color: colors.background });
  drawCircle(painter, center, hubRadius, { color, strokeWidth: 1.7 * strokeRatio });
}

export function recordDialArtwork(
  tools: DrawingTools,
  dial: DialIndicator,
  colors: GaugeColors
): IndicatorArtwork {
  return {
    activeBands: dial.scale.bands.map((band) =>
      recordPicture(tools, (painter) => {
        const color = colors.bands[band.level];
        const opacity = TINT_OPACITIES[band.level];
        drawBandArc(painter, dial, band, { color, opacity, width: DIAL_TINT_WIDTH, inset: 2 });
        // The inactive band remains as an outer edge, which gives yellow its contrast in the Day theme.
        drawBandArc(painter, dial, band, { color, width: ACTIVE_BAND_WIDTH, inset: 0.7 });
      })
    ),
    pointers: recordLevelPictures(tools, (painter, level) =>
      drawNeedle(painter, dial, colors.values[level], colors)
    ),
  };
}
