import { MIN_FLIGHT_SPEED_MPS, TAKEOFF_RUN_S } from "@/domain/attitude/sampleValidation";
import type { MountObservation } from "@/domain/mount/mountObservation";
import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import type { VelocityEstimate } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/**
 * Ranges of the angle of attack, relative to cruise. Full flap at its limit speed lowers it by
 * about 5°, and a stall is about 15° above it.
 */
const PLAUSIBLE_RANGE_DEG = { minimum: -6.5, maximum: 17 };
/** Narrower, so that slow flight does not clear the error of a three-point levelling. */
const CLEARING_RANGE_DEG = { minimum: -2, maximum: 10 };
/** Beyond an ordinary gust, so this counts within `RECENT_TIME_CONSTANT_S`, and while it lasts. */
const GROSS_RANGE_DEG = { minimum: -10.5, maximum: 21 };
/** Longer than a thermal or a gust, which GPS cannot separate from the angle of attack. */
const MEAN_TIME_CONSTANT_S = 15;
const RECENT_TIME_CONSTANT_S = 1;
/** The unknown headwind or tailwind, which changes the flight path angle over the ground. */
const WIND_ALLOWANCE_MPS = 10;
/** In a steeper bank, pitch minus flight path is no longer the angle of attack. */
const MAX_BANK_DEG = 30;

/** More than an aircraft out of rudder trim shows. */
const MIN_CROOKED_BALL_ANGLE_DEG = 7;
/** Longer than a slip on final approach. */
const CROOKED_PERSISTENCE_S = 75;
/** 0.36 g sideways: beyond a full slip, and beyond a taxi turn. */
const MIN_GROSS_BALL_ANGLE_DEG = 20;

/** Returns true for an error in the offset. */
type LevelCheck = (observation: MountObservation) => boolean;

/** Returns the angle of attack closest to the plausible range that any allowed wind gives. */
function calculateAngleOfAttackDeg(pitchDeg: number, velocity: VelocityEstimate): number {
  const { speedMps, verticalSpeedMps } = velocity;
  const isNoseLow = pitchDeg < velocity.flightPathDeg;
  const windMps = isNoseLow === verticalSpeedMps > 0 ? WIND_ALLOWANCE_MPS : -WIND_ALLOWANCE_MPS;
  const airspeedMps = Math.max(speedMps + windMps, MIN_FLIGHT_SPEED_MPS);
  return pitchDeg - convertToDegrees(Math.atan2(verticalSpeedMps, airspeedMps));
}

function isInRange(angleDeg: number, { minimum, maximum }: typeof PLAUSIBLE_RANGE_DEG): boolean {
  return angleDeg >= minimum && angleDeg <= maximum;
}

function createAngleOfAttackCheck(): LevelCheck {
  let meanDeg = 0;
  let recentDeg = 0;
  let isMeanImplausible = false;

  return ({ stepS, estimate: { rollDeg, pitchDeg, velocity }, ballAngleDeg }) => {
    const isMeasurable = velocity !== null && Math.abs(rollDeg - ballAngleDeg) < MAX_BANK_DEG;
    const angleDeg = isMeasurable ? calculateAngleOfAttackDeg(pitchDeg, velocity) : meanDeg;
    // At a lower speed the angle is a ground attitude, which only the gross range allows for.
    if (isMeasurable && velocity.speedMps > MIN_FLIGHT_SPEED_MPS) {
      // The limit keeps a few seconds in the pilot's hand from dominating the mean.
      const limitedDeg = clampToRange(angleDeg, GROSS_RANGE_DEG.minimum, GROSS_RANGE_DEG.maximum);
      meanDeg += calculateLowPassWeight(stepS, MEAN_TIME_CONSTANT_S) * (limitedDeg - meanDeg);
    }
    recentDeg += calculateLowPassWeight(stepS, RECENT_TIME_CONSTANT_S) * (angleDeg - recentDeg);
    isMeanImplausible = !isInRange(
      meanDeg,
      isMeanImplausible ? CLEARING_RANGE_DEG : PLAUSIBLE_RANGE_DEG
    );
    return isMeanImplausible || !isInRange(recentDeg, GROSS_RANGE_DEG);
  };
}

function createBallCheck(): LevelCheck {
  let offCentreS = 0;

  return ({ stepS, estimate, ballAngleDeg }) => {
    if (Math.abs(ballAngleDeg) < MIN_CROOKED_BALL_ANGLE_DEG) {
      offCentreS = 0;
    } else if ((estimate.velocity?.speedMps ?? 0) > MIN_FLIGHT_SPEED_MPS) {
      offCentreS += stepS;
    }
    return offCentreS >= CROOKED_PERSISTENCE_S;
  };
}

/** Covers the low speeds and the takeoff run, where the estimator detects no displacement. */
function createSlowRollCheck(): LevelCheck {
  let remainingTakeoffS = 0;

  return ({ stepS, estimate: { velocity }, ballAngleDeg }) => {
    if (!velocity) {
      return false;
    }
    const isSlow = velocity.speedMps < MIN_FLIGHT_SPEED_MPS;
    remainingTakeoffS = isSlow ? TAKEOFF_RUN_S : remainingTakeoffS - stepS;
    return remainingTakeoffS > 0 && Math.abs(ballAngleDeg) > MIN_GROSS_BALL_ANGLE_DEG;
  };
}

/**
 * Returns a function that is true while the mount offset contradicts the motion of the aircraft.
 * Create a new one for each offset.
 */
export function createLevelMonitor(): (
  observation: MountObservation,
  isYokeMode: boolean
) => boolean {
  const checkAngleOfAttack = createAngleOfAttackCheck();
  const checkBall = createBallCheck();
  const checkSlowRoll = createSlowRollCheck();

  return (observation, isYokeMode) => {
    const hasPitchError = checkAngleOfAttack(observation);
    const hasRollOffset = checkBall(observation);
    const isDisplaced = checkSlowRoll(observation);
    // In yoke mode the roll of the device does not reach the display.
    return hasPitchError || (!isYokeMode && (hasRollOffset || isDisplaced));
  };
}
