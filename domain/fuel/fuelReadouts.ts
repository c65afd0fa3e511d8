import type { FuelPlan } from "@/domain/fuel/fuelEstimate";
import type { VolumeUnit } from "@/types/settings";
import { MAX_DISPLAYED_TIME_MIN } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";
import { convertToDisplayUnit } from "@/utils/units";

/** Removes the error of a sum of many small burns, which would display 57 L as 56. */
const EXACT_DECIMAL_COUNT = 6;
const MIN_WHOLE_VOLUME: Record<VolumeUnit, number> = { litre: 10, usGallon: 100 };

export function roundDown(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(Number((value * scale).toFixed(EXACT_DECIMAL_COUNT))) / scale + 0;
}

function roundUp(value: number, decimalCount = 0): number {
  return 0 - roundDown(-value, decimalCount);
}

function formatVolume(volumeL: number, unit: VolumeUnit, roundValue: typeof roundDown): string {
  const volume = convertToDisplayUnit(volumeL, unit);
  const decimalCount = roundValue(volume, 1) < MIN_WHOLE_VOLUME[unit] ? 1 : 0;
  return roundValue(volume, decimalCount).toFixed(decimalCount);
}

/** Rounds down, towards less fuel. */
export function formatAvailableVolume(volumeL: number, unit: VolumeUnit): string {
  return formatVolume(volumeL, unit, roundDown);
}

/** Rounds up, and omits a decimal of zero. */
export function formatReserveVolume(volumeL: number, unit: VolumeUnit): string {
  return String(Number(formatVolume(volumeL, unit, roundUp)));
}

/** Rounds up to one decimal, and omits a decimal of zero. */
export function formatBurnRate(burnLph: number, unit: VolumeUnit): string {
  return String(roundUp(convertToDisplayUnit(burnLph, unit), 1));
}

type BurnPlan = Pick<FuelPlan, "burnLph" | "reserveMin">;

export function calculateReserveL({ burnLph, reserveMin }: BurnPlan): number {
  return (burnLph * reserveMin) / 60;
}

/** Returns whole minutes, rounded down, from 0 to 99:59. */
export function calculateTimeToReserveMin(
  remainingL: number,
  { burnLph, reserveMin }: BurnPlan
): number {
  const timeMin = roundDown((remainingL / burnLph) * 60) - reserveMin;
  return clampToRange(timeMin, 0, MAX_DISPLAYED_TIME_MIN);
}

/** True from ten hours, which need one more digit. */
export function isLongTimeText(timeText: string): boolean {
  return timeText.length > "9:59".length;
}
