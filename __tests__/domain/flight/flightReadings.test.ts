import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createFlightSample } from "@/dev/scriptedFlightSource";
import { createFlightMonitor, updateFlightMonitor } from "@/domain/flight/flightMonitor";
import { deriveFlightReadings } from "@/domain/flight/flightReadings";

/** Returns the readings after samples with `fields` have arrived at 0 ms and at `nowMs`. */
function deriveReadings(fields, { nowMs = 0, settings = {} } = {}) {
  const inputs = [0, nowMs].map((timeMs) => ({
    sample: createFlightSample(timeMs, fields),
    locationAccess: "granted",
    settings: { ...DEFAULT_SETTINGS, ...settings },
    nowMs: timeMs,
  }));
  return deriveFlightReadings(
    inputs.reduce(updateFlightMonitor, createFlightMonitor(0)),
    inputs[1]
  );
}

describe("GPS quality", () => {
  test.each([
    [4999, "good"],
    [5000, "stale"],
  ])("a fix of %d ms ago is %s", (nowMs, expectedQuality) => {
    expect(deriveReadings({ fixTimeMs: 0 }, { nowMs }).gpsQuality).toBe(expectedQuality);
  });

  test.each([
    [{ gpsAccuracyM: 50 }, "good"],
    [{ gpsAccuracyM: 50.1 }, "poor"],
    [{ gpsAccuracyM: null }, "poor"],
    [{ groundSpeedKt: null }, "poor"],
    [{ isGpsRejected: true }, "poor"],
    [{ fixTimeMs: null }, "none"],
  ])("a fix with %j is %s", (fields, expectedQuality) => {
    expect(deriveReadings(fields).gpsQuality).toBe(expectedQuality);
  });

  test.each([
    [50, true],
    [50.1, false],
  ])(
    "with a vertical accuracy of %d m the altitude is reliable: %s",
    (verticalAccuracyM, isReliable) => {
      expect(deriveReadings({ verticalAccuracyM }).isAltitudeReliable).toBe(isReliable);
    }
  );
});

describe("speed", () => {
  test.each([
    [2.9, 0],
    [3, 3],
  ])("%d kt reads %d", (groundSpeedKt, expectedKt) => {
    expect(deriveReadings({ groundSpeedKt }).groundSpeedKt).toBe(expectedKt);
  });

  test("gives guidance and standard-rate marks at 20 kt", () => {
    expect(deriveReadings({ groundSpeedKt: 20, trackDeg: 70 })).toMatchObject({
      isTrackReliable: true,
      standardRateBankDeg: expect.closeTo(3.1, 1),
    });
  });

  test.each([{ groundSpeedKt: 19.9 }, { gpsAccuracyM: 80 }, { fixTimeMs: null }])(
    "gives no guidance or standard-rate marks with %j",
    (fields) => {
      expect(deriveReadings(fields)).toMatchObject({
        isTrackReliable: false,
        standardRateBankDeg: null,
      });
    }
  );

  test("rounds the vertical speed to 10 fpm", () => {
    expect(deriveReadings({ verticalSpeedFpm: 516 }).verticalSpeedFpm).toBe(520);
  });
});

describe("attitude", () => {
  test.each([
    [0, 999, "aided"],
    [0, 1000, "failed"],
    [null, 999, "aligning"],
    [null, 1000, "failed"],
  ])(
    "with the last motion reading at %p ms, the status at %d ms is %s",
    (motionTimeMs, nowMs, expectedStatus) => {
      expect(deriveReadings({ motionTimeMs }, { nowMs }).attitudeStatus).toBe(expectedStatus);
    }
  );

  test.each([
    [{ rollDeg: -10.1 }, 60_000, "sustainedTurn"],
    [{ rollDeg: 10.1 }, 59_999, null],
    [{ rollDeg: 10 }, 60_000, null],
    [{ rollDeg: 25, source: "demo" }, 60_000, null],
    [{ attitudeStatus: "unaided" }, 0, "mayDrift"],
    [{ fixTimeMs: 0 }, 5000, "mayDrift"],
    [{ attitudeStatus: "unaided", mountFault: "checkLevel" }, 0, "checkLevel"],
    [{ attitudeStatus: "failed", mountFault: "checkLevel" }, 0, null],
  ])("%j after %d ms has the flag %s", (fields, nowMs, expectedFlag) => {
    expect(deriveReadings(fields, { nowMs }).attitudeFlag).toBe(expectedFlag);
  });
});

describe("flight path angle", () => {
  test("is present above 30 kt", () => {
    expect(deriveReadings({ flightPathDeg: 4, groundSpeedKt: 30.1 }).flightPathDeg).toBe(4);
  });

  test.each([
    { groundSpeedKt: 30 },
    { attitudeStatus: "unaided" },
    { mountFault: "checkLevel" },
    { gpsAccuracyM: 80 },
    { verticalAccuracyM: 80 },
    { isAltitudeRejected: true },
  ])("is null with %j", (fields) => {
    expect(deriveReadings({ flightPathDeg: 4, ...fields }).flightPathDeg).toBeNull();
  });
});

test.each([
  ["magnetic", 355],
  ["true", 5],
])("with 10° of east variation, true track 005° reads %s %d°", (trackReference, expectedDeg) => {
  const readings = deriveReadings(
    { trackDeg: 5, magneticVariationDeg: 10 },
    { settings: { trackReference } }
  );

  expect(readings.trackDeg).toBe(expectedDeg);
});
