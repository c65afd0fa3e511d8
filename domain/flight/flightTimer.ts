const TAKEOFF_SPEED_KT = 30;
const TAKEOFF_DELAY_MS = 5000;
const LANDING_SPEED_KT = 10;
const LANDING_DELAY_MS = 30_000;

/** Times are wall-clock, because the monotonic clock can pause while the device sleeps. */
export interface FlightTimer {
  startEpochMs: number | null;
  stopEpochMs: number | null;
  /** Since when the speed has met the condition for the next start or stop. */
  conditionEpochMs: number | null;
}

export const INITIAL_FLIGHT_TIMER: FlightTimer = {
  startEpochMs: null,
  stopEpochMs: null,
  conditionEpochMs: null,
};

export function isTimerRunning(timer: FlightTimer): boolean {
  return timer.startEpochMs !== null && timer.stopEpochMs === null;
}

function detectTakeoff(timer: FlightTimer, speedKt: number | null, epochMs: number): FlightTimer {
  if (speedKt === null || speedKt <= TAKEOFF_SPEED_KT) {
    return { ...timer, conditionEpochMs: null };
  }
  const conditionEpochMs = timer.conditionEpochMs ?? epochMs;
  return epochMs - conditionEpochMs < TAKEOFF_DELAY_MS
    ? { ...timer, conditionEpochMs }
    : { ...INITIAL_FLIGHT_TIMER, startEpochMs: epochMs };
}

/** A gap between two slow fixes counts as time on the ground, as when the device is locked after parking. */
function detectLanding(timer: FlightTimer, speedKt: number | null, epochMs: number): FlightTimer {
  if (speedKt === null) {
    return timer;
  }
  if (speedKt >= LANDING_SPEED_KT) {
    return { ...timer, conditionEpochMs: null };
  }
  const conditionEpochMs = timer.conditionEpochMs ?? epochMs;
  const stopEpochMs = conditionEpochMs + LANDING_DELAY_MS;
  return epochMs < stopEpochMs
    ? { ...timer, conditionEpochMs }
    : { ...timer, stopEpochMs, conditionEpochMs: null };
}

/** `speedKt` is null without a good fix, which neither starts nor stops the timer. */
export function updateFlightTimer(
  timer: FlightTimer,
  speedKt: number | null,
  epochMs: number
): FlightTimer {
  return isTimerRunning(timer)
    ? detectLanding(timer, speedKt, epochMs)
    : detectTakeoff(timer, speedKt, epochMs);
}

/** Returns the whole seconds of the current or last flight; null before the first take-off. */
export function getFlightTimeS(timer: FlightTimer, epochMs: number): number | null {
  if (timer.startEpochMs === null) {
    return null;
  }
  return Math.max(0, Math.floor(((timer.stopEpochMs ?? epochMs) - timer.startEpochMs) / 1000));
}
