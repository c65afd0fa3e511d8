import type { CourseMode, CourseState } from "@/types/guidance";
import type { TrackReference } from "@/types/settings";
import { roundBearing } from "@/utils/angles";

export function createCourseOff(reference: TrackReference): CourseState {
  return { courseDeg: 0, reference, isOn: false, isHomeSelected: false };
}

/** Rounds and wraps `courseDeg` to 0–359. */
export function createCourseOn(courseDeg: number, reference: TrackReference): CourseState {
  return { courseDeg: roundBearing(courseDeg), reference, isOn: true, isHomeSelected: false };
}

export function getCourseMode({ isOn, isHomeSelected }: CourseState): CourseMode {
  if (isHomeSelected) {
    return "home";
  }
  return isOn ? "course" : "off";
}

/** Returns the same direction over the ground in `reference`. `variationDeg` is east positive. */
export function convertCourseReference(
  course: CourseState,
  reference: TrackReference,
  variationDeg: number
): CourseState {
  if (course.reference === reference) {
    return course;
  }
  const offsetDeg = Math.round(variationDeg) * (reference === "true" ? 1 : -1);
  return { ...course, courseDeg: roundBearing(course.courseDeg + offsetDeg), reference };
}
