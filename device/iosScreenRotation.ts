import type { MotionPayload } from "@/device/motionPayload";
import type { AircraftMovement, ScreenRotationDeg } from "@/types/sensors";
import { convertToDegrees, normalizeSignedAngle } from "@/utils/angles";
import { roundToStep } from "@/utils/numbers";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Reached when the device is raised 30° from flat. */
const MIN_UPRIGHT_GRAVITY_MPS2 = STANDARD_GRAVITY_MPS2 / 2;
/** At a larger tilt the pose is between two rotations, and selects neither. */
const MAX_LEAN_DEG = 30;
/** Exceeds the duration of a transient pose during mounting. */
const SUSTAINED_GRAVITY_S = 1.5;

/** Returns the rotation whose screen content is upright, or null if the pose is ambiguous. */
function findUprightRotation({ acceleration, accelerationIncludingGravity }: MotionPayload) {
  if (!(acceleration && accelerationIncludingGravity)) {
    return null;
  }
  // The difference is the system's estimate of up, which is free of vibration.
  const upX = acceleration.x - accelerationIncludingGravity.x;
  const upY = acceleration.y - accelerationIncludingGravity.y;
  const angleDeg = convertToDegrees(Math.atan2(upX, upY));
  const nearestDeg = roundToStep(angleDeg, 90);
  const isUpright =
    Math.hypot(upX, upY) >= MIN_UPRIGHT_GRAVITY_MPS2 &&
    Math.abs(angleDeg - nearestDeg) <= MAX_LEAN_DEG;
  return isUpright ? (normalizeSignedAngle(nearestDeg) as ScreenRotationDeg) : null;
}

/**
 * expo-screen-orientation reports an arbitrary landscape direction at launch and for a flat device,
 * and reports landscape even in a portrait window. Sustained gravity therefore corrects the report,
 * except where the aircraft and not the device may have rolled.
 */
export function createScreenRotationTracker() {
  let reportedDeg: ScreenRotationDeg | null = null;
  let rotationDeg: ScreenRotationDeg | null = null;
  /** Sustained gravity has agreed with `rotationDeg` since the latest report. */
  let isConfirmed = false;
  /** The device has held a pose, upright or flat, since the latest report. */
  let hasRested = false;
  let upright: { rotationDeg: ScreenRotationDeg | null; startTimeS: number } | null = null;

  function isCorrectionAllowed(
    uprightDeg: ScreenRotationDeg,
    isSustained: boolean,
    movement: AircraftMovement
  ): boolean {
    const isLandscape = Math.abs(uprightDeg) === 90;
    if (rotationDeg === null) {
      return isSustained || isLandscape;
    }
    if (Math.abs(uprightDeg - rotationDeg) === 180) {
      if (isConfirmed) {
        return isSustained && movement === "slow";
      }
      // An unconfirmed landscape direction is unreliable, so it is replaced without a delay.
      return isSustained || (isLandscape && movement !== "fast");
    }
    // At speed a quarter turn is a bank, except for the first pose after a launch in flight, and
    // for a yoke that was held at its stop while taxiing and now returns to the report.
    return isSustained && (movement !== "fast" || !hasRested || uprightDeg === reportedDeg);
  }

  return {
    /** Null is an unknown orientation, which keeps the previous rotation. */
    setReportedRotation(nextDeg: ScreenRotationDeg | null): void {
      if (nextDeg !== null) {
        reportedDeg = nextDeg;
        rotationDeg = nextDeg;
        isConfirmed = false;
        hasRested = false;
        upright = null;
      }
    },
    resolveRotation(payload: MotionPayload, movement: AircraftMovement): ScreenRotationDeg | null {
      const timeS = payload.acceleration?.timestamp ?? Number.NaN;
      const uprightDeg = findUprightRotation(payload);
      if (upright?.rotationDeg !== uprightDeg) {
        upright = { rotationDeg: uprightDeg, startTimeS: timeS };
      }
      const isSustained = timeS - upright.startTimeS >= SUSTAINED_GRAVITY_S;
      if (uprightDeg !== null && isCorrectionAllowed(uprightDeg, isSustained, movement)) {
        rotationDeg = uprightDeg;
      }
      isConfirmed ||= isSustained && uprightDeg === rotationDeg;
      hasRested ||= isSustained;
      return rotationDeg;
    },
    isRotationConfirmed: () => isConfirmed,
  };
}
