/** Cabin axes point forward, right and down in the aircraft, apart from the mount yaw. */
import { vec3 } from "gl-matrix";
import { calculateCabinDown, calculateCabinForward } from "@/domain/attitude/alignment";
import type { DevicePose } from "@/domain/attitude/displacementMonitor";
import type { FilterState } from "@/domain/attitude/filterState";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { MIN_FLIGHT_SPEED_MPS } from "@/domain/attitude/sampleValidation";
import {
  composeRotations,
  createRotation,
  createRotationFromAxes,
  IDENTITY_ROTATION,
  normalizeVector,
  projectOntoPlane,
  rotateVector,
  rotateVectorInversely,
  subtractVectors,
  Z_AXIS,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** A smaller tilt is an angle of attack, and not a mount that has yet to be levelled. */
const MAX_LEVELLED_TILT_RAD = convertToRadians(12);
/** A larger angle between device and airflow is a strong wind, or a device that faces sideways. */
const MAX_FORWARD_YAW_RAD = convertToRadians(40);
/** About 50 kt. An angle that needs more wind than this is the device's own. */
const MAX_WIND_MPS = 25;
/** Near zero g the direction of lift is noise. */
const MIN_LIFT_G = 0.3;

/** In body axes. */
export interface Airflow {
  airVelocityMps: Vector3;
  specificForceMps2: Vector3;
  /** The unit vector opposite to the lift. */
  cabinDown: Vector3;
}

export function calculateAirflow(state: FilterState, interval: ImuInterval): Airflow {
  const { attitude, velocityMps, windMps } = state;
  const airVelocityMps = rotateVectorInversely(attitude, subtractVectors(velocityMps, windMps));
  const specificForceMps2 = rotateVectorInversely(attitude, interval.meanForceMps2);
  // Thrust and drag act along the airflow; the remaining force is lift.
  const liftMps2 = projectOntoPlane(specificForceMps2, normalizeVector(airVelocityMps));
  return { airVelocityMps, specificForceMps2, cabinDown: calculateCabinDown(liftMps2) };
}

export function isDeviceLevel({ cabinDown }: Airflow): boolean {
  return vec3.angle(cabinDown, Z_AXIS) < MAX_LEVELLED_TILT_RAD;
}

/** `cabinAxes` maps cabin axes to body axes. */
export function calculateDevicePose(airflow: Airflow, cabinAxes: Quaternion): DevicePose {
  const [, rightMps2, downMps2] = rotateVectorInversely(cabinAxes, airflow.specificForceMps2);
  const loadFactorG = Math.hypot(rightMps2, downMps2) / STANDARD_GRAVITY_MPS2;
  const rollRad = loadFactorG > MIN_LIFT_G ? Math.atan2(-rightMps2, -downMps2) : 0;
  // Removing the roll first keeps a yoke's rotation out of the other two angles.
  const [forwardMps, rightMps, downMps] = rotateVector(
    createRotation([rollRad, 0, 0]),
    rotateVectorInversely(cabinAxes, airflow.airVelocityMps)
  );
  return {
    rollRad,
    pitchRad: Math.atan2(downMps, Math.hypot(forwardMps, rightMps)),
    yawRad: -Math.atan2(rightMps, forwardMps),
    loadFactorG,
    isLevel: isDeviceLevel(airflow),
  };
}

/**
 * Returns the rotation from cabin axes to body axes, or null while a strong wind and a device that
 * faces sideways explain `airflow` equally well.
 */
export function findCabinAxes(airflow: Airflow): Quaternion | null {
  const { cabinDown, airVelocityMps } = airflow;
  const facingAxes = isDeviceLevel(airflow)
    ? IDENTITY_ROTATION
    : createRotationFromAxes(calculateCabinForward(cabinDown), cabinDown);
  const [forwardMps, rightMps] = rotateVectorInversely(facingAxes, airVelocityMps);
  const yawRad = Math.atan2(rightMps, forwardMps);
  if (Math.abs(yawRad) <= MAX_FORWARD_YAW_RAD) {
    return facingAxes;
  }
  const requiredWindMps = Math.hypot(Math.max(MIN_FLIGHT_SPEED_MPS - forwardMps, 0), rightMps);
  return requiredWindMps > MAX_WIND_MPS
    ? composeRotations(facingAxes, createRotation([0, 0, yawRad]))
    : null;
}
