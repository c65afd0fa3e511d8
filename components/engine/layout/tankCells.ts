import type { ReadoutLayout } from "@/components/engine/layout/gaugeLayout";
import { MIN_TEXT_SIZE } from "@/components/engine/layout/layoutParts";
import type { FuelTank } from "@/types/aircraft";
import type { Rect } from "@/types/geometry";
import { getColumnRect, getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

export const LINE_HEIGHT_RATIO = 1.2;

const MIN_COLUMN_WIDTH = 62;
const MAX_COLUMN_WIDTH = 130;
const MAX_ROW_HEIGHT = 104;
/** A lower row has two lines instead of three. */
const MIN_TALL_ROW_HEIGHT = 66;
/** Distance from the side of a cell to its contents, which clears the alert frame. */
const CELL_PADDING = 8;
const NAME_SIZE = 14;
const QUANTITY_WIDTH = 52;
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
  bar: Rect;
  isVertical: boolean;
  percent: Omit<ReadoutLayout, "color">;
  quantity: Omit<ReadoutLayout, "color">;
  name: OverlayTextLayout;
  /** Replaces `percent` on a tank without a capacity. */
  capacityPrompt: OverlayTextLayout;
}

/** Returns the estimated width of the longest name at font size 1. */
function estimateNameWidthRatio(tanks: readonly FuelTank[]): number {
  const widthRatios = tanks.map(({ name }) =>
    [...name].reduce(
      (widthRatio, character) =>
        widthRatio + LETTER_WIDTH_RATIOS[character < FIRST_WIDE_CHARACTER ? "regular" : "wide"],
      0
    )
  );
  return Math.max(1, ...widthRatios);
}

function createLineRect(x: number, centerY: number, width: number, height = 18): Rect {
  return { x, y: centerY - height / 2, width, height };
}

/** From the top: percentage, bar, name, quantity. */
function layOutColumn(tank: FuelTank, rect: Rect, nameWidthRatio: number): TankCell {
  const { x } = getRectCenter(rect);
  const bottom = rect.y + rect.height;
  const maxWidth = rect.width - 13;
  const percentSize = Math.min(rect.width * 0.37, 30);
  const percentY = rect.y + 19;
  const barWidth = clampToRange(rect.width * 0.46, 28, 54);
  const barTop = percentY + 19;
  return {
    tank,
    rect,
    bar: { x: x - barWidth / 2, y: barTop, width: barWidth, height: bottom - 44 - barTop },
    isVertical: true,
    percent: { anchor: { x, y: percentY }, size: percentSize, maxWidth },
    quantity: { anchor: { x, y: bottom - 13 }, size: 13, maxWidth: rect.width },
    name: {
      rect: createLineRect(rect.x, bottom - 30, rect.width),
      size: Math.min(NAME_SIZE, (rect.width - 4) / nameWidthRatio),
      lineCount: 1,
      align: "center",
    },
    capacityPrompt: {
      rect: createLineRect(x - 30, percentY - 1, 60, 32),
      size: 13,
      lineCount: 2,
      align: "center",
    },
  };
}

/** From the top: name, percentage with quantity, bar. */
function layOutTallRow(tank: FuelTank, rect: Rect): TankCell {
  const { x, width } = insetRect(rect, { left: CELL_PADDING, right: CELL_PADDING });
  const percentSize = clampToRange(rect.height * 0.3, 20, 30);
  const barHeight = clampToRange(rect.height * 0.34 - 14, 9, 20);
  const top = rect.y + (rect.height - (24 + percentSize + barHeight)) / 2;
  const percentY = top + 19 + percentSize / 2;
  return {
    tank,
    rect,
    bar: { x, y: top + 23 + percentSize, width, height: barHeight },
    isVertical: false,
    percent: {
      anchor: { x, y: percentY },
      align: "left",
      size: percentSize,
      maxWidth: width - QUANTITY_WIDTH - 14,
    },
    quantity: {
      anchor: { x: x + width, y: percentY + (percentSize - 13) * 0.35 },
      align: "right",
      size: 13,
      maxWidth: QUANTITY_WIDTH + 8,
    },
    name: { rect: createLineRect(x, top + 7, width), size: NAME_SIZE, lineCount: 1, align: "left" },
    capacityPrompt: {
      rect: createLineRect(x, percentY, width - QUANTITY_WIDTH),
      size: NAME_SIZE,
      lineCount: 1,
      align: "left",
    },
  };
}

/** The name and the quantity lie above the bar and the percentage. */
function layOutLowRow(tank: FuelTank, rect: Rect): TankCell {
  const { x, width } = insetRect(rect, { left: CELL_PADDING, right: CELL_PADDING });
  const centerY = getRectCenter(rect).y;
  const lineSpacing = clampToRange(rect.height * 0.44, 17, 22);
  const nameY = centerY - lineSpacing / 2 - 1;
  const barY = centerY + lineSpacing / 2 - 1;
  const percentWidth = 58;
  const bar = createLineRect(x, barY, width - percentWidth - 6, 10);
  return {
    tank,
    rect,
    bar,
    isVertical: false,
    percent: {
      anchor: { x: x + width, y: barY },
      align: "right",
      size: lineSpacing - 1,
      maxWidth: percentWidth,
    },
    quantity: {
      anchor: { x: x + width, y: nameY },
      align: "right",
      size: MIN_TEXT_SIZE,
      maxWidth: QUANTITY_WIDTH + 8,
    },
    name: {
      rect: createLineRect(x, nameY, width - QUANTITY_WIDTH),
      size: 13,
      lineCount: 1,
      align: "left",
    },
    capacityPrompt: {
      rect: createLineRect(x, barY, width),
      size: 13,
      lineCount: 1,
      align: "left",
    },
  };
}

/** Whether `width` has a column for each of `tanks`, with its whole name. */
export function canFitTankColumns(width: number, tanks: readonly FuelTank[]): boolean {
  const nameWidth = estimateNameWidthRatio(tanks) * MIN_TEXT_SIZE + 4;
  return width >= tanks.length * Math.max(MIN_COLUMN_WIDTH, nameWidth);
}

/** Gives each tank a vertical bar or, if columns do not fit, a horizontal one. */
export function layOutTankCells(rect: Rect, tanks: readonly FuelTank[]): TankCell[] {
  const tankCount = tanks.length;
  if (canFitTankColumns(rect.width, tanks)) {
    const inset = Math.max(rect.width - tankCount * MAX_COLUMN_WIDTH, 0) / 2;
    const columns = insetRect(rect, { left: inset, right: inset });
    return tanks.map((tank, index) =>
      layOutColumn(tank, getColumnRect(columns, index, tankCount), estimateNameWidthRatio(tanks))
    );
  }
  const inset = Math.max(rect.height - tankCount * MAX_ROW_HEIGHT, 0) / 2;
  const rows = insetRect(rect, { top: inset, bottom: inset });
  const layOutRow = rows.height / tankCount >= MIN_TALL_ROW_HEIGHT ? layOutTallRow : layOutLowRow;
  return tanks.map((tank, index) => layOutRow(tank, getRowRect(rows, index, tankCount)));
}
