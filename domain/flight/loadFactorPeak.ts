const MIN_NORMAL_LOAD_FACTOR_G = 0.5;
const MAX_NORMAL_LOAD_FACTOR_G = 1.5;
const PEAK_HOLD_MS = 10_000;

export interface LoadFactorPeak {
  /** The load factor furthest from 1 g. */
  peakG: number;
  lastExceedanceMs: number;
}

/** Returns null while the G-meter is hidden: from 10 s after the load factor is back to normal. */
export function updateLoadFactorPeak(
  peak: LoadFactorPeak | null,
  loadFactorG: number,
  nowMs: number
): LoadFactorPeak | null {
  const heldPeak = peak !== null && nowMs - peak.lastExceedanceMs < PEAK_HOLD_MS ? peak : null;
  if (loadFactorG >= MIN_NORMAL_LOAD_FACTOR_G && loadFactorG <= MAX_NORMAL_LOAD_FACTOR_G) {
    return heldPeak;
  }
  const isNewPeak = heldPeak === null || Math.abs(loadFactorG - 1) > Math.abs(heldPeak.peakG - 1);
  return { peakG: isNewPeak ? loadFactorG : heldPeak.peakG, lastExceedanceMs: nowMs };
}
