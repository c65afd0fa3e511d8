import { type AidedFilter, createAidedFilter } from "@/domain/attitude/aidedFilter";
import {
  calculateInitialAttitude,
  calculateYawRateRadPerS,
  createAlignedFilter,
} from "@/domain/attitude/alignment";
import { createFixBuffer } from "@/domain/attitude/fixBuffer";
import { createImuMonitor, type ImuMonitor, type ImuStep } from "@/domain/attitude/imuMonitor";
import { createIntegrityMonitor } from "@/domain/attitude/integrityMonitor";
import { isValidImuSample } from "@/domain/attitude/sampleValidation";
import { createTurnDetector } from "@/domain/attitude/turnDetector";
import {
  calculateRollAndPitch,
  composeRotations,
  IDENTITY_ROTATION,
  invertRotation,
} from "@/domain/attitude/vectorMath";
import type { AttitudeEstimator, GpsMeasurement } from "@/types/attitude";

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

/** Creates the GPS-aided attitude estimator that docs/attitude.md describes. */
export function createAttitudeEstimator(): InspectableAttitudeEstimator {
  const fixBuffer = createFixBuffer();
  const integrityMonitor = createIntegrityMonitor();
  const detectTurn = createTurnDetector();
  let imuMonitor: ImuMonitor | null = null;
  let filter: AidedFilter | null = null;
  let attitude = IDENTITY_ROTATION;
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

  function alignFilter(step: ImuStep, fix: GpsMeasurement | null): AidedFilter | null {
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

  function processStep(step: ImuStep): void {
    let fix = fixBuffer.takeFix(step);
    if (!filter) {
      fix = fixBuffer.getRecentFix(step.timeS);
      filter = alignFilter(step, fix);
    }
    const health = filter?.addStep(step, fix);
    if (health && !integrityMonitor.checkHealth(health, step.timeS)) {
      filter = null;
      hasAlignmentFailed = step.timeS - alignmentTimeS < CONVERGENCE_TIME_S;
    }
    attitude = filter?.getAttitude() ?? attitude;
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
      const { rollDeg, pitchDeg } = calculateRollAndPitch(attitude);
      const status = integrityMonitor.getStatus(imuMonitor?.getTimeS() ?? 0);
      return {
        rollDeg,
        pitchDeg,
        status,
        velocity: status === "aided" ? (filter?.getVelocity() ?? null) : null,
        isGpsRejected: integrityMonitor.isGpsRejected(),
      };
    },
    rotateBodyAxes(rotation) {
      attitude = composeRotations(attitude, invertRotation(rotation));
      imuMonitor?.rotateBodyAxes(rotation);
      filter?.rotateBodyAxes(rotation);
    },
    getCovariance: () => filter?.getCovariance() ?? null,
  };
}
