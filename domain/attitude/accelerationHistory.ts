import { MAX_GPS_LATENCY_S } from "@/domain/attitude/filterState";
import { interpolateVectors, ZERO_VECTOR } from "@/domain/attitude/vectorMath";
import type { Vector3 } from "@/types/attitude";

/** Half of the window that averages vibration out of the acceleration at one instant. */
const HALF_WINDOW_S = 0.25;
const HISTORY_DURATION_S = MAX_GPS_LATENCY_S + 2 * HALF_WINDOW_S;

/** The inertial motion between the measurement of a fix and the present, in earth axes. */
export interface MotionSinceFix {
  durationS: number;
  meanAccelerationMps2: Vector3;
  /** At the time of the measurement. */
  startAccelerationMps2: Vector3;
}

export interface AccelerationHistory {
  addStep: (endTimeS: number, durationS: number, accelerationMps2: Vector3) => void;
  getMotionBetween: (startTimeS: number, endTimeS: number) => MotionSinceFix;
}

/** Keeps recent accelerations, so that a fix is compared with the state at its measurement time. */
export function createAccelerationHistory(): AccelerationHistory {
  const steps: { startTimeS: number; endTimeS: number; accelerationMps2: Vector3 }[] = [];

  function calculateMeanAcceleration(startTimeS: number, endTimeS: number): Vector3 {
    let mean = ZERO_VECTOR;
    let coveredS = 0;
    for (const step of steps) {
      const overlapS = Math.min(step.endTimeS, endTimeS) - Math.max(step.startTimeS, startTimeS);
      if (overlapS > 0) {
        coveredS += overlapS;
        mean = interpolateVectors(mean, step.accelerationMps2, overlapS / coveredS);
      }
    }
    return mean;
  }

  return {
    addStep(endTimeS, durationS, accelerationMps2) {
      steps.push({ startTimeS: endTimeS - durationS, endTimeS, accelerationMps2 });
      while (steps[0] && steps[0].endTimeS < endTimeS - HISTORY_DURATION_S) {
        steps.shift();
      }
    },
    getMotionBetween: (startTimeS, endTimeS) => ({
      durationS: endTimeS - startTimeS,
      meanAccelerationMps2: calculateMeanAcceleration(startTimeS, endTimeS),
      startAccelerationMps2: calculateMeanAcceleration(
        startTimeS - HALF_WINDOW_S,
        startTimeS + HALF_WINDOW_S
      ),
    }),
  };
}
