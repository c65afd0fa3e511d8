"worklet";

import type { Painter } from "@/components/drawing/drawingTools";
import { drawRect, type ShapeStyle } from "@/components/drawing/shapes";
import { type ArtworkBuilder, drawSprite, drawSpriteAt } from "@/components/drawing/sprites";
import { drawText, measureTextWidth } from "@/components/drawing/text";
import { type FlightLayout, VSI_WIDTH } from "@/components/flight/flightLayout";
import { calculateFadeOpacity, drawReadoutBox } from "@/components/flight/instruments/glass";
import {
  BUG_BOUNDS,
  BUG_DEPTH,
  BUG_HALF_WIDTH,
  drawBug,
} from "@/components/flight/instruments/markers";
import {
  type RollingDigits,
  splitRollingDigits,
} from "@/components/flight/instruments/rollingDigits";
import {
  calculateReadoutFade,
  createTapeScale,
  drawHeaderText,
  drawTapeGlass,
  drawTapeLabels,
  drawTapeTicks,
  getTapeLabelX,
  getTapeWindow,
  getTapeY,
  TAPE_LABEL_SIZE,
  type TapeScale,
} from "@/components/flight/instruments/tape";
import type { ColorName } from "@/constants/palettes";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { Point } from "@/types/geometry";
import { formatNumber, MISSING_VALUE } from "@/utils/format";
import { getRectCenter, insetRect } from "@/utils/geometry";
import { clampToRange } from "@/utils/numbers";

export const ALTITUDE_UNITS_PER_FOOT = 0.5;
const BOX_HALF_HEIGHT = 22;
const POINTER_LENGTH = 9;
const LEADING_SIZE = 38;
/** From the wide box's left edge to the drum: three leading characters and a margin. */
const WIDE_LEADING_WIDTH = 70;
const DRUM = { width: 36, halfHeight: 34, rowHeight: 22, size: 26, neighbourSize: 17 };
const NEIGHBOUR_OPACITY = 0.5;
/** Outside this range, a label beside the readout has five characters and reaches the drum. */
const SHORT_LABEL_RANGE_FT = { minimum: -900, maximum: 9900 };

type AltitudeTape = ReturnType<typeof createAltitudeTape>;

/** `drumCenter` is the centre of the current drum row. */
function createReadoutBox(builder: ArtworkBuilder, left: number, drumCenter: Point) {
  const { y } = drumCenter;
  const right = drumCenter.x + DRUM.width / 2;
  const tipX = left - POINTER_LENGTH;
  const drum = {
    x: right - DRUM.width,
    y: y - DRUM.halfHeight,
    width: DRUM.width,
    height: 2 * DRUM.halfHeight,
  };
  const box = { x: left, y: y - BOX_HALF_HEIGHT, width: right - left, height: 2 * BOX_HALF_HEIGHT };
  const pointer = [
    { x: left + 1, y: y - 9 },
    { x: tipX, y },
    { x: left + 1, y: y + 9 },
  ];
  const sprite = builder.rasterize({ ...drum, x: tipX, width: right - tipX }, (painter) =>
    drawReadoutBox(painter, [box, drum], pointer)
  );
  return { sprite, tipX };
}

function rasterizeBug(builder: ArtworkBuilder, ...styles: ShapeStyle[]) {
  return builder.rasterize(BUG_BOUNDS, (painter) => {
    painter.canvas.translate(BUG_DEPTH, 0);
    painter.canvas.rotate(90, 0, 0);
    drawBug(painter, ...styles);
  });
}

export function createAltitudeTape(builder: ArtworkBuilder, layout: FlightLayout) {
  const { altitudeTape, center } = layout;
  const column = insetRect(altitudeTape, { right: VSI_WIDTH });
  const drumCenter = { x: column.x + column.width - 3 - DRUM.width / 2, y: center.y };
  const wideBoxLeft = drumCenter.x - DRUM.width / 2 + 3 - WIDE_LEADING_WIDTH;
  const outline = { color: "textOutline", strokeWidth: 1.6 } as const;
  const scale = createTapeScale(builder, {
    window: getTapeWindow(column),
    datumY: center.y,
    unitsPerValue: ALTITUDE_UNITS_PER_FOOT,
    minimumValue: Number.NEGATIVE_INFINITY,
    tickStep: 20,
    labelStep: 100,
    tickX: column.x + 1,
    direction: 1,
    readoutHalfHeight: BOX_HALF_HEIGHT,
  });
  return {
    drumCenter,
    glass: builder.record((painter) => {
      drawTapeGlass(painter, altitudeTape);
      drawHeaderText(painter, column, INSTRUMENT_TEXT.altitude, "left", "overlayText");
      drawHeaderText(painter, column, INSTRUMENT_TEXT.feet, "right", "overlaySecondaryText");
    }),
    scale,
    longLabelScale: { ...scale, readoutHalfHeight: DRUM.halfHeight + 3 },
    narrowBox: createReadoutBox(builder, column.x + 4 + POINTER_LENGTH, drumCenter),
    wideBox: createReadoutBox(builder, wideBoxLeft, drumCenter),
    bugs: {
      approaching: rasterizeBug(
        builder,
        { color: "overlayBackground" },
        { color: "overlayAccent", strokeWidth: 1.8 }
      ),
      armed: rasterizeBug(builder, outline, { color: "overlayAccent" }),
      deviating: rasterizeBug(builder, outline, { color: "overlayCaution" }),
    },
  };
}

