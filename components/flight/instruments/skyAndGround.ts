import { BlendMode, Skia, VertexMode } from "@shopify/react-native-skia";
import type { Painter } from "@/components/drawing/drawingTools";
import { drawLine } from "@/components/drawing/shapes";
import type { FlightLayout } from "@/components/flight/flightLayout";

/** Rows of colour and distance below the horizon, as a ratio of the gradient's depth. */
const GRADIENT_STOPS = [
  ["skyZenith", -1],
  ["skyHigh", -0.42],
  ["skyLow", -0.14],
  ["skyHaze", -0.035],
  ["skyHorizon", 0],
  ["groundHorizon", 0],
  ["groundHaze", 0.035],
  ["groundFar", 0.16],
  ["groundNear", 0.5],
  ["groundNadir", 1],
] as const;
/** Horizontal run of each ground line per unit of drop. */
const GROUND_LINE_SLOPES = [0.35, 1.1, 2.2, 4, 8];
const GROUND_LINE_FADE_RATIO = 0.3;
const GROUND_LINE_SEGMENT_COUNT = 4;

/** A distance from the aircraft symbol that is beyond the window at any bank. */
export function getHorizonExtent({ size }: FlightLayout): number {
  return size.width + size.height;
}

/** A triangle strip with vertex colours, which costs far less per pixel than a gradient shader. */
function drawGradient(painter: Painter, extent: number, depth: number) {
  const rows = [
    { y: -extent, color: painter.colors.skyZenith },
    ...GRADIENT_STOPS.map(([name, ratio]) => ({ y: ratio * depth, color: painter.colors[name] })),
    { y: extent, color: painter.colors.groundNadir },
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
    { color: "groundHorizon", strokeWidth: 1.5 }
  );
}

/** Each line fades towards the horizon in flat segments, which need no gradient shader. */
function drawGroundLines(painter: Painter, extent: number, depth: number) {
  const fullOpacity = painter.colors.groundLine[3] ?? 1;
  const segmentDrop = (GROUND_LINE_FADE_RATIO * depth) / GROUND_LINE_SEGMENT_COUNT;
  for (let index = 1; index <= GROUND_LINE_SEGMENT_COUNT; index += 1) {
    const opacity = (fullOpacity * index) / GROUND_LINE_SEGMENT_COUNT;
    for (const slope of GROUND_LINE_SLOPES.flatMap((magnitude) => [magnitude, -magnitude])) {
      const startY = (index - 0.5) * segmentDrop;
      const endY =
        index < GROUND_LINE_SEGMENT_COUNT ? startY + segmentDrop : extent / Math.hypot(slope, 1);
      drawLine(
        painter,
        { x: slope * startY, y: startY },
        { x: slope * endY, y: endY },
        { color: "groundLine", opacity, strokeWidth: 1 }
      );
    }
  }
}

/** Draws with the origin on the horizon, straight ahead. */
export function drawSkyAndGround(painter: Painter, layout: FlightLayout): void {
  const extent = getHorizonExtent(layout);
  const depth = 0.6 * layout.size.height + 60;
  drawGradient(painter, extent, depth);
  drawGroundLines(painter, extent, depth);
}
