import { createStore, type StoreApi } from "zustand/vanilla";
import { STORAGE_TEXT } from "@/i18n/storageText";
import { parseSettings, settingsRecordSchema } from "@/storage/preferenceSchemas";
import type { RecordStorage } from "@/storage/recordStorage";
import { createRecordWriter } from "@/storage/recordWriter";
import { SETTINGS_KEY } from "@/storage/storageKeys";
import type { AppSettings } from "@/types/settings";
import type { ShowToast, ToastMessage } from "@/types/toast";

/**
 * A change takes effect synchronously and stays in effect if its write fails, because the pilot may
 * be flying. The returned promise resolves after the write or its error toast, and never rejects.
 */
export interface PreferencesState {
  settings: AppSettings;
  /** True while `settings` holds defaults in place of a record whose read was rejected. */
  isUnread: boolean;
  /** Reads an unread record first, and applies the changes made since the launch to it. */
  updateSettings: (patch: Partial<AppSettings>) => Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

interface PreferencesStoreOptions {
  initialSettings: AppSettings;
  records: RecordStorage;
  showToast: ShowToast;
}

export function createPreferencesStore({
  initialSettings,
  records,
  showToast,
}: PreferencesStoreOptions): PreferencesStore {
  const { writeFailures } = STORAGE_TEXT;
  // One object for all failures, so that a repeated failure does not reopen a visible toast.
  const writeFailureToast: ToastMessage = { kind: "error", text: writeFailures.settings };
  const unreadToast: ToastMessage = { kind: "error", text: STORAGE_TEXT.stillUnread.settings };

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

    return {
      settings: initialSettings,
      isUnread: records.isUnread(SETTINGS_KEY),
      async updateSettings(patch) {
        Object.assign(changesSinceLaunch, patch);
        set({ settings: { ...get().settings, ...patch } });
        await writeSettings();
      },
    };
  });
}
