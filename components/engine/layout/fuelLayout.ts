import {
  type GaugeGroup,
  type LineLayout,
  mergeGroups,
} from "@/components/engine/layout/gaugeLayout";
import {
  CARD_PADDING,
  createLeftDivider,
  createRegion,
  createTitle,
  createTopDivider,
  createUnit,
  insetEvenly,
  layOutRightReadout,
  MIN_TEXT_SIZE,
  TITLE_OFFSET,
} from "@/components/engine/layout/layoutParts";
import { layOutTankCells, type TankCell } from "@/components/engine/layout/tankCells";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { calculateScaleFraction, FUEL_SCALE } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect } from "@/types/geometry";
import { getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

/** Distance from the side of the card to its tank cells. */
export const TANK_AREA_INSET = 6;

const HEADER_HEIGHT = 31;
/** A card at least this wide has its totals beside the tanks instead of below them. */
const MIN_SIDE_TOTALS_WIDTH = 290;
const SIDE_TOTALS_WIDTH = 132;
const TOTAL_CHANNELS = ["fuelFlow", "fuelTotal", "endurance"] as const;
const TOTAL_TITLE_WIDTHS = { fuelFlow: 40, fuelTotal: 46, endurance: 80 };

type TotalChannel = (typeof TOTAL_CHANNELS)[number];

export interface FuelCardLayout {
  group: GaugeGroup;
  tankCells: TankCell[];
  tankArea: Rect;
  /** The row of the title, above `tankArea`. */
  headerRect: Rect;
}

/** Returns the scale's marks: beside a vertical bar, or below a horizontal one. */
function layOutTankMarks({ bar, isVertical }: TankCell): LineLayout[] {
  const marks = [
    ...FUEL_SCALE.ticks.map(({ value, label }) => ({
      value,
      isMajor: label !== null,
      isRed: false,
    })),
    ...FUEL_SCALE.thresholds.map(({ value }) => ({ value, isMajor: true, isRed: true })),
  ];
  return marks.map(({ value, isMajor, isRed }) => {
    const fraction = calculateScaleFraction(FUEL_SCALE, value);
    const start = isVertical
      ? { x: bar.x + bar.width + 3, y: bar.y + bar.height * (1 - fraction) }
      : { x: bar.x + bar.width * fraction, y: bar.y + bar.height + 1 };
    return {
      start,
      end: isVertical
        ? { x: start.x + (isMajor ? 7 : 4), y: start.y }
        : { x: start.x, y: start.y + (isMajor ? 4 : 2.5) },
      color: isRed ? "warningBand" : "staleText",
      strokeWidth: isRed ? 2 : 1,
    };
  });
}

function layOutTank(cell: TankCell, index: number, volumeSymbol: string): Partial<GaugeGroup> {
  const { tank, rect, bar, isVertical, percent, quantity } = cell;
  const percentUnit = { text: "%", size: Math.max(MIN_TEXT_SIZE, percent.size * 0.48), gap: 1 };
  const quantityUnit = { text: volumeSymbol, size: MIN_TEXT_SIZE, gap: 3 };
  const group: Partial<GaugeGroup> = {
    gauges: [
      {
        channel: "tankQuantity",
        index,
        readout: { ...quantity, weight: "medium", color: "secondaryText", unit: quantityUnit },
      },
    ],
    accessibilityRegions: [
      { key: `tank${index}`, label: ENGINE_TEXT.accessibility.formatTankLabel(tank.name), rect },
    ],
  };
  if (tank.capacity === null && !isVertical) {
    return group;
  }
  return mergeGroups([
    group,
    {
      lines: layOutTankMarks(cell),
      gauges: [
        {
          channel: "tankPercent",
          index,
          indicator: { kind: "bar", scale: FUEL_SCALE, rect: bar, isVertical, isNeutral: false },
          readout:
            tank.capacity === null
              ? undefined
              : { ...percent, color: "primaryText", unit: percentUnit },
        },
      ],
      alertFrames: [{ channel: "tankPercent", index, rect: insetEvenly(rect, 1) }],
    },
  ]);
}

/** The title is on the left and the readout on the right. */
function layOutTotalRow(rect: Rect, channel: TotalChannel, unitText: string): GaugeGroup {
  const { y } = getRectCenter(rect);
  const title =
    channel === "fuelFlow" ? ENGINE_TEXT.shortTitles.fuelFlow : ENGINE_TEXT.titles[channel];
  return mergeGroups([
    {
      lines: [createTopDivider(rect)],
      labels: [createTitle(title, { x: rect.x + CARD_PADDING, y: y + 1 })],
    },
    layOutRightReadout({
      channel,
      anchor: { x: rect.x + rect.width - CARD_PADDING, y },
      size: clampToRange(rect.height * 0.64, 18, 22),
      maxWidth: rect.width - 2 * CARD_PADDING - TOTAL_TITLE_WIDTHS[channel],
      unitText: channel === "endurance" ? "" : unitText,
      color: "primaryText",
      unitColor: "secondaryText",
    }),
  ]);
}

/** The title is above the readout. */
function layOutTotalBlock(rect: Rect, channel: TotalChannel, unitText: string): GaugeGroup {
  const x = rect.x + CARD_PADDING + 2;
  const size = clampToRange(rect.height * 0.4, 24, 36);
  const { y } = getRectCenter(rect);
  return mergeGroups([
    {
      lines: channel === "fuelFlow" ? [] : [createTopDivider(rect)],
      labels: [createTitle(ENGINE_TEXT.titles[channel], { x, y: y - size * 0.36 - 5 })],
      gauges: [
        {
          channel,
          index: 0,
          readout: {
            anchor: { x, y: y + 10 },
            align: "left",
            size,
            color: "primaryText",
            maxWidth: rect.width - 2 * CARD_PADDING + 4,
            unit: createUnit(unitText, size),
          },
        },
      ],
    },
  ]);
}

export function layOutFuelCard(
  rect: Rect,
  { aircraft, units }: GaugeConfiguration
): FuelCardLayout {
  const hasSideTotals = rect.width >= MIN_SIDE_TOTALS_WIDTH;
  const totalsHeight = clampToRange(rect.height * 0.3, 0, aircraft.tanks.length > 2 ? 90 : 105);
  const totalsRect = hasSideTotals
    ? insetRect(rect, { left: rect.width - SIDE_TOTALS_WIDTH })
    : insetRect(rect, { top: rect.height - totalsHeight - 3, bottom: 3 });
  const tankSection = insetRect(
    rect,
    hasSideTotals ? { right: SIDE_TOTALS_WIDTH, bottom: 6 } : { bottom: totalsHeight + 5 }
  );
  const tankArea = insetRect(tankSection, {
    top: HEADER_HEIGHT,
    left: TANK_AREA_INSET,
    right: TANK_AREA_INSET,
  });
  const tankCells = layOutTankCells(tankArea, aircraft.tanks);

  const volumeSymbol = ENGINE_TEXT.shortVolumeSymbols[units.volumeUnit];
  const unitTexts = {
    fuelFlow: ENGINE_TEXT.formatFlowSymbol(volumeSymbol),
    fuelTotal: volumeSymbol,
    endurance: ENGINE_TEXT.enduranceSymbol,
  };
  const layOutTotal = hasSideTotals ? layOutTotalBlock : layOutTotalRow;
  const totalGroups = TOTAL_CHANNELS.flatMap((channel, index) => {
    const rowRect = getRowRect(totalsRect, index, TOTAL_CHANNELS.length);
    return [
      layOutTotal(rowRect, channel, unitTexts[channel]),
      { accessibilityRegions: [createRegion(channel, rowRect)] },
    ];
  });

  const titleAnchor = { x: rect.x + CARD_PADDING, y: rect.y + TITLE_OFFSET };
  return {
    group: mergeGroups([
      {
        cards: [rect],
        lines: hasSideTotals ? [createLeftDivider(totalsRect)] : [],
        labels: [createTitle(ENGINE_TEXT.titles.fuel, titleAnchor)],
      },
      ...tankCells.map((cell, index) => layOutTank(cell, index, volumeSymbol)),
      ...totalGroups,
    ]),
    tankCells,
    tankArea,
    headerRect: {
      x: titleAnchor.x,
      y: titleAnchor.y - 11,
      width: tankSection.width - 2 * CARD_PADDING,
      height: 22,
    },
  };
}
