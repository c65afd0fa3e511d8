import { vec3 } from "gl-matrix";
import {
  getStatusSequence,
  isBetween,
  runFlight,
  TURNS,
} from "@/__tests__/domain/attitude/simulatedFlight";
import { createCasePlan } from "@/benchmarks/attitude/faultCases";
import {
  createFixFault,
  createReversedGyroAxis,
  createRotationDeg,
} from "@/benchmarks/attitude/faultModels";
import { addVectors, X_AXIS, Y_AXIS, Z_AXIS } from "@/domain/attitude/vectorMath";
import { calculateDownVector } from "@/domain/mount/mountRotation";
import { convertToDegrees, convertToRadians } from "@/utils/angles";

describe("a gyro axis with the wrong sign", () => {
  test.each([
    ["roll", X_AXIS],
    ["pitch", Y_AXIS],
    ["yaw", Z_AXIS],
  ])("fails in the first turn and stays failed, for the %s axis", (_name, axis) => {
    const results = runFlight({ ...TURNS, durationS: 70, ...createReversedGyroAxis(axis) });

    expect(getStatusSequence(results, 25)).toEqual(["failed"]);
  });

  test("stays failed after a gap in the motion samples", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 45,
      hasImu: (timeS) => !isBetween(timeS, 32, 35),
      ...createReversedGyroAxis(X_AXIS),
    });

    expect(getStatusSequence(results, 35)).toEqual(["failed"]);
  });

  test("is not concluded from a device that faces backward", () => {
    const results = runFlight({
      ...TURNS,
      durationS: 80,
      devicePose: createRotationDeg([0, 0, 180]),
    });

    expect(results.at(-1).status).toBe("aided");
  });

  test("is not concluded from fixes that mirror a turn after the gyro's sign has been confirmed", () => {
    let mirrorTrackDeg = 0;
    const results = runFlight({
      ...TURNS,
      durationS: 130,
      ...createFixFault(({ timeS, trueTrackDeg }) => {
        mirrorTrackDeg = timeS < 40 ? trueTrackDeg : mirrorTrackDeg;
        return isBetween(timeS, 40, 90) ? { trueTrackDeg: 2 * mirrorTrackDeg - trueTrackDeg } : {};
      }),
    });

    expect(results.at(-1).status).not.toBe("failed");
  });
});

describe("a resonance that aliases to a slow oscillation", () => {
  test.each([1, 2])("is never aided, with seed %d", (seed) => {
    const results = runFlight(createCasePlan("resonance-aliased", seed));

    expect(getStatusSequence(results, 20)).not.toContain("aided");
  });
});

describe("a correction", () => {
  test("moves the horizon by less than 1° a sample after a false roll of 12°", () => {
    const results = runFlight({
      airspeedMps: 50,
      durationS: 50,
      injectFault({ imu }) {
        if (isBetween(imu.timeS, 30, 32)) {
          imu.angularRateRadPerS = addVectors(imu.angularRateRadPerS, [convertToRadians(6), 0, 0]);
        }
      },
    }).filter(({ timeS }) => timeS >= 30);
    const stepsDeg = results
      .slice(1)
      .map((result, index) =>
        convertToDegrees(
          vec3.angle(calculateDownVector(result), calculateDownVector(results[index]))
        )
      );

    expect(Math.max(...stepsDeg)).toBeLessThan(1);
  });
});
