import fc from "fast-check";
import {
  getPeakAidedErrorDeg,
  getPeakErrorDeg,
  getStatusSequence,
  isBetween,
  runFlight,
  TURNS,
} from "@/__tests__/domain/attitude/simulatedFlight";
import { createCasePlan } from "@/benchmarks/attitude/faultCases";
import { createAttitudeEstimator } from "@/domain/attitude/attitudeEstimator";

describe("irregular samples", () => {
  test.each([
    ["a NaN rate", (imu) => ({ ...imu, angularRateRadPerS: [0, Number.NaN, 0] })],
    [
      "an infinite force",
      (imu) => ({ ...imu, specificForceMps2: [Number.POSITIVE_INFINITY, 0, 0] }),
    ],
    ["an impossible force", (imu) => ({ ...imu, specificForceMps2: [0, 0, 1e6] })],
    ["a NaN timestamp", (imu) => ({ ...imu, timeS: Number.NaN })],
    ["an earlier timestamp", (imu) => ({ ...imu, timeS: imu.timeS - 5 })],
  ])("drops a sample with %s", (_name, corruptSample) => {
    const results = runFlight({
      ...TURNS,
      durationS: 5,
      modifyFrame({ imu }, estimator) {
        if (imu.timeS > 2) {
          estimator.addImuSample(corruptSample(imu));
        }
      },
    });

    expect(results).toEqual(runFlight({ ...TURNS, durationS: 5 }));
  });

  test("withdraws its attitude after 1 s of invalid samples", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 12,
      modifyFrame({ imu }) {
        if (imu.timeS > 10) {
          imu.angularRateRadPerS = [Number.NaN, 0, 0];
        }
      },
    });

    expect(getStatusSequence(results, 11.1)).toEqual(["aligning"]);
  });

  test("bridges a gap of 0.3 s while rolling into a turn", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 60,
      hasImu: (timeS) => !isBetween(timeS, 45.5, 45.8),
    });

    expect(getStatusSequence(results, 45)).toEqual(["aided"]);
    expect(getPeakErrorDeg(results, 45)).toBeLessThan(2);
  });

  test("raises no flag on a thread that stalls for up to 0.55 s every few seconds", () => {
    const results = runFlight(createCasePlan("android-stalls", 1));

    expect(getStatusSequence(results, 20)).toEqual(["aided"]);
  });

  test("aligns again after a gap of 20 s, and never shows the earlier attitude", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 80,
      hasImu: (timeS) => !isBetween(timeS, 29, 49),
    });

    expect(getStatusSequence(results, 49)).toEqual(["aligning", "unaided", "aided"]);
    expect(getPeakAidedErrorDeg(results, 49)).toBeLessThan(3);
  });

  test("aligns again after the clock restarts", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 40,
      modifyFrame({ imu, fix }) {
        const offsetS = imu.timeS < 10 ? 1000 : 0;
        imu.timeS += offsetS;
        if (fix) {
          fix.timeS += offsetS;
        }
      },
    });

    expect(getStatusSequence(results, 11)).toEqual(["aligning", "unaided", "aided"]);
    expect(getPeakErrorDeg(results, 30)).toBeLessThan(3);
  });

  test("returns angles in range for any input", () => {
    const anyNumber = fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: -20, max: 50 }) },
      fc.double()
    );
    const anyVector = fc.tuple(anyNumber, anyNumber, anyNumber);
    const anyReading = fc.record({
      delayS: fc.oneof(fc.double({ min: -0.1, max: 0.9, noNaN: true }), fc.constant(0.3)),
      angularRateRadPerS: fc.oneof(anyVector, fc.constant([0, 0, 0])),
      specificForceMps2: fc.oneof(anyVector, fc.constantFrom([0, 0, -9.8], [0, 0, 0])),
      speedMps: anyNumber,
      trueTrackDeg: fc.option(anyNumber),
      altitudeM: fc.option(anyNumber),
      horizontalAccuracyM: anyNumber,
    });
    const restReading = {
      delayS: 0.3,
      angularRateRadPerS: [0, 0, 0],
      specificForceMps2: [0, 0, -9.8],
    };

    fc.assert(
      fc.property(fc.array(anyReading, { minLength: 20, maxLength: 40 }), (readings) => {
        const estimator = createAttitudeEstimator();
        let timeS = 0;
        for (const reading of [restReading, restReading, restReading, ...readings]) {
          timeS += reading.delayS;
          estimator.addGpsMeasurement({ ...reading, timeS });
          estimator.addImuSample({ ...reading, timeS });
          expect(Math.abs(estimator.getEstimate().rollDeg)).toBeLessThanOrEqual(180);
          expect(Math.abs(estimator.getEstimate().pitchDeg)).toBeLessThanOrEqual(90);
        }
      }),
      { seed: 1, numRuns: 100 }
    );
  });
});
