import { magvar } from "magvar";
import type { LocationFix } from "@/types/sensors";
import { clampToRange } from "@/utils/numbers";

/** Charts and runway numbers use the variation at the surface. */
const SURFACE_ALTITUDE_KM = 0;
/** WMM2025 is valid until 2030. A date outside this range indicates an invalid clock. */
const MIN_EPOCH_MS = Date.UTC(2025, 0, 1);
const MAX_EPOCH_MS = Date.UTC(2035, 0, 1);

/** Returns the World Magnetic Model's variation at `position` and `epochMs`, east positive. */
export function calculateMagneticVariationDeg(
  { latitudeDeg, longitudeDeg }: Pick<LocationFix, "latitudeDeg" | "longitudeDeg">,
  epochMs: number
): number {
  const date = new Date(clampToRange(epochMs, MIN_EPOCH_MS, MAX_EPOCH_MS));
  return magvar(latitudeDeg, longitudeDeg, SURFACE_ALTITUDE_KM, date);
}
