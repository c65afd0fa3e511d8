"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect } from "@/components/drawing/shapes";
import { type CanvasTextStyle, drawText } from "@/components/drawing/text";
import { TAPE_HEADER_HEIGHT } from "@/components/flight/flightLayout";
import { calculateFadeOpacity } from "@/components/flight/instruments/fade";
import { DRUM_HALF_HEIGHT } from "@/components/flight/instruments/rollingReadout";
import type { ColorName } from "@/constants/palettes";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { insetRect } from "@/utils/geometry";

const TAPE_CORNER_RADIUS = 8;
const LABEL_SIZE = 19;
const LABEL_HALF_HEIGHT = 7;
const MAJOR_TICK = { length: 12, thickness: 2 };
const MINOR_TICK = { length: 7, thickness: 1.5 };

/** A vertical scale whose current `value` is at the centre of `window`. */
export interface TapeScale {
  window: Rect;
  value: number;
  unitsPerValue: number;
}

interface TapeMarks {
  minimumValue: number;
  tickStep: number;
  labelStep: number;
  /** Where the ticks start. */
  tickX: number;
  /** 1 when ticks and labels extend to the right of `tickX`, -1 to the left. */
  direction: 1 | -1;
  color: ColorName;
}

export function getTapeWindow(tape: Rect): Rect {
  return { ...tape, y: tape.y + TAPE_HEADER_HEIGHT, height: tape.height - TAPE_HEADER_HEIGHT };
}

export function getTapeY({ window, value, unitsPerValue }: TapeScale, markValue: number): number {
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

export function drawTapeMarks(painter: Painter, scale: TapeScale, marks: TapeMarks): void {
  const { tickStep, tickX, direction, color } = marks;
  const halfHeight = scale.window.height / 2;
  const range = (halfHeight - TAPE_CORNER_RADIUS / 2) / scale.unitsPerValue;
  const firstValue =
    Math.ceil(Math.max(scale.value - range, marks.minimumValue) / tickStep) * tickStep;
  const labelX = tickX + direction * (MAJOR_TICK.length + 6);
  const labelStyle: CanvasTextStyle = {
    size: LABEL_SIZE,
    weight: "medium",
    color,
    align: direction > 0 ? "left" : "right",
  };

  for (let markValue = firstValue; markValue <= scale.value + range; markValue += tickStep) {
    const y = getTapeY(scale, markValue);
    const isLabelled = markValue % marks.labelStep === 0;
    const { length, thickness } = isLabelled ? MAJOR_TICK : MINOR_TICK;
    const x = direction > 0 ? tickX : tickX - length;
    drawRect(painter, { x, y: y - thickness / 2, width: length, height: thickness }, { color });

    const distance = Math.abs(markValue - scale.value) * scale.unitsPerValue;
    const clearance = Math.min(
      halfHeight - distance,
      2 * (distance - DRUM_HALF_HEIGHT) - LABEL_HALF_HEIGHT
    );
    const opacity = calculateFadeOpacity(clearance - LABEL_HALF_HEIGHT);
    if (isLabelled && opacity > 0) {
      drawText(painter, formatNumber(markValue), { x: labelX, y }, { ...labelStyle, opacity });
    }
  }
}
