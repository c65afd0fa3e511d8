import { createStore, type StoreApi } from "zustand/vanilla";
import type { AircraftActivity } from "@/domain/fuel/fuelBurn";
import type { FuelEntry } from "@/domain/fuel/fuelEntry";
import { confirmEstimate, type FuelEstimate } from "@/domain/fuel/fuelEstimate";
import { type FuelSummary, summarizeFuel } from "@/domain/fuel/fuelSummary";
import { switchFeedingTank, undoTankSwitch } from "@/domain/fuel/tankLevels";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { RecordStorage } from "@/storage/recordStorage";
import type { AircraftStore } from "@/store/aircraftStore";
import type { CurrentFlightState, CurrentFlightStore } from "@/store/currentFlightStore";
import type { EngineTelemetryStore } from "@/store/engineTelemetryStore";
import { createFuelTracker, type FuelTracker, type FuelTrackerInputs } from "@/store/fuelTracker";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { Aircraft } from "@/types/aircraft";
import type { AppServices } from "@/types/services";
import type { ReadError } from "@/types/storage";
import type { Unsubscribe } from "@/types/subscription";
import type { ShowToast } from "@/types/toast";

const UPDATE_INTERVAL_MS = 1000;

export interface FuelState {
  /** The aircraft that burns fuel: in flight the one that took off, otherwise the active one. */
  aircraft: Aircraft | null;
  /** Null until fuel is set, in the demo, and while measured tank levels arrive. */
  summary: FuelSummary | null;
  /** Also null in the demo, and while measured tank levels arrive. */
  readError: ReadError | null;
  getEstimate: (profileId: string) => FuelEstimate | null;
  /** From the first taxi movement to the landing. Null unless all of that time was counted. */
  getFuelUsedL: (flightId: string) => number | null;
  /** Resolves to false, after a toast, if the write failed; the estimate is then unchanged. */
  setFuel: (profileId: string, entry: FuelEntry) => Promise<boolean>;
  confirmFuel: () => void;
  /** Returns the function that undoes the switch, until the next switch or entry. */
  switchTank: (tankId: string) => () => void;
  retryRead: () => Promise<void>;
  /** Updates the estimates until the returned function is called. */
  startUpdates: () => Unsubscribe;
}

export type FuelStore = StoreApi<FuelState>;

interface FuelStoreOptions extends Pick<AppServices, "clock" | "lifecycle"> {
  records: RecordStorage;
  preferences: PreferencesStore;
  aircraft: AircraftStore;
  currentFlight: CurrentFlightStore;
  engineTelemetry: EngineTelemetryStore;
  showToast: ShowToast;
  reportReadFailures: (recordNames: readonly string[]) => void;
}

function selectMotion(state: CurrentFlightState): AircraftActivity["motion"] {
  const { flightPhase, isKnownOnGround, isMoving, isLandingProbable } = state;
  // A gap that starts now ends the flight at this time, so it must not burn as flight time.
  if (isLandingProbable) {
    return "unknown";
  }
  if (flightPhase === "parked") {
    return isKnownOnGround ? "parked" : "unknown";
  }
  return isKnownOnGround || isMoving ? flightPhase : "unknown";
}

