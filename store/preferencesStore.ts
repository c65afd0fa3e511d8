import { createStore, type StoreApi } from "zustand/vanilla";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { RecordStorage } from "@/storage/recordStorage";
import { COURSE_KEY, SETTINGS_KEY } from "@/storage/storageKeys";
import { coalesceTask, createTaskQueue } from "@/storage/taskQueue";
import type { AppSettings, CourseState } from "@/types/settings";
import type { ShowToast, ToastMessage } from "@/types/toast";
import { roundBearing } from "@/utils/angles";

/**
 * A change takes effect synchronously and stays in effect if its write fails, because the pilot may
 * be flying. The returned promise resolves after the write or its error toast, and never rejects.
 */
export interface PreferencesState extends CourseState {
  settings: AppSettings;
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
  const enqueueTask = createTaskQueue();

  /** Only the latest value is written, so a dial drag never builds a backlog of writes. */
  function createWriter(
    key: string,
    getValue: () => AppSettings | CourseState,
    failureText: string
  ) {
    // One object for all failures, so that a repeated failure does not reopen a visible toast.
    const failureToast: ToastMessage = { kind: "error", text: failureText };
    return coalesceTask(enqueueTask, () =>
      records.writeRecord(key, getValue()).catch(() => showToast(failureToast))
    );
  }

  return createStore<PreferencesState>((set, get) => {
    const { writeFailures } = STORAGE_TEXT;
    const writeSettings = createWriter(SETTINGS_KEY, () => get().settings, writeFailures.settings);
    const writeCourse = createWriter(
      COURSE_KEY,
      () => ({ courseDeg: get().courseDeg }),
      writeFailures.course
    );

    return {
      settings: initialSettings,
      courseDeg: initialCourseDeg,
      async updateSettings(patch) {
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
