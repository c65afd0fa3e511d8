import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import {
  addUncertainty,
  calculateSigma,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureGpsAltitude } from "@/domain/attitude/measurements";
import { createResidualNoise } from "@/domain/attitude/residualNoise";
import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";

/** Fix-to-fix noise of a good receiver, and the value assumed until the noise has been measured. */
const MIN_ALTITUDE_SIGMA_M = 0.7;
const INITIAL_ALTITUDE_SIGMA_M = 1.5;
const ALTITUDE_GATE_SIGMAS = 4;
/** Wide enough that the next fix alone determines the altitude. */
const RESET_ALTITUDE_SIGMA_M = 20;
/** Outliers may also come from a wrong vertical speed. */
const OUTLIER_SINK_RATE_SIGMA_MPS = 0.5;
/** A spike is skipped. This many consecutive outliers are a step. */
const STEP_OUTLIER_COUNT = 3;
/** About 100 ft/min. A receiver with a resolution of 1 m can repeat its altitude at a lower rate. */
const MAX_LEVEL_SINK_RATE_MPS = 0.5;
/** A repeated altitude that is further than this from the inertial one is frozen. */
const MAX_REPEATED_ERROR_M = 10;
/** 1° of flight path at 80 kt. A filter reaches it about four fixes after its start. */
const MAX_CONVERGED_SINK_RATE_SIGMA_MPS = 0.7;

export interface AltitudeAiding {
  correctFilter: (altitudeM: number, motion: MotionSinceFix, timeS: number) => void;
  /** The altitude that a fix without latency would report, or null while the fixes give none. */
  getAltitudeM: (timeS: number) => number | null;
}

/** Corrects vertical speed from GPS altitude. Neither a step nor a frozen altitude changes it. */
export function createAltitudeAiding(filter: KalmanFilter): AltitudeAiding {
  const noise = createResidualNoise(MIN_ALTITUDE_SIGMA_M, INITIAL_ALTITUDE_SIGMA_M);
  let previousAltitudeM: number | null = null;
  let lastValidTimeS = Number.NEGATIVE_INFINITY;
  let outlierCount = 0;
  let isFrozen = false;
  let hasConverged = false;

  function resetAltitude(altitudeM: number, motion: MotionSinceFix): void {
    filter.state.altitudeM += measureGpsAltitude(filter.state, motion, altitudeM).residual;
    resetUncertainty(filter, { altitude: RESET_ALTITUDE_SIGMA_M });
    outlierCount = 0;
  }

  function applyAltitude(altitudeM: number, motion: MotionSinceFix): void {
    const measurement = measureGpsAltitude(filter.state, motion, altitudeM);
    const correction = prepareCorrection(filter, [measurement], noise.getSigma());
    noise.addResiduals([measurement.residual]);
    if (correction.residualSigmas <= ALTITUDE_GATE_SIGMAS) {
      correction.apply();
      outlierCount = 0;
      return;
    }
    outlierCount += 1;
    if (outlierCount >= STEP_OUTLIER_COUNT) {
      resetAltitude(altitudeM, motion);
      addUncertainty(filter, { downVelocity: OUTLIER_SINK_RATE_SIGMA_MPS });
    }
  }

  return {
    correctFilter(altitudeM, motion, timeS) {
      if (previousAltitudeM === null) {
        resetAltitude(altitudeM, motion);
      }
      const isRepeated = altitudeM === previousAltitudeM;
      const { residual } = measureGpsAltitude(filter.state, motion, altitudeM);
      const isLevel = Math.abs(filter.state.velocityMps[2]) < MAX_LEVEL_SINK_RATE_MPS;
      previousAltitudeM = altitudeM;
      isFrozen = isRepeated && (isFrozen || Math.abs(residual) > MAX_REPEATED_ERROR_M);
      if (isFrozen) {
        return;
      }
      if (!isRepeated || isLevel) {
        applyAltitude(altitudeM, motion);
      }
      lastValidTimeS = timeS;
      hasConverged ||= calculateSigma(filter, "downVelocity") < MAX_CONVERGED_SINK_RATE_SIGMA_MPS;
    },
    getAltitudeM: (timeS) =>
      hasConverged && !isFrozen && timeS - lastValidTimeS < GPS_TIMEOUT_S
        ? filter.state.altitudeM + filter.state.altitudeDriftM
        : null,
  };
}
