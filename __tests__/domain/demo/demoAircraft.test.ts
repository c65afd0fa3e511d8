import { createSampleAircraft } from "@/dev/sampleAircraft";
import { fillDemoDefaults, findDemoDefaults } from "@/domain/demo/demoAircraft";

test("a new profile keeps its own fields and gets the default limits and tanks", () => {
  const aircraft = createSampleAircraft({ cylinderCount: 6, limits: null, tankCapacities: {} });
  expect(fillDemoDefaults(aircraft)).toEqual({
    ...fillDemoDefaults(null),
    profile: aircraft.profile,
  });
});

test("an aircraft with limits and tanks is unchanged, even if a capacity is blank", () => {
  const aircraft = createSampleAircraft({ tankCapacities: { Main: null } });
  expect(fillDemoDefaults(aircraft)).toEqual(aircraft);
});

test.each([
  ["no aircraft", null, "both"],
  ["an aircraft without limits", createSampleAircraft({ limits: null }), "limits"],
  ["an aircraft without tanks", createSampleAircraft({ tankCapacities: {} }), "tanks"],
  ["a complete aircraft", createSampleAircraft(), null],
])("findDemoDefaults names the records that were filled in for %s", (_name, aircraft, expected) => {
  expect(findDemoDefaults(fillDemoDefaults(aircraft))).toBe(expected);
});
