import { MAX_PARKED_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";
import type { Vector3 } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";

/** The attitudes of a parked aircraft: from a downhill ramp to a tailwheel aircraft uphill. */
const MIN_GROUND_PITCH_DEG = -8;
const MAX_GROUND_PITCH_DEG = 17;
const MAX_GROUND_ROLL_DEG = 10;
/** A device in a steady hand stays below this. */
const MAX_STEADY_RATE_DEG_PER_S = 4;
/** Longer than a pause while the device is put into its mount. */
const PERSISTENCE_S = 2;

function isGroundAttitude([x, y, z]: Vector3, isYokeMode: boolean): boolean {
  const pitchDeg = convertToDegrees(Math.atan2(-x, Math.hypot(y, z)));
  // A parked yoke can rest at any deflection.
  const rollDeg = isYokeMode ? 0 : convertToDegrees(Math.atan2(y, z));
  return (
    pitchDeg >= MIN_GROUND_PITCH_DEG &&
    pitchDeg <= MAX_GROUND_PITCH_DEG &&
    Math.abs(rollDeg) <= MAX_GROUND_ROLL_DEG
  );
}

/**
 * Returns a function that is true once a parked device has rested at an attitude that no aircraft
 * has on the ground. Only resting at a possible attitude clears it, so it lasts into the flight.
 */
export function createGroundAttitudeMonitor(): (
  observation: MountObservation,
  isYokeMode: boolean
) => boolean {
  let isImplausible = false;
  let contradictionS = 0;

  return ({ stepS, groundSpeedMps, apparentDownMps2, angularSpeedDegPerS }, isYokeMode) => {
    const isAtRest =
      (groundSpeedMps ?? 0) < MAX_PARKED_SPEED_MPS &&
      angularSpeedDegPerS < MAX_STEADY_RATE_DEG_PER_S;
    const contradictsResult =
      isAtRest && isGroundAttitude(apparentDownMps2, isYokeMode) === isImplausible;
    contradictionS = contradictsResult ? contradictionS + stepS : 0;
    if (contradictionS >= PERSISTENCE_S) {
      isImplausible = !isImplausible;
      contradictionS = 0;
    }
    return isImplausible;
  };
}
