import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import type { AttitudeStatus } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** Consecutive consistent fixes that confirm an attitude. The first three can be fitted by any. */
const CONFIRMATION_FIX_COUNT = 4;
/** Each inconsistent fix adds 1 to the fault score, and each consistent fix subtracts this. */
const FAULT_SCORE_DECAY = 0.25;
/** More than one isolated outlier. */
const SUSPECT_FAULT_SCORE = 1;
/** More than the start and the end of one GPS jump, which add 2 each. */
const FAILED_FAULT_SCORE = 5;
const SUSPECT_TILT_SIGMA_RAD = convertToRadians(3);
const FAILED_TILT_SIGMA_RAD = convertToRadians(15);
const SUSPECT_GRAVITY_DISAGREEMENT_S = 0.75;
const FAILED_GRAVITY_DISAGREEMENT_S = 2;
/** Long enough for the pilot to notice the failure flag. */
const FAILURE_HOLD_S = 2;

export interface FilterHealth {
  /**
   * Null without a new fix. "slow" is too slow to navigate by, which makes gravity a valid
   * reference. "first" starts navigation, and has nothing to be compared with.
   */
  fixResult: "slow" | "first" | "consistent" | "inconsistent" | null;
  tiltSigmaRad: number;
  gravityDisagreementS: number;
  isGyroStuck: boolean;
  isAccelerometerStuck: boolean;
}

export interface IntegrityMonitor {
  /** Returns false when the filter has failed and must be replaced. */
  checkHealth: (health: FilterHealth, timeS: number) => boolean;
  /** Declares that the filter was discarded. */
  reset: () => void;
  getStatus: (timeS: number) => AttitudeStatus;
}

export function createIntegrityMonitor(): IntegrityMonitor {
  let status: AttitudeStatus = "aligning";
  let faultScore = 0;
  let consistentFixCount = 0;
  let lastConsistentTimeS = Number.NEGATIVE_INFINITY;
  /** Null once an attitude has been shown again. */
  let failureTimeS: number | null = null;
  let lastFixTimeS = Number.NEGATIVE_INFINITY;

  function reset(): void {
    status = "aligning";
    faultScore = 0;
    consistentFixCount = 0;
    failureTimeS = null;
  }

  function countFix(fixResult: FilterHealth["fixResult"], timeS: number): void {
    lastFixTimeS = timeS;
    if (fixResult === "inconsistent") {
      faultScore += 1;
      consistentFixCount = faultScore > SUSPECT_FAULT_SCORE ? 0 : consistentFixCount;
    } else if (fixResult === "first") {
      consistentFixCount = 0;
    } else {
      faultScore = Math.max(faultScore - FAULT_SCORE_DECAY, 0);
      consistentFixCount += fixResult === "slow" ? CONFIRMATION_FIX_COUNT : 1;
      lastConsistentTimeS = timeS;
    }
  }

  function selectStatus(health: FilterHealth, timeS: number): AttitudeStatus {
    if (health.isGyroStuck) {
      return "failed";
    }
    const isConfirmed =
      consistentFixCount >= CONFIRMATION_FIX_COUNT &&
      timeS - lastConsistentTimeS < GPS_TIMEOUT_S &&
      faultScore <= SUSPECT_FAULT_SCORE &&
      health.tiltSigmaRad < SUSPECT_TILT_SIGMA_RAD &&
      health.gravityDisagreementS < SUSPECT_GRAVITY_DISAGREEMENT_S &&
      !health.isAccelerometerStuck;
    if (isConfirmed) {
      return "aided";
    }
    // The fault may persist, so a new attitude stays hidden for as long as GPS could confirm it.
    const isAwaitingConfirmation = failureTimeS !== null && timeS - lastFixTimeS < GPS_TIMEOUT_S;
    return isAwaitingConfirmation ? "aligning" : "unaided";
  }

  return {
    checkHealth(health, timeS) {
      if (health.fixResult) {
        countFix(health.fixResult, timeS);
      }
      // A NaN sigma fails its comparison, and therefore the filter.
      const isUsable =
        faultScore < FAILED_FAULT_SCORE &&
        health.tiltSigmaRad < FAILED_TILT_SIGMA_RAD &&
        health.gravityDisagreementS < FAILED_GRAVITY_DISAGREEMENT_S;
      if (!isUsable) {
        reset();
        failureTimeS = timeS;
        return false;
      }
      status = selectStatus(health, timeS);
      if (status === "aided" && timeS - (failureTimeS ?? 0) > FAILURE_HOLD_S) {
        failureTimeS = null;
      }
      return true;
    },
    reset,
    getStatus: (timeS) =>
      failureTimeS !== null && timeS - failureTimeS < FAILURE_HOLD_S ? "failed" : status,
  };
}
