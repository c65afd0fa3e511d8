import { vec3 } from "gl-matrix";
import type { Quaternion, Vector3 } from "@/types/attitude";

/**
 * Returns the weight of a new input in a first-order low-pass filter, for any sample rate. With
 * `elapsedS`, the time since the first input, the filter starts as an arithmetic mean.
 */
export function calculateLowPassWeight(
  stepS: number,
  timeConstantS: number,
  elapsedS = Number.POSITIVE_INFINITY
): number {
  return Math.max(1 - Math.exp(-stepS / timeConstantS), stepS / elapsedS);
}

interface VectorLowPassFilter {
  /** Updated in place. */
  output: Vector3;
  addInput: (input: Vector3, stepS: number) => void;
  rotateAxes: (rotation: Quaternion) => void;
}

/** Two first-order stages, which reject far more vibration than one stage with the same lag. */
export function createVectorLowPassFilter(
  stageTimeConstantS: number,
  initialOutput: Vector3
): VectorLowPassFilter {
  const firstStage: [number, number, number] = [...initialOutput];
  const output: [number, number, number] = [...initialOutput];
  return {
    output,
    addInput(input, stepS) {
      const weight = calculateLowPassWeight(stepS, stageTimeConstantS);
      vec3.lerp(firstStage, firstStage, input, weight);
      vec3.lerp(output, output, firstStage, weight);
    },
    rotateAxes(rotation) {
      vec3.transformQuat(firstStage, firstStage, rotation);
      vec3.transformQuat(output, output, rotation);
    },
  };
}
