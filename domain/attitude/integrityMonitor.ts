import { createResidualMonitor } from "@/domain/attitude/residualMonitor";
import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import type { AttitudeStatus } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

const FAULT_SCORE_CHANGES = {
  consistent: -0.25,
  /** The track has stalled in a turn that the gyro confirms, which indicates no filter fault. */
  lagging: 0,
  inconsistent: 1,
  /** Most likely a fault of the receiver, so the filter may coast through nine of these. */
  jump: 0.5,
  /** The first fix of a start in motion. Any tilt fits the next three, so four must follow. */
  unconfirmed: 2,
};
/** The score after one isolated outlier. */
const MAX_AIDED_FAULT_SCORE = 1;
/** An alignment in turbulence can be far off, until two consistent fixes bring the score to this. */
const MAX_ALIGNED_FAULT_SCORE = 1.5;
/** Allows two recoveries in close succession, which add 2 each. */
const FAILED_FAULT_SCORE = 5;
/** The limit is lower for becoming aided than for staying so, so that the flag does not flicker. */
const CONFIRMING_TILT_SIGMA_RAD = convertToRadians(2.5);
const MAX_AIDED_TILT_SIGMA_RAD = convertToRadians(3);

const FAILED_TILT_SIGMA_RAD = convertToRadians(15);
/** Above the value that a takeoff run reaches before GPS reports it. */
const MAX_AIDED_GRAVITY_DISAGREEMENT_S = 1;
const FAILED_GRAVITY_DISAGREEMENT_S = 2;
/** Long enough for the pilot to notice the failure flag. */
const FAILURE_HOLD_S = 2;

export type FixResult = keyof typeof FAULT_SCORE_CHANGES;

export interface FixOutcome {
  result: FixResult;
  /** Distance between the velocity of the fix and its prediction, or 0 without a prediction. */
  residualMps: number;
}

export interface FilterHealth {
  /** Null without a new fix. */
  fixOutcome: FixOutcome | null;
  tiltSigmaRad: number;
  gravityDisagreementS: number;
  isTurnUnexplained: boolean;
  isGyroStuck: boolean;
  isAccelerometerStuck: boolean;
}

export interface IntegrityMonitor {
  /** Returns false when the filter has failed and must be replaced. */
  checkHealth: (health: FilterHealth, timeS: number) => boolean;
  /** Declares that the filter was discarded. */
  resetStatus: () => void;
  getStatus: (timeS: number) => AttitudeStatus;
  /** The latest fix has jumped away from motion sensors that were predicting well. */
  hasFixJumped: () => boolean;
}

export function createIntegrityMonitor(): IntegrityMonitor {
  const residualMonitor = createResidualMonitor();
  let status: AttitudeStatus = "aligning";
  let faultScore = 0;
  let lastFix: { result: FixResult; timeS: number } | null = null;
  /** Null once a new attitude has been displayed. */
  let failureTimeS: number | null = null;

  function resetStatus(): void {
    status = "aligning";
    faultScore = 0;
    lastFix = null;
    failureTimeS = null;
  }

  function isFailureHeld(timeS: number): boolean {
    return failureTimeS !== null && timeS - failureTimeS < FAILURE_HOLD_S;
  }

  function addFixOutcome({ result, residualMps }: FixOutcome, timeS: number): void {
    const isPredicted = lastFix !== null && timeS - lastFix.timeS < GPS_TIMEOUT_S;
    if (isPredicted && (result === "consistent" || result === "inconsistent")) {
      residualMonitor.addResidual(residualMps);
    }
    lastFix = { result, timeS };
    faultScore = Math.max(faultScore + FAULT_SCORE_CHANGES[result], 0);
  }

  function selectStatus(health: FilterHealth, timeS: number): AttitudeStatus {
    if (health.isGyroStuck || isFailureHeld(timeS)) {
      return "failed";
    }
    const recentFix = lastFix && timeS - lastFix.timeS < GPS_TIMEOUT_S ? lastFix : null;
    const maxTiltSigmaRad =
      status === "aided" ? MAX_AIDED_TILT_SIGMA_RAD : CONFIRMING_TILT_SIGMA_RAD;
    const isConfirmed =
      (recentFix?.result === "consistent" || recentFix?.result === "lagging") &&
      !residualMonitor.isExcessive() &&
      faultScore <= MAX_AIDED_FAULT_SCORE &&
      health.tiltSigmaRad <= maxTiltSigmaRad &&
      health.gravityDisagreementS <= MAX_AIDED_GRAVITY_DISAGREEMENT_S &&
      !health.isTurnUnexplained &&
      !health.isAccelerometerStuck;
    if (isConfirmed) {
      return "aided";
    }
    // While GPS can still correct it, hide an attitude that is coarse or that follows a failure.
    const isCoarse = status === "aligning" && faultScore > MAX_ALIGNED_FAULT_SCORE;
    return recentFix && (isCoarse || failureTimeS !== null) ? "aligning" : "unaided";
  }

  return {
    checkHealth(health, timeS) {
      if (health.fixOutcome) {
        addFixOutcome(health.fixOutcome, timeS);
      }
      // A NaN sigma fails its comparison, and therefore the filter.
      const isUsable =
        faultScore < FAILED_FAULT_SCORE &&
        health.tiltSigmaRad < FAILED_TILT_SIGMA_RAD &&
        health.gravityDisagreementS < FAILED_GRAVITY_DISAGREEMENT_S;
      if (!isUsable) {
        resetStatus();
        failureTimeS = timeS;
        return false;
      }
      status = selectStatus(health, timeS);
      if (status === "aided" || status === "unaided") {
        failureTimeS = null;
      }
      return true;
    },
    resetStatus,
    getStatus: (timeS) => (isFailureHeld(timeS) ? "failed" : status),
    hasFixJumped: () => lastFix?.result === "jump" && !residualMonitor.isExcessive(),
  };
}
