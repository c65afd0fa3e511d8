/** The first attitude, from smoothed sensor readings, and the filter that starts from it. */
import { vec3 } from "gl-matrix";
import { Matrix } from "ml-matrix";
import { STATE_SIZE } from "@/domain/attitude/filterState";
import { type ImuStep, SMOOTHING_TIME_CONSTANT_S } from "@/domain/attitude/imuMonitor";
import { addUncertainty, type KalmanFilter } from "@/domain/attitude/kalmanFilter";
import { ALTITUDE_DRIFT_SIGMA_M } from "@/domain/attitude/propagation";
import {
  addScaledVector,
  createRotationFromAxes,
  crossVectors,
  invertRotation,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Half of a standard-rate turn, and three times the largest expected gyro bias. */
export const MIN_TURN_RATE_RAD_PER_S = convertToRadians(1.5);
/** Gravity that is further than this from 1 g shows a manoeuvre that the alignment does not model. */
const MAX_GRAVITY_ERROR_MPS2 = 2.5;

/** A change of speed of 1 m/s² during the alignment tilts it by 6°. */
export const INITIAL_TILT_SIGMA_RAD = convertToRadians(6);
/** Typical of phone sensors. */
export const INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(0.4);
const INITIAL_ACCELEROMETER_BIAS_SIGMA_MPS2 = 0.1;
/** Covers latencies from 0 to 1 s. */
const INITIAL_GPS_LATENCY_S = 0.5;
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

export function isTurning({ gyro, accelerometer }: ImuStep): boolean {
  const turnRateRadPerS = vec3.dot(gyro.smoothed, calculateCabinDown(accelerometer.smoothed));
  return Math.abs(turnRateRadPerS) > MIN_TURN_RATE_RAD_PER_S;
}

/**
 * Returns an attitude with an arbitrary heading, or null while the direction of gravity cannot be
 * determined. `speedMps` is null without GPS.
 */
export function calculateInitialAttitude(
  step: ImuStep,
  speedMps: number | null
): Quaternion | null {
  if (step.elapsedS < SMOOTHING_TIME_CONSTANT_S || (speedMps === null && isTurning(step))) {
    return null;
  }
  const forceMps2 = step.accelerometer.smoothed;
  const velocityMps = scaleVector(
    calculateCabinForward(calculateCabinDown(forceMps2)),
    speedMps ?? 0
  );
  const gravityMps2 = subtractVectors(crossVectors(step.gyro.smoothed, velocityMps), forceMps2);
  if (Math.abs(vec3.length(gravityMps2) - STANDARD_GRAVITY_MPS2) > MAX_GRAVITY_ERROR_MPS2) {
    return null;
  }
  const down = normalizeVector(gravityMps2);
  return invertRotation(createRotationFromAxes(calculateCabinForward(down), down));
}

/** Velocity, altitude and the airflow states get their values when their aiding starts. */
export function createAlignedFilter(attitude: Quaternion): KalmanFilter {
  const filter: KalmanFilter = {
    state: {
      attitude,
      velocityMps: ZERO_VECTOR,
      gyroBiasRadPerS: ZERO_VECTOR,
      accelerometerBiasMps2: ZERO_VECTOR,
      altitudeM: 0,
      altitudeDriftM: 0,
      gpsLatencyS: INITIAL_GPS_LATENCY_S,
      windMps: ZERO_VECTOR,
      mountYawRad: 0,
      angleOfAttackRad: 0,
    },
    covariance: Matrix.zeros(STATE_SIZE, STATE_SIZE),
  };
  addUncertainty(filter, {
    tilt: INITIAL_TILT_SIGMA_RAD,
    gyroBias: INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S,
    accelerometerBias: INITIAL_ACCELEROMETER_BIAS_SIGMA_MPS2,
    altitudeDrift: ALTITUDE_DRIFT_SIGMA_M,
    gpsLatency: INITIAL_GPS_LATENCY_SIGMA_S,
  });
  return filter;
}
