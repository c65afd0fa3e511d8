"worklet";

import { MINUS_SIGN } from "@/utils/format";
import { roundToStep } from "@/utils/numbers";

const DRUM_STEP_FT = 10;
const DRUM_DIGIT_COUNT = 2;

export interface RollingDigits {
  /** The sign and the digits before the drum. */
  leadingText: string;
  currentText: string;
  higherText: string;
  lowerText: string;
  /** Downward shift of the drum in rows, from -0.5 to 0.5. */
  rowOffset: number;
}

function formatDrumRow(altitudeFt: number): string {
  return String(Math.abs(altitudeFt)).slice(-DRUM_DIGIT_COUNT);
}

/**
 * `leadingText` and `currentText` always spell the rounded value, so a frozen frame cannot be misread.
 * The quintic offset keeps the current row near the centre until the value is almost at the next step.
 */
export function splitRollingDigits(altitudeFt: number): RollingDigits {
  const roundedFt = roundToStep(altitudeFt, DRUM_STEP_FT);
  const sign = roundedFt < 0 ? MINUS_SIGN : "";
  return {
    leadingText: sign + String(Math.abs(roundedFt)).slice(0, -DRUM_DIGIT_COUNT),
    currentText: formatDrumRow(roundedFt),
    higherText: formatDrumRow(roundedFt + DRUM_STEP_FT),
    lowerText: formatDrumRow(roundedFt - DRUM_STEP_FT),
    rowOffset: 16 * ((altitudeFt - roundedFt) / DRUM_STEP_FT) ** 5,
  };
}
