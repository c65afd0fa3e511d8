import { createStore, type StoreApi } from "zustand/vanilla";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";
import { STORAGE_TEXT } from "@/i18n/storageText";
import {
  type AircraftRepository,
  hasUnreadRecord,
  type ProfileLists,
} from "@/storage/aircraftRepository";
import { createTaskQueue } from "@/storage/taskQueue";
import { copyAircraft } from "@/store/aircraftCopy";
import type { PreferencesStore } from "@/store/preferencesStore";
import type {
  Aircraft,
  LimitsInput,
  ProfileInput,
  StoredAircraft,
  TankInput,
  UnreadableProfile,
} from "@/types/aircraft";
import type { AppServices } from "@/types/services";
import type { ShowToast } from "@/types/toast";

type DeletionListener = (profileId: string) => Promise<unknown>;

/**
 * Operations run one at a time and never reject. Each resolves to true once the change is stored;
 * otherwise it shows an error toast, leaves `aircraftList` unchanged and resolves to false.
 */
export interface AircraftState extends StoredAircraft {
  /** Repeats the rejected reads of the settings and the aircraft. Fails if one is rejected again. */
  retryReads: () => Promise<boolean>;
  /** The new profile becomes active if no other is. */
  createProfile: (input: ProfileInput) => Promise<boolean>;
  updateProfile: (profileId: string, input: ProfileInput) => Promise<boolean>;
  duplicateProfile: (profileId: string) => Promise<boolean>;
  deleteProfile: (profileId: string) => Promise<boolean>;
  deleteUnreadableProfile: (profile: UnreadableProfile) => Promise<boolean>;
  saveLimits: (profileId: string, input: LimitsInput) => Promise<boolean>;
  saveTanks: (profileId: string, inputs: readonly TankInput[]) => Promise<boolean>;
  /**
   * Registers a store that keeps records per aircraft. `removeRecords` is called once a deletion is
   * committed, and `deleteProfile` waits for it. A rejection is ignored.
   */
  addDeletionListener: (removeRecords: DeletionListener) => void;
}

export type AircraftStore = StoreApi<AircraftState>;

interface AircraftStoreOptions extends Pick<AppServices, "clock" | "createUuid"> {
  storedAircraft: StoredAircraft;
  repository: AircraftRepository;
  preferences: PreferencesStore;
  showToast: ShowToast;
}

const { writeFailures, stillUnread } = STORAGE_TEXT;

/** A failed precondition of an operation. `message` is user-facing text. */
class PreconditionError extends Error {}

