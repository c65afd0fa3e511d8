import type { FlightSample, GpsValues } from "@/types/flight";
import { filterToRange } from "@/utils/numbers";

const MAX_GROUND_SPEED_KT = 800;
const MIN_ALTITUDE_FT = -9000;
const MAX_ALTITUDE_FT = 99_000;
const MAX_VERTICAL_SPEED_FPM = 30_000;
const MAX_LOAD_FACTOR_G = 20;

function hasValidMotion({ pitchDeg, rollDeg, slipG, loadFactorG }: FlightSample): boolean {
  return (
    Math.abs(pitchDeg) <= 90 &&
    Math.abs(rollDeg) <= 180 &&
    Math.abs(slipG) <= MAX_LOAD_FACTOR_G &&
    Math.abs(loadFactorG) <= MAX_LOAD_FACTOR_G
  );
}

function sanitizeGpsValues(values: GpsValues): GpsValues {
  return {
    groundSpeedKt: filterToRange(values.groundSpeedKt, 0, MAX_GROUND_SPEED_KT),
    trackDeg: filterToRange(values.trackDeg, 0, 360),
    altitudeFt: filterToRange(values.altitudeFt, MIN_ALTITUDE_FT, MAX_ALTITUDE_FT),
    verticalSpeedFpm: filterToRange(
      values.verticalSpeedFpm,
      -MAX_VERTICAL_SPEED_FPM,
      MAX_VERTICAL_SPEED_FPM
    ),
  };
}

/** Turns each non-finite or impossible value into a missing one, or into a failed attitude. */
export function sanitizeFlightSample(sample: FlightSample): FlightSample {
  const variationDeg = filterToRange(sample.magneticVariationDeg, -180, 180);
  const gpsValues = sanitizeGpsValues(sample);
  return {
    ...sample,
    attitudeStatus: hasValidMotion(sample) ? sample.attitudeStatus : "failed",
    motionTimeMs: filterToRange(sample.motionTimeMs, -Number.MAX_VALUE, Number.MAX_VALUE),
    fixTimeMs: filterToRange(sample.fixTimeMs, -Number.MAX_VALUE, Number.MAX_VALUE),
    flightPathDeg: filterToRange(sample.flightPathDeg, -90, 90),
    latitudeDeg: filterToRange(sample.latitudeDeg, -90, 90),
    longitudeDeg: filterToRange(sample.longitudeDeg, -180, 180),
    ...gpsValues,
    trackDeg: variationDeg === null ? null : gpsValues.trackDeg,
    currentValues: sample.currentValues && sanitizeGpsValues(sample.currentValues),
    altitudeJumpFt: Number.isFinite(sample.altitudeJumpFt) ? sample.altitudeJumpFt : 0,
    gpsAccuracyM: filterToRange(sample.gpsAccuracyM, 0, Number.POSITIVE_INFINITY),
    verticalAccuracyM: filterToRange(sample.verticalAccuracyM, 0, Number.POSITIVE_INFINITY),
    magneticVariationDeg: variationDeg ?? 0,
  };
}
