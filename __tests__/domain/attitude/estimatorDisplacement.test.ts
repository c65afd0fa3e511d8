import {
  changeAxesAt,
  getPeakErrorDeg,
  getStatusSequence,
  runFlight,
  TURNS,
} from "@/__tests__/domain/attitude/simulatedFlight";
import { createCasePlan } from "@/benchmarks/attitude/faultCases";
import { createRotationDeg } from "@/benchmarks/attitude/faultModels";
import { calculatePulse } from "@/benchmarks/attitude/randomFlights";
import { scaleVector } from "@/domain/attitude/vectorMath";

/** Turns the device to `poseDeg` in the 1.5 s after `startS`, and back in those after `endS`. */
function moveDevice(poseDeg, startS, endS = Number.POSITIVE_INFINITY) {
  return {
    ...TURNS,
    reference: "aircraftAttitude",
    getDevicePose: (timeS) =>
      createRotationDeg(scaleVector(poseDeg, calculatePulse(timeS, startS, endS, 1.5))),
  };
}

describe.each([
  ["lifted and turned", [-30, -25, 40]],
  ["tilted back by 15°", [0, -15, 0]],
  ["turned about the vertical", [0, 0, 45]],
])("a device that is %s from 40 s to 52 s", (_name, poseDeg) => {
  let results = [];
  beforeAll(() => {
    results = runFlight({ ...moveDevice(poseDeg, 40, 52), durationS: 60 });
  });

  test("is flagged while it is off the mount", () => {
    expect(getStatusSequence(results, 41.5, 52)).toEqual(["unaided"]);
  });

  test("is aided within 1 s of its return", () => {
    expect(getStatusSequence(results, 54.5)).toEqual(["aided"]);
  });

  test("is accurate immediately after its return", () => {
    expect(getPeakErrorDeg(results, 53.5)).toBeLessThan(2);
  });
});

describe("a device that stays in a new pose", () => {
  test("stays flagged while it is tilted", () => {
    const results = runFlight({ ...moveDevice([0, -20, 0], 20), durationS: 70 });

    expect(getStatusSequence(results, 22)).toEqual(["unaided"]);
  });

  test("is flagged once it has been rolled for longer than a yoke", () => {
    const results = runFlight({ ...moveDevice([30, 0, 0], 20), durationS: 35 });

    expect(getStatusSequence(results, 26)).toEqual(["unaided"]);
  });

  test("is aided again after levelling", () => {
    const results = runFlight({
      ...moveDevice([0, -20, 0], 20),
      durationS: 50,
      modifyFrame: changeAxesAt(35, createRotationDeg([0, -20, 0])),
    });

    expect(getStatusSequence(results, 35.5)).toEqual(["aided"]);
  });

  test("is aided again 20 s after a swivel toward the pilot", () => {
    const results = runFlight({ ...moveDevice([0, 0, 30], 35), durationS: 70 });

    expect(getStatusSequence(results, 60)).toEqual(["aided"]);
  });
});

describe("a device that stays on its mount", () => {
  test.each([
    ["yoke", 70],
    ["forward-slip", 125],
    ["taildragger", 170],
  ])("raises no flag in the %s case", (caseName, durationS) => {
    const results = runFlight({ ...createCasePlan(caseName, 1), durationS });

    expect(getStatusSequence(results, 20)).toEqual(["aided"]);
  });
});
