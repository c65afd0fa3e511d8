import { Skia, type SkPicture, TileMode } from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawArc, drawLine, drawPolygon } from "@/components/drawing/shapes";
import type { FlightLayout } from "@/components/flight/flightLayout";
import type { ColorName } from "@/constants/palettes";
import { getPointOnCircle } from "@/utils/geometry";

const ORIGIN = { x: 0, y: 0 };
const ROLL_ARC_LIMIT_DEG = 60;
const ROLL_TICKS = [
  { bankDeg: 10, length: 9 },
  { bankDeg: 20, length: 9 },
  { bankDeg: 30, length: 16 },
  { bankDeg: 45, length: 9 },
  { bankDeg: 60, length: 16 },
];
const SYMBOL_OUTLINE = { color: "overlayBackground", strokeWidth: 1.5 } as const;

/** Pictures whose origin is the centre of the attitude indicator. */
export interface AttitudeArtwork {
  skyAndGround: SkPicture;
  rollScale: SkPicture;
  aircraftSymbol: SkPicture;
}

/** Fills one side of the horizon; `direction` is -1 for the sky and 1 for the ground. */
function drawHemisphere(
  painter: Painter,
  layout: FlightLayout,
  direction: number,
  colorNames: ColorName[]
) {
  const extent = layout.size.width + layout.size.height;
  const gradientEnd = { x: 0, y: direction * layout.horizon.height * 0.75 };
  const colors = colorNames.map((name) => painter.colors[name]);
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(ORIGIN, gradientEnd, colors, null, TileMode.Clamp)
  );
  // The halves overlap by one unit, so that anti-aliasing leaves no seam.
  const y = direction < 0 ? 1 - extent : 0;
  painter.canvas.drawRect({ x: -extent, y, width: 2 * extent, height: extent }, paint);
}

function drawRollScale(painter: Painter, radius: number) {
  const style = { color: "overlayText", strokeWidth: 2 } as const;
  drawArc(
    painter,
    { center: ORIGIN, radius, startDeg: -ROLL_ARC_LIMIT_DEG, sweepDeg: 2 * ROLL_ARC_LIMIT_DEG },
    style
  );
  for (const { bankDeg, length } of ROLL_TICKS) {
    for (const angleDeg of [-bankDeg, bankDeg]) {
      const innerEnd = getPointOnCircle(ORIGIN, radius - 1, angleDeg);
      drawLine(painter, innerEnd, getPointOnCircle(ORIGIN, radius + length, angleDeg), style);
    }
  }
  const zeroIndex = [
    { x: 0, y: -radius },
    { x: -9, y: -radius - 15 },
    { x: 9, y: -radius - 15 },
  ];
  drawPolygon(painter, zeroIndex, { color: "overlayText" });
}

function drawAircraftSymbol(painter: Painter, rollArcRadius: number) {
  const fill = { color: "aircraftSymbol" } as const;
  const pointerY = 2 - rollArcRadius;
  const rollPointer = [
    { x: 0, y: pointerY },
    { x: -10, y: pointerY + 17 },
    { x: 10, y: pointerY + 17 },
  ];
  drawPolygon(painter, rollPointer, fill, SYMBOL_OUTLINE);
  for (const side of [-1, 1]) {
    const mirrorPoint = (x: number, y: number) => ({ x: side * x, y });
    const underside = [ORIGIN, mirrorPoint(58, 28), mirrorPoint(40, 28)];
    const wingBar = [
      mirrorPoint(102, 0),
      mirrorPoint(108, -4),
      mirrorPoint(142, -4),
      mirrorPoint(142, 4),
      mirrorPoint(108, 4),
    ];
    drawPolygon(painter, underside, { color: "aircraftSymbolShade" }, SYMBOL_OUTLINE);
    drawPolygon(painter, [ORIGIN, mirrorPoint(86, 28), mirrorPoint(58, 28)], fill, SYMBOL_OUTLINE);
    drawPolygon(painter, wingBar, fill, SYMBOL_OUTLINE);
  }
}

export function recordAttitudeArtwork(tools: DrawingTools, layout: FlightLayout): AttitudeArtwork {
  return {
    skyAndGround: recordPicture(tools, (painter) => {
      drawHemisphere(painter, layout, -1, ["skyHorizon", "skyZenith"]);
      drawHemisphere(painter, layout, 1, ["groundHorizon", "groundNadir"]);
    }),
    rollScale: recordPicture(tools, (painter) => drawRollScale(painter, layout.rollArcRadius)),
    aircraftSymbol: recordPicture(tools, (painter) =>
      drawAircraftSymbol(painter, layout.rollArcRadius)
    ),
  };
}
