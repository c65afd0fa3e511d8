import { calculateVsiDeflection } from "@/components/flight/instruments/verticalSpeedIndicator";

test.each([
  [500, 0.33],
  [-1000, -0.66],
  [2000, 1],
  [-6000, -1],
])("%d fpm deflects the bar by %d", (verticalSpeedFpm, expectedDeflection) => {
  expect(calculateVsiDeflection(verticalSpeedFpm)).toBeCloseTo(expectedDeflection);
});
