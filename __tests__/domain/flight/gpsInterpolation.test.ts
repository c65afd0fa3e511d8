import { createFlightSample } from "@/dev/scriptedFlightSource";
import { interpolateGpsValues, updateGpsInterpolation } from "@/domain/flight/gpsInterpolation";

/** Applies `[timeMs, fields]` fixes in order. */
function applyFixes(...fixes) {
  return fixes.reduce(
    (previous, [timeMs, fields]) =>
      updateGpsInterpolation(previous, createFlightSample(timeMs, fields)),
    null
  );
}

test("shows the first fix at once", () => {
  expect(interpolateGpsValues(applyFixes([0, { altitudeFt: 1000 }]), 0).altitudeFt).toBe(1000);
});

test.each([
  [1000, 1000],
  [1500, 1010],
  [2000, 1020],
  [4000, 1020],
])("at %d ms the altitude between two fixes is %d ft", (nowMs, expectedFt) => {
  const interpolation = applyFixes([0, { altitudeFt: 1000 }], [1000, { altitudeFt: 1020 }]);

  expect(interpolateGpsValues(interpolation, nowMs).altitudeFt).toBe(expectedFt);
});

test("interpolates the track through north along the shorter arc", () => {
  const interpolation = applyFixes([0, { trackDeg: 359 }], [1000, { trackDeg: 1 }]);

  expect(interpolateGpsValues(interpolation, 1250).trackDeg).toBe(359.5);
});

test("shows the first fix after a gap at once", () => {
  const interpolation = applyFixes([0, { altitudeFt: 1000 }], [3001, { altitudeFt: 2000 }]);

  expect(interpolateGpsValues(interpolation, 3001).altitudeFt).toBe(2000);
});

test("drops a value at once when the new fix lacks it", () => {
  expect(
    interpolateGpsValues(applyFixes([0, {}], [1000, { trackDeg: null }]), 1000).trackDeg
  ).toBeNull();
});

test("converges on a constant acceleration", () => {
  const fixes = Array.from({ length: 15 }, (_, index) => [
    index * 1000,
    { groundSpeedKt: 40 + 2 * index },
  ]);

  expect(applyFixes(...fixes).accelerationKtPerS).toBeCloseTo(2, 1);
});
