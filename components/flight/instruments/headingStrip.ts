"worklet";

import { Skia } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawCircle, drawMarker, drawRect } from "@/components/drawing/shapes";
import { drawSprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import type { FlightScene } from "@/components/flight/flightScene";
import { calculateFadeOpacity } from "@/components/flight/instruments/fade";
import { drawPointerBox } from "@/components/flight/instruments/pointerBox";
import { BUG_HALF_WIDTH, drawSelectionBug } from "@/components/flight/instruments/selectionBug";
import type { ColorName } from "@/constants/palettes";
import { calculateCdiDeflection, calculateCourseDeviation } from "@/domain/flight/guidance";
import type { FlightFrame } from "@/hooks/useFlightTelemetry";
import { CARDINAL_LETTERS, INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { normalizeBearing } from "@/utils/angles";
import { formatBearing, MISSING_VALUE } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";

export const STRIP_UNITS_PER_DEG = 5;
export const CDI_HALF_WIDTH = 96;
const TICK_STEP_DEG = 5;
const LABEL_HALF_WIDTH = 15;
const BOX = { halfWidth: 61, top: 10, bottom: 44 };
const TEXT_Y = (BOX.top + BOX.bottom) / 2;
const CDI_Y = 54;
const CDI_NEEDLE = Skia.Path.Polygon(
  [
    { x: -11, y: 0 },
    { x: 0, y: -9 },
    { x: 11, y: 0 },
    { x: 0, y: 9 },
  ],
  true
);

// The functions below draw with the origin at the centre of the strip's top edge.

function drawCompassScale(painter: Painter, halfWidth: number, trackDeg: number, color: ColorName) {
  const rangeDeg = halfWidth / STRIP_UNITS_PER_DEG;
  const firstDeg = Math.ceil((trackDeg - rangeDeg) / TICK_STEP_DEG) * TICK_STEP_DEG;
  for (let markDeg = firstDeg; markDeg <= trackDeg + rangeDeg; markDeg += TICK_STEP_DEG) {
    const x = (markDeg - trackDeg) * STRIP_UNITS_PER_DEG;
    const edgeDistance = halfWidth - Math.abs(x);
    const isLabelled = markDeg % 10 === 0;
    const tick = { x: x - 0.9, y: 0, width: 1.8, height: isLabelled ? BOX.top : 6 };
    drawRect(painter, tick, { color, opacity: calculateFadeOpacity(edgeDistance) });

    const opacity = calculateFadeOpacity(
      Math.min(edgeDistance + 2, Math.abs(x) - BOX.halfWidth) - LABEL_HALF_WIDTH
    );
    if (isLabelled && opacity > 0) {
      const letter = CARDINAL_LETTERS[normalizeBearing(markDeg)];
      const font = letter === undefined ? ({ size: 17, weight: "medium" } as const) : { size: 22 };
      drawText(
        painter,
        letter ?? formatBearing(markDeg),
        { x, y: TEXT_Y },
        { ...font, color, opacity }
      );
    }
  }
}

function drawCdiNeedle(painter: Painter, deviationDeg: number) {
  const x = calculateCdiDeflection(deviationDeg) * CDI_HALF_WIDTH;
  drawMarker(painter, CDI_NEEDLE, { x, y: CDI_Y }, { color: "guidance" });
}

/** Draws the track box and the CDI scale. */
export function drawHeadingStripFace(painter: Painter, strip: Rect, referenceLetter: string): void {
  const box = {
    x: -BOX.halfWidth,
    y: BOX.top,
    width: 2 * BOX.halfWidth,
    height: BOX.bottom - BOX.top,
  };
  const captionStyle = { size: 12, color: "overlaySecondaryText" } as const;
  painter.canvas.save();
  painter.canvas.translate(strip.x + strip.width / 2, strip.y);
  drawPointerBox(painter, { rects: [box], pointerCenter: { x: 0, y: BOX.top + 3 } });
  drawText(painter, INSTRUMENT_TEXT.track, { x: -42, y: TEXT_Y }, captionStyle);
  drawText(painter, referenceLetter, { x: 48, y: TEXT_Y }, captionStyle);
  for (const deflection of [-1, -0.5, 0.5, 1]) {
    drawCircle(painter, { x: deflection * CDI_HALF_WIDTH, y: CDI_Y }, 3.5, {
      color: "secondaryText",
      strokeWidth: 1.5,
    });
  }
  drawRect(painter, { x: -0.75, y: CDI_Y - 7, width: 1.5, height: 14 }, { color: "secondaryText" });
  painter.canvas.restore();
}

export function drawHeadingStrip(
  painter: Painter,
  scene: FlightScene,
  readings: FlightFrame
): void {
  const { trackDeg, courseDeviationDeg } = readings;
  const strip = scene.layout.headingStrip;
  const halfWidth = strip.width / 2;
  const isReliable = courseDeviationDeg !== null;

  drawSprite(painter, scene.faces.headingStrip);
  painter.canvas.save();
  painter.canvas.translate(strip.x + halfWidth, strip.y);
  if (trackDeg !== null) {
    drawCompassScale(painter, halfWidth, trackDeg, isReliable ? "primaryText" : "staleText");
    const bugX =
      calculateCourseDeviation(readings.courseDeg ?? trackDeg, trackDeg) * STRIP_UNITS_PER_DEG;
    const maxBugX = halfWidth - BUG_HALF_WIDTH;
    drawSelectionBug(painter, { x: clampToRange(bugX, -maxBugX, maxBugX), y: 0 }, 0, "accent");
  }
  drawText(
    painter,
    trackDeg === null ? MISSING_VALUE : `${formatBearing(trackDeg)}°`,
    { x: 7, y: TEXT_Y },
    { size: 28, color: isReliable ? "overlayText" : "overlayStaleText" }
  );
  if (isReliable) {
    drawCdiNeedle(painter, courseDeviationDeg);
  }
  painter.canvas.restore();
}
