import { vec3 } from "gl-matrix";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import { calculateGpsVelocity } from "@/domain/attitude/measurements";
import {
  GPS_TIMEOUT_S,
  MIN_FLIGHT_SPEED_MPS,
  MIN_NAVIGATION_SPEED_MPS,
} from "@/domain/attitude/sampleValidation";
import type { GpsMeasurement, Vector3 } from "@/types/attitude";

/** Phones measure once a second. */
const MIN_MEASUREMENT_INTERVAL_S = 1;
/** A briefer motion may itself be the false one, as when a parked receiver reports a spike. */
const MIN_MOVING_FIX_COUNT = 4;
/** A fix this close to the inertial velocity is plausible, and the filter's gate tests it. */
const MAX_AGREEING_ERROR_MPS = 6;
/** A false velocity that the aircraft's own crosses in a turn agrees for fewer fixes. */
const MIN_AGREEING_FIX_COUNT = 5;
/** Longer than a spoofing zone takes to cross. An aircraft may have landed by then. */
const STANDSTILL_REJECTION_TIMEOUT_S = 600;
/** Shorter, because the fixes before the jump may have been the false ones. */
const MOTION_REJECTION_TIMEOUT_S = 90;

interface InertialReference {
  /** Horizontal, at the time when the fix was measured. Null unless the filter is navigating. */
  velocityMps: Vector3 | null;
  /** The fixes before this one agreed with the motion sensors. */
  isConfirmed: boolean;
}

export interface FalseFixMonitor {
  addStep: (step: ImuStep) => void;
  /** Returns false for a fix that neither the filter nor an alignment may use. */
  checkFix: (fix: GpsMeasurement, reference: InertialReference) => boolean;
  isRejecting: () => boolean;
}

function isStandstill(fix: GpsMeasurement): boolean {
  return fix.speedMps < MIN_NAVIGATION_SPEED_MPS;
}

function isAgreeing(fix: GpsMeasurement, velocityMps: Vector3 | null): boolean {
  return (
    velocityMps !== null &&
    vec3.distance(velocityMps, calculateGpsVelocity(fix)) < MAX_AGREEING_ERROR_MPS
  );
}

function isAfterOutage(startFix: GpsMeasurement, fix: GpsMeasurement): boolean {
  return Math.abs(fix.timeS - startFix.timeS) > GPS_TIMEOUT_S;
}

/**
 * Rejects the fixes that follow a change of velocity which the accelerometer rules out at any
 * attitude, as spoofing causes. It keeps its state when the filter is replaced.
 */
export function createFalseFixMonitor(): FalseFixMonitor {
  let previousFix: GpsMeasurement | null = null;
  /** The integral of the magnitude of the specific force since `previousFix`, and its duration. */
  let impulseMps = 0;
  let impulseDurationS = 0;
  let movingFixCount = 0;
  let rejectionStartS: number | null = null;
  let agreeingFixCount = 0;

  function isImpossibleChange(startFix: GpsMeasurement, fix: GpsMeasurement): boolean {
    const changeMps = vec3.distance(calculateGpsVelocity(startFix), calculateGpsVelocity(fix));
    // Motion samples can be missing, and a late delivery shortens the next interval.
    const intervalS = Math.max(fix.timeS - startFix.timeS, MIN_MEASUREMENT_INTERVAL_S);
    return changeMps > (impulseMps / impulseDurationS) * intervalS;
  }

  function shouldStartRejection(
    startFix: GpsMeasurement,
    fix: GpsMeasurement,
    { velocityMps, isConfirmed }: InertialReference
  ): boolean {
    if (movingFixCount < MIN_MOVING_FIX_COUNT) {
      return false;
    }
    // Jamming often precedes spoofing, and any change is possible in a long outage.
    if (isAfterOutage(startFix, fix)) {
      return (
        isStandstill(fix) && velocityMps !== null && vec3.length(velocityMps) > MIN_FLIGHT_SPEED_MPS
      );
    }
    return isImpossibleChange(startFix, fix) && (isStandstill(fix) || isConfirmed);
  }

  function shouldEndRejection(
    startFix: GpsMeasurement,
    fix: GpsMeasurement,
    elapsedS: number
  ): boolean {
    if (agreeingFixCount >= MIN_AGREEING_FIX_COUNT) {
      return true;
    }
    if (isStandstill(fix)) {
      return elapsedS > STANDSTILL_REJECTION_TIMEOUT_S;
    }
    const hasJumpedAgain = isAfterOutage(startFix, fix)
      ? !isAgreeing(fix, calculateGpsVelocity(startFix))
      : isImpossibleChange(startFix, fix);
    return isStandstill(startFix) || hasJumpedAgain || elapsedS > MOTION_REJECTION_TIMEOUT_S;
  }

  function updateRejection(
    startFix: GpsMeasurement,
    fix: GpsMeasurement,
    reference: InertialReference
  ): void {
    agreeingFixCount = isAgreeing(fix, reference.velocityMps) ? agreeingFixCount + 1 : 0;
    if (rejectionStartS === null) {
      if (agreeingFixCount === 0 && shouldStartRejection(startFix, fix, reference)) {
        rejectionStartS = fix.timeS;
      }
    } else if (shouldEndRejection(startFix, fix, Math.abs(fix.timeS - rejectionStartS))) {
      rejectionStartS = null;
    }
  }

  return {
    addStep({ accelerometer, durationS }) {
      impulseMps += vec3.length(accelerometer.mean) * durationS;
      impulseDurationS += durationS;
    },
    checkFix(fix, reference) {
      if (previousFix) {
        updateRejection(previousFix, fix, reference);
      }
      previousFix = fix;
      impulseMps = 0;
      impulseDurationS = 0;
      if (rejectionStartS === null) {
        movingFixCount = isStandstill(fix) ? 0 : movingFixCount + 1;
      }
      return rejectionStartS === null;
    },
    isRejecting: () => rejectionStartS !== null,
  };
}
