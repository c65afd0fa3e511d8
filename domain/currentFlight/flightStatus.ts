import { getAltitudeBugState } from "@/domain/currentFlight/altitudeAlert";
import { type FlightTracker, getAlertAltitudeFt } from "@/domain/currentFlight/flightTracker";
import { MIN_GUIDANCE_SPEED_KT } from "@/domain/flight/guidance";
import type {
  AltitudeBugState,
  CurrentFlight,
  FlightPhase,
  LandedFlight,
} from "@/types/currentFlight";

/** The state of the real aircraft, also while the demo runs. */
export interface AircraftStatus {
  /** Holds through a GPS outage and through a gap of up to 30 minutes. */
  flightPhase: FlightPhase;
  /** False without a good fix. */
  isKnownOnGround: boolean;
  /** Airborne, or faster than 20 kt. */
  isMoving: boolean;
  /** Null unless airborne. A take-off after a taxi-back restores the same `id`. */
  flight: CurrentFlight | null;
  /** False from a gap until a fix shows that the aircraft is still flying. */
  isFlightConfirmed: boolean;
  /** Still airborne, but the last fixes showed a landing whose delay has not elapsed. */
  isLandingProbable: boolean;
  /** The latest flight that ended since launch, even if it never climbed. */
  lastLanding: LandedFlight | null;
  /** Flights that the log has not confirmed, except fast taxis. A continued flight appears again. */
  unloggedFlights: readonly LandedFlight[];
}

/** What the flight display shows. The demo has its own values. */
export interface DisplayedFlightStatus {
  /** Whole seconds of the current or latest flight; null before the first take-off. */
  flightTimeS: number | null;
  /** False after the landing, and while the flight is unconfirmed after a gap. */
  isTimerRunning: boolean;
  altitudeBugState: AltitudeBugState;
}

export function deriveAircraftStatus(tracker: FlightTracker): AircraftStatus {
  const { airborne, takeoffDetector, lastLanding, unloggedFlights } = tracker;
  const { groundSpeedKt } = tracker.observation;
  const isMoving = airborne !== null || (groundSpeedKt ?? 0) > MIN_GUIDANCE_SPEED_KT;
  return {
    flightPhase: airborne === null ? takeoffDetector.phase : "airborne",
    isKnownOnGround: groundSpeedKt !== null && !isMoving,
    isMoving,
    flight: airborne?.flight ?? null,
    isFlightConfirmed: airborne?.gapStartMs === null,
    isLandingProbable: airborne !== null && airborne.landingMs !== null,
    lastLanding,
    unloggedFlights,
  };
}

export function deriveDisplayedStatus(
  tracker: FlightTracker,
  altitudeBugFt: number | null
): DisplayedFlightStatus {
  const { airborne, lastLanding, altitudeAlert } = tracker;
  // The duration of a flight whose landing was not observed is only a lower bound.
  const flight = airborne?.flight ?? (lastLanding?.isLandingObserved ? lastLanding : null);
  return {
    flightTimeS: flight && Math.floor(flight.durationMs / 1000),
    isTimerRunning: airborne?.gapStartMs === null,
    altitudeBugState: getAltitudeBugState(
      altitudeAlert,
      altitudeBugFt,
      getAlertAltitudeFt(tracker)
    ),
  };
}
