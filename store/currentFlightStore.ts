import { createStore, type StoreApi } from "zustand/vanilla";
import { createObservation, EMPTY_OBSERVATION } from "@/domain/currentFlight/flightObservation";
import {
  flightRecordSchema,
  mergeStoredTracker,
  resumeFlightTracker,
} from "@/domain/currentFlight/flightRecord";
import {
  type AircraftStatus,
  type DisplayedFlightStatus,
  deriveAircraftStatus,
  deriveDisplayedStatus,
} from "@/domain/currentFlight/flightStatus";
import {
  applySensorGap,
  type FlightTracker,
  INITIAL_FLIGHT_TRACKER,
  updateFlightTracker,
} from "@/domain/currentFlight/flightTracker";
import { CURRENT_FLIGHT_TEXT } from "@/i18n/currentFlightText";
import type { RecordStorage } from "@/storage/recordStorage";
import { CURRENT_FLIGHT_KEY } from "@/storage/storageKeys";
import { connectFlightRecordWriter } from "@/store/flightRecordWriter";
import type { FlightTelemetryStore } from "@/store/flightTelemetryStore";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { LandedFlight } from "@/types/currentFlight";
import type { AppServices } from "@/types/services";
import type { ShowToast } from "@/types/toast";

/** Limits 60 Hz samples to about 10 updates a second, and passes every sample of a 10 Hz source. */
const MIN_UPDATE_INTERVAL_MS = 90;

interface Trackers {
  realTracker: FlightTracker;
  /** Null outside the demo. */
  demoTracker: FlightTracker | null;
}

export interface CurrentFlightState extends Trackers, AircraftStatus, DisplayedFlightStatus {
  isInBackground: boolean;
  /** Removes `flight` from `unloggedFlights`. A later, longer version of it stays. */
  confirmFlightLogged: (flight: LandedFlight) => void;
  /** Call before the sources stop and before they start again. */
  setIsInBackground: (isInBackground: boolean) => void;
}

export type CurrentFlightStore = StoreApi<CurrentFlightState>;

interface CurrentFlightOptions extends Pick<AppServices, "clock" | "createUuid"> {
  records: RecordStorage;
  preferences: PreferencesStore;
  flightTelemetry: FlightTelemetryStore;
  /** Returns the displayed bug, which is the demo's own in the demo. */
  getAltitudeBugFt: () => number | null;
  showToast: ShowToast;
  reportReadFailures: (recordNames: readonly string[]) => void;
}

export async function loadCurrentFlightStore({
  clock,
  createUuid,
  records,
  preferences,
  flightTelemetry,
  getAltitudeBugFt,
  showToast,
  reportReadFailures,
}: CurrentFlightOptions): Promise<CurrentFlightStore> {
  const { value: record, error } = await records.readRecord(CURRENT_FLIGHT_KEY, flightRecordSchema);
  reportReadFailures(error === null ? [] : [CURRENT_FLIGHT_TEXT.recordName]);

  let lastUpdate = { monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };

  function deriveState({ realTracker, demoTracker }: Trackers) {
    return {
      realTracker,
      demoTracker,
      ...deriveAircraftStatus(realTracker),
      ...deriveDisplayedStatus(demoTracker ?? realTracker, getAltitudeBugFt()),
    };
  }

  function setRealTracker(realTracker: FlightTracker) {
    store.setState(({ demoTracker }) => deriveState({ realTracker, demoTracker }));
  }

  /** The monotonic clock can pause in the background, so the wall clock counts there too. */
  function takeElapsedMs(isInBackground: boolean): number {
    const previous = lastUpdate;
    lastUpdate = { monotonicMs: clock.getMonotonicMs(), epochMs: clock.getEpochMs() };
    const wallClockMs = isInBackground ? lastUpdate.epochMs - previous.epochMs : 0;
    return Math.max(lastUpdate.monotonicMs - previous.monotonicMs, wallClockMs);
  }

  function updateTrackers() {
    const { realTracker, demoTracker, isInBackground } = store.getState();
    const elapsedMs = takeElapsedMs(isInBackground);
    const { demoMode, activeProfileId } = preferences.getState().settings;
    const { sample, readings } = flightTelemetry.getState();
    // At a demo switch, the telemetry can still hold a sample of the previous source.
    const isSampleCurrent = sample?.source === (demoMode ? "demo" : "device");

    function updateDisplayedTracker(tracker: FlightTracker) {
      return isInBackground
        ? applySensorGap(tracker, elapsedMs)
        : updateFlightTracker(tracker, {
            elapsedMs,
            observation: isSampleCurrent ? createObservation(readings) : EMPTY_OBSERVATION,
            altitudeBugFt: getAltitudeBugFt(),
            epochMs: lastUpdate.epochMs,
            profileId: activeProfileId,
            createFlightId: createUuid,
          });
    }

    store.setState(
      deriveState(
        demoMode
          ? {
              realTracker: applySensorGap(realTracker, elapsedMs),
              demoTracker: updateDisplayedTracker(demoTracker ?? INITIAL_FLIGHT_TRACKER),
            }
          : { realTracker: updateDisplayedTracker(realTracker), demoTracker: null }
      )
    );
  }

  const store = createStore<CurrentFlightState>(() => ({
    ...deriveState({
      realTracker: resumeFlightTracker(record, lastUpdate.epochMs),
      demoTracker: preferences.getState().settings.demoMode ? INITIAL_FLIGHT_TRACKER : null,
    }),
    isInBackground: false,
    confirmFlightLogged({ id, durationMs }) {
      const { realTracker } = store.getState();
      const unloggedFlights = realTracker.unloggedFlights.filter(
        (flight) => flight.id !== id || flight.durationMs !== durationMs
      );
      setRealTracker({ ...realTracker, unloggedFlights });
    },
    setIsInBackground(isInBackground) {
      if (isInBackground !== store.getState().isInBackground) {
        updateTrackers();
        store.setState({ isInBackground });
      }
    },
  }));

  flightTelemetry.subscribe(({ sample }, { sample: previousSample }) => {
    const isDue = clock.getMonotonicMs() - lastUpdate.monotonicMs >= MIN_UPDATE_INTERVAL_MS;
    if (isDue || sample?.source !== previousSample?.source) {
      updateTrackers();
    }
  });

  connectFlightRecordWriter({
    store,
    clock,
    records,
    initialRecord: record,
    getTrackerEpochMs: () => lastUpdate.epochMs,
    onLateRead(storedRecord) {
      const storedTracker = resumeFlightTracker(storedRecord, lastUpdate.epochMs);
      setRealTracker(mergeStoredTracker(store.getState().realTracker, storedTracker));
    },
    showToast,
  });

  return store;
}