/** Reads every aircraft's estimate. Never rejects. */
export async function loadFuelStore(options: FuelStoreOptions): Promise<FuelStore> {
  const { clock, lifecycle, records, preferences, currentFlight, engineTelemetry, showToast } =
    options;
  const trackers = new Map<string, FuelTracker>();
  let hasReportedWriteFailure = false;
  let undoableEstimate: FuelEstimate | null = null;

  const getSettings = () => preferences.getState().settings;
  const getAircraftList = () => options.aircraft.getState().aircraftList;
  const findAircraft = (profileId?: string | null) =>
    getAircraftList().find(({ profile }) => profile.id === profileId);
  const findFuelAircraft = () =>
    findAircraft(currentFlight.getState().flight?.profileId) ??
    findAircraft(getSettings().activeProfileId);
  const findFuelTracker = () => trackers.get(findFuelAircraft()?.profile.id ?? "");

  function getTrackerInputs(profileId: string): FuelTrackerInputs {
    const flightState = currentFlight.getState();
    const { flight, lastLanding } = flightState;
    const isFuelAircraft = profileId === findFuelAircraft()?.profile.id;
    const ownFlight = flight && {
      id: flight.id,
      isTakeoffObserved: flight.isTakeoffObserved && flight.profileId === profileId,
    };
    return {
      activity: {
        motion: isFuelAircraft ? selectMotion(flightState) : "parked",
        flight: isFuelAircraft ? ownFlight : null,
        landedFlightId: lastLanding?.isLandingObserved ? lastLanding.id : null,
      },
      tanks: findAircraft(profileId)?.tanks ?? [],
      unit: getSettings().volumeUnit,
    };
  }

  function reportWriteFailure() {
    if (!hasReportedWriteFailure) {
      hasReportedWriteFailure = true;
      showToast({ kind: "error", text: FUEL_TEXT.storage.updateFailure });
    }
  }

  function publishState() {
    const { demoMode, volumeUnit } = getSettings();
    const isReplaced = demoMode || engineTelemetry.getState().hasTankLevels;
    const tracker = isReplaced ? undefined : findFuelTracker();
    const estimate = tracker?.getEstimate() ?? null;
    const summary = estimate && summarizeFuel(estimate, volumeUnit);
    const previous = store.getState();
    const isSummaryEqual = JSON.stringify(summary) === JSON.stringify(previous.summary);
    const aircraft = findFuelAircraft() ?? null;
    const readError = tracker?.getReadError() ?? null;
    if (!isSummaryEqual || aircraft !== previous.aircraft || readError !== previous.readError) {
      store.setState({ aircraft, readError, summary: isSummaryEqual ? previous.summary : summary });
    }
  }

  function updateEstimates() {
    for (const tracker of trackers.values()) {
      tracker.updateEstimate();
    }
    publishState();
  }

  async function addTracker({ id: profileId, name }: Aircraft["profile"]) {
    const tracker = createFuelTracker({
      profileId,
      records,
      clock,
      lifecycle,
      getInputs: () => getTrackerInputs(profileId),
      onWriteFailure: reportWriteFailure,
    });
    trackers.set(profileId, tracker);
    await tracker.loadEstimate();
    return tracker.getReadError() === null ? [] : [FUEL_TEXT.storage.formatRecordName(name)];
  }

  async function loadMissingTrackers() {
    const newAircraft = getAircraftList().filter(({ profile }) => !trackers.has(profile.id));
    const unreadNames = await Promise.all(newAircraft.map(({ profile }) => addTracker(profile)));
    updateEstimates();
    return unreadNames.flat();
  }

  async function setFuel(profileId: string, entry: FuelEntry) {
    try {
      await trackers.get(profileId)?.saveEntry(entry);
    } catch {
      showToast({ kind: "error", text: FUEL_TEXT.storage.entryFailure });
      return false;
    }
    undoableEstimate = null;
    hasReportedWriteFailure = false;
    publishState();
    return true;
  }

  function changeEstimate(
    tracker: FuelTracker | undefined,
    applyChange: (estimate: FuelEstimate) => FuelEstimate
  ) {
    hasReportedWriteFailure = false;
    tracker?.changeEstimate(applyChange);
    publishState();
  }

  function switchTank(tankId: string) {
    const tracker = findFuelTracker();
    changeEstimate(tracker, (estimate) => {
      undoableEstimate = estimate;
      return switchFeedingTank(estimate, tankId);
    });
    const beforeSwitch = undoableEstimate;
    return () => {
      if (beforeSwitch !== null && beforeSwitch === undoableEstimate) {
        undoableEstimate = null;
        changeEstimate(tracker, (estimate) => undoTankSwitch(estimate, beforeSwitch));
      }
    };
  }

  function startUpdates() {
    const intervalId = setInterval(updateEstimates, UPDATE_INTERVAL_MS);
    const subscriptions = [
      () => clearInterval(intervalId),
      lifecycle.subscribe(updateEstimates),
      preferences.subscribe(updateEstimates),
      options.aircraft.subscribe(() => {
        loadMissingTrackers();
        updateEstimates();
      }),
      currentFlight.subscribe((state, previous) => {
        if (selectMotion(state) !== selectMotion(previous)) {
          updateEstimates();
        }
      }),
      engineTelemetry.subscribe(({ hasTankLevels }, previous) => {
        if (hasTankLevels !== previous.hasTankLevels) {
          publishState();
        }
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) {
        unsubscribe();
      }
    };
  }

  const store: FuelStore = createStore<FuelState>(() => ({
    aircraft: null,
    summary: null,
    readError: null,
    getEstimate: (profileId) => trackers.get(profileId)?.getEstimate() ?? null,
    getFuelUsedL: (flightId) =>
      [...trackers.values()]
        .map((tracker) => tracker.getEstimate()?.flight)
        .find((flight) => flight?.id === flightId)?.usedL ?? null,
    setFuel,
    confirmFuel: () => changeEstimate(findFuelTracker(), confirmEstimate),
    switchTank,
    async retryRead() {
      await findFuelTracker()?.loadEstimate();
      publishState();
    },
    startUpdates,
  }));

  options.aircraft.getState().addDeletionListener(async (profileId) => {
    const tracker = trackers.get(profileId);
    trackers.delete(profileId);
    await tracker?.removeEstimate();
  });
  options.reportReadFailures(await loadMissingTrackers());
  return store;
}
