"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawCircle, drawRect, drawSvgPath } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSprite, drawSpriteAt } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, GLASS_RADIUS } from "@/components/flight/flightLayout";
import {
  calculateFadeOpacity,
  drawGlass,
  drawReadoutBox,
} from "@/components/flight/instruments/glass";
import {
  BUG_BOUNDS,
  BUG_HALF_WIDTH,
  drawBug,
  drawHomeDisc,
} from "@/components/flight/instruments/markers";
import type { ColorName } from "@/constants/palettes";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { calculateCdiDeflection } from "@/domain/flight/guidance";
import { CARDINAL_LETTERS, INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Point, Rect } from "@/types/geometry";
import type { TrackReference } from "@/types/settings";
import { normalizeBearing, normalizeSignedAngle } from "@/utils/angles";
import { formatBearing, MISSING_VALUE } from "@/utils/format";
import { getRectCenter, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

export const STRIP_UNITS_PER_DEG = { phone: 5.4, tablet: 6.5 };
export const CDI_HALF_WIDTH = 80;
export const CDI_CHANNEL = { halfWidth: 94, centerY: 40, halfHeight: 8 };
const LABEL_STEP_DEG = 10;
const LABEL_HALF_WIDTH = 15;
/** Distance below the strip's top edge, with and without the CDI under the labels. */
const LABEL_OFFSETS = { courseOn: 21, courseOff: 29 };
const CLAMPED_MARKER_CLEARANCE = 28;
const HOME_DISC_OFFSET = 3;

export type HeadingStrip = ReturnType<typeof createHeadingStrip>;

/** Draws the ticks for a track of 0°, one label step beyond each end of `strip`. */
function drawTicks(painter: Painter, strip: Rect, unitsPerDeg: number) {
  const tickCount = Math.ceil(strip.width / 2 / unitsPerDeg / 5) + 2;
  for (let index = -tickCount; index <= tickCount; index += 1) {
    const isMajor = index % 2 === 0;
    const x = getRectCenter(strip).x + 5 * index * unitsPerDeg - 0.8;
    drawRect(
      painter,
      { x, y: strip.y + 1, width: 1.6, height: isMajor ? 9 : 5 },
      { color: "overlayText", opacity: isMajor ? 1 : 0.55 }
    );
  }
}

function drawCdiScale(painter: Painter, { x, y }: Point) {
  const { halfWidth, halfHeight } = CDI_CHANNEL;
  const channel = {
    x: x - halfWidth,
    y: y - halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
  };
  drawRect(painter, channel, { color: "overlayTrack", cornerRadius: halfHeight });
  for (const deflection of [-1, -0.5, 0.5, 1]) {
    drawCircle(painter, { x: x + deflection * CDI_HALF_WIDTH, y }, 2.8, {
      color: "overlaySecondaryText",
      strokeWidth: 1.3,
    });
  }
  drawRect(painter, { x: x - 0.7, y: y - 6, width: 1.4, height: 12 }, { color: "overlayText" });
}

function rasterizeTrackBox(builder: ArtworkBuilder, box: Rect, reference: TrackReference) {
  const { x, y } = getRectCenter(box);
  const bottom = box.y + box.height;
  const pointer = [
    { x: x - 9, y: bottom - 1 },
    { x, y: bottom + 7 },
    { x: x + 9, y: bottom - 1 },
  ];
  const captionStyle = { size: 12, color: "overlaySecondaryText" } as const;
  return builder.rasterize({ ...box, height: box.height + 7 }, (painter) => {
    drawReadoutBox(painter, [box], pointer);
    drawText(painter, INSTRUMENT_TEXT.track, { x: x - 38, y: y + 5.5 }, captionStyle);
    const letter = INSTRUMENT_TEXT.referenceLetters[reference];
    drawText(painter, letter, { x: x + 45, y: y + 5.5 }, captionStyle);
  });
}

export function createHeadingStrip(builder: ArtworkBuilder, layout: FlightLayout) {
  const { headingStrip: rect, trackBox, center, isTablet } = layout;
  const unitsPerDeg = STRIP_UNITS_PER_DEG[isTablet ? "tablet" : "phone"];
  const cdiCenter = { x: center.x, y: rect.y + CDI_CHANNEL.centerY };
  const rasterizeHomeDisc = (color: ColorName) =>
    builder.rasterize(BUG_BOUNDS, (painter) => drawHomeDisc(painter, color));
  return {
    rect,
    unitsPerDeg,
    cdiCenter,
    /** A phone shows home only while it is the course. */
    isHomeAlwaysShown: isTablet,
    tickWindow: insetRect(rect, { left: GLASS_RADIUS, right: GLASS_RADIUS }),
    maxMarkerOffset: rect.width / 2 - GLASS_RADIUS - BUG_HALF_WIDTH,
    trackAnchor: { x: center.x + 8, y: getRectCenter(trackBox).y },
    glass: builder.record((painter) => drawGlass(painter, rect, GLASS_RADIUS)),
    ticks: builder.record((painter) => drawTicks(painter, rect, unitsPerDeg)),
    stationaryHint: builder.record((painter) =>
      drawText(painter, INSTRUMENT_TEXT.stationaryHint, getRectCenter(rect), {
        size: 14,
        weight: "medium",
        color: "overlayStaleText",
      })
    ),
    cdiScale: builder.record((painter) => drawCdiScale(painter, cdiCenter)),
    cdiNeedle: builder.rasterize(BUG_BOUNDS, (painter) =>
      drawSvgPath(painter, "M-10 0 L0 -7.5 L10 0 L0 7.5 Z", { color: "overlayGuidance" })
    ),
    courseBug: builder.rasterizeRotating(BUG_BOUNDS, (painter) =>
      drawBug(painter, { color: "overlayAccent" })
    ),
    homeDiscs: {
      reference: rasterizeHomeDisc("overlayText"),
      selected: rasterizeHomeDisc("overlayAccent"),
      stale: rasterizeHomeDisc("readoutStaleText"),
    },
    trackBoxes: {
      magnetic: rasterizeTrackBox(builder, trackBox, "magnetic"),
      true: rasterizeTrackBox(builder, trackBox, "true"),
    },
  };
}

export function getHomeState({ isHomeStale, courseMode }: FlightFrame) {
  if (isHomeStale) {
    return "stale";
  }
  return courseMode === "home" ? "selected" : "reference";
}

/** The label that equals the selected course takes the course's colour. */
export function getBearingLabelColor(bearingDeg: number, frame: FlightFrame): ColorName {
  if (!frame.isTrackReliable) {
    return "overlayStaleText";
  }
  const isSelected = frame.courseMode === "course" && bearingDeg === frame.courseDeg;
  return isSelected ? "overlayAccent" : "overlayText";
}

/** An off-scale bearing clamps to the nearer end. */
function getMarkerX(strip: HeadingStrip, bearingDeg: number, trackDeg: number): number {
  const offset = normalizeSignedAngle(bearingDeg - trackDeg) * strip.unitsPerDeg;
  return strip.cdiCenter.x + clampToRange(offset, -strip.maxMarkerOffset, strip.maxMarkerOffset);
}

/** Returns the end, -1 or 1, to which the course marker is clamped; 0 if it is not. */
function getClampedSide(strip: HeadingStrip, courseDeg: number | null, trackDeg: number): number {
  const offset = normalizeSignedAngle((courseDeg ?? trackDeg) - trackDeg) * strip.unitsPerDeg;
  return Math.abs(offset) > strip.maxMarkerOffset ? Math.sign(offset) : 0;
}

function drawScale(painter: Painter, strip: HeadingStrip, trackDeg: number, frame: FlightFrame) {
  const { rect, unitsPerDeg, cdiCenter } = strip;
  painter.canvas.save();
  clipToRect(painter, strip.tickWindow);
  painter.canvas.translate(-(trackDeg % LABEL_STEP_DEG) * unitsPerDeg, 0);
  painter.canvas.drawPicture(strip.ticks);
  painter.canvas.restore();

  const maxOffset = rect.width / 2 - LABEL_HALF_WIDTH - 4;
  const rangeDeg = maxOffset / unitsPerDeg;
  const firstDeg = Math.ceil((trackDeg - rangeDeg) / LABEL_STEP_DEG) * LABEL_STEP_DEG;
  const y = rect.y + LABEL_OFFSETS[frame.courseMode === "off" ? "courseOff" : "courseOn"];
  const clampedSide = getClampedSide(strip, frame.courseDeg, trackDeg);
  for (let labelDeg = firstDeg; labelDeg <= trackDeg + rangeDeg; labelDeg += LABEL_STEP_DEG) {
    const offset = (labelDeg - trackDeg) * unitsPerDeg;
    // A label under a clamped marker would read as the course.
    const endOffset =
      maxOffset - (Math.sign(offset) === clampedSide ? CLAMPED_MARKER_CLEARANCE : 0);
    const bearingDeg = normalizeBearing(labelDeg);
    const letter = CARDINAL_LETTERS[bearingDeg];
    drawText(
      painter,
      letter ?? formatBearing(bearingDeg),
      { x: cdiCenter.x + offset, y },
      {
        size: letter === undefined ? 16 : 19,
        weight: letter === undefined ? "medium" : "bold",
        color: getBearingLabelColor(bearingDeg, frame),
        opacity: calculateFadeOpacity(endOffset - Math.abs(offset)),
      }
    );
  }
}

function drawMarkers(painter: Painter, strip: HeadingStrip, trackDeg: number, frame: FlightFrame) {
  const { courseMode, courseDeg, homeBearingDeg } = frame;
  if (courseMode === "course" && courseDeg !== null) {
    const position = { x: getMarkerX(strip, courseDeg, trackDeg), y: strip.rect.y + 1 };
    drawSpriteAt(painter, strip.courseBug, position);
  }
  if (homeBearingDeg !== null && (courseMode === "home" || strip.isHomeAlwaysShown)) {
    const x = getMarkerX(strip, homeBearingDeg, trackDeg);
    const disc = strip.homeDiscs[getHomeState(frame)];
    drawSpriteAt(painter, disc, { x, y: strip.rect.y + HOME_DISC_OFFSET });
  }
}

/** Draws over the strip's glass, which on a tablet is part of the compass rose. */
export function drawHeadingStrip(
  painter: Painter,
  strip: HeadingStrip,
  reference: TrackReference,
  frame: FlightFrame
): void {
  const { trackDeg, courseDeviationDeg } = frame;
  drawSprite(painter, strip.trackBoxes[reference]);
  drawText(
    painter,
    trackDeg === null ? MISSING_VALUE : `${formatBearing(trackDeg)}°`,
    strip.trackAnchor,
    { size: 28, color: frame.isTrackReliable ? "overlayText" : "readoutStaleText" }
  );
  if (trackDeg === null) {
    if (frame.groundSpeedKt === 0) {
      painter.canvas.drawPicture(strip.stationaryHint);
    }
    return;
  }
  drawScale(painter, strip, trackDeg, frame);
  drawMarkers(painter, strip, trackDeg, frame);
  if (frame.courseMode !== "off") {
    painter.canvas.drawPicture(strip.cdiScale);
  }
  if (courseDeviationDeg !== null) {
    const x = strip.cdiCenter.x + calculateCdiDeflection(courseDeviationDeg) * CDI_HALF_WIDTH;
    drawSpriteAt(painter, strip.cdiNeedle, { x, y: strip.cdiCenter.y });
  }
}
