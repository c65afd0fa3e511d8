import { clampToRange, roundToStep } from "@/utils/numbers";

const MIN_ALTITUDE_BUG_FT = -1000;
export const MAX_ALTITUDE_BUG_FT = 30_000;

export function clampAltitudeBug(bugFt: number): number {
  return clampToRange(bugFt, MIN_ALTITUDE_BUG_FT, MAX_ALTITUDE_BUG_FT);
}

/** A bug that is off steps from the displayed altitude, rounded to 100 ft. */
export function stepAltitudeBug(
  bugFt: number | null,
  altitudeFt: number | null,
  stepFt: number
): number {
  const startFt = bugFt ?? roundToStep(altitudeFt ?? 0, 100);
  return clampAltitudeBug(startFt + stepFt);
}
