import type { AltitudeBugState } from "@/types/currentFlight";

const CAPTURE_BAND_FT = 100;
const DEVIATION_BAND_FT = 200;

export interface AltitudeAlert {
  bugFt: number | null;
  /** `deviating` lasts until the next capture, so GPS noise at 200 ft cannot repeat the alert. */
  phase: "approaching" | "captured" | "deviating";
}

export const INITIAL_ALTITUDE_ALERT: AltitudeAlert = { bugFt: null, phase: "approaching" };

/**
 * `altitudeFt` is null while the altitude is unreliable, which defers any change. `altitudeJumpFt`
 * is the part of it that comes from recent jumps of GPS, which alone must not raise the alert.
 */
export function updateAltitudeAlert(
  alert: AltitudeAlert,
  bugFt: number | null,
  altitudeFt: number | null,
  altitudeJumpFt = 0
): AltitudeAlert {
  if (bugFt === null) {
    return INITIAL_ALTITUDE_ALERT;
  }
  if (altitudeFt === null) {
    return alert;
  }
  const distanceFt = Math.abs(altitudeFt - bugFt);
  if (distanceFt <= CAPTURE_BAND_FT) {
    return { bugFt, phase: "captured" };
  }
  const exceedsDeviationBand = distanceFt > DEVIATION_BAND_FT;
  if (alert.phase === "approaching") {
    return { bugFt, phase: "approaching" };
  }
  if (bugFt !== alert.bugFt) {
    return { bugFt, phase: exceedsDeviationBand ? "approaching" : "captured" };
  }
  const isFlownDeviation = Math.abs(altitudeFt - altitudeJumpFt - bugFt) > DEVIATION_BAND_FT;
  return exceedsDeviationBand && isFlownDeviation ? { bugFt, phase: "deviating" } : alert;
}

/** A deviation is reported only against a reliable `altitudeFt`. */
export function getAltitudeBugState(
  alert: AltitudeAlert,
  bugFt: number | null,
  altitudeFt: number | null
): AltitudeBugState {
  if (bugFt === null) {
    return "off";
  }
  if (alert.phase === "approaching" || bugFt !== alert.bugFt) {
    return "approaching";
  }
  if (alert.phase === "captured" || altitudeFt === null) {
    return "armed";
  }
  return altitudeFt > bugFt ? "high" : "low";
}
