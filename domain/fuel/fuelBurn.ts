import { type FuelEstimate, markUnconfirmed } from "@/domain/fuel/fuelEstimate";
import { drainFuel } from "@/domain/fuel/tankLevels";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

const STATIONARY_TIMEOUT_MS = 10 * MS_PER_MINUTE;
/** For this long after a flight ends, movement is the taxi in, and parking stops the burn at once. */
const TAXI_IN_DURATION_MS = 10 * MS_PER_MINUTE;
const MAX_GROUND_TIME_MS = 12 * MS_PER_HOUR;

/** The wall clock may differ from the monotonic clock by this much without counting as a step. */
export const CLOCK_TOLERANCE_MS = 2000;

/** The current observations of one aircraft. */
export interface AircraftActivity {
  motion: FuelEstimate["motion"];
  /** Null unless this aircraft is airborne. */
  flight: { id: string; isTakeoffObserved: boolean } | null;
  /** The id of the flight that ended last, if its landing was observed. */
  landedFlightId: string | null;
}

function addToTimer(timerMs: number | null, elapsedMs: number): number | null {
  return timerMs === null ? null : timerMs + elapsedMs;
}

/** Whether the aircraft was on the taxi in `earlierMs` ago. */
function isTaxiIn({ flight }: FuelEstimate, earlierMs = 0): boolean {
  return (flight?.sinceEndMs ?? Number.POSITIVE_INFINITY) - earlierMs < TAXI_IN_DURATION_MS;
}

function burnFuel(estimate: FuelEstimate, durationMs: number): FuelEstimate {
  const { flight, motion, burnLph, timeOnTankMs, taxiUsedL } = estimate;
  const volumeL = (burnLph * durationMs) / MS_PER_HOUR;
  const drained = { ...drainFuel(estimate, volumeL), timeOnTankMs: timeOnTankMs + durationMs };
  if (motion !== "airborne" || flight === null) {
    return { ...drained, taxiUsedL: taxiUsedL + volumeL };
  }
  const usedL = flight.usedL === null ? null : flight.usedL + taxiUsedL + volumeL;
  return { ...drained, taxiUsedL: 0, flight: { ...flight, usedL } };
}

function burnWhileStationary(estimate: FuelEstimate, elapsedMs: number): FuelEstimate {
  const stationaryMs = estimate.stationaryMs + elapsedMs;
  const overrunMs = stationaryMs - STATIONARY_TIMEOUT_MS;
  if (overrunMs < 0) {
    return { ...burnFuel(estimate, elapsedMs), stationaryMs };
  }
  const stopped = { ...burnFuel(estimate, Math.max(0, elapsedMs - overrunMs)), isBurning: false };
  if (estimate.motion === "parked") {
    return { ...stopped, unobservedMs: null };
  }
  const unobserved = { ...stopped, unobservedMs: overrunMs };
  // The time without a fix after the taxi out can contain a whole flight.
  return isTaxiIn(estimate, stationaryMs)
    ? unobserved
    : markUnconfirmed(unobserved, "lastSeenTaxiing");
}

/** For an aircraft found in the air: if fuel was burning at its last fix, it has burnt ever since. */
function burnUnobservedTime(estimate: FuelEstimate): FuelEstimate {
  const { unobservedMs } = estimate;
  return unobservedMs === null
    ? estimate
    : burnFuel({ ...estimate, unobservedMs: null }, unobservedMs);
}

function advanceBurn(estimate: FuelEstimate, elapsedMs: number): FuelEstimate {
  if (!estimate.isBurning) {
    return { ...estimate, unobservedMs: addToTimer(estimate.unobservedMs, elapsedMs) };
  }
  return estimate.motion === "taxiing" || estimate.motion === "airborne"
    ? burnFuel(estimate, elapsedMs)
    : burnWhileStationary(estimate, elapsedMs);
}

