import { PAGE_DOTS_HEIGHT, TOUCH_TARGETS } from "@/constants/layout";
import type { Point, Rect, Viewport } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";

/** A narrower display takes the narrow altitude tape. */
const COMPACT_CONTENT_WIDTH = 700;
/** In canvas units. `minWidth` is the narrowest safe area that holds both tapes and the roll arc. */
const PHONE_METRICS = {
  shorterSide: 393,
  minWidth: 640,
  margin: 8,
  topRowHeight: 26,
  maxTurnCueWidth: 110,
};
const TABLET_METRICS = {
  shorterSide: 621,
  minWidth: 667,
  margin: 10,
  topRowHeight: 46,
  maxTurnCueWidth: 118,
};

export const GLASS_GAP = 6;
export const GLASS_RADIUS = 12;
export const TAPE_HEADER_HEIGHT = 26;
export const VSI_WIDTH = 56;
export const PILL_HEIGHT = 26;
export const ROSE_RADIUS = 120;
export const TURN_CUE_SIZE = { width: 110, height: 86 };
/** Width of the speed tape, the bottom fields and the side cards, which are square. */
const COLUMN_WIDTH = 108;
const THEME_BUTTON_WIDTH = 32;
const MESSAGE_HEIGHT = 36;
const TRACK_BOX_SIZE = { width: 116, height: 34 };
const SLIP_INDICATOR_SIZE = { width: 76, height: 20 };
const MAX_ROLL_ARC_RADIUS = 168;
const ROLL_TICK_CLEARANCE = 11;
/** Position of the aircraft symbol within the tapes' window, from the top. */
const DATUM_RATIO = 0.47;

/** Positions in canvas units; one unit is `scale` points. */
export type FlightLayout = ReturnType<typeof calculateFlightLayout>;

type Metrics = typeof PHONE_METRICS;

function calculateScale(
  { width, height, insets }: Viewport,
  { shorterSide, minWidth }: Metrics
): number {
  const preferredScale = Math.max(1, Math.min(width, height) / shorterSide);
  return Math.min(preferredScale, (width - insets.left - insets.right) / minWidth);
}

function calculateContentRect({ width, height, insets }: Viewport, scale: number, margin: number) {
  const x = Math.max(insets.left / scale, margin);
  const y = Math.round(insets.top / scale + margin);
  return {
    x,
    y,
    width: width / scale - Math.max(insets.right / scale, margin) - x,
    height: Math.floor((height - insets.bottom - PAGE_DOTS_HEIGHT) / scale) - y,
  };
}

function layOutBottomRow(content: Rect) {
  const height = TOUCH_TARGETS.inFlight;
  const row = { ...content, y: content.y + content.height - height, height };
  const sideWidth = COLUMN_WIDTH + GLASS_GAP;
  return {
    courseField: { ...row, width: COLUMN_WIDTH },
    headingStrip: insetRect(row, { left: sideWidth, right: sideWidth }),
    /** Holds the fuel estimate or the altitude bug. */
    cornerField: insetRect(row, { left: row.width - COLUMN_WIDTH }),
    trackBox: {
      x: row.x + (row.width - TRACK_BOX_SIZE.width) / 2,
      y: row.y - 5 - TRACK_BOX_SIZE.height,
      ...TRACK_BOX_SIZE,
    },
  };
}

/** On a tablet, `topRow` is one panel that contains the chip and the button. */
function layOutTopRow(topRow: Rect, altitudeTape: Rect, isTablet: boolean) {
  const chipInset = (topRow.height - PILL_HEIGHT) / 2;
  const buttonWidth = isTablet ? topRow.height : THEME_BUTTON_WIDTH;
  return {
    topRow,
    statusChip: {
      x: topRow.x + chipInset,
      y: topRow.y + chipInset,
      width: COLUMN_WIDTH - 2 * chipInset + (isTablet ? 2 * GLASS_GAP : 0),
      height: PILL_HEIGHT,
    },
    timePill: { ...topRow, x: altitudeTape.x, width: altitudeTape.width - buttonWidth - 4 },
    themeButton: insetRect(topRow, { left: topRow.width - buttonWidth }),
  };
}

/** Returns the two top corners of `attitude`, each as wide as the roll arc's ticks allow. */
function layOutMessageSlots(attitude: Rect, center: Point, rollArcRadius: number) {
  const row = { y: attitude.y, height: MESSAGE_HEIGHT };
  const rise = center.y - row.y - row.height;
  const arcHalfWidth = Math.sqrt(
    Math.max(0, (rollArcRadius + ROLL_TICK_CLEARANCE) ** 2 - rise ** 2)
  );
  const right = attitude.x + attitude.width;
  const flagWidth = Math.min(132, right - center.x - arcHalfWidth);
  return {
    alertSlot: {
      ...row,
      x: attitude.x,
      width: Math.min(162, center.x - arcHalfWidth - attitude.x),
    },
    attitudeFlag: { ...row, x: right - flagWidth, width: flagWidth },
  };
}

