"worklet";

import { clampToRange } from "@/utils/numbers";

const FADE_DISTANCE = 10;

/** Returns the opacity of a mark that has `clearance` canvas units left before it must be gone. */
export function calculateFadeOpacity(clearance: number): number {
  return clampToRange(clearance / FADE_DISTANCE, 0, 1);
}
