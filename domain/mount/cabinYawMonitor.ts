import type { MountObservation } from "@/domain/mount/mountObservation";
import { createVectorLowPassFilter } from "@/domain/sensors/lowPassFilter";
import { convertToDegrees, convertToRadians, normalizeSignedAngle } from "@/utils/angles";
import { roundToStep } from "@/utils/numbers";

/** Of each of two stages. Spans the interval between fixes. */
const TIME_CONSTANT_S = 0.7;
/** A turn at 4° of bank, or a weak takeoff run. A tilt error of 2° produces half of it. */
const MIN_ACCELERATION_MPS2 = 0.7;
/** Faster than an aircraft is pushed backward by hand. */
const MIN_SPEED_MPS = 3;
/** In a faster turn the wind changes the groundspeed, with no force along the aircraft. */
const MAX_STRAIGHT_RATE_RAD_PER_S = convertToRadians(1.5);
/** A yaw further than this from a multiple of 90° is not a wrong screen rotation. */
const MAX_YAW_RESIDUAL_DEG = 30;
/** Longer than a gust or a swerve. */
const PERSISTENCE_S = 2;

/**
 * Returns a function that finds a flat device whose assumed top edge does not point forward, which
 * gravity cannot detect. It compares the horizontal force with that of an aircraft that moves
 * forward, and returns the rotation about the vertical that corrects the axes: 0, ±90 or 180°,
 * or null while the acceleration is too small to determine it.
 */
export function createCabinYawMonitor(): (observation: MountObservation) => number | null {
  const measured = createVectorLowPassFilter(TIME_CONSTANT_S, [0, 0, 0]);
  const expected = createVectorLowPassFilter(TIME_CONSTANT_S, [0, 0, 0]);
  let previousSpeedMps: number | null = null;
  let candidateDeg: number | null = null;
  let candidateS = 0;

  function measureYawDeg(speedMps: number): number | null {
    const [forwardMps2, rightMps2] = measured.output;
    const [speedRateMps2, centripetalMps2, turnRateRadPerS] = expected.output;
    const alongMps2 = Math.abs(turnRateRadPerS) < MAX_STRAIGHT_RATE_RAD_PER_S ? speedRateMps2 : 0;
    if (
      speedMps < MIN_SPEED_MPS ||
      Math.hypot(forwardMps2, rightMps2) < MIN_ACCELERATION_MPS2 ||
      Math.hypot(alongMps2, centripetalMps2) < MIN_ACCELERATION_MPS2
    ) {
      return null;
    }
    const yawDeg = convertToDegrees(
      Math.atan2(centripetalMps2, alongMps2) - Math.atan2(rightMps2, forwardMps2)
    );
    const quarterTurnDeg = roundToStep(yawDeg, 90);
    return Math.abs(yawDeg - quarterTurnDeg) < MAX_YAW_RESIDUAL_DEG
      ? normalizeSignedAngle(quarterTurnDeg)
      : null;
  }

  return ({
    stepS,
    estimate,
    hasAttitude,
    groundSpeedMps,
    wingsLevelForceMps2,
    turnRateRadPerS,
  }) => {
    if (!hasAttitude || groundSpeedMps === null || stepS === 0) {
      previousSpeedMps = null;
      candidateS = 0;
      return null;
    }
    const [forceX, forceY, forceZ] = wingsLevelForceMps2;
    const pitchRad = convertToRadians(estimate.pitchDeg);
    const speedRateMps2 = (groundSpeedMps - (previousSpeedMps ?? groundSpeedMps)) / stepS;
    previousSpeedMps = groundSpeedMps;
    measured.addInput(
      [forceX * Math.cos(pitchRad) + forceZ * Math.sin(pitchRad), forceY, 0],
      stepS
    );
    expected.addInput([speedRateMps2, groundSpeedMps * turnRateRadPerS, turnRateRadPerS], stepS);

    const yawDeg = measureYawDeg(groundSpeedMps);
    candidateS = yawDeg === candidateDeg ? candidateS + stepS : 0;
    candidateDeg = yawDeg;
    // An unaided tilt error reads as a horizontal force, and carries its own flag meanwhile.
    return candidateS >= PERSISTENCE_S && estimate.status === "aided" ? candidateDeg : null;
  };
}
