/** The prediction step: the state on every IMU step, the covariance once per interval of steps. */
import { type FilterState, type Jacobian, scaleJacobian } from "@/domain/attitude/filterState";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import {
  addDirectionalUncertainty,
  addUncertainty,
  type KalmanFilter,
  type Transition,
  transformCovariance,
} from "@/domain/attitude/kalmanFilter";
import {
  AXES,
  addScaledVector,
  addVectors,
  composeRotations,
  createRotation,
  crossVectors,
  GRAVITY_MPS2,
  interpolateVectors,
  mapAxes,
  multiplyComponents,
  rotateVector,
  rotateVectorInversely,
  scaleVector,
  subtractVectors,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";

// Random walks, as the standard deviation gained in 1 s.
/** Both biases follow the temperature of the device. */
const GYRO_BIAS_WALK_RAD_PER_S = 5e-5;
const ACCELEROMETER_BIAS_WALK_MPS2 = 1.2e-3;
/** About 5 kt in 10 minutes. */
const WIND_WALK_MPS = 0.1;
/** The angle of attack follows speed and load factor. */
const ANGLE_OF_ATTACK_WALK_RAD = 0.003;
/** About 0.1 s in 10 minutes: the latency varies with the load on the device. */
const GPS_LATENCY_WALK_S = 0.005;
/** The latency is observable only under acceleration. Below this, its estimate would follow noise. */
const MIN_MANOEUVRE_ACCELERATION_MPS2 = 2;
/** About 1° in 2 hours, so that the filter can still revise an early estimate. */
const MOUNT_YAW_WALK_RAD = 2e-4;
/** About 6 kt in a minute without GPS. */
const AIRSPEED_WALK_MPS = 0.4;

/** GPS altitude drifts by this much, with this correlation time. */
export const ALTITUDE_DRIFT_SIGMA_M = 4;
const ALTITUDE_DRIFT_TIME_CONSTANT_S = 60;

/** Summary of the IMU steps since the covariance was last propagated. Biases are removed. */
export interface ImuInterval {
  durationS: number;
  /** In earth axes. */
  meanForceMps2: Vector3;
  /** In earth axes, so the down component is the turn rate. */
  meanRateRadPerS: Vector3;
  /** Per body axis. */
  angleVariance: Vector3;
  velocityVariance: Vector3;
}

export const EMPTY_INTERVAL: ImuInterval = {
  durationS: 0,
  meanForceMps2: ZERO_VECTOR,
  meanRateRadPerS: ZERO_VECTOR,
  angleVariance: ZERO_VECTOR,
  velocityVariance: ZERO_VECTOR,
};

/** Advances `state` in place by `step`, and returns `interval` extended by that step. */
export function integrateImuStep(
  state: FilterState,
  interval: ImuInterval,
  { durationS, gyro, accelerometer }: ImuStep
): ImuInterval {
  const scaledRate = subtractVectors(
    gyro.mean,
    multiplyComponents(gyro.mean, state.gyroScaleError)
  );
  const bodyRate = subtractVectors(scaledRate, state.gyroBiasRadPerS);
  const bodyForce = subtractVectors(accelerometer.mean, state.accelerometerBiasMps2);
  const halfRotation = createRotation(scaleVector(bodyRate, durationS / 2));
  const midpointAttitude = composeRotations(state.attitude, halfRotation);
  const earthRate = rotateVector(midpointAttitude, bodyRate);
  const earthForce = rotateVector(midpointAttitude, bodyForce);

  state.attitude = composeRotations(midpointAttitude, halfRotation);
  state.altitudeM -= state.velocityMps[2] * durationS;
  state.altitudeDriftM *= calculateDriftDecay(durationS);
  state.velocityMps = addScaledVector(
    state.velocityMps,
    addVectors(earthForce, GRAVITY_MPS2),
    durationS
  );

  const weight = durationS / (interval.durationS + durationS);
  return {
    durationS: interval.durationS + durationS,
    meanForceMps2: interpolateVectors(interval.meanForceMps2, earthForce, weight),
    meanRateRadPerS: interpolateVectors(interval.meanRateRadPerS, earthRate, weight),
    angleVariance: addVectors(interval.angleVariance, gyro.integralVariance),
    velocityVariance: addVectors(interval.velocityVariance, accelerometer.integralVariance),
  };
}

/** Returns `interval` in earth axes that are turned by `rotation`, as after a reset of the heading. */
export function rotateInterval(interval: ImuInterval, rotation: Quaternion): ImuInterval {
  return {
    ...interval,
    meanForceMps2: rotateVector(rotation, interval.meanForceMps2),
    meanRateRadPerS: rotateVector(rotation, interval.meanRateRadPerS),
  };
}

function calculateDriftDecay(durationS: number): number {
  return Math.exp(-durationS / ALTITUDE_DRIFT_TIME_CONSTANT_S);
}

/**
 * Jacobian of the velocity along `earthAxis` after `durationS` under `earthForceMps2`.
 * A negative `durationS` gives the velocity in the past.
 */
export function calculateVelocityJacobian(
  attitude: Quaternion,
  earthForceMps2: Vector3,
  earthAxis: Vector3,
  durationS: number
): Jacobian {
  const attitudeEffect = scaleVector(crossVectors(earthForceMps2, earthAxis), durationS);
  return {
    velocity: earthAxis,
    attitude: attitudeEffect,
    gyroBias: scaleVector(rotateVectorInversely(attitude, attitudeEffect), -durationS / 2),
    accelerometerBias: scaleVector(rotateVectorInversely(attitude, earthAxis), -durationS),
  };
}

/** Maps the error state at the start of `interval` to its end, where the attitude is `endAttitude`. */
export function calculateTransition(endAttitude: Quaternion, interval: ImuInterval): Transition {
  const { durationS, meanForceMps2, meanRateRadPerS } = interval;
  const midpointAttitude = composeRotations(
    createRotation(scaleVector(meanRateRadPerS, -durationS / 2)),
    endAttitude
  );
  const bodyRate = rotateVectorInversely(midpointAttitude, meanRateRadPerS);
  const meanSinkRate = calculateVelocityJacobian(
    midpointAttitude,
    meanForceMps2,
    Z_AXIS,
    durationS / 2
  );
  return {
    attitude: AXES.map((axis) => {
      const gyroBias = scaleVector(rotateVectorInversely(midpointAttitude, axis), -durationS);
      return { attitude: axis, gyroBias, gyroScale: multiplyComponents(gyroBias, bodyRate) };
    }),
    velocity: AXES.map((axis) =>
      calculateVelocityJacobian(midpointAttitude, meanForceMps2, axis, durationS)
    ),
    altitude: [{ ...scaleJacobian(meanSinkRate, -durationS), altitude: [1] }],
    altitudeDrift: [{ altitudeDrift: [calculateDriftDecay(durationS)] }],
  };
}

/** P ← F P Fᵀ + Q */
export function propagateCovariance(filter: KalmanFilter, interval: ImuInterval): void {
  const { attitude } = filter.state;
  const convertToSigmaVectors = (bodyVariance: Vector3) =>
    mapAxes((index) =>
      scaleVector(rotateVector(attitude, AXES[index]), Math.sqrt(bodyVariance[index]))
    );
  const [northMps2, eastMps2] = interval.meanForceMps2;
  const isManoeuvring = Math.hypot(northMps2, eastMps2) > MIN_MANOEUVRE_ACCELERATION_MPS2;
  const walkScale = Math.sqrt(interval.durationS);

  transformCovariance(filter, calculateTransition(attitude, interval));
  addDirectionalUncertainty(filter, "attitude", convertToSigmaVectors(interval.angleVariance));
  addDirectionalUncertainty(filter, "velocity", convertToSigmaVectors(interval.velocityVariance));
  addUncertainty(filter, {
    gyroBias: GYRO_BIAS_WALK_RAD_PER_S * walkScale,
    accelerometerBias: ACCELEROMETER_BIAS_WALK_MPS2 * walkScale,

    altitudeDrift:
      ALTITUDE_DRIFT_SIGMA_M * Math.sqrt(1 - calculateDriftDecay(interval.durationS) ** 2),
    gpsLatency: isManoeuvring ? GPS_LATENCY_WALK_S * walkScale : 0,
    wind: WIND_WALK_MPS * walkScale,
    airspeed: AIRSPEED_WALK_MPS * walkScale,
    mountYaw: MOUNT_YAW_WALK_RAD * walkScale,
    angleOfAttack: ANGLE_OF_ATTACK_WALK_RAD * walkScale,
  });
}
