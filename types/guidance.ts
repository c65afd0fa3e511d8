import type { TrackReference } from "@/types/settings";

export type CourseMode = "off" | "course" | "home";

export interface CourseState {
  /** Integer from 0 to 359. It is retained while the course is off and while home is selected. */
  courseDeg: number;
  /** The reference of `courseDeg`. */
  reference: TrackReference;
  isOn: boolean;
  /** Overrides `isOn` until the take-off point is discarded. */
  isHomeSelected: boolean;
}
