"worklet";

import { FillType, Skia } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import {
  clipToRect,
  createSvgPath,
  drawArc,
  drawLine,
  drawPath,
  drawSvgPath,
} from "@/components/drawing/shapes";
import {
  type ArtworkBuilder,
  drawSprite,
  drawSpriteAt,
  type Sprite,
} from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, GLASS_RADIUS, ROSE_RADIUS } from "@/components/flight/flightLayout";
import { calculateFadeOpacity } from "@/components/flight/instruments/glass";
import {
  getBearingLabelColor,
  getHomeState,
  type HeadingStrip,
} from "@/components/flight/instruments/headingStrip";
import { AIRCRAFT_ICON_PATH } from "@/constants/aircraftIcon";
import type { ColorName } from "@/constants/palettes";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { CARDINAL_LETTERS } from "@/i18n/flightText";
import type { Point, Rect } from "@/types/geometry";
import { normalizeBearing, normalizeSignedAngle } from "@/utils/angles";
import { getPointOnCircle, ORIGIN } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

/** The scale spans this angle on each side of the track. */
const SCALE_LIMIT_DEG = 105;
const LABEL_STEP_DEG = 30;
const LABEL_RADIUS = ROSE_RADIUS - 24;
const RING_RADIUS = 80;
const HOME_DISC_DISTANCE = 48;
const FILLET_RADIUS = 12;
const ARROW_PATH = "M0 -79 L5 -66 H1.1 V-21 H-1.1 V-66 H-5 Z";
const ARROW_BOUNDS = { x: -5, y: -79, width: 10, height: 58 };
const TICK_WINDOW = {
  x: -ROSE_RADIUS,
  y: -ROSE_RADIUS,
  width: 2 * ROSE_RADIUS,
  height: ROSE_RADIUS + 33,
};

type CompassRose = NonNullable<ReturnType<typeof createCompassRose>>;

/** Returns the outline of `strip` and the rose, which meet in two fillets, as an SVG path. */
function formatGlassOutline(strip: Rect, center: Point): string {
  const [left, right] = [strip.x + 0.5, strip.x + strip.width - 0.5];
  const [top, bottom] = [strip.y + 0.5, strip.y + strip.height - 0.5];
  const filletDrop = top - FILLET_RADIUS - center.y;
  const filletOffset = Math.sqrt((ROSE_RADIUS + FILLET_RADIUS) ** 2 - filletDrop ** 2);
  const tangentRatio = ROSE_RADIUS / (ROSE_RADIUS + FILLET_RADIUS);
  const tangentOffset = filletOffset * tangentRatio;
  const tangentY = center.y + filletDrop * tangentRatio;
  const corner = `A${GLASS_RADIUS} ${GLASS_RADIUS} 0 0 1`;
  const fillet = `A${FILLET_RADIUS} ${FILLET_RADIUS} 0 0 0`;
  return [
    `M${left} ${top + GLASS_RADIUS} ${corner} ${left + GLASS_RADIUS} ${top}`,
    `H${center.x - filletOffset} ${fillet} ${center.x - tangentOffset} ${tangentY}`,
    `A${ROSE_RADIUS} ${ROSE_RADIUS} 0 1 1 ${center.x + tangentOffset} ${tangentY}`,
    `${fillet} ${center.x + filletOffset} ${top}`,
    `H${right - GLASS_RADIUS} ${corner} ${right} ${top + GLASS_RADIUS}`,
    `V${bottom - GLASS_RADIUS} ${corner} ${right - GLASS_RADIUS} ${bottom}`,
    `H${left + GLASS_RADIUS} ${corner} ${left} ${bottom - GLASS_RADIUS} Z`,
  ].join(" ");
}

function drawFace(painter: Painter, strip: Rect, center: Point) {
  const edgeStyle = { color: "glassEdge", strokeWidth: 1 } as const;
  const ring = { center: ORIGIN, radius: RING_RADIUS, startDeg: -112, sweepDeg: 224 };
  const icon = Skia.PathBuilder.MakeFromPath(createSvgPath(AIRCRAFT_ICON_PATH))
    .setFillType(FillType.EvenOdd)
    .offset(-12, -12)
    .build();
  drawSvgPath(painter, formatGlassOutline(strip, center), { color: "glass" }, edgeStyle);
  painter.canvas.translate(center.x, center.y);
  drawArc(painter, ring, edgeStyle);
  drawLine(painter, { x: 0, y: -21 }, { x: 0, y: -RING_RADIUS }, { ...edgeStyle, opacity: 0.35 });
  painter.canvas.scale(1.2, 1.2);
  drawPath(painter, icon, { color: "overlayText" });
}

function drawTicks(painter: Painter) {
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 5) {
    const minorLength = bearingDeg % 10 === 0 ? 7 : 4;
    const length = bearingDeg % LABEL_STEP_DEG === 0 ? 10 : minorLength;
    drawLine(
      painter,
      getPointOnCircle(ORIGIN, ROSE_RADIUS - 2, bearingDeg),
      getPointOnCircle(ORIGIN, ROSE_RADIUS - 2 - length, bearingDeg),
      { color: "overlayText", strokeWidth: 1.3, opacity: bearingDeg % 10 === 0 ? 1 : 0.55 }
    );
  }
}

