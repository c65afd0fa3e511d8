import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createFuelEntries } from "@/dev/sampleFuel";

export const TIME_LABEL = "Estimated time to reserve";

/**
 * Renders the flight display of a parked aircraft without engine data.
 * `fuel` changes the sample estimate of 72 L at 18 L/h; null stores no estimate.
 */
export async function renderWithFuel({ fuel = {}, aircraft = {}, settings = {}, ...options } = {}) {
  const sampleAircraft = createSampleAircraft(aircraft);
  const app = await renderApp({
    storedData: {
      aircraftList: [sampleAircraft],
      settings,
      rawEntries: fuel ? createFuelEntries(sampleAircraft, fuel) : {},
    },
    flight: { groundSpeedKt: 0 },
    ...options,
  });
  await advanceTime(1000);
  return app;
}

export async function renderFuelPage(options = {}) {
  const app = await renderWithFuel(options);
  await swipeLeft();
  return app;
}
