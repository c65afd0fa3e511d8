import { vec3 } from "gl-matrix";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import { calculateGpsVelocity } from "@/domain/attitude/measurements";
import {
  GPS_TIMEOUT_S,
  MIN_FLIGHT_SPEED_MPS,
  MIN_NAVIGATION_SPEED_MPS,
} from "@/domain/attitude/sampleValidation";
import type { GpsMeasurement, Vector3 } from "@/types/attitude";

/** A fix this close to the inertial velocity is plausible, and the filter's gate judges it. */
const MAX_AGREEING_ERROR_MPS = 6;
/** Longer than a spoofing zone takes to cross. An aircraft may have landed by then. */
const STANDSTILL_REJECTION_TIMEOUT_S = 600;
/** Shorter, because the fixes before the jump may have been the false ones. */
const MOTION_REJECTION_TIMEOUT_S = 90;

export interface InertialReference {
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

/**
 * Rejects the fixes that follow a change of velocity which the accelerometer rules out at any
 * attitude, as spoofing causes. It keeps its state when the filter is replaced.
 */
export function createFalseFixMonitor(): FalseFixMonitor {
  let previousFix: GpsMeasurement | null = null;
  /** The integral of the magnitude of the specific force since `previousFix`. */
  let maxVelocityChangeMps = 0;
  let rejectionStartS: number | null = null;

  function isImpossibleChange(startFix: GpsMeasurement, fix: GpsMeasurement): boolean {
    const changeMps = vec3.distance(calculateGpsVelocity(startFix), calculateGpsVelocity(fix));
    return changeMps > maxVelocityChangeMps;
  }

  function isAfterOutage(startFix: GpsMeasurement, fix: GpsMeasurement): boolean {
    return Math.abs(fix.timeS - startFix.timeS) > GPS_TIMEOUT_S;
  }

  function shouldStartRejection(
    startFix: GpsMeasurement,
    fix: GpsMeasurement,
    { velocityMps, isConfirmed }: InertialReference
  ): boolean {
    // Jamming often precedes spoofing, and any change is possible in a long outage.
    if (isAfterOutage(startFix, fix)) {
      return (
        isStandstill(fix) && velocityMps !== null && vec3.length(velocityMps) > MIN_FLIGHT_SPEED_MPS
      );
    }
    // A jump away from a standstill is the end of a spoof, or a receiver's first true velocity.
    return (
      isImpossibleChange(startFix, fix) &&
      !isStandstill(startFix) &&
      (isStandstill(fix) || isConfirmed)
    );
  }

  function shouldEndRejection(startFix: GpsMeasurement, fix: GpsMeasurement, elapsedS: number) {
    if (isStandstill(fix)) {
      return elapsedS > STANDSTILL_REJECTION_TIMEOUT_S;
    }
    return (
      isStandstill(startFix) ||
      isImpossibleChange(startFix, fix) ||
      isAfterOutage(startFix, fix) ||
      elapsedS > MOTION_REJECTION_TIMEOUT_S
    );
  }

  function updateRejection(
    startFix: GpsMeasurement,
    fix: GpsMeasurement,
    reference: InertialReference
  ) {
    const { velocityMps } = reference;
    if (
      velocityMps &&
      vec3.distance(velocityMps, calculateGpsVelocity(fix)) < MAX_AGREEING_ERROR_MPS
    ) {
      rejectionStartS = null;
    } else if (rejectionStartS === null) {
      rejectionStartS = shouldStartRejection(startFix, fix, reference) ? fix.timeS : null;
    } else if (shouldEndRejection(startFix, fix, Math.abs(fix.timeS - rejectionStartS))) {
      rejectionStartS = null;
    }
  }

  return {
    addStep({ accelerometer, durationS }) {
      maxVelocityChangeMps += vec3.length(accelerometer.mean) * durationS;
    },
    checkFix(fix, reference) {
      if (previousFix) {
        updateRejection(previousFix, fix, reference);
      }
      previousFix = fix;
      maxVelocityChangeMps = 0;
      return rejectionStartS === null;
    },
    isRejecting: () => rejectionStartS !== null,
  };
}
