import type { FlightObservation } from "@/domain/currentFlight/flightObservation";
import type { FlightExtremes } from "@/types/currentFlight";

export const LANDING_SPEED_KT = 10;
const LANDING_DELAY_MS = 30_000;
const DOUBTFUL_LANDING_DELAY_MS = 300_000;
const ROLLOUT_DELAY_MS = 5000;
/** A smaller altitude change can be GPS error or the slope of a runway. */
const MIN_CLIMB_FT = 150;

const MAX_ALTITUDE_CHANGE_FT = 15;
const MAX_ATTITUDE_CHANGE_DEG = 2.5;
const MAX_LOAD_FACTOR_CHANGE_G = 0.2;

/** An interval of low groundspeed in which altitude and motion stayed close to their first values. */
export interface SteadyInterval {
  startMs: number;
  altitudeFt: number;
  motion: FlightObservation["motion"];
}

export function hasClimbed({ minAltitudeFt, maxAltitudeFt }: FlightExtremes): boolean {
  return (maxAltitudeFt ?? 0) - (minAltitudeFt ?? 0) >= MIN_CLIMB_FT;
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

/** Returns null unless the groundspeed is low and the altitude is known. */
export function updateSteadyInterval(
  interval: SteadyInterval | null,
  { groundSpeedKt, altitudeFt, motion }: FlightObservation,
  timeMs: number
): SteadyInterval | null {
  if (groundSpeedKt === null || groundSpeedKt >= LANDING_SPEED_KT || altitudeFt === null) {
    return null;
  }
  const isSteady =
    interval !== null &&
    Math.abs(altitudeFt - interval.altitudeFt) <= MAX_ALTITUDE_CHANGE_FT &&
    isMotionSteady(interval.motion, motion);
  return isSteady ? interval : { startMs: timeMs, altitudeFt, motion };
}

/**
 * Slow flight into a strong, smooth wind can be as steady as the ground. A landing is therefore
 * doubtful without motion data, and at the top of a climb that no descent has followed.
 */
function isDoubtful({ altitudeFt, motion }: SteadyInterval, extremes: FlightExtremes): boolean {
  const climbFt = altitudeFt - (extremes.minAltitudeFt ?? altitudeFt);
  const descentFt = (extremes.maxAltitudeFt ?? altitudeFt) - altitudeFt;
  return motion === null || (climbFt >= MIN_CLIMB_FT && descentFt < MIN_CLIMB_FT);
}

/** Returns the time by which a doubtful landing was confirmed later than a certain one would be. */
export function calculateExtraDelayMs({ startMs }: SteadyInterval, timeMs: number): number {
  return timeMs - startMs - LANDING_DELAY_MS;
}

/** `rollout` is a probable landing whose delay has not elapsed. */
export function assessLanding(
  interval: SteadyInterval | null,
  extremes: FlightExtremes,
  timeMs: number
): "flying" | "rollout" | "landed" {
  if (interval === null) {
    return "flying";
  }
  const steadyMs = timeMs - interval.startMs;
  if (isDoubtful(interval, extremes)) {
    return steadyMs >= DOUBTFUL_LANDING_DELAY_MS ? "landed" : "flying";
  }
  if (steadyMs >= LANDING_DELAY_MS) {
    return "landed";
  }
  return steadyMs >= ROLLOUT_DELAY_MS ? "rollout" : "flying";
}
