import { vec3 } from "gl-matrix";
import { calculateLowPassWeight, createVectorLowPassFilter } from "@/domain/sensors/lowPassFilter";
import type { ImuSample, Quaternion, Vector3 } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

const SLIP_TIME_CONSTANT_S = 0.3;
const LOAD_FACTOR_TIME_CONSTANT_S = 0.15;
const ANGULAR_RATE_TIME_CONSTANT_S = 0.25;
const VIBRATION_TIME_CONSTANT_S = 0.4;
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
  /** The mean change of the specific force between consecutive samples. */
  getVibrationMps2: () => number;
}

/** Removes engine vibration from the values that derive directly from the IMU. */
export function createMotionFilter(): MotionFilter {
  const slipFilter = createVectorLowPassFilter(SLIP_TIME_CONSTANT_S, LEVEL_SPECIFIC_FORCE_MPS2);
  const loadFactorFilter = createVectorLowPassFilter(
    LOAD_FACTOR_TIME_CONSTANT_S,
    LEVEL_SPECIFIC_FORCE_MPS2
  );
  const angularRate = createVectorLowPassFilter(ANGULAR_RATE_TIME_CONSTANT_S, [0, 0, 0]);
  let angularSpeedRadPerS = 0;
  let vibrationMps2 = 0;
  let previousForceMps2: Vector3 | null = null;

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
      const forceMps2 = sample.specificForceMps2;
      vibrationMps2 +=
        calculateLowPassWeight(limitedStepS, VIBRATION_TIME_CONSTANT_S) *
        (vec3.distance(forceMps2, previousForceMps2 ?? forceMps2) - vibrationMps2);
      previousForceMps2 = forceMps2;
    },
    rotateAxes(rotation) {
      slipFilter.rotateAxes(rotation);
      loadFactorFilter.rotateAxes(rotation);
      angularRate.rotateAxes(rotation);
      previousForceMps2 = null;
    },
    getSlipG: () => -slipFilter.output[1] / STANDARD_GRAVITY_MPS2,
    getLoadFactorG: () => -loadFactorFilter.output[2] / STANDARD_GRAVITY_MPS2,
    getApparentDown: () => [-slipFilter.output[0], -slipFilter.output[1], -slipFilter.output[2]],
    getAngularSpeedDegPerS: () => convertToDegrees(angularSpeedRadPerS),
    getVibrationMps2: () => vibrationMps2,
  };
}
