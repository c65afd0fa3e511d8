import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import type { FlightSample, GpsValues } from "@/types/flight";
import { normalizeBearing, normalizeSignedAngle } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

const MAX_INTERPOLATION_DURATION_MS = 1000;
/** After a longer gap between fixes the old values are not a meaningful start. */
const MAX_FIX_INTERVAL_MS = 3000;
const ACCELERATION_TIME_CONSTANT_S = 2.5;

/** Moves the displayed values from `start` to the latest fix, `target`, over one fix interval. */
export interface GpsInterpolation {
  start: GpsValues;
  target: GpsValues;
  fixTimeMs: number;
  durationMs: number;
  accelerationKtPerS: number;
}

function interpolateValue(start: number | null, target: number | null, fraction: number) {
  return start === null || target === null ? target : start + (target - start) * fraction;
}

function interpolateBearing(startDeg: number | null, targetDeg: number | null, fraction: number) {
  if (startDeg === null || targetDeg === null) {
    return targetDeg;
  }
  return normalizeBearing(startDeg + normalizeSignedAngle(targetDeg - startDeg) * fraction);
}

export function interpolateGpsValues(interpolation: GpsInterpolation, nowMs: number): GpsValues {
  const { start, target, fixTimeMs, durationMs } = interpolation;
  if (durationMs === 0 || nowMs >= fixTimeMs + durationMs) {
    return target;
  }
  const fraction = clampToRange((nowMs - fixTimeMs) / durationMs, 0, 1);
  return {
    groundSpeedKt: interpolateValue(start.groundSpeedKt, target.groundSpeedKt, fraction),
    trackDeg: interpolateBearing(start.trackDeg, target.trackDeg, fraction),
    altitudeFt: interpolateValue(start.altitudeFt, target.altitudeFt, fraction),
    verticalSpeedFpm: interpolateValue(start.verticalSpeedFpm, target.verticalSpeedFpm, fraction),
  };
}

/** Moves the altitude and the vertical speed to the latest fix at once. */
export function restartAltitude(interpolation: GpsInterpolation): GpsInterpolation {
  const start = { ...interpolation.start, altitudeFt: null, verticalSpeedFpm: null };
  return { ...interpolation, start };
}

function filterAcceleration(
  previous: GpsInterpolation,
  speedKt: number | null,
  intervalMs: number
): number {
  const previousSpeedKt = previous.target.groundSpeedKt;
  if (speedKt === null || previousSpeedKt === null) {
    return 0;
  }
  const measuredKtPerS = ((speedKt - previousSpeedKt) * 1000) / intervalMs;
  const weight = calculateLowPassWeight(intervalMs / 1000, ACCELERATION_TIME_CONSTANT_S);
  return previous.accelerationKtPerS + weight * (measuredKtPerS - previous.accelerationKtPerS);
}

export function updateGpsInterpolation(
  previous: GpsInterpolation | null,
  sample: FlightSample | null
): GpsInterpolation | null {
  if (sample === null || sample.fixTimeMs === null) {
    return null;
  }
  const { fixTimeMs } = sample;
  if (previous?.fixTimeMs === fixTimeMs) {
    return { ...previous, target: sample };
  }
  const intervalMs = fixTimeMs - (previous?.fixTimeMs ?? Number.NEGATIVE_INFINITY);
  if (previous === null || intervalMs < 1 || intervalMs > MAX_FIX_INTERVAL_MS) {
    return { start: sample, target: sample, fixTimeMs, durationMs: 0, accelerationKtPerS: 0 };
  }
  return {
    start: interpolateGpsValues(previous, fixTimeMs),
    target: sample,
    fixTimeMs,
    durationMs: Math.min(intervalMs, MAX_INTERPOLATION_DURATION_MS),
    accelerationKtPerS: filterAcceleration(previous, sample.groundSpeedKt, intervalMs),
  };
}
