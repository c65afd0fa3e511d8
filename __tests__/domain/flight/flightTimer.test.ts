import {
  getFlightTimeS,
  INITIAL_FLIGHT_TIMER,
  isTimerRunning,
  updateFlightTimer,
} from "@/domain/flight/flightTimer";

/** Applies `[epochMs, speedKt]` pairs in order. */
function applySpeeds(initialTimer, ...speeds) {
  return speeds.reduce(
    (timer, [epochMs, speedKt]) => updateFlightTimer(timer, speedKt, epochMs),
    initialTimer
  );
}

const RUNNING_TIMER = applySpeeds(INITIAL_FLIGHT_TIMER, [0, 60], [5000, 60]);
const STOPPED_TIMER = applySpeeds(RUNNING_TIMER, [65_000, 5], [95_000, 5]);

test("has no time before the first take-off", () => {
  expect(getFlightTimeS(INITIAL_FLIGHT_TIMER, 60_000)).toBeNull();
});

test.each([
  [30.1, 5000, true],
  [30.1, 4999, false],
  [30, 60_000, false],
])("on the ground, %d kt for %d ms leaves it running: %s", (speedKt, durationMs, isRunning) => {
  expect(
    isTimerRunning(applySpeeds(INITIAL_FLIGHT_TIMER, [0, speedKt], [durationMs, speedKt]))
  ).toBe(isRunning);
});

test.each([
  [9.9, 30_000, false],
  [9.9, 29_999, true],
  [10, 60_000, true],
])("in flight, %d kt for %d ms leaves it running: %s", (speedKt, durationMs, isRunning) => {
  expect(
    isTimerRunning(applySpeeds(RUNNING_TIMER, [10_000, speedKt], [10_000 + durationMs, speedKt]))
  ).toBe(isRunning);
});

test("restarts the take-off delay when the speed drops", () => {
  expect(
    isTimerRunning(applySpeeds(INITIAL_FLIGHT_TIMER, [0, 40], [3000, 20], [4000, 40], [6000, 40]))
  ).toBe(false);
});

test("keeps counting without GPS", () => {
  const timer = applySpeeds(RUNNING_TIMER, [10_000, null], [605_000, null]);

  expect(getFlightTimeS(timer, 605_000)).toBe(600);
});

test("does not count a gap between two fixes on the ground", () => {
  const timer = applySpeeds(RUNNING_TIMER, [65_000, 5], [70_000, null], [9_000_000, 0]);

  expect(getFlightTimeS(timer, 9_000_000)).toBe(90);
});

test("holds the last flight's time after landing", () => {
  expect(getFlightTimeS(STOPPED_TIMER, 1_000_000)).toBe(90);
});

test("restarts from zero at the next take-off", () => {
  const timer = applySpeeds(STOPPED_TIMER, [200_000, 50], [205_000, 50]);

  expect(getFlightTimeS(timer, 207_000)).toBe(2);
});
