import { vec3 } from "gl-matrix";
import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import {
  addUncertainty,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureGpsVelocity } from "@/domain/attitude/measurements";
import { createResidualNoise } from "@/domain/attitude/residualNoise";
import type { GpsMeasurement, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** Doppler noise of a good receiver, and the value assumed until the noise has been measured. */
const MIN_VELOCITY_SIGMA_MPS = 0.12;
const INITIAL_VELOCITY_SIGMA_MPS = 0.2;
/** A receiver that reports a poor position has a poor velocity too: 0.5 m/s at 50 m. */
const VELOCITY_SIGMA_PER_ACCURACY_PER_S = 0.01;
/** Fix-to-fix variation of the latency. Acceleration turns it into velocity noise. */
const LATENCY_JITTER_S = 0.03;
/** A consistent filter exceeds this on 1 fix in 3,000. */
const VELOCITY_GATE_SIGMAS = 4;

/** Wide enough that one fix alone determines the velocity. */
const RESET_VELOCITY_SIGMA_MPS = 10;
/** The tilt error and the step in gyro bias that two consecutive outliers may indicate. */
const RECOVERY_TILT_SIGMA_RAD = convertToRadians(4);
const RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(1);

export interface VelocityAiding {
  /** Returns true when `fix` agrees with the motion sensors. */
  correctFilter: (fix: GpsMeasurement, motion: MotionSinceFix) => boolean;
}

/** In earth axes. A fix without a track is at rest. */
function calculateGpsVelocity({ speedMps, trueTrackDeg }: GpsMeasurement): Vector3 {
  if (trueTrackDeg === null) {
    return [0, 0, 0];
  }
  const trackRad = convertToRadians(trueTrackDeg);
  return [speedMps * Math.cos(trackRad), speedMps * Math.sin(trackRad), 0];
}

export function resetHorizontalVelocity(filter: KalmanFilter, fix: GpsMeasurement): void {
  const [northMps, eastMps] = calculateGpsVelocity(fix);
  filter.state.velocityMps = [northMps, eastMps, filter.state.velocityMps[2]];
  resetUncertainty(filter, { horizontalVelocity: RESET_VELOCITY_SIGMA_MPS });
}

/**
 * Corrects the filter from GPS velocity. An outlier never moves the attitude. The first is skipped.
 * From the second on, either sensor may be at fault: the velocity restarts from the fix, which
 * absorbs a GPS jump, and tilt and gyro bias become uncertain, so that later fixes correct a drift.
 */
export function createVelocityAiding(filter: KalmanFilter): VelocityAiding {
  const noise = createResidualNoise(MIN_VELOCITY_SIGMA_MPS, INITIAL_VELOCITY_SIGMA_MPS);
  let outlierCount = 0;

  return {
    correctFilter(fix, motion) {
      const measureVelocity = () =>
        measureGpsVelocity(filter.state, motion, calculateGpsVelocity(fix));
      const sigmaMps = Math.hypot(
        Math.max(noise.getSigma(), VELOCITY_SIGMA_PER_ACCURACY_PER_S * fix.horizontalAccuracyM),
        LATENCY_JITTER_S * vec3.length(motion.startAccelerationMps2),
        fix.trueTrackDeg === null ? fix.speedMps : 0
      );
      const measurements = measureVelocity();
      const correction = prepareCorrection(filter, measurements, sigmaMps);
      noise.addResiduals(measurements.map(({ residual }) => residual));
      if (correction.residualSigmas <= VELOCITY_GATE_SIGMAS) {
        correction.apply();
        outlierCount = 0;
        return true;
      }

      outlierCount += 1;
      if (outlierCount === 2) {
        addUncertainty(filter, {
          attitude: RECOVERY_TILT_SIGMA_RAD,
          gyroBias: RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S,
        });
      }
      if (outlierCount >= 2) {
        resetHorizontalVelocity(filter, fix);
        prepareCorrection(filter, measureVelocity(), sigmaMps).apply();
      }
      return false;
    },
  };
}
