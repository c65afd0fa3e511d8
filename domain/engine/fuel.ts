import { MAX_DISPLAYED_TIME_MIN } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";

export const LOW_FUEL_PERCENT = 10;

/** Below this flow the engine is stopped, and the quotient would be meaningless. */
const MIN_ENDURANCE_FLOW_LPH = 0.5;
/** Removes floating-point error, which would put 1.1 L of 11 L above the 10% limit. */
const PERCENT_DECIMAL_COUNT = 9;

export function calculateFuelPercent(
  levelL: number | null,
  capacityL: number | null
): number | null {
  if (levelL === null || capacityL === null) {
    return null;
  }
  return Number(clampToRange((levelL / capacityL) * 100, 0, 100).toFixed(PERCENT_DECIMAL_COUNT));
}

/** Clamps `levelL` to `capacityL`, so that an over-reading sender does not increase endurance. */
export function calculateUsableFuelL(
  levelL: number | null,
  capacityL: number | null
): number | null {
  return levelL === null || capacityL === null ? levelL : Math.min(levelL, capacityL);
}

/** Returns null if `levelsL` is empty or any of `levelsL` is null. */
export function calculateTotalFuelL(levelsL: readonly (number | null)[]): number | null {
  if (levelsL.length === 0 || !levelsL.every((levelL) => levelL !== null)) {
    return null;
  }
  return levelsL.reduce((totalL, levelL) => totalL + levelL, 0);
}

/** Returns whole minutes, rounded down, or null when the result is unknown or 100 hours or more. */
export function calculateEnduranceMin(
  totalFuelL: number | null,
  fuelFlowLph: number | null
): number | null {
  if (totalFuelL === null || fuelFlowLph === null || fuelFlowLph < MIN_ENDURANCE_FLOW_LPH) {
    return null;
  }
  const enduranceMin = Math.floor((totalFuelL * 60) / fuelFlowLph);
  return enduranceMin > MAX_DISPLAYED_TIME_MIN ? null : enduranceMin;
}
