import { STORAGE_TEXT } from "@/i18n/storageText";
import { createAircraftRepository } from "@/storage/aircraftRepository";
import {
  courseRecordSchema,
  parseSettings,
  settingsRecordSchema,
} from "@/storage/preferenceSchemas";
import { listUnreadableNames, readAircraft } from "@/storage/readAircraft";
import { createRecordStorage, type RecordStorage } from "@/storage/recordStorage";
import { COURSE_KEY, SETTINGS_KEY } from "@/storage/storageKeys";
import { type AircraftStore, createAircraftStore } from "@/store/aircraftStore";
import { createGuidanceStore, type GuidanceStore } from "@/store/guidanceStore";
import { createPreferencesStore, type PreferencesStore } from "@/store/preferencesStore";
import type { AppServices } from "@/types/services";
import type { ShowToast } from "@/types/toast";

interface PersistentStoreOptions extends Pick<AppServices, "storage" | "clock" | "createUuid"> {
  showToast: ShowToast;
}

interface PersistentStores {
  records: RecordStorage;
  preferences: PreferencesStore;
  guidance: GuidanceStore;
  aircraft: AircraftStore;
  /** Adds user-facing names of records that the launch could not read to the launch's toast. */
  reportReadFailures: (recordNames: readonly string[]) => void;
}

/** Reads every key once and reports the unreadable ones in one toast. Never rejects or writes. */
export async function loadPersistentStores({
  storage,
  clock,
  createUuid,
  showToast,
}: PersistentStoreOptions): Promise<PersistentStores> {
  const records = createRecordStorage(storage);
  const [settingsRead, courseRead, aircraftRead] = await Promise.all([
    records.readRecord(SETTINGS_KEY, settingsRecordSchema),
    records.readRecord(COURSE_KEY, courseRecordSchema),
    readAircraft(records),
  ]);

  const reportedNames: string[] = [];
  function reportReadFailures(recordNames: readonly string[]) {
    if (recordNames.length > 0) {
      reportedNames.push(...recordNames);
      showToast({ kind: "error", text: STORAGE_TEXT.formatReadFailure(reportedNames) });
    }
  }

  const { settings, invalidNames } = parseSettings(settingsRead.value);
  reportReadFailures(
    [
      settingsRead.error && STORAGE_TEXT.recordNames.settings,
      ...invalidNames.map((name) => STORAGE_TEXT.settingNames[name]),
      courseRead.error && STORAGE_TEXT.recordNames.course,
      ...listUnreadableNames(aircraftRead),
    ].filter((name) => name !== null)
  );

  const mayActiveProfileExist =
    aircraftRead.profilesError === "rejected" ||
    aircraftRead.aircraftList.some(({ profile }) => profile.id === settings.activeProfileId);
  const preferences = createPreferencesStore({
    initialSettings: mayActiveProfileExist ? settings : { ...settings, activeProfileId: null },
    records,
    showToast,
  });
  const guidance = createGuidanceStore({
    storedCourse: courseRead.value,
    preferences,
    records,
    showToast,
  });
  const aircraft = createAircraftStore({
    storedAircraft: aircraftRead,
    repository: createAircraftRepository(records),
    preferences,
    clock,
    createUuid,
    showToast,
  });
  return { records, preferences, guidance, aircraft, reportReadFailures };
}
