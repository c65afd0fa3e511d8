import { vec3 } from "gl-matrix";
import { MIN_TURN_RATE_RAD_PER_S } from "@/domain/attitude/alignment";
import { type KalmanFilter, prepareCorrection } from "@/domain/attitude/kalmanFilter";
import { measureGravity } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { addVectors, GRAVITY_MPS2, rotateVectorInversely } from "@/domain/attitude/vectorMath";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** The acceleration of a steady hand, or of straight flight in light turbulence. */
const GRAVITY_SIGMA_MPS2 = 0.3;
/** Sigma added per m/s² of apparent acceleration, so that a takeoff run has little weight. */
const ACCELERATION_SIGMA_FACTOR = 3;
/** A specific force further than this from 1 g is an acceleration, and not a tilt error. */
const MAX_MAGNITUDE_ERROR_MPS2 = 0.5;
/** The apparent acceleration of a tilt error of 5°. */
const MIN_DISAGREEMENT_MPS2 = 0.85;
/** The apparent acceleration of a tilt error of 30°. Larger errors count as this one. */
const FULL_DISAGREEMENT_MPS2 = 5;

export interface GravityAiding {
  correctFilter: (interval: ImuInterval, isKnownSlow: boolean) => void;
  /**
   * Duration of the current disagreement with gravity, weighted by its square: 1 s at 30° counts
   * as much as 9 s at the 10° that a takeoff run imitates.
   */
  getDisagreementS: () => number;
}

/** Corrects tilt from the accelerometer while there is no velocity to compare with. */
export function createGravityAiding(filter: KalmanFilter): GravityAiding {
  let disagreementS = 0;

  function updateDisagreement(interval: ImuInterval, accelerationMps2: number): void {
    const magnitudeErrorMps2 = vec3.length(interval.meanForceMps2) - STANDARD_GRAVITY_MPS2;
    if (accelerationMps2 < MIN_DISAGREEMENT_MPS2) {
      disagreementS = 0;
    } else if (Math.abs(magnitudeErrorMps2) < MAX_MAGNITUDE_ERROR_MPS2) {
      const severity = Math.min(accelerationMps2 / FULL_DISAGREEMENT_MPS2, 1);
      disagreementS += severity ** 2 * interval.durationS;
    }
  }

  return {
    correctFilter(interval, isKnownSlow) {
      if (!isKnownSlow && Math.abs(interval.meanRateRadPerS[2]) > MIN_TURN_RATE_RAD_PER_S) {
        return;
      }
      const { state } = filter;
      const accelerationMps2 = vec3.length(addVectors(interval.meanForceMps2, GRAVITY_MPS2));
      // Averaging in earth axes keeps the mean valid while the device rotates.
      const bodyForceMps2 = addVectors(
        rotateVectorInversely(state.attitude, interval.meanForceMps2),
        state.accelerometerBiasMps2
      );
      const sigmaMps2 = Math.hypot(
        GRAVITY_SIGMA_MPS2,
        ACCELERATION_SIGMA_FACTOR * accelerationMps2
      );
      prepareCorrection(filter, measureGravity(state, bodyForceMps2), sigmaMps2).apply();
      updateDisagreement(interval, accelerationMps2);
    },
    getDisagreementS: () => disagreementS,
  };
}
