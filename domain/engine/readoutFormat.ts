import { exceedsThreshold, type Threshold } from "@/domain/engine/thresholds";
import type { Unit } from "@/types/settings";
import { formatNumber, MISSING_VALUE } from "@/utils/format";
import { UNITS } from "@/utils/units";

/** display value = stored value × `factor` + `offset`, in multiples of `step`. */
export interface ReadoutFormat {
  factor: number;
  offset: number;
  step: number;
  decimalCount: number;
}

/** Resolves 0.01 psi in bar, the narrowest band that the limits editor accepts. */
const MAX_DECIMAL_COUNT = 4;
/** Rounding to millionths removes the error of a unit conversion: 0.8 bar is exactly 8 steps. */
const MILLIONTHS_PER_UNIT = 1e6;

export function createPlainFormat(step: number, decimalCount: number): ReadoutFormat {
  return { factor: 1, offset: 0, step, decimalCount };
}

function convertToStepCount(storedValue: number, { factor, offset, step }: ReadoutFormat): number {
  const millionths = Math.round((storedValue * factor + offset) * MILLIONTHS_PER_UNIT);
  return millionths / Math.round(step * MILLIONTHS_PER_UNIT);
}

/** Whether the value of `threshold` has the same level as the values just above it. */
function isBoundaryOnUpperSide({ isLow, isInclusive = false }: Threshold): boolean {
  return isLow !== isInclusive;
}

/** Returns the lowest step count that has the level of the values above `threshold`. */
function findFirstUpperStep(threshold: Threshold, format: ReadoutFormat): number {
  const stepCount = convertToStepCount(threshold.value, format);
  return isBoundaryOnUpperSide(threshold) ? Math.ceil(stepCount) : Math.floor(stepCount) + 1;
}

/** Whether the band between each two different `thresholds` contains a multiple of the step. */
function canResolveEveryBand(thresholds: readonly Threshold[], format: ReadoutFormat): boolean {
  const firstUpperSteps = thresholds.map((threshold) => findFirstUpperStep(threshold, format));
  return new Set(firstUpperSteps).size === new Set(thresholds.map(({ value }) => value)).size;
}

/** Returns the format of `unit`, with more decimals if a band of `thresholds` is narrower than its step. */
export function createUnitFormat(unit: Unit, thresholds: readonly Threshold[] = []): ReadoutFormat {
  const { factor, offset } = UNITS[unit];
  for (let { decimalCount } = UNITS[unit]; ; decimalCount += 1) {
    const format = { factor, offset, step: 10 ** -decimalCount, decimalCount };
    if (decimalCount === MAX_DECIMAL_COUNT || canResolveEveryBand(thresholds, format)) {
      return format;
    }
  }
}

/** Returns the display value nearest to `storedValue` that lies on the same side of every threshold. */
export function roundReadout(
  storedValue: number,
  format: ReadoutFormat,
  thresholds: readonly Threshold[] = []
): number {
  let stepCount = Math.round(convertToStepCount(storedValue, format));
  for (const threshold of thresholds) {
    const firstUpperStep = findFirstUpperStep(threshold, format);
    const isOnUpperSide = exceedsThreshold(storedValue, threshold) !== threshold.isLow;
    stepCount = isOnUpperSide
      ? Math.max(stepCount, firstUpperStep)
      : Math.min(stepCount, firstUpperStep - 1);
  }
  return stepCount * format.step;
}

/** Formats a reading or a threshold's value, so that the digits never contradict the level. */
export function formatReadout(
  storedValue: number | null,
  format: ReadoutFormat,
  thresholds: readonly Threshold[] = []
): string {
  return storedValue === null
    ? MISSING_VALUE
    : formatNumber(roundReadout(storedValue, format, thresholds), format.decimalCount);
}
