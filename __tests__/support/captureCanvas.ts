import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { PHONE_SIZE } from "@/__tests__/support/renderApp";

/** Returns the picture that the `InstrumentCanvas` with `testId` currently shows. */
export function getCanvasPicture(testId) {
  const canvas = screen.getByTestId(testId, { includeHiddenElements: true });
  return canvas.queryAll(({ type }) => type === "skPicture")[0].props.picture.get();
}

/** Rasterizes a canvas of the rendered app at one pixel per point. */
export function captureCanvas(testId, { width, height } = PHONE_SIZE) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().drawPicture(getCanvasPicture(testId));
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const bytes = Buffer.from(surface.getCanvas().readPixels(0, 0, imageInfo));
  surface.dispose();

  /** Returns the colour at a point, as #RRGGBB. */
  function getColor(x, y) {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return `#${bytes.toString("hex", offset, offset + 3).toUpperCase()}`;
  }

  /** Returns the bounds of the pixels of exactly `color` inside `region`, or null without any. */
  function findColorBounds(color, region = { x: 0, y: 0, width, height }) {
    let bounds = null;
    for (let y = Math.floor(region.y); y < region.y + region.height; y += 1) {
      for (let x = Math.floor(region.x); x < region.x + region.width; x += 1) {
        if (getColor(x, y) === color) {
          bounds = {
            left: Math.min(bounds?.left ?? x, x),
            right: Math.max(bounds?.right ?? 0, x + 1),
            top: bounds?.top ?? y,
            bottom: y + 1,
          };
        }
      }
    }
    return bounds;
  }

  return { bytes, getColor, findColorBounds };
}

/** Returns each string that any canvas draws while `runAction` runs. */
export async function collectDrawnTexts(runAction) {
  const drawTextSpy = jest.spyOn(globalThis.CanvasKit.Canvas.prototype, "drawText");
  await runAction();
  const drawnTexts = drawTextSpy.mock.calls.map(([text]) => text);
  drawTextSpy.mockRestore();
  return drawnTexts;
}
