import { normalizeBearing, normalizeSignedAngle, roundBearing } from "@/utils/angles";

test.each([
  [-1, 359],
  [360, 0],
  [725, 5],
])("normalizes %d° to the bearing %d°", (angleDeg, expectedDeg) => {
  expect(normalizeBearing(angleDeg)).toBe(expectedDeg);
});

test.each([
  [350, -10],
  [-350, 10],
  [180, 180],
  [-180, 180],
])("normalizes %d° to the signed angle %d°", (angleDeg, expectedDeg) => {
  expect(normalizeSignedAngle(angleDeg)).toBe(expectedDeg);
});

test("rounds a bearing of 359.6° to 0°", () => {
  expect(roundBearing(359.6)).toBe(0);
});
