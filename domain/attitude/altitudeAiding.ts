import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import {
  addUncertainty,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureGpsAltitude } from "@/domain/attitude/measurements";
import { createResidualNoise } from "@/domain/attitude/residualNoise";

/** Fix-to-fix noise of a good receiver, and the value assumed until the noise has been measured. */
const MIN_ALTITUDE_SIGMA_M = 0.7;
const INITIAL_ALTITUDE_SIGMA_M = 1.5;
const ALTITUDE_GATE_SIGMAS = 4;
/** Wide enough that the next fix alone determines the altitude. */
const RESET_ALTITUDE_SIGMA_M = 20;
/** An outlier may also come from a wrong vertical speed. */
const OUTLIER_SINK_RATE_SIGMA_MPS = 1;

export interface AltitudeAiding {
  correctFilter: (altitudeM: number, motion: MotionSinceFix) => void;
  /** The altitude that a fix without latency would report, or null before the first one. */
  getAltitudeM: () => number | null;
}

/** Corrects vertical speed from GPS altitude. Only changes matter, so a jump resets the altitude. */
export function createAltitudeAiding(filter: KalmanFilter): AltitudeAiding {
  const noise = createResidualNoise(MIN_ALTITUDE_SIGMA_M, INITIAL_ALTITUDE_SIGMA_M);
  let hasAltitude = false;

  function resetAltitude(altitudeM: number): void {
    filter.state.altitudeM = altitudeM;
    resetUncertainty(filter, { altitude: RESET_ALTITUDE_SIGMA_M });
    hasAltitude = true;
  }

  return {
    correctFilter(altitudeM, motion) {
      if (!hasAltitude) {
        resetAltitude(altitudeM);
      }
      const measurement = measureGpsAltitude(filter.state, motion, altitudeM);
      const correction = prepareCorrection(filter, [measurement], noise.getSigma());
      noise.addResiduals([measurement.residual]);
      if (correction.residualSigmas <= ALTITUDE_GATE_SIGMAS) {
        correction.apply();
      } else {
        resetAltitude(altitudeM);
        addUncertainty(filter, { downVelocity: OUTLIER_SINK_RATE_SIGMA_MPS });
      }
    },
    getAltitudeM: () => (hasAltitude ? filter.state.altitudeM + filter.state.altitudeDriftM : null),
  };
}
