import { screen } from "@testing-library/react-native";
import { captureCanvas } from "@/__tests__/support/captureCanvas";
import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

/**
 * Renders the flight display with an engine module that emits `readings`. The result's
 * `emitReadings` changes them, or silences the module with null, and advances the time.
 */
export async function renderWithEngine({
  readings = {},
  aircraft = {},
  settings = {},
  ...appOptions
} = {}) {
  const engineModuleSource = createScriptedEngineSource(systemClock, () => readings);
  const app = await renderApp({
    storedData: {
      aircraftList: [createSampleAircraft(aircraft)],
      settings: { sensorSource: "module", ...settings },
    },
    engineModuleSource,
    ...appOptions,
  });

  function emitReadings(nextReadings, durationMs = 1000) {
    engineModuleSource.script = () => nextReadings;
    return advanceTime(durationMs);
  }

  return { ...app, emitReadings };
}

/** Swipes from the flight display and waits for the first drawn frame. */
export async function openEnginePanel() {
  await swipeLeft();
  await advanceTime(50);
}

export async function renderEnginePanel(options) {
  const app = await renderWithEngine(options);
  await openEnginePanel();
  return app;
}

/** Returns the area in points of the gauge with the accessibility label `label`. */
export function getGaugeRect(label) {
  const { left, top, width, height } = screen.getByLabelText(label).props.style;
  return { x: left, y: top, width, height };
}

/** Counts the pixels of exactly `color` in a gauge of the engine panel. */
export function countGaugePixels(label, color) {
  const { getColor } = captureCanvas("engine-canvas");
  const rect = getGaugeRect(label);
  let pixelCount = 0;
  for (let row = 0; row < rect.height; row += 1) {
    for (let column = 0; column < rect.width; column += 1) {
      pixelCount += getColor(rect.x + column, rect.y + row) === color ? 1 : 0;
    }
  }
  return pixelCount;
}
