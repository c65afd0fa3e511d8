"worklet";

import type { SkPicture } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawArc, drawCircle, drawLine, drawPolygon } from "@/components/drawing/shapes";
import { drawText } from "@/components/drawing/text";
import { drawSelectionBug } from "@/components/flight/instruments/selectionBug";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { CARDINAL_LETTERS, INSTRUMENT_TEXT } from "@/i18n/flightText";
import { formatBearing } from "@/utils/format";
import { getPointOnCircle } from "@/utils/geometry";

/** Side of the dial in canvas units. */
export const DIAL_SIDE = 210;
const CENTER = { x: DIAL_SIDE / 2, y: DIAL_SIDE / 2 };
const RADIUS = DIAL_SIDE / 2 - 2;

export function drawCompassRose(painter: Painter, referenceName: string): void {
  drawCircle(painter, CENTER, RADIUS, { color: "screen" });
  drawCircle(painter, CENTER, RADIUS, { color: "outline", strokeWidth: 1 });
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 5) {
    const isLabelled = bearingDeg % 30 === 0;
    const minorLength = bearingDeg % 10 === 0 ? 8 : 4;
    drawLine(
      painter,
      getPointOnCircle(CENTER, RADIUS - 4, bearingDeg),
      getPointOnCircle(CENTER, RADIUS - 4 - (isLabelled ? 11 : minorLength), bearingDeg),
      { color: "primaryText", strokeWidth: isLabelled ? 1.75 : 1 }
    );
    if (isLabelled) {
      const letter = CARDINAL_LETTERS[bearingDeg];
      const style =
        letter === undefined
          ? ({ size: 13, color: "secondaryText" } as const)
          : ({ size: 17, color: "primaryText" } as const);
      drawText(
        painter,
        letter ?? String(bearingDeg / 10),
        getPointOnCircle(CENTER, RADIUS - 28, bearingDeg),
        style
      );
    }
  }
  drawText(
    painter,
    INSTRUMENT_TEXT.course,
    { ...CENTER, y: CENTER.y - 29 },
    { size: 12, color: "secondaryText" }
  );
  drawText(
    painter,
    referenceName,
    { ...CENTER, y: CENTER.y + 29 },
    { size: 12, weight: "medium", color: "secondaryText" }
  );
}

export function drawCourseDial(
  painter: Painter,
  compassRose: SkPicture,
  readings: FlightReadings
): void {
  const { courseDeg, trackDeg, courseDeviationDeg } = readings;
  painter.canvas.drawPicture(compassRose);
  if (trackDeg !== null && courseDeviationDeg !== null) {
    const turnArc = {
      center: CENTER,
      radius: RADIUS - 2,
      startDeg: trackDeg,
      sweepDeg: courseDeviationDeg,
    };
    const trackMarker = [
      getPointOnCircle(CENTER, RADIUS, trackDeg - 3.5),
      getPointOnCircle(CENTER, RADIUS, trackDeg + 3.5),
      getPointOnCircle(CENTER, RADIUS - 16, trackDeg),
    ];
    drawArc(painter, turnArc, { color: "guidance", strokeWidth: 4 });
    drawPolygon(painter, trackMarker, { color: "guidance" });
  }
  drawSelectionBug(painter, getPointOnCircle(CENTER, RADIUS + 1, courseDeg), courseDeg, "accent");
  drawText(
    painter,
    `${formatBearing(courseDeg)}°`,
    { ...CENTER, x: CENTER.x + 4 },
    { size: 40, color: "accent" }
  );
}
