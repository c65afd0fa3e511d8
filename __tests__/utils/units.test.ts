import { convertToDisplayUnit, convertToStoredUnit } from "@/utils/units";

describe.each([
  ["mph", 100, 115.078],
  ["fahrenheit", 130, 266],
  ["bar", 72.5189, 5],
  ["usGallon", 37.8541, 10],
])("%s", (unit, storedValue, displayValue) => {
  test(`displays the stored value ${storedValue} as ${displayValue}`, () => {
    expect(convertToDisplayUnit(storedValue, unit)).toBeCloseTo(displayValue, 3);
  });

  test(`stores the displayed value ${displayValue} as ${storedValue}`, () => {
    expect(convertToStoredUnit(displayValue, unit)).toBeCloseTo(storedValue, 3);
  });
});
