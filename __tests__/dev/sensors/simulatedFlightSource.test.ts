import { createManualLifecycle } from "@/dev/manualLifecycle";
import { getCruiseLoopCondition } from "@/dev/sensors/flightProfiles";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import type { FlightSample } from "@/types/flight";
import { systemClock } from "@/utils/systemClock";

function subscribeToSource() {
  const lifecycle = createManualLifecycle();
  const samples: FlightSample[] = [];
  const unsubscribe = createSimulatedFlightSource({ clock: systemClock, lifecycle }).subscribe({
    onSample: (sample) => samples.push(sample),
    onLocationAccess: jest.fn(),
  });
  return { samples, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the estimated attitude follows a whole cruise loop within 2°, in real time", async () => {
  const startMs = systemClock.getMonotonicMs();
  const { samples } = subscribeToSource();
  await jest.advanceTimersByTimeAsync(0);

  jest.advanceTimersByTime(210_000);

  const errorsDeg = samples.map(({ time, rollDeg, pitchDeg }) => {
    const expected = getCruiseLoopCondition((time - startMs) / 1000);
    return Math.hypot(rollDeg - expected.rollDeg, pitchDeg - expected.pitchDeg);
  });
  expect(Math.max(...errorsDeg)).toBeLessThan(2);
  expect(samples.at(-1).attitudeStatus).toBe("aided");
});

test("stops its timer when unsubscribed", async () => {
  const { unsubscribe } = subscribeToSource();
  await jest.advanceTimersByTimeAsync(100);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
