import { createStore, type StoreApi } from "zustand/vanilla";
import { createFlightMonitor, updateFlightMonitor } from "@/domain/flight/flightMonitor";
import { deriveFlightReadings, type FlightReadings } from "@/domain/flight/flightReadings";
import { sanitizeFlightSample } from "@/domain/flight/sampleValidation";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { FlightSample, FlightSource, LocationAccess } from "@/types/flight";
import type { AppServices } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

/** While no samples arrive, timeouts and interpolation advance at this interval. */
const IDLE_UPDATE_INTERVAL_MS = 100;

interface SourceOutput {
  sample: FlightSample | null;
  locationAccess: LocationAccess;
}

export interface FlightTelemetryState extends SourceOutput {
  readings: FlightReadings;
  /** Subscribes to `source`. Unsubscribing clears its data. */
  connectSource: (source: FlightSource) => Unsubscribe;
  /** Applies the timeouts at the current time. A connected store calls it while no samples arrive. */
  refreshReadings: () => void;
}

export type FlightTelemetryStore = StoreApi<FlightTelemetryState>;

/** Access counts as granted until the source reports otherwise, so no banner flashes at launch. */
const EMPTY_OUTPUT: SourceOutput = { sample: null, locationAccess: "granted" };

export function createFlightTelemetryStore({
  clock,
  preferences,
}: Pick<AppServices, "clock"> & {
  preferences: PreferencesStore;
}): FlightTelemetryStore {
  let monitor = createFlightMonitor(clock.getMonotonicMs());
  let lastUpdateMs = clock.getMonotonicMs();

  function advanceMonitor({ sample, locationAccess }: SourceOutput) {
    const { settings } = preferences.getState();
    const nowMs = clock.getMonotonicMs();
    const input = { sample, locationAccess, settings, nowMs };
    monitor = updateFlightMonitor(monitor, input);
    lastUpdateMs = nowMs;
    return { sample, locationAccess, readings: deriveFlightReadings(monitor, input) };
  }

  function publishReadings(changes: Partial<SourceOutput>) {
    store.setState((state) => advanceMonitor({ ...state, ...changes }));
  }

  function refreshReadings() {
    publishReadings({});
  }

  function resetMonitor() {
    monitor = createFlightMonitor(clock.getMonotonicMs());
    publishReadings(EMPTY_OUTPUT);
  }

  function connectSource(source: FlightSource): Unsubscribe {
    resetMonitor();
    const unsubscribeSource = source.subscribe({
      onSample: (sample) => publishReadings({ sample: sanitizeFlightSample(sample) }),
      onLocationAccess: (locationAccess) => publishReadings({ locationAccess }),
    });
    const unsubscribePreferences = preferences.subscribe(refreshReadings);
    const intervalId = setInterval(() => {
      if (clock.getMonotonicMs() - lastUpdateMs >= IDLE_UPDATE_INTERVAL_MS / 2) {
        refreshReadings();
      }
    }, IDLE_UPDATE_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      unsubscribePreferences();
      unsubscribeSource();
      resetMonitor();
    };
  }

  const store = createStore<FlightTelemetryState>(() => ({
    ...advanceMonitor(EMPTY_OUTPUT),
    connectSource,
    refreshReadings,
  }));
  return store;
}
