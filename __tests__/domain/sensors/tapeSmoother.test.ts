import { createTapeSmoother } from "@/domain/sensors/tapeSmoother";
import { normalizeBearing } from "@/utils/angles";

const RATE_HZ = 60;
const CRUISE_VALUES = { groundSpeedKt: 90, trackDeg: 70, altitudeFt: 3000 };

/** Returns the output for each sample of 4 s. `getValues` takes the time in seconds. */
function smoothValues(getValues) {
  const smoothTapes = createTapeSmoother();
  return Array.from({ length: 4 * RATE_HZ + 1 }, (_, index) =>
    smoothTapes({ ...CRUISE_VALUES, ...getValues(index / RATE_HZ) }, 1 / RATE_HZ)
  );
}

test("spreads a 6 ft step into changes of less than 0.5 ft", () => {
  const outputs = smoothValues((timeS) => ({ altitudeFt: timeS < 1 ? 3000 : 3006 }));

  const changesFt = outputs
    .slice(1)
    .map(({ altitudeFt }, index) => altitudeFt - outputs[index].altitudeFt);
  expect(Math.max(...changesFt)).toBeLessThan(0.5);
});

test("follows a steady turn through north with no lag", () => {
  const outputs = smoothValues((timeS) => ({ trackDeg: normalizeBearing(349 + 3 * timeS) }));

  expect(outputs.at(-1).trackDeg).toBeCloseTo(1);
});

test("gives no negative speed after a stop", () => {
  const outputs = smoothValues((timeS) => ({ groundSpeedKt: Math.max(10 - 5 * timeS, 0) }));

  expect(Math.min(...outputs.map(({ groundSpeedKt }) => groundSpeedKt))).toBe(0);
});

test("restarts at the first value after a missing one", () => {
  const altitudesFt = [3000, 3000, 3000, null, 3200];

  const outputs = smoothValues((timeS) => ({ altitudeFt: altitudesFt[Math.floor(timeS)] }));

  expect(outputs.at(-1).altitudeFt).toBe(3200);
});
