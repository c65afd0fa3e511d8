import { type AidedFilter, createAidedFilter } from "@/domain/attitude/aidedFilter";
import { calculateInitialAttitude } from "@/domain/attitude/alignment";
import { createFixBuffer } from "@/domain/attitude/fixBuffer";
import { createImuMonitor, type ImuMonitor, type ImuStep } from "@/domain/attitude/imuMonitor";
import { createIntegrityMonitor } from "@/domain/attitude/integrityMonitor";
import { isValidImuSample } from "@/domain/attitude/sampleValidation";
import {
  calculateRollAndPitch,
  composeRotations,
  IDENTITY_ROTATION,
  invertRotation,
} from "@/domain/attitude/vectorMath";
import type { AttitudeEstimator, ImuSample } from "@/types/attitude";

/** An aircraft can reach any bank in a longer gap, so the estimator aligns again. */
const MAX_IMU_GAP_S = 1;
/** This many consecutive samples from the past mean that the clock has restarted. */
const MAX_OUT_OF_ORDER_COUNT = 30;

export interface InspectableAttitudeEstimator extends AttitudeEstimator {
  /** A copy of the error covariance, or null before the alignment. */
  getCovariance: () => number[][] | null;
}

/** Creates the GPS-aided attitude estimator that docs/attitude.md describes. */
export function createAttitudeEstimator(): InspectableAttitudeEstimator {
  const fixBuffer = createFixBuffer();
  const integrityMonitor = createIntegrityMonitor();
  let imuMonitor: ImuMonitor | null = null;
  let filter: AidedFilter | null = null;
  let attitude = IDENTITY_ROTATION;
  let outOfOrderCount = 0;

  function restartAlignment(firstSample: ImuSample): void {
    imuMonitor = createImuMonitor(firstSample);
    filter = null;
    outOfOrderCount = 0;
    integrityMonitor.reset();
  }

  function processStep(step: ImuStep): void {
    let fix = fixBuffer.takeFix(step);
    if (!filter) {
      fix = fixBuffer.getRecentFix(step.timeS);
      const initialAttitude = calculateInitialAttitude(step, fix?.speedMps ?? null);
      if (!initialAttitude) {
        return;
      }
      filter = createAidedFilter(initialAttitude);
    }
    const health = filter.addStep(step, fix);
    if (health && !integrityMonitor.checkHealth(health, step.timeS)) {
      filter = null;
      return;
    }
    attitude = filter.getAttitude();
  }

  return {
    addImuSample(sample) {
      if (!isValidImuSample(sample)) {
        return;
      }
      if (
        !imuMonitor ||
        sample.timeS - imuMonitor.getTimeS() > MAX_IMU_GAP_S ||
        outOfOrderCount >= MAX_OUT_OF_ORDER_COUNT
      ) {
        restartAlignment(sample);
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
      return { rollDeg, pitchDeg, status: integrityMonitor.getStatus(imuMonitor?.getTimeS() ?? 0) };
    },
    rotateBodyAxes(rotation) {
      attitude = composeRotations(attitude, invertRotation(rotation));
      imuMonitor?.rotateBodyAxes(rotation);
      filter?.rotateBodyAxes(rotation);
    },
    getCovariance: () => filter?.getCovariance() ?? null,
  };
}
