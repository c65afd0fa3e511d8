import { CRUISE_READINGS } from "@/dev/scriptedEngineSource";
import { findHighestIndex, sanitizeReadings } from "@/domain/engine/readings";

test("plausible readings are unchanged", () => {
  expect(sanitizeReadings(CRUISE_READINGS)).toEqual(CRUISE_READINGS);
});

test.each([
  Number.NaN,
  Number.POSITIVE_INFINITY,
  Number.NEGATIVE_INFINITY,
  65_535,
  -273,
  undefined,
])("%s becomes missing in every channel", (value) => {
  const entries = Object.entries(CRUISE_READINGS).map(([channel, reading]) => [
    channel,
    Array.isArray(reading) ? [value] : value,
  ]);
  expect(Object.values(sanitizeReadings(Object.fromEntries(entries))).flat()).toEqual(
    entries.map(() => null)
  );
});

test("a sender slightly below zero reads zero", () => {
  expect(
    sanitizeReadings({ ...CRUISE_READINGS, oilPress: -0.8, tankLevels: [-0.2] })
  ).toMatchObject({ oilPress: 0, tankLevels: [0] });
});

test.each([
  [[700, null, 790, 750], 2],
  [[790, 790], 0],
  [[null, 700, null], 1],
  [[null, null], 0],
])("the highest index of %j is %s", (temperatures, expectedIndex) => {
  expect(findHighestIndex(temperatures)).toBe(expectedIndex);
});
