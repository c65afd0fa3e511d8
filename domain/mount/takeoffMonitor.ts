import { TAKEOFF_RUN_S } from "@/domain/attitude/sampleValidation";
import { MAX_TAXI_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";

/** No aircraft rolls this far nose down, but a raised tail reads so after a three-point levelling. */
const MIN_RUNWAY_PITCH_DEG = -5.5;
/** Beyond any three-point attitude. The device is off its mount, and the offset may be correct. */
const MIN_MOUNTED_PITCH_DEG = -18;
/** A 3% runway slope at lift-off speed. */
const MAX_RUNWAY_VERTICAL_SPEED_MPS = 0.8;
/** Longer than a bump or an overshoot of the rising tail. */
const PERSISTENCE_S = 1.5;

/** Returns a function that is true while the pitch on a takeoff run proves the offset wrong. */
export function createTakeoffMonitor(): (observation: MountObservation) => boolean {
  let remainingTakeoffS = 0;
  let noseDownS = 0;

  return ({ stepS, estimate: { pitchDeg, velocity } }) => {
    if (!velocity) {
      return false;
    }
    const isTaxiing = velocity.speedMps < MAX_TAXI_SPEED_MPS;
    remainingTakeoffS = isTaxiing ? TAKEOFF_RUN_S : remainingTakeoffS - stepS;
    const isNoseDownOnRunway =
      !isTaxiing &&
      remainingTakeoffS > 0 &&
      Math.abs(velocity.verticalSpeedMps) < MAX_RUNWAY_VERTICAL_SPEED_MPS &&
      pitchDeg < MIN_RUNWAY_PITCH_DEG &&
      pitchDeg > MIN_MOUNTED_PITCH_DEG;
    noseDownS = isNoseDownOnRunway ? noseDownS + stepS : 0;
    return noseDownS >= PERSISTENCE_S;
  };
}
