import type { FlightReadings } from "@/domain/flight/flightReadings";
import { calculateCourseDeviation } from "@/domain/flight/guidance";
import { calculateTimeToHomeS, type HomeVector } from "@/domain/guidance/homeVector";
import type { CourseMode } from "@/types/guidance";
import type { TrackReference } from "@/types/settings";
import { normalizeBearing } from "@/utils/angles";

/** At a shorter distance to home, the bearing changes too fast for guidance. */
const MIN_HOME_CUE_DISTANCE_NM = 0.5;

/** Null without a take-off point or a position. The bearing is in the selected track reference. */
interface HomeReadings {
  homeBearingDeg: number | null;
  homeDistanceNm: number | null;
  /** Also null while the aircraft is not closing on home. */
  homeTimeS: number | null;
  /** True while the values derive from an earlier fix. */
  isHomeStale: boolean;
}

/** It is flat because each sample copies it to the UI thread. */
export interface GuidanceReadings extends HomeReadings {
  courseMode: CourseMode;
  /** The bearing to home in home mode; null while the course is off. */
  courseDeg: number | null;
  /** Null without a course or a reliable track. */
  courseDeviationDeg: number | null;
  isTurnCueVisible: boolean;
  altitudeBugFt: number | null;
}

interface GuidanceInput {
  selection: Pick<GuidanceReadings, "courseMode" | "courseDeg" | "altitudeBugFt">;
  trackReference: TrackReference;
  /** From the last good fix, as is `variationDeg`. */
  homeVector: HomeVector | null;
  variationDeg: number;
  readings: Pick<FlightReadings, "gpsQuality" | "groundSpeedKt" | "trackDeg" | "isTrackReliable">;
}

function deriveHomeReadings(input: GuidanceInput): HomeReadings {
  const { homeVector, trackReference, variationDeg } = input;
  const { gpsQuality, groundSpeedKt, trackDeg } = input.readings;
  if (homeVector === null) {
    return { homeBearingDeg: null, homeDistanceNm: null, homeTimeS: null, isHomeStale: false };
  }
  const { trueBearingDeg, distanceNm } = homeVector;
  const bearingDeg = normalizeBearing(
    trueBearingDeg - (trackReference === "magnetic" ? variationDeg : 0)
  );
  return {
    homeBearingDeg: bearingDeg,
    homeDistanceNm: distanceNm,
    homeTimeS:
      groundSpeedKt === null || trackDeg === null
        ? null
        : calculateTimeToHomeS(distanceNm, groundSpeedKt, bearingDeg - trackDeg),
    isHomeStale: gpsQuality !== "good",
  };
}

export function deriveGuidanceReadings(input: GuidanceInput): GuidanceReadings {
  const { courseMode, altitudeBugFt } = input.selection;
  const { trackDeg, isTrackReliable } = input.readings;
  const home = deriveHomeReadings(input);
  const courseDeg = courseMode === "home" ? home.homeBearingDeg : input.selection.courseDeg;
  const courseDeviationDeg =
    courseDeg !== null && trackDeg !== null && isTrackReliable
      ? calculateCourseDeviation(courseDeg, trackDeg)
      : null;
  const isOverHome = courseMode === "home" && (home.homeDistanceNm ?? 0) < MIN_HOME_CUE_DISTANCE_NM;
  return {
    ...home,
    courseMode,
    courseDeg,
    courseDeviationDeg,
    isTurnCueVisible: courseDeviationDeg !== null && !isOverHome,
    altitudeBugFt,
  };
}
