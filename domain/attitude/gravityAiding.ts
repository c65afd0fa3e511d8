import { vec3 } from "gl-matrix";
import { type KalmanFilter, prepareCorrection } from "@/domain/attitude/kalmanFilter";
import { measureGravity } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { createResidualNoise } from "@/domain/attitude/residualNoise";
import { createTurnDetector } from "@/domain/attitude/turnDetector";
import { addVectors, GRAVITY_MPS2, rotateVectorInversely } from "@/domain/attitude/vectorMath";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** The acceleration of a steady hand, or of straight flight in light turbulence. */
const MIN_GRAVITY_SIGMA_MPS2 = 0.3;
/** A vehicle at walking speed is usually starting or stopping. */
const SIGMA_PER_SPEED_PER_S = 1;
/** A residual of this many sigmas has half weight, so that a takeoff run has little. */
const HALF_WEIGHT_SIGMAS = 1;
/** A specific force further than this from 1 g is an acceleration, and not a tilt error. */
const MAX_MAGNITUDE_ERROR_MPS2 = 0.5;
/** The apparent acceleration of a tilt error of 5°. */
const MIN_DISAGREEMENT_MPS2 = 0.85;
/** The apparent acceleration of a tilt error of 30°. Larger errors count as this one. */
const FULL_DISAGREEMENT_MPS2 = 5;
/** The acceleration of a coordinated turn at 7° of bank, and more than any turn at walking speed. */
const MIN_BANKED_TURN_MPS2 = 1.2;
/** Longer than a swing of the hand, or a swerve on the ground. */
const MAX_UNEXPLAINED_TURN_S = 1;

export interface GravityAiding {
  /** `speedMps` is null without GPS, and otherwise too low for navigation. */
  correctFilter: (interval: ImuInterval, speedMps: number | null) => void;
  /**
   * Duration of the current disagreement with gravity, weighted by its square: 1 s at 30° counts
   * as much as 9 s at the apparent 10° of a takeoff run.
   */
  getDisagreementS: () => number;
  /** The device is in a banked turn, which the speed of the fixes rules out. */
  isTurnUnexplained: () => boolean;
}

function isOneG({ meanForceMps2 }: ImuInterval): boolean {
  return Math.abs(vec3.length(meanForceMps2) - STANDARD_GRAVITY_MPS2) < MAX_MAGNITUDE_ERROR_MPS2;
}

/** Corrects tilt from the accelerometer while there is no velocity to compare with. */
export function createGravityAiding(filter: KalmanFilter): GravityAiding {
  const detectTurn = createTurnDetector();
  const noise = createResidualNoise(MIN_GRAVITY_SIGMA_MPS2, MIN_GRAVITY_SIGMA_MPS2);
  let disagreementS = 0;
  let bankedTurnS = 0;

  function updateDisagreement(interval: ImuInterval, accelerationMps2: number): void {
    if (accelerationMps2 < MIN_DISAGREEMENT_MPS2) {
      disagreementS = 0;
    } else if (isOneG(interval)) {
      const severity = Math.min(accelerationMps2 / FULL_DISAGREEMENT_MPS2, 1);
      disagreementS += severity ** 2 * interval.durationS;
    }
  }

  return {
    correctFilter(interval, speedMps) {
      const isTurning = detectTurn(interval.meanRateRadPerS[2], interval.durationS);
      const accelerationMps2 = addVectors(interval.meanForceMps2, GRAVITY_MPS2);
      const isBankedTurn =
        isTurning && Math.hypot(accelerationMps2[0], accelerationMps2[1]) > MIN_BANKED_TURN_MPS2;
      bankedTurnS = isBankedTurn ? bankedTurnS + interval.durationS : 0;
      // A turn at walking speed has no significant acceleration.
      if (isBankedTurn || (isTurning && !(speedMps !== null && isOneG(interval)))) {
        return;
      }
      const { state } = filter;
      noise.addResiduals(accelerationMps2);
      // Averaging in earth axes keeps the mean valid while the device rotates.
      const bodyForceMps2 = addVectors(
        rotateVectorInversely(state.attitude, interval.meanForceMps2),
        state.accelerometerBiasMps2
      );
      const measurements = measureGravity(state, bodyForceMps2);
      const sigmaMps2 = Math.hypot(noise.getSigma(), SIGMA_PER_SPEED_PER_S * (speedMps ?? 0));
      const { residualSigmas } = prepareCorrection(filter, measurements, sigmaMps2);
      const robustSigmaMps2 = sigmaMps2 * Math.hypot(1, residualSigmas / HALF_WEIGHT_SIGMAS);
      prepareCorrection(filter, measurements, robustSigmaMps2).apply();
      updateDisagreement(interval, vec3.length(accelerationMps2));
    },
    getDisagreementS: () => disagreementS,
    isTurnUnexplained: () => bankedTurnS > MAX_UNEXPLAINED_TURN_S,
  };
}
