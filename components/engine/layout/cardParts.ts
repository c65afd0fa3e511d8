import type { CardLayout, LabelLayout, SpokenRegion } from "@/components/engine/layout/cardLayout";
import { GAPS } from "@/constants/layout";
import { formatInUnit } from "@/domain/engine/gaugeScales";
import type { SpokenChannel } from "@/domain/engine/spokenValues";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";
import type { Point, Rect } from "@/types/geometry";
import type { TemperatureUnit } from "@/types/settings";
import { insetRect } from "@/utils/geometry";
import { UNITS } from "@/utils/units";

export const CARD_PADDING = GAPS.md;
const HEADER_HEIGHT = 28;
export const MIN_TEXT_SIZE = 12;
/** Width of a bold Roboto digit at font size 1. */
export const DIGIT_WIDTH_RATIO = 0.575;

const HEADER_CENTER_Y = 17;
const NARROW_CARD_WIDTH = 170;

/** Returns the area of a card below its header and inside its padding. */
export function getCardBody(cardRect: Rect, sidePadding: number = CARD_PADDING): Rect {
  return insetRect(cardRect, {
    top: HEADER_HEIGHT,
    right: sidePadding,
    bottom: GAPS.sm,
    left: sidePadding,
  });
}

export function createTitleLabel(text: string, anchor: Point, size = MIN_TEXT_SIZE): LabelLayout {
  return { text, anchor, size, color: "secondaryText", align: "left" };
}

/** The right end of the header holds `caption`, or without one the word of an active alert. */
export function layOutHeader(
  rect: Rect,
  title: string,
  caption?: string
): Pick<CardLayout, "rect" | "labels" | "alertWordAnchor"> {
  const y = rect.y + HEADER_CENTER_Y;
  const titleLabel = createTitleLabel(title, { x: rect.x + CARD_PADDING, y }, 13);
  const anchor = { x: rect.x + rect.width - CARD_PADDING, y };
  if (caption === undefined) {
    return { rect, labels: [titleLabel], alertWordAnchor: anchor };
  }
  const size = rect.width < NARROW_CARD_WIDTH ? MIN_TEXT_SIZE : titleLabel.size;
  return {
    rect,
    labels: [
      titleLabel,
      { ...titleLabel, text: caption, anchor, size, align: "right", weight: "medium" },
    ],
  };
}

export function formatMaximumCaption(maximumC: number | null, unit: TemperatureUnit): string {
  const { symbol } = UNITS[unit];
  return maximumC === null
    ? symbol
    : ENGINE_TEXT.formatMaximum(formatInUnit(maximumC, unit), symbol);
}

export function createChannelRegion(channel: SpokenChannel, rect: Rect): SpokenRegion {
  return { key: channel, label: ENGINE_TEXT.spoken.labels[channel], rect };
}

export function createTankRegion(tank: FuelTank, index: number, rect: Rect): SpokenRegion {
  return { key: `tank${index}`, label: ENGINE_TEXT.spoken.formatTankLabel(tank.name), rect };
}
