import { type AidedFilter, createAidedFilter } from "@/domain/attitude/aidedFilter";
import {
  calculateInitialAttitude,
  calculateYawRateRadPerS,
  createAlignedFilter,
} from "@/domain/attitude/alignment";
import { createCorrectionSmoother } from "@/domain/attitude/correctionSmoother";
import { createFalseFixMonitor } from "@/domain/attitude/falseFixMonitor";
import { type BufferedFix, createFixBuffer } from "@/domain/attitude/fixBuffer";
import { createGyroSignMonitor } from "@/domain/attitude/gyroSignMonitor";
import { createImuMonitor, type ImuMonitor, type ImuStep } from "@/domain/attitude/imuMonitor";
import { createIntegrityMonitor } from "@/domain/attitude/integrityMonitor";
import {
  isValidImuSample,
  MAX_CONSECUTIVE_FIX_INTERVAL_S,
} from "@/domain/attitude/sampleValidation";
import { createTurnDetector } from "@/domain/attitude/turnDetector";
import {
  convertDownToRollAndPitch,
  rotateVectorInversely,
  Z_AXIS,
} from "@/domain/attitude/vectorMath";
import type { AttitudeEstimator, AttitudeStatus } from "@/types/attitude";

/** An aircraft can reach any bank in a longer gap, so the estimator aligns again. */
const MAX_IMU_GAP_S = 1;
/** This many consecutive samples from the past mean that the clock has restarted. */
const MAX_OUT_OF_ORDER_COUNT = 30;
/** A filter that fails sooner than this has never converged. */
const CONVERGENCE_TIME_S = 30;

export interface InspectableAttitudeEstimator extends AttitudeEstimator {
  /** A copy of the error covariance, or null before the alignment. */
  getCovariance: () => number[][] | null;
}

/** Never cleared: a reversed axis is a fault of the adapter, which a new estimator would repeat. */
interface GyroDiagnosis {
  isAxisReversed: boolean;
}

/**
 * Creates the GPS-aided attitude estimator that docs/attitude.md describes. It updates
 * `gyroDiagnosis` in place; pass the same object to every estimator of one sensor.
 */
