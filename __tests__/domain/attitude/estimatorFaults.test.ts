import {
  getPeakAidedErrorDeg,
  getPeakErrorDeg,
  getStatusSequence,
  getTurningControls,
  isBetween,
  runFlight,
  TURNS,
} from "@/__tests__/domain/attitude/simulatedFlight";

import { addScaledVector, scaleVector } from "@/domain/attitude/vectorMath";
import { convertToRadians } from "@/utils/angles";

/** Applies the fault from startS to endS, and flies on until durationS. */
function runFault({ startS, endS = Number.POSITIVE_INFINITY, durationS }, injectFault) {
  return runFlight({
    ...TURNS,
    durationS,
    modifyFrame(frame) {
      if (isBetween(frame.imu.timeS, startS, endS)) {
        injectFault(frame);
      }
    },
  });
}

function changeFix(getChanges) {
  return (frame) => {
    frame.fix &&= { ...frame.fix, ...getChanges(frame.fix) };
  };
}

describe("GPS faults", () => {
  test.each([
    ["speed", (fix) => ({ speedMps: fix.speedMps + 20 })],
    ["track", (fix) => ({ trueTrackDeg: fix.trueTrackDeg + 40 })],
    ["altitude", (fix) => ({ altitudeM: fix.altitudeM + 300 })],
  ])("keeps its attitude through a 5 s jump in %s", (_field, getChanges) => {
    const results = runFault({ startS: 50, endS: 55, durationS: 70 }, changeFix(getChanges));

    expect(getPeakErrorDeg(results, 50)).toBeLessThan(1.5);
    expect(getStatusSequence(results, 62)).toEqual(["aided"]);
  });

  test("recovers from a jump that lasts 20 s", () => {
    const results = runFault(
      { startS: 40, endS: 60, durationS: 100 },
      changeFix((fix) => ({ trueTrackDeg: fix.trueTrackDeg + 90 }))
    );

    expect(getStatusSequence(results, 90)).toEqual(["aided"]);
    expect(getPeakErrorDeg(results, 90)).toBeLessThan(3);
  });

  test.each([
    ["repeat one velocity in a turn", () => ({ speedMps: 50, trueTrackDeg: 200 })],
    ["have an accuracy worse than 50 m", () => ({ horizontalAccuracyM: 80 })],
    ["have a speed but no track", () => ({ trueTrackDeg: null })],
    ["have a speed of NaN", () => ({ speedMps: Number.NaN })],
    ["have an infinite track", () => ({ trueTrackDeg: Number.POSITIVE_INFINITY })],
    ["are stamped 10 s in the past", (fix) => ({ timeS: fix.timeS - 10 })],
  ])("is unaided while fixes %s", (_name, getChanges) => {
    const results = runFault({ startS: 48, durationS: 60 }, changeFix(getChanges));

    expect(getStatusSequence(results, 53)).toEqual(["unaided"]);
    expect(getPeakErrorDeg(results, 48)).toBeLessThan(1.5);
  });

  test.each([null, Number.NaN])("is aided by fixes whose altitude is %s", (altitudeM) => {
    const results = runFault(
      { startS: 0, durationS: 60 },
      changeFix(() => ({ altitudeM }))
    );

    expect(getStatusSequence(results, 10)).toEqual(["aided"]);
    expect(getPeakErrorDeg(results, 20)).toBeLessThan(2);
  });
});

describe("motion sensor faults", () => {
  test.each([[[1, 0, 0]], [[0, -3, 0]], [[0, 0, 3]], [[5, 0, 0]]])(
    "is within 3° in 30 s of a gyro bias step of %j °/s",
    (stepDegPerS) => {
      const results = runFault({ startS: 40, durationS: 90 }, ({ imu }) => {
        imu.angularRateRadPerS = addScaledVector(
          imu.angularRateRadPerS,
          stepDegPerS,
          convertToRadians(1)
        );
      });

      expect(getStatusSequence(results, 70)).toEqual(["aided"]);
      expect(getPeakErrorDeg(results, 70)).toBeLessThan(3);
    }
  );

  test("fails within 10 s of a false 60° roll, and realigns automatically", () => {
    const results = runFault({ startS: 35, endS: 38, durationS: 80 }, ({ imu }) => {
      imu.angularRateRadPerS = addScaledVector(
        imu.angularRateRadPerS,
        [20, 0, 0],
        convertToRadians(1)
      );
    });

    expect(getStatusSequence(results, 35)).toEqual([
      "aided",
      "unaided",
      "failed",
      "aligning",
      "aided",
    ]);
    expect(getStatusSequence(results, 35, 45)).toContain("failed");
    expect(getPeakAidedErrorDeg(results, 38)).toBeLessThan(3);
  });

  test("leaves aided within 10 s of a turn that a weak gyro misses", () => {
    const results = runFault({ startS: 40, durationS: 55 }, ({ imu }) => {
      imu.angularRateRadPerS = scaleVector(imu.angularRateRadPerS, 0.3);
    });

    expect(getStatusSequence(results, 49)).not.toContain("aided");
  });

  test("is failed for as long as the gyro is stuck", () => {
    const results = runFault({ startS: 40, endS: 55, durationS: 90 }, ({ imu }) => {
      imu.angularRateRadPerS = [0.01, 0, 0.01];
    });

    expect(getStatusSequence(results, 41, 55)).toEqual(["failed"]);
    expect(getStatusSequence(results, 85)).toEqual(["aided"]);
    expect(getPeakAidedErrorDeg(results, 41)).toBeLessThan(3);
  });

  test("is unaided, and follows the gyro, while the accelerometer is stuck", () => {
    const results = runFault({ startS: 40, endS: 55, durationS: 70 }, ({ imu }) => {
      imu.specificForceMps2 = [0.5, -0.5, -10];
    });

    expect(getStatusSequence(results, 41, 55)).toEqual(["unaided"]);
    expect(getPeakErrorDeg(results, 40)).toBeLessThan(3);
  });

  test("keeps its attitude in a 2.9 g turn on an accelerometer that saturates at 2 g", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 80,
      getControls: (timeS) =>
        isBetween(timeS, 40, 60) ? { bankDeg: 70 } : getTurningControls(timeS),
      modifyFrame({ imu }) {
        imu.specificForceMps2 = imu.specificForceMps2.map((value) => Math.max(value, -19.6));
      },
    });

    expect(getStatusSequence(results, 40)).not.toContain("failed");
    expect(getPeakErrorDeg(results, 40)).toBeLessThan(3);
  });
});
