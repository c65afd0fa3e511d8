import { roundBearing } from "@/utils/angles";

export const MISSING_VALUE = "—";
export const MINUS_SIGN = "−";
export const NO_BREAK_SPACE = "\u00A0";
/** 99:59, the longest fuel time that a readout has space for. */
export const MAX_DISPLAYED_TIME_MIN = 100 * 60 - 1;

/** Formats with a typographic minus sign, which a value that rounds to zero never gets. */
export function formatNumber(value: number | null, decimalCount = 0): string {
  "worklet";
  if (value === null || !Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const magnitude = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(magnitude) > 0 ? MINUS_SIGN + magnitude : magnitude;
}

/** As `formatNumber`, with a plus sign before a positive result. */
export function formatSignedNumber(value: number | null, decimalCount = 0): string {
  "worklet";
  const text = formatNumber(value, decimalCount);
  return Number(text) > 0 ? `+${text}` : text;
}

/** Formats as three digits, from "000" to "359". */
export function formatBearing(bearingDeg: number): string {
  "worklet";
  return String(roundBearing(bearingDeg)).padStart(3, "0");
}

export function padTwoDigits(value: number): string {
  "worklet";
  return String(value).padStart(2, "0");
}

/** Formats whole minutes as H:MM. */
export function formatHoursAndMinutes(durationMin: number): string {
  "worklet";
  return `${Math.floor(durationMin / 60)}:${padTwoDigits(durationMin % 60)}`;
}

/** Formats whole seconds as H:MM:SS. */
export function formatElapsedTime(durationS: number): string {
  "worklet";
  return `${formatHoursAndMinutes(Math.floor(durationS / 60))}:${padTwoDigits(durationS % 60)}`;
}
