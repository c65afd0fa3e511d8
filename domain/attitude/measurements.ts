/** One function per measurement. Each predicts a value from the state and compares the two. */
import { vec3 } from "gl-matrix";
import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import type { FilterState } from "@/domain/attitude/filterState";
import type { Measurement } from "@/domain/attitude/kalmanFilter";
import { calculateVelocityJacobian } from "@/domain/attitude/propagation";
import {
  AXES,
  addScaledVector,
  composeRotations,
  createRotation,
  crossVectors,
  GRAVITY_MPS2,
  rotateVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";

/** North and east velocity at the time when the fix was measured. */
export function measureGpsVelocity(
  state: FilterState,
  motion: MotionSinceFix,
  gpsVelocityMps: Vector3
): Measurement[] {
  const { durationS, meanAccelerationMps2, startAccelerationMps2 } = motion;
  const predictedMps = addScaledVector(state.velocityMps, meanAccelerationMps2, -durationS);
  const meanForceMps2 = subtractVectors(meanAccelerationMps2, GRAVITY_MPS2);
  return [X_AXIS, Y_AXIS].map((axis) => ({
    residual: vec3.dot(axis, subtractVectors(gpsVelocityMps, predictedMps)),
    jacobian: {
      ...calculateVelocityJacobian(state.attitude, meanForceMps2, axis, -durationS),
      gpsLatency: [-vec3.dot(axis, startAccelerationMps2)],
    },
  }));
}

/** Altitude at the time when the fix was measured. */
export function measureGpsAltitude(
  state: FilterState,
  { durationS, meanAccelerationMps2 }: MotionSinceFix,
  gpsAltitudeM: number
): Measurement {
  const endSinkRateMps = state.velocityMps[2];
  const startSinkRateMps = endSinkRateMps - meanAccelerationMps2[2] * durationS;
  const descentM = ((startSinkRateMps + endSinkRateMps) / 2) * durationS;
  return {
    residual: gpsAltitudeM - (state.altitudeM + descentM + state.altitudeDriftM),
    jacobian: {
      altitude: [1],
      altitudeDrift: [1],
      downVelocity: [durationS],
      gpsLatency: [startSinkRateMps],
    },
  };
}

/** The accelerometer reading of a device that is not accelerating: its bias minus gravity. */
export function measureGravity(state: FilterState, bodyForceMps2: Vector3): Measurement[] {
  const unbiasedForceMps2 = subtractVectors(bodyForceMps2, state.accelerometerBiasMps2);
  return AXES.map((bodyAxis) => {
    const earthAxis = rotateVector(state.attitude, bodyAxis);
    return {
      residual: vec3.dot(bodyAxis, unbiasedForceMps2) + vec3.dot(earthAxis, GRAVITY_MPS2),
      jacobian: { attitude: crossVectors(GRAVITY_MPS2, earthAxis), accelerometerBias: bodyAxis },
    };
  });
}

/**
 * Velocity through the air along one of the airflow axes: x is airspeed, y is sideslip and z is
 * a change in angle of attack. `cabinAxes` maps the cabin axes to body axes.
 */
export function measureAirVelocity(
  state: FilterState,
  cabinAxes: Quaternion,
  airflowAxis: Vector3,
  expectedMps: number
): Measurement {
  const cabinToEarth = composeRotations(state.attitude, cabinAxes);
  const aircraftToEarth = composeRotations(
    cabinToEarth,
    createRotation([0, 0, -state.mountYawRad])
  );
  const airflowToEarth = composeRotations(
    aircraftToEarth,
    createRotation([0, -state.angleOfAttackRad, 0])
  );
  const earthAxis = rotateVector(airflowToEarth, airflowAxis);
  const airVelocityMps = subtractVectors(state.velocityMps, state.windMps);
  const rotationEffect = crossVectors(earthAxis, airVelocityMps);
  return {
    residual: expectedMps - vec3.dot(earthAxis, airVelocityMps),
    jacobian: {
      attitude: rotationEffect,
      velocity: earthAxis,
      wind: [-earthAxis[0], -earthAxis[1]],
      mountYaw: [-vec3.dot(rotationEffect, rotateVector(cabinToEarth, Z_AXIS))],
      angleOfAttack: [-vec3.dot(rotationEffect, rotateVector(aircraftToEarth, Y_AXIS))],
    },
  };
}

/** The assumption that the vertical speed is zero. */
export function measureLevelFlight(state: FilterState): Measurement {
  return { residual: -state.velocityMps[2], jacobian: { downVelocity: [1] } };
}
