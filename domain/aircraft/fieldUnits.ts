import { formatDecimalInput, MAX_DECIMAL_COUNT } from "@/domain/aircraft/decimalInput";
import type { Unit } from "@/types/settings";
import { MINUS_SIGN, NO_BREAK_SPACE } from "@/utils/format";
import { convertToDisplayUnit, convertToStoredUnit, UNITS } from "@/utils/units";

/** Units that only inputs have. A value converts as `baseUnit` does, or not at all if that is null. */
const INPUT_UNITS = {
  rpm: { symbol: "RPM", baseUnit: null },
  hour: { symbol: "h", baseUnit: null },
  minute: { symbol: "min", baseUnit: null },
  /** A US gallon, for a narrow input. */
  gallon: { symbol: "gal", baseUnit: "usGallon" },
  litrePerHour: { symbol: "L/h", baseUnit: "litre" },
  usGallonPerHour: { symbol: "gal/h", baseUnit: "usGallon" },
} as const;

export type FieldUnit = Unit | keyof typeof INPUT_UNITS;

function isInputUnit(unit: FieldUnit): unit is keyof typeof INPUT_UNITS {
  return unit in INPUT_UNITS;
}

function getBaseUnit(unit: FieldUnit): Unit | null {
  return isInputUnit(unit) ? INPUT_UNITS[unit].baseUnit : unit;
}

/** Rounding to this count removes floating-point error, so that 266 °F is exactly 130 °C. */
const EXACT_DECIMAL_COUNT = 8;

function removeFloatError(value: number): number {
  return Number(value.toFixed(EXACT_DECIMAL_COUNT));
}

function convertToFieldUnit(storedValue: number, unit: FieldUnit): number {
  const baseUnit = getBaseUnit(unit);
  return baseUnit === null ? storedValue : convertToDisplayUnit(storedValue, baseUnit);
}

export function convertFromFieldUnit(typedValue: number, unit: FieldUnit): number {
  const baseUnit = getBaseUnit(unit);
  return baseUnit === null
    ? typedValue
    : removeFloatError(convertToStoredUnit(typedValue, baseUnit));
}

export function getUnitSymbol(unit: FieldUnit): string {
  return (isInputUnit(unit) ? INPUT_UNITS[unit] : UNITS[unit]).symbol;
}

/** Returns the text of an input that holds `storedValue`. */
export function formatFieldValue(storedValue: number | null | undefined, unit: FieldUnit): string {
  return typeof storedValue === "number"
    ? formatDecimalInput(convertToFieldUnit(storedValue, unit))
    : "";
}

/** As `formatFieldValue`, with a typographic minus sign, for text that is not editable. */
export function formatFieldLabel(storedValue: number, unit: FieldUnit): string {
  return formatFieldValue(storedValue, unit).replace("-", MINUS_SIGN);
}

export function formatQuantity(storedValue: number, unit: FieldUnit): string {
  return formatFieldLabel(storedValue, unit) + NO_BREAK_SPACE + getUnitSymbol(unit);
}

/** As `formatQuantity`, for the value `stepCount` readout digits above `storedValue`. */
export function formatSteppedQuantity(storedValue: number, unit: FieldUnit, stepCount: number) {
  const step = isInputUnit(unit) ? 1 : 10 ** -UNITS[unit].decimalCount;
  const steppedValue = convertToFieldUnit(storedValue, unit) + stepCount * step;
  return formatQuantity(convertFromFieldUnit(steppedValue, unit), unit);
}

/** As `formatQuantity`, with `roundInward` so that typing the quoted bound is within the range. */
export function formatRangeBound(
  storedBound: number,
  unit: FieldUnit,
  roundInward: (value: number) => number
): string {
  const scale = 10 ** MAX_DECIMAL_COUNT;
  const bound =
    roundInward(removeFloatError(convertToFieldUnit(storedBound, unit) * scale)) / scale;
  return formatQuantity(convertFromFieldUnit(bound, unit), unit);
}
