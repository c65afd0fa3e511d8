import { composeRotations, createRotation, invertRotation } from "@/domain/attitude/vectorMath";
import type { AttitudeEstimate, MountOffset, Quaternion, Vector3 } from "@/types/attitude";
import { convertToDegrees, convertToRadians } from "@/utils/angles";

/**
 * Returns the rotation from screen axes to aircraft axes, Rx(roll)·Ry(pitch). Unlike the usual
 * Euler order, this one is not singular for a device that lies flat.
 */
export function createMountRotation(offset: MountOffset): Quaternion {
  return composeRotations(
    createRotation([convertToRadians(offset.rollDeg), 0, 0]),
    createRotation([0, convertToRadians(offset.pitchDeg), 0])
  );
}

/** Returns the unit gravity vector in aircraft axes. */
export function calculateDownVector(
  attitude: Pick<AttitudeEstimate, "rollDeg" | "pitchDeg">
): Vector3 {
  const rollRad = convertToRadians(attitude.rollDeg);
  const pitchRad = convertToRadians(attitude.pitchDeg);
  return [
    -Math.sin(pitchRad),
    Math.sin(rollRad) * Math.cos(pitchRad),
    Math.cos(rollRad) * Math.cos(pitchRad),
  ];
}

/** Returns the offset at which `screenDown`, a vertical of any length in screen axes, reads level. */
export function calculateMountOffset(screenDown: Vector3): MountOffset {
  const [x, y, z] = screenDown;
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
  const screenChange = createRotation([-convertToRadians(screenRotationChangeDeg), 0, 0]);
  return composeRotations(nextMount, composeRotations(screenChange, invertRotation(previousMount)));
}
