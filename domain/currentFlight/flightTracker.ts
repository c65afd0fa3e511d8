import {
  type AltitudeAlert,
  INITIAL_ALTITUDE_ALERT,
  updateAltitudeAlert,
} from "@/domain/currentFlight/altitudeAlert";
import {
  EMPTY_EXTREMES,
  EMPTY_OBSERVATION,
  type FlightObservation,
  updateExtremes,
} from "@/domain/currentFlight/flightObservation";
import {
  assessLanding,
  isFastTaxi,
  LANDING_DELAY_MS,
  type SteadyInterval,
  updateSteadyInterval,
} from "@/domain/currentFlight/landingDetector";
import {
  INITIAL_TAKEOFF_DETECTOR,
  isTakeoffDetected,
  TAKEOFF_SPEED_KT,
  type TakeoffDetector,
  updateTakeoffDetector,
} from "@/domain/currentFlight/takeoffDetector";
import type { CurrentFlight, GeoPoint, LandedFlight } from "@/types/currentFlight";

const MAX_GAP_MS = 30 * 60_000;
const MAX_TAXI_BACK_MS = 3 * 60_000;
/** The time for a taxi-back starts when the timer stops. */
const MAX_GROUND_TIME_MS = LANDING_DELAY_MS + MAX_TAXI_BACK_MS;
/** A longer GPS outage can contain a landing. */
const MAX_GPS_OUTAGE_MS = 60_000;

/** A flight in progress. Its times are values of `flight.durationMs`. */
interface AirborneState {
  flight: CurrentFlight;
  lastObservedMs: number;
  /** The time of a probable landing that is not yet confirmed. */
  landingMs: number | null;
  /** When the sensors stopped. Null again once a fix shows that the aircraft is still flying. */
  gapStartMs: number | null;
}

/** A landed flight that the next take-off continues. */
interface TaxiBack {
  flight: LandedFlight;
  takeoffPoint: GeoPoint | null;
  groundTimeMs: number;
}

export interface FlightTracker {
  /** The sum of all `elapsedMs`. */
  timeMs: number;
  observation: FlightObservation;
  takeoffDetector: TakeoffDetector;
  steadyInterval: SteadyInterval | null;
  altitudeAlert: AltitudeAlert;
  airborne: AirborneState | null;
  taxiBack: TaxiBack | null;
  lastLanding: LandedFlight | null;
  unloggedFlights: readonly LandedFlight[];
}

export interface TrackerInput {
  elapsedMs: number;
  observation: FlightObservation;
  altitudeBugFt: number | null;
  /** The last three are read only at a take-off. */
  epochMs: number;
  profileId: string | null;
  createFlightId: () => string;
}

export const INITIAL_FLIGHT_TRACKER: FlightTracker = {
  timeMs: 0,
  observation: EMPTY_OBSERVATION,
  takeoffDetector: INITIAL_TAKEOFF_DETECTOR,
  steadyInterval: null,
  altitudeAlert: INITIAL_ALTITUDE_ALERT,
  airborne: null,
  taxiBack: null,
  lastLanding: null,
  unloggedFlights: [],
};

function isUnobserved({ flight, lastObservedMs, gapStartMs }: AirborneState): boolean {
  return gapStartMs !== null || flight.durationMs - lastObservedMs > MAX_GPS_OUTAGE_MS;
}

/** Ends the flight in progress at its probable landing, or else at the last time it was observed. */
export function endFlight(tracker: FlightTracker): FlightTracker {
  if (tracker.airborne === null) {
    return tracker;
  }
  const { lastObservedMs, landingMs } = tracker.airborne;
  const { takeoffPoint, ...summary } = tracker.airborne.flight;
  const durationMs = landingMs ?? lastObservedMs;
  const flight = { ...summary, durationMs, isLandingObserved: landingMs !== null };
  const groundTimeMs = summary.durationMs - durationMs;
  const otherFlights = tracker.unloggedFlights.filter(({ id }) => id !== flight.id);
  return {
    ...tracker,
    takeoffDetector: INITIAL_TAKEOFF_DETECTOR,
    steadyInterval: null,
    altitudeAlert: INITIAL_ALTITUDE_ALERT,
    airborne: null,
    taxiBack:
      flight.isLandingObserved && groundTimeMs <= MAX_GROUND_TIME_MS
        ? { flight, takeoffPoint, groundTimeMs }
        : null,
    lastLanding: flight,
    unloggedFlights: isFastTaxi(flight) ? tracker.unloggedFlights : [...otherFlights, flight],
  };
}

function hasTimedOut({ flight, lastObservedMs, landingMs, gapStartMs }: AirborneState): boolean {
  if (landingMs !== null) {
    return flight.durationMs - lastObservedMs > MAX_TAXI_BACK_MS;
  }
  return gapStartMs !== null && flight.durationMs - gapStartMs > MAX_GAP_MS;
}