function layOutTurnCues(attitude: Rect, center: Point, roseCenter: Point | null, maxWidth: number) {
  const outerOffset = Math.min(attitude.x + attitude.width - center.x, 256);
  const width = Math.min(maxWidth, outerOffset - TRACK_BOX_SIZE.width / 2 - GLASS_GAP);
  const height = (width * TURN_CUE_SIZE.height) / TURN_CUE_SIZE.width;
  const innerOffset = outerOffset - width;
  const roseRise = Math.sqrt(Math.max(0, ROSE_RADIUS ** 2 - innerOffset ** 2));
  const bottom = Math.min(
    attitude.y + attitude.height,
    (roseCenter?.y ?? Number.POSITIVE_INFINITY) - roseRise
  );
  const row = { y: bottom - GLASS_GAP - height, width, height };
  return {
    left: { ...row, x: center.x - outerOffset },
    right: { ...row, x: center.x + innerOffset },
  };
}

/** Without `hasFuelCard`, a tablet's speed tape extends over the left side card. */
export function calculateFlightLayout(viewport: Viewport, hasFuelCard: boolean) {
  const { isTablet } = viewport;
  const metrics = isTablet ? TABLET_METRICS : PHONE_METRICS;
  const scale = calculateScale(viewport, metrics);
  const content = calculateContentRect(viewport, scale, metrics.margin);
  const bottomRow = layOutBottomRow(content);
  const { courseField, cornerField, headingStrip } = bottomRow;

  const tapeY = content.y + metrics.topRowHeight + GLASS_GAP;
  const fullTapeHeight = headingStrip.y - GLASS_GAP - tapeY;
  const tapeHeight = fullTapeHeight - (isTablet ? COLUMN_WIDTH + GLASS_GAP : 0);
  const altitudeWidth = (content.width < COMPACT_CONTENT_WIDTH ? 104 : 112) + VSI_WIDTH;
  const altitudeTape = {
    x: content.x + content.width - altitudeWidth,
    y: tapeY,
    width: altitudeWidth,
    height: tapeHeight,
  };
  const center = {
    x: content.x + content.width / 2,
    y: Math.round(tapeY + TAPE_HEADER_HEIGHT + DATUM_RATIO * (tapeHeight - TAPE_HEADER_HEIGHT)),
  };
  const attitudeY = isTablet ? tapeY : content.y;
  const attitude = {
    x: headingStrip.x,
    y: attitudeY,
    width: altitudeTape.x - GLASS_GAP - headingStrip.x,
    height: tapeY + tapeHeight - attitudeY,
  };
  const rollArcRadius = Math.min(
    center.y - attitudeY - 18,
    altitudeTape.x - center.x - 25,
    MAX_ROLL_ARC_RADIUS
  );
  const roseCenter = isTablet ? { x: center.x, y: headingStrip.y - 58 } : null;
  const card = { y: headingStrip.y - GLASS_GAP - COLUMN_WIDTH, height: COLUMN_WIDTH };
  const messageRowHeight = MESSAGE_HEIGHT + GLASS_GAP;

  return {
    scale,
    isTablet,
    size: { width: viewport.width / scale, height: viewport.height / scale },
    /** The aircraft symbol, level with both readouts. */
    center,
    rollArcRadius,
    /** The part of the horizon between the tapes. */
    attitude,
    /** Includes the header. */
    speedTape: { ...courseField, y: tapeY, height: hasFuelCard ? tapeHeight : fullTapeHeight },
    /** Includes the header and the VSI. */
    altitudeTape,
    slipIndicator: {
      x: center.x - SLIP_INDICATOR_SIZE.width / 2,
      y: center.y - rollArcRadius + 21,
      ...SLIP_INDICATOR_SIZE,
    },
    /** Holds the red X and the attitude status, above the turn cues. */
    attitudeStatus: {
      x: center.x - 0.9 * rollArcRadius,
      y: center.y - 0.8 * rollArcRadius,
      width: 1.8 * rollArcRadius,
      height: rollArcRadius,
    },
    gMeter: { x: attitude.x + 4, y: attitudeY + messageRowHeight + 26, width: 62, height: 42 },
    turnCues: layOutTurnCues(attitude, center, roseCenter, metrics.maxTurnCueWidth),
    /** Null on a phone, as is `sideCards`. */
    roseCenter,
    sideCards: isTablet
      ? { left: { ...courseField, ...card }, right: { ...cornerField, ...card } }
      : null,
    /** Clear of the tapes, the alert slot, the attitude flag and `toastArea`. */
    selectorArea: {
      ...attitude,
      y: attitudeY + messageRowHeight,
      height: headingStrip.y - GLASS_GAP / 2 - attitudeY - messageRowHeight,
    },
    toastArea: headingStrip,
    ...layOutMessageSlots(attitude, center, rollArcRadius),
    ...layOutTopRow({ ...content, height: metrics.topRowHeight }, altitudeTape, isTablet),
    ...bottomRow,
  };
}
