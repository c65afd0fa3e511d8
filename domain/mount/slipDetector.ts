import type { MountObservation } from "@/domain/mount/mountObservation";
import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import { convertToDegrees } from "@/utils/angles";

/** Averages the side gusts of light turbulence. */
const TIME_CONSTANT_S = 1.5;
/** Within an aircraft's rudder trim. */
const MAX_CENTRED_BALL_DEG = 2;
/** About one ball width. */
const MIN_SLIPPING_BALL_DEG = 4;
/** Longer than a pilot holds a slip at constant altitude and speed. */
const MAX_SLIP_DURATION_S = 30;

/**
 * Returns a function that is true for 30 s after the ball has left the centre. A straight slip and
 * a roll offset of the mount read the same at any instant, but only the offset persists.
 */
export function createSlipDetector(): (observation: MountObservation) => boolean {
  let ballDeg: number | null = null;
  let offCentreS = Number.POSITIVE_INFINITY;

  return ({ stepS, estimate, apparentDownMps2: [x, y, z] }) => {
    offCentreS += stepS;
    // The motion filter starts with a centred ball, and has settled once there is a velocity.
    if (!estimate.deviceVelocity) {
      return false;
    }
    // Unlike `ballAngleDeg`, this angle is defined for a flat device that is not yet levelled.
    const angleDeg = convertToDegrees(Math.atan2(y, Math.hypot(x, z)));
    ballDeg ??= angleDeg;
    ballDeg += calculateLowPassWeight(stepS, TIME_CONSTANT_S) * (angleDeg - ballDeg);
    if (Math.abs(ballDeg) < MAX_CENTRED_BALL_DEG) {
      offCentreS = 0;
    }
    return Math.abs(ballDeg) > MIN_SLIPPING_BALL_DEG && offCentreS < MAX_SLIP_DURATION_S;
  };
}
