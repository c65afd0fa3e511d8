import type { DisplayUnits, Unit } from "@/types/settings";

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const SECONDS_PER_HOUR = 3600;
export const STANDARD_GRAVITY_MPS2 = 9.806_65;
export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_NAUTICAL_MILE = 1852;
export const MPS_PER_FPM = METRES_PER_FOOT / 60;
export const MPS_PER_KNOT = METRES_PER_NAUTICAL_MILE / SECONDS_PER_HOUR;

/** display value = stored value × `factor` + `offset`. Stored units are kt, °C, psi and litres. */
interface UnitDefinition {
  symbol: string;
  factor: number;
  offset: number;
  /** Decimal count of an instrument readout. */
  decimalCount: number;
}

export const UNITS: Record<Unit, UnitDefinition> = {
  kt: { symbol: "kt", factor: 1, offset: 0, decimalCount: 0 },
  mph: { symbol: "MPH", factor: 1.150_78, offset: 0, decimalCount: 0 },
  celsius: { symbol: "°C", factor: 1, offset: 0, decimalCount: 0 },
  fahrenheit: { symbol: "°F", factor: 1.8, offset: 32, decimalCount: 0 },
  psi: { symbol: "psi", factor: 1, offset: 0, decimalCount: 0 },
  bar: { symbol: "bar", factor: 0.068_947_572_9, offset: 0, decimalCount: 1 },
  litre: { symbol: "L", factor: 1, offset: 0, decimalCount: 1 },
  usGallon: { symbol: "US gal", factor: 1 / 3.785_411_784, offset: 0, decimalCount: 1 },
};

const UNIT_CHOICES: { [Key in keyof DisplayUnits]: readonly DisplayUnits[Key][] } = {
  speedUnit: ["kt", "mph"],
  temperatureUnit: ["celsius", "fahrenheit"],
  pressureUnit: ["psi", "bar"],
  volumeUnit: ["litre", "usGallon"],
};

/** Returns the units that the setting `key` can hold, each with its symbol as the label. */
export function getUnitOptions<Key extends keyof DisplayUnits>(key: Key) {
  return UNIT_CHOICES[key].map((value) => ({ value, label: UNITS[value].symbol }));
}

export function convertToDisplayUnit(storedValue: number, unit: Unit): number {
  return storedValue * UNITS[unit].factor + UNITS[unit].offset;
}

export function convertToStoredUnit(displayValue: number, unit: Unit): number {
  return (displayValue - UNITS[unit].offset) / UNITS[unit].factor;
}
