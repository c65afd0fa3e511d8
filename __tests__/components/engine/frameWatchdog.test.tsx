import { openEnginePanel, renderWithEngine } from "@/__tests__/components/engine/renderEngine";
import { captureCanvas } from "@/__tests__/support/captureCanvas";
import { advanceTime, PHONE_SIZE, TABLET_SIZE } from "@/__tests__/support/renderApp";
import { PALETTES } from "@/constants/palettes";
import { ENGINE_DATA_TIMEOUT_MS } from "@/domain/engine/readings";

const { normalBand, overlayNormalBand, warningBand, warningFill } = PALETTES.dark;

/** Stops the samples and the store's timeout, as a blocked JavaScript thread does. */
async function blockEngineTelemetry(app, durationMs) {
  const startTimer = globalThis.setTimeout;
  const timerSpy = jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback, delayMs) =>
      delayMs === ENGINE_DATA_TIMEOUT_MS ? undefined : startTimer(callback, delayMs)
    );
  await advanceTime(100);
  timerSpy.mockRestore();
  await app.emitReadings(null, durationMs);
}

function hasColor(testId, color, size = PHONE_SIZE) {
  return captureCanvas(testId, size).findColorBounds(color) !== null;
}

async function renderBlockedPanel(durationMs, options) {
  const app = await renderWithEngine(options);
  await openEnginePanel();
  await blockEngineTelemetry(app, durationMs);
  return app;
}

test("the panel keeps its values for 2.8 s without a frame", async () => {
  await renderBlockedPanel(2800);
  expect(hasColor("engine-canvas", normalBand)).toBe(true);
});

test("the panel removes every value after 3 s without a frame", async () => {
  await renderBlockedPanel(3200);
  expect(hasColor("engine-canvas", normalBand)).toBe(false);
});

test("an expired panel keeps the tag of a warning", async () => {
  await renderBlockedPanel(3200, { readings: { oilPress: 5 } });
  expect(hasColor("engine-canvas", warningBand)).toBe(true);
  expect(hasColor("engine-canvas", warningFill)).toBe(true);
});

test("the next frame restores the values", async () => {
  const app = await renderBlockedPanel(3200);
  await app.emitReadings({}, 200);
  expect(hasColor("engine-canvas", normalBand)).toBe(true);
});

test.each(["engine-card-canvas", "fuel-card-canvas"])(
  "%s removes every value after 3 s without a frame",
  async (testId) => {
    const app = await renderWithEngine({ windowSize: TABLET_SIZE });
    await advanceTime(200);
    expect(hasColor(testId, overlayNormalBand)).toBe(true);
    await blockEngineTelemetry(app, 3200);
    expect(hasColor(testId, overlayNormalBand)).toBe(false);
  }
);