/** Returns null for a layout without a rose. */
export function createCompassRose(builder: ArtworkBuilder, layout: FlightLayout) {
  const { roseCenter: center, headingStrip } = layout;
  if (center === null) {
    return null;
  }
  const top = center.y - ROSE_RADIUS;
  const bounds = { ...headingStrip, y: top, height: headingStrip.y + headingStrip.height - top };
  const rasterizeArrow = (color: ColorName) =>
    builder.rasterizeRotating(ARROW_BOUNDS, (painter) =>
      drawSvgPath(painter, ARROW_PATH, { color })
    );
  return {
    center,
    face: builder.rasterize(bounds, (painter) => drawFace(painter, headingStrip, center)),
    ticks: builder.record(drawTicks),
    trackIndex: builder.rasterize({ x: -6, y: -7, width: 12, height: 11 }, (painter) =>
      drawSvgPath(
        painter,
        "M0 4 L-6 -7 H6 Z",
        { color: "textOutline", strokeWidth: 1.6 },
        { color: "overlayText" }
      )
    ),
    arrows: {
      reference: rasterizeArrow("overlayText"),
      selected: rasterizeArrow("overlayAccent"),
      stale: rasterizeArrow("readoutStaleText"),
    },
  };
}

// The functions below draw with the origin at the centre of the rose.

function drawScale(painter: Painter, rose: CompassRose, trackDeg: number, frame: FlightFrame) {
  painter.canvas.save();
  clipToRect(painter, TICK_WINDOW);
  painter.canvas.rotate(-trackDeg, 0, 0);
  painter.canvas.drawPicture(rose.ticks);
  painter.canvas.restore();

  const firstDeg = Math.ceil((trackDeg - SCALE_LIMIT_DEG) / LABEL_STEP_DEG) * LABEL_STEP_DEG;
  for (let labelDeg = firstDeg; labelDeg < trackDeg + SCALE_LIMIT_DEG; labelDeg += LABEL_STEP_DEG) {
    const bearingDeg = normalizeBearing(labelDeg);
    const letter = CARDINAL_LETTERS[bearingDeg];
    drawText(
      painter,
      letter ?? String(bearingDeg / 10),
      getPointOnCircle(ORIGIN, LABEL_RADIUS, labelDeg - trackDeg),
      {
        size: letter === undefined ? 13 : 16,
        color: getBearingLabelColor(bearingDeg, frame),
        opacity: calculateFadeOpacity(3 * (SCALE_LIMIT_DEG - Math.abs(labelDeg - trackDeg))),
      }
    );
  }
}

/** An off-scale bearing clamps to the nearer end. */
function getPointerAngle(bearingDeg: number, trackDeg: number): number {
  const angleDeg = normalizeSignedAngle(bearingDeg - trackDeg);
  return clampToRange(angleDeg, -SCALE_LIMIT_DEG, SCALE_LIMIT_DEG);
}

function drawPointer(painter: Painter, angleDeg: number, arrow: Sprite, bug: Sprite | null) {
  painter.canvas.save();
  painter.canvas.rotate(angleDeg, 0, 0);
  drawSprite(painter, arrow);
  if (bug !== null) {
    drawSpriteAt(painter, bug, { x: 0, y: -ROSE_RADIUS + 1 });
  }
  painter.canvas.restore();
}

/** Also draws the glass of the heading strip, whose markers the rose shares. */
export function drawCompassRose(
  painter: Painter,
  rose: CompassRose,
  strip: HeadingStrip,
  frame: FlightFrame
): void {
  const { trackDeg, courseMode, courseDeg, homeBearingDeg } = frame;
  drawSprite(painter, rose.face);
  if (trackDeg === null) {
    return;
  }
  painter.canvas.save();
  painter.canvas.translate(rose.center.x, rose.center.y);
  drawScale(painter, rose, trackDeg, frame);
  if (courseMode === "course" && courseDeg !== null) {
    const arrow = frame.isTrackReliable ? rose.arrows.selected : rose.arrows.stale;
    drawPointer(painter, getPointerAngle(courseDeg, trackDeg), arrow, strip.courseBug);
  }
  if (homeBearingDeg !== null) {
    const angleDeg = getPointerAngle(homeBearingDeg, trackDeg);
    const homeState = getHomeState(frame);
    const discCenter = getPointOnCircle(ORIGIN, HOME_DISC_DISTANCE, angleDeg);
    drawPointer(painter, angleDeg, rose.arrows[homeState], null);
    drawSpriteAt(painter, strip.homeDiscs[homeState], discCenter);
  }
  drawSpriteAt(painter, rose.trackIndex, { x: 0, y: -ROSE_RADIUS });
  painter.canvas.restore();
}
