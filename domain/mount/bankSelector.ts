import type { LiftBank } from "@/domain/mount/liftBank";
import { MAX_TAXI_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";
import { normalizeSignedAngle } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/** Under less lift, as in a pushover, its direction no longer shows the bank. */
const MIN_LIFT_G = 0.4;
/** A change between the device's roll and the lift bank takes this long, so the horizon never steps. */
const BLEND_DURATION_S = 1;
/** A slip misreads by the ball angle, and an error of this size is misleading. */
const MIN_RAISING_DISAGREEMENT_DEG = 10;
const MIN_HOLDING_DISAGREEMENT_DEG = 7;
/** Longer than the yoke stays deflected after the bank has stopped changing. */
const SUSTAINED_DISAGREEMENT_S = 2;
/** A faster roll into the deflection explains it. */
const MIN_EXPLAINING_RATE_DEG_PER_S = 4;

interface DisplayedBank {
  rollDeg: number;
  /** Has meaning only in yoke mode. */
  isSuspect: boolean;
}

/** Returns a function that selects the bank to display, and checks it against the device's roll. */
export function createBankSelector(): (
  observation: MountObservation,
  lift: LiftBank,
  isYokeMode: boolean
) => DisplayedBank {
  let liftWeight = 0;
  let disagreementS = 0;

  function updateDisagreement(observation: MountObservation, lift: LiftBank): void {
    const { stepS, ballAngleDeg, groundSpeedMps } = observation;
    const limitDeg =
      disagreementS > 0 ? MIN_HOLDING_DISAGREEMENT_DEG : MIN_RAISING_DISAGREEMENT_DEG;
    // A pilot holds the yoke deflected while taxiing in a crosswind.
    const isTaxiing = groundSpeedMps !== null && groundSpeedMps < MAX_TAXI_SPEED_MPS;
    if (isTaxiing || Math.abs(ballAngleDeg) < limitDeg) {
      disagreementS = 0;
    } else if (Math.sign(ballAngleDeg) * lift.rateDegPerS < MIN_EXPLAINING_RATE_DEG_PER_S) {
      disagreementS += stepS;
    }
  }

  return (observation, lift, isYokeMode) => {
    const { stepS, estimate, hasAttitude } = observation;
    const hasLift = Math.abs(lift.liftG) >= MIN_LIFT_G;
    // Without a horizon on display there is no step to hide.
    const weightStep = hasAttitude ? stepS / BLEND_DURATION_S : 1;
    liftWeight = clampToRange(
      liftWeight + (isYokeMode && hasLift ? weightStep : -weightStep),
      0,
      1
    );
    updateDisagreement(observation, lift);

    const differenceDeg = normalizeSignedAngle(lift.bankDeg - estimate.rollDeg);
    const blendErrorDeg = (1 - liftWeight) * Math.abs(differenceDeg);
    return {
      rollDeg:
        liftWeight > 0
          ? normalizeSignedAngle(estimate.rollDeg + liftWeight * differenceDeg)
          : estimate.rollDeg,
      isSuspect:
        !hasLift ||
        blendErrorDeg > MIN_RAISING_DISAGREEMENT_DEG ||
        disagreementS >= SUSTAINED_DISAGREEMENT_S,
    };
  };
}
