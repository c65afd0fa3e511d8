import type {
  CardLayout,
  GaugeLayout,
  ReadoutLayout,
  StraightTrack,
} from "@/components/engine/layout/cardLayout";
import {
  createChannelRegion,
  DIGIT_WIDTH_RATIO,
  formatMaximumCaption,
  getCardBody,
  layOutHeader,
  MIN_TEXT_SIZE,
} from "@/components/engine/layout/cardParts";
import { GAPS } from "@/constants/layout";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Point, Rect } from "@/types/geometry";
import { getColumnRect, getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

const BODY_SIDE_PADDING = 6;
/** The part of a column's width that its readout may use. */
const READOUT_WIDTH_RATIO = 0.76;
const MIN_COLUMN_READOUT_SIZE = 13;
const MAX_COLUMN_READOUT_SIZE = 24;
/** Fits an EGT of 1,000 °C or more. */
const MIN_ROW_READOUT_WIDTH = 4 * DIGIT_WIDTH_RATIO * MIN_TEXT_SIZE;
/** Height of the cylinder number below a column, and its width beside a row. */
const CYLINDER_LABEL_EXTENT = 22;

interface CylinderCell {
  track: StraightTrack;
  readout: Omit<ReadoutLayout, "color">;
  label: { anchor: Point; size: number };
}

function calculateColumnReadoutSize(columnWidth: number, digitCount: number): number {
  return Math.min(
    (columnWidth * READOUT_WIDTH_RATIO) / (digitCount * DIGIT_WIDTH_RATIO),
    MAX_COLUMN_READOUT_SIZE
  );
}

function layOutColumn(cell: Rect, digitCount: number): CylinderCell {
  const size = calculateColumnReadoutSize(cell.width, digitCount);
  const readoutHeight = size * 1.1 + GAPS.sm;
  const barMargin = (cell.width - Math.min(cell.width * 0.6, 44)) / 2;
  const { x } = getRectCenter(cell);
  return {
    track: {
      shape: "vertical",
      rect: insetRect(cell, {
        top: readoutHeight,
        right: barMargin,
        bottom: CYLINDER_LABEL_EXTENT,
        left: barMargin,
      }),
    },
    readout: { anchor: { x, y: cell.y + readoutHeight / 2 - 1 }, size, maxWidth: cell.width - 2 },
    label: { anchor: { x, y: cell.y + cell.height - GAPS.sm }, size: 13 },
  };
}

function layOutRow(cell: Rect, digitCount: number): CylinderCell {
  const size = clampToRange(cell.height * 0.72, MIN_TEXT_SIZE, 17);
  const maxWidth = Math.max(digitCount * DIGIT_WIDTH_RATIO * size, MIN_ROW_READOUT_WIDTH);
  const barMargin = (cell.height - Math.min(cell.height * 0.56, 18)) / 2;
  const { y } = getRectCenter(cell);
  return {
    track: {
      shape: "horizontal",
      rect: insetRect(cell, {
        top: barMargin,
        right: maxWidth + GAPS.md,
        bottom: barMargin,
        left: CYLINDER_LABEL_EXTENT + 2,
      }),
    },
    readout: {
      anchor: { x: cell.x + cell.width - BODY_SIDE_PADDING, y },
      size,
      maxWidth,
      align: "right",
    },
    label: { anchor: { x: cell.x + CYLINDER_LABEL_EXTENT / 2, y }, size: MIN_TEXT_SIZE },
  };
}

/** Shows one column per cylinder, or one row where the readouts would not fit side by side. */
export function layOutCylinderCard(
  rect: Rect,
  channel: "egt" | "cht",
  { aircraft, units, scales }: GaugeConfiguration
): CardLayout {
  const { cylinderCount } = aircraft.profile;
  const body = getCardBody(rect, BODY_SIDE_PADDING);
  // CHT uses the digit count of EGT, so that the two cards match.
  const digitCount = units.temperatureUnit === "fahrenheit" ? 4 : 3;
  const hasColumns =
    calculateColumnReadoutSize(body.width / cylinderCount, digitCount) >= MIN_COLUMN_READOUT_SIZE;

  const gauges = Array.from({ length: cylinderCount }, (_, index): GaugeLayout => {
    const { track, readout, label } = hasColumns
      ? layOutColumn(getColumnRect(body, index, cylinderCount), digitCount)
      : layOutRow(getRowRect(body, index, cylinderCount), digitCount);
    return {
      channel,
      index,
      indicator: { kind: "bar", track, scale: scales[channel] },
      readout: { ...readout, color: "primaryText" },
      cylinderLabel: { ...label, text: String(index + 1), color: "secondaryText" },
    };
  });

  const caption = formatMaximumCaption(
    aircraft.limits?.[`${channel}Max`] ?? null,
    units.temperatureUnit
  );
  return {
    ...layOutHeader(rect, ENGINE_TEXT.titles[channel], caption),
    gauges,
    spokenRegions: [createChannelRegion(channel, rect)],
  };
}
