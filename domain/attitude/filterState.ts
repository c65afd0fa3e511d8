import {
  addVectors,
  composeRotations,
  createRotation,
  mapAxes,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { clampToRange } from "@/utils/numbers";

/** Body axes are those of `ImuSample`. Earth axes are north, east and down. */
export interface FilterState {
  /** Maps body axes to earth axes. */
  attitude: Quaternion;
  /** Over the ground, in earth axes. */
  velocityMps: Vector3;
  gyroBiasRadPerS: Vector3;
  /** The fraction by which each gyro axis reads high. */
  gyroScaleError: Vector3;
  accelerometerBiasMps2: Vector3;
  altitudeM: number;
  /** The slowly varying error of GPS altitude. */
  altitudeDriftM: number;
  /** Time from the measurement of a fix to its delivery. */
  gpsLatencyS: number;
  /** Velocity of the air in earth axes. Its down component is always 0. */
  windMps: Vector3;
  /** Positive when the device points to the right of the aircraft's nose. */
  mountYawRad: number;
  angleOfAttackRad: number;
  /** Follows the velocity while there is GPS, and constrains it while there is none. */
  airspeedMps: number;
}

/**
 * Layout of the error state, which indexes the covariance. The attitude error is a rotation
 * vector in earth axes: two tilt components, then heading. Every other error is a difference.
 */
export const STATE_BLOCKS = {
  attitude: [0, 1, 2],
  velocity: [3, 4, 5],
  gyroBias: [6, 7, 8],
  gyroScale: [9, 10, 11],
  accelerometerBias: [12, 13, 14],
  altitude: [15],
  altitudeDrift: [16],
  gpsLatency: [17],
  wind: [18, 19],
  mountYaw: [20],
  angleOfAttack: [21],
  airspeed: [22],
  // Parts of the attitude and velocity blocks.
  tilt: [0, 1],
  heading: [2],
  horizontalVelocity: [3, 4],
  downVelocity: [5],
} as const;

export const STATE_SIZE = 23;

export type BlockName = keyof typeof STATE_BLOCKS;

/** Partial derivatives of one scalar with respect to the error state. Omitted blocks are zero. */
export type Jacobian = Partial<Record<BlockName, readonly number[]>>;

export const MAX_GPS_LATENCY_S = 1.5;

/** Returns `jacobian` as a dense row of `STATE_SIZE` values. */
export function expandJacobian(jacobian: Jacobian): number[] {
  const row = new Array<number>(STATE_SIZE).fill(0);
  for (const [blockName, values] of Object.entries(jacobian)) {
    row.splice(STATE_BLOCKS[blockName as BlockName][0], values.length, ...values);
  }
  return row;
}

export function scaleJacobian(jacobian: Jacobian, scale: number): Jacobian {
  return Object.fromEntries(
    Object.entries(jacobian).map(([blockName, values]) => [
      blockName,
      values.map((value) => value * scale),
    ])
  );
}

/** Returns `state` moved by `error`, a vector of `STATE_SIZE` values. */
export function addStateError(state: FilterState, error: readonly number[]): FilterState {
  const getScalar = (blockName: BlockName, offset = 0) =>
    error[STATE_BLOCKS[blockName][0] + offset] ?? 0;
  const getVector = (blockName: BlockName) => mapAxes((offset) => getScalar(blockName, offset));

  return {
    attitude: composeRotations(createRotation(getVector("attitude")), state.attitude),
    velocityMps: addVectors(state.velocityMps, getVector("velocity")),
    gyroBiasRadPerS: addVectors(state.gyroBiasRadPerS, getVector("gyroBias")),
    gyroScaleError: addVectors(state.gyroScaleError, getVector("gyroScale")),
    accelerometerBiasMps2: addVectors(state.accelerometerBiasMps2, getVector("accelerometerBias")),
    altitudeM: state.altitudeM + getScalar("altitude"),
    altitudeDriftM: state.altitudeDriftM + getScalar("altitudeDrift"),
    gpsLatencyS: clampToRange(state.gpsLatencyS + getScalar("gpsLatency"), 0, MAX_GPS_LATENCY_S),
    windMps: addVectors(state.windMps, [getScalar("wind"), getScalar("wind", 1), 0]),
    mountYawRad: state.mountYawRad + getScalar("mountYaw"),
    angleOfAttackRad: state.angleOfAttackRad + getScalar("angleOfAttack"),
    airspeedMps: state.airspeedMps + getScalar("airspeed"),
  };
}
