import { createStore, type StoreApi } from "zustand/vanilla";
import {
  convertCourseReference,
  createCourseOff,
  createCourseOn,
  getCourseMode,
} from "@/domain/guidance/courseState";
import { STORAGE_TEXT } from "@/i18n/storageText";
import { type CourseRecord, courseRecordSchema } from "@/storage/preferenceSchemas";
import type { RecordStorage } from "@/storage/recordStorage";
import { createRecordWriter } from "@/storage/recordWriter";
import { COURSE_KEY } from "@/storage/storageKeys";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { CourseMode, CourseState } from "@/types/guidance";
import type { TrackReference } from "@/types/settings";
import type { ShowToast, ToastMessage } from "@/types/toast";

const DEMO_COURSE_DEG = 10;

/** What the pilot has selected. The demo has its own selection, which stays in memory. */
interface GuidanceSelection {
  courseMode: CourseMode;
  /** Null unless `courseMode` is `course`. */
  courseDeg: number | null;
  /** Differs from the setting after a change, until a fix has supplied the variation. */
  courseReference: TrackReference;
  altitudeBugFt: number | null;
}

/** A change applies synchronously and stays in effect if its write fails. No promise rejects. */
export interface GuidanceState extends GuidanceSelection {
  /** Ignores a non-finite value. `reference` defaults to the setting. */
  setCourse: (courseDeg: number, reference?: TrackReference) => Promise<void>;
  turnCourseOff: () => Promise<void>;
  setHomeSelected: (isHomeSelected: boolean) => Promise<void>;
  /** Converts the course to the selected track reference, if it is not in that reference. */
  applyVariation: (variationDeg: number) => Promise<void>;
  setAltitudeBug: (altitudeBugFt: number | null) => Promise<void>;
}

export type GuidanceStore = StoreApi<GuidanceState>;

interface GuidanceStoreOptions {
  storedCourse: CourseRecord | null;
  preferences: PreferencesStore;
  records: RecordStorage;
  showToast: ShowToast;
}

export function createGuidanceStore({
  storedCourse,
  preferences,
  records,
  showToast,
}: GuidanceStoreOptions): GuidanceStore {
  const getSettings = () => preferences.getState().settings;
  // One object for all failures, so that a repeated failure does not reopen a visible toast.
  const failureToast: ToastMessage = { kind: "error", text: STORAGE_TEXT.writeFailures.course };
  let pilotCourse: CourseState = storedCourse
    ? { ...storedCourse, reference: storedCourse.reference ?? getSettings().trackReference }
    : createCourseOff(getSettings().trackReference);
  const changesSinceLaunch: Partial<CourseState> = {};
  let demo: { course: CourseState; altitudeBugFt: number | null } | null = null;

  const writeCourse = createRecordWriter({
    records,
    key: COURSE_KEY,
    schema: courseRecordSchema,
    getValue: () => pilotCourse,
    onLateRead(record) {
      pilotCourse = { ...pilotCourse, ...record, ...changesSinceLaunch };
      store.setState(deriveSelection());
    },
    onFailure: () => showToast(failureToast),
  });

  function getCourse(): CourseState {
    return demo?.course ?? pilotCourse;
  }

  function deriveSelection(): GuidanceSelection {
    const course = getCourse();
    const courseMode = getCourseMode(course);
    return {
      courseMode,
      courseDeg: courseMode === "course" ? course.courseDeg : null,
      courseReference: courseMode === "course" ? course.reference : getSettings().trackReference,
      altitudeBugFt: (demo ?? getSettings()).altitudeBugFt,
    };
  }

  function followDemoMode() {
    const { demoMode, trackReference } = getSettings();
    demo = demoMode
      ? (demo ?? { course: createCourseOn(DEMO_COURSE_DEG, trackReference), altitudeBugFt: null })
      : null;
  }

  async function updateCourse(patch: Partial<CourseState>) {
    if (demo === null) {
      Object.assign(changesSinceLaunch, patch);
      pilotCourse = { ...pilotCourse, ...patch };
      store.setState(deriveSelection());
      await writeCourse();
    } else {
      demo.course = { ...demo.course, ...patch };
      store.setState(deriveSelection());
    }
  }

  followDemoMode();
  const store = createStore<GuidanceState>(() => ({
    ...deriveSelection(),
    async setCourse(courseDeg, reference = getSettings().trackReference) {
      if (Number.isFinite(courseDeg)) {
        await updateCourse(createCourseOn(courseDeg, reference));
      }
    },
    turnCourseOff: () => updateCourse({ isOn: false, isHomeSelected: false }),
    setHomeSelected: (isHomeSelected) => updateCourse({ isHomeSelected }),
    async applyVariation(variationDeg) {
      const { trackReference } = getSettings();
      if (getCourse().isOn && getCourse().reference !== trackReference) {
        await updateCourse(convertCourseReference(getCourse(), trackReference, variationDeg));
      }
    },
    async setAltitudeBug(altitudeBugFt) {
      if (demo === null) {
        await preferences.getState().updateSettings({ altitudeBugFt });
      } else {
        demo.altitudeBugFt = altitudeBugFt;
        store.setState(deriveSelection());
      }
    },
  }));

  preferences.subscribe(
    ({ settings, isUnread }, { settings: previousSettings, isUnread: wasUnread }) => {
      // A stored course without a reference is in the stored setting, which a late read supplies.
      if (wasUnread && !isUnread && storedCourse?.reference === undefined) {
        pilotCourse = { ...pilotCourse, reference: settings.trackReference, ...changesSinceLaunch };
      }
      followDemoMode();
      store.setState(deriveSelection());
      // A stored course without a reference would load in the new one.
      if (settings.trackReference !== previousSettings.trackReference && pilotCourse.isOn) {
        writeCourse();
      }
    }
  );
  return store;
}
