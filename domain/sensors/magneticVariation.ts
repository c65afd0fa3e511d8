import { magvar } from "magvar";
import type { LocationFix } from "@/types/sensors";

/** Charts and runway numbers use the variation at the surface. */
const SURFACE_ALTITUDE_KM = 0;

/** Returns the World Magnetic Model's variation at the position and date of `fix`, east positive. */
export function calculateMagneticVariationDeg(fix: LocationFix): number {
  return magvar(fix.latitudeDeg, fix.longitudeDeg, SURFACE_ALTITUDE_KM, new Date(fix.epochMs));
}
