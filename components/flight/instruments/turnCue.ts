"worklet";

import { Skia, TileMode } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { createSvgPath, drawPath } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import { type FlightLayout, PILL_HEIGHT, TURN_CUE_SIZE } from "@/components/flight/flightLayout";
import { drawGlass } from "@/components/flight/instruments/glass";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { getTurnDirection } from "@/domain/flight/guidance";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Rect } from "@/types/geometry";
import { formatNumber } from "@/utils/format";
import { getRectCenter } from "@/utils/geometry";

/** A right turn, in a box of `TURN_CUE_SIZE`. */
const ARROW_PATH =
  "M1 84 C-1 40 6 13 48 13 H82 L78 0 L110 16.5 L78 33 L82 20 H48 C14 20 5 40 1 84 Z";
const TAIL_FADE = { startY: 26, endY: 84, endOpacity: 0.25 };
const MIN_LABEL_SIZE = 12;
const MAX_ON_COURSE_WIDTH = 94;

type TurnCue = ReturnType<typeof createTurnCue>;

/** Returns null while the turn cue is hidden. */
export function getTurnCueDirection(frame: FlightFrame) {
  const isVisible = frame.isTurnCueVisible && !frame.isUnusualAttitude;
  return isVisible && frame.courseDeviationDeg !== null
    ? getTurnDirection(frame.courseDeviationDeg)
    : null;
}

function drawArrow(painter: Painter, slot: Rect, direction: "left" | "right") {
  const scale = slot.width / TURN_CUE_SIZE.width;
  const color = painter.colors.overlayGuidance;
  const path = createSvgPath(ARROW_PATH);
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y: TAIL_FADE.startY },
      { x: 0, y: TAIL_FADE.endY },
      [color, Float32Array.of(...color.slice(0, 3), TAIL_FADE.endOpacity)],
      null,
      TileMode.Clamp
    )
  );
  painter.canvas.save();
  painter.canvas.translate(direction === "right" ? slot.x : slot.x + slot.width, slot.y);
  painter.canvas.scale(direction === "right" ? scale : -scale, scale);
  drawPath(painter, path, { color: "lineOutline", strokeWidth: 1.6 });
  painter.canvas.drawPath(path, paint);
  painter.canvas.restore();
}

function createCommand(builder: ArtworkBuilder, slot: Rect, direction: "left" | "right") {
  const scale = slot.width / TURN_CUE_SIZE.width;
  const { x } = getRectCenter(slot);
  return {
    sprite: builder.rasterize(slot, (painter) => {
      drawArrow(painter, slot, direction);
      drawText(
        painter,
        INSTRUMENT_TEXT.turnCues[direction],
        { x: x + (direction === "right" ? -3 : 3) * scale, y: slot.y + 45 * scale },
        { size: Math.max(MIN_LABEL_SIZE, 14 * scale), color: "overlayText", isOutlined: true }
      );
    }),
    angleAnchor: { x: x + (direction === "right" ? 3 : -2) * scale, y: slot.y + 71 * scale },
    angleStyle: { size: 40 * scale, color: "overlayText", isOutlined: true } as const,
  };
}

function drawOnCourseLabel(painter: Painter, slot: Rect) {
  const width = Math.min(MAX_ON_COURSE_WIDTH, slot.width);
  const rect = {
    x: slot.x + slot.width - width,
    y: slot.y + slot.height - PILL_HEIGHT,
    width,
    height: PILL_HEIGHT,
  };
  drawGlass(painter, rect, PILL_HEIGHT / 2);
  drawText(painter, INSTRUMENT_TEXT.turnCues.onCourse, getRectCenter(rect), {
    size: MIN_LABEL_SIZE,
    color: "overlayNormal",
  });
}

export function createTurnCue(builder: ArtworkBuilder, { turnCues }: FlightLayout) {
  return {
    left: createCommand(builder, turnCues.left, "left"),
    right: createCommand(builder, turnCues.right, "right"),
    onCourse: builder.record((painter) => drawOnCourseLabel(painter, turnCues.right)),
  };
}

export function drawTurnCue(painter: Painter, cue: TurnCue, frame: FlightFrame): void {
  const direction = getTurnCueDirection(frame);
  if (direction === "onCourse") {
    painter.canvas.drawPicture(cue.onCourse);
  } else if (direction !== null) {
    const { sprite, angleAnchor, angleStyle } = cue[direction];
    const angleText = `${formatNumber(Math.abs(frame.courseDeviationDeg ?? 0))}°`;
    drawSprite(painter, sprite);
    drawText(painter, angleText, angleAnchor, angleStyle);
  }
}
