import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createSampleEstimate } from "@/dev/sampleFuel";
import { advanceTime, applyActivity } from "@/domain/fuel/fuelBurn";
import { summarizeFuel } from "@/domain/fuel/fuelSummary";
import { MS_PER_MINUTE } from "@/utils/units";

export const AIRCRAFT = createSampleAircraft();
export const [LEFT_ID, RIGHT_ID] = AIRCRAFT.tanks.map(({ id }) => id);

export const PARKED = { motion: "parked", flight: null, landedFlightId: null };
export const NO_FIX = { ...PARKED, motion: "unknown" };
export const TAXIING = { ...PARKED, motion: "taxiing" };
export const AIRBORNE = {
  ...PARKED,
  motion: "airborne",
  flight: { id: "first", isTakeoffObserved: true },
};
export const FOUND_AIRBORNE = { ...AIRBORNE, flight: { id: "second", isTakeoffObserved: false } };
export const LANDED = { ...PARKED, landedFlightId: "first" };
export const TAXIING_IN = { ...LANDED, motion: "taxiing" };

/** Returns 32 L and 40 L in two 40 L tanks, feeding from the left at 18 L/h, changed by `fields`. */
export function createEstimate(fields = {}, aircraft = AIRCRAFT) {
  return createSampleEstimate(aircraft, { updatedEpochMs: 0, ...fields });
}

/** Each step is an activity and its duration in minutes. */
export function runSteps(initialEstimate, ...steps) {
  return steps.reduce((estimate, [activity, durationMin]) => {
    const durationMs = durationMin * MS_PER_MINUTE;
    const epochMs = estimate.updatedEpochMs + durationMs;
    return advanceTime(applyActivity(estimate, activity), durationMs, epochMs);
  }, initialEstimate);
}

export function summarizeEstimate(estimate, unit = "litre") {
  return summarizeFuel(estimate, unit);
}

export function getLevelTexts(estimate) {
  return summarizeEstimate(estimate).tanks.map(({ levelText }) => levelText);
}
