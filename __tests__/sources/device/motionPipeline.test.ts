import { GRAVITY, matchVector } from "@/__tests__/support/sensorFixtures";
import { rotateVector } from "@/domain/attitude/vectorMath";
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
    getEstimate: () => ({ status: "unaided", pitchDeg: 0, rollDeg: 0, ...estimate }),
  };
  return { estimator, pipeline: createMotionPipeline(estimator, offset) };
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
  const { pipeline, estimator } = createPipeline({ offset: RECLINED_OFFSET });
  pipeline.addReading(createReading(), 0);

  pipeline.setMountOffset({ ...RECLINED_OFFSET });

  expect(estimator.rotateBodyAxes).not.toHaveBeenCalled();
});

describe("measureMountOffset", () => {
  test("combines the displayed attitude with the current offset", () => {
    const { pipeline } = createPipeline({ offset: RECLINED_OFFSET, estimate: { pitchDeg: 4 } });
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset(3000).offset.pitchDeg).toBeCloseTo(-26);
  });

  test.each(["aligning", "failed"])("uses the accelerometer when attitude is %s", (status) => {
    const { pipeline } = createPipeline({ estimate: { status } });
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset(3000).offset.pitchDeg).toBeCloseTo(-30, 1);
  });

  test.each([
    [1.9, "measured"],
    [2.1, "moving"],
  ])("at %d°/s returns %s", (rateDegPerS, expected) => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 3000, { angularRateRadPerS: [0, 0, (rateDegPerS * Math.PI) / 180] });

    expect(pipeline.measureMountOffset(3000).status).toBe(expected);
  });

  test("refuses while the filters are settling", () => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 1900);

    expect(pipeline.measureMountOffset(1900)).toEqual({ status: "noMotionData" });
  });

  test("refuses when motion has been silent for 1 s", () => {
    const { pipeline } = createPipeline();
    addReadingsUntil(pipeline, 3000);

    expect(pipeline.measureMountOffset(4000)).toEqual({ status: "noMotionData" });
  });
});
