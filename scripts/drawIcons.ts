import { writeFileSync } from "node:fs";
import { join } from "node:path";
import initializeCanvasKit, { type Canvas, type CanvasKit } from "canvaskit-wasm";
import { PALETTES } from "@/constants/palettes";

/** An SVG path in a square from -50 to 50 on both axes, with y down. Filled unless it has a stroke. */
interface Shape {
  path: string;
  color: string;
  strokeWidth?: number;
  rotationDeg?: number;
  /** Fades from `color` at y = 0 to this colour at this y. */
  gradientEnd?: { color: string; y: number };
}

const OUTPUT_DIRECTORY = "assets/images";
const IMAGE_SIZE_PX = 1024;
/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 72 / 108;
const HORIZON_ROTATION_DEG = -15;
const COLORS = PALETTES.dark;
const MARKING = { color: COLORS.overlayText, strokeWidth: 2.2, rotationDeg: HORIZON_ROTATION_DEG };
const WINGS_PATH = "M0 6 L-35 25 H-11 Z M0 6 L35 25 H11 Z";

const BACKGROUND: Shape[] = [
  {
    path: "M-150 6 H150 V-150 H-150 Z",
    color: PALETTES.day.skyHorizon,
    gradientEnd: { color: COLORS.skyZenith, y: -56 },
    rotationDeg: HORIZON_ROTATION_DEG,
  },
  {
    path: "M-150 6 H150 V150 H-150 Z",
    color: PALETTES.day.groundHorizon,
    gradientEnd: { color: COLORS.groundNadir, y: 64 },
    rotationDeg: HORIZON_ROTATION_DEG,
  },
  { ...MARKING, path: "M-150 6 H150", strokeWidth: 1.8 },
];

const FOREGROUND: Shape[] = [
  // Roll arc, its ticks and its pointer.
  { ...MARKING, path: "M-29.44 -17 A34 34 0 0 1 29.44 -17" },
  ...[-60, -30, 0, 30, 60].map((bankDeg) => ({
    ...MARKING,
    path: bankDeg === 0 ? "M0 -34.5 L-2.2 -38.5 H2.2 Z M0 -34.5 V-38.5" : "M0 -34 V-38",
    rotationDeg: HORIZON_ROTATION_DEG + bankDeg,
  })),
  { path: "M0 -31 l4.5 7.5 h-9 Z", color: COLORS.aircraftSymbol },
  // Pitch ladder.
  { ...MARKING, path: "M-6 -4 H6 M-12 -14 H12" },
  // Aircraft symbol.
  { path: WINGS_PATH, color: COLORS.screen, strokeWidth: 2.6 },
  { path: WINGS_PATH, color: COLORS.aircraftSymbol },
  { path: "M0 6 L-18 25 H-11 Z M0 6 L18 25 H11 Z", color: COLORS.aircraftSymbolShade },
];

/** Android uses only the alpha channel, in which a full horizon would merge with the wings. */
const MONOCHROME: Shape[] = [...FOREGROUND, { ...MARKING, path: "M-38 -2 H-21 M21 -2 H38" }];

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
  if (shape.gradientEnd) {
    const colors = [color, canvasKit.parseColorString(shape.gradientEnd.color)];
    const endPoint = [0, shape.gradientEnd.y];
    paint.setShader(
      canvasKit.Shader.MakeLinearGradient([0, 0], endPoint, colors, null, canvasKit.TileMode.Clamp)
    );
  }
  const path = requireResult(canvasKit.Path.MakeFromSVGString(shape.path), "MakeFromSVGString");
  canvas.save();
  canvas.rotate(shape.rotationDeg ?? 0, 0, 0);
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
