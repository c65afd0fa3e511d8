/**
 * Value-returning forms of the gl-matrix operations. Each writes to a plain array, which keeps
 * double precision: `vec3.create` and `quat.create` return single-precision arrays.
 */
import { quat, vec3 } from "gl-matrix";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

export const ZERO_VECTOR: Vector3 = [0, 0, 0];
/** Forward in body axes, north in earth axes. */
export const X_AXIS: Vector3 = [1, 0, 0];
/** Right in body axes, east in earth axes. */
export const Y_AXIS: Vector3 = [0, 1, 0];
/** Down in body axes and in earth axes. */
export const Z_AXIS: Vector3 = [0, 0, 1];
export const AXES = [X_AXIS, Y_AXIS, Z_AXIS] as const;
export const IDENTITY_ROTATION: Quaternion = [0, 0, 0, 1];
/** In earth axes. */
export const GRAVITY_MPS2: Vector3 = [0, 0, STANDARD_GRAVITY_MPS2];

function createVector(): [number, number, number] {
  return [0, 0, 0];
}

function createQuaternion(): [number, number, number, number] {
  return [0, 0, 0, 1];
}

export function mapAxes<T>(getValue: (axisIndex: 0 | 1 | 2) => T): readonly [T, T, T] {
  return [getValue(0), getValue(1), getValue(2)];
}

/** Returns `base` + `addend` × `scale`. */
export function addScaledVector(base: Vector3, addend: Vector3, scale: number): Vector3 {
  const result = createVector();
  vec3.scaleAndAdd(result, base, addend, scale);
  return result;
}

export function addVectors(left: Vector3, right: Vector3): Vector3 {
  return addScaledVector(left, right, 1);
}

export function subtractVectors(left: Vector3, right: Vector3): Vector3 {
  return addScaledVector(left, right, -1);
}

export function scaleVector(vector: Vector3, scale: number): Vector3 {
  return addScaledVector(ZERO_VECTOR, vector, scale);
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  const result = createVector();
  vec3.lerp(result, start, end, fraction);
  return result;
}

export function multiplyComponents(left: Vector3, right: Vector3): Vector3 {
  const result = createVector();
  vec3.multiply(result, left, right);
  return result;
}

export function crossVectors(left: Vector3, right: Vector3): Vector3 {
  const result = createVector();
  vec3.cross(result, left, right);
  return result;
}

export function normalizeVector(vector: Vector3): Vector3 {
  const result = createVector();
  vec3.normalize(result, vector);
  return result;
}

/** Returns the part of `vector` that is perpendicular to `unitNormal`. */
export function projectOntoPlane(vector: Vector3, unitNormal: Vector3): Vector3 {
  return addScaledVector(vector, unitNormal, -vec3.dot(vector, unitNormal));
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  const result = createVector();
  vec3.transformQuat(result, vector, rotation);
  return result;
}

export function invertRotation(rotation: Quaternion): Quaternion {
  const result = createQuaternion();
  quat.conjugate(result, rotation);
  return result;
}

export function rotateVectorInversely(rotation: Quaternion, vector: Vector3): Vector3 {
  return rotateVector(invertRotation(rotation), vector);
}

/** Returns the rotation that applies `inner` and then `outer`. */
export function composeRotations(outer: Quaternion, inner: Quaternion): Quaternion {
  const result = createQuaternion();
  quat.normalize(result, quat.multiply(result, outer, inner));
  return result;
}

/** Returns the rotation about `rotationVectorRad` by its length. */
export function createRotation(rotationVectorRad: Vector3): Quaternion {
  const result = createQuaternion();
  quat.setAxisAngle(result, normalizeVector(rotationVectorRad), vec3.length(rotationVectorRad));
  return result;
}

/** Returns the rotation that maps x to `forward` and z to `down`, two perpendicular unit vectors. */
export function createRotationFromAxes(forward: Vector3, down: Vector3): Quaternion {
  const result = createQuaternion();
  quat.fromMat3(result, [...forward, ...crossVectors(down, forward), ...down]);
  quat.normalize(result, result);
  return result;
}

/** Returns the angle from `start` to `end` about the z axis, from -π to π. */
export function calculateAngleAboutZ(start: Vector3, end: Vector3): number {
  return Math.atan2(start[0] * end[1] - start[1] * end[0], start[0] * end[0] + start[1] * end[1]);
}

/** Returns the Euler angles at which gravity points along `down`, a vector in body axes. */
export function convertDownToRollAndPitch([downX, downY, downZ]: Vector3) {
  return {
    rollDeg: convertToDegrees(Math.atan2(downY, downZ)),
    pitchDeg: convertToDegrees(Math.atan2(-downX, Math.hypot(downY, downZ))),
  };
}

/** Returns the Euler angles of `attitude`, which maps body axes to earth axes. */
export function calculateRollAndPitch(attitude: Quaternion): { rollDeg: number; pitchDeg: number } {
  return convertDownToRollAndPitch(rotateVectorInversely(attitude, Z_AXIS));
}
