import {
  FilterMode,
  MipmapMode,
  type SkImage,
  Skia,
  type SkPicture,
} from "@shopify/react-native-skia";
import { type DrawingTools, type Painter, recordPicture } from "@/components/drawing/drawingTools";
import type { Point, Rect } from "@/types/geometry";

/** Canvas units added around a sprite for the strokes that extend beyond its bounds. */
const SPRITE_MARGIN = 2;
/** Keeps a sprite sharp when it is resampled at an angle. */
const ROTATION_OVERSAMPLING = 1.5;

type DrawContent = (painter: Painter) => void;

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
function rasterizeSprite(
  tools: DrawingTools,
  bounds: Rect,
  pixelsPerUnit: number,
  drawContent: DrawContent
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

/** Creates the parts of a canvas that no sample changes. */
export interface ArtworkBuilder {
  /** For lines, rectangles and upright text, which Skia replays cheaply. */
  record: (drawContent: DrawContent) => SkPicture;
  /** For concave paths, which Skia would tessellate in each frame, and for parts that fade. */
  rasterize: (bounds: Rect, drawContent: DrawContent) => Sprite;
  rasterizeRotating: (bounds: Rect, drawContent: DrawContent) => Sprite;
  /** Every sprite rasterized so far, for `useSpriteDisposal`. */
  sprites: readonly Sprite[];
}

export function createArtworkBuilder(tools: DrawingTools, pixelsPerUnit: number): ArtworkBuilder {
  const sprites: Sprite[] = [];
  function addSprite(bounds: Rect, oversampling: number, drawContent: DrawContent): Sprite {
    const sprite = rasterizeSprite(tools, bounds, pixelsPerUnit * oversampling, drawContent);
    sprites.push(sprite);
    return sprite;
  }
  return {
    record: (drawContent) => recordPicture(tools, drawContent),
    rasterize: (bounds, drawContent) => addSprite(bounds, 1, drawContent),
    rasterizeRotating: (bounds, drawContent) =>
      addSprite(bounds, ROTATION_OVERSAMPLING, drawContent),
    sprites,
  };
}

function drawImage(painter: Painter, sprite: Sprite, rect: Rect, opacity: number) {
  "worklet";
  if (opacity <= 0) {
    return;
  }
  if (opacity < 1) {
    painter.fadePaint.setAlphaf(opacity);
  }
  painter.canvas.drawImageRectOptions(
    sprite.image,
    sprite.pixelRect,
    rect,
    FilterMode.Linear,
    MipmapMode.None,
    opacity < 1 ? painter.fadePaint : null
  );
}

export function drawSprite(painter: Painter, sprite: Sprite): void {
  "worklet";
  drawImage(painter, sprite, sprite.rect, 1);
}

/** Draws `sprite` with the origin of its content at `origin`. */
export function drawSpriteAt(painter: Painter, sprite: Sprite, origin: Point, opacity = 1): void {
  "worklet";
  const { x, y, width, height } = sprite.rect;
  drawImage(painter, sprite, { x: x + origin.x, y: y + origin.y, width, height }, opacity);
}
