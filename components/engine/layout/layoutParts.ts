import type {
  AccessibilityRegion,
  GaugeGroup,
  LabelLayout,
  LineLayout,
  ReadoutLayout,
} from "@/components/engine/layout/gaugeLayout";
import { OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import type { AccessibilityChannel } from "@/domain/engine/accessibilityValues";
import type { GaugeChannel } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Point, Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";

export const MIN_TEXT_SIZE = 12;
export const CARD_PADDING = 14;
/** Distance from the top of a card to the centre of its title. */
export const TITLE_OFFSET = 21;
/** Dimensions of a Roboto digit at font size 1. */
export const DIGIT_WIDTH_RATIO = 0.574;
export const CAP_HEIGHT_RATIO = 0.711;

const TITLE_LETTER_SPACING = 0.6;
const UNIT_CHARACTER_WIDTH_RATIO = 0.52;
const UNIT_GAP = 4;

type Alignment = LabelLayout["align"];

export function createTitle(text: string, anchor: Point, align: Alignment = "left"): LabelLayout {
  return {
    text,
    anchor,
    align,
    size: MIN_TEXT_SIZE,
    color: "secondaryText",
    letterSpacing: TITLE_LETTER_SPACING,
  };
}

export function createCaption(text: string, anchor: Point, align?: Alignment): LabelLayout {
  return { text, anchor, align, size: MIN_TEXT_SIZE, weight: "medium", color: "secondaryText" };
}

export function createDivider(start: Point, end: Point): LineLayout {
  return { start, end, color: "divider", strokeWidth: OUTLINE_WIDTH };
}

/** Returns a divider along the left edge of `rect`. */
export function createLeftDivider({ x, y, height }: Rect): LineLayout {
  return createDivider({ x, y: y + CARD_PADDING }, { x, y: y + height - CARD_PADDING });
}

/** Returns a divider along the top edge of `rect`. */
export function createTopDivider({ x, y, width }: Rect): LineLayout {
  return createDivider({ x: x + CARD_PADDING, y }, { x: x + width - CARD_PADDING, y });
}

export function insetEvenly(rect: Rect, inset: number): Rect {
  return insetRect(rect, { top: inset, right: inset, bottom: inset, left: inset });
}

export function createRegion(channel: AccessibilityChannel, rect: Rect): AccessibilityRegion {
  return { key: channel, label: ENGINE_TEXT.accessibility.labels[channel], rect };
}

/** Returns a unit in proportion to digits of `readoutSize`. */
export function createUnit(text: string, readoutSize: number): ReadoutLayout["unit"] {
  return { text, size: Math.max(MIN_TEXT_SIZE, readoutSize * 0.33), gap: UNIT_GAP };
}

interface RightReadoutOptions {
  channel: GaugeChannel;
  index?: number;
  /** The right end of the unit, at the vertical centre of the digits. */
  anchor: Point;
  size: number;
  maxWidth: number;
  unitText: string;
  color: ColorName;
  unitColor: ColorName;
}

/** The unit of right-aligned digits never moves, so it is a label, which a frame does not redraw. */
export function layOutRightReadout(
  options: RightReadoutOptions
): Pick<GaugeGroup, "gauges" | "labels"> {
  const { channel, index = 0, anchor, size, maxWidth, unitText, color, unitColor } = options;
  const unitWidth =
    unitText === ""
      ? 0
      : UNIT_GAP + Math.max(unitText.length * UNIT_CHARACTER_WIDTH_RATIO, 0.7) * MIN_TEXT_SIZE;
  const digitsEndX = anchor.x - unitWidth;
  const unitAnchor = {
    x: digitsEndX + UNIT_GAP,
    y: anchor.y + ((size - MIN_TEXT_SIZE) * CAP_HEIGHT_RATIO) / 2,
  };
  const readout: ReadoutLayout = {
    anchor: { x: digitsEndX, y: anchor.y },
    align: "right",
    size,
    color,
    maxWidth: maxWidth - unitWidth,
  };
  return {
    gauges: [{ channel, index, readout }],
    labels: unitText ? [{ ...createCaption(unitText, unitAnchor, "left"), color: unitColor }] : [],
  };
}
