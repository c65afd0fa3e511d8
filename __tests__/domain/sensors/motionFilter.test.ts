import { GRAVITY } from "@/__tests__/support/sensorFixtures";
import { createMotionFilter } from "@/domain/sensors/motionFilter";

const LEVEL_FORCE_G = [0, 0, -1];
const NO_RATE = [0, 0, 0];

/** Returns the filter's outputs after each sample of 10 s. */
function runFilter(getInput, sampleRateHz = 60) {
  const filter = createMotionFilter();
  return Array.from({ length: 10 * sampleRateHz }, (_, index) => {
    const timeS = index / sampleRateHz;
    const { forceG = LEVEL_FORCE_G, rateDegPerS = NO_RATE } = getInput(timeS);
    const sample = {
      timeS,
      specificForceMps2: forceG.map((component) => component * GRAVITY),
      angularRateRadPerS: rateDegPerS.map((component) => (component * Math.PI) / 180),
    };
    filter.addSample(sample, 1 / sampleRateHz);
    return {
      slipG: filter.getSlipG(),
      loadFactorG: filter.getLoadFactorG(),
      angularSpeed: filter.getAngularSpeedDegPerS(),
    };
  });
}

test("moves the ball right when parked right wing low", () => {
  const outputs = runFilter(() => ({ forceG: [0, -0.1, -0.995] }));

  expect(outputs.at(-1).slipG).toBeCloseTo(0.1);
});

test.each([30, 60, 120])("shows a 3 g pull within 1 s at %d Hz", (sampleRateHz) => {
  const outputs = runFilter(() => ({ forceG: [0, 0, -3] }), sampleRateHz);

  expect(outputs[sampleRateHz].loadFactorG).toBeCloseTo(3, 1);
});

test("shows -1 g when inverted", () => {
  const outputs = runFilter(() => ({ forceG: [0, 0, 1] }));

  expect(outputs.at(-1).loadFactorG).toBeCloseTo(-1);
});

test("reports a steady turn's angular speed", () => {
  const outputs = runFilter(() => ({ rateDegPerS: [0, 0, 3] }));

  expect(outputs.at(-1).angularSpeed).toBeCloseTo(3);
});

test("stays above 2°/s through the reversals of a rocking motion", () => {
  const outputs = runFilter((timeS) => ({ rateDegPerS: [15 * Math.sin(Math.PI * timeS), 0, 0] }));

  expect(Math.min(...outputs.slice(60).map((output) => output.angularSpeed))).toBeGreaterThan(2);
});

test("does not jump to the first sample after a gap", () => {
  const filter = createMotionFilter();
  const specificForceMps2 = [0, 0, -2 * GRAVITY];

  filter.addSample({ timeS: 5, angularRateRadPerS: NO_RATE, specificForceMps2 }, 5);

  expect(filter.getLoadFactorG()).toBeLessThan(1.1);
});

// Propeller, blade-pass and crankshaft frequencies of a geared engine at 5,000 RPM.
describe.each([34.3, 68.6, 83.3])("with vibration at %d Hz, sampled at 60 Hz", (frequencyHz) => {
  const outputs = runFilter((timeS) => {
    const wave = Math.cos(2 * Math.PI * frequencyHz * timeS);
    return { forceG: [wave, wave, wave - 1], rateDegPerS: [20 * wave, 20 * wave, 20 * wave] };
  });
  const findPeak = (getValue) => Math.max(...outputs.map((output) => Math.abs(getValue(output))));

  test("keeps the load factor within 0.1 g of 1 at 1 g amplitude", () => {
    expect(findPeak((output) => output.loadFactorG - 1)).toBeLessThan(0.1);
  });

  test("keeps the ball within 0.02 g of centre at 1 g amplitude", () => {
    expect(findPeak((output) => output.slipG)).toBeLessThan(0.02);
  });

  test("keeps the angular speed below 1°/s at 20°/s amplitude", () => {
    expect(findPeak((output) => output.angularSpeed)).toBeLessThan(1);
  });
});
