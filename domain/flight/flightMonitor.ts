import {
  assessAttitudeStatus,
  assessGpsQuality,
  exceedsGpsErrorLimit,
  type GpsQuality,
  isAttitudeUsable,
} from "@/domain/flight/dataQuality";
import { type GpsInterpolation, updateGpsInterpolation } from "@/domain/flight/gpsInterpolation";
import { type LoadFactorPeak, updateLoadFactorPeak } from "@/domain/flight/loadFactorPeak";
import type { AttitudeStatus } from "@/types/attitude";
import type { FlightSample, LocationAccess } from "@/types/flight";
import type { AppSettings } from "@/types/settings";

const SUSTAINED_BANK_DEG = 10;

export interface FlightInput {
  /** The latest sanitized sample. */
  sample: FlightSample | null;
  locationAccess: LocationAccess;
  settings: Pick<AppSettings, "trackReference" | "altitudeBugFt">;
  nowMs: number;
}

/** The part of the readings that depends on earlier samples or on elapsed time. */
export interface FlightMonitor {
  connectedAtMs: number;
  attitudeStatus: AttitudeStatus;
  gpsQuality: GpsQuality;
  isAltitudeReliable: boolean;
  interpolation: GpsInterpolation | null;
  bankedSinceMs: number | null;
  loadFactorPeak: LoadFactorPeak | null;
}

export function createFlightMonitor(nowMs: number): FlightMonitor {
  return {
    connectedAtMs: nowMs,
    attitudeStatus: "aligning",
    gpsQuality: "none",
    isAltitudeReliable: false,
    interpolation: null,
    bankedSinceMs: null,
    loadFactorPeak: null,
  };
}

export function updateFlightMonitor(monitor: FlightMonitor, input: FlightInput): FlightMonitor {
  const { sample, nowMs } = input;
  const attitudeStatus = assessAttitudeStatus(sample, monitor.connectedAtMs, nowMs);
  const gpsQuality = assessGpsQuality(sample, input.locationAccess, nowMs);
  const motion = isAttitudeUsable(attitudeStatus) ? sample : null;
  const goodFix = gpsQuality === "good" ? sample : null;
  const reliableAltitudeFt =
    goodFix === null || exceedsGpsErrorLimit(goodFix.verticalAccuracyM) ? null : goodFix.altitudeFt;
  const isBanked = motion !== null && Math.abs(motion.rollDeg) > SUSTAINED_BANK_DEG;
  // A change of quality restarts the interpolation, so a poor fix never blends into a good one.
  const previousInterpolation = gpsQuality === monitor.gpsQuality ? monitor.interpolation : null;

  return {
    connectedAtMs: monitor.connectedAtMs,
    attitudeStatus,
    gpsQuality,
    isAltitudeReliable: reliableAltitudeFt !== null,
    interpolation:
      gpsQuality === "none" ? null : updateGpsInterpolation(previousInterpolation, sample),
    bankedSinceMs: isBanked ? (monitor.bankedSinceMs ?? nowMs) : null,
    loadFactorPeak:
      motion && updateLoadFactorPeak(monitor.loadFactorPeak, motion.loadFactorG, nowMs),
  };
}
