import { createFix } from "@/__tests__/support/sensorFixtures";
import { calculateSeaLevelAltitudeM } from "@/domain/sensors/seaLevelAltitude";

test("applies no second correction to the platform's sea-level altitude", () => {
  expect(calculateSeaLevelAltitudeM(createFix({ seaLevelAltitudeM: 533 }))).toBe(533);
});

test("treats a sea-level altitude of 0 m as present", () => {
  expect(calculateSeaLevelAltitudeM(createFix({ seaLevelAltitudeM: 0 }))).toBe(0);
});

test.each([
  [-31.6, 38.628_155, -90.220_845],
  [-36.4, 43.984, -88.557],
  [45, 50, 3.5],
])("subtracts a geoid height of %d m at %d, %d", (geoidHeightM, latitudeDeg, longitudeDeg) => {
  const fix = createFix({
    latitudeDeg,
    longitudeDeg,
    ellipsoidAltitudeM: 345,
    seaLevelAltitudeM: null,
  });

  expect(calculateSeaLevelAltitudeM(fix)).toBeCloseTo(345 - geoidHeightM, 1);
});

test("returns null for a fix with no altitude", () => {
  const fix = createFix({ ellipsoidAltitudeM: null, seaLevelAltitudeM: null });

  expect(calculateSeaLevelAltitudeM(fix)).toBeNull();
});
