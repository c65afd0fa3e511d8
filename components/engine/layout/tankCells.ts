import type { ReadoutLayout, StraightTrack } from "@/components/engine/layout/cardLayout";
import { MIN_TEXT_SIZE } from "@/components/engine/layout/cardParts";
import { GAPS } from "@/constants/layout";
import type { FuelTank } from "@/types/aircraft";
import type { Rect } from "@/types/geometry";
import { getColumnRect, getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

export const LINE_HEIGHT_RATIO = 1.2;

const MIN_COLUMN_WIDTH = 60;
/** Widths at font size 1 of the widest percentage, "10.0%", and of a quantity such as "10.0 gal". */
const PERCENT_WIDTH_RATIO = 2.76;
const QUANTITY_WIDTH_RATIO = 3.7;
/** Estimated widths at font size 1. East Asian scripts and emoji start at `FIRST_WIDE_CHARACTER`. */
const LETTER_WIDTH_RATIOS = { regular: 0.62, wide: 1.1 };
const FIRST_WIDE_CHARACTER = "\u2600";

/** Text that React Native renders over the canvas, where the system supplies glyphs for any script. */
export interface OverlayTextLayout {
  rect: Rect;
  size: number;
  lineCount: number;
  align: "left" | "center" | "right";
}

export interface TankCell {
  tank: FuelTank;
  rect: Rect;
  track: StraightTrack;
  percent: Omit<ReadoutLayout, "color">;
  quantity: Omit<ReadoutLayout, "color">;
  name: OverlayTextLayout;
  /** Replaces `percent` on a tank without a capacity. */
  capacityPrompt: OverlayTextLayout;
}

function estimateNameWidthRatio(name: string): number {
  return [...name].reduce(
    (widthRatio, character) =>
      widthRatio + LETTER_WIDTH_RATIOS[character < FIRST_WIDE_CHARACTER ? "regular" : "wide"],
    0
  );
}

/** From the top: percentage, bar, name, quantity. `nameWidthRatio` is that of the longest name. */
function layOutColumn(tank: FuelTank, rect: Rect, nameWidthRatio: number): TankCell {
  const { x } = getRectCenter(rect);
  const percentWidth = rect.width - GAPS.md;
  const percentSize = Math.min(rect.width * 0.34, 32);
  const percentRect = { ...rect, height: percentSize + GAPS.md };
  const textSize = 15;
  const nameWidth = rect.width - GAPS.xs;
  const nameSize = clampToRange(nameWidth / nameWidthRatio, MIN_TEXT_SIZE + 1, textSize);
  const lineCount = nameWidth / nameWidthRatio < nameSize ? 2 : 1;
  const nameHeight = lineCount * nameSize * LINE_HEIGHT_RATIO;
  const quantityHeight = textSize + GAPS.xs;
  const bottom = rect.y + rect.height - 2;
  const nameRect = {
    x: x - nameWidth / 2,
    y: bottom - quantityHeight - nameHeight,
    width: nameWidth,
    height: nameHeight,
  };
  const barWidth = Math.min(rect.width * 0.62, 64);
  const barTop = rect.y + percentRect.height;
  return {
    tank,
    rect,
    track: {
      shape: "vertical",
      rect: {
        x: x - barWidth / 2,
        y: barTop,
        width: barWidth,
        height: nameRect.y - GAPS.sm - barTop,
      },
    },
    percent: {
      anchor: { x, y: getRectCenter(percentRect).y - 1 },
      size: percentSize,
      maxWidth: percentWidth,
    },
    quantity: {
      anchor: { x, y: bottom - quantityHeight / 2 },
      size: textSize,
      maxWidth: nameWidth,
    },
    name: { rect: nameRect, size: nameSize, lineCount, align: "center" },
    capacityPrompt: {
      rect: insetRect(percentRect, { right: 2, left: 2 }),
      size: 13,
      lineCount: 2,
      align: "center",
    },
  };
}

/** The name and the quantity share the upper line, the bar and the percentage the lower. */
function layOutRow(tank: FuelTank, rect: Rect): TankCell {
  const textSize = clampToRange(Math.min(rect.height * 0.28, rect.width * 0.08), MIN_TEXT_SIZE, 18);
  const percentSize = Math.min(rect.height * 0.44, rect.width * 0.145, 36);
  const upperHeight = textSize * LINE_HEIGHT_RATIO;
  const lowerHeight = Math.max(percentSize * 1.25, rect.height * 0.45);
  const upperLine = {
    ...rect,
    y: rect.y + (rect.height - upperHeight - lowerHeight) / 2,
    height: upperHeight,
  };
  const lowerLine = { ...rect, y: upperLine.y + upperHeight, height: lowerHeight };
  const right = rect.x + rect.width;
  const quantityWidth = textSize * QUANTITY_WIDTH_RATIO;
  const percentWidth = percentSize * PERCENT_WIDTH_RATIO;
  const promptWidth = Math.max(textSize * 5.8, percentWidth);
  const barMargin = lowerHeight * 0.18;
  const barRight = (tank.capacity === null ? promptWidth : percentWidth) + GAPS.sm;
  return {
    tank,
    rect,
    track: {
      shape: "horizontal",
      rect: insetRect(lowerLine, { top: barMargin, right: barRight, bottom: barMargin }),
    },
    percent: {
      anchor: { x: right, y: getRectCenter(lowerLine).y },
      size: percentSize,
      maxWidth: percentWidth,
      align: "right",
    },
    quantity: {
      anchor: { x: right, y: getRectCenter(upperLine).y },
      size: textSize,
      maxWidth: quantityWidth + GAPS.sm,
      align: "right",
    },
    name: {
      rect: insetRect(upperLine, { right: quantityWidth }),
      size: textSize,
      lineCount: 1,
      align: "left",
    },
    capacityPrompt: { rect: lowerLine, size: textSize, lineCount: 1, align: "right" },
  };
}

/** Shows one column per tank where `area` is upright and wide enough, and otherwise one row. */
export function layOutTankCells(area: Rect, tanks: readonly FuelTank[]): TankCell[] {
  const hasColumns = area.height > area.width && area.width / tanks.length >= MIN_COLUMN_WIDTH;
  // Columns centre their content, so they can extend into the card's padding.
  const columnsArea = insetRect(area, { right: -GAPS.xs, left: -GAPS.xs });
  const nameWidthRatio = Math.max(...tanks.map(({ name }) => estimateNameWidthRatio(name)));
  return tanks.map((tank, index) =>
    hasColumns
      ? layOutColumn(tank, getColumnRect(columnsArea, index, tanks.length), nameWidthRatio)
      : layOutRow(tank, getRowRect(area, index, tanks.length))
  );
}
