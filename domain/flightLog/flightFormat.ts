import { getDurationMin, getRecordedDurationMin } from "@/domain/flightLog/flightLogRecords";
import { CALENDAR_TEXT, FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { FlightLogSummary, LoggedFlight } from "@/types/flightLog";
import { formatHoursAndMinutes, formatNumber, padTwoDigits } from "@/utils/format";
import { MS_PER_MINUTE } from "@/utils/units";

// Dates and times are in the device's current time zone.

const MINUTES_PER_TENTH_HOUR = 6;

function formatClockTime(epochMs: number): string {
  const date = new Date(epochMs);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** The landing is the recorded duration after the take-off, so that the displayed times agree with it. */
export function formatFlightTimes(flight: LoggedFlight) {
  const landingEpochMs = flight.takeoffEpochMs + getRecordedDurationMin(flight) * MS_PER_MINUTE;
  return {
    takeoff: formatClockTime(flight.takeoffEpochMs),
    landing: formatClockTime(landingEpochMs),
    duration: formatHoursAndMinutes(getDurationMin(flight)),
    recordedDuration: formatHoursAndMinutes(getRecordedDurationMin(flight)),
  };
}

export function formatFlightDates({ takeoffEpochMs }: LoggedFlight) {
  const date = new Date(takeoffEpochMs);
  const weekday = CALENDAR_TEXT.weekdays[date.getDay()] ?? "";
  const month = `${CALENDAR_TEXT.months[date.getMonth()]} ${date.getFullYear()}`;
  return {
    month,
    shortDay: `${weekday.slice(0, 3)} ${date.getDate()}`,
    fullDate: `${weekday} ${date.getDate()} ${month}`,
    isoDate: `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`,
  };
}

/** Returns null if both the take-off and the landing were observed. */
export function formatUnobservedNote({ isTakeoffObserved, isLandingObserved }: LoggedFlight) {
  if (isTakeoffObserved) {
    return isLandingObserved ? null : TEXT.unobservedNotes.landing;
  }
  return isLandingObserved ? TEXT.unobservedNotes.takeoff : TEXT.unobservedNotes.both;
}

/** Returns the notes that qualify the duration of `flight`. */
export function listFlightNotes(flight: LoggedFlight): string[] {
  const correction =
    flight.correctedDurationMin === null
      ? null
      : TEXT.formatCorrection(formatFlightTimes(flight).recordedDuration);
  return [formatUnobservedNote(flight), correction].filter((note) => note !== null);
}

/** Rounds down to tenths, so that a total never reaches a goal early. */
function convertToHours(durationMin: number): number {
  return Math.floor(durationMin / MINUTES_PER_TENTH_HOUR + 1e-9) / 10;
}

export function formatHours(durationMin: number): string {
  return formatNumber(convertToHours(durationMin), 1);
}

/** Returns the logged time and the prior hours together. */
export function calculateTotalMin({ durationMin, priorHours }: FlightLogSummary): number {
  return durationMin + (priorHours ?? 0) * 60;
}

/** Returns null without a goal. `remainingHours` is rounded up to tenths, and 0 at the goal. */
export function calculateGoalProgress(summary: FlightLogSummary) {
  const { goalHours } = summary;
  if (goalHours === null) {
    return null;
  }
  const totalMin = calculateTotalMin(summary);
  return {
    goalHours,
    fraction: Math.min(totalMin / (goalHours * 60), 1),
    remainingHours: Math.max(-convertToHours(totalMin - goalHours * 60), 0),
  };
}
