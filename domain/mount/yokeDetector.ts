import type { LiftBank } from "@/domain/mount/liftBank";
import { MAX_TAXI_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";
import { createVectorLowPassFilter } from "@/domain/sensors/lowPassFilter";

/** Of each of two stages. A side gust swings the direction of lift faster than a turn entry does. */
const GUST_TIME_CONSTANT_S = 0.5;
/** Slower rolls are mostly turbulence, and need little deflection. */
const MIN_ROLL_RATE_DEG_PER_S = 3;
/** Under less lift, as in a roll or a pushover, the ball moves far on any mount. */
const MIN_COORDINATED_LIFT_G = 0.7;
/** Evidence is forgotten over this much bank change, about two turn entries, and not over time. */
const MEMORY_DEG = 60;
/** The bank change that is needed in each direction: part of a turn entry, and of its exit. */
const MIN_BANK_CHANGE_DEG = 6;
/**
 * The gain is the device's deflection in degrees for each degree per second of roll rate. A yoke
 * has about 2 s, and adverse yaw gives a fixed mount up to 0.3 s.
 */
const MIN_DETECTING_GAIN_S = 0.75;
const MIN_HOLDING_GAIN_S = 0.5;

/** The filtered deflection lags, so the error of the horizon is already larger at this value. */
const MIN_SUSPECT_DEFLECTION_DEG = 6;
/** A turn entry ends within this time. A longer deflection is a slip. */
const MAX_SUSPECT_DURATION_S = 2.5;

/** `suspected` lasts for one deflected roll, unless earlier rolls that way have ruled a yoke out. */
type YokeFinding = "none" | "suspected" | "detected";

/** Sums over the rolls in one direction, signed so that both are positive on a yoke. */
interface RollEvidence {
  bankChangeDeg: number;
  deflectionDegS: number;
}

/**
 * Returns a function that finds a device that turns with the controls. A detection needs a
 * deflection into the roll in both directions: a slip or a roll offset deflects in only one.
 */
export function createYokeDetector(): (
  observation: MountObservation,
  lift: LiftBank
) => YokeFinding {
  const left: RollEvidence = { bankChangeDeg: 0, deflectionDegS: 0 };
  const right: RollEvidence = { bankChangeDeg: 0, deflectionDegS: 0 };
  const filter = createVectorLowPassFilter(GUST_TIME_CONSTANT_S, [0, 0, 0]);
  let isDetected = false;
  let deflectedS = 0;

  function indicatesYoke({ bankChangeDeg, deflectionDegS }: RollEvidence): boolean {
    const minGainS = isDetected ? MIN_HOLDING_GAIN_S : MIN_DETECTING_GAIN_S;
    return bankChangeDeg >= MIN_BANK_CHANGE_DEG && deflectionDegS >= minGainS * bankChangeDeg;
  }

  return ({ stepS, estimate, groundSpeedMps, ballAngleDeg }, lift) => {
    filter.addInput([lift.rateDegPerS, ballAngleDeg, 0], stepS);
    const [rateDegPerS, deflectionDeg] = filter.output;
    const isInFlight =
      estimate.status === "aided" &&
      (groundSpeedMps ?? 0) > MAX_TAXI_SPEED_MPS &&
      lift.liftG > MIN_COORDINATED_LIFT_G;
    if (isInFlight && Math.abs(rateDegPerS) > MIN_ROLL_RATE_DEG_PER_S) {
      const evidence = rateDegPerS < 0 ? left : right;
      const bankStepDeg = Math.abs(rateDegPerS) * stepS;
      const retention = Math.exp(-bankStepDeg / MEMORY_DEG);
      evidence.bankChangeDeg = retention * evidence.bankChangeDeg + bankStepDeg;
      evidence.deflectionDegS =
        retention * evidence.deflectionDegS + Math.sign(rateDegPerS) * deflectionDeg * stepS;
      isDetected = indicatesYoke(left) && indicatesYoke(right);
    }
    deflectedS = Math.abs(ballAngleDeg) > MIN_SUSPECT_DEFLECTION_DEG ? deflectedS + stepS : 0;
    if (isDetected) {
      return "detected";
    }
    const { bankChangeDeg, deflectionDegS } = ballAngleDeg < 0 ? left : right;
    const isSuspected =
      isInFlight &&
      deflectedS > 0 &&
      deflectedS < MAX_SUSPECT_DURATION_S &&
      Math.sign(ballAngleDeg) * lift.rateDegPerS > MIN_ROLL_RATE_DEG_PER_S &&
      deflectionDegS >= MIN_DETECTING_GAIN_S * bankChangeDeg;
    return isSuspected ? "suspected" : "none";
  };
}
