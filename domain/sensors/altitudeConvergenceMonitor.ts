import { type AltitudeChange, MAX_TAXI_SPEED_MPS } from "@/domain/sensors/altitudeFix";

/** About 300 fpm: above the vertical speed that noise gives at rest. */
const MAX_STATIONARY_RATE_MPS = 1.5;
/** Steeper than any taxiway. */
const MAX_GROUND_GRADIENT = 0.1;
/** The rate of a single interval has this much more noise than the VSI, and responds sooner. */
const INTERVAL_NOISE_RATIO = 3;
/** A convergence slows gradually, so it ends only at this fraction of the limit. */
const SETTLED_FRACTION = 1 / 3;

/**
 * Returns a function that reports whether the altitude changes faster than is possible on the
 * ground, as it does while a receiver converges after a cold start. `rateMps` is that of the VSI.
 */
export function createAltitudeConvergenceMonitor(): (
  change: AltitudeChange,
  rateMps: number | null
) => boolean {
  let mayBeAirborne = false;
  let isConverging = false;

  return ({ intervalS, changeM, speedMps, inertialRateMps }, rateMps) => {
    // A headwind can slow an aircraft in flight to taxi speed, but the estimator keeps navigating.
    mayBeAirborne = speedMps > MAX_TAXI_SPEED_MPS || (mayBeAirborne && inertialRateMps !== null);
    const limitMps = MAX_STATIONARY_RATE_MPS + MAX_GROUND_GRADIENT * speedMps;
    const observedRateMps = Math.max(
      Math.abs(rateMps ?? 0),
      Math.abs(changeM / intervalS) / INTERVAL_NOISE_RATIO
    );
    isConverging = isConverging
      ? rateMps === null || observedRateMps > limitMps * SETTLED_FRACTION
      : !mayBeAirborne && observedRateMps > limitMps;
    return isConverging;
  };
}
