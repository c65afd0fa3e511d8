import type { CardLayout, GaugeLayout } from "@/components/engine/layout/cardLayout";
import {
  createChannelRegion,
  createTankRegion,
  createTitleLabel,
  getCardBody,
  getRowRect,
  insetRect,
  layOutHeader,
} from "@/components/engine/layout/cardParts";
import { layOutTankCells, type TankCell } from "@/components/engine/layout/tankCells";
import { GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { FUEL_SCALE } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";
import type { Rect } from "@/types/geometry";
import { getRectCenter } from "@/utils/geometry";

const SUMMARY_CHANNELS = ["fuelTotal", "endurance"] as const;
const SUMMARY_HEIGHT = 48;
const SUMMARY_READOUT_SIZE = 20;
const SUMMARY_TITLE_WIDTHS = { fuelTotal: 44, endurance: 78 };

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

function layOutSummaryRow(channel: (typeof SUMMARY_CHANNELS)[number], rect: Rect) {
  const { y } = getRectCenter(rect);
  const gauge: GaugeLayout = {
    channel,
    index: 0,
    readout: {
      anchor: { x: rect.x + rect.width, y },
      size: SUMMARY_READOUT_SIZE,
      maxWidth: rect.width - SUMMARY_TITLE_WIDTHS[channel],
      align: "right",
      color: "primaryText",
    },
  };
  return {
    gauge,
    label: createTitleLabel(ENGINE_TEXT.titles[channel], { x: rect.x, y }),
    region: createChannelRegion(channel, rect),
  };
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
  const summaryRows = SUMMARY_CHANNELS.map((channel, index) =>
    layOutSummaryRow(channel, getRowRect(summaryRect, index, SUMMARY_CHANNELS.length))
  );
  return {
    card: {
      ...header,
      labels: [...header.labels, ...summaryRows.map(({ label }) => label)],
      gauges: [...tankCells.flatMap(createTankGauges), ...summaryRows.map(({ gauge }) => gauge)],
      spokenRegions: [
        ...tankCells.map((cell, index) => createTankRegion(cell.tank, index, cell.rect)),
        ...summaryRows.map(({ region }) => region),
      ],
      divider: { ...summaryRect, y: summaryRect.y - GAPS.xs, height: OUTLINE_WIDTH },
    },
    tankCells,
  };
}
