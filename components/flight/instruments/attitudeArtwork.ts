import { BlendMode, Skia, type SkPicture, VertexMode } from "@shopify/react-native-skia";
import { PixelRatio } from "react-native";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import { drawArc, drawLine, drawPolygon } from "@/components/drawing/shapes";
import { rasterizeSprite, type Sprite } from "@/components/drawing/sprites";
import { drawText } from "@/components/drawing/text";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { getPointOnCircle, ORIGIN } from "@/utils/geometry";

const LABELLED_PITCHES_DEG = [10, 20, 30, 40, 50, 60, 70, 80, 90];
const PITCH_LABEL_BOUNDS = { x: -10, y: -7, width: 20, height: 14 };
/** Keeps a label sharp when it is resampled at an angle. */
const LABEL_OVERSAMPLING = 1.5;
const ROLL_ARC_LIMIT_DEG = 60;
const ROLL_TICKS = [
  { bankDeg: 10, length: 9 },
  { bankDeg: 20, length: 9 },
  { bankDeg: 30, length: 16 },
  { bankDeg: 45, length: 9 },
  { bankDeg: 60, length: 16 },
];

/** The parts that turn with the horizon, with their origin at the centre of rotation. */
export interface AttitudeArtwork {
  skyAndGround: SkPicture;
  /** By pitch in degrees. */
  pitchLabels: Record<number, Sprite>;
  rollScale: SkPicture;
}

/** A triangle strip with vertex colours, which costs far less per pixel than a gradient shader. */
function drawSkyAndGround(painter: Painter, { size, horizon }: FlightLayout) {
  const { skyZenith, skyHorizon, groundHorizon, groundNadir } = painter.colors;
  const extent = size.width + size.height;
  const gradientDepth = horizon.height * 0.75;
  const rows = [
    { y: -extent, color: skyZenith },
    { y: -gradientDepth, color: skyZenith },
    { y: 0, color: skyHorizon },
    { y: 0, color: groundHorizon },
    { y: gradientDepth, color: groundNadir },
    { y: extent, color: groundNadir },
  ];
  const vertices = Skia.MakeVertices(
    VertexMode.TriangleStrip,
    rows.flatMap(({ y }) => [
      { x: -extent, y },
      { x: extent, y },
    ]),
    undefined,
    rows.flatMap(({ color }) => [color, color])
  );
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  painter.canvas.drawVertices(vertices, BlendMode.Dst, paint);
  // Vertices are not anti-aliased, so a line smooths the boundary.
  drawLine(
    painter,
    { x: -extent, y: 0 },
    { x: extent, y: 0 },
    { color: "groundHorizon", strokeWidth: 2 }
  );
}

/** Skia would rasterize rotating text again for every new angle. */
function rasterizePitchLabels(tools: DrawingTools, scale: number): Record<number, Sprite> {
  const style = { size: 16, color: "overlayText", isOutlined: true } as const;
  const pixelsPerUnit = scale * PixelRatio.get() * LABEL_OVERSAMPLING;
  const entries = LABELLED_PITCHES_DEG.map((pitchDeg) => [
    pitchDeg,
    rasterizeSprite(tools, PITCH_LABEL_BOUNDS, pixelsPerUnit, (painter) =>
      drawText(painter, String(pitchDeg), ORIGIN, style)
    ),
  ]);
  return Object.fromEntries(entries);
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

export function recordAttitudeArtwork(tools: DrawingTools, layout: FlightLayout): AttitudeArtwork {
  return {
    skyAndGround: recordPicture(tools, (painter) => drawSkyAndGround(painter, layout)),
    pitchLabels: rasterizePitchLabels(tools, layout.scale),
    rollScale: recordPicture(tools, (painter) => drawRollScale(painter, layout.rollArcRadius)),
  };
}
