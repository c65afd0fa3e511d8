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
  calculateExtraDelayMs,
  hasClimbed,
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
/** A longer GPS outage can contain a landing. */
const MAX_GPS_OUTAGE_MS = 60_000;

/** A flight in progress. Its times are values of `flight.durationMs`. */
export interface AirborneState {
  flight: CurrentFlight;
  lastObservedMs: number;
  /** Whether the aircraft had probably landed at `lastObservedMs`. */
  isRolloutObserved: boolean;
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

/** Ends the flight in progress at the last time that it was observed. */
export function endFlight(tracker: FlightTracker): FlightTracker {
  if (tracker.airborne === null) {
    return tracker;
  }
  const { lastObservedMs, isRolloutObserved } = tracker.airborne;
  const { takeoffPoint, ...summary } = tracker.airborne.flight;
  const flight = { ...summary, durationMs: lastObservedMs, isLandingObserved: isRolloutObserved };
  const groundTimeMs = summary.durationMs - lastObservedMs;
  const otherFlights = tracker.unloggedFlights.filter(({ id }) => id !== flight.id);
  return {
    ...tracker,
    takeoffDetector: INITIAL_TAKEOFF_DETECTOR,
    steadyInterval: null,
    altitudeAlert: INITIAL_ALTITUDE_ALERT,
    airborne: null,
    taxiBack:
      isRolloutObserved && groundTimeMs <= MAX_TAXI_BACK_MS
        ? { flight, takeoffPoint, groundTimeMs }
        : null,
    lastLanding: flight,
    unloggedFlights: hasClimbed(flight) ? [...otherFlights, flight] : tracker.unloggedFlights,
  };
}

function advanceTime(tracker: FlightTracker, elapsedMs: number): FlightTracker {
  const { airborne, taxiBack } = tracker;
  const groundTimeMs = (taxiBack?.groundTimeMs ?? 0) + elapsedMs;
  const durationMs = (airborne?.flight.durationMs ?? 0) + elapsedMs;
  const advancedTracker = {
    ...tracker,
    timeMs: tracker.timeMs + elapsedMs,
    airborne: airborne && { ...airborne, flight: { ...airborne.flight, durationMs } },
    taxiBack: taxiBack && groundTimeMs <= MAX_TAXI_BACK_MS ? { ...taxiBack, groundTimeMs } : null,
  };
  const gapMs = durationMs - (airborne?.gapStartMs ?? durationMs);
  return gapMs > MAX_GAP_MS ? endFlight(advancedTracker) : advancedTracker;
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
      isRolloutObserved: false,
      gapStartMs: null,
    },
  };
}

function updateInFlight(tracker: FlightTracker, airborne: AirborneState): FlightTracker {
  const { timeMs, observation } = tracker;
  const { groundSpeedKt } = observation;
  const steadyInterval = updateSteadyInterval(tracker.steadyInterval, observation, timeMs);
  const landing = assessLanding(steadyInterval, airborne.flight, timeMs);
  // After a gap, only flying speed shows that the time in between was flight time.
  const isObserved =
    groundSpeedKt !== null && (groundSpeedKt > TAKEOFF_SPEED_KT || !isUnobserved(airborne));
  const flight = isUnobserved(airborne)
    ? airborne.flight
    : { ...airborne.flight, ...updateExtremes(airborne.flight, observation) };
  const isLanded = landing === "landed" && steadyInterval !== null;
  const extraDelayMs = isLanded ? calculateExtraDelayMs(steadyInterval, timeMs) : 0;
  const updatedTracker = {
    ...tracker,
    steadyInterval,
    airborne: isObserved
      ? {
          flight,
          lastObservedMs: flight.durationMs - extraDelayMs,
          isRolloutObserved: landing !== "flying",
          gapStartMs: null,
        }
      : { ...airborne, flight },
  };
  return isLanded ? endFlight(updatedTracker) : updatedTracker;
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