export function createAttitudeEstimator(
  gyroDiagnosis: GyroDiagnosis = { isAxisReversed: false }
): InspectableAttitudeEstimator {
  const fixBuffer = createFixBuffer();
  const integrityMonitor = createIntegrityMonitor();
  const falseFixMonitor = createFalseFixMonitor();
  const smoother = createCorrectionSmoother();
  const detectTurn = createTurnDetector();
  let gyroSignMonitor = createGyroSignMonitor();
  let imuMonitor: ImuMonitor | null = null;
  let filter: AidedFilter | null = null;
  let lastAidedTimeS = Number.NEGATIVE_INFINITY;
  let outOfOrderCount = 0;
  let alignmentTimeS = 0;
  let hasAlignmentFailed = false;

  function discardAlignment(): void {
    imuMonitor = null;
    filter = null;
    outOfOrderCount = 0;
    integrityMonitor.resetStatus();
  }

  function hasLostContinuity(timeS: number): boolean {
    const gapS = imuMonitor && Number.isFinite(timeS) ? timeS - imuMonitor.getTimeS() : 0;
    return gapS > MAX_IMU_GAP_S || outOfOrderCount >= MAX_OUT_OF_ORDER_COUNT;
  }

  function alignFilter(step: ImuStep, fix: BufferedFix | null): AidedFilter | null {
    const isTurning = detectTurn(calculateYawRateRadPerS(step), step.durationS);
    // Without a speed, the acceleration of a turn cannot be separated from gravity.
    if (isTurning && !fix) {
      return null;
    }
    const initialAttitude = calculateInitialAttitude(step, fix?.speedMps ?? null);
    alignmentTimeS = step.timeS;
    return (
      initialAttitude && createAidedFilter(createAlignedFilter(initialAttitude, hasAlignmentFailed))
    );
  }

  /** Returns the fix that has arrived before `step`, unless it is false. */
  function takeTrustedFix(step: ImuStep): BufferedFix | null {
    falseFixMonitor.addStep(step);
    gyroSignMonitor.addStep(step);
    const fix = fixBuffer.takeFix(step);
    if (!fix) {
      return null;
    }
    const isTrusted = falseFixMonitor.checkFix(fix, {
      velocityMps: filter?.predictFixVelocity(fix, step.timeS) ?? null,
      isConfirmed: step.timeS - lastAidedTimeS < MAX_CONSECUTIVE_FIX_INTERVAL_S,
    });
    if (!isTrusted) {
      return null;
    }
    gyroSignMonitor.addFix(fix);
    gyroDiagnosis.isAxisReversed ||=
      getStatus(step.timeS) !== "aided" && gyroSignMonitor.isAxisReversed();
    return fix;
  }

  function advanceFilter(step: ImuStep): void {
    let fix = takeTrustedFix(step);
    if (!filter) {
      fix = falseFixMonitor.isRejecting() ? null : fixBuffer.getRecentFix(step.timeS);
      filter = alignFilter(step, fix);
    }
    const health = filter?.addStep(step, fix);
    if (health && !integrityMonitor.checkHealth(health, step.timeS)) {
      filter = null;
      hasAlignmentFailed = step.timeS - alignmentTimeS < CONVERGENCE_TIME_S;
    }
  }

  /** Returns the status of the device's own attitude, on or off its mount. */
  function getDeviceStatus(timeS: number): AttitudeStatus {
    if (gyroDiagnosis.isAxisReversed) {
      return "failed";
    }
    const status = integrityMonitor.getStatus(timeS);
    const isSuspect =
      falseFixMonitor.isRejecting() || gyroSignMonitor.isAxisSuspect() || !smoother.isSettled();
    return status === "aided" && isSuspect ? "unaided" : status;
  }

  function getStatus(timeS: number): AttitudeStatus {
    const status = getDeviceStatus(timeS);
    return status === "aided" && filter?.isDeviceDisplaced() ? "unaided" : status;
  }

  function processStep(step: ImuStep): void {
    const previousStatus = getStatus(step.timeS - step.durationS);
    advanceFilter(step);
    if (filter) {
      const down = rotateVectorInversely(filter.getAttitude(), Z_AXIS);
      if (previousStatus === "aided" || previousStatus === "unaided") {
        smoother.followTarget(down, step);
      } else {
        smoother.resetToTarget(down);
      }
    }
    if (getStatus(step.timeS) === "aided") {
      lastAidedTimeS = step.timeS;
    }
  }

  return {
    addImuSample(sample) {
      // Checked first, so that a run of invalid samples cannot keep an old attitude on display.
      if (hasLostContinuity(sample.timeS)) {
        discardAlignment();
      }
      if (!isValidImuSample(sample)) {
        return;
      }
      if (!imuMonitor) {
        imuMonitor = createImuMonitor(sample);
      } else if (sample.timeS > imuMonitor.getTimeS()) {
        outOfOrderCount = 0;
        processStep(imuMonitor.addSample(sample));
      } else {
        outOfOrderCount += 1;
      }
    },
    addGpsMeasurement: fixBuffer.addFix,
    getEstimate() {
      const timeS = imuMonitor?.getTimeS() ?? 0;
      const { rollDeg, pitchDeg } = convertDownToRollAndPitch(smoother.getDown());
      const status = getStatus(timeS);
      const deviceVelocity =
        getDeviceStatus(timeS) === "aided" ? (filter?.getVelocity(timeS) ?? null) : null;
      return {
        rollDeg,
        pitchDeg,
        status,
        velocity: status === "aided" ? deviceVelocity : null,
        deviceVelocity,
        isGpsRejected: falseFixMonitor.isRejecting() || integrityMonitor.hasFixJumped(),
      };
    },
    rotateBodyAxes(rotation) {
      smoother.rotateBodyAxes(rotation);
      gyroSignMonitor = createGyroSignMonitor();
      imuMonitor?.rotateBodyAxes(rotation);
      filter?.rotateBodyAxes(rotation);
    },
    getCovariance: () => filter?.getCovariance() ?? null,
  };
}
