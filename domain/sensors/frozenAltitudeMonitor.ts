import { type AltitudeChange, MAX_TAXI_SPEED_MPS } from "@/domain/sensors/altitudeFix";

/** Several times the resolution of a receiver, and reached before the VSI is 1,000 fpm wrong. */
const MAX_UNREPORTED_CHANGE_M = 10;
/** Without the estimator, a climb can start unobserved. At 1,000 fpm it gains 200 ft in 12 s. */
const MAX_UNAIDED_REPETITION_S = 10;

/**
 * Returns a function that reports whether the fixes repeat an altitude that the aircraft has left.
 * A repetition at taxi speed is normal, and changes nothing.
 */
export function createFrozenAltitudeMonitor(): (change: AltitudeChange) => boolean {
  let unreportedChangeM = 0;
  let unaidedRepetitionS = 0;
  let isFrozen = false;

  return ({ intervalS, changeM, speedMps, inertialRateMps, previousRateMps }) => {
    if (changeM !== 0) {
      unreportedChangeM = 0;
      unaidedRepetitionS = 0;
      isFrozen = false;
    } else if (speedMps > MAX_TAXI_SPEED_MPS) {
      // Climb and descent both count, because the repeats pull the estimator's net change to 0.
      unreportedChangeM += Math.abs(inertialRateMps ?? previousRateMps ?? 0) * intervalS;
      unaidedRepetitionS += inertialRateMps === null ? intervalS : 0;
      isFrozen ||=
        unreportedChangeM > MAX_UNREPORTED_CHANGE_M ||
        unaidedRepetitionS >= MAX_UNAIDED_REPETITION_S;
    }
    return isFrozen;
  };
}
