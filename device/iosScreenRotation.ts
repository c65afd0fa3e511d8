import type { MotionPayload } from "@/device/motionPayload";
import type { ScreenRotationDeg } from "@/types/sensors";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Reached when the device is raised 30° from flat. */
const MIN_UPRIGHT_GRAVITY_MPS2 = STANDARD_GRAVITY_MPS2 / 2;

/** Returns the landscape rotation whose picture is upright, or null when neither clearly is. */
function findUprightLandscape({ acceleration, accelerationIncludingGravity }: MotionPayload) {
  if (!(acceleration && accelerationIncludingGravity)) {
    return null;
  }
  // The difference is the system's estimate of up, which is free of vibration.
  const upX = acceleration.x - accelerationIncludingGravity.x;
  if (!Number.isFinite(upX) || Math.abs(upX) < MIN_UPRIGHT_GRAVITY_MPS2) {
    return null;
  }
  return upX > 0 ? 90 : -90;
}

/**
 * expo-screen-orientation guesses the landscape direction at launch and for a flat device, and a
 * wrong guess would reverse pitch and bank. Gravity therefore confirms each report, once: after
 * that, only a new report changes the rotation, so inverted flight cannot.
 */
export function createScreenRotationTracker() {
  let rotationDeg: ScreenRotationDeg | null = null;
  let isConfirmed = false;

  return {
    /** Null is an unknown orientation, which keeps the previous rotation. */
    setReportedRotation(reportedDeg: ScreenRotationDeg | null): void {
      rotationDeg = reportedDeg ?? rotationDeg;
      isConfirmed = reportedDeg === 0 || reportedDeg === 180;
    },
    resolveRotation(payload: MotionPayload): ScreenRotationDeg | null {
      const uprightDeg = isConfirmed ? null : findUprightLandscape(payload);
      if (uprightDeg !== null) {
        rotationDeg = uprightDeg;
        isConfirmed = true;
      }
      return rotationDeg;
    },
  };
}
