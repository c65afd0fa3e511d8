import { clampToRange, roundToStep } from "@/utils/numbers";

const CAPTURE_BAND_FT = 100;
const DEVIATION_BAND_FT = 200;

const MIN_ALTITUDE_BUG_FT = -1000;
export const MAX_ALTITUDE_BUG_FT = 30_000;

export interface AltitudeAlert {
  bugFt: number | null;
  /** `deviating` lasts until the next capture, so GPS noise at 200 ft cannot repeat the alert. */
  phase: "approaching" | "captured" | "deviating";
}

export const INITIAL_ALTITUDE_ALERT: AltitudeAlert = { bugFt: null, phase: "approaching" };

/** `altitudeFt` is null while the altitude is unreliable, which leaves the phase unchanged. */
export function updateAltitudeAlert(
  alert: AltitudeAlert,
  bugFt: number | null,
  altitudeFt: number | null
): AltitudeAlert {
  const phase = bugFt === alert.bugFt ? alert.phase : "approaching";
  if (bugFt === null || altitudeFt === null) {
    return { bugFt, phase };
  }
  const distanceFt = Math.abs(altitudeFt - bugFt);
  if (distanceFt <= CAPTURE_BAND_FT) {
    return { bugFt, phase: "captured" };
  }
  const hasLeft = phase === "captured" && distanceFt > DEVIATION_BAND_FT;
  return { bugFt, phase: hasLeft ? "deviating" : phase };
}

export function clampAltitudeBug(bugFt: number): number {
  return clampToRange(bugFt, MIN_ALTITUDE_BUG_FT, MAX_ALTITUDE_BUG_FT);
}

/** A bug that is off steps from the current altitude, rounded to 100 ft. */
export function stepAltitudeBug(
  bugFt: number | null,
  altitudeFt: number | null,
  stepFt: number
): number {
  const startFt = bugFt ?? roundToStep(altitudeFt ?? 0, 100);
  return clampAltitudeBug(startFt + stepFt);
}