/** Applies `elapsedMs` in the estimate's `motion`. `epochMs` is the wall clock at its end. */
export function advanceTime(
  estimate: FuelEstimate,
  elapsedMs: number,
  epochMs: number
): FuelEstimate {
  const { motion, flight } = estimate;
  const groundTimeMs = motion === "airborne" ? 0 : estimate.groundTimeMs + elapsedMs;
  const nextEstimate = advanceBurn(
    {
      ...estimate,
      groundTimeMs,
      flight: flight && { ...flight, sinceEndMs: addToTimer(flight.sinceEndMs, elapsedMs) },
      updatedEpochMs: epochMs,
    },
    elapsedMs
  );
  return groundTimeMs < MAX_GROUND_TIME_MS
    ? nextEstimate
    : markUnconfirmed({ ...nextEstimate, unobservedMs: null }, "longStop");
}

/**
 * Applies the time in which the app did not run, by the wall clock. `monotonicGapMs` is a lower bound
 * of that time: the monotonic clock can pause in the background, and does not span a restart.
 */
export function advanceAcrossGap(
  estimate: FuelEstimate,
  monotonicGapMs: number,
  epochMs: number
): FuelEstimate {
  const wallGapMs = epochMs - estimate.updatedEpochMs;
  const motion = estimate.motion === "airborne" ? "airborne" : "unknown";
  const gapMs = Math.max(wallGapMs, monotonicGapMs);
  const nextEstimate = advanceTime({ ...estimate, motion }, gapMs, epochMs);
  return wallGapMs < monotonicGapMs - CLOCK_TOLERANCE_MS
    ? markUnconfirmed(nextEstimate, "clockBackwards")
    : nextEstimate;
}

function applyFlightEnd(estimate: FuelEstimate, activity: AircraftActivity): FuelEstimate {
  const { flight } = estimate;
  if (flight === null || flight.sinceEndMs !== null || flight.id === activity.flight?.id) {
    return estimate;
  }
  const endedEstimate = { ...estimate, isBurning: false, flight: { ...flight, sinceEndMs: 0 } };
  return flight.id === activity.landedFlightId
    ? endedEstimate
    : markUnconfirmed({ ...endedEstimate, unobservedMs: 0 }, "missedLanding");
}

function applyFlightStart(estimate: FuelEstimate, { flight }: AircraftActivity): FuelEstimate {
  if (flight === null) {
    return estimate;
  }
  if (flight.id === estimate.flight?.id) {
    return { ...estimate, flight: { ...estimate.flight, sinceEndMs: null } };
  }
  if (flight.isTakeoffObserved) {
    return {
      ...estimate,
      unobservedMs: null,
      flight: { id: flight.id, usedL: 0, sinceEndMs: null },
    };
  }
  return markUnconfirmed(
    { ...estimate, flight: { id: flight.id, usedL: null, sinceEndMs: null } },
    "missedTakeoff"
  );
}

function applyMotion(estimate: FuelEstimate, { motion }: AircraftActivity): FuelEstimate {
  const { isBurning } = estimate;
  switch (motion) {
    case "unknown":
      return { ...estimate, motion };
    case "parked":
      return {
        ...estimate,
        motion,
        isBurning: isBurning && !isTaxiIn(estimate),
        unobservedMs: null,
      };
    default: {
      const taxiUsedL = isBurning || isTaxiIn(estimate) ? estimate.taxiUsedL : 0;
      const moving = { ...estimate, motion, isBurning: true, stationaryMs: 0, taxiUsedL };
      return motion === "airborne" ? burnUnobservedTime(moving) : moving;
    }
  }
}

/** Starts or stops the burn, and detects a take-off or landing that was not observed. */
export function applyActivity(estimate: FuelEstimate, activity: AircraftActivity): FuelEstimate {
  const afterEnd = applyFlightEnd(estimate, activity);
  return applyMotion(applyFlightStart(afterEnd, activity), activity);
}
