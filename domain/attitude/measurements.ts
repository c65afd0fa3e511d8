/** One function per measurement. Each predicts a value from the state and compares the two. */
import { vec3 } from "gl-matrix";
import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import type { FilterState, Jacobian } from "@/domain/attitude/filterState";
import type { Measurement } from "@/domain/attitude/kalmanFilter";
import { calculateVelocityJacobian } from "@/domain/attitude/propagation";
import {
  AXES,
  addScaledVector,
  composeRotations,
  createRotation,
  crossVectors,
  GRAVITY_MPS2,
  normalizeVector,
  projectOntoPlane,
  rotateVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "@/domain/attitude/vectorMath";
import type { GpsMeasurement, Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** In earth axes. A fix without a track is at rest. */
export function calculateGpsVelocity({ speedMps, trueTrackDeg }: GpsMeasurement): Vector3 {
  if (trueTrackDeg === null) {
    return [0, 0, 0];
  }
  const trackRad = convertToRadians(trueTrackDeg);
  return [speedMps * Math.cos(trackRad), speedMps * Math.sin(trackRad), 0];
}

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
 * The assumption that the aircraft moves along the x axis of the airflow axes. The predicted value
 * is the sine of the deviation toward `airflowAxis`: y for sideslip, z for angle of attack.
 * `cabinAxes` maps cabin axes to body axes.
 */
export function measureAirflowAngle(
  state: FilterState,
  cabinAxes: Quaternion,
  airflowAxis: Vector3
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
  const direction = normalizeVector(airVelocityMps);
  const rotationEffect = crossVectors(earthAxis, direction);
  const velocityEffect = scaleVector(
    projectOntoPlane(earthAxis, direction),
    1 / vec3.length(airVelocityMps)
  );
  return {
    residual: -vec3.dot(earthAxis, direction),
    jacobian: {
      ...calculateAirVelocityJacobian(velocityEffect),
      attitude: rotationEffect,
      mountYaw: [-vec3.dot(rotationEffect, rotateVector(cabinToEarth, Z_AXIS))],
      angleOfAttack: [-vec3.dot(rotationEffect, rotateVector(aircraftToEarth, Y_AXIS))],
    },
  };
}

function calculateAirVelocityJacobian(effect: Vector3): Jacobian {
  return { velocity: effect, wind: [-effect[0], -effect[1]] };
}

/** The assumption that the speed through the air equals the slowly varying airspeed state. */
export function measureAirspeed(state: FilterState): Measurement {
  const airVelocityMps = subtractVectors(state.velocityMps, state.windMps);
  return {
    residual: state.airspeedMps - vec3.length(airVelocityMps),
    jacobian: { ...calculateAirVelocityJacobian(normalizeVector(airVelocityMps)), airspeed: [-1] },
  };
}
