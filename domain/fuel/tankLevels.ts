import { type EstimatedTank, type FuelEstimate, markUnconfirmed } from "@/domain/fuel/fuelEstimate";
import type { FuelTank } from "@/types/aircraft";
import { clampToRange } from "@/utils/numbers";
import { MS_PER_HOUR } from "@/utils/units";

export function sumLevelsL(tanks: readonly EstimatedTank[]): number {
  return tanks.reduce((sumL, { levelL }) => sumL + levelL, 0);
}

export function calculateRemainingL({ tanks, excessL }: FuelEstimate): number {
  return Math.max(0, sumLevelsL(tanks) - excessL);
}

export function isTankFeeding({ feedingTankId }: FuelEstimate, tankId: string): boolean {
  return feedingTankId === null || feedingTankId === tankId;
}

/**
 * Takes `volumeL` and any `excessL` from the feeding tanks, in proportion to their levels. What they
 * cannot supply becomes `excessL`, up to the fuel in the other tanks.
 */
export function drainFuel(estimate: FuelEstimate, volumeL: number): FuelEstimate {
  const demandL = volumeL + estimate.excessL;
  const availableL = sumLevelsL(estimate.tanks.filter(({ id }) => isTankFeeding(estimate, id)));
  const remainingFraction = demandL < availableL ? 1 - demandL / availableL : 0;
  const tanks = estimate.tanks.map((tank) =>
    isTankFeeding(estimate, tank.id) ? { ...tank, levelL: tank.levelL * remainingFraction } : tank
  );
  const excessL = clampToRange(demandL - availableL, 0, sumLevelsL(tanks));
  return { ...estimate, tanks, excessL };
}

/** The new tank takes `excessL`, and the time in which that was burnt. */
export function switchFeedingTank(estimate: FuelEstimate, feedingTankId: string): FuelEstimate {
  const timeOnTankMs = (estimate.excessL / estimate.burnLph) * MS_PER_HOUR;
  return drainFuel({ ...estimate, feedingTankId, timeOnTankMs }, 0);
}

/** Restores the feed of `beforeSwitch`, and takes the fuel burnt since then from that tank. */
export function undoTankSwitch(estimate: FuelEstimate, beforeSwitch: FuelEstimate): FuelEstimate {
  const { feedingTankId, tanks, excessL } = beforeSwitch;
  const burntL = Math.max(0, calculateRemainingL(beforeSwitch) - calculateRemainingL(estimate));
  const timeOnTankMs = beforeSwitch.timeOnTankMs + (burntL / estimate.burnLph) * MS_PER_HOUR;
  return drainFuel({ ...estimate, feedingTankId, tanks, excessL, timeOnTankMs }, burntL);
}

function hasSameTanks({ tanks }: FuelEstimate, aircraftTanks: readonly FuelTank[]): boolean {
  return (
    tanks.length === aircraftTanks.length &&
    tanks.every(({ id, name, capacity }, index) => {
      const tank = aircraftTanks[index];
      return tank?.id === id && tank.name === name && tank.capacity === capacity;
    })
  );
}

/**
 * Follows a change to the aircraft's tanks without adding fuel: a new tank is empty, and a level is
 * limited to its capacity. An empty `aircraftTanks` is an unread record, and changes nothing.
 */
export function reconcileTanks(
  estimate: FuelEstimate,
  aircraftTanks: readonly FuelTank[]
): FuelEstimate {
  const [firstTank] = aircraftTanks;
  if (firstTank === undefined || hasSameTanks(estimate, aircraftTanks)) {
    return estimate;
  }
  const tanks = aircraftTanks.map(({ id, name, capacity }) => {
    const levelL = estimate.tanks.find((tank) => tank.id === id)?.levelL ?? 0;
    return { id, name, capacity, levelL: Math.min(levelL, capacity ?? levelL) };
  });
  const hasFeedingTank = tanks.some(({ id }) => isTankFeeding(estimate, id));
  const feedingTankId = hasFeedingTank ? estimate.feedingTankId : firstTank.id;
  return markUnconfirmed(drainFuel({ ...estimate, tanks, feedingTankId }, 0), "tanksChanged");
}
