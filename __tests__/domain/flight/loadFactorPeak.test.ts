import { updateLoadFactorPeak } from "@/domain/flight/loadFactorPeak";

const PEAK = updateLoadFactorPeak(null, 2.4, 0);

test.each([0.5, 1, 1.5])("has no peak at %d g", (loadFactorG) => {
  expect(updateLoadFactorPeak(null, loadFactorG, 0)).toBeNull();
});

test.each([0.49, 1.51])("records a peak at %d g", (loadFactorG) => {
  expect(updateLoadFactorPeak(null, loadFactorG, 0).peakG).toBe(loadFactorG);
});

test.each([
  [1.8, 2.4],
  [3, 3],
  [-1, -1],
])("after 2.4 g and %d g the peak is %d g", (loadFactorG, expectedPeakG) => {
  expect(updateLoadFactorPeak(PEAK, loadFactorG, 1000).peakG).toBe(expectedPeakG);
});

test("holds the peak for just under 10 s of normal flight", () => {
  expect(updateLoadFactorPeak(PEAK, 1, 9999).peakG).toBe(2.4);
});

test("drops the peak after 10 s of normal flight", () => {
  expect(updateLoadFactorPeak(PEAK, 1, 10_000)).toBeNull();
});
