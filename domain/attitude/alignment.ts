/** The first attitude, from smoothed sensor readings, and the filter that starts from it. */
import { vec3 } from "gl-matrix";
import { Matrix } from "ml-matrix";
import { STATE_SIZE } from "@/domain/attitude/filterState";
import { type ImuStep, SMOOTHING_TIME_CONSTANT_S } from "@/domain/attitude/imuMonitor";
import {
  addUncertainty,
  type KalmanFilter,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { ALTITUDE_DRIFT_SIGMA_M } from "@/domain/attitude/propagation";
import { TURN_DETECTION_TIME_S } from "@/domain/attitude/turnDetector";
import {
  addScaledVector,
  createRotationFromAxes,
  crossVectors,
  invertRotation,
  normalizeVector,
  projectOntoPlane,
  rotateVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Gravity that is further than this from 1 g shows a manoeuvre that the alignment does not model. */
const MAX_GRAVITY_ERROR_MPS2 = 2.5;
/** The load of an 18° bank. Applies only briefly, because an accelerometer can be this far off. */
const MAX_RESTING_GRAVITY_ERROR_MPS2 = 0.5;

/** A change of speed of 1 m/s² during the alignment tilts it by 6°. */
export const INITIAL_TILT_SIGMA_RAD = convertToRadians(6);
/** Typical of phone sensors. */
export const INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(0.6);
const INITIAL_GYRO_SCALE_SIGMA = 0.01;
const INITIAL_ACCELEROMETER_BIAS_SIGMA_MPS2 = 0.1;
/** When an alignment does not converge, the gyro may be far outside its typical bias. */
const RETRY_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(3);
/** Covers latencies from 0 to 1 s. */
export const TYPICAL_GPS_LATENCY_S = 0.5;
const INITIAL_GPS_LATENCY_SIGMA_S = 0.25;

/** Returns the direction of the cabin floor, which specific force opposes in coordinated flight. */
export function calculateCabinDown(specificForceMps2: Vector3): Vector3 {
  return normalizeVector(scaleVector(specificForceMps2, -1));
}

/**
 * Returns the direction of the nose in body axes, given that the screen faces the pilot: into the
 * screen of an upright device, and toward the top edge of a flat one.
 */
export function calculateCabinForward(cabinDown: Vector3): Vector3 {
  const uprightForward = projectOntoPlane(X_AXIS, cabinDown);
  const flatForward = crossVectors(Y_AXIS, cabinDown);
  return normalizeVector(addScaledVector(uprightForward, flatForward, Math.abs(cabinDown[0])));
}

/** Returns the rate about the cabin's vertical, which needs no attitude. */
export function calculateYawRateRadPerS({ gyro, accelerometer }: ImuStep): number {
  return vec3.dot(gyro.smoothed, calculateCabinDown(accelerometer.smoothed));
}

/**
 * Returns an attitude with an arbitrary heading, or null while the direction of gravity cannot be
 * determined. Gravity is ω × v, the acceleration of a turn, minus the specific force. `speedMps`
 * is null without GPS.
 */
export function calculateInitialAttitude(
  step: ImuStep,
  speedMps: number | null
): Quaternion | null {
  if (step.elapsedS < SMOOTHING_TIME_CONSTANT_S) {
    return null;
  }
  const forceMps2 = step.accelerometer.smoothed;
  const velocityMps = scaleVector(
    calculateCabinForward(calculateCabinDown(forceMps2)),
    speedMps ?? 0
  );
  const gravityMps2 = subtractVectors(crossVectors(step.gyro.smoothed, velocityMps), forceMps2);
  const isTurnPossible = speedMps === null && step.elapsedS < TURN_DETECTION_TIME_S;
  const maxErrorMps2 = isTurnPossible ? MAX_RESTING_GRAVITY_ERROR_MPS2 : MAX_GRAVITY_ERROR_MPS2;
  if (Math.abs(vec3.length(gravityMps2) - STANDARD_GRAVITY_MPS2) > maxErrorMps2) {
    return null;
  }
  const down = normalizeVector(gravityMps2);
  return invertRotation(createRotationFromAxes(calculateCabinForward(down), down));
}

/** Returns the angle to add to the heading of `attitude` so that the nose points along the track. */
export function calculateAngleToTrackRad(
  attitude: Quaternion,
  step: ImuStep,
  trueTrackDeg: number
): number {
  const cabinForward = calculateCabinForward(calculateCabinDown(step.accelerometer.smoothed));
  const [north, east] = rotateVector(attitude, cabinForward);
  return convertToRadians(trueTrackDeg) - Math.atan2(east, north);
}

/** Scale errors belong to the body axes, so they do not carry over to rotated ones. */
export function resetGyroScale(filter: KalmanFilter): void {
  filter.state.gyroScaleError = ZERO_VECTOR;
  resetUncertainty(filter, { gyroScale: INITIAL_GYRO_SCALE_SIGMA });
}

/** Velocity, altitude and the airflow states get their values when their aiding starts. */
export function createAlignedFilter(attitude: Quaternion, isRetry: boolean): KalmanFilter {
  const filter: KalmanFilter = {
    state: {
      attitude,
      velocityMps: ZERO_VECTOR,
      gyroBiasRadPerS: ZERO_VECTOR,
      gyroScaleError: ZERO_VECTOR,
      accelerometerBiasMps2: ZERO_VECTOR,
      altitudeM: 0,
      altitudeDriftM: 0,
      gpsLatencyS: TYPICAL_GPS_LATENCY_S,
      windMps: ZERO_VECTOR,
      mountYawRad: 0,
      angleOfAttackRad: 0,
      airspeedMps: 0,
    },
    covariance: Matrix.zeros(STATE_SIZE, STATE_SIZE),
  };
  addUncertainty(filter, {
    tilt: INITIAL_TILT_SIGMA_RAD,
    gyroBias: isRetry ? RETRY_GYRO_BIAS_SIGMA_RAD_PER_S : INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S,
    gyroScale: INITIAL_GYRO_SCALE_SIGMA,
    accelerometerBias: INITIAL_ACCELEROMETER_BIAS_SIGMA_MPS2,
    altitudeDrift: ALTITUDE_DRIFT_SIGMA_M,
    gpsLatency: INITIAL_GPS_LATENCY_SIGMA_S,
  });
  return filter;
}
