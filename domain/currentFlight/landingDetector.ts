import type { FlightObservation } from "@/domain/currentFlight/flightObservation";
import type { CurrentFlight, LandedFlight } from "@/types/currentFlight";

export const LANDING_SPEED_KT = 10;
export const LANDING_DELAY_MS = 30_000;
/** A smaller altitude change can be GPS error or the slope of a runway. */
const MIN_CLIMB_FT = 150;
const MAX_FAST_TAXI_MS = 300_000;

/** The steady time after which a landing is probable, and after which it is confirmed. */
const NORMAL_DELAYS = { probableMs: 5000, confirmedMs: LANDING_DELAY_MS };
const DOUBTFUL_DELAYS = { probableMs: LANDING_DELAY_MS, confirmedMs: 300_000 };

const MAX_ALTITUDE_CHANGE_FT = 15;
const MAX_ALTITUDE_DRIFT_FT = 75;
const MAX_ATTITUDE_CHANGE_DEG = 2.5;
const MAX_LOAD_FACTOR_CHANGE_G = 0.2;

/** An interval of low groundspeed in which altitude and motion stayed close to their first values. */
export interface SteadyInterval extends Pick<FlightObservation, "altitudeFt" | "motion"> {
  startMs: number;
}

/** A fast taxi never climbs. Where a climb could not have been observed, the duration decides. */
export function isFastTaxi(flight: LandedFlight): boolean {
  const { minAltitudeFt, maxAltitudeFt, isTakeoffObserved, durationMs } = flight;
  const hasClimbed = (maxAltitudeFt ?? 0) - (minAltitudeFt ?? 0) >= MIN_CLIMB_FT;
  const isClimbObservable = isTakeoffObserved && maxAltitudeFt !== null;
  return !hasClimbed && (isClimbObservable || durationMs <= MAX_FAST_TAXI_MS);
}

function isAltitudeSteady(firstFt: number | null, latestFt: number | null, maxChangeFt: number) {
  if (firstFt === null || latestFt === null) {
    return firstFt === latestFt;
  }
  return Math.abs(latestFt - firstFt) <= maxChangeFt;
}

function isMotionSteady(first: FlightObservation["motion"], latest: FlightObservation["motion"]) {
  if (first === null || latest === null) {
    return first === latest;
  }
  return (
    Math.abs(latest.pitchDeg - first.pitchDeg) <= MAX_ATTITUDE_CHANGE_DEG &&
    Math.abs(latest.rollDeg - first.rollDeg) <= MAX_ATTITUDE_CHANGE_DEG &&
    Math.abs(latest.loadFactorG - first.loadFactorG) <= MAX_LOAD_FACTOR_CHANGE_G
  );
}

/** Returns null unless the groundspeed is low. */
export function updateSteadyInterval(
  interval: SteadyInterval | null,
  { groundSpeedKt, altitudeFt, motion }: FlightObservation,
  timeMs: number
): SteadyInterval | null {
  if (groundSpeedKt === null || groundSpeedKt >= LANDING_SPEED_KT) {
    return null;
  }
  const newInterval = { startMs: timeMs, altitudeFt, motion };
  if (interval === null) {
    return newInterval;
  }
  // During the long wait of a doubtful landing, GPS altitude drifts and people move the device.
  const isSteady =
    timeMs - interval.startMs > LANDING_DELAY_MS
      ? isAltitudeSteady(interval.altitudeFt, altitudeFt, MAX_ALTITUDE_DRIFT_FT)
      : isAltitudeSteady(interval.altitudeFt, altitudeFt, MAX_ALTITUDE_CHANGE_FT) &&
        isMotionSteady(interval.motion, motion);
  return isSteady ? interval : newInterval;
}

/**
 * Slow flight into a strong, smooth wind can be as steady as the ground. A landing is therefore
 * uncertain unless it is at the flight's lowest altitude. After a gap, any descent suffices,
 * because a take-off during the long wait would count the whole gap as flight time.
 */
function isDoubtful(
  { altitudeFt, motion }: SteadyInterval,
  { minAltitudeFt, maxAltitudeFt, isTakeoffObserved }: CurrentFlight,
  isAfterGap: boolean
): boolean {
  if (altitudeFt === null || motion === null) {
    return true;
  }
  const isAtLowestAltitude = altitudeFt - (minAltitudeFt ?? altitudeFt) < MIN_CLIMB_FT;
  const hasDescended = (maxAltitudeFt ?? altitudeFt) - altitudeFt >= MIN_CLIMB_FT;
  if (hasDescended) {
    return !(isAtLowestAltitude || isAfterGap);
  }
  // Only a fast taxi ends on the ground without a descent.
  return !(isAtLowestAltitude && isTakeoffObserved);
}

export function assessLanding(
  interval: SteadyInterval | null,
  flight: CurrentFlight,
  { timeMs, isAfterGap }: { timeMs: number; isAfterGap: boolean }
): "flying" | "probable" | "confirmed" {
  if (interval === null) {
    return "flying";
  }
  const steadyMs = timeMs - interval.startMs;
  const delays = isDoubtful(interval, flight, isAfterGap) ? DOUBTFUL_DELAYS : NORMAL_DELAYS;
  if (steadyMs >= delays.confirmedMs) {
    return "confirmed";
  }
  return steadyMs >= delays.probableMs ? "probable" : "flying";
}
