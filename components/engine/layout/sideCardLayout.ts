import {
  type GaugeGroup,
  type LabelLayout,
  mergeGroups,
} from "@/components/engine/layout/gaugeLayout";
import {
  createRegion,
  createTitle,
  layOutRightReadout,
  MIN_TEXT_SIZE,
} from "@/components/engine/layout/layoutParts";
import type { OverlayTextLayout } from "@/components/engine/layout/tankCells";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { FUEL_SCALE } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";
import type { Point, Rect, Size } from "@/types/geometry";
import { getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";
import { UNITS } from "@/utils/units";

const SIDE_PADDING = 11;
const FUEL_HEADER_HEIGHT = 32;
const MAX_TANK_ROW_HEIGHT = 52;
const GLASS_TEXT_COLORS = { color: "overlayText", unitColor: "overlaySecondaryText" } as const;
const ENGINE_CHANNELS = ["rpm", "oilPress", "oilTemp"] as const;

export interface SideCardLayout {
  group: GaugeGroup;
  tankNames: { tank: FuelTank; layout: OverlayTextLayout }[];
}

function createGlassTitle(text: string, anchor: Point): LabelLayout {
  return { ...createTitle(text, anchor), color: "overlaySecondaryText" };
}

function getContentRect(row: Rect): Rect {
  return insetRect(row, { left: SIDE_PADDING, right: SIDE_PADDING });
}

function getAlertFrameRect(row: Rect): Rect {
  return insetRect(row, { left: 4, right: 4, top: 0.5, bottom: 0.5 });
}

/** A row each for RPM, oil pressure and oil temperature: title and readout above a strip of bands. */
export function layOutEngineSideCard(
  size: Size,
  { scales, units }: GaugeConfiguration
): SideCardLayout {
  const rows = insetRect({ x: 0, y: 0, ...size }, { top: 4, bottom: 4 });
  const unitTexts = {
    rpm: "",
    oilPress: UNITS[units.pressureUnit].symbol,
    oilTemp: UNITS[units.temperatureUnit].symbol,
  };
  const groups = ENGINE_CHANNELS.flatMap((channel, index): Partial<GaugeGroup>[] => {
    const row = getRowRect(rows, index, ENGINE_CHANNELS.length);
    const { x, width } = getContentRect(row);
    const textY = row.y + row.height * 0.35;
    const strip = { x, y: row.y + row.height * 0.74 - 2, width, height: 4 };
    const title = createGlassTitle(ENGINE_TEXT.shortTitles[channel], { x, y: textY + 1 });
    return [
      {
        gauges: [
          { channel, index: 0, indicator: { kind: "strip", scale: scales[channel], rect: strip } },
        ],
        alertFrames: [{ channel, index: 0, rect: getAlertFrameRect(row), title }],
        accessibilityRegions: [createRegion(channel, row)],
      },
      layOutRightReadout({
        ...GLASS_TEXT_COLORS,
        channel,
        anchor: { x: x + width, y: textY },
        size: clampToRange(row.height * 0.46, 15, 22),
        maxWidth: width - 38,
        unitText: unitTexts[channel],
      }),
    ];
  });
  return { group: mergeGroups(groups), tankNames: [] };
}

function layOutTankRow(row: Rect, tank: FuelTank, index: number): SideCardLayout {
  const { x, width } = getContentRect(row);
  const size = clampToRange(row.height * 0.4, MIN_TEXT_SIZE, 20);
  const barHeight = clampToRange(row.height * 0.3 - 4, 3, 12);
  const gap = clampToRange(row.height * 0.14, 3, 7);
  const textY = getRectCenter(row).y - (barHeight + gap) / 2;
  const bar = { x, y: textY + size * 0.36 + gap, width, height: barHeight };
  const percentWidth = size * 2 + 14;
  const label = ENGINE_TEXT.accessibility.formatTankLabel(tank.name);
  const nameRect = {
    x,
    y: textY + (size - MIN_TEXT_SIZE) * 0.35 - 8.5,
    width: width - percentWidth,
    height: 16,
  };
  const indicator = { kind: "bar", scale: FUEL_SCALE, rect: bar } as const;
  return {
    group: mergeGroups([
      {
        gauges: [
          {
            channel: "tankPercent",
            index,
            indicator: { ...indicator, isVertical: false, isNeutral: false },
          },
        ],
        alertFrames: [{ channel: "tankPercent", index, rect: getAlertFrameRect(row) }],
        accessibilityRegions: [{ key: `tank${index}`, label, rect: row }],
      },
      layOutRightReadout({
        ...GLASS_TEXT_COLORS,
        channel: "tankPercent",
        index,
        anchor: { x: x + width, y: textY },
        size,
        maxWidth: percentWidth,
        unitText: "%",
      }),
    ]),
    tankNames: [
      { tank, layout: { rect: nameRect, size: MIN_TEXT_SIZE, lineCount: 1, align: "left" } },
    ],
  };
}

/** The total lies above a row for each tank. */
export function layOutFuelSideCard(
  size: Size,
  { aircraft: { tanks }, units }: GaugeConfiguration
): SideCardLayout {
  const header = { x: 0, y: 0, width: size.width, height: FUEL_HEADER_HEIGHT };
  const { x, width } = getContentRect(header);
  const body = insetRect({ x: 0, y: 0, ...size }, { top: FUEL_HEADER_HEIGHT, bottom: 5 });
  const inset = Math.max(body.height - tanks.length * MAX_TANK_ROW_HEIGHT, 0) / 2;
  const rows = insetRect(body, { top: inset, bottom: inset });
  const tankRows = tanks.map((tank, index) =>
    layOutTankRow(getRowRect(rows, index, tanks.length), tank, index)
  );
  return {
    group: mergeGroups([
      {
        labels: [createGlassTitle(ENGINE_TEXT.titles.fuel, { x, y: 20 })],
        accessibilityRegions: [createRegion("fuelTotal", header)],
      },
      layOutRightReadout({
        ...GLASS_TEXT_COLORS,
        channel: "fuelTotal",
        anchor: { x: x + width, y: 19 },
        size: 17,
        maxWidth: width - 36,
        unitText: ENGINE_TEXT.shortVolumeSymbols[units.volumeUnit],
      }),
      ...tankRows.map(({ group }) => group),
    ]),
    tankNames: tankRows.flatMap(({ tankNames }) => tankNames),
  };
}
