import { assert, constantFrom, double, integer, property, record, tuple } from "fast-check";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createSampleAircraft, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { CRUISE_READINGS } from "@/dev/scriptedEngineSource";
import { convertFromFieldUnit } from "@/domain/aircraft/fieldUnits";
import { calculateDemoEngine } from "@/domain/demo/demoEngine";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import { createGaugeConfiguration, createGaugeReadings } from "@/domain/engine/gaugeReadings";
import { convertToDisplayUnit } from "@/utils/units";

const PROPERTY_OPTIONS = { seed: 912, numRuns: 2000 };
const pressureUnits = constantFrom("psi", "bar");
const temperatureUnits = constantFrom("celsius", "fahrenheit");
/** Distances from a limit, mostly within one step of a readout. */
const offsets = tuple(constantFrom(0, 0.01, 0.1, 1, 15), integer({ min: -100, max: 100 })).map(
  ([range, percent]) => (range * percent) / 100
);
/** Four ascending limits with two decimals, as the editor accepts them. */
const typedLimits = tuple(
  ...Array.from({ length: 4 }, () => tuple(constantFrom(1, 30), integer({ min: 1, max: 100 })))
).map((steps) => {
  let hundredths = 0;
  return steps.map(([factor, count]) => {
    hundredths += factor * count;
    return hundredths / 100;
  });
});

function readGauges(readings, aircraftOptions, units = {}) {
  const aircraft = createSampleAircraft(aircraftOptions);
  const configuration = createGaugeConfiguration(aircraft, { ...DEFAULT_SETTINGS, ...units });
  const allReadings = { ...CRUISE_READINGS, ...readings };
  const alerts = updateEngineAlerts(NO_ALERTS, allReadings, aircraft, 0);
  return {
    ...createGaugeReadings({ readings: allReadings, alerts }, configuration),
    configuration,
  };
}

function parseReadout(text) {
  return Number(text.replace("−", "-"));
}

function convertLimit(storedValue, unit) {
  return Number(convertToDisplayUnit(storedValue, unit).toFixed(6));
}

/** The alert rule, evaluated on the displayed digits. */
function classifyOil(value, [minimum, greenLow, greenHigh, maximum], hasLowWarning) {
  if (value > maximum || (hasLowWarning && value < minimum)) {
    return "warning";
  }
  return value < greenLow || value > greenHigh ? "caution" : "normal";
}

describe.each([
  ["oilPress", "pressureUnit", pressureUnits],
  ["oilTemp", "temperatureUnit", temperatureUnits],
])("the %s readout", (channel, unitKey, units) => {
  const gauges = record({
    typedValues: typedLimits,
    typedUnit: units,
    unit: units,
    limitIndex: integer({ min: 0, max: 3 }),
    offset: offsets,
  }).map(({ typedValues, typedUnit, unit, limitIndex, offset }) => {
    const values = typedValues.map((value) => convertFromFieldUnit(value, typedUnit));
    const entries = ["Min", "GreenLo", "GreenHi", "Max"].map((key, index) => [
      channel + key,
      values[index],
    ]);
    const limits = { ...ROTAX_LIMITS, ...Object.fromEntries(entries) };
    const result = readGauges(
      { [channel]: values[limitIndex] + offset },
      { limits },
      { [unitKey]: unit }
    );
    return {
      reading: result[channel][0],
      exactLimits: values.map((value) => convertLimit(value, unit)),
      labels: result.configuration.scales[channel].thresholds.map(({ label }) =>
        parseReadout(label)
      ),
    };
  });

  test.each(["exactLimits", "labels"])("has the level that its digits have against %s", (key) => {
    assert(
      property(gauges, ({ reading, [key]: limits }) => {
        const level = classifyOil(parseReadout(reading.text), limits, channel === "oilPress");
        expect([reading.level, reading.alert.level]).toEqual([level, level]);
      }),
      PROPERTY_OPTIONS
    );
  });
});

test.each(["coolant", "egt", "cht"])(
  "%s is red exactly when it reads above its maximum",
  (channel) => {
    const maximums = integer({ min: 5000, max: 90_000 }).map((hundredths) => hundredths / 100);
    assert(
      property(maximums, offsets, temperatureUnits, (maximum, offset, temperatureUnit) => {
        const value = maximum + offset;
        const result = readGauges(
          { [channel]: channel === "coolant" ? value : [value] },
          { limits: { ...ROTAX_LIMITS, [`${channel}Max`]: maximum } },
          { temperatureUnit }
        );
        const [{ text, level }] = result[channel];
        const [{ label }] = result.configuration.scales[channel].thresholds;
        expect(Number(text) > convertLimit(maximum, temperatureUnit)).toBe(level === "warning");
        expect(Number(text) > Number(label)).toBe(level === "warning");
      }),
      PROPERTY_OPTIONS
    );
  }
);

test("RPM is red exactly when it reads the redline or more", () => {
  assert(
    property(integer({ min: 1000, max: 10_000 }), offsets, (rpmRedline, offset) => {
      const limits = { ...ROTAX_LIMITS, rpmRedline };
      const [{ text, level }] = readGauges({ rpm: rpmRedline + offset }, { limits }).rpm;
      expect(Number(text) >= rpmRedline).toBe(level === "warning");
    }),
    PROPERTY_OPTIONS
  );
});

test("a tank is red exactly when its percentage and its quantity read a tenth or less", () => {
  const capacities = integer({ min: 100, max: 100_000 }).map((hundredths) => hundredths / 100);
  const volumeUnits = constantFrom("litre", "usGallon");
  assert(
    property(capacities, offsets, volumeUnits, (capacity, offset, volumeUnit) => {
      const { tankPercent, tankQuantity } = readGauges(
        { tankLevels: [Math.max(capacity / 10 + offset, 0)] },
        { tankCapacities: { Main: capacity } },
        { volumeUnit }
      );
      const isRed = tankPercent[0].level === "warning";
      expect(Number(tankPercent[0].text) <= 10).toBe(isRed);
      expect(Number(tankQuantity[0].text) <= convertLimit(capacity / 10, volumeUnit)).toBe(isRed);
    }),
    PROPERTY_OPTIONS
  );
});

test("a readout differs from its value by at most one step", () => {
  assert(
    property(double({ min: 0, max: 200, noNaN: true }), (oilPress) => {
      const [{ text }] = readGauges({ oilPress }).oilPress;
      expect(Math.abs(Number(text) - oilPress)).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS
  );
});

test("2,576 RPM under a redline of 2,575 reads 2580", () => {
  const limits = { ...ROTAX_LIMITS, rpmRedline: 2575 };
  expect(readGauges({ rpm: 2576 }, { limits }).rpm[0].text).toBe("2580");
});

test("11.6 psi under a minimum of 12 reads 11", () => {
  expect(readGauges({ oilPress: 11.6 }).oilPress[0].text).toBe("11");
});

test("the demo's first tank reads 10.1% and 4.1 L one second before its alert", () => {
  const { tankPercent, tankQuantity } = readGauges(calculateDemoEngine(createSampleAircraft(), 89));
  expect([tankPercent[0].text, tankQuantity[0].text]).toEqual(["10.1", "4.1"]);
});
