import { formatHomeValues } from "@/components/flight/homeValues";

function formatHome(fields) {
  const readings = { homeBearingDeg: 34, homeDistanceNm: 14.2, homeTimeS: 540, ...fields };
  return formatHomeValues(readings, "kt", "magnetic");
}

test.each([
  [20, "1", "min"],
  [3540, "59", "min"],
  [3541, "1:00", "h"],
  [7500, "2:05", "h"],
  [null, "—", undefined],
])("formats a time of %p s as %s", (homeTimeS, time, timeUnit) => {
  expect(formatHome({ homeTimeS })).toMatchObject({ time, timeUnit });
});

test.each([
  [0.04, "0.0"],
  [99.94, "99.9"],
  [99.96, "100"],
])("formats a distance of %d NM as %s", (homeDistanceNm, distance) => {
  expect(formatHome({ homeDistanceNm }).distance).toBe(distance);
});
