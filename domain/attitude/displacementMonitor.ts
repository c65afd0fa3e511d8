import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import { convertToRadians } from "@/utils/angles";

/** The reference follows the angle of attack and the load factor, but not a hand. */
const PITCH_TIME_CONSTANT_S = 5;
/** Shorter, because the yaw also follows errors of the wind and of the gyro bias. */
const YAW_TIME_CONSTANT_S = 2.5;
/** Beyond a gust. A horizon that is this far off misleads. */
const MAX_PITCH_CHANGE_RAD = convertToRadians(9);
/** A pull-up at approach speed raises the angle of attack by this much for each g. */
const ANGLE_OF_ATTACK_RAD_PER_G = convertToRadians(10);
/** Beyond a yaw in turbulence, with the ball centred. */
const MAX_YAW_CHANGE_RAD = convertToRadians(14);
/** A slip shows up to this much sideslip for each radian of ball, up to the limit below. */
const SIDESLIP_PER_ROLL = 2;
const MAX_SIDESLIP_CHANGE_RAD = convertToRadians(24);
/** More than a stall explains, however slowly it was reached. */
const MAX_PITCH_RAD = convertToRadians(25);
/** Beyond the ball of a full slip. A yoke exceeds it too, but only while the aircraft rolls. */
export const MAX_ROLL_RAD = convertToRadians(20);
const MAX_ROLLED_TIME_S = 4;
/** A device is back once it has been within this share of every limit for `RETURN_TIME_S`. */
const RETURN_FRACTION = 0.6;
const RETURN_TIME_S = 0.5;
/** A hand does not hold a level pose within this yaw for `REMOUNT_TIME_S`, but a mount does. */
const MAX_STEADY_YAW_RAD = convertToRadians(8);
const REMOUNT_TIME_S = 20;
/** Replaces it after a start in the hand, when the level pose is the first one on the mount. */
const FIRST_MOUNT_TIME_S = 2;
/** A device that has turned further than this is no longer a panel display. */
const MAX_REMOUNT_YAW_RAD = convertToRadians(35);

/** The rotation of the device from its mounted pose, as the lift and the airflow show it. */
export interface DevicePose {
  /** Includes the ball of a slip. */
  rollRad: number;
  /** Includes the angle of attack. */
  pitchRad: number;
  /** Includes the sideslip and the mount yaw. */
  yawRad: number;
  loadFactorG: number;
  /** The device is close to the pose in which it was levelled, whatever its mounted pose is. */
  isLevel: boolean;
}

export type MountState =
  | { name: "mounted" | "displaced" }
  /** The device has settled in a new pose, turned by `yawChangeRad` from the previous one. */
  | { name: "remounted"; yawChangeRad: number };

/**
 * Detects a device that has left its mount, from a change of pose that no manoeuvre explains.
 * Returns a function that takes each later pose. After `remounted`, create a new monitor.
 */
export function createDisplacementMonitor(firstPose: DevicePose) {
  const reference = { ...firstPose };
  let isDisplaced = false;
  let rolledS = 0;
  let returnedS = 0;
  let steadyS = 0;
  let steadyYawRad = 0;

  /** Returns 1 at the limit of pitch and yaw. */
  function calculateDeviation({ rollRad, pitchRad, yawRad, loadFactorG }: DevicePose): number {
    const pitchChangeRad = pitchRad - reference.pitchRad;
    const loadChangeG = Math.sign(pitchChangeRad) * (loadFactorG - reference.loadFactorG);
    const maxPitchChangeRad =
      MAX_PITCH_CHANGE_RAD + ANGLE_OF_ATTACK_RAD_PER_G * Math.max(loadChangeG, 0);
    const maxYawChangeRad = Math.min(
      MAX_YAW_CHANGE_RAD + SIDESLIP_PER_ROLL * Math.abs(rollRad),
      MAX_SIDESLIP_CHANGE_RAD
    );
    return Math.max(
      Math.hypot(pitchChangeRad / maxPitchChangeRad, (yawRad - reference.yawRad) / maxYawChangeRad),
      Math.abs(pitchRad) > MAX_PITCH_RAD ? 1 : 0
    );
  }

  function updateReference(pose: DevicePose, durationS: number): void {
    const pitchWeight = calculateLowPassWeight(durationS, PITCH_TIME_CONSTANT_S);
    const yawWeight = calculateLowPassWeight(durationS, YAW_TIME_CONSTANT_S);
    reference.pitchRad += pitchWeight * (pose.pitchRad - reference.pitchRad);
    reference.loadFactorG += pitchWeight * (pose.loadFactorG - reference.loadFactorG);
    reference.yawRad += yawWeight * (pose.yawRad - reference.yawRad);
  }

  function updateSteadyTime(pose: DevicePose, durationS: number): void {
    if (isDisplaced && pose.isLevel && Math.abs(pose.yawRad - steadyYawRad) < MAX_STEADY_YAW_RAD) {
      steadyS += durationS;
    } else {
      steadyS = 0;
      steadyYawRad = pose.yawRad;
    }
  }

  return function updateMountState(pose: DevicePose, durationS: number): MountState {
    const deviation = calculateDeviation(pose);
    const rollFraction = Math.abs(pose.rollRad) / MAX_ROLL_RAD;
    rolledS = rollFraction > 1 ? rolledS + durationS : 0;
    returnedS = Math.max(deviation, rollFraction) < RETURN_FRACTION ? returnedS + durationS : 0;
    isDisplaced = isDisplaced
      ? returnedS < RETURN_TIME_S
      : deviation >= 1 || rolledS > MAX_ROLLED_TIME_S;
    updateSteadyTime(pose, durationS);
    if (!isDisplaced) {
      updateReference(pose, durationS);
      return { name: "mounted" };
    }
    const yawChangeRad = pose.yawRad - reference.yawRad;
    if (!reference.isLevel && steadyS > FIRST_MOUNT_TIME_S) {
      return { name: "remounted", yawChangeRad: 0 };
    }
    return steadyS > REMOUNT_TIME_S && Math.abs(yawChangeRad) < MAX_REMOUNT_YAW_RAD
      ? { name: "remounted", yawChangeRad }
      : { name: "displaced" };
  };
}
