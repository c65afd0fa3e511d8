import { createStore, type StoreApi } from "zustand/vanilla";
import { MAX_PROFILE_COUNT } from "@/domain/aircraft/sizeLimits";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { AircraftRepository } from "@/storage/aircraftRepository";
import { createTaskQueue } from "@/storage/taskQueue";
import { copyAircraft } from "@/store/aircraftCopy";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { Aircraft, LimitsInput, ProfileInput, TankInput } from "@/types/aircraft";
import type { AppServices } from "@/types/services";
import type { ShowToast } from "@/types/toast";

type DeletionListener = (profileId: string) => Promise<unknown>;

/**
 * Operations run one at a time and never reject. Each resolves to true once the change is stored;
 * otherwise it shows an error toast, leaves `aircraftList` unchanged and resolves to false.
 */
export interface AircraftState {
  aircraftList: readonly Aircraft[];
  /** The new profile becomes active if no other is. */
  createProfile: (input: ProfileInput) => Promise<boolean>;
  updateProfile: (profileId: string, input: ProfileInput) => Promise<boolean>;
  duplicateProfile: (profileId: string) => Promise<boolean>;
  deleteProfile: (profileId: string) => Promise<boolean>;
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
  initialList: readonly Aircraft[];
  repository: AircraftRepository;
  preferences: PreferencesStore;
  showToast: ShowToast;
}

/** A failed precondition of an operation. `message` is user-facing text. */
class PreconditionError extends Error {}

export function createAircraftStore({
  initialList,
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

  /** Repeats a read that was rejected at launch, so that a save cannot replace intact profiles. */
  async function recoverUnreadProfiles() {
    const { aircraftList, isProfilesReadRejected } = await repository.loadAircraft();
    if (isProfilesReadRejected) {
      throw new PreconditionError(STORAGE_TEXT.profilesStillUnreadable);
    }
    store.setState({ aircraftList });
  }

  async function insertAircraft(aircraft: Aircraft, index: number) {
    if (getList().length >= MAX_PROFILE_COUNT) {
      throw new PreconditionError(STORAGE_TEXT.formatProfileLimit(MAX_PROFILE_COUNT));
    }
    const aircraftList = [...getList().slice(0, index), aircraft, ...getList().slice(index)];
    await repository.insertAircraft(aircraft, aircraftList);
    store.setState({ aircraftList });
  }

  async function createProfile(input: ProfileInput) {
    if (repository.needsLoad()) {
      await recoverUnreadProfiles();
    }
    const timestamp = getTimestamp();
    const profile = { ...input, id: createUuid(), createdAt: timestamp, updatedAt: timestamp };
    await insertAircraft({ profile, limits: null, tanks: [] }, getList().length);
    if (getActiveProfileId() === null) {
      await updateSettings({ activeProfileId: profile.id });
    }
  }

  async function updateProfile(profileId: string, input: ProfileInput) {
    const profile = { ...getAircraft(profileId).profile, ...input, updatedAt: getTimestamp() };
    const aircraftList = getPatchedList(profileId, { profile });
    await repository.writeProfiles(aircraftList);
    store.setState({ aircraftList });
  }

  async function duplicateProfile(profileId: string) {
    const original = getAircraft(profileId);
    const usedNames = getList().map(({ profile }) => profile.name);
    const copy = copyAircraft(original, { usedNames, timestamp: getTimestamp(), createUuid });
    await insertAircraft(copy, getList().indexOf(original) + 1);
  }

  async function deleteProfile(profileId: string) {
    const target = getAircraft(profileId);
    const aircraftList = getList().filter((aircraft) => aircraft !== target);
    await repository.removeAircraft(profileId, aircraftList);
    store.setState({ aircraftList });
    await Promise.allSettled(deletionListeners.map((removeRecords) => removeRecords(profileId)));
    if (getActiveProfileId() === profileId) {
      await updateSettings({ activeProfileId: null });
    }
  }

  async function saveLimits(profileId: string, input: LimitsInput) {
    const limits = { ...input, profileId };
    const aircraftList = getPatchedList(profileId, { limits });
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
    const aircraftList = getPatchedList(profileId, { tanks });
    await repository.writeTanks(profileId, tanks);
    store.setState({ aircraftList });
  }

  const { writeFailures } = STORAGE_TEXT;
  const store: AircraftStore = createStore<AircraftState>(() => ({
    aircraftList: initialList,
    createProfile: defineOperation(createProfile, writeFailures.profile),
    updateProfile: defineOperation(updateProfile, writeFailures.profile),
    duplicateProfile: defineOperation(duplicateProfile, writeFailures.duplicate),
    deleteProfile: defineOperation(deleteProfile, writeFailures.delete),
    saveLimits: defineOperation(saveLimits, writeFailures.limits),
    saveTanks: defineOperation(saveTanks, writeFailures.tanks),
    addDeletionListener: (removeRecords) => deletionListeners.push(removeRecords),
  }));
  return store;
}
