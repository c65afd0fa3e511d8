import type { AttitudeStatus } from "@/types/attitude";
import type { FlightSample, LocationAccess } from "@/types/flight";

const GPS_FIX_TIMEOUT_MS = 5000;
export const MOTION_TIMEOUT_MS = 1000;
/** A worse fix may come from cell towers or Wi-Fi, which measure no velocity. */
export const MAX_GPS_ERROR_M = 50;

/** A `poor` fix is inaccurate, incomplete or followed by false ones. A `stale` fix has timed out. */
export type GpsQuality = "none" | "stale" | "poor" | "good";

export function exceedsGpsErrorLimit(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > MAX_GPS_ERROR_M;
}

export function assessGpsQuality(
  sample: FlightSample | null,
  locationAccess: LocationAccess,
  nowMs: number
): GpsQuality {
  if (locationAccess !== "granted" || sample === null || sample.fixTimeMs === null) {
    return "none";
  }
  if (nowMs - sample.fixTimeMs >= GPS_FIX_TIMEOUT_MS) {
    return "stale";
  }
  const isIncomplete = sample.groundSpeedKt === null || sample.gpsAccuracyM === null;
  const isPoor = isIncomplete || sample.isGpsRejected || exceedsGpsErrorLimit(sample.gpsAccuracyM);
  return isPoor ? "poor" : "good";
}

/** An unknown vertical accuracy counts as sufficient, because older Android devices report none. */
export function hasReliableAltitude(sample: FlightSample | null): boolean {
  return (
    sample !== null &&
    sample.altitudeFt !== null &&
    !sample.isAltitudeRejected &&
    !exceedsGpsErrorLimit(sample.verticalAccuracyM)
  );
}

/** Until the first motion reading, the timeout runs from `connectedAtMs`. */
export function assessAttitudeStatus(
  sample: FlightSample | null,
  connectedAtMs: number,
  nowMs: number
): AttitudeStatus {
  if (nowMs - (sample?.motionTimeMs ?? connectedAtMs) >= MOTION_TIMEOUT_MS) {
    return "failed";
  }
  return sample === null || sample.motionTimeMs === null ? "aligning" : sample.attitudeStatus;
}

export function isAttitudeUsable(status: AttitudeStatus): boolean {
  "worklet";
  return status === "aided" || status === "unaided";
}
