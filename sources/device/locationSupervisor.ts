import type { LocationAccess } from "@/types/flight";
import type { LocationFix, LocationSensor } from "@/types/sensors";
import type { Clock } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

const RETRY_DELAY_MS = 2000;
const WATCH_SILENCE_TIMEOUT_MS = 10_000;
/**
 * iOS suspends the watch of a stationary device, and expo-location cannot prevent that. A watch
 * that is replaced after this silence delivers again before the last fix is stale.
 */
const STATIONARY_SILENCE_TIMEOUT_MS = 2500;
/** Above the speed noise of a receiver at rest. */
const MAX_STATIONARY_SPEED_MPS = 1;
/** A fix that is this much later after its measurement than the previous fix comes from a cache. */
const MAX_ADDED_LATENCY_MS = 1500;

interface LocationListener {
  onAccess: (access: LocationAccess) => void;
  onFix: (fix: LocationFix) => void;
}

export interface LocationSupervisor {
  /** Checks access again and replaces the watch. Never rejects. */
  refreshWatch: () => Promise<void>;
  dispose: () => void;
}

interface FixTimes {
  epochMs: number;
  arrivalMs: number;
}

/** Compares intervals only, so the date of the receiver can be wrong. */
function isSuccessorFix(earlier: FixTimes | null, epochMs: number, nowMs: number): boolean {
  return (
    earlier !== null &&
    epochMs > earlier.epochMs &&
    Math.abs(nowMs - earlier.arrivalMs - (epochMs - earlier.epochMs)) <= MAX_ADDED_LATENCY_MS
  );
}

/** Keeps a location watch running whenever access permits, and reports new fixes only. */
export function startLocationSupervisor(
  sensor: LocationSensor,
  clock: Clock,
  listener: LocationListener
): LocationSupervisor {
  let stopWatch: Unsubscribe | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  /** An access check applies only if no refresh or disposal has followed its start. */
  let generation = 0;
  let acceptedFix: FixTimes | null = null;
  let ignoredFix: FixTimes | null = null;

  function cancelRefresh() {
    generation += 1;
    clearTimeout(refreshTimer);
  }

  function scheduleRefresh(delayMs: number) {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refreshWatch, delayMs);
  }

  function acceptFix(fix: LocationFix, nowMs: number) {
    acceptedFix = { epochMs: fix.epochMs, arrivalMs: nowMs };
    const isStationary = (fix.speedMps ?? 0) < MAX_STATIONARY_SPEED_MPS;
    scheduleRefresh(isStationary ? STATIONARY_SILENCE_TIMEOUT_MS : WATCH_SILENCE_TIMEOUT_MS);
    listener.onFix(fix);
  }

  /** A device that is stationary from the start may never deliver two fixes to one watch. */
  function getReferenceFix(nowMs: number): FixTimes | null {
    const ignoredAgeMs = nowMs - (ignoredFix?.arrivalMs ?? nowMs);
    return acceptedFix ?? (ignoredAgeMs >= STATIONARY_SILENCE_TIMEOUT_MS ? ignoredFix : null);
  }

  function startWatch(): Unsubscribe {
    let previousEpochMs = Number.POSITIVE_INFINITY;
    scheduleRefresh(WATCH_SILENCE_TIMEOUT_MS);
    return sensor.startWatch({
      onFix(fix) {
        const { epochMs } = fix;
        const nowMs = clock.getMonotonicMs();
        // The first fix of a watch can be cached, and so can one with an earlier timestamp. Either
        // becomes the reference for the next fix, because the date can also have changed.
        const hasAdvanced = epochMs > previousEpochMs && epochMs !== acceptedFix?.epochMs;
        previousEpochMs = epochMs;
        if (hasAdvanced || isSuccessorFix(getReferenceFix(nowMs), epochMs, nowMs)) {
          acceptFix(fix, nowMs);
        } else {
          ignoredFix = { epochMs, arrivalMs: nowMs };
        }
      },
      onError: () => scheduleRefresh(RETRY_DELAY_MS),
    });
  }

  function replaceWatch(stopNextWatch: Unsubscribe | null) {
    stopWatch?.();
    stopWatch = stopNextWatch;
  }

  function applyAccess(access: LocationAccess) {
    // The new watch starts before the old one stops, so a receiver that is acquiring stays on.
    replaceWatch(access === "granted" ? startWatch() : null);
    // Android's quick settings switch location services without a lifecycle event.
    if (access === "servicesOff") {
      scheduleRefresh(RETRY_DELAY_MS);
    }
    listener.onAccess(access);
  }

  async function refreshWatch() {
    cancelRefresh();
    const startGeneration = generation;
    try {
      const access = await sensor.getAccess();
      if (generation === startGeneration) {
        applyAccess(access);
      }
    } catch {
      if (generation === startGeneration) {
        scheduleRefresh(RETRY_DELAY_MS);
      }
    }
  }

  refreshWatch();
  return {
    refreshWatch,
    dispose() {
      cancelRefresh();
      replaceWatch(null);
    },
  };
}
