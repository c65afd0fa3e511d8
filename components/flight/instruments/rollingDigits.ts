"worklet";

import { MINUS_SIGN } from "@/utils/format";
import { roundToStep } from "@/utils/numbers";

export interface DrumFormat {
  /** Value between two positions of the drum. */
  step: number;
  /** Count of trailing digits on the drum. */
  digitCount: number;
}

interface RollingDigits {
  /** The sign and the digits before the drum. */
  leadingText: string;
  currentText: string;
  higherText: string;
  lowerText: string;
  /** Downward shift of the drum in rows, from -0.5 to 0.5. */
  rowOffset: number;
}

/**
 * `leadingText` and `currentText` always spell the rounded value, so a frozen frame cannot be misread.
 * The quintic offset keeps the current row near the centre until the value is almost at the next step.
 */
export function splitRollingDigits(value: number, { step, digitCount }: DrumFormat): RollingDigits {
  const roundedValue = roundToStep(value, step);
  const formatDrumRow = (rowValue: number) => String(Math.abs(rowValue)).slice(-digitCount);
  const sign = roundedValue < 0 ? MINUS_SIGN : "";
  return {
    leadingText: sign + String(Math.abs(roundedValue)).slice(0, -digitCount),
    currentText: formatDrumRow(roundedValue),
    higherText: formatDrumRow(roundedValue + step),
    lowerText: formatDrumRow(roundedValue - step),
    rowOffset: 16 * ((value - roundedValue) / step) ** 5,
  };
}
