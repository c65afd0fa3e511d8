import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { STORAGE_TEXT } from "@/i18n/storageText";
import { createAircraftRepository } from "@/storage/aircraftRepository";
import { appSettingsSchema, courseStateSchema } from "@/storage/preferenceSchemas";
import { createRecordStorage } from "@/storage/recordStorage";
import { COURSE_KEY, SETTINGS_KEY } from "@/storage/storageKeys";
import { type AircraftStore, createAircraftStore } from "@/store/aircraftStore";
import { createPreferencesStore, type PreferencesStore } from "@/store/preferencesStore";
import type { AppServices } from "@/types/services";
import type { ShowToast } from "@/types/toast";

const DEFAULT_COURSE_DEG = 0;

interface PersistentStoreOptions extends Pick<AppServices, "storage" | "clock" | "createUuid"> {
  showToast: ShowToast;
}

/** Reads every key once and reports the unreadable ones in one toast. Never rejects or writes. */
export async function loadPersistentStores({
  storage,
  clock,
  createUuid,
  showToast,
}: PersistentStoreOptions): Promise<{ preferences: PreferencesStore; aircraft: AircraftStore }> {
  const records = createRecordStorage(storage);
  const repository = createAircraftRepository(records);
  const [settingsRead, courseRead, aircraftRead] = await Promise.all([
    records.readRecord(SETTINGS_KEY, appSettingsSchema),
    records.readRecord(COURSE_KEY, courseStateSchema),
    repository.loadAircraft(),
  ]);

  const unreadableNames = [
    settingsRead.error && STORAGE_TEXT.recordNames.settings,
    courseRead.error && STORAGE_TEXT.recordNames.course,
    ...aircraftRead.unreadableNames,
  ].filter((name) => name !== null);
  if (unreadableNames.length > 0) {
    showToast({ kind: "error", text: STORAGE_TEXT.formatReadFailure(unreadableNames) });
  }

  const settings = settingsRead.value ?? DEFAULT_SETTINGS;
  const isActiveProfileKnown = aircraftRead.aircraftList.some(
    ({ profile }) => profile.id === settings.activeProfileId
  );
  const preferences = createPreferencesStore({
    initialSettings: isActiveProfileKnown ? settings : { ...settings, activeProfileId: null },
    initialCourseDeg: courseRead.value?.courseDeg ?? DEFAULT_COURSE_DEG,
    records,
    showToast,
  });
  const aircraft = createAircraftStore({
    initialList: aircraftRead.aircraftList,
    repository,
    preferences,
    clock,
    createUuid,
    showToast,
  });
  return { preferences, aircraft };
}
