import { createFix, FIX_EPOCH_MS, GPS_WEEK_ROLLOVER_MS } from "@/__tests__/support/sensorFixtures";
import { createFixPipeline, createGpsMeasurement } from "@/sources/device/fixPipeline";

const VELOCITY = {
  speedMps: 47.3,
  trueTrackDeg: 73,
  verticalSpeedMps: 0,
  flightPathDeg: 0.5,
  altitudeM: 536.4,
};
const SPOOFED_FIELDS = { speedMps: 0, trueTrackDeg: null, seaLevelAltitudeM: 50 };

/** Each function sets the monotonic clock to `timeMs` and returns the values after its call. */
function createTestPipeline() {
  let nowMs = 0;
  const pipeline = createFixPipeline({
    getMonotonicMs: () => nowMs,
    getEpochMs: () => FIX_EPOCH_MS,
  });
  return {
    addFix(timeMs, fields = {}) {
      nowMs = timeMs;
      pipeline.addFix(createFix({ epochMs: FIX_EPOCH_MS + timeMs, ...fields }));
      return pipeline.getValues();
    },
    addEstimate(timeMs, fields = {}) {
      nowMs = timeMs;
      pipeline.addEstimate({ velocity: VELOCITY, isGpsRejected: false, ...fields });
      return pipeline.getValues();
    },
  };
}

test("converts a fix to knots and feet, stamped with the monotonic time", () => {
  expect(createTestPipeline().addFix(1234)).toEqual({
    fixTimeMs: 1234,
    latitudeDeg: 43.984,
    longitudeDeg: -88.557,
    groundSpeedKt: expect.closeTo(90),
    trackDeg: 70,
    altitudeFt: expect.closeTo(1749, 0),
    verticalSpeedFpm: null,
    isAltitudeRejected: false,
    altitudeJumpFt: 0,
    gpsAccuracyM: 5,
    verticalAccuracyM: 8,
    magneticVariationDeg: expect.closeTo(-3.7, 0),
    isGpsRejected: false,
    currentValues: null,
    flightPathDeg: null,
  });
});

test("derives vertical speed from the times of measurement, not of delivery", () => {
  const { addFix } = createTestPipeline();

  const results = [0, 1900, 1950].map((deliveryMs, index) =>
    addFix(deliveryMs, { epochMs: FIX_EPOCH_MS + index * 1000, seaLevelAltitudeM: index * 2.54 })
  );

  expect(results.at(-1).verticalSpeedFpm).toBe(500);
});

test("does not carry earlier values into a fix that lacks them", () => {
  const { addFix } = createTestPipeline();
  addFix(0);

  const values = addFix(1000, {
    speedMps: null,
    trueTrackDeg: null,
    ellipsoidAltitudeM: null,
    seaLevelAltitudeM: null,
  });

  expect(values).toMatchObject({ groundSpeedKt: null, trackDeg: null, altitudeFt: null });
});

test.each(["speedMps", "horizontalAccuracyM"])(
  "passes no fix to the estimator without %s",
  (field) => {
    expect(createGpsMeasurement(createFix({ [field]: null }))).toBeNull();
  }
);

test.each([
  ["back 90 s", -90_000],
  ["forward an hour", 3_600_000],
  ["back 1,024 weeks", -GPS_WEEK_ROLLOVER_MS],
  ["forward 1,024 weeks", GPS_WEEK_ROLLOVER_MS],
])("gives the same values when the receiver's date steps %s in a climb", (_description, stepMs) => {
  const addClimbFixes = (dateErrorMs) => {
    const { addFix } = createTestPipeline();
    return [0, 1, 2, 3, 4, 5, 6, 7].map((timeS) =>
      addFix(timeS * 1000, {
        epochMs: FIX_EPOCH_MS + timeS * 1000 + (timeS >= 4 ? dateErrorMs : 0),
        seaLevelAltitudeM: timeS * 2.54,
      })
    );
  };

  expect(addClimbFixes(stepMs)).toEqual(addClimbFixes(0));
});

describe("the estimator's values", () => {
  test("are converted to knots and feet", () => {
    const { addFix, addEstimate } = createTestPipeline();
    addFix(0);

    expect(addEstimate(10)).toMatchObject({
      currentValues: {
        groundSpeedKt: expect.closeTo(91.9, 1),
        trackDeg: 73,
        altitudeFt: expect.closeTo(1760, 0),
      },
      flightPathDeg: 0.5,
    });
  });

  test("expire 1 s after the last motion reading", () => {
    const { addFix, addEstimate } = createTestPipeline();
    addEstimate(0);

    expect(addFix(1000)).toMatchObject({ currentValues: null, flightPathDeg: null });
  });

  test("lack a track at a standstill", () => {
    const values = createTestPipeline().addEstimate(0, {
      velocity: { ...VELOCITY, speedMps: 0.2 },
    });

    expect(values.currentValues.trackDeg).toBeNull();
  });

  test("lack a flight path angle while no altitude confirms it", () => {
    const values = createTestPipeline().addEstimate(0, {
      velocity: { ...VELOCITY, altitudeM: null },
    });

    expect(values.flightPathDeg).toBeNull();
  });

  test("lack an altitude that is far from that of the fixes", () => {
    const { addFix, addEstimate } = createTestPipeline();
    addFix(0, { seaLevelAltitudeM: 563 });

    expect(addEstimate(10).currentValues.altitudeFt).toBeNull();
  });
});

describe("a fix whose velocity has jumped", () => {
  function addJumpedFix(intervalMs = 1000) {
    const pipeline = createTestPipeline();
    pipeline.addFix(1000 - intervalMs);
    pipeline.addEstimate(990);
    return { ...pipeline, values: pipeline.addFix(1000, SPOOFED_FIELDS) };
  }

  test("is withheld on arrival", () => {
    expect(addJumpedFix().values.groundSpeedKt).toBeCloseTo(90);
  });

  test("is applied once the estimator has accepted it", () => {
    expect(addJumpedFix().addEstimate(1400).groundSpeedKt).toBe(0);
  });

  test("is withheld for longer when the estimator may have skipped it", () => {
    expect(addJumpedFix(100).addEstimate(1900).groundSpeedKt).toBeCloseTo(90);
  });

  test("is dropped when the estimator rejects it", () => {
    expect(addJumpedFix().addEstimate(1400, { isGpsRejected: true })).toMatchObject({
      isGpsRejected: true,
      fixTimeMs: 0,
      groundSpeedKt: expect.closeTo(90),
    });
  });

  test("stays rejected while the motion readings pause", () => {
    const { addFix, addEstimate } = addJumpedFix();
    addEstimate(1400, { isGpsRejected: true });

    expect(addFix(3000, SPOOFED_FIELDS)).toMatchObject({ isGpsRejected: true, fixTimeMs: 0 });
  });

  test("stops the rejection only once a later fix has been accepted", () => {
    const { addFix, addEstimate } = addJumpedFix();
    addEstimate(1400, { isGpsRejected: true });
    addFix(2000);

    expect([2250, 2400].map((timeMs) => addEstimate(timeMs).isGpsRejected)).toEqual([true, false]);
  });

  test("is applied at once on a device without motion readings", () => {
    const { addFix } = createTestPipeline();
    addFix(0);

    expect(addFix(1000, SPOOFED_FIELDS).groundSpeedKt).toBe(0);
  });
});
