import { createFix, FIX_EPOCH_MS } from "@/__tests__/support/sensorFixtures";
import { createFixPipeline } from "@/sources/device/fixPipeline";

test("converts a fix to knots and feet, stamped with the monotonic time", () => {
  const { values } = createFixPipeline().addFix(createFix(), 1234);

  expect(values).toEqual({
    fixTimeMs: 1234,
    latitudeDeg: 43.984,
    longitudeDeg: -88.557,
    groundSpeedKt: expect.closeTo(90),
    trackDeg: 70,
    altitudeFt: expect.closeTo(1749, 0),
    verticalSpeedFpm: null,
    gpsAccuracyM: 5,
    verticalAccuracyM: 8,
    magneticVariationDeg: expect.closeTo(-3.7, 0),
  });
});

test("derives vertical speed from the times of measurement, not of delivery", () => {
  const pipeline = createFixPipeline();

  const results = [0, 1900, 1950].map((deliveryMs, index) => {
    const fix = createFix({
      epochMs: FIX_EPOCH_MS + index * 1000,
      seaLevelAltitudeM: index * 2.54,
    });
    return pipeline.addFix(fix, deliveryMs);
  });

  expect(results.at(-1).values.verticalSpeedFpm).toBe(500);
});

test("does not carry earlier values into a fix that lacks them", () => {
  const pipeline = createFixPipeline();
  pipeline.addFix(createFix(), 0);
  const unknownFields = {
    speedMps: null,
    trueTrackDeg: null,
    ellipsoidAltitudeM: null,
    seaLevelAltitudeM: null,
  };

  const { values } = pipeline.addFix(createFix(unknownFields), 1000);

  expect(values).toMatchObject({ groundSpeedKt: null, trackDeg: null, altitudeFt: null });
});

test.each(["speedMps", "horizontalAccuracyM"])(
  "gives the estimator nothing without %s",
  (field) => {
    const { measurement } = createFixPipeline().addFix(createFix({ [field]: null }), 0);

    expect(measurement).toBeNull();
  }
);
