import {
  calculateCdiDeflection,
  calculateCourseDeviation,
  calculateSlipDeflection,
  calculateStandardRateBank,
  getTurnDirection,
} from "@/domain/flight/guidance";

test.each([
  [90, 70, 20],
  [10, 350, 20],
  [350, 10, -20],
  [0, 180, 180],
  [180, 0, 180],
])("course %d° and track %d° deviate by %d°", (courseDeg, trackDeg, expectedDeg) => {
  expect(calculateCourseDeviation(courseDeg, trackDeg)).toBe(expectedDeg);
});

test.each([
  [2.99, "onCourse"],
  [-2.99, "onCourse"],
  [3, "right"],
  [-3, "left"],
])("a deviation of %d° gives the direction %s", (deviationDeg, expectedDirection) => {
  expect(getTurnDirection(deviationDeg)).toBe(expectedDirection);
});

test.each([
  [5, 0.5],
  [10, 1],
  [-45, -1],
])("a deviation of %d° deflects the CDI by %d", (deviationDeg, expectedDeflection) => {
  expect(calculateCdiDeflection(deviationDeg)).toBe(expectedDeflection);
});

test.each([
  [0.1, 0.5],
  [0.2, 1],
  [-0.5, -1],
])("a slip of %d g deflects the ball by %d", (slipG, expectedDeflection) => {
  expect(calculateSlipDeflection(slipG)).toBe(expectedDeflection);
});

test.each([
  [60, 9.4],
  [100, 15.4],
  [200, 28.8],
])("a standard-rate turn at %d kt needs %d° of bank", (speedKt, expectedDeg) => {
  expect(calculateStandardRateBank(speedKt)).toBeCloseTo(expectedDeg, 1);
});
