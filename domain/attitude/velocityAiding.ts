import { vec3 } from "gl-matrix";
import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import type { FixResult } from "@/domain/attitude/integrityMonitor";
import {
  addUncertainty,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { calculateGpsVelocity, measureGpsVelocity } from "@/domain/attitude/measurements";
import { createResidualNoise } from "@/domain/attitude/residualNoise";
import type { GpsMeasurement } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** Doppler noise of a good receiver, and the value assumed until the noise has been measured. */
const MIN_VELOCITY_SIGMA_MPS = 0.12;
const INITIAL_VELOCITY_SIGMA_MPS = 0.2;
/** A receiver that reports a poor position has a poor velocity too: 0.5 m/s at 50 m. */
const VELOCITY_SIGMA_PER_ACCURACY_PER_S = 0.01;
/** Variation of the latency, and smoothing by the receiver. Acceleration turns both into noise. */
const LATENCY_JITTER_S = 0.05;
/** A consistent filter exceeds this on 1 fix in 3,000. */
const VELOCITY_GATE_SIGMAS = 4;

/** Between two fixes, the motion sensors would need a tilt error of 30° to produce this. */
const MIN_JUMP_MPS = 5;

/** Wide enough that one fix alone determines the velocity. */
const RESET_VELOCITY_SIGMA_MPS = 10;
/** The attitude error and the bias steps that consecutive outliers may indicate. */
const RECOVERY_ATTITUDE_SIGMA_RAD = convertToRadians(4);
const RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(1);
const RECOVERY_ACCELEROMETER_BIAS_SIGMA_MPS2 = 0.1;

export interface VelocityAiding {
  correctFilter: (fix: GpsMeasurement, motion: MotionSinceFix) => FixResult;
}

export function resetHorizontalVelocity(filter: KalmanFilter, fix: GpsMeasurement): void {
  const [northMps, eastMps] = calculateGpsVelocity(fix);
  filter.state.velocityMps = [northMps, eastMps, filter.state.velocityMps[2]];
  resetUncertainty(filter, { horizontalVelocity: RESET_VELOCITY_SIGMA_MPS });
}

/**
 * Corrects the filter from GPS velocity. An outlier never moves the attitude. A single one is
 * skipped, and so is a jump. After that either sensor may be at fault: the velocity restarts
 * from the fix, and attitude and biases become uncertain, so that later fixes can correct them.
 */
export function createVelocityAiding(filter: KalmanFilter): VelocityAiding {
  const noise = createResidualNoise(MIN_VELOCITY_SIGMA_MPS, INITIAL_VELOCITY_SIGMA_MPS);
  let outlierCount = 0;

  function calculateSigmaMps(fix: GpsMeasurement, motion: MotionSinceFix): number {
    return Math.hypot(
      Math.max(noise.getSigma(), VELOCITY_SIGMA_PER_ACCURACY_PER_S * fix.horizontalAccuracyM),
      LATENCY_JITTER_S * vec3.length(motion.startAccelerationMps2),
      fix.trueTrackDeg === null ? fix.speedMps : 0
    );
  }

  function startRecovery(fix: GpsMeasurement, motion: MotionSinceFix): void {
    addUncertainty(filter, {
      attitude: RECOVERY_ATTITUDE_SIGMA_RAD,
      gyroBias: RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S,
      accelerometerBias: RECOVERY_ACCELEROMETER_BIAS_SIGMA_MPS2,
    });
    resetHorizontalVelocity(filter, fix);
    // This update advances the reset velocity by the latency.
    const measurements = measureGpsVelocity(filter.state, motion, calculateGpsVelocity(fix));
    prepareCorrection(filter, measurements, calculateSigmaMps(fix, motion)).apply();
  }

  return {
    correctFilter(fix, motion) {
      const measurements = measureGpsVelocity(filter.state, motion, calculateGpsVelocity(fix));
      const residualsMps = measurements.map(({ residual }) => residual);
      const correction = prepareCorrection(filter, measurements, calculateSigmaMps(fix, motion));
      noise.addResiduals(residualsMps);
      if (correction.residualSigmas <= VELOCITY_GATE_SIGMAS) {
        correction.apply();
        outlierCount = 0;

        return "consistent";
      }

      if (outlierCount === 0 && Math.hypot(...residualsMps) > MIN_JUMP_MPS) {
        return "jump";
      }
      outlierCount += 1;
      if (outlierCount > 1) {
        startRecovery(fix, motion);
      }
      return "inconsistent";
    },
  };
}
