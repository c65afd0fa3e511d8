import type { CardLayout, GaugeLayout, ReadoutLayout } from "@/components/engine/layout/cardLayout";
import {
  CARD_PADDING,
  createChannelRegion,
  createTankRegion,
  createTitleLabel,
} from "@/components/engine/layout/cardParts";
import { GAPS } from "@/constants/layout";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { FUEL_SCALE, type GaugeScale } from "@/domain/engine/gaugeScales";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";
import type { Rect, Size } from "@/types/geometry";
import { getColumnRect, insetRect } from "@/utils/geometry";
import { UNITS } from "@/utils/units";

const POINTER_CHANNELS = ["rpm", "oilPress", "oilTemp"] as const;
/** Keeps the outline of a card in alert inside the canvas. */
const CANVAS_MARGIN = 1.5;
const TEXT_CENTER_Y = 16;
const TITLE_WIDTH = 44;
const READOUT_SIZE = 20;
const TRACK_TOP = 34;
const TRACK_THICKNESS = 7;
const POINTER_LENGTH = 13;
/** The bars are too short for quarter ticks. */
const STRIP_FUEL_SCALE: GaugeScale = { ...FUEL_SCALE, ticks: [] };

/** Returns one of `columnCount` equal columns that have `gap` between them. */
function getSpacedColumnRect(rect: Rect, index: number, columnCount: number, gap: number): Rect {
  return insetRect(getColumnRect(insetRect(rect, { right: -gap }), index, columnCount), {
    right: gap,
  });
}

/** The title and the readout share the upper line, above a track of the card's width. */
function layOutCardParts(rect: Rect, title: string) {
  const content = insetRect(rect, { right: CARD_PADDING, left: CARD_PADDING });
  const y = rect.y + TEXT_CENTER_Y;
  const readout: ReadoutLayout = {
    anchor: { x: content.x + content.width, y },
    size: READOUT_SIZE,
    maxWidth: content.width - TITLE_WIDTH,
    align: "right",
    color: "primaryText",
  };
  return {
    labels: [createTitleLabel(title, { x: content.x, y })],
    readout,
    trackRect: { ...content, y: rect.y + TRACK_TOP, height: TRACK_THICKNESS },
  };
}

function layOutPointerCard(
  rect: Rect,
  channel: (typeof POINTER_CHANNELS)[number],
  title: string,
  scale: GaugeScale
): CardLayout {
  const { labels, readout, trackRect } = layOutCardParts(rect, title);
  const track = { shape: "horizontal", rect: trackRect } as const;
  return {
    rect,
    labels,
    gauges: [
      {
        channel,
        index: 0,
        readout,
        indicator: { kind: "pointer", track, scale, pointerLength: POINTER_LENGTH },
      },
    ],
    spokenRegions: [createChannelRegion(channel, rect)],
  };
}

/** Shows the total above one bar per tank. */
function layOutTanksCard(rect: Rect, tanks: readonly FuelTank[]): CardLayout {
  const { labels, readout, trackRect } = layOutCardParts(rect, ENGINE_TEXT.titles.fuel);
  const getBarRect = (index: number) =>
    getSpacedColumnRect(trackRect, index, tanks.length, GAPS.sm);
  const tankGauges = tanks.map(
    (_, index): GaugeLayout => ({
      channel: "tankPercent",
      index,
      indicator: {
        kind: "bar",
        track: { shape: "horizontal", rect: getBarRect(index) },
        scale: STRIP_FUEL_SCALE,
      },
    })
  );
  return {
    rect,
    labels,
    gauges: [{ channel: "fuelTotal", index: 0, readout }, ...tankGauges],
    spokenRegions: [
      createChannelRegion("fuelTotal", { ...rect, height: TRACK_TOP }),
      ...tanks.map((tank, index) => createTankRegion(tank, index, getBarRect(index))),
    ],
  };
}

/** An aircraft without tanks gets no fuel card. */
export function layOutStrip(
  size: Size,
  { aircraft, units, scales }: GaugeConfiguration
): CardLayout[] {
  const stripRect = {
    x: CANVAS_MARGIN,
    y: CANVAS_MARGIN,
    width: size.width - 2 * CANVAS_MARGIN,
    height: size.height - 2 * CANVAS_MARGIN,
  };
  const hasTanks = aircraft.tanks.length > 0;
  const cardCount = POINTER_CHANNELS.length + (hasTanks ? 1 : 0);
  const getCardRect = (index: number) => getSpacedColumnRect(stripRect, index, cardCount, GAPS.sm);
  const titles = {
    rpm: ENGINE_TEXT.titles.rpm,
    oilPress: ENGINE_TEXT.formatOilTitle(UNITS[units.pressureUnit].symbol),
    oilTemp: ENGINE_TEXT.formatOilTitle(UNITS[units.temperatureUnit].symbol),
  };
  const cards = POINTER_CHANNELS.map((channel, index) =>
    layOutPointerCard(getCardRect(index), channel, titles[channel], scales[channel])
  );
  return hasTanks ? [...cards, layOutTanksCard(getCardRect(cards.length), aircraft.tanks)] : cards;
}