function advanceTime(tracker: FlightTracker, elapsedMs: number): FlightTracker {
  const { airborne, taxiBack } = tracker;
  const groundTimeMs = (taxiBack?.groundTimeMs ?? 0) + elapsedMs;
  const durationMs = (airborne?.flight.durationMs ?? 0) + elapsedMs;
  const advancedTracker = {
    ...tracker,
    timeMs: tracker.timeMs + elapsedMs,
    airborne: airborne && { ...airborne, flight: { ...airborne.flight, durationMs } },
    taxiBack: taxiBack && groundTimeMs <= MAX_GROUND_TIME_MS ? { ...taxiBack, groundTimeMs } : null,
  };
  return advancedTracker.airborne !== null && hasTimedOut(advancedTracker.airborne)
    ? endFlight(advancedTracker)
    : advancedTracker;
}

/** Accounts for `elapsedMs` with the sensors off: a restart, the background or the demo. */
export function applySensorGap(tracker: FlightTracker, elapsedMs: number): FlightTracker {
  const { airborne, takeoffDetector, timeMs } = tracker;
  return advanceTime(
    {
      ...tracker,
      observation: EMPTY_OBSERVATION,
      takeoffDetector: updateTakeoffDetector(takeoffDetector, EMPTY_OBSERVATION, timeMs),
      steadyInterval: null,
      airborne: airborne && {
        ...airborne,
        gapStartMs: airborne.gapStartMs ?? airborne.flight.durationMs,
      },
    },
    elapsedMs
  );
}

function createFlight(
  { taxiBack, takeoffDetector }: FlightTracker,
  { epochMs, profileId, createFlightId }: TrackerInput
): CurrentFlight {
  if (taxiBack !== null && taxiBack.flight.profileId === profileId) {
    const { isLandingObserved: _, durationMs, ...summary } = taxiBack.flight;
    const { takeoffPoint, groundTimeMs } = taxiBack;
    return { ...summary, takeoffPoint, durationMs: durationMs + groundTimeMs };
  }
  return {
    ...EMPTY_EXTREMES,
    id: createFlightId(),
    profileId,
    takeoffEpochMs: epochMs,
    isTakeoffObserved: takeoffDetector.groundFix !== null,
    takeoffPoint: takeoffDetector.groundFix?.position ?? null,
    durationMs: 0,
  };
}

function updateOnGround(tracker: FlightTracker, input: TrackerInput): FlightTracker {
  const { timeMs, observation } = tracker;
  const takeoffDetector = updateTakeoffDetector(tracker.takeoffDetector, observation, timeMs);
  const groundTracker = { ...tracker, takeoffDetector };
  if (!isTakeoffDetected(takeoffDetector, timeMs)) {
    return groundTracker;
  }
  const flight = createFlight(groundTracker, input);
  return {
    ...groundTracker,
    taxiBack: null,
    airborne: {
      flight: { ...flight, ...updateExtremes(flight, observation) },
      lastObservedMs: flight.durationMs,
      landingMs: null,
      gapStartMs: null,
    },
  };
}

function updateInFlight(tracker: FlightTracker, airborne: AirborneState): FlightTracker {
  const { timeMs, observation } = tracker;
  const { groundSpeedKt } = observation;
  const steadyInterval = updateSteadyInterval(tracker.steadyInterval, observation, timeMs);
  const isAfterGap = isUnobserved(airborne);
  const landing = assessLanding(steadyInterval, airborne.flight, { timeMs, isAfterGap });
  // After a gap, only flying speed shows that the time in between was flight time.
  const isObserved = groundSpeedKt !== null && (groundSpeedKt > TAKEOFF_SPEED_KT || !isAfterGap);
  const flight = isAfterGap
    ? airborne.flight
    : { ...airborne.flight, ...updateExtremes(airborne.flight, observation) };
  const steadyMs = timeMs - (steadyInterval?.startMs ?? timeMs);
  const updatedTracker = {
    ...tracker,
    steadyInterval,
    airborne: isObserved
      ? {
          flight,
          lastObservedMs: flight.durationMs,
          landingMs: landing === "flying" ? null : flight.durationMs - steadyMs,
          gapStartMs: null,
        }
      : { ...airborne, flight },
  };
  return landing === "confirmed" ? endFlight(updatedTracker) : updatedTracker;
}

/** The altitude that the altitude alert may use. Null until a flight is confirmed after a gap. */
export function getAlertAltitudeFt({ airborne, observation }: FlightTracker): number | null {
  return airborne !== null && isUnobserved(airborne) ? null : observation.altitudeFt;
}

export function updateFlightTracker(tracker: FlightTracker, input: TrackerInput): FlightTracker {
  const timedTracker = { ...advanceTime(tracker, input.elapsedMs), observation: input.observation };
  const nextTracker =
    timedTracker.airborne === null
      ? updateOnGround(timedTracker, input)
      : updateInFlight(timedTracker, timedTracker.airborne);
  const { airborne, takeoffDetector, altitudeAlert } = nextTracker;
  const canArm = airborne !== null || takeoffDetector.takeoffSpeedSinceMs !== null;
  return {
    ...nextTracker,
    altitudeAlert: canArm
      ? updateAltitudeAlert(
          altitudeAlert,
          input.altitudeBugFt,
          getAlertAltitudeFt(nextTracker),
          input.observation.altitudeJumpFt
        )
      : INITIAL_ALTITUDE_ALERT,
  };
}
