import { exceedsGpsErrorLimit, type GpsQuality } from "@/domain/flight/dataQuality";
import type { FlightInput, FlightMonitor } from "@/domain/flight/flightMonitor";
import { getFlightTimeS, isTimerRunning } from "@/domain/flight/flightTimer";
import { type GpsValues, interpolateGpsValues } from "@/domain/flight/gpsInterpolation";
import {
  calculateCourseDeviation,
  calculateStandardRateBank,
  MIN_GUIDANCE_SPEED_KT,
} from "@/domain/flight/guidance";
import { roundVerticalSpeed } from "@/domain/sensors/verticalSpeed";
import type { AttitudeStatus } from "@/types/attitude";
import { normalizeBearing } from "@/utils/angles";

const MIN_RESOLVED_SPEED_KT = 3;
const SPEED_TREND_HORIZON_S = 6;
const DRIFT_WARNING_DELAY_MS = 60_000;

const MISSING_GPS_VALUES: GpsValues = {
  groundSpeedKt: null,
  trackDeg: null,
  altitudeFt: null,
  verticalSpeedFpm: null,
};

/** The angles and forces have meaning only while `isAttitudeUsable(attitudeStatus)`. */
interface MotionReadings {
  attitudeStatus: AttitudeStatus;
  pitchDeg: number;
  rollDeg: number;
  slipG: number;
  loadFactorG: number;
  /** Null while the G-meter is hidden. */
  peakLoadFactorG: number | null;
  hasDriftWarning: boolean;
}

interface SpeedReadings {
  /** 0 stands for any speed that GPS cannot resolve, and is shown as ±0. */
  groundSpeedKt: number | null;
  /** Expected change over the next 6 s. */
  speedTrendKt: number;
  standardRateBankDeg: number | null;
}

interface AltitudeReadings {
  altitudeFt: number | null;
  verticalSpeedFpm: number | null;
  isAltitudeReliable: boolean;
  altitudeBugFt: number | null;
  altitudeDeviation: "high" | "low" | null;
}

interface TrackReadings {
  /** In the selected reference, as is `courseDeg`. */
  trackDeg: number | null;
  courseDeg: number;
  /** Null while the track is unreliable. */
  courseDeviationDeg: number | null;
}

/** What the flight display shows. It is flat because each sample copies it to the UI thread. */
export interface FlightReadings
  extends MotionReadings,
    SpeedReadings,
    AltitudeReadings,
    TrackReadings {
  gpsQuality: GpsQuality;
  /** Null unless the fix is stale. */
  staleFixAgeS: number | null;
  flightTimeS: number | null;
  isTimerRunning: boolean;
}

function isGuidanceAvailable(gpsQuality: GpsQuality, speedKt: number | null): speedKt is number {
  return gpsQuality === "good" && speedKt !== null && speedKt >= MIN_GUIDANCE_SPEED_KT;
}

function deriveMotionReadings(
  monitor: FlightMonitor,
  { sample, nowMs }: FlightInput
): MotionReadings {
  const { attitudeStatus, bankedSinceMs } = monitor;
  const isSustainedTurn = bankedSinceMs !== null && nowMs - bankedSinceMs >= DRIFT_WARNING_DELAY_MS;
  const lacksAiding =
    attitudeStatus === "unaided" || (attitudeStatus === "aided" && monitor.gpsQuality !== "good");
  return {
    attitudeStatus,
    pitchDeg: sample?.pitchDeg ?? 0,
    rollDeg: sample?.rollDeg ?? 0,
    slipG: sample?.slipG ?? 0,
    loadFactorG: sample?.loadFactorG ?? 1,
    peakLoadFactorG: monitor.loadFactorPeak?.peakG ?? null,
    hasDriftWarning: sample?.source === "device" && (lacksAiding || isSustainedTurn),
  };
}

function deriveSpeedReadings(
  monitor: FlightMonitor,
  { sample }: FlightInput,
  values: GpsValues
): SpeedReadings {
  const speedKt = values.groundSpeedKt;
  const isUnresolved =
    speedKt !== null &&
    (speedKt < MIN_RESOLVED_SPEED_KT || exceedsGpsErrorLimit(sample?.gpsAccuracyM ?? null));
  const hasTrend = monitor.gpsQuality === "good" && !isUnresolved;
  return {
    groundSpeedKt: isUnresolved ? 0 : speedKt,
    speedTrendKt: hasTrend
      ? (monitor.interpolation?.accelerationKtPerS ?? 0) * SPEED_TREND_HORIZON_S
      : 0,
    standardRateBankDeg: isGuidanceAvailable(monitor.gpsQuality, speedKt)
      ? calculateStandardRateBank(speedKt)
      : null,
  };
}

function getAltitudeDeviation(monitor: FlightMonitor, altitudeFt: number | null) {
  const { bugFt, phase } = monitor.altitudeAlert;
  if (
    phase !== "deviating" ||
    !monitor.isAltitudeReliable ||
    bugFt === null ||
    altitudeFt === null
  ) {
    return null;
  }
  return altitudeFt > bugFt ? "high" : "low";
}

function deriveAltitudeReadings(
  monitor: FlightMonitor,
  { sample }: FlightInput,
  values: GpsValues
): AltitudeReadings {
  const { altitudeFt, verticalSpeedFpm } = values;
  return {
    altitudeFt,
    verticalSpeedFpm: verticalSpeedFpm === null ? null : roundVerticalSpeed(verticalSpeedFpm),
    isAltitudeReliable: monitor.isAltitudeReliable,
    altitudeBugFt: monitor.altitudeAlert.bugFt,
    altitudeDeviation: getAltitudeDeviation(monitor, sample?.altitudeFt ?? null),
  };
}

function deriveTrackReadings(
  monitor: FlightMonitor,
  input: FlightInput,
  values: GpsValues
): TrackReadings {
  const { sample, settings, courseDeg } = input;
  if (sample === null || values.trackDeg === null) {
    return { trackDeg: null, courseDeg, courseDeviationDeg: null };
  }
  const variationDeg = settings.trackReference === "magnetic" ? sample.magneticVariationDeg : 0;
  const trackDeg = normalizeBearing(values.trackDeg - variationDeg);
  const isReliable = isGuidanceAvailable(monitor.gpsQuality, values.groundSpeedKt);
  return {
    trackDeg,
    courseDeg,
    courseDeviationDeg: isReliable ? calculateCourseDeviation(courseDeg, trackDeg) : null,
  };
}

export function deriveFlightReadings(monitor: FlightMonitor, input: FlightInput): FlightReadings {
  const { gpsQuality, interpolation, timer } = monitor;
  const values =
    interpolation === null ? MISSING_GPS_VALUES : interpolateGpsValues(interpolation, input.nowMs);
  const isStale = gpsQuality === "stale" && interpolation !== null;
  return {
    ...deriveMotionReadings(monitor, input),
    ...deriveSpeedReadings(monitor, input, values),
    ...deriveAltitudeReadings(monitor, input, values),
    ...deriveTrackReadings(monitor, input, values),
    gpsQuality,
    staleFixAgeS: isStale ? Math.floor((input.nowMs - interpolation.fixTimeMs) / 1000) : null,
    flightTimeS: getFlightTimeS(timer, input.epochMs),
    isTimerRunning: isTimerRunning(timer),
  };
}
