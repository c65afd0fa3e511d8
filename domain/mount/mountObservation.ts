import { vec3 } from "gl-matrix";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import { calculateDownVector } from "@/domain/mount/mountRotation";
import type { MotionFilter } from "@/domain/sensors/motionFilter";
import type { AttitudeEstimate, ImuSample, Vector3 } from "@/types/attitude";
import { convertToDegrees, convertToRadians } from "@/utils/angles";

/** About 20 kt, a fast taxi. */
export const MAX_TAXI_SPEED_MPS = 10;
/** About 3 kt, the lowest speed that GPS resolves. */
export const MAX_PARKED_SPEED_MPS = 1.5;

/** The input of every mount monitor at one IMU sample. */
export interface MountObservation {
  stepS: number;
  /** The attitude of the device, which on a fixed and levelled mount is that of the aircraft. */
  estimate: AttitudeEstimate;
  hasAttitude: boolean;
  /** The last known value; null before the first fix. */
  groundSpeedMps: number | null;

  /** Unfiltered, in aircraft axes with the estimated roll removed. */
  wingsLevelForceMps2: Vector3;
  /** Unfiltered, about the vertical; positive to the right. */
  turnRateRadPerS: number;

  /** The filtered direction of a plumb line in aircraft axes, with the length of the specific force. */
  apparentDownMps2: Vector3;
  /** The roll of that plumb line: a slip, a yoke deflection or an error in the mount offset. */
  ballAngleDeg: number;
  /** Filtered, about any axis. */
  angularSpeedDegPerS: number;
  vibrationMps2: number;
}

export function createMountObservation(
  sample: ImuSample,
  filter: MotionFilter,
  context: Pick<MountObservation, "stepS" | "estimate" | "groundSpeedMps">
): MountObservation {
  const { stepS, estimate, groundSpeedMps } = context;
  const [forceX, forceY, forceZ] = sample.specificForceMps2;
  const rollRad = convertToRadians(estimate.rollDeg);
  const sinRoll = Math.sin(rollRad);
  const cosRoll = Math.cos(rollRad);
  const apparentDownMps2 = filter.getApparentDown();
  return {
    stepS,
    estimate,
    hasAttitude: isAttitudeUsable(estimate.status),
    groundSpeedMps,
    wingsLevelForceMps2: [
      forceX,
      forceY * cosRoll - forceZ * sinRoll,
      forceY * sinRoll + forceZ * cosRoll,
    ],
    turnRateRadPerS: vec3.dot(sample.angularRateRadPerS, calculateDownVector(estimate)),
    apparentDownMps2,
    ballAngleDeg: convertToDegrees(Math.atan2(apparentDownMps2[1], apparentDownMps2[2])),
    angularSpeedDegPerS: filter.getAngularSpeedDegPerS(),
    vibrationMps2: filter.getVibrationMps2(),
  };
}
