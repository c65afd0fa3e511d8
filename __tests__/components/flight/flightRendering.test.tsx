import { Skia } from "@shopify/react-native-skia";
import { act, screen } from "@testing-library/react-native";
import { getCanvasPicture } from "@/__tests__/support/captureCanvas";
import { tapTargets } from "@/__tests__/support/gestures";
import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";

function getManoeuvreFields(timeMs) {
  return {
    rollDeg: 8 * Math.sin(timeMs / 700),
    altitudeFt: 3000 + timeMs / 100,
    groundSpeedKt: 80 + timeMs / 1000,
  };
}

test("600 samples with unchanged status redraw the canvas without a React commit", async () => {
  const app = await renderApp();
  const pictures = new Set();
  app.onCommit.mockClear();

  for (let sampleIndex = 0; sampleIndex < 600; sampleIndex += 1) {
    await act(async () => app.flightSource.emitSample(getManoeuvreFields(sampleIndex * 16)));
    pictures.add(getCanvasPicture("flight-canvas"));
  }

  expect(pictures.size).toBe(600);
  expect(app.onCommit).not.toHaveBeenCalled();
});

test("commits the accessibility values and the clock once a second", async () => {
  const app = await renderApp();
  app.flightSource.script = getManoeuvreFields;
  await advanceTime(1000);
  app.onCommit.mockClear();

  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 100) {
    await advanceTime(100);
  }

  expect(app.onCommit).toHaveBeenCalledTimes(3);
});

test("does not redraw while Settings is open for 10 s", async () => {
  const app = await renderApp();
  app.flightSource.script = getManoeuvreFields;
  await swipeLeft(2);
  await advanceTime(0);
  const pictureBefore = getCanvasPicture("flight-canvas");

  await advanceTime(10_000);

  expect(getCanvasPicture("flight-canvas") === pictureBefore).toBe(true);
});

describe("sprites", () => {
  afterEach(() => jest.restoreAllMocks());

  test("are not rasterized again when a banner opens", async () => {
    const app = await renderApp();
    const createSurface = jest.spyOn(Skia.Surface, "Make");

    await act(async () => app.flightSource.setLocationAccess("denied"));

    expect(screen.getByText("Location is not allowed")).toBeOnTheScreen();
    expect(createSurface).not.toHaveBeenCalled();
  });

  test("are not rasterized again when the speed unit changes", async () => {
    await renderApp();
    const createSurface = jest.spyOn(Skia.Surface, "Make");

    await tapTargets("Groundspeed");

    expect(createSurface).not.toHaveBeenCalled();
  });

  test("are disposed when a theme change replaces them", async () => {
    await renderApp();
    const drawImage = jest.spyOn(globalThis.CanvasKit.Canvas.prototype, "drawImageRectOptions");
    await advanceTime(100);
    const replacedImages = drawImage.mock.calls.map(([image]) => image);

    await tapTargets("Display theme", "Night");
    await advanceTime(100);

    expect(new Set(replacedImages.map((image) => image.isDeleted()))).toEqual(new Set([true]));
    expect(screen.getByText("GPS OK")).toBeOnTheScreen();
  });
});
