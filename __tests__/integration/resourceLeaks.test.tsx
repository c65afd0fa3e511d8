import { act, fireEvent, screen } from "@testing-library/react-native";
import { tapTargets } from "@/__tests__/support/gestures";
import { advanceTime, renderApp, swipeLeft, swipeRight } from "@/__tests__/support/renderApp";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

/** Runs the one-off work that renders have queued, so that only persistent timers are counted. */
async function countPersistentTimers() {
  await advanceTime(2000);
  await advanceTime(50);
  return jest.getTimerCount();
}

test("100 cycles of demo, background and page changes leak no subscription or timer", async () => {
  const engineModuleSource = createScriptedEngineSource(systemClock, () => null);
  const app = await renderApp({
    engineModuleSource,
    flight: { groundSpeedKt: 0 },
    storedData: { settings: { sensorSource: "module" } },
  });
  const initialTimerCount = await countPersistentTimers();
  const initialListenerCount = app.lifecycle.listeners.size;

  for (let cycleIndex = 0; cycleIndex < 100; cycleIndex += 1) {
    await swipeLeft();
    await fireEvent.press(screen.getByLabelText(/demo/i));
    await act(async () => app.lifecycle.setState("background"));
    await act(async () => app.lifecycle.setState("active"));
    await swipeRight();
    await tapTargets("DEMO");
    await fireEvent.press(screen.getByLabelText("Exit demo"));
  }

  expect({
    timers: await countPersistentTimers(),
    flight: app.flightSource.listeners.size,
    engine: engineModuleSource.listeners.size,
    lifecycle: app.lifecycle.listeners.size,
    wakeLocks: app.wakeLocks.size,
  }).toEqual({
    timers: initialTimerCount,
    flight: 1,
    engine: 1,
    lifecycle: initialListenerCount,
    wakeLocks: 1,
  });
});
