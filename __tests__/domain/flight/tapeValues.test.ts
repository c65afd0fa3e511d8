import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createFlightSample } from "@/dev/scriptedFlightSource";
import { createFlightMonitor, updateFlightMonitor } from "@/domain/flight/flightMonitor";
import { deriveFlightReadings } from "@/domain/flight/flightReadings";
import { normalizeBearing, normalizeSignedAngle } from "@/utils/angles";

const STEP_MS = 100;
const FIX_LATENCY_MS = 500;

/** A climbing, accelerating standard-rate turn that crosses north at 5.5 s. */
function getTrueValues(timeMs) {
  const timeS = timeMs / 1000;
  return {
    groundSpeedKt: 90 + timeS,
    trackDeg: normalizeBearing(343.5 + 3 * timeS),
    altitudeFt: 3000 + 10 * timeS,
  };
}

/** Returns the readings of each step for 10 s, with a late fix every second. */
function deriveTurnReadings(getFields = (_timeMs) => ({})) {
  let monitor = createFlightMonitor(0);
  return Array.from({ length: 10_000 / STEP_MS + 1 }, (_, index) => {
    const nowMs = index * STEP_MS;
    const fields = { fixTimeMs: Math.floor(nowMs / 1000) * 1000, ...getFields(nowMs) };
    const sample = createFlightSample(nowMs, {
      ...getTrueValues(fields.fixTimeMs - FIX_LATENCY_MS),
      currentValues: getTrueValues(nowMs),
      ...fields,
    });
    const input = { sample, locationAccess: "granted", settings: DEFAULT_SETTINGS, nowMs };
    monitor = updateFlightMonitor(monitor, input);
    return deriveFlightReadings(monitor, input);
  });
}

function listTrackStepsDeg(readings) {
  return readings
    .slice(1)
    .map(({ trackDeg }, index) => normalizeSignedAngle(trackDeg - readings[index].trackDeg));
}

test("shows the estimator's current values while it has them", () => {
  expect(deriveTurnReadings().at(-1)).toMatchObject(getTrueValues(10_000));
});

test("shows interpolated fixes, 1.5 s late, once the estimator has no values", () => {
  const readings = deriveTurnReadings((timeMs) => (timeMs >= 5300 ? { currentValues: null } : {}));

  expect(readings.at(-1)).toMatchObject(getTrueValues(8500));
});

test.each([
  ["to", (timeMs) => timeMs >= 5300],
  ["from", (timeMs) => timeMs < 5300],
])(
  "moves the track smoothly and forwards in the change %s plain fixes",
  (_direction, isUnaided) => {
    const readings = deriveTurnReadings((timeMs) =>
      isUnaided(timeMs) ? { currentValues: null } : {}
    );

    const stepsDeg = listTrackStepsDeg(readings);
    expect(Math.min(...stepsDeg)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...stepsDeg)).toBeLessThan(0.61);
  }
);

test("keeps the last estimate when the fixes stop, and not the older fix", () => {
  const readings = deriveTurnReadings((timeMs) => ({
    ...(timeMs > 2000 && { fixTimeMs: 2000 }),
    ...(timeMs > 5000 && { currentValues: null }),
  }));

  expect(readings.at(-1)).toMatchObject({ gpsQuality: "stale", ...getTrueValues(5000) });
});

test("does not blend a stale value into the first valid one", () => {
  const readings = deriveTurnReadings((timeMs) =>
    timeMs < 10_000 ? { fixTimeMs: 0, currentValues: null } : {}
  );

  expect(readings.at(-1)).toMatchObject({ gpsQuality: "good", ...getTrueValues(10_000) });
});

test("does not blend a rejected altitude into the first reliable one", () => {
  const readings = deriveTurnReadings((timeMs) =>
    timeMs < 10_000 ? { altitudeFt: 1400, isAltitudeRejected: true } : {}
  );

  expect(readings.at(-1)).toMatchObject({ isAltitudeReliable: true, altitudeFt: 3100 });
});

test("shows no speed for a fix without one, although the estimator still has a value", () => {
  const readings = deriveTurnReadings((timeMs) => (timeMs >= 9000 ? { groundSpeedKt: null } : {}));

  expect(readings.at(-1).groundSpeedKt).toBeNull();
});

test.each([
  [1000, 500],
  [2000, 1200],
  [-2000, -1200],
])(
  "with the estimator at %d fpm, a 3 s slope of 500 fpm reads %d fpm",
  (currentFpm, expectedFpm) => {
    const readings = deriveTurnReadings((timeMs) => ({
      verticalSpeedFpm: 500,
      currentValues: { ...getTrueValues(timeMs), verticalSpeedFpm: currentFpm },
    }));

    expect(readings.at(-1).verticalSpeedFpm).toBe(expectedFpm);
  }
);
