"worklet";

import type { SkPicture } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawArc, drawCircle, drawLine, drawPolygon } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import type { ColorName } from "@/constants/palettes";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { CARDINAL_LETTERS } from "@/i18n/flightText";
import { DIAL_TEXT } from "@/i18n/selectorText";
import { formatBearing, MISSING_VALUE } from "@/utils/format";
import { getPointOnCircle } from "@/utils/geometry";

/** Side of the dial in canvas units. */
export const DIAL_SIDE = 172;
const CENTER = { x: DIAL_SIDE / 2, y: DIAL_SIDE / 2 };
const RADIUS = DIAL_SIDE / 2 - 2;

export function drawCompassRose(painter: Painter, referenceName: string): void {
  drawCircle(painter, CENTER, RADIUS, { color: "screen" });
  drawCircle(painter, CENTER, RADIUS, { color: "outline", strokeWidth: 1 });
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 5) {
    const isLabelled = bearingDeg % 30 === 0;
    const minorLength = bearingDeg % 10 === 0 ? 6 : 3;
    drawLine(
      painter,
      getPointOnCircle(CENTER, RADIUS - 4, bearingDeg),
      getPointOnCircle(CENTER, RADIUS - 4 - (isLabelled ? 9 : minorLength), bearingDeg),
      { color: "primaryText", strokeWidth: isLabelled ? 1.75 : 1 }
    );
    if (isLabelled) {
      const letter = CARDINAL_LETTERS[bearingDeg];
      const style =
        letter === undefined
          ? ({ size: 12, color: "secondaryText" } as const)
          : ({ size: 15, color: "primaryText" } as const);
      drawText(
        painter,
        letter ?? String(bearingDeg / 10),
        getPointOnCircle(CENTER, RADIUS - 23, bearingDeg),
        style
      );
    }
  }
  drawText(
    painter,
    referenceName,
    { ...CENTER, y: CENTER.y + 24 },
    { size: 12, weight: "medium", color: "secondaryText" }
  );
}

/** Draws a triangle on the rim that points at the centre. */
function drawRimPointer(painter: Painter, bearingDeg: number, length: number, color: ColorName) {
  const halfWidthDeg = length / 3;
  const corners = [
    getPointOnCircle(CENTER, RADIUS + 1, bearingDeg - halfWidthDeg),
    getPointOnCircle(CENTER, RADIUS + 1, bearingDeg + halfWidthDeg),
    getPointOnCircle(CENTER, RADIUS - length, bearingDeg),
  ];
  drawPolygon(painter, corners, { color });
}

export function drawCourseDial(
  painter: Painter,
  compassRose: SkPicture,
  { courseMode, courseDeg, courseDeviationDeg, isHomeStale }: GuidanceReadings
): void {
  painter.canvas.drawPicture(compassRose);
  drawText(
    painter,
    DIAL_TEXT.modes[courseMode],
    { ...CENTER, y: CENTER.y - 24 },
    { size: 12, color: "secondaryText" }
  );
  if (courseDeg === null) {
    const text = courseMode === "off" ? DIAL_TEXT.offValue : MISSING_VALUE;
    drawText(painter, text, CENTER, { size: 32, color: "secondaryText" });
    return;
  }
  if (courseDeviationDeg !== null) {
    const trackDeg = courseDeg - courseDeviationDeg;
    drawArc(
      painter,
      { center: CENTER, radius: RADIUS - 1, startDeg: trackDeg, sweepDeg: courseDeviationDeg },
      { color: "guidance", strokeWidth: 4 }
    );
    drawRimPointer(painter, trackDeg, 11, "guidance");
  }
  const color = courseMode === "home" && isHomeStale ? "staleText" : "accent";
  drawRimPointer(painter, courseDeg, 16, color);
  drawText(
    painter,
    `${formatBearing(courseDeg)}°`,
    { ...CENTER, x: CENTER.x + 4 },
    { size: 34, color }
  );
}
