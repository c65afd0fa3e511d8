"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { clipToRect } from "@/components/drawing/shapes";
import { drawText, measureTextWidth } from "@/components/drawing/text";
import { drawPointerBox } from "@/components/flight/instruments/pointerBox";
import { type DrumFormat, splitRollingDigits } from "@/components/flight/instruments/rollingDigits";
import type { ColorName } from "@/constants/palettes";
import type { Rect } from "@/types/geometry";

export const DRUM_HALF_HEIGHT = 34;
const BOX_HALF_HEIGHT = 23;
const POINTER_LENGTH = 8;
const DIGIT_SIZE = 37;
const DIGIT_PADDING = 4;
const ROW_HEIGHT_RATIO = 0.88;

/** The black box at the centre of a tape. Its last digits roll on a drum. */
export interface ReadoutBox extends DrumFormat {
  left: number;
  right: number;
  centerY: number;
  pointerSide: "left" | "right";
  drumDigitSize: number;
}

function getDrumLeft(painter: Painter, box: ReadoutBox): number {
  const digitWidth = measureTextWidth(painter, "0", { size: box.drumDigitSize });
  return box.right - DIGIT_PADDING - box.digitCount * digitWidth;
}

export function getReadoutBounds({ left, right, centerY }: ReadoutBox): Rect {
  return {
    x: left - POINTER_LENGTH,
    y: centerY - DRUM_HALF_HEIGHT,
    width: right - left + 2 * POINTER_LENGTH,
    height: 2 * DRUM_HALF_HEIGHT,
  };
}

export function drawReadoutBox(painter: Painter, box: ReadoutBox): void {
  const { left, right, centerY } = box;
  const drumLeft = getDrumLeft(painter, box) - DIGIT_PADDING;
  const rects = [
    { x: left, y: centerY - BOX_HALF_HEIGHT, width: right - left, height: 2 * BOX_HALF_HEIGHT },
    {
      x: drumLeft,
      y: centerY - DRUM_HALF_HEIGHT,
      width: right - drumLeft,
      height: 2 * DRUM_HALF_HEIGHT,
    },
  ];
  const pointerCenter = { x: box.pointerSide === "left" ? left + 2 : right - 2, y: centerY };
  drawPointerBox(painter, { rects, pointerCenter });
}

/** Draws text that replaces the digits, such as a dash. */
export function drawReadoutText(
  painter: Painter,
  box: ReadoutBox,
  text: string,
  color: ColorName
): void {
  drawText(
    painter,
    text,
    { x: (box.left + box.right) / 2, y: box.centerY },
    { size: DIGIT_SIZE, color }
  );
}

export function drawReadoutDigits(
  painter: Painter,
  box: ReadoutBox,
  value: number,
  color: ColorName
): void {
  const digits = splitRollingDigits(value, box);
  const drumLeft = getDrumLeft(painter, box);
  drawText(
    painter,
    digits.leadingText,
    { x: drumLeft, y: box.centerY },
    { size: DIGIT_SIZE, color, align: "right" }
  );

  const rowHeight = box.drumDigitSize * ROW_HEIGHT_RATIO;
  const x = box.right - DIGIT_PADDING;
  const y = box.centerY + digits.rowOffset * rowHeight;
  const style = { size: box.drumDigitSize, color, align: "right" } as const;
  const neighbourStyle = { ...style, opacity: 0.4 };
  const windowHalfHeight = DRUM_HALF_HEIGHT - 2;
  painter.canvas.save();
  clipToRect(painter, {
    x: box.left,
    y: box.centerY - windowHalfHeight,
    width: box.right - box.left,
    height: 2 * windowHalfHeight,
  });
  drawText(painter, digits.higherText, { x, y: y - rowHeight }, neighbourStyle);
  drawText(painter, digits.currentText, { x, y }, style);
  drawText(painter, digits.lowerText, { x, y: y + rowHeight }, neighbourStyle);
  painter.canvas.restore();
}
