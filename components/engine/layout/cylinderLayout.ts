import { layOutDial } from "@/components/engine/layout/dialLayout";
import {
  type GaugeGroup,
  type GaugeLayout,
  mergeGroups,
} from "@/components/engine/layout/gaugeLayout";
import {
  CARD_PADDING,
  createCaption,
  createDivider,
  createLeftDivider,
  createRegion,
  createTitle,
  createTopDivider,
  DIGIT_WIDTH_RATIO,
  insetEvenly,
  MIN_TEXT_SIZE,
} from "@/components/engine/layout/layoutParts";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { calculateScaleFraction, type GaugeScale } from "@/domain/engine/gaugeScales";
import { formatReadout } from "@/domain/engine/readoutFormat";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect } from "@/types/geometry";
import { getColumnRect, getRectCenter, getRowRect, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";
import { UNITS } from "@/utils/units";

type CylinderChannel = "egt" | "cht";

const MAX_COLUMN_WIDTH = 88;
const AXIS_WIDTH = 30;
/** Shorter bars have no axis. */
const MIN_AXIS_BAR_HEIGHT = 100;
const MIN_AXIS_LABEL_SPACING = 16;
const READOUT_SIZE = 22;
/** If the columns allow only smaller digits, only the hottest cylinder has a readout. */
const MIN_READOUT_SIZE = 16;
const READOUT_CLEARANCE = 10;
/** A card at least this high puts EGT above CHT when there are more than four cylinders. */
const MIN_STACKED_HEIGHT = 270;
/** Distances from the top of a group to its title, readouts and bars, and from its bottom to the bars. */
const REGULAR_OFFSETS = { title: 20, readout: 48, barTop: 65, barBottom: 33 };
const COMPACT_OFFSETS = { title: 17, readout: 41, barTop: 56, barBottom: 27 };
const MIN_REGULAR_HEIGHT = 145;

function getValueY(bars: Rect, scale: GaugeScale, value: number): number {
  return bars.y + bars.height * (1 - calculateScaleFraction(scale, value));
}

function layOutLimitLine(bars: Rect, scale: GaugeScale): Partial<GaugeGroup> {
  return {
    lines: scale.thresholds.map(({ value }) => {
      const y = getValueY(bars, scale, value);
      const ends = { start: { x: bars.x, y }, end: { x: bars.x + bars.width, y } };
      return { ...ends, color: "warningBand", strokeWidth: 1.2, isLimit: true };
    }),
  };
}

function layOutAxis(bars: Rect, scale: GaugeScale): Partial<GaugeGroup> {
  const locateLabel = ({ value, label }: GaugeScale["ticks"][number]) =>
    label === null ? [] : [{ label, y: getValueY(bars, scale, value) }];
  const limits = scale.thresholds.flatMap(locateLabel);
  const ticks = scale.ticks
    .flatMap(locateLabel)
    .filter(({ y }) => limits.every((limit) => y - limit.y >= MIN_AXIS_LABEL_SPACING));
  return {
    lines: ticks.map(({ y }) => createDivider({ x: bars.x, y }, { x: bars.x + bars.width, y })),
    labels: [...limits, ...ticks].map(({ label, y }) =>
      createCaption(label, { x: bars.x - 4, y }, "right")
    ),
  };
}

function layOutBars(
  rect: Rect,
  channel: CylinderChannel,
  { aircraft, scales, units }: GaugeConfiguration
): GaugeGroup {
  const { cylinderCount } = aircraft.profile;
  const scale = scales[channel];
  const offsets = rect.height >= MIN_REGULAR_HEIGHT ? REGULAR_OFFSETS : COMPACT_OFFSETS;
  const barHeight = rect.height - offsets.barTop - offsets.barBottom;
  const hasAxis = barHeight >= MIN_AXIS_BAR_HEIGHT;
  const body = insetRect(rect, {
    top: offsets.barTop,
    bottom: offsets.barBottom,
    left: CARD_PADDING + (hasAxis ? AXIS_WIDTH : 0),
    right: CARD_PADDING,
  });
  const columnWidth = Math.min(body.width / cylinderCount, MAX_COLUMN_WIDTH);
  const sideInset = (body.width - columnWidth * cylinderCount) / 2;
  const columns = insetRect(body, { left: sideInset, right: sideInset });
  const barWidth = clampToRange(columnWidth * 0.5, 14, 38);

  const digitsWidthRatio = formatReadout(scale.maximum, scale.format).length * DIGIT_WIDTH_RATIO;
  const fittedSize = Math.min((columnWidth - READOUT_CLEARANCE) / digitsWidthRatio, READOUT_SIZE);
  const isOnlyForHighest = fittedSize < MIN_READOUT_SIZE;
  const size = isOnlyForHighest ? READOUT_SIZE : fittedSize;
  const maxWidth = size * digitsWidthRatio + 1;
  const readoutInset = CARD_PADDING + maxWidth / 2;

  const gauges = Array.from({ length: cylinderCount }, (_, index): GaugeLayout => {
    const { x } = getRectCenter(getColumnRect(columns, index, cylinderCount));
    const barRect = { x: x - barWidth / 2, y: body.y, width: barWidth, height: barHeight };
    const readoutX = clampToRange(x, rect.x + readoutInset, rect.x + rect.width - readoutInset);
    const anchor = { x: readoutX, y: rect.y + offsets.readout };
    return {
      channel,
      index,
      indicator: { kind: "bar", scale, rect: barRect, isVertical: true, isNeutral: true },
      readout: { anchor, size, color: "primaryText", maxWidth, isOnlyForHighest },
      cylinderLabel: {
        text: String(index + 1),
        anchor: { x, y: body.y + barHeight + offsets.barBottom / 2 - 2 },
        size: MIN_TEXT_SIZE,
        color: "secondaryText",
      },
    };
  });

  const titleY = rect.y + offsets.title;
  const [limit] = scale.thresholds;
  const { symbol } = UNITS[units.temperatureUnit];
  const captionText = limit ? ENGINE_TEXT.formatMaximum(`${limit.label} ${symbol}`) : symbol;
  const captionAnchor = { x: rect.x + rect.width - CARD_PADDING, y: titleY };
  const titleAnchor = { x: rect.x + CARD_PADDING, y: titleY };
  return mergeGroups([
    hasAxis ? layOutAxis(body, scale) : {},
    layOutLimitLine(body, scale),
    {
      gauges,
      labels: [createCaption(captionText, captionAnchor, "right")],
      alertFrames: [
        {
          channel,
          index: null,
          rect: insetEvenly(rect, 4),
          title: createTitle(ENGINE_TEXT.titles[channel], titleAnchor),
          tagCenter: { x: titleAnchor.x + 62, y: titleY },
        },
      ],
      accessibilityRegions: [createRegion(channel, rect)],
    },
  ]);
}

/** Lays out the card of EGT and CHT. A single cylinder has dials, since it needs no comparison. */
export function layOutCylinderCard(rect: Rect, configuration: GaugeConfiguration): GaugeGroup {
  const { cylinderCount } = configuration.aircraft.profile;
  const isStacked = cylinderCount > 4 && rect.height >= MIN_STACKED_HEIGHT;
  const getHalfRect = isStacked ? getRowRect : getColumnRect;
  const layOutChannel = cylinderCount === 1 ? layOutDial : layOutBars;
  const chtRect = getHalfRect(rect, 1, 2);
  return mergeGroups([
    { cards: [rect], lines: [isStacked ? createTopDivider(chtRect) : createLeftDivider(chtRect)] },
    layOutChannel(getHalfRect(rect, 0, 2), "egt", configuration),
    layOutChannel(chtRect, "cht", configuration),
  ]);
}
