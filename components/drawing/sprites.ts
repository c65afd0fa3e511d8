import { FilterMode, MipmapMode, type SkImage, Skia } from "@shopify/react-native-skia";
import type { DrawingTools, Painter } from "@/components/drawing/drawingTools";
import { configurePaint } from "@/components/drawing/shapes";
import type { Point, Rect, Size } from "@/types/geometry";

export interface Sprite {
  image: SkImage;
  pixelRect: Rect;
  /** In canvas units. */
  size: Size;
}

/**
 * Rasterizes what `drawContent` draws around the origin. Rotating text is the use: Skia would
 * rasterize its glyphs again for every new angle.
 */
export function rasterizeSprite(
  tools: DrawingTools,
  size: Size,
  pixelsPerUnit: number,
  drawContent: (painter: Painter) => void
): Sprite {
  const width = Math.ceil(size.width * pixelsPerUnit);
  const height = Math.ceil(size.height * pixelsPerUnit);
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Skia.Surface.Make returned null for width ${width} and height ${height}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.translate(width / 2, height / 2);
  canvas.scale(width / size.width, height / size.height);
  drawContent({ ...tools, canvas });
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return { image, pixelRect: { x: 0, y: 0, width, height }, size };
}

export function drawSprite(painter: Painter, sprite: Sprite, center: Point, opacity: number): void {
  "worklet";
  const { image, pixelRect, size } = sprite;
  const rect = { x: center.x - size.width / 2, y: center.y - size.height / 2, ...size };
  const paint = configurePaint(painter, { color: "overlayText", opacity });
  painter.canvas.drawImageRectOptions(
    image,
    pixelRect,
    rect,
    FilterMode.Linear,
    MipmapMode.None,
    paint
  );
}
