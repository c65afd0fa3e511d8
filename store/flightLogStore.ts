import { createStore, type StoreApi } from "zustand/vanilla";
import {
  correctDuration,
  createLoggedFlight,
  type FlightPage,
  getPageYear,
  MAX_FLIGHT_COUNT,
  removeFlight,
  upsertFlight,
} from "@/domain/flightLog/flightLogRecords";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import { createFlightLogRepository } from "@/storage/flightLogRepository";
import type { RecordStorage } from "@/storage/recordStorage";
import { createTaskQueue } from "@/storage/taskQueue";
import type { AircraftStore } from "@/store/aircraftStore";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { LandedFlight } from "@/types/currentFlight";
import type { AircraftFlightLog, HourSettings, LoggedFlight } from "@/types/flightLog";
import type { ShowToast } from "@/types/toast";

/** The reason that landed flights remain in the current flight's `unloggedFlights`. */
type BlockingCause = "logFull" | "storageFailure";

/** Operations run one at a time and never reject. A change resolves to false after an error toast. */
export interface FlightLogState {
  logsByProfileId: Record<string, AircraftFlightLog>;
  blockingCause: BlockingCause | null;
  /** Reads the aircraft's flights and retries the blocked ones. Resolves to false if a read failed. */
  openLog: (profileId: string) => Promise<boolean>;
  deleteFlight: (profileId: string, flight: LoggedFlight) => Promise<boolean>;
  saveDuration: (profileId: string, flight: LoggedFlight, durationMin: number) => Promise<boolean>;
  saveHourSettings: (profileId: string, settings: HourSettings) => Promise<boolean>;
  deleteDamagedYear: (profileId: string, year: number) => Promise<boolean>;
}

export type FlightLogStore = StoreApi<FlightLogState>;

interface FlightLogOptions {
  records: RecordStorage;
  aircraft: AircraftStore;
  currentFlight: CurrentFlightStore;
  getActiveProfileId: () => string | null;
  getFuelUsedL: (flightId: string) => number | null;
  showToast: ShowToast;
  reportReadFailures: (recordNames: readonly string[]) => void;
}

class LogFullError extends Error {}

/** Returns the number of flights of all aircraft, which `MAX_FLIGHT_COUNT` limits. */
export function countAllFlights({ logsByProfileId }: FlightLogState): number {
  return Object.values(logsByProfileId).reduce(
    (count, { summary }) => count + (summary?.flightCount ?? 0),
    0
  );
}

