import { createStore, type StoreApi } from "zustand/vanilla";
import { STORAGE_TEXT } from "@/i18n/storageText";
import {
  courseStateSchema,
  parseSettings,
  settingsRecordSchema,
} from "@/storage/preferenceSchemas";
import type { RecordStorage } from "@/storage/recordStorage";
import { createRecordWriter } from "@/storage/recordWriter";
import { COURSE_KEY, SETTINGS_KEY } from "@/storage/storageKeys";
import type { AppSettings, CourseState } from "@/types/settings";
import type { ShowToast, ToastMessage } from "@/types/toast";
import { roundBearing } from "@/utils/angles";

/**
 * A change takes effect synchronously and stays in effect if its write fails, because the pilot may
 * be flying. The returned promise resolves after the write or its error toast, and never rejects.
 */
export interface PreferencesState extends CourseState {
  settings: AppSettings;
  /** True while `settings` holds defaults in place of a record whose read was rejected. */
  isUnread: boolean;
  /** Reads an unread record first, and applies the changes made since the launch to it. */
  updateSettings: (patch: Partial<AppSettings>) => Promise<void>;
  /** Rounds and wraps `courseDeg` to 0–359. Ignores a non-finite value. */
  setCourse: (courseDeg: number) => Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

interface PreferencesStoreOptions {
  initialSettings: AppSettings;
  initialCourseDeg: number;
  records: RecordStorage;
  showToast: ShowToast;
}

export function createPreferencesStore({
  initialSettings,
  initialCourseDeg,
  records,
  showToast,
}: PreferencesStoreOptions): PreferencesStore {
  const { writeFailures } = STORAGE_TEXT;
  // One object for all failures, so that a repeated failure does not reopen a visible toast.
  const writeFailureToast: ToastMessage = { kind: "error", text: writeFailures.settings };
  const unreadToast: ToastMessage = { kind: "error", text: STORAGE_TEXT.stillUnread.settings };
  const courseFailureToast: ToastMessage = { kind: "error", text: writeFailures.course };

  return createStore<PreferencesState>((set, get) => {
    const changesSinceLaunch: Partial<AppSettings> = {};

    const writeSettings = createRecordWriter({
      records,
      key: SETTINGS_KEY,
      schema: settingsRecordSchema,
      getValue: () => ({ ...get().settings }),
      onLateRead(record) {
        const { settings, invalidNames } = parseSettings(record);
        set({ settings: { ...settings, ...changesSinceLaunch }, isUnread: false });
        const recordNames = invalidNames.map((name) => STORAGE_TEXT.settingNames[name]);
        if (recordNames.length > 0) {
          showToast({ kind: "error", text: STORAGE_TEXT.formatReadFailure(recordNames) });
        } else if (record !== null) {
          showToast({ kind: "info", text: STORAGE_TEXT.settingsRecovered });
        }
      },
      onFailure: () => showToast(get().isUnread ? unreadToast : writeFailureToast),
    });

    const writeCourse = createRecordWriter({
      records,
      key: COURSE_KEY,
      schema: courseStateSchema,
      getValue: () => ({ courseDeg: get().courseDeg }),
      // The course that the pilot has just set supersedes the stored one.
      onLateRead: () => undefined,
      onFailure: () => showToast(courseFailureToast),
    });

    return {
      settings: initialSettings,
      isUnread: records.isUnread(SETTINGS_KEY),
      courseDeg: initialCourseDeg,
      async updateSettings(patch) {
        Object.assign(changesSinceLaunch, patch);
        set({ settings: { ...get().settings, ...patch } });
        await writeSettings();
      },
      async setCourse(courseDeg) {
        if (Number.isFinite(courseDeg)) {
          set({ courseDeg: roundBearing(courseDeg) });
          await writeCourse();
        }
      },
    };
  });
}
