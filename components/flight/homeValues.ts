import { describeBearing } from "@/components/flight/accessibilityValues";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT, INSTRUMENT_TEXT } from "@/i18n/flightText";
import type { SpeedUnit, TrackReference } from "@/types/settings";
import { formatBearing, formatHoursAndMinutes, formatNumber, MISSING_VALUE } from "@/utils/format";
import { convertToDisplayUnit } from "@/utils/units";

const MIN_WHOLE_DISTANCE = 99.95;

export type HomeValues = NonNullable<ReturnType<typeof formatHomeValues>>;

/** Rounds up to whole minutes. From one hour the format is H:MM. */
function formatHomeTime(timeS: number | null) {
  if (timeS === null) {
    return { time: MISSING_VALUE, timeUnit: undefined };
  }
  const minuteCount = Math.ceil(timeS / 60);
  if (minuteCount < 60) {
    return { time: String(minuteCount), timeUnit: FLIGHT_TEXT.timeUnits.minutes };
  }
  return { time: formatHoursAndMinutes(minuteCount), timeUnit: FLIGHT_TEXT.timeUnits.hours };
}

/** Returns null without a take-off point. The distance is in statute miles when the speed is in MPH. */
export function formatHomeValues(
  { homeBearingDeg, homeDistanceNm, homeTimeS, isHomeStale }: GuidanceReadings,
  speedUnit: SpeedUnit,
  reference: TrackReference
) {
  if (homeBearingDeg === null || homeDistanceNm === null) {
    return null;
  }
  // Miles per nautical mile equal MPH per knot.
  const displayDistance = convertToDisplayUnit(homeDistanceNm, speedUnit);
  const distance = formatNumber(displayDistance, displayDistance < MIN_WHOLE_DISTANCE ? 1 : 0);
  const { time, timeUnit } = formatHomeTime(homeTimeS);
  const phrases = [
    describeBearing(homeBearingDeg, reference),
    `${distance} ${FLIGHT_ACCESSIBILITY_TEXT.distanceUnits[speedUnit]}`,
    timeUnit && `${time} ${timeUnit}`,
    isHomeStale && FLIGHT_ACCESSIBILITY_TEXT.unreliable,
  ];
  return {
    bearing: `${formatBearing(homeBearingDeg)}°`,
    referenceLetter: INSTRUMENT_TEXT.referenceLetters[reference],
    distance,
    distanceUnit: FLIGHT_TEXT.distanceUnits[speedUnit],
    time,
    timeUnit,
    isStale: isHomeStale,
    accessibilityValue: phrases.filter(Boolean).join(", "),
  };
}
