import type { FuelEstimate } from "@/domain/fuel/fuelEstimate";
import { getFuelKey } from "@/storage/storageKeys";
import type { Aircraft } from "@/types/aircraft";

export interface SampleFuelOptions extends Partial<FuelEstimate> {
  /** In tank order. */
  levelsL?: readonly number[];
}

/** Returns a parked estimate that feeds from the first tank: 72 L at 18 L/h with two tanks. */
export function createSampleEstimate(
  { tanks }: Aircraft,
  { levelsL = [32, 40], ...fields }: SampleFuelOptions = {}
): FuelEstimate {
  return {
    feedingTankId: tanks[0]?.id ?? null,
    burnLph: 18,
    reserveMin: 30,
    reminderMin: null,
    tanks: tanks.map(({ id, name, capacity }, index) => ({
      id,
      name,
      capacity,
      levelL: levelsL[index] ?? 0,
    })),
    excessL: 0,
    timeOnTankMs: 0,
    unconfirmedReason: null,
    motion: "parked",
    isBurning: false,
    stationaryMs: 0,
    taxiUsedL: 0,
    groundTimeMs: 0,
    unobservedMs: null,
    flight: null,
    updatedEpochMs: Date.now(),
    ...fields,
  };
}

/** Returns `StoredData.rawEntries` with the sample estimate of `aircraft`. */
export function createFuelEntries(
  aircraft: Aircraft,
  options?: SampleFuelOptions
): Record<string, string> {
  return {
    [getFuelKey(aircraft.profile.id)]: JSON.stringify(createSampleEstimate(aircraft, options)),
  };
}
