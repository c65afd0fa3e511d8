import { vec3 } from "gl-matrix";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import {
  createRotation,
  crossVectors,
  normalizeVector,
  rotateVector,
  scaleVector,
  Z_AXIS,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** The roll rate of a brisk turn entry. A routine correction of 0.3° takes one sample. */
const MAX_CORRECTION_RATE_RAD_PER_S = convertToRadians(20);
/** Limits the correction of one sample at a low sample rate, and after a gap. */
const MAX_CORRECTION_STEP_RAD = convertToRadians(1);
/** A horizon that is further than this from the filter's attitude is known to be wrong. */
const MAX_SETTLED_ERROR_RAD = convertToRadians(5);

export interface CorrectionSmoother {
  /** `targetDown` is the filter's unit gravity vector in body axes, at the end of `step`. */
  followTarget: (targetDown: Vector3, step: ImuStep) => void;
  /** Adopts `targetDown` at once. For use while no horizon is displayed. */
  resetToTarget: (targetDown: Vector3) => void;
  getDown: () => Vector3;
  isSettled: () => boolean;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/** Passes the rotation that the gyro measures without lag, and limits the rate of corrections. */
export function createCorrectionSmoother(): CorrectionSmoother {
  let down = Z_AXIS;
  let remainingErrorRad = 0;

  return {
    followTarget(targetDown, { gyro, durationS }) {
      const predictedDown = rotateVector(createRotation(scaleVector(gyro.mean, -durationS)), down);
      const maxStepRad = Math.min(
        MAX_CORRECTION_RATE_RAD_PER_S * durationS,
        MAX_CORRECTION_STEP_RAD
      );
      remainingErrorRad = Math.max(vec3.angle(predictedDown, targetDown) - maxStepRad, 0);
      if (remainingErrorRad === 0) {
        down = targetDown;
        return;
      }
      const axis = normalizeVector(crossVectors(predictedDown, targetDown));
      down = rotateVector(createRotation(scaleVector(axis, maxStepRad)), predictedDown);
    },
    resetToTarget(targetDown) {
      down = targetDown;
      remainingErrorRad = 0;
    },
    getDown: () => down,
    isSettled: () => remainingErrorRad <= MAX_SETTLED_ERROR_RAD,
    rotateBodyAxes(rotation) {
      down = rotateVector(rotation, down);
    },
  };
}
