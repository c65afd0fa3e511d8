import { randomUUID } from "node:crypto";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createStorageEntries } from "@/dev/storedData";
import { loadAppStores } from "@/store/appStores";
import { systemClock } from "@/utils/systemClock";

export const PROFILE_ID = "kitfox";
export const INDEX_KEY = "flightLog:kitfox";
export const PAGE_KEY = "flights:kitfox:2026";

export function createLogStorage(rawEntries = {}, storedData = {}) {
  return createMemoryStorage(createStorageEntries({ ...storedData, rawEntries }));
}

/** Returns accessors for the sample aircraft's log in `stores`. */
export function bindFlightLog(stores) {
  const getState = stores.flightLog.getState;
  const getLog = () => getState().logsByProfileId[PROFILE_ID];
  return {
    getState,
    getLog,
    getToastText: () => stores.toast.getState().message?.text,
    countUnloggedFlights: () => stores.currentFlight.getState().unloggedFlights.length,
    async readFlights() {
      await getState().openLog(PROFILE_ID);
      return getLog().list.flights;
    },
  };
}

/** Loads the stores without any source, and waits for their storage operations. Needs fake timers. */
export async function launchFlightLog(storage) {
  const stores = await loadAppStores({
    storage,
    clock: systemClock,
    lifecycle: createManualLifecycle(),
    createUuid: randomUUID,
    triggerHapticPulse: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { stores, ...bindFlightLog(stores) };
}
