import type { FlightObservation } from "@/domain/currentFlight/flightObservation";
import { LANDING_SPEED_KT } from "@/domain/currentFlight/landingDetector";
import type { GeoPoint } from "@/types/currentFlight";

export const TAKEOFF_SPEED_KT = 30;
const TAKEOFF_DELAY_MS = 5000;
const TAXI_SPEED_KT = 3;
const TAXI_DELAY_MS = 3000;
const GROUND_FIX_TIMEOUT_MS = 30_000;
/** In a strong headwind, an aircraft climbs at less than `TAKEOFF_SPEED_KT`. */
const MIN_CLIMB_RATE_FPM = 200;

/** Tracks the phase of an aircraft on the ground. */
export interface TakeoffDetector {
  phase: "parked" | "taxiing";
  /** Since when the groundspeed has contradicted `phase`. */
  phaseChangeSinceMs: number | null;
  takeoffSpeedSinceMs: number | null;
  /**
   * The latest fix of a ground roll that started below `LANDING_SPEED_KT`.
   * Null for an aircraft that was already in flight at its first fix.
   */
  groundFix: { timeMs: number; position: GeoPoint | null } | null;
}

export const INITIAL_TAKEOFF_DETECTOR: TakeoffDetector = {
  phase: "parked",
  phaseChangeSinceMs: null,
  takeoffSpeedSinceMs: null,
  groundFix: null,
};

/** Without a groundspeed, the phase stays and both delays restart. */
export function updateTakeoffDetector(
  detector: TakeoffDetector,
  { groundSpeedKt, verticalSpeedFpm, position }: FlightObservation,
  timeMs: number
): TakeoffDetector {
  if (groundSpeedKt === null) {
    return { ...detector, phaseChangeSinceMs: null, takeoffSpeedSinceMs: null };
  }
  const observedPhase = groundSpeedKt < TAXI_SPEED_KT ? "parked" : "taxiing";
  const phaseChangeSinceMs = detector.phaseChangeSinceMs ?? timeMs;
  const phase = timeMs - phaseChangeSinceMs >= TAXI_DELAY_MS ? observedPhase : detector.phase;
  const hasTakeoffSpeed = groundSpeedKt > TAKEOFF_SPEED_KT;
  const recentGroundFix =
    detector.groundFix !== null && timeMs - detector.groundFix.timeMs <= GROUND_FIX_TIMEOUT_MS
      ? detector.groundFix
      : null;
  const hasGroundRollSpeed =
    groundSpeedKt < LANDING_SPEED_KT || (recentGroundFix !== null && !hasTakeoffSpeed);
  const isGroundFix = hasGroundRollSpeed && (verticalSpeedFpm ?? 0) < MIN_CLIMB_RATE_FPM;
  return {
    phase,
    phaseChangeSinceMs: phase === observedPhase ? null : phaseChangeSinceMs,
    takeoffSpeedSinceMs: hasTakeoffSpeed ? (detector.takeoffSpeedSinceMs ?? timeMs) : null,
    groundFix: isGroundFix ? { timeMs, position } : recentGroundFix,
  };
}

export function isTakeoffDetected(
  { takeoffSpeedSinceMs }: TakeoffDetector,
  timeMs: number
): boolean {
  return takeoffSpeedSinceMs !== null && timeMs - takeoffSpeedSinceMs >= TAKEOFF_DELAY_MS;
}
