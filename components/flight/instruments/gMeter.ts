"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect, drawSvgPath } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSpriteAt } from "@/components/drawing/sprites";
import { drawText, measureTextWidth } from "@/components/drawing/text";
import { type FlightLayout, GLASS_RADIUS } from "@/components/flight/flightLayout";
import { drawGlass } from "@/components/flight/instruments/glass";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatNumber, MISSING_VALUE } from "@/utils/format";
import { getRectCenter } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

const CARD_PADDING = 10;
const VALUE_OFFSET = 43;
const BAR = { offset: 77, height: 3, minimumG: -1, maximumG: 4 };
const LABELLED_LOAD_FACTORS_G = [0, 1, 2, 3];
const CAPTION_STYLE = { size: 12, color: "overlaySecondaryText" } as const;
const VALUE_STYLE = { size: 30, color: "overlayText", align: "left" } as const;

type GMeter = ReturnType<typeof createGMeter>;

function getBarX(card: Rect, loadFactorG: number): number {
  const ratio = (loadFactorG - BAR.minimumG) / (BAR.maximumG - BAR.minimumG);
  return card.x + CARD_PADDING + clampToRange(ratio, 0, 1) * (card.width - 2 * CARD_PADDING);
}

function getBarRect(card: Rect, firstG: number, secondG: number): Rect {
  const x = getBarX(card, Math.min(firstG, secondG));
  const width = getBarX(card, Math.max(firstG, secondG)) - x;
  return { x, y: card.y + BAR.offset, width, height: BAR.height };
}

function drawCardFace(painter: Painter, card: Rect) {
  const titleAnchor = { x: card.x + CARD_PADDING, y: card.y + 15 };
  drawGlass(painter, card, GLASS_RADIUS);
  drawText(painter, INSTRUMENT_TEXT.loadFactor, titleAnchor, { ...CAPTION_STYLE, align: "left" });
  drawRect(painter, getBarRect(card, BAR.minimumG, BAR.maximumG), {
    color: "glassEdge",
    cornerRadius: BAR.height / 2,
  });
  for (const loadFactorG of LABELLED_LOAD_FACTORS_G) {
    const anchor = { x: getBarX(card, loadFactorG), y: card.y + BAR.offset + 16 };
    drawText(painter, String(loadFactorG), anchor, { ...CAPTION_STYLE, weight: "medium" });
  }
}

function createCard(builder: ArtworkBuilder, rect: Rect) {
  return {
    rect,
    face: builder.record((painter) => drawCardFace(painter, rect)),
    pointer: builder.rasterize({ x: -4, y: -7, width: 8, height: 7 }, (painter) =>
      drawSvgPath(painter, "M0 0 L-4 -7 H4 Z", { color: "overlayText" })
    ),
  };
}

export function createGMeter(builder: ArtworkBuilder, { gMeter, sideCards }: FlightLayout) {
  return {
    rect: gMeter,
    glass: builder.record((painter) => drawGlass(painter, gMeter, 10)),
    card: sideCards === null ? null : createCard(builder, sideCards.right),
  };
}

/** Draws only while a peak is held. */
export function drawCompactGMeter(painter: Painter, meter: GMeter, frame: FlightFrame): void {
  if (frame.peakLoadFactorG === null) {
    return;
  }
  const { x } = getRectCenter(meter.rect);
  const currentText = `${formatNumber(frame.loadFactorG, 1)} ${INSTRUMENT_TEXT.loadFactorUnit}`;
  const peakText = `${INSTRUMENT_TEXT.loadFactorPeak} ${formatNumber(frame.peakLoadFactorG, 1)}`;
  painter.canvas.drawPicture(meter.glass);
  drawText(painter, currentText, { x, y: meter.rect.y + 14 }, { size: 19, color: "overlayText" });
  drawText(painter, peakText, { x, y: meter.rect.y + 31 }, CAPTION_STYLE);
}

export function drawGMeterCard(
  painter: Painter,
  { rect, face, pointer }: NonNullable<GMeter["card"]>,
  { attitudeStatus, loadFactorG, peakLoadFactorG }: FlightFrame
): void {
  const anchor = { x: rect.x + CARD_PADDING, y: rect.y + VALUE_OFFSET };
  painter.canvas.drawPicture(face);
  if (!isAttitudeUsable(attitudeStatus)) {
    drawText(painter, MISSING_VALUE, anchor, { ...VALUE_STYLE, color: "overlayStaleText" });
    return;
  }
  const text = formatNumber(loadFactorG, 1);
  const unitX = anchor.x + measureTextWidth(painter, text, VALUE_STYLE) + 8;
  drawText(painter, text, anchor, VALUE_STYLE);
  drawText(painter, INSTRUMENT_TEXT.loadFactorUnit, { x: unitX, y: anchor.y + 6.5 }, CAPTION_STYLE);
  drawSpriteAt(painter, pointer, { x: getBarX(rect, loadFactorG), y: rect.y + BAR.offset - 2 });
  if (peakLoadFactorG !== null) {
    const peakText = `${INSTRUMENT_TEXT.loadFactorPeak} ${formatNumber(peakLoadFactorG, 1)}`;
    const peakAnchor = { x: rect.x + rect.width - CARD_PADDING + 2, y: rect.y + 15 };
    drawRect(painter, getBarRect(rect, 1, peakLoadFactorG), { color: "overlaySecondaryText" });
    drawText(painter, peakText, peakAnchor, { size: 12, color: "overlayText", align: "right" });
  }
}
