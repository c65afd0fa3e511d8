import type { CardLayout, GaugeLayout, ReadoutLayout } from "@/components/engine/layout/cardLayout";
import {
  createChannelRegion,
  createTankRegion,
  createTitleLabel,
  getCardBody,
  layOutHeader,
} from "@/components/engine/layout/cardParts";
import { layOutTankCells, type TankCell } from "@/components/engine/layout/tankCells";
import { GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { FUEL_SCALE } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";
import type { Point, Rect } from "@/types/geometry";
import { getColumnRect, getRectCenter, getRowRect, insetRect } from "@/utils/geometry";

const SUMMARY_CHANNELS = ["fuelTotal", "endurance"] as const;
const SUMMARY_HEIGHT = 48;
const MIN_SIDE_BY_SIDE_SUMMARY_WIDTH = 240;
const SUMMARY_TITLE_WIDTHS = { fuelTotal: 44, endurance: 78 };

interface SummaryCell {
  rect: Rect;
  titleAnchor: Point;
  readout: ReadoutLayout;
}

function createTankGauges(
  { tank, track, percent, quantity }: TankCell,
  index: number
): GaugeLayout[] {
  return [
    {
      channel: "tankPercent",
      index,
      indicator: {
        kind: "bar",
        track,
        scale: tank.capacity === null ? { ...FUEL_SCALE, marks: [] } : FUEL_SCALE,
      },
      readout: tank.capacity === null ? undefined : { ...percent, color: "primaryText" },
    },
    {
      channel: "tankQuantity",
      index,
      readout: { ...quantity, color: "secondaryText", weight: "medium" },
    },
  ];
}

/** The value is right of its title. */
function layOutSummaryRow(rect: Rect, titleWidth: number): SummaryCell {
  const { y } = getRectCenter(rect);
  const anchor = { x: rect.x + rect.width, y };
  return {
    rect,
    titleAnchor: { x: rect.x, y },
    readout: {
      anchor,
      size: 20,
      maxWidth: rect.width - titleWidth,
      align: "right",
      color: "primaryText",
    },
  };
}

/** The value is below its title. */
function layOutSummaryColumn(rect: Rect): SummaryCell {
  const anchor = { x: rect.x, y: rect.y + 33 };
  return {
    rect,
    titleAnchor: { x: rect.x, y: rect.y + 9 },
    readout: {
      anchor,
      size: 28,
      maxWidth: rect.width - GAPS.md,
      align: "left",
      color: "primaryText",
    },
  };
}

function layOutSummary(rect: Rect) {
  return SUMMARY_CHANNELS.map((channel, index) => {
    const cell =
      rect.width >= MIN_SIDE_BY_SIDE_SUMMARY_WIDTH
        ? layOutSummaryColumn(getColumnRect(rect, index, SUMMARY_CHANNELS.length))
        : layOutSummaryRow(
            getRowRect(rect, index, SUMMARY_CHANNELS.length),
            SUMMARY_TITLE_WIDTHS[channel]
          );
    return {
      gauge: { channel, index: 0, readout: cell.readout },
      label: createTitleLabel(ENGINE_TEXT.titles[channel], cell.titleAnchor),
      region: createChannelRegion(channel, cell.rect),
    };
  });
}

export function layOutFuelCard(
  rect: Rect,
  tanks: readonly FuelTank[]
): { card: CardLayout; tankCells: TankCell[] } {
  const header = layOutHeader(rect, ENGINE_TEXT.titles.fuel);
  if (tanks.length === 0) {
    return { card: { ...header, gauges: [], spokenRegions: [] }, tankCells: [] };
  }

  const body = getCardBody(rect);
  const tankCells = layOutTankCells(insetRect(body, { bottom: SUMMARY_HEIGHT + GAPS.sm }), tanks);
  const summaryRect = insetRect(body, { top: body.height - SUMMARY_HEIGHT });
  const summaryParts = layOutSummary(summaryRect);
  return {
    card: {
      ...header,
      labels: [...header.labels, ...summaryParts.map(({ label }) => label)],
      gauges: [...tankCells.flatMap(createTankGauges), ...summaryParts.map(({ gauge }) => gauge)],
      spokenRegions: [
        ...tankCells.map((cell, index) => createTankRegion(cell.tank, index, cell.rect)),
        ...summaryParts.map(({ region }) => region),
      ],
      divider: { ...summaryRect, y: summaryRect.y - GAPS.xs, height: OUTLINE_WIDTH },
    },
    tankCells,
  };
}
