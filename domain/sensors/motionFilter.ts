import { vec3 } from "gl-matrix";
import { calculateLowPassWeight, createVectorLowPassFilter } from "@/domain/sensors/lowPassFilter";
import type { ImuSample, Quaternion, Vector3 } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

const SLIP_TIME_CONSTANT_S = 0.3;
const LOAD_FACTOR_TIME_CONSTANT_S = 0.15;
const ANGULAR_RATE_TIME_CONSTANT_S = 0.25;
/** Limits the weight of the first sample after a gap, which can be a vibration peak. */
export const MAX_FILTER_STEP_S = 0.05;
/** The filters start here for the same reason, not at their first sample. */
const LEVEL_SPECIFIC_FORCE_MPS2: Vector3 = [0, 0, -STANDARD_GRAVITY_MPS2];

export interface MotionFilter {
  addSample: (sample: ImuSample, stepS: number) => void;
  rotateAxes: (rotation: Quaternion) => void;
  /** Positive when the ball is right of centre. */
  getSlipG: () => number;
  getLoadFactorG: () => number;
  /** The direction of a plumb line in aircraft axes, not normalised. */
  getApparentDown: () => Vector3;
  getAngularSpeedDegPerS: () => number;
}

/** Removes engine vibration from the values that come straight from the IMU. */
export function createMotionFilter(): MotionFilter {
  const slipFilter = createVectorLowPassFilter(SLIP_TIME_CONSTANT_S, LEVEL_SPECIFIC_FORCE_MPS2);
  const loadFactorFilter = createVectorLowPassFilter(
    LOAD_FACTOR_TIME_CONSTANT_S,
    LEVEL_SPECIFIC_FORCE_MPS2
  );
  const angularRate = createVectorLowPassFilter(ANGULAR_RATE_TIME_CONSTANT_S, [0, 0, 0]);
  let angularSpeedRadPerS = 0;

  return {
    addSample(sample, stepS) {
      const limitedStepS = Math.min(stepS, MAX_FILTER_STEP_S);
      slipFilter.addInput(sample.specificForceMps2, limitedStepS);
      loadFactorFilter.addInput(sample.specificForceMps2, limitedStepS);
      angularRate.addInput(sample.angularRateRadPerS, limitedStepS);
      // Filtering before the magnitude cancels vibration. Filtering after it bridges the zero
      // crossings of a rocking motion.
      angularSpeedRadPerS +=
        calculateLowPassWeight(limitedStepS, ANGULAR_RATE_TIME_CONSTANT_S) *
        (vec3.length(angularRate.output) - angularSpeedRadPerS);
    },
    rotateAxes(rotation) {
      slipFilter.rotateAxes(rotation);
      loadFactorFilter.rotateAxes(rotation);
      angularRate.rotateAxes(rotation);
    },
    getSlipG: () => -slipFilter.output[1] / STANDARD_GRAVITY_MPS2,
    getLoadFactorG: () => -loadFactorFilter.output[2] / STANDARD_GRAVITY_MPS2,
    getApparentDown: () => [-slipFilter.output[0], -slipFilter.output[1], -slipFilter.output[2]],
    getAngularSpeedDegPerS: () => convertToDegrees(angularSpeedRadPerS),
  };
}
