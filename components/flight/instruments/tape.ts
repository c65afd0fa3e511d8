"worklet";

import type { SkPicture } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawRect } from "@/components/drawing/shapes";
import type { ArtworkBuilder } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { GLASS_RADIUS, TAPE_HEADER_HEIGHT } from "@/components/flight/flightLayout";
import { calculateFadeOpacity, drawGlass } from "@/components/flight/instruments/glass";
import type { ColorName } from "@/constants/palettes";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { insetRect } from "@/utils/geometry";
import { roundToStep } from "@/utils/numbers";

export const TAPE_LABEL_SIZE = 18;
const TAPE_LABEL_HALF_HEIGHT = 7;
const MAJOR_TICK = { length: 11, thickness: 2, opacity: 1 };
const MINOR_TICK = { length: 6, thickness: 1.4, opacity: 0.55 };

interface TapeGeometry {
  /** The part of the tape below the header, without the rounded corners. */
  window: Rect;
  /** Where the current value is. */
  datumY: number;
  unitsPerValue: number;
  minimumValue: number;
  tickStep: number;
  labelStep: number;
  /** Where the ticks start. */
  tickX: number;
  /** 1 when ticks and labels extend to the right of `tickX`, -1 to the left. */
  direction: 1 | -1;
  /** Labels are hidden within this distance of `datumY`. */
  readoutHalfHeight: number;
}

export interface TapeScale extends TapeGeometry {
  /** The ticks at the value 0. */
  ticks: SkPicture;
}

export function getTapeWindow(tape: Rect): Rect {
  return insetRect(tape, { top: TAPE_HEADER_HEIGHT, bottom: GLASS_RADIUS / 2 });
}

/** Returns the position of `markValue` while the tape reads `value`. */
export function getTapeY(scale: TapeGeometry, value: number, markValue: number): number {
  return scale.datumY - (markValue - value) * scale.unitsPerValue;
}

export function drawTapeGlass(painter: Painter, tape: Rect): void {
  drawGlass(painter, tape, GLASS_RADIUS);
  drawRect(
    painter,
    { x: tape.x + 1, y: tape.y + TAPE_HEADER_HEIGHT - 1, width: tape.width - 2, height: 1 },
    { color: "glassEdge" }
  );
}

export function drawHeaderText(
  painter: Painter,
  column: Rect,
  text: string,
  align: "left" | "center" | "right",
  color: ColorName
): void {
  const offsets = { left: 10, center: column.width / 2, right: column.width - 10 };
  const anchor = { x: column.x + offsets[align], y: column.y + TAPE_HEADER_HEIGHT / 2 };
  drawText(painter, text, anchor, { size: 13, color, align });
}

function drawTicks(painter: Painter, geometry: TapeGeometry) {
  const { tickStep, tickX, labelStep } = geometry;
  const range = roundToStep(geometry.window.height / geometry.unitsPerValue, labelStep);
  for (let markValue = -range; markValue <= range; markValue += tickStep) {
    const { length, thickness, opacity } = markValue % labelStep === 0 ? MAJOR_TICK : MINOR_TICK;
    const x = geometry.direction > 0 ? tickX : tickX - length;
    const y = getTapeY(geometry, 0, markValue) - thickness / 2;
    drawRect(
      painter,
      { x, y, width: length, height: thickness },
      { color: "overlayText", opacity }
    );
  }
}

export function createTapeScale(builder: ArtworkBuilder, geometry: TapeGeometry): TapeScale {
  return { ...geometry, ticks: builder.record((painter) => drawTicks(painter, geometry)) };
}

export function drawTapeTicks(painter: Painter, scale: TapeScale, value: number): void {
  const { x, y, width, height } = scale.window;
  const lastTickBottom = getTapeY(scale, value, scale.minimumValue) + MAJOR_TICK.thickness;
  painter.canvas.save();
  clipToRect(painter, { x, y, width, height: Math.min(height, lastTickBottom - y) });
  painter.canvas.translate(0, (value % scale.labelStep) * scale.unitsPerValue);
  painter.canvas.drawPicture(scale.ticks);
  painter.canvas.restore();
}

export function getTapeLabelX({ tickX, direction }: TapeScale): number {
  return tickX + direction * (MAJOR_TICK.length + 7);
}

/** Returns the opacity of a label at `y`, which fades at the readout. */
export function calculateReadoutFade(scale: TapeScale, y: number): number {
  const clearance = Math.abs(y - scale.datumY) - scale.readoutHalfHeight - TAPE_LABEL_HALF_HEIGHT;
  return calculateFadeOpacity(3 * clearance);
}

/** `reservedY` is the position of another label, which the scale's labels keep clear of. */
export function drawTapeLabels(
  painter: Painter,
  scale: TapeScale,
  value: number,
  isReliable: boolean,
  reservedY: number | null
): void {
  const { window, datumY, unitsPerValue, labelStep } = scale;
  const bottom = window.y + window.height;
  const lowestValue = Math.max(value - (bottom - datumY) / unitsPerValue, scale.minimumValue);
  const highestValue = value + (datumY - window.y) / unitsPerValue;
  const firstValue = Math.ceil(lowestValue / labelStep) * labelStep;
  const x = getTapeLabelX(scale);
  const color = isReliable ? "overlayText" : "overlayStaleText";
  const align = scale.direction > 0 ? "left" : "right";

  for (let labelValue = firstValue; labelValue <= highestValue; labelValue += labelStep) {
    const y = getTapeY(scale, value, labelValue);
    const endClearance = Math.min(y - window.y, bottom + 3 - y) - TAPE_LABEL_HALF_HEIGHT;
    const reservedClearance =
      reservedY === null ? endClearance : 3 * (Math.abs(y - reservedY) - 19);
    const opacity = Math.min(
      calculateFadeOpacity(Math.min(2 * endClearance, 2 * reservedClearance)),
      calculateReadoutFade(scale, y)
    );
    if (opacity > 0) {
      drawText(
        painter,
        formatNumber(labelValue),
        { x, y },
        { size: TAPE_LABEL_SIZE, weight: "medium", color, align, opacity }
      );
    }
  }
}
