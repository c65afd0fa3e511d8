import { GAPS, PAGE_DOTS_HEIGHT, TOUCH_TARGETS } from "@/constants/layout";
import type { Point, Rect, Size, Viewport } from "@/types/geometry";

/** The narrowest safe area, in canvas units, that holds both tapes and the roll arc. */
const MIN_CONTENT_WIDTH = 640;
const REFERENCE_SHORTER_SIDE = 393;
/** Below 1, so that a tablet shows both larger instruments and more of each scale. */
const SCALE_EXPONENT = 0.62;

export const TAPE_HEADER_HEIGHT = 24;
export const VSI_WIDTH = 36;
export const PILL_HEIGHT = 28;
const SPEED_TAPE_WIDTH = 98;
const ALTITUDE_TAPE_WIDTH = 116 + VSI_WIDTH;
const HEADING_STRIP_HEIGHT = 62;
const COURSE_BUTTON_WIDTH = SPEED_TAPE_WIDTH;
const VERTICAL_SPEED_HEIGHT = 44;
const ENGINE_STRIP_HEIGHT = 52;
const SLIP_INDICATOR_SIZE = { width: 100, height: 22 };
const TURN_CUE_HEIGHT = 72;
const MAX_TURN_CUE_WIDTH = 136;
const G_METER_SIZE = { width: 68, height: 42 };
const MAX_ROLL_ARC_RADIUS = 200;
/** Clearance outside the roll arc for its ticks. */
const ROLL_ARC_MARGIN = 22;

