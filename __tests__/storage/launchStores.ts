import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createStorageEntries } from "@/dev/storedData";
import { loadPersistentStores } from "@/store/persistentStores";

export const LAUNCH_TIME = "2027-06-01T12:00:00.000Z";

export const PROFILE_INPUT = {
  name: "Sling 2",
  registration: "ZU-SLG",
  cylinderCount: 4,
  vs0: 42,
  vs1: 46,
  vfe: 85,
  vno: 110,
  vne: 135,
};

export function createStorage(storedData = {}) {
  return createMemoryStorage(createStorageEntries(storedData));
}

/** Loads the persistent stores from `storage`, as a launch of the app does. */
export async function launchStores(storage = createStorage()) {
  const toasts = [];
  const { preferences, guidance, aircraft } = await loadPersistentStores({
    storage,
    clock: { getEpochMs: () => Date.parse(LAUNCH_TIME), getMonotonicMs: () => 0 },
    createUuid: randomUUID,
    showToast: (toast) => toasts.push(toast),
  });
  const { settings, ...preferenceActions } = preferences.getState();
  const { aircraftList, ...aircraftActions } = aircraft.getState();
  return {
    ...preferenceActions,
    ...aircraftActions,
    guidance,
    setCourse: guidance.getState().setCourse,
    storage,
    toasts,
    getSettings: () => preferences.getState().settings,
    getCourse: () => guidance.getState().courseDeg,
    getAircraftList: () => aircraft.getState().aircraftList,
    getAircraftState: aircraft.getState,
    getNames: () => aircraft.getState().aircraftList.map(({ profile }) => profile.name),
  };
}

export function matchErrorToast(text) {
  return { kind: "error", text: expect.stringContaining(text) };
}
