import { writeFileSync } from "node:fs";
import { join } from "node:path";
import initializeCanvasKit, { type Canvas, type CanvasKit } from "canvaskit-wasm";
import { AIRCRAFT_ICON_PATH } from "@/constants/aircraftIcon";
import { PALETTES } from "@/constants/palettes";

/** An SVG path in a square from -50 to 50 on both axes, with y down. Filled unless it has a stroke. */
interface Shape {
  path: string;
  color: string;
  strokeWidth?: number;
  rotationDeg?: number;
  /** Pairs of y and colour, in increasing y, of a vertical gradient that replaces `color`. */
  gradientStops?: readonly [y: number, color: string][];
  /** Maps `path` into the square: it is scaled, then moved by the offsets. */
  placement?: { scale: number; offsetX: number; offsetY: number };
}

const OUTPUT_DIRECTORY = "assets/images";
const IMAGE_SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 72 / 108;
const HORIZON_ROTATION_DEG = -15;
const COLORS = PALETTES.dark;
const MARKING = { color: COLORS.overlayText, strokeWidth: 1.8, rotationDeg: HORIZON_ROTATION_DEG };
const AIRCRAFT = {
  path: AIRCRAFT_ICON_PATH,
  placement: { scale: 2.5, offsetX: -30, offsetY: -28 },
};

const BACKGROUND: Shape[] = [
  {
    path: "M-150 -150 H150 V150 H-150 Z",
    color: COLORS.skyLow,
    rotationDeg: HORIZON_ROTATION_DEG,
    gradientStops: [
      [-62, COLORS.skyZenith],
      [-26, COLORS.skyHigh],
      [0, COLORS.skyLow],
      [12, COLORS.skyHaze],
      [17, COLORS.skyHorizon],
      [17, COLORS.groundHorizon],
      [21, COLORS.groundHaze],
      [31, COLORS.groundFar],
      [47, COLORS.groundNear],
      [66, COLORS.groundNadir],
    ],
  },
  { ...MARKING, path: "M-150 17 H150", strokeWidth: 1 },
];

const ROLL_SCALE: Shape[] = [
  { ...MARKING, path: "M-31.18 -18 A36 36 0 0 1 31.18 -18" },
  ...[-60, -30, 0, 30, 60].map((bankDeg) => ({
    ...MARKING,
    path: bankDeg === 0 ? "M0 -36.5 L-2 -40.2 H2 Z M0 -36.5 V-40.2" : "M0 -36 V-40",
    rotationDeg: HORIZON_ROTATION_DEG + bankDeg,
  })),
];

const AIRCRAFT_FILL: Shape = { ...AIRCRAFT, color: COLORS.aircraftSymbol };
const FOREGROUND: Shape[] = [
  ...ROLL_SCALE,
  { ...AIRCRAFT, color: COLORS.screen, strokeWidth: 0.4 },
  AIRCRAFT_FILL,
];

/** Android uses only the alpha channel, in which the outline would close the aircraft's gaps. */
const MONOCHROME: Shape[] = [...ROLL_SCALE, AIRCRAFT_FILL];

const IMAGES = [
  { name: "icon", scale: 1, shapes: [...BACKGROUND, ...FOREGROUND] },
  { name: "splash", scale: 1, shapes: [...BACKGROUND, ...FOREGROUND], isCircular: true },
  { name: "adaptive-background", scale: ADAPTIVE_SCALE, shapes: BACKGROUND },
  { name: "adaptive-foreground", scale: ADAPTIVE_SCALE, shapes: FOREGROUND },
  { name: "adaptive-monochrome", scale: ADAPTIVE_SCALE, shapes: MONOCHROME },
];

function requireResult<Result>(result: Result | null, operationName: string): Result {
  if (result === null) {
    throw new Error(`CanvasKit ${operationName} returned null`);
  }
  return result;
}

function drawShape(canvasKit: CanvasKit, canvas: Canvas, shape: Shape) {
  const paint = new canvasKit.Paint();
  const color = canvasKit.parseColorString(shape.color);
  paint.setAntiAlias(true);
  paint.setColor(color);
  if (shape.strokeWidth) {
    paint.setStyle(canvasKit.PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
    paint.setStrokeCap(canvasKit.StrokeCap.Round);
    paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  }
  if (shape.gradientStops) {
    const colors = shape.gradientStops.map(([, stopColor]) =>
      canvasKit.parseColorString(stopColor)
    );
    const positions = shape.gradientStops.map(([y]) => (y + 100) / 200);
    const { Shader, TileMode } = canvasKit;
    paint.setShader(
      Shader.MakeLinearGradient([0, -100], [0, 100], colors, positions, TileMode.Clamp)
    );
  }
  const path = requireResult(canvasKit.Path.MakeFromSVGString(shape.path), "MakeFromSVGString");
  canvas.save();
  canvas.rotate(shape.rotationDeg ?? 0, 0, 0);
  if (shape.placement) {
    const { scale, offsetX, offsetY } = shape.placement;
    canvas.translate(offsetX, offsetY);
    canvas.scale(scale, scale);
    path.setFillType(canvasKit.FillType.EvenOdd);
  }
  canvas.drawPath(path, paint);
  canvas.restore();
}

async function writeImages() {
  const canvasKit = await initializeCanvasKit();
  for (const { name, scale, shapes, isCircular } of IMAGES) {
    const surface = requireResult(
      canvasKit.MakeSurface(IMAGE_SIZE_PX, IMAGE_SIZE_PX),
      "MakeSurface"
    );
    const canvas = surface.getCanvas();
    const pixelsPerUnit = (scale * IMAGE_SIZE_PX) / 100;
    canvas.translate(IMAGE_SIZE_PX / 2, IMAGE_SIZE_PX / 2);
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    if (isCircular) {
      const circle = canvasKit.RRectXY(canvasKit.LTRBRect(-50, -50, 50, 50), 50, 50);
      canvas.clipRRect(circle, canvasKit.ClipOp.Intersect, true);
    }
    for (const shape of shapes) {
      drawShape(canvasKit, canvas, shape);
    }
    const png = requireResult(surface.makeImageSnapshot().encodeToBytes(), "encodeToBytes");
    writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), png);
  }
}

writeImages();
