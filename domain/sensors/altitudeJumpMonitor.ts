import type { AltitudeChange } from "@/domain/sensors/altitudeFix";

/**
 * Per second between the fixes. It is three standard deviations for a receiver with 3 m of noise,
 * and a smaller step moves the VSI by less than 1,000 fpm.
 */
const MAX_RESIDUAL_M = 12;

/** Returns a function that gives the size of a jump in metres, or null for a plausible change. */
export function createAltitudeJumpMonitor(): (change: AltitudeChange) => number | null {
  let lastIntervalRateMps: number | null = null;

  return ({ intervalS, changeM, inertialRateMps, previousRateMps }) => {
    // Without the estimator, a rate that two successive intervals share is a manoeuvre.
    const expectedRatesMps =
      inertialRateMps === null ? [previousRateMps, lastIntervalRateMps] : [inertialRateMps];
    lastIntervalRateMps = changeM / intervalS;

    const residualsM = expectedRatesMps
      .filter((rateMps) => rateMps !== null)
      .map((rateMps) => changeM - rateMps * intervalS);
    const limitM = MAX_RESIDUAL_M * Math.max(intervalS, 1);
    const isJump = residualsM.every((residualM) => Math.abs(residualM) > limitM);
    return isJump ? (residualsM[0] ?? null) : null;
  };
}
