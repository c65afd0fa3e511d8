import type { AlertLevel } from "@/domain/engine/alerts";
import { LOW_FUEL_PERCENT } from "@/domain/engine/fuel";
import type { EngineLimits } from "@/types/aircraft";
import type { DisplayUnits, Unit } from "@/types/settings";
import { formatNumber } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";
import { convertToDisplayUnit, UNITS } from "@/utils/units";

/**
 * Every number is in the stored unit and only text is converted, so a change of units cannot move
 * a pointer relative to its bands.
 */
export interface GaugeScale {
  minimum: number;
  maximum: number;
  /** Empty on a neutral gauge, which has no limit. */
  bands: { from: number; to: number; level: AlertLevel }[];
  /** Lines across the track. Passing a limit raises a warning. */
  marks: { value: number; isLimit: boolean }[];
  ticks: { value: number; label: string | null }[];
}

export type GaugeScales = Record<
  "rpm" | "oilPress" | "oilTemp" | "coolant" | "egt" | "cht",
  GaugeScale
>;

export const FUEL_SCALE: GaugeScale = {
  minimum: 0,
  maximum: 100,
  bands: [
    { from: 0, to: LOW_FUEL_PERCENT, level: "warning" },
    { from: LOW_FUEL_PERCENT, to: 100, level: "normal" },
  ],
  marks: [{ value: LOW_FUEL_PERCENT, isLimit: true }],
  ticks: [25, 50, 75].map((value) => ({ value, label: null })),
};

/** The part of a scale's range that continues past a limit, so that an exceedance is visible. */
const OVERRANGE_RATIO = 0.11;
/** A tachometer up to this speed is labelled in hundreds, as on direct-drive engines. */
const MAX_RPM_LABELLED_IN_HUNDREDS = 4000;

export function formatInUnit(storedValue: number | null, unit: Unit): string {
  const displayValue = storedValue === null ? null : convertToDisplayUnit(storedValue, unit);
  return formatNumber(displayValue, UNITS[unit].decimalCount);
}

/** Returns the position of `value` from 0 to 1. An off-scale value parks at the nearer end. */
export function calculateScaleFraction({ minimum, maximum }: GaugeScale, value: number): number {
  return clampToRange((value - minimum) / (maximum - minimum), 0, 1);
}

function createNeutralScale(minimum: number, maximum: number): GaugeScale {
  return { minimum, maximum, bands: [], marks: [], ticks: [] };
}

function createUpperLimitScale(minimum: number, limit: number, maximum: number): GaugeScale {
  return {
    ...createNeutralScale(minimum, maximum),
    bands: [
      { from: minimum, to: limit, level: "normal" },
      { from: limit, to: maximum, level: "warning" },
    ],
    marks: [{ value: limit, isLimit: true }],
  };
}

function createRpmTicks(maximumRpm: number): GaugeScale["ticks"] {
  const [stepRpm, labelDivisor] =
    maximumRpm <= MAX_RPM_LABELLED_IN_HUNDREDS ? [250, 100] : [500, 1000];
  return Array.from({ length: Math.floor(maximumRpm / stepRpm) + 1 }, (_, index) => ({
    value: index * stepRpm,
    label: index % 2 === 0 ? String((index * stepRpm) / labelDivisor) : null,
  }));
}

function createRpmScale(redline: number | null): GaugeScale {
  const scale =
    redline === null
      ? createNeutralScale(0, 7000)
      : createUpperLimitScale(0, redline, Math.ceil((redline * (1 + OVERRANGE_RATIO)) / 500) * 500);
  return { ...scale, ticks: createRpmTicks(scale.maximum) };
}

function createLabelledTicks(values: number[], unit: Unit): GaugeScale["ticks"] {
  return values.map((value) => ({ value, label: formatInUnit(value, unit) }));
}

function createOilPressureScale(limits: EngineLimits, unit: Unit): GaugeScale {
  const { oilPressMin, oilPressGreenLo, oilPressGreenHi, oilPressMax } = limits;
  const maximum = oilPressMax * (1 + OVERRANGE_RATIO);
  return {
    minimum: 0,
    maximum,
    bands: [
      { from: 0, to: oilPressMin, level: "warning" },
      { from: oilPressMin, to: oilPressGreenLo, level: "caution" },
      { from: oilPressGreenLo, to: oilPressGreenHi, level: "normal" },
      { from: oilPressGreenHi, to: oilPressMax, level: "caution" },
      { from: oilPressMax, to: maximum, level: "warning" },
    ],
    marks: [oilPressMin, oilPressMax].map((value) => ({ value, isLimit: true })),
    ticks: createLabelledTicks([oilPressMin, oilPressGreenLo, oilPressGreenHi, oilPressMax], unit),
  };
}

function createOilTemperatureScale(limits: EngineLimits, unit: Unit): GaugeScale {
  const { oilTempMin, oilTempGreenLo, oilTempGreenHi, oilTempMax } = limits;
  const overrangeC = (oilTempMax - oilTempMin) * OVERRANGE_RATIO;
  const minimum = oilTempMin - overrangeC;
  const maximum = oilTempMax + overrangeC;
  return {
    minimum,
    maximum,
    bands: [
      { from: minimum, to: oilTempGreenLo, level: "caution" },
      { from: oilTempGreenLo, to: oilTempGreenHi, level: "normal" },
      { from: oilTempGreenHi, to: oilTempMax, level: "caution" },
      { from: oilTempMax, to: maximum, level: "warning" },
    ],
    marks: [
      { value: oilTempMin, isLimit: false },
      { value: oilTempMax, isLimit: true },
    ],
    ticks: createLabelledTicks([oilTempMin, oilTempGreenLo, oilTempGreenHi, oilTempMax], unit),
  };
}

/** Starts at 35% of the limit, which leaves the length of the gauge to operating temperatures. */
function createTemperatureScale(limitC: number | null, neutralMaximumC: number): GaugeScale {
  if (limitC === null) {
    return createNeutralScale(0, neutralMaximumC);
  }
  const minimum = 0.35 * limitC;
  return createUpperLimitScale(minimum, limitC, limitC + (limitC - minimum) * OVERRANGE_RATIO);
}

export function createGaugeScales(limits: EngineLimits | null, units: DisplayUnits): GaugeScales {
  return {
    rpm: createRpmScale(limits?.rpmRedline ?? null),
    oilPress: limits
      ? createOilPressureScale(limits, units.pressureUnit)
      : createNeutralScale(0, 120),
    oilTemp: limits
      ? createOilTemperatureScale(limits, units.temperatureUnit)
      : createNeutralScale(0, 160),
    coolant: createTemperatureScale(limits?.coolantMax ?? null, 150),
    egt: createTemperatureScale(limits?.egtMax ?? null, 1000),
    cht: createTemperatureScale(limits?.chtMax ?? null, 280),
  };
}
