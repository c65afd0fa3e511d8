import { FilterMode, MipmapMode, type SkImage, Skia } from "@shopify/react-native-skia";
import type { DrawingTools, Painter } from "@/components/drawing/drawingTools";
import { configurePaint } from "@/components/drawing/shapes";
import type { Rect } from "@/types/geometry";

/** Canvas units added around a sprite for the strokes that straddle its bounds. */
const SPRITE_MARGIN = 2;

export interface Sprite {
  image: SkImage;
  pixelRect: Rect;
  /** Where the image is drawn, in canvas units. */
  rect: Rect;
}

/**
 * Rasterizes what `drawContent` draws inside `bounds`, so that a frame needs one call for it.
 * The sprite's edges lie on the pixel grid, which keeps it as sharp as direct drawing.
 */
export function rasterizeSprite(
  tools: DrawingTools,
  bounds: Rect,
  pixelsPerUnit: number,
  drawContent: (painter: Painter) => void
): Sprite {
  const left = Math.floor((bounds.x - SPRITE_MARGIN) * pixelsPerUnit);
  const top = Math.floor((bounds.y - SPRITE_MARGIN) * pixelsPerUnit);
  const width = Math.ceil((bounds.x + bounds.width + SPRITE_MARGIN) * pixelsPerUnit) - left;
  const height = Math.ceil((bounds.y + bounds.height + SPRITE_MARGIN) * pixelsPerUnit) - top;
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Skia.Surface.Make returned null for width ${width} and height ${height}`);
  }
  const canvas = surface.getCanvas();
  canvas.translate(-left, -top);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  drawContent({ ...tools, canvas });
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return {
    image,
    pixelRect: { x: 0, y: 0, width, height },
    rect: {
      x: left / pixelsPerUnit,
      y: top / pixelsPerUnit,
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    },
  };
}

export function drawSprite(
  painter: Painter,
  { image, pixelRect, rect }: Sprite,
  opacity?: number
): void {
  "worklet";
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