/** Positions in canvas units; one unit is `scale` points. */
export interface FlightLayout {
  scale: number;
  size: Size;
  /** The sky and ground, from edge to edge above the heading strip. */
  horizon: Rect;
  /** The part of the horizon between the tapes. */
  attitude: Rect;
  /** The aircraft symbol, level with both readouts. */
  center: Point;
  rollArcRadius: number;
  /** Includes the header. */
  speedTape: Rect;
  /** Includes the header and the VSI. */
  altitudeTape: Rect;
  statusChip: Rect;
  cornerFlag: Rect;
  centerFlag: Rect;
  /** Holds the red X or the alignment flag, above the turn cues. */
  attitudeFlag: Rect;
  gMeter: Rect;
  slipIndicator: Rect;
  turnCues: Record<"left" | "right", Rect>;
  courseButton: Rect;
  headingStrip: Rect;
  flightTime: Rect;
  verticalSpeed: Rect;
  banner: Rect;
  engineStrip: Rect;
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function calculateScale({ width, height, insets }: Viewport): number {
  const preferredScale = Math.max(
    1,
    (Math.min(width, height) / REFERENCE_SHORTER_SIDE) ** SCALE_EXPONENT
  );
  return Math.min(preferredScale, (width - insets.left - insets.right) / MIN_CONTENT_WIDTH);
}

function layOutHorizonParts({ left, right, top, bottom }: Bounds) {
  const tapeY = top + PILL_HEIGHT + 6;
  const tapeHeight = bottom - tapeY;
  const center = { x: (left + right) / 2, y: tapeY + (TAPE_HEADER_HEIGHT + tapeHeight) / 2 };
  const altitudeTapeX = right - ALTITUDE_TAPE_WIDTH;
  const halfWidth = altitudeTapeX - center.x;
  const rollArcRadius = Math.min(
    center.y - top + GAPS.sm - ROLL_ARC_MARGIN,
    halfWidth - ROLL_ARC_MARGIN,
    MAX_ROLL_ARC_RADIUS
  );
  const cueWidth = Math.min(
    MAX_TURN_CUE_WIDTH,
    halfWidth - SLIP_INDICATOR_SIZE.width / 2 - 2 * GAPS.xs
  );
  const cueOffset = Math.min(halfWidth - GAPS.xs, 230);
  const cueRow = { y: bottom - TURN_CUE_HEIGHT, width: cueWidth, height: TURN_CUE_HEIGHT };
  const attitudeX = left + SPEED_TAPE_WIDTH;
  const flagSize = { width: ALTITUDE_TAPE_WIDTH, height: PILL_HEIGHT };

  return {
    center,
    rollArcRadius,
    attitude: { x: attitudeX, y: top, width: altitudeTapeX - attitudeX, height: bottom - top },
    speedTape: { x: left, y: tapeY, width: SPEED_TAPE_WIDTH, height: tapeHeight },
    altitudeTape: { x: altitudeTapeX, y: tapeY, width: ALTITUDE_TAPE_WIDTH, height: tapeHeight },
    statusChip: { x: left, y: top, width: SPEED_TAPE_WIDTH, height: PILL_HEIGHT },
    cornerFlag: { x: altitudeTapeX, y: top, ...flagSize },
    centerFlag: { x: center.x - flagSize.width / 2, y: center.y - rollArcRadius + 26, ...flagSize },
    attitudeFlag: {
      x: center.x - rollArcRadius,
      y: center.y - rollArcRadius,
      width: 2 * rollArcRadius,
      height: rollArcRadius + Math.min(rollArcRadius, cueRow.y - center.y),
    },
    gMeter: { x: altitudeTapeX - 6 - G_METER_SIZE.width, y: top, ...G_METER_SIZE },
    slipIndicator: {
      x: center.x - SLIP_INDICATOR_SIZE.width / 2,
      y: bottom - SLIP_INDICATOR_SIZE.height,
      ...SLIP_INDICATOR_SIZE,
    },
    turnCues: {
      left: { x: center.x - cueOffset, ...cueRow },
      right: { x: center.x + cueOffset - cueWidth, ...cueRow },
    },
  };
}

function layOutBottomParts({ left, right, top }: Omit<Bounds, "bottom">) {
  const row = { y: top + 6, height: TOUCH_TARGETS.inFlight };
  const sideWidth = COURSE_BUTTON_WIDTH + GAPS.sm;
  const middleColumn = { x: left + sideWidth, width: right - left - 2 * sideWidth };
  const rightColumn = { x: right - COURSE_BUTTON_WIDTH, width: COURSE_BUTTON_WIDTH };
  const stripBottom = top + HEADING_STRIP_HEIGHT;
  return {
    courseButton: { x: left, width: COURSE_BUTTON_WIDTH, ...row },
    headingStrip: { ...middleColumn, y: top, height: HEADING_STRIP_HEIGHT },
    verticalSpeed: { ...rightColumn, y: top, height: VERTICAL_SPEED_HEIGHT },
    flightTime: {
      ...rightColumn,
      y: top + VERTICAL_SPEED_HEIGHT,
      height: HEADING_STRIP_HEIGHT - VERTICAL_SPEED_HEIGHT,
    },
    banner: { ...middleColumn, ...row },
    engineStrip: {
      x: left,
      y: stripBottom + GAPS.xs,
      width: right - left,
      height: ENGINE_STRIP_HEIGHT,
    },
  };
}

export function calculateFlightLayout(viewport: Viewport, hasEngineStrip: boolean): FlightLayout {
  const scale = calculateScale(viewport);
  const { insets } = viewport;
  const size = { width: viewport.width / scale, height: viewport.height / scale };
  const left = Math.max(insets.left / scale, GAPS.sm);
  const right = size.width - Math.max(insets.right / scale, GAPS.sm);
  const engineRowHeight = hasEngineStrip ? ENGINE_STRIP_HEIGHT + GAPS.xs : 0;
  const horizonHeight = Math.floor(
    size.height -
      (insets.bottom + PAGE_DOTS_HEIGHT) / scale -
      engineRowHeight -
      HEADING_STRIP_HEIGHT
  );
  return {
    scale,
    size,
    horizon: { x: 0, y: 0, width: size.width, height: horizonHeight },
    ...layOutHorizonParts({
      left,
      right,
      top: insets.top / scale + GAPS.sm,
      bottom: horizonHeight - GAPS.sm,
    }),
    ...layOutBottomParts({ left, right, top: horizonHeight }),
  };
}
