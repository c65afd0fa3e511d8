import { vec3 } from "gl-matrix";
import { MAX_GPS_ERROR_M } from "@/domain/flight/dataQuality";
import type { GpsMeasurement, ImuSample } from "@/types/attitude";
import { filterToRange } from "@/utils/numbers";

/** Fixes arrive at 1 Hz, so this allows two to be missing. */
export const GPS_TIMEOUT_S = 3.5;
/** Faster than walking. Below this speed the track says little about the heading of the device. */
export const MIN_NAVIGATION_SPEED_MPS = 3;
/** About 30 kt. A slower aircraft is on the ground, or in a strong headwind. */
export const MIN_FLIGHT_SPEED_MPS = 15;
/** A takeoff run ends within this time of passing a taxi speed. */
export const TAKEOFF_RUN_S = 20;
/** A longer interval between two fixes means that one was missed. */
export const MAX_CONSECUTIVE_FIX_INTERVAL_S = 1.6;

/** Beyond 2,000°/s and 16 g on every axis, the widest ranges of phone sensors. */
const MAX_ANGULAR_RATE_RAD_PER_S = 61;
const MAX_SPECIFIC_FORCE_MPS2 = 272;
/** Beyond any kit aircraft. */
const MAX_SPEED_MPS = 400;
const MAX_ALTITUDE_M = 20_000;

/** NaN fails every comparison, so a sample that contains one is invalid. */
export function isValidImuSample(sample: ImuSample): boolean {
  return (
    Number.isFinite(sample.timeS) &&
    vec3.length(sample.angularRateRadPerS) <= MAX_ANGULAR_RATE_RAD_PER_S &&
    vec3.length(sample.specificForceMps2) <= MAX_SPECIFIC_FORCE_MPS2
  );
}

/** Returns null when `fix` has no usable velocity. An unusable altitude alone becomes null. */
export function validateFix(fix: GpsMeasurement): GpsMeasurement | null {
  const hasUsableTrack =
    fix.trueTrackDeg === null
      ? fix.speedMps < MIN_NAVIGATION_SPEED_MPS
      : filterToRange(fix.trueTrackDeg, -Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER) !== null;
  const isUsable =
    hasUsableTrack &&
    Number.isFinite(fix.timeS) &&
    filterToRange(fix.speedMps, 0, MAX_SPEED_MPS) !== null &&
    filterToRange(fix.horizontalAccuracyM, 0, MAX_GPS_ERROR_M) !== null;
  return isUsable
    ? { ...fix, altitudeM: filterToRange(fix.altitudeM, -MAX_ALTITUDE_M, MAX_ALTITUDE_M) }
    : null;
}