function drawReadoutDigits(
  painter: Painter,
  center: Point,
  digits: RollingDigits,
  color: ColorName
) {
  const x = center.x + DRUM.width / 2 - 3;
  const offset = digits.rowOffset * DRUM.rowHeight;
  drawText(
    painter,
    digits.leadingText,
    { x: center.x - DRUM.width / 2 + 2.5, y: center.y },
    { size: LEADING_SIZE, color, align: "right" }
  );
  drawText(
    painter,
    digits.currentText,
    { x, y: center.y + offset },
    { size: DRUM.size, color, align: "right" }
  );

  function drawNeighbour(text: string, rowY: number) {
    const opacity = NEIGHBOUR_OPACITY * calculateFadeOpacity(2 * (27 - Math.abs(rowY)));
    const anchor = { x: center.x, y: center.y + rowY };
    drawText(painter, text, anchor, { size: DRUM.neighbourSize, color, opacity });
  }
  drawNeighbour(digits.higherText, offset - DRUM.rowHeight);
  drawNeighbour(digits.lowerText, offset + DRUM.rowHeight);
}

/** An off-scale value gets a frame, so that it does not read as a label of the scale. */
function drawBugLabel(
  painter: Painter,
  scale: TapeScale,
  { text, y, isOffScale, color }: { text: string; y: number; isOffScale: boolean; color: ColorName }
) {
  const x = getTapeLabelX(scale);
  const opacity = calculateReadoutFade(scale, y);
  const style = { size: TAPE_LABEL_SIZE, color, align: "left", opacity } as const;
  if (isOffScale) {
    const width = measureTextWidth(painter, text, style) + 10;
    const rect = { x: x - 5, y: y - 11, width, height: 22 };
    drawRect(painter, rect, { color: "overlayBackground", cornerRadius: 4 });
    drawRect(painter, rect, { color, strokeWidth: 1, cornerRadius: 4 });
  }
  drawText(painter, text, { x, y }, style);
}

/** Draws the bug and its value, and returns its position. */
function drawAltitudeBug(
  painter: Painter,
  { scale, bugs }: Pick<AltitudeTape, "scale" | "bugs">,
  { altitudeBugFt, altitudeBugState }: FlightFrame,
  altitudeFt: number,
  pointerTipX: number
): number | null {
  if (altitudeBugFt === null) {
    return null;
  }
  const { window } = scale;
  const exactY = getTapeY(scale, altitudeFt, altitudeBugFt);
  const y = clampToRange(
    exactY,
    window.y + BUG_HALF_WIDTH + 2,
    window.y + window.height - BUG_HALF_WIDTH
  );
  // Beside a wide readout box, the bug moves out to the tip of its pointer.
  const x = window.x + 1 + (1 - calculateReadoutFade(scale, y)) * (pointerTipX - window.x - 4);
  const isDeviating = altitudeBugState === "high" || altitudeBugState === "low";
  const steadyBug = altitudeBugState === "armed" ? bugs.armed : bugs.approaching;
  drawSpriteAt(painter, isDeviating ? bugs.deviating : steadyBug, { x, y });
  drawBugLabel(painter, scale, {
    text: formatNumber(altitudeBugFt),
    y,
    isOffScale: y !== exactY,
    color: isDeviating ? "overlayCaution" : "overlayAccent",
  });
  return y;
}

export function drawAltitudeTape(painter: Painter, tape: AltitudeTape, frame: FlightFrame): void {
  const { altitudeFt, isAltitudeReliable } = frame;
  const { drumCenter } = tape;
  painter.canvas.drawPicture(tape.glass);
  if (altitudeFt === null) {
    const anchor = { x: getRectCenter(tape.scale.window).x, y: drumCenter.y };
    drawSprite(painter, tape.narrowBox.sprite);
    drawText(painter, MISSING_VALUE, anchor, { size: LEADING_SIZE, color: "readoutStaleText" });
    return;
  }
  const digits = splitRollingDigits(altitudeFt);
  const box = digits.leadingText.length > 2 ? tape.wideBox : tape.narrowBox;
  const hasShortLabels =
    altitudeFt > SHORT_LABEL_RANGE_FT.minimum && altitudeFt < SHORT_LABEL_RANGE_FT.maximum;
  const scale = hasShortLabels ? tape.scale : tape.longLabelScale;
  drawTapeTicks(painter, scale, altitudeFt);
  const bugY = drawAltitudeBug(painter, { scale, bugs: tape.bugs }, frame, altitudeFt, box.tipX);
  drawTapeLabels(painter, scale, altitudeFt, isAltitudeReliable, bugY);
  drawSprite(painter, box.sprite);
  drawReadoutDigits(
    painter,
    drumCenter,
    digits,
    isAltitudeReliable ? "overlayText" : "readoutStaleText"
  );
}
