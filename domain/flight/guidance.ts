import { convertToDegrees, convertToRadians, normalizeSignedAngle } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";
import { MPS_PER_KNOT, STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** GPS track is unreliable below this groundspeed. */
export const MIN_GUIDANCE_SPEED_KT = 20;
const CDI_FULL_SCALE_DEG = 10;
const SLIP_FULL_SCALE_G = 0.2;
const TURN_CUE_THRESHOLD_DEG = 3;
const STANDARD_TURN_RATE_DEG_PER_S = 3;

type TurnDirection = "left" | "right" | "onCourse";

/** Positive when the course is right of the track. A reciprocal course gives +180. */
export function calculateCourseDeviation(courseDeg: number, trackDeg: number): number {
  "worklet";
  return normalizeSignedAngle(courseDeg - trackDeg);
}

/** Returns the needle position from -1 (full left) to 1 (full right). */
export function calculateCdiDeflection(deviationDeg: number): number {
  "worklet";
  return clampToRange(deviationDeg / CDI_FULL_SCALE_DEG, -1, 1);
}

/** Returns the ball position from -1 (full left) to 1 (full right). */
export function calculateSlipDeflection(slipG: number): number {
  "worklet";
  return clampToRange(slipG / SLIP_FULL_SCALE_G, -1, 1);
}

export function getTurnDirection(deviationDeg: number): TurnDirection {
  "worklet";
  if (Math.abs(deviationDeg) < TURN_CUE_THRESHOLD_DEG) {
    return "onCourse";
  }
  return deviationDeg > 0 ? "right" : "left";
}

export function calculateStandardRateBank(speedKt: number): number {
  const centripetalMps2 = speedKt * MPS_PER_KNOT * convertToRadians(STANDARD_TURN_RATE_DEG_PER_S);
  return convertToDegrees(Math.atan(centripetalMps2 / STANDARD_GRAVITY_MPS2));
}
