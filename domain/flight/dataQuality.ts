import type { AttitudeStatus } from "@/types/attitude";
import type { FlightSample, LocationAccess } from "@/types/flight";

const GPS_FIX_TIMEOUT_MS = 5000;
export const MOTION_TIMEOUT_MS = 1000;
const MAX_GPS_ERROR_M = 50;

/** A `poor` fix is inaccurate or lacks speed or accuracy. A `stale` fix has timed out. */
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
  return isIncomplete || exceedsGpsErrorLimit(sample.gpsAccuracyM) ? "poor" : "good";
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
