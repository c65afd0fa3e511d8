import { formatAircraftSummary, getSetupHint } from "@/components/settings/aircraftSummary";
import { createSampleAircraft } from "@/dev/sampleAircraft";

test.each([
  [{}, "litre", "N912KF · 4 cylinders · 80 L"],
  [{}, "usGallon", "N912KF · 4 cylinders · 21.13 US gal"],
  [{ registration: null, cylinderCount: 1, tankCapacities: {} }, "litre", "1 cylinder"],
  [{ tankCapacities: { Left: 40, Right: null } }, "litre", "N912KF · 4 cylinders"],
])("formatAircraftSummary of %j in %s is %s", (options, unit, expectedText) => {
  const summary = formatAircraftSummary(createSampleAircraft(options), unit);
  expect(summary.replace(/\s/g, " ")).toBe(expectedText);
});

test.each([
  [{}, null],
  [{ limits: null }, "Engine limits not set"],
  [{ tankCapacities: {} }, "Tanks not set"],
  [{ tankCapacities: { Left: 40, Right: null } }, "Tank capacity not set"],
  [{ limits: null, tankCapacities: {} }, "Engine limits and tanks not set"],
  [
    { limits: null, tankCapacities: { Main: null } },
    "Engine limits not set\nTank capacity not set",
  ],
])("getSetupHint of %j is %j", (options, expectedHint) => {
  expect(getSetupHint(createSampleAircraft(options))).toBe(expectedHint);
});
