export function clampToRange(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Rounds to the nearest multiple of `step`. Never returns -0. */
export function roundToStep(value: number, step: number): number {
  "worklet";
  return Math.round(value / step) * step + 0;
}

/** Returns null unless `value` is a number from `minimum` to `maximum`. NaN returns null. */
export function filterToRange(
  value: number | null | undefined,
  minimum: number,
  maximum: number
): number | null {
  return typeof value === "number" && value >= minimum && value <= maximum ? value : null;
}