/** Reads each aircraft's totals, but no flights, and then logs the flights that have landed. */
export async function loadFlightLogStore(options: FlightLogOptions): Promise<FlightLogStore> {
  const { records, aircraft, currentFlight, getFuelUsedL, showToast, reportReadFailures } = options;
  const repository = createFlightLogRepository(records);
  const enqueueTask = createTaskQueue();
  const getLog = (profileId: string) => store.getState().logsByProfileId[profileId];
  const listProfileIds = () => aircraft.getState().aircraftList.map(({ profile }) => profile.id);

  async function readLog(profileId: string, includesList = Boolean(getLog(profileId)?.list)) {
    const summary = await repository.readSummary(profileId).catch(() => null);
    const list = includesList
      ? await repository.readList(profileId).catch(() => "rejected" as const)
      : null;
    store.setState(({ logsByProfileId }) => ({
      logsByProfileId: { ...logsByProfileId, [profileId]: { summary, list } },
    }));
  }

  async function readNewLogs() {
    await Promise.all(listProfileIds().flatMap((id) => (getLog(id) ? [] : readLog(id))));
  }

  /** False while the profile could be in a record that was not read. */
  function isProfileDeleted(profileId: string): boolean {
    const { profilesError, unreadableProfiles } = aircraft.getState();
    const knownIds = [...listProfileIds(), ...unreadableProfiles.map(({ id }) => id)];
    return profilesError === null && !knownIds.includes(profileId);
  }

  function addFlight(page: FlightPage, flight: LoggedFlight): FlightPage {
    const nextPage = upsertFlight(page, flight);
    const isAdded = nextPage.flights.length > page.flights.length;
    if (isAdded && countAllFlights(store.getState()) >= MAX_FLIGHT_COUNT) {
      throw new LogFullError(`flightCount has reached ${MAX_FLIGHT_COUNT}`);
    }
    return nextPage;
  }

  /** Confirms `landedFlight` only after its page is stored. Returns the cause if that failed. */
  async function logFlight(landedFlight: LandedFlight): Promise<BlockingCause | null> {
    const profileId = landedFlight.profileId ?? options.getActiveProfileId();
    if (profileId === null) {
      showToast({ kind: "info", text: TEXT.noAircraftToast });
    } else if (!isProfileDeleted(profileId)) {
      const flight = createLoggedFlight(landedFlight, getFuelUsedL(landedFlight.id));
      try {
        await repository.updatePage(profileId, getPageYear(flight), (page) =>
          addFlight(page, flight)
        );
      } catch (error) {
        return error instanceof LogFullError ? "logFull" : "storageFailure";
      }
      await readLog(profileId);
    }
    currentFlight.getState().confirmFlightLogged(landedFlight);
    return null;
  }

  /** Each flight is a task of its own, which is skipped if an earlier task has confirmed it. */
  async function logLandedFlights() {
    const causes = await Promise.all(
      currentFlight
        .getState()
        .unloggedFlights.map((flight) =>
          enqueueTask(async () =>
            currentFlight.getState().unloggedFlights.includes(flight)
              ? await logFlight(flight)
              : null
          )
        )
    );
    store.setState({ blockingCause: causes.find((cause) => cause !== null) ?? null });
  }

  async function changeLog(
    profileId: string,
    writeChange: () => Promise<void>,
    failureText: string
  ) {
    try {
      await enqueueTask(async () => {
        await writeChange();
        await readLog(profileId);
      });
    } catch {
      showToast({ kind: "error", text: failureText });
      return false;
    }
    await logLandedFlights();
    return true;
  }

  function changeFlight(
    profileId: string,
    flight: LoggedFlight,
    getNextPage: (page: FlightPage) => FlightPage,
    failureText: string
  ) {
    const writePage = () => repository.updatePage(profileId, getPageYear(flight), getNextPage);
    return changeLog(profileId, writePage, failureText);
  }

  const { failures } = TEXT;
  const store: FlightLogStore = createStore<FlightLogState>(() => ({
    logsByProfileId: {},
    blockingCause: null,
    async openLog(profileId) {
      await enqueueTask(() => readLog(profileId, true));
      await logLandedFlights();
      return getLog(profileId)?.list !== "rejected";
    },
    deleteFlight: (profileId, flight) =>
      changeFlight(profileId, flight, (page) => removeFlight(page, flight), failures.delete),
    saveDuration: (profileId, flight, durationMin) =>
      changeFlight(
        profileId,
        flight,
        (page) => correctDuration(page, flight.id, durationMin),
        failures.duration
      ),
    saveHourSettings: (profileId, settings) =>
      changeLog(profileId, () => repository.writeHourSettings(profileId, settings), failures.hours),
    deleteDamagedYear: (profileId, year) =>
      changeLog(profileId, () => repository.clearPage(profileId, year), failures.deleteDamaged),
  }));

  await readNewLogs();
  const hasUnreadLog = listProfileIds().some((profileId) => getLog(profileId)?.summary === null);
  reportReadFailures(hasUnreadLog ? [TEXT.recordName] : []);

  store.subscribe(({ blockingCause }, previous) => {
    if (blockingCause !== null && blockingCause !== previous.blockingCause) {
      showToast({ kind: "error", text: TEXT.blockedToasts[blockingCause] });
    }
  });
  aircraft.subscribe(() => enqueueTask(readNewLogs));
  aircraft.getState().addDeletionListener(async (profileId) => {
    await enqueueTask(() => {
      store.setState(({ logsByProfileId: { [profileId]: _deletedLog, ...logsByProfileId } }) => ({
        logsByProfileId,
      }));
      return repository.removeLog(profileId);
    });
    await logLandedFlights();
  });
  currentFlight.subscribe(({ unloggedFlights }, { unloggedFlights: previousFlights }) => {
    if (
      unloggedFlights !== previousFlights &&
      unloggedFlights.some((flight) => !previousFlights.includes(flight))
    ) {
      logLandedFlights();
    }
  });
  logLandedFlights();
  return store;
}
