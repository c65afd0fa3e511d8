import { calculateFuelPercent, LOW_FUEL_PERCENT } from "@/domain/engine/fuel";
import type { EstimatedTank, FuelEstimate, UnconfirmedReason } from "@/domain/fuel/fuelEstimate";
import {
  calculateReserveL,
  calculateTimeToReserveMin,
  formatAvailableVolume,
  formatBurnRate,
  formatReserveVolume,
  roundDown,
} from "@/domain/fuel/fuelReadouts";
import { calculateRemainingL, isTankFeeding, sumLevelsL } from "@/domain/fuel/tankLevels";
import type { VolumeUnit } from "@/types/settings";
import { formatHoursAndMinutes, MISSING_VALUE } from "@/utils/format";
import { MS_PER_MINUTE } from "@/utils/units";

export interface TankSummary {
  id: string;
  name: string;
  levelText: string;
  capacityText: string;
  /** Whole percent, rounded down. Null while the level or the capacity is unknown. */
  percent: number | null;
  isFeeding: boolean;
  isLow: boolean;
}

/** All false while the estimate is unconfirmed. */
interface FuelAlertConditions {
  isSwitchDue: boolean;
  isReserveReached: boolean;
  isFeedLow: boolean;
}

/** The estimate as displayed. Every value is rounded, so a summary changes a few times a minute. */
export interface FuelSummary {
  unit: VolumeUnit;
  unconfirmedReason: UnconfirmedReason | null;
  isBurning: boolean;
  /** No fuel burns, and without a fix the start of the taxi cannot be detected. */
  isAwaitingFix: boolean;
  /** A dash while unconfirmed. */
  timeToReserveText: string;
  totalText: string;
  beforeReserveText: string;
  reserveText: string;
  reserveMin: number;
  /** The fuel above the reserve, and the rest, in whole percent of the total capacity. */
  beforeReservePercent: number;
  reservePercent: number;
  burnRateText: string;
  tanks: TankSummary[];
  /** Null while all tanks feed together, and for a single tank. */
  feedingTankName: string | null;
  /** True while the feeding tank is empty and the fuel comes from an unknown other tank. */
  isFeedUnknown: boolean;
  /** Null while unconfirmed or `isFeedUnknown`. */
  timeOnTankMin: number | null;
  /** Null without a reminder, and if every other tank is low. */
  timeToSwitchMin: number | null;
  alerts: FuelAlertConditions;
}

function calculateWholePercent(volumeL: number, tanks: readonly EstimatedTank[]): number | null {
  const hasCapacities = tanks.every(({ capacity }) => capacity !== null);
  const capacityL = tanks.reduce((sumL, { capacity }) => sumL + (capacity ?? 0), 0);
  const percent = calculateFuelPercent(volumeL, hasCapacities ? capacityL : null);
  return percent === null ? null : roundDown(percent);
}

function isLowPercent(percent: number | null): boolean {
  return percent !== null && percent <= LOW_FUEL_PERCENT;
}

function summarizeTank(estimate: FuelEstimate, tank: EstimatedTank, unit: VolumeUnit): TankSummary {
  const { id, name, capacity, levelL } = tank;
  const isFeeding = isTankFeeding(estimate, id);
  const isLevelKnown = isFeeding || estimate.excessL === 0;
  const percent = isLevelKnown ? calculateWholePercent(levelL, [tank]) : null;
  return {
    id,
    name,
    levelText: isLevelKnown ? formatAvailableVolume(levelL, unit) : MISSING_VALUE,
    capacityText: capacity === null ? MISSING_VALUE : formatAvailableVolume(capacity, unit),
    percent,
    isFeeding,
    isLow: estimate.unconfirmedReason === null && isLowPercent(percent),
  };
}

export function summarizeFuel(estimate: FuelEstimate, unit: VolumeUnit): FuelSummary {
  const { unconfirmedReason, isBurning, reserveMin, reminderMin } = estimate;
  const isConfirmed = unconfirmedReason === null;
  const isFeedUnknown = estimate.excessL > 0;

  const remainingL = calculateRemainingL(estimate);
  const reserveL = calculateReserveL(estimate);
  const beforeReserveL = Math.max(0, remainingL - reserveL);
  const timeToReserveMin = calculateTimeToReserveMin(remainingL, estimate);

  const tanks = estimate.tanks.map((tank) => summarizeTank(estimate, tank, unit));
  const feedingTanks = estimate.tanks.filter(({ id }) => isTankFeeding(estimate, id));
  const feedPercent = calculateWholePercent(sumLevelsL(feedingTanks), feedingTanks);
  const otherTanks = tanks.filter(({ isFeeding }) => !isFeeding);

  const timeOnTankMin =
    isConfirmed && !isFeedUnknown ? roundDown(estimate.timeOnTankMs / MS_PER_MINUTE) : null;
  const timeToSwitchMin =
    timeOnTankMin !== null && reminderMin !== null && otherTanks.some(({ isLow }) => !isLow)
      ? Math.max(0, reminderMin - timeOnTankMin)
      : null;

  return {
    unit,
    unconfirmedReason,
    isBurning,
    isAwaitingFix: !isBurning && estimate.motion === "unknown",
    timeToReserveText: isConfirmed ? formatHoursAndMinutes(timeToReserveMin) : MISSING_VALUE,
    totalText: formatAvailableVolume(remainingL, unit),
    beforeReserveText: formatAvailableVolume(beforeReserveL, unit),
    reserveText: formatReserveVolume(reserveL, unit),
    reserveMin,
    beforeReservePercent: calculateWholePercent(beforeReserveL, estimate.tanks) ?? 0,
    reservePercent: calculateWholePercent(Math.min(remainingL, reserveL), estimate.tanks) ?? 0,
    burnRateText: formatBurnRate(estimate.burnLph, unit),
    tanks,
    feedingTankName: otherTanks.length > 0 ? (feedingTanks[0]?.name ?? null) : null,
    isFeedUnknown,
    timeOnTankMin,
    timeToSwitchMin,
    alerts: {
      isSwitchDue: isBurning && timeToSwitchMin === 0,
      isReserveReached: isConfirmed && timeToReserveMin === 0,
      isFeedLow: isConfirmed && isLowPercent(feedPercent),
    },
  };
}
