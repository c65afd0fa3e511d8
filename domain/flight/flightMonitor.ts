import {
  assessAttitudeStatus,
  assessGpsQuality,
  type GpsQuality,
  hasReliableAltitude,
  isAttitudeUsable,
} from "@/domain/flight/dataQuality";
import {
  type GpsInterpolation,
  interpolateGpsValues,
  restartAltitude,
  updateGpsInterpolation,
} from "@/domain/flight/gpsInterpolation";
import { type LoadFactorPeak, updateLoadFactorPeak } from "@/domain/flight/loadFactorPeak";
import { type TapeBlend, updateTapeBlend } from "@/domain/flight/tapeBlend";
import type { AttitudeStatus } from "@/types/attitude";
import type { FlightSample, LocationAccess, TapeValues } from "@/types/flight";
import type { AppSettings } from "@/types/settings";
import { clampToRange } from "@/utils/numbers";

const SUSTAINED_BANK_DEG = 10;
/** With the estimator's own error, this keeps the VSI within 1,000 fpm in an abrupt manoeuvre. */
const MAX_VERTICAL_SPEED_LAG_FPM = 800;

export interface FlightInput {
  /** The latest sanitized sample. */
  sample: FlightSample | null;
  locationAccess: LocationAccess;
  settings: Pick<AppSettings, "trackReference">;
  nowMs: number;
}

/** The part of the readings that depends on earlier samples or on elapsed time. */
export interface FlightMonitor {
  connectedAtMs: number;
  attitudeStatus: AttitudeStatus;
  gpsQuality: GpsQuality;
  isAltitudeReliable: boolean;
  interpolation: GpsInterpolation | null;
  tapes: Record<keyof TapeValues, TapeBlend | null>;
  verticalSpeedFpm: number | null;
  bankedSinceMs: number | null;
  loadFactorPeak: LoadFactorPeak | null;
}

const NO_GPS_VALUES = {
  tapes: { groundSpeedKt: null, trackDeg: null, altitudeFt: null },
  verticalSpeedFpm: null,
};

export function createFlightMonitor(nowMs: number): FlightMonitor {
  return {
    connectedAtMs: nowMs,
    attitudeStatus: "aligning",
    gpsQuality: "none",
    isAltitudeReliable: false,
    interpolation: null,
    ...NO_GPS_VALUES,
    bankedSinceMs: null,
    loadFactorPeak: null,
  };
}

type GpsValidity = Pick<FlightMonitor, "gpsQuality" | "isAltitudeReliable">;

function limitVerticalSpeedLag(windowFpm: number | null, currentFpm: number | null): number | null {
  return windowFpm === null || currentFpm === null
    ? windowFpm
    : clampToRange(
        windowFpm,
        currentFpm - MAX_VERTICAL_SPEED_LAG_FPM,
        currentFpm + MAX_VERTICAL_SPEED_LAG_FPM
      );
}

function updateGpsValues(
  monitor: FlightMonitor,
  { gpsQuality, isAltitudeReliable }: GpsValidity,
  { sample, nowMs }: FlightInput
): Pick<FlightMonitor, "interpolation" | "tapes" | "verticalSpeedFpm"> {
  // A value that becomes valid resets its filters, so that no unreliable value blends into it.
  const hasBecomeGood = gpsQuality === "good" && monitor.gpsQuality !== "good";
  const hasBecomeReliable = isAltitudeReliable && !monitor.isAltitudeReliable;
  const fixInterpolation =
    gpsQuality === "none"
      ? null
      : updateGpsInterpolation(hasBecomeGood ? null : monitor.interpolation, sample);
  if (fixInterpolation === null) {
    return { interpolation: null, ...NO_GPS_VALUES };
  }
  const interpolation = hasBecomeReliable ? restartAltitude(fixInterpolation) : fixInterpolation;

  const interpolatedValues = interpolateGpsValues(interpolation, nowMs);
  const updateTape = (name: keyof TapeValues, isValid: boolean, hasBecomeValid: boolean) =>
    updateTapeBlend(hasBecomeValid ? null : monitor.tapes[name], {
      estimatedValue: isValid ? (sample?.currentValues?.[name] ?? null) : null,
      interpolatedValue: interpolatedValues[name],
      isBearing: name === "trackDeg",
      fixTimeMs: interpolation.fixTimeMs,
      nowMs,
    });
  return {
    interpolation,
    tapes: {
      groundSpeedKt: updateTape("groundSpeedKt", gpsQuality === "good", hasBecomeGood),
      trackDeg: updateTape("trackDeg", gpsQuality === "good", hasBecomeGood),
      altitudeFt: updateTape("altitudeFt", isAltitudeReliable, hasBecomeReliable),
    },
    verticalSpeedFpm: limitVerticalSpeedLag(
      interpolatedValues.verticalSpeedFpm,
      sample?.currentValues?.verticalSpeedFpm ?? null
    ),
  };
}

export function updateFlightMonitor(monitor: FlightMonitor, input: FlightInput): FlightMonitor {
  const { sample, nowMs } = input;
  const attitudeStatus = assessAttitudeStatus(sample, monitor.connectedAtMs, nowMs);
  const gpsQuality = assessGpsQuality(sample, input.locationAccess, nowMs);
  const isAltitudeReliable = gpsQuality === "good" && hasReliableAltitude(sample);
  const motion = isAttitudeUsable(attitudeStatus) ? sample : null;
  const isBanked = motion !== null && Math.abs(motion.rollDeg) > SUSTAINED_BANK_DEG;

  return {
    connectedAtMs: monitor.connectedAtMs,
    attitudeStatus,
    gpsQuality,
    isAltitudeReliable,
    ...updateGpsValues(monitor, { gpsQuality, isAltitudeReliable }, input),
    bankedSinceMs: isBanked ? (monitor.bankedSinceMs ?? nowMs) : null,
    loadFactorPeak:
      motion && updateLoadFactorPeak(monitor.loadFactorPeak, motion.loadFactorG, nowMs),
  };
}
