import { quat, vec3 } from "gl-matrix";
import type { AttitudeEstimate, MountOffset, Quaternion, Vector3 } from "@/types/attitude";
import { convertToDegrees, convertToRadians } from "@/utils/angles";

// Results go into plain arrays, because gl-matrix allocates single-precision ones.
function createIdentityRotation(): [number, number, number, number] {
  return [0, 0, 0, 1];
}

function invertRotation([x, y, z, w]: Quaternion): Quaternion {
  return [-x, -y, -z, w];
}

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  const result: [number, number, number] = [0, 0, 0];
  vec3.transformQuat(result, vector, rotation);
  return result;
}

/**
 * Returns the rotation from screen axes to aircraft axes, Rx(roll)·Ry(pitch). Unlike the usual
 * Euler order, this one is not singular for a device that lies flat.
 */
export function createMountRotation(offset: MountOffset): Quaternion {
  const rotation = createIdentityRotation();
  quat.rotateX(rotation, rotation, convertToRadians(offset.rollDeg));
  quat.rotateY(rotation, rotation, convertToRadians(offset.pitchDeg));
  return rotation;
}

/** Returns the unit gravity vector in aircraft axes. */
export function calculateDownVector(attitude: Omit<AttitudeEstimate, "status">): Vector3 {
  const rollRad = convertToRadians(attitude.rollDeg);
  const pitchRad = convertToRadians(attitude.pitchDeg);
  return [
    -Math.sin(pitchRad),
    Math.sin(rollRad) * Math.cos(pitchRad),
    Math.cos(rollRad) * Math.cos(pitchRad),
  ];
}

/**
 * Returns the offset at which `down` reads level. `down` has any length and is in the aircraft
 * axes that `currentMount` defines.
 */
export function calculateMountOffset(down: Vector3, currentMount: Quaternion): MountOffset {
  const [x, y, z] = rotateVector(down, invertRotation(currentMount));
  return {
    pitchDeg: convertToDegrees(Math.atan2(-x, z)),
    rollDeg: convertToDegrees(Math.atan2(y, Math.hypot(x, z))),
  };
}

/** Returns the rotation from the previous aircraft axes to those after a mount or screen change. */
export function calculateAxesChange(
  previousMount: Quaternion,
  nextMount: Quaternion,
  screenRotationChangeDeg: number
): Quaternion {
  const rotation = createIdentityRotation();
  quat.rotateX(rotation, nextMount, -convertToRadians(screenRotationChangeDeg));
  quat.multiply(rotation, rotation, invertRotation(previousMount));
  return rotation;
}
