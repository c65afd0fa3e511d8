import { z } from "zod";
import { type AircraftActivity, applyActivity } from "@/domain/fuel/fuelBurn";
import {
  confirmEstimate,
  estimatedTankSchema,
  type FuelEstimate,
  type FuelPlan,
  fuelPlanSchema,
} from "@/domain/fuel/fuelEstimate";
import { drainFuel } from "@/domain/fuel/tankLevels";
import type { FuelTank } from "@/types/aircraft";

/** The result of the Set fuel sheet. */
export const fuelEntrySchema = fuelPlanSchema.extend({
  /** A null `levelL` keeps the estimated level, which may have fallen while the sheet was open. */
  tanks: z.array(
    estimatedTankSchema.extend({ levelL: estimatedTankSchema.shape.levelL.nullable() })
  ),
});

export type FuelEntry = z.infer<typeof fuelEntrySchema>;
export type SizedTank = FuelTank & { capacity: number };

/** Fuel can be set only if there are tanks, and each has a capacity. */
export function hasTankCapacities(tanks: readonly FuelTank[]): tanks is readonly SizedTank[] {
  return tanks.length > 0 && tanks.every(({ capacity }) => capacity !== null);
}

function createEmptyEstimate(plan: FuelPlan, activity: AircraftActivity, epochMs: number) {
  const { flight } = activity;
  const estimate: FuelEstimate = {
    ...plan,
    tanks: [],
    excessL: 0,
    timeOnTankMs: 0,
    unconfirmedReason: null,
    motion: "unknown",
    isBurning: false,
    stationaryMs: 0,
    taxiUsedL: 0,
    groundTimeMs: 0,
    unobservedMs: null,
    flight: flight && { id: flight.id, usedL: null, sinceEndMs: null },
    updatedEpochMs: epochMs,
  };
  return applyActivity(estimate, activity);
}

/** Returns the confirmed estimate after `entry`. `estimate` is null before the first entry. */
export function applyFuelEntry(
  estimate: FuelEstimate | null,
  { tanks: enteredTanks, ...plan }: FuelEntry,
  activity: AircraftActivity,
  epochMs: number
): FuelEstimate {
  const previous = estimate ?? createEmptyEstimate(plan, activity, epochMs);
  const getPreviousLevelL = (tankId: string) =>
    previous.tanks.find(({ id }) => id === tankId)?.levelL ?? 0;
  const tanks = enteredTanks.map((tank) => ({
    ...tank,
    levelL: tank.levelL ?? getPreviousLevelL(tank.id),
  }));
  // The excess came from a tank that still held fuel, so it resets only if all of those were
  // entered.
  const shouldKeepExcess = enteredTanks.some(
    ({ id, levelL }) => levelL === null && getPreviousLevelL(id) > 0
  );
  const isFeedUnchanged = previous.isBurning && plan.feedingTankId === previous.feedingTankId;
  const enteredEstimate = {
    ...previous,
    ...plan,
    tanks,
    excessL: shouldKeepExcess ? previous.excessL : 0,
    timeOnTankMs: isFeedUnchanged ? previous.timeOnTankMs : 0,
  };
  return confirmEstimate(drainFuel(enteredEstimate, 0));
}
