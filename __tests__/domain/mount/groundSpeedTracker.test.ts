import { createGroundSpeedTracker } from "@/domain/mount/groundSpeedTracker";

test.each([
  ["unknown before the first fix", [], 0, "unknown"],
  ["slow at taxi speed", [[0, 5]], 1, "slow"],
  ["unknown when a slow aircraft loses GPS", [[0, 5]], 10, "unknown"],
  ["fast when a fast aircraft loses GPS", [[0, 40]], 600, "fast"],
  [
    "fast in a spin of 15 s",
    [
      [0, 40],
      [15, 2],
    ],
    15,
    "fast",
  ],
  [
    "slow 31 s after a landing",
    [
      [0, 40],
      [31, 2],
    ],
    31,
    "slow",
  ],
])("the movement is %s", (_description, fixes, timeS, expected) => {
  const tracker = createGroundSpeedTracker();

  for (const [fixTimeS, speedMps] of fixes) {
    tracker.addSpeed(speedMps, 1000 * fixTimeS);
  }

  expect(tracker.getMovement(1000 * timeS)).toBe(expected);
});
