import { createSampleAircraft, LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { fillDemoDefaults } from "@/domain/demo/demoAircraft";
import { calculateDemoEngine } from "@/domain/demo/demoEngine";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";

function sampleLoop(aircraft) {
  return Array.from({ length: 120 }, (_, timeS) => calculateDemoEngine(aircraft, timeS));
}

test.each([
  ["the defaults", fillDemoDefaults(null)],
  [
    "a Lycoming",
    createSampleAircraft({
      limits: LYCOMING_LIMITS,
      cylinderCount: 8,
      tankCapacities: { A: 80, B: 80, C: 20, D: 5 },
    }),
  ],
  [
    "narrow bands",
    createSampleAircraft({
      limits: { ...ROTAX_LIMITS, rpmRedline: 5500, oilPressGreenHi: 30, oilTempGreenHi: 91 },
    }),
  ],
])("with %s only the first tank alerts", (_name, aircraft) => {
  const levels = sampleLoop(aircraft).flatMap((readings) => {
    const { tanks, ...otherAlerts } = updateEngineAlerts(NO_ALERTS, readings, aircraft, 0);
    return [...Object.values(otherAlerts).flat(), ...tanks.slice(1)].map(({ level }) => level);
  });
  expect(new Set(levels)).toEqual(new Set(["normal"]));
});

test.each([
  [5500, 5000],
  [2700, 2349],
])("a redline of %d gives a mean of %d RPM", (rpmRedline, expectedRpm) => {
  const samples = sampleLoop(createSampleAircraft({ limits: { ...ROTAX_LIMITS, rpmRedline } }));
  expect(samples.reduce((sum, { rpm }) => sum + rpm, 0) / samples.length).toBeCloseTo(expectedRpm);
});

test.each(["rpm", "oilPress", "oilTemp", "coolant", "fuelFlowLph", "egt", "cht"])(
  "%s changes visibly during the loop",
  (channel) => {
    const values = sampleLoop(createSampleAircraft()).map(
      (readings) => [readings[channel]].flat()[0]
    );
    expect(Math.max(...values) - Math.min(...values)).toBeGreaterThan(2);
  }
);

test("there is one reading per cylinder and per tank", () => {
  const { egt, cht, tankLevels } = calculateDemoEngine(
    createSampleAircraft({ cylinderCount: 6, tankCapacities: { A: 50, B: 50, C: null } }),
    0
  );
  expect([egt.length, cht.length, tankLevels.length]).toEqual([6, 6, 3]);
});

test.each([
  ["start at 10.75% and well filled", 0, [10.75, 72]],
  ["drain 0.5% a minute", 60, [10.25, 71.5]],
  ["refill at the end of the loop", 120, [10.75, 72]],
])("the tanks %s", (_behaviour, timeS, expectedLevelsL) => {
  const aircraft = createSampleAircraft({ tankCapacities: { Left: 100, Right: 100 } });
  expect(calculateDemoEngine(aircraft, timeS).tankLevels).toEqual(expectedLevelsL);
});

test("an engine without a coolant limit has no coolant reading", () => {
  expect(
    calculateDemoEngine(createSampleAircraft({ limits: LYCOMING_LIMITS }), 0).coolant
  ).toBeNull();
});
