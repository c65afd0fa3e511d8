import { GRAVITY, matchVector } from "@/__tests__/support/sensorFixtures";
import { rotateVector } from "@/domain/attitude/vectorMath";
import { createMountMonitor } from "@/domain/mount/mountMonitor";
import { createMotionPipeline } from "@/sources/device/motionPipeline";

const NO_OFFSET = { pitchDeg: 0, rollDeg: 0 };
const RECLINED_OFFSET = { pitchDeg: -30, rollDeg: 0 };
const RECLINED_FORCE = [-GRAVITY / 2, 0, (-GRAVITY * Math.sqrt(3)) / 2];
const MEASUREMENT = { speedMps: 46, trueTrackDeg: 70, altitudeM: 900, horizontalAccuracyM: 5 };

function createReading(overrides) {
  return {
    timeS: 100,
    angularRateRadPerS: [0, 0, 0],
    specificForceMps2: RECLINED_FORCE,
    screenRotationDeg: 90,
    ...overrides,
  };
}

function createPipeline({ offset = NO_OFFSET, estimate = {} } = {}) {
  const estimator = {
    addImuSample: jest.fn(),
    addGpsMeasurement: jest.fn(),
    rotateBodyAxes: jest.fn(),
    getEstimate: () => ({
      status: "unaided",
      pitchDeg: 0,
      rollDeg: 0,
      velocity: null,
      ...estimate,
    }),
  };
  const mount = createMountMonitor();
  mount.setOffset(offset);
  return { estimator, mount, pipeline: createMotionPipeline(estimator, mount) };
}

function addReadingsUntil(pipeline, endMs, overrides = {}) {
  for (let nowMs = 0; nowMs <= endMs; nowMs += 20) {
    pipeline.addReading(createReading({ timeS: nowMs / 1000, ...overrides }), nowMs);
  }
}

test("passes readings to the estimator in aircraft axes", () => {
  const { pipeline, estimator } = createPipeline({ offset: RECLINED_OFFSET });

  pipeline.addReading(createReading(), 0);

  const [sample] = estimator.addImuSample.mock.lastCall;
  expect(sample.specificForceMps2).toEqual(matchVector([0, 0, -GRAVITY]));
});

test.each([
  ["drops a repeated reading", [100, 100, 100.02], [100, 100.02]],
  ["resumes after the sensor clock steps backwards", [100, 5, 5.02], [100, 5.02]],
])("%s", (_title, timesS, expected) => {
  const { pipeline, estimator } = createPipeline();

  for (const timeS of timesS) {
    pipeline.addReading(createReading({ timeS }), 0);
  }

  expect(estimator.addImuSample.mock.calls.map(([sample]) => sample.timeS)).toEqual(expected);
});

test("stamps a fix with its delivery time on the sensor clock", () => {
  const { pipeline, estimator } = createPipeline();
  pipeline.addReading(createReading({ timeS: 100 }), 7000);

  pipeline.addGpsMeasurement(MEASUREMENT, 7250);

  expect(estimator.addGpsMeasurement).toHaveBeenCalledWith({ ...MEASUREMENT, timeS: 100.25 });
});

test("withholds a fix from the estimator when motion has been silent for 1 s", () => {
  const { pipeline, estimator } = createPipeline();
  pipeline.addReading(createReading(), 0);

  pipeline.addGpsMeasurement(MEASUREMENT, 1000);

  expect(estimator.addGpsMeasurement).not.toHaveBeenCalled();
});

test.each([
  ["an accurate fix", 5, false, "fast"],
  ["a fix with an accuracy of 80 m", 80, false, "unknown"],
  ["a fix while the estimator rejects GPS", 5, true, "unknown"],
])("derives the movement from %s", (_description, horizontalAccuracyM, isGpsRejected, expected) => {
  const { pipeline } = createPipeline({ estimate: { isGpsRejected } });

  pipeline.addGpsMeasurement({ ...MEASUREMENT, horizontalAccuracyM }, 0);

  expect(pipeline.getMovement(0)).toBe(expected);
});

test("declares the axes change of a screen rotation on a tilted mount", () => {
  const { pipeline, estimator } = createPipeline({ offset: RECLINED_OFFSET });
  pipeline.addReading(createReading({ specificForceMps2: [1, 2, 3] }), 0);

  const rotatedReading = { timeS: 100.02, screenRotationDeg: -90, specificForceMps2: [1, -2, -3] };
  pipeline.addReading(createReading(rotatedReading), 20);

  const [[before], [after]] = estimator.addImuSample.mock.calls;
  const [rotation] = estimator.rotateBodyAxes.mock.lastCall;
  expect(rotateVector(rotation, before.specificForceMps2)).toEqual(
    matchVector(after.specificForceMps2)
  );
});

test("declares no axes change when the offset is set to its current value", () => {
  const { pipeline, estimator, mount } = createPipeline({ offset: RECLINED_OFFSET });
  pipeline.addReading(createReading(), 0);

  mount.setOffset({ ...RECLINED_OFFSET });
  pipeline.addReading(createReading({ timeS: 100.02 }), 20);

  expect(estimator.rotateBodyAxes).not.toHaveBeenCalled();
});

describe("measureMountOffset", () => {
  test("combines the displayed attitude with the current offset", () => {
    const { pipeline } = createPipeline({ offset: RECLINED_OFFSET, estimate: { pitchDeg: 4 } });
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset("parked", 3000).offset.pitchDeg).toBeCloseTo(-26);
  });

  test.each(["aligning", "failed"])("uses the accelerometer when attitude is %s", (status) => {
    const { pipeline } = createPipeline({ estimate: { status } });
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset("parked", 3000).offset.pitchDeg).toBeCloseTo(-30, 1);
  });

  test.each([
    [1.9, "measured"],
    [2.1, "moving"],
  ])("at %d°/s returns %s", (rateDegPerS, expected) => {
    const { pipeline } = createPipeline({ offset: RECLINED_OFFSET });
    addReadingsUntil(pipeline, 3000, { angularRateRadPerS: [0, 0, (rateDegPerS * Math.PI) / 180] });

    expect(pipeline.measureMountOffset("parked", 3000).status).toBe(expected);
  });

  test.each([
    ["no force", [0, 0, 0]],
    ["half of gravity", [0, 0, -GRAVITY / 2]],
    ["1.3 g", [0, 0, -1.3 * GRAVITY]],
  ])("refuses an accelerometer that reads %s", (_description, specificForceMps2) => {
    const { pipeline } = createPipeline({ estimate: { status: "aligning" } });
    addReadingsUntil(pipeline, 3000, { specificForceMps2 });

    expect(pipeline.measureMountOffset("parked", 3000)).toEqual({ status: "notGravity" });
  });

  test("refuses when the plumb line is 30° from the estimated vertical", () => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset("parked", 3000)).toEqual({ status: "notGravity" });
  });

  test.each([
    ["upside down", [0, 0, GRAVITY]],
    ["sideways", [0, GRAVITY, 0]],
  ])("refuses a screen that is %s", (_description, specificForceMps2) => {
    const { pipeline } = createPipeline({ estimate: { status: "aligning" } });
    addReadingsUntil(pipeline, 3000, { specificForceMps2 });

    expect(pipeline.measureMountOffset("parked", 3000)).toEqual({ status: "notUpright" });
  });

  test("refuses while the filters are settling", () => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 1900);

    expect(pipeline.measureMountOffset("parked", 1900)).toEqual({ status: "noMotionData" });
  });

  test("refuses when motion has been silent for 1 s", () => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset("parked", 4000)).toEqual({ status: "noMotionData" });
  });
});
