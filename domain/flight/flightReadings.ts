import { exceedsGpsErrorLimit, type GpsQuality } from "@/domain/flight/dataQuality";
import type { FlightInput, FlightMonitor } from "@/domain/flight/flightMonitor";
import { calculateStandardRateBank, MIN_GUIDANCE_SPEED_KT } from "@/domain/flight/guidance";
import { roundVerticalSpeed } from "@/domain/sensors/verticalSpeed";
import type { AttitudeStatus } from "@/types/attitude";
import type { GpsValues, MountFault } from "@/types/flight";
import { normalizeBearing } from "@/utils/angles";

const MIN_RESOLVED_SPEED_KT = 3;
const SPEED_TREND_HORIZON_S = 6;
const SUSTAINED_TURN_DELAY_MS = 60_000;
/** At a lower groundspeed, the error of the vertical velocity dominates the flight path angle. */
const MIN_FLIGHT_PATH_SPEED_KT = 30;

/** `mayDrift`: GPS does not aid the attitude. `sustainedTurn`: a reminder after 60 s of bank. */
export type AttitudeFlag = MountFault | "mayDrift" | "sustainedTurn";

/** The angles and forces have meaning only while `isAttitudeUsable(attitudeStatus)`. */
interface MotionReadings {
  attitudeStatus: AttitudeStatus;
  pitchDeg: number;
  rollDeg: number;
  slipG: number;
  loadFactorG: number;
  /** Null while the G-meter is hidden. */
  peakLoadFactorG: number | null;
  attitudeFlag: AttitudeFlag | null;
  isYokeMode: boolean;
  /** Null unless the attitude is aided and the groundspeed is above 30 kt. */
  flightPathDeg: number | null;
}

interface SpeedReadings {
  /** 0 represents any speed that GPS cannot resolve, and is shown as ±0. */
  groundSpeedKt: number | null;
  /** Expected change over the next 6 s. */
  speedTrendKt: number;
  standardRateBankDeg: number | null;
}

interface AltitudeReadings {
  altitudeFt: number | null;
  verticalSpeedFpm: number | null;
  isAltitudeReliable: boolean;
  /** The part of `altitudeFt` that comes from recent jumps of GPS. */
  altitudeJumpFt: number;
}

interface TrackReadings {
  /** In the selected reference. */
  trackDeg: number | null;
  /** True with a good fix at 20 kt or more. */
  isTrackReliable: boolean;
  /** East positive, whichever reference is selected. */
  magneticVariationDeg: number;
}

/** What the flight display shows. It is flat because each sample copies it to the UI thread. */
export interface FlightReadings
  extends MotionReadings,
    SpeedReadings,
    AltitudeReadings,
    TrackReadings {
  gpsQuality: GpsQuality;
  /** The last known position. It is current only while `gpsQuality` is `good`. */
  latitudeDeg: number | null;
  longitudeDeg: number | null;
  /** Null unless the fix is stale. */
  staleFixAgeS: number | null;
}

function isGuidanceAvailable(gpsQuality: GpsQuality, speedKt: number | null): speedKt is number {
  return gpsQuality === "good" && speedKt !== null && speedKt >= MIN_GUIDANCE_SPEED_KT;
}

function selectAttitudeFlag(
  { attitudeStatus, gpsQuality, bankedSinceMs }: FlightMonitor,
  { sample, nowMs }: FlightInput
): AttitudeFlag | null {
  if (sample?.source !== "device" || attitudeStatus === "failed") {
    return null;
  }
  if (sample.mountFault !== null) {
    return sample.mountFault;
  }
  if (attitudeStatus === "unaided" || (attitudeStatus === "aided" && gpsQuality !== "good")) {
    return "mayDrift";
  }
  const isSustainedTurn =
    bankedSinceMs !== null && nowMs - bankedSinceMs >= SUSTAINED_TURN_DELAY_MS;
  return isSustainedTurn ? "sustainedTurn" : null;
}

function deriveMotionReadings(
  monitor: FlightMonitor,
  input: FlightInput,
  values: GpsValues
): MotionReadings {
  const { sample } = input;
  const { attitudeStatus } = monitor;
  const hasFlightPath =
    attitudeStatus === "aided" &&
    sample?.mountFault === null &&
    monitor.gpsQuality === "good" &&
    monitor.isAltitudeReliable &&
    (values.groundSpeedKt ?? 0) > MIN_FLIGHT_PATH_SPEED_KT;
  return {
    attitudeStatus,
    pitchDeg: sample?.pitchDeg ?? 0,
    rollDeg: sample?.rollDeg ?? 0,
    slipG: sample?.slipG ?? 0,
    loadFactorG: sample?.loadFactorG ?? 1,
    peakLoadFactorG: monitor.loadFactorPeak?.peakG ?? null,
    attitudeFlag: selectAttitudeFlag(monitor, input),
    isYokeMode: sample?.isYokeMode ?? false,
    flightPathDeg: hasFlightPath ? sample.flightPathDeg : null,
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
    altitudeJumpFt: sample?.altitudeJumpFt ?? 0,
  };
}

function deriveTrackReadings(
  monitor: FlightMonitor,
  input: FlightInput,
  values: GpsValues
): TrackReadings {
  const { sample, settings } = input;
  const magneticVariationDeg = sample?.magneticVariationDeg ?? 0;
  if (values.trackDeg === null) {
    return {
      trackDeg: null,
      isTrackReliable: false,
      magneticVariationDeg,
    };
  }
  const variationDeg = settings.trackReference === "magnetic" ? magneticVariationDeg : 0;
  const trackDeg = normalizeBearing(values.trackDeg - variationDeg);
  const isTrackReliable = isGuidanceAvailable(monitor.gpsQuality, values.groundSpeedKt);
  return {
    trackDeg,
    isTrackReliable,
    magneticVariationDeg,
  };
}

export function deriveFlightReadings(monitor: FlightMonitor, input: FlightInput): FlightReadings {
  const { gpsQuality, interpolation, tapes } = monitor;
  const values: GpsValues = {
    groundSpeedKt: tapes.groundSpeedKt?.value ?? null,
    trackDeg: tapes.trackDeg?.value ?? null,
    altitudeFt: tapes.altitudeFt?.value ?? null,
    verticalSpeedFpm: monitor.verticalSpeedFpm,
  };
  const isStale = gpsQuality === "stale" && interpolation !== null;
  return {
    ...deriveMotionReadings(monitor, input, values),
    ...deriveSpeedReadings(monitor, input, values),
    ...deriveAltitudeReadings(monitor, input, values),
    ...deriveTrackReadings(monitor, input, values),
    gpsQuality,
    latitudeDeg: gpsQuality === "none" ? null : (input.sample?.latitudeDeg ?? null),
    longitudeDeg: gpsQuality === "none" ? null : (input.sample?.longitudeDeg ?? null),
    staleFixAgeS: isStale ? Math.floor((input.nowMs - interpolation.fixTimeMs) / 1000) : null,
  };
}