export function createAircraftStore({
  storedAircraft,
  repository,
  preferences,
  clock,
  createUuid,
  showToast,
}: AircraftStoreOptions): AircraftStore {
  const enqueueTask = createTaskQueue();
  const deletionListeners: DeletionListener[] = [];
  const { updateSettings } = preferences.getState();
  const getList = () => store.getState().aircraftList;
  const getActiveProfileId = () => preferences.getState().settings.activeProfileId;
  const isListed = (id: string | null) => getList().some(({ profile }) => profile.id === id);
  const getTimestamp = () => new Date(clock.getEpochMs()).toISOString();

  function defineOperation<Args extends unknown[]>(
    applyChange: (...args: Args) => Promise<void>,
    failureText: string
  ) {
    return async (...args: Args) => {
      try {
        await enqueueTask(() => applyChange(...args));
        return true;
      } catch (error) {
        const text = error instanceof PreconditionError ? error.message : failureText;
        showToast({ kind: "error", text });
        return false;
      }
    };
  }

  function getAircraft(profileId: string): Aircraft {
    const aircraft = getList().find(({ profile }) => profile.id === profileId);
    if (aircraft === undefined) {
      throw new PreconditionError(STORAGE_TEXT.profileMissing);
    }
    return aircraft;
  }

  function getPatchedList(profileId: string, patch: Partial<Aircraft>): Aircraft[] {
    const target = getAircraft(profileId);
    return getList().map((aircraft) => (aircraft === target ? { ...target, ...patch } : aircraft));
  }

  async function repeatRejectedReads() {
    store.setState(await repository.repeatRejectedReads(store.getState()));
  }

  /** An empty update reads an unread `settings` record. Returns false if it is still unread. */
  async function readSettings() {
    if (preferences.getState().isUnread) {
      await updateSettings({});
    }
    return !preferences.getState().isUnread;
  }

  async function retryReads() {
    await repeatRejectedReads();
    const { profilesError, aircraftList } = store.getState();
    const hasSettings = await readSettings();
    if (!hasSettings || profilesError === "rejected" || aircraftList.some(hasUnreadRecord)) {
      throw new PreconditionError(stillUnread.retry);
    }
  }

  /** Refuses a save over an unread record, because its input was not based on that record. */
  async function requireReadRecord(profileId: string, recordName: "limits" | "tanks") {
    if (getAircraft(profileId)[`${recordName}Error`] === "rejected") {
      await repeatRejectedReads();
      throw new PreconditionError(stillUnread[recordName]);
    }
  }

  async function commitProfiles(patch: Partial<ProfileLists>) {
    await repository.writeProfiles({ ...store.getState(), ...patch });
    store.setState(patch);
  }

  async function insertAircraft(aircraft: Aircraft, index: number) {
    if (getList().length >= MAX_PROFILE_COUNT) {
      throw new PreconditionError(STORAGE_TEXT.formatProfileLimit(MAX_PROFILE_COUNT));
    }
    const aircraftList = [...getList().slice(0, index), aircraft, ...getList().slice(index)];
    await repository.insertAircraft(aircraft, { ...store.getState(), aircraftList });
    store.setState({ aircraftList, profilesError: null });
  }

  async function createProfile(input: ProfileInput) {
    await repeatRejectedReads();
    if (store.getState().profilesError === "rejected") {
      throw new PreconditionError(stillUnread.profiles);
    }
    const timestamp = getTimestamp();
    const profile = { ...input, id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
    await insertAircraft({ profile, limits: null, tanks: [] }, getList().length);
    if ((await readSettings()) && !isListed(getActiveProfileId())) {
      await updateSettings({ activeProfileId: profile.id });
    }
  }

  async function updateProfile(profileId: string, input: ProfileInput) {
    const profile = { ...getAircraft(profileId).profile, ...input, updatedAt: getTimestamp() };
    await commitProfiles({ aircraftList: getPatchedList(profileId, { profile }) });
  }

  async function duplicateProfile(profileId: string) {
    await repeatRejectedReads();
    const original = getAircraft(profileId);
    if (hasUnreadRecord(original)) {
      throw new PreconditionError(stillUnread.duplicate);
    }
    const usedNames = getList().map(({ profile }) => profile.name);
    const copy = copyAircraft(original, { usedNames, timestamp: getTimestamp(), createUuid });
    await insertAircraft(copy, getList().indexOf(original) + 1);
  }

  async function removeAircraftRecords(profileId: string) {
    await repository.removeDependentRecords(profileId);
    await Promise.allSettled(deletionListeners.map((removeRecords) => removeRecords(profileId)));
    if (getActiveProfileId() === profileId) {
      await updateSettings({ activeProfileId: null });
    }
  }

  async function deleteProfile(profileId: string) {
    const target = getAircraft(profileId);
    await commitProfiles({ aircraftList: getList().filter((aircraft) => aircraft !== target) });
    await removeAircraftRecords(profileId);
  }

  async function deleteUnreadableProfile(target: UnreadableProfile) {
    const { unreadableProfiles } = store.getState();
    await commitProfiles({
      unreadableProfiles: unreadableProfiles.filter((profile) => profile !== target),
    });
    // The records under a repeated id belong to the listed aircraft.
    if (target.id !== null && !isListed(target.id)) {
      await removeAircraftRecords(target.id);
    }
  }

  async function saveLimits(profileId: string, input: LimitsInput) {
    const limits = { ...input, profileId };
    await requireReadRecord(profileId, "limits");
    const aircraftList = getPatchedList(profileId, { limits, limitsError: undefined });
    await repository.writeLimits(limits);
    store.setState({ aircraftList });
  }

  async function saveTanks(profileId: string, inputs: readonly TankInput[]) {
    const tanks = inputs.map(({ id, name, capacity }, order) => ({
      id: id ?? createUuid(),
      profileId,
      name,
      capacity,
      order,
    }));
    await requireReadRecord(profileId, "tanks");
    const aircraftList = getPatchedList(profileId, { tanks, tanksError: undefined });
    await repository.writeTanks(profileId, tanks);
    store.setState({ aircraftList });
  }

  const store: AircraftStore = createStore<AircraftState>(() => ({
    ...storedAircraft,
    retryReads: defineOperation(retryReads, stillUnread.retry),
    createProfile: defineOperation(createProfile, writeFailures.profile),
    updateProfile: defineOperation(updateProfile, writeFailures.profile),
    duplicateProfile: defineOperation(duplicateProfile, writeFailures.duplicate),
    deleteProfile: defineOperation(deleteProfile, writeFailures.delete),
    deleteUnreadableProfile: defineOperation(deleteUnreadableProfile, writeFailures.delete),
    saveLimits: defineOperation(saveLimits, writeFailures.limits),
    saveTanks: defineOperation(saveTanks, writeFailures.tanks),
    addDeletionListener: (removeRecords) => deletionListeners.push(removeRecords),
  }));
  return store;
}
