import type { LocationAccess } from "@/types/flight";
import type { LocationFix, LocationSensor } from "@/types/sensors";
import type { Unsubscribe } from "@/types/subscription";

const RETRY_DELAY_MS = 2000;
const WATCH_SILENCE_TIMEOUT_MS = 10_000;

interface LocationListener {
  onAccess: (access: LocationAccess) => void;
  onFix: (fix: LocationFix) => void;
}

export interface LocationSupervisor {
  /** Checks access again and replaces the watch. Never rejects. */
  refreshWatch: () => Promise<void>;
  dispose: () => void;
}

/**
 * Returns a predicate for the fixes of one watch. The first fix can be cached, so it only sets
 * the reference time. So does an earlier timestamp, because the wall clock can step backwards.
 */
function createNewFixPredicate(): (fix: LocationFix) => boolean {
  let previousEpochMs = Number.POSITIVE_INFINITY;
  let acceptedEpochMs: number | null = null;
  return ({ epochMs }) => {
    const isNew = epochMs > previousEpochMs && epochMs !== acceptedEpochMs;
    previousEpochMs = epochMs;
    if (isNew) {
      acceptedEpochMs = epochMs;
    }
    return isNew;
  };
}

/** Keeps a location watch running whenever access permits, and reports new fixes only. */
export function startLocationSupervisor(
  sensor: LocationSensor,
  listener: LocationListener
): LocationSupervisor {
  let stopWatch: Unsubscribe | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  /** An access check applies only if no refresh or disposal has followed its start. */
  let generation = 0;

  function cancelRefresh() {
    generation += 1;
    clearTimeout(refreshTimer);
  }

  function scheduleRefresh(delayMs: number) {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refreshWatch, delayMs);
  }

  function startWatch(): Unsubscribe {
    const isNewFix = createNewFixPredicate();
    scheduleRefresh(WATCH_SILENCE_TIMEOUT_MS);
    return sensor.startWatch({
      onFix(fix) {
        if (isNewFix(fix)) {
          scheduleRefresh(WATCH_SILENCE_TIMEOUT_MS);
          listener.onFix(fix);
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
