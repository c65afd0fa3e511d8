import type { CardLayout, ReadoutLayout } from "@/components/engine/layout/cardLayout";
import {
  createChannelRegion,
  DIGIT_WIDTH_RATIO,
  formatMaximumCaption,
  getCardBody,
  layOutHeader,
} from "@/components/engine/layout/cardParts";
import { GAPS } from "@/constants/layout";
import type { GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Rect } from "@/types/geometry";
import { insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";
import { UNITS } from "@/utils/units";

const TRACK_THICKNESS = 9;
const POINTER_LENGTH = 16;

/** Returns a readout at the left of the card, and the area that remains beside it. */
function splitCardBody(rect: Rect, digitCount: number): { readout: ReadoutLayout; sideRect: Rect } {
  const body = getCardBody(rect);
  const size = clampToRange(body.height * 0.9, 24, 36);
  const maxWidth = digitCount * DIGIT_WIDTH_RATIO * size;
  const anchor = { x: body.x, y: body.y + body.height / 2 };
  return {
    readout: { anchor, size, maxWidth, align: "left", color: "primaryText" },
    sideRect: insetRect(body, { left: maxWidth + GAPS.md }),
  };
}

export function layOutCoolantCard(
  rect: Rect,
  { aircraft, units, scales }: GaugeConfiguration
): CardLayout {
  const { readout, sideRect } = splitCardBody(rect, 3);
  const trackRect = { ...sideRect, y: readout.anchor.y - 1, height: TRACK_THICKNESS };
  const caption = formatMaximumCaption(aircraft.limits?.coolantMax ?? null, units.temperatureUnit);
  return {
    ...layOutHeader(rect, ENGINE_TEXT.titles.coolant, caption),
    gauges: [
      {
        channel: "coolant",
        index: 0,
        readout,
        indicator: {
          kind: "pointer",
          track: { shape: "horizontal", rect: trackRect },
          scale: scales.coolant,
          pointerLength: POINTER_LENGTH,
        },
      },
    ],
    spokenRegions: [createChannelRegion("coolant", rect)],
  };
}

/** Fuel flow has no limit and so no scale, which leaves space for the demo watermark. */
export function layOutFuelFlowCard(
  rect: Rect,
  { units }: GaugeConfiguration
): { card: CardLayout; watermarkRect: Rect } {
  const { readout, sideRect } = splitCardBody(rect, 4);
  const caption = ENGINE_TEXT.formatFlowSymbol(UNITS[units.volumeUnit].symbol);
  return {
    card: {
      ...layOutHeader(rect, ENGINE_TEXT.titles.fuelFlow, caption),
      gauges: [{ channel: "fuelFlow", index: 0, readout }],
      spokenRegions: [createChannelRegion("fuelFlow", rect)],
    },
    watermarkRect: sideRect,
  };
}
