import { z } from "zod";
import { fuelTankSchema } from "@/domain/aircraft/schemas";
import { MAX_TANK_CAPACITY_L, MAX_TANK_COUNT } from "@/domain/aircraft/sizeLimits";

const MIN_BURN_LPH = 1;
const MAX_BURN_LPH = 500;
const MAX_RESERVE_MIN = 180;

const durationMsSchema = z.number().nonnegative();
const volumeLSchema = z.number().nonnegative();

/** The values of the Set fuel sheet that apply to the whole aircraft. */
export const fuelPlanSchema = z.object({
  /** Null while all tanks feed together. */
  feedingTankId: z.string().nullable(),
  burnLph: z.number().min(MIN_BURN_LPH).max(MAX_BURN_LPH),
  reserveMin: z.number().nonnegative().max(MAX_RESERVE_MIN).int(),
  /** Null while the tank reminder is off. */
  reminderMin: z.int().positive().nullable(),
});

/** Copies the tank's definition, so that a later change to the tanks can be detected. */
export const estimatedTankSchema = fuelTankSchema
  .pick({ id: true, name: true, capacity: true })
  .extend({ levelL: volumeLSchema.max(MAX_TANK_CAPACITY_L) });

/** The record stored under `fuel:<profileId>`. */
export const fuelEstimateSchema = fuelPlanSchema
  .extend({
    tanks: z.array(estimatedTankSchema).min(1).max(MAX_TANK_COUNT),
    /** Burnt since the feeding tank reached zero, and not yet assigned to another tank. */
    excessL: volumeLSchema,
    timeOnTankMs: durationMsSchema,
    unconfirmedReason: z
      .enum([
        "longStop",
        "missedTakeoff",
        "missedLanding",
        "lastSeenTaxiing",
        "clockBackwards",
        "tanksChanged",
        "lateRead",
      ])
      .nullable(),
    /** `unknown`: on the ground at the last fix, which is not current, or probably landed. */
    motion: z.enum(["parked", "taxiing", "airborne", "unknown"]),
    isBurning: z.boolean(),
    /** Since the aircraft was last observed in motion. */
    stationaryMs: durationMsSchema,
    /** Burnt on the ground, and added to `flight.usedL` at take-off. */
    taxiUsedL: volumeLSchema,
    /** Since the last landing or confirmation. */
    groundTimeMs: durationMsSchema,
    /** Since the burn stopped without a fix that showed the aircraft parked; otherwise null. */
    unobservedMs: durationMsSchema.nullable(),
    /** The current or last flight. */
    flight: z
      .object({
        id: z.string(),
        /** Null if the burn was not counted from the start of the flight. */
        usedL: volumeLSchema.nullable(),
        /** Null until the flight ends. */
        sinceEndMs: durationMsSchema.nullable(),
      })
      .nullable(),
    /** The wall-clock time at which all other fields were current. */
    updatedEpochMs: z.number(),
  })
  .refine(
    ({ tanks, feedingTankId }) =>
      feedingTankId === null || tanks.some(({ id }) => id === feedingTankId),
    "feedingTankId must be null or the id of one of tanks"
  );

export type FuelPlan = z.infer<typeof fuelPlanSchema>;
export type FuelEstimate = z.infer<typeof fuelEstimateSchema>;
export type EstimatedTank = FuelEstimate["tanks"][number];
export type UnconfirmedReason = NonNullable<FuelEstimate["unconfirmedReason"]>;

/** Keeps an earlier reason. */
export function markUnconfirmed(estimate: FuelEstimate, reason: UnconfirmedReason): FuelEstimate {
  return { ...estimate, unconfirmedReason: estimate.unconfirmedReason ?? reason };
}

export function confirmEstimate(estimate: FuelEstimate): FuelEstimate {
  const unobservedMs = estimate.unobservedMs === null ? null : 0;
  return { ...estimate, unconfirmedReason: null, groundTimeMs: 0, unobservedMs };
}
