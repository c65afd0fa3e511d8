"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect, drawRect } from "@/components/drawing/shapes";
import { drawSprite, type Sprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { TAPE_HEADER_HEIGHT } from "@/components/flight/flightLayout";
import { calculateFadeOpacity } from "@/components/flight/instruments/fade";
import { DRUM_HALF_HEIGHT } from "@/components/flight/instruments/rollingReadout";
import type { ColorName } from "@/constants/palettes";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { insetRect } from "@/utils/geometry";
import { roundToStep } from "@/utils/numbers";

const TAPE_CORNER_RADIUS = 8;
const LABEL_SIZE = 19;
const LABEL_HALF_HEIGHT = 7;
const STALE_TICK_OPACITY = 0.6;
const MAJOR_TICK = { length: 12, thickness: 2 };
const MINOR_TICK = { length: 7, thickness: 1.5 };

export interface TapeScale {
  window: Rect;
  unitsPerValue: number;
  minimumValue: number;
  tickStep: number;
  labelStep: number;
  /** Where the ticks start. */
  tickX: number;
  /** 1 when ticks and labels extend to the right of `tickX`, -1 to the left. */
  direction: 1 | -1;
}

/** A scale with `value` at the centre of its window. */
export interface ScrolledScale extends TapeScale {
  value: number;
}

export function getTapeWindow(tape: Rect): Rect {
  return { ...tape, y: tape.y + TAPE_HEADER_HEIGHT, height: tape.height - TAPE_HEADER_HEIGHT };
}

export function getTapeY(
  { window, value, unitsPerValue }: ScrolledScale,
  markValue: number
): number {
  return window.y + window.height / 2 - (markValue - value) * unitsPerValue;
}

export function drawTapeHeader(painter: Painter, tape: Rect, color: ColorName): void {
  const cornerRadius = TAPE_CORNER_RADIUS;
  const header = { ...tape, height: TAPE_HEADER_HEIGHT };
  drawRect(painter, header, { color, cornerRadius });
  drawRect(painter, insetRect(header, { top: cornerRadius }), { color });
}

export function drawTapeFrame(painter: Painter, tape: Rect): void {
  const cornerRadius = TAPE_CORNER_RADIUS;
  drawRect(painter, tape, { color: "tapeBackground", cornerRadius });
  drawTapeHeader(painter, tape, "overlayBackground");
  drawRect(painter, tape, { color: "overlayOutline", strokeWidth: 1, cornerRadius });
}

/** `inset` is the distance from the tape's edge on the `align` side. */
export function drawTapeHeaderText(
  painter: Painter,
  tape: Rect,
  text: string,
  { align, inset, color }: { align: "left" | "right"; inset: number; color: ColorName }
): void {
  const x = align === "left" ? tape.x + inset : tape.x + tape.width - inset;
  drawText(painter, text, { x, y: tape.y + TAPE_HEADER_HEIGHT / 2 }, { size: 14, color, align });
}

/** The ticks repeat every label step, so one step beyond each end of the window covers any value. */
export function getTapeTickBounds({
  window,
  unitsPerValue,
  labelStep,
  tickX,
  direction,
}: TapeScale): Rect {
  const period = labelStep * unitsPerValue;
  const { length } = MAJOR_TICK;
  return {
    x: direction > 0 ? tickX : tickX - length,
    y: window.y - period,
    width: length,
    height: window.height + 2 * period,
  };
}

/** Draws the ticks as they stand at the value 0. */
export function drawTapeTicks(painter: Painter, scale: TapeScale): void {
  const { tickStep, tickX } = scale;
  const range = getTapeTickBounds(scale).height / 2 / scale.unitsPerValue;
  for (let markValue = -roundToStep(range, tickStep); markValue <= range; markValue += tickStep) {
    const { length, thickness } = markValue % scale.labelStep === 0 ? MAJOR_TICK : MINOR_TICK;
    const x = scale.direction > 0 ? tickX : tickX - length;
    const y = getTapeY({ ...scale, value: 0 }, markValue) - thickness / 2;
    drawRect(painter, { x, y, width: length, height: thickness }, { color: "primaryText" });
  }
}

function drawTapeLabels(painter: Painter, scale: ScrolledScale, color: ColorName) {
  const { value, labelStep, direction } = scale;
  const halfHeight = scale.window.height / 2;
  const range = halfHeight / scale.unitsPerValue;
  const firstValue = Math.ceil(Math.max(value - range, scale.minimumValue) / labelStep) * labelStep;
  const x = scale.tickX + direction * (MAJOR_TICK.length + 6);
  const align = direction > 0 ? "left" : "right";

  for (let labelValue = firstValue; labelValue <= value + range; labelValue += labelStep) {
    const distance = Math.abs(labelValue - value) * scale.unitsPerValue;
    const endClearance = halfHeight - distance - LABEL_HALF_HEIGHT;
    const readoutClearance = distance - DRUM_HALF_HEIGHT - LABEL_HALF_HEIGHT;
    const opacity = calculateFadeOpacity(Math.min(endClearance, 2 * readoutClearance));
    if (opacity > 0) {
      drawText(
        painter,
        formatNumber(labelValue),
        { x, y: getTapeY(scale, labelValue) },
        { size: LABEL_SIZE, weight: "medium", color, align, opacity }
      );
    }
  }
}

/** `ticks` is the sprite of `drawTapeTicks`. */
export function drawTapeMarks(
  painter: Painter,
  scale: ScrolledScale,
  ticks: Sprite,
  isReliable: boolean
): void {
  const { window } = scale;
  const lastTickBottom = getTapeY(scale, scale.minimumValue) + MAJOR_TICK.thickness;
  const height = Math.min(window.height - TAPE_CORNER_RADIUS / 2, lastTickBottom - window.y);
  painter.canvas.save();
  clipToRect(painter, { ...window, height });
  painter.canvas.translate(0, (scale.value % scale.labelStep) * scale.unitsPerValue);
  drawSprite(painter, ticks, isReliable ? 1 : STALE_TICK_OPACITY);
  painter.canvas.restore();
  drawTapeLabels(painter, scale, isReliable ? "primaryText" : "staleText");
}
