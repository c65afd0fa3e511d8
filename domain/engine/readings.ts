import type { EngineSample } from "@/types/engine";
import { filterToRange } from "@/utils/numbers";

export type EngineReadings = Omit<EngineSample, "time" | "source">;

export const ENGINE_DATA_TIMEOUT_MS = 3000;

export const MISSING_READINGS: EngineReadings = {
  rpm: null,
  oilPress: null,
  oilTemp: null,
  coolant: null,
  fuelFlowLph: null,
  tankLevels: [],
  egt: [],
  cht: [],
};

const MIN_TEMPERATURE_C = -60;
/** A sender can read slightly below zero with no oil pressure or no fuel, and that must still alert. */
const MAX_ZERO_OFFSET = 10;

function filterNonNegative(value: number | null, maximum: number): number | null {
  const plausibleValue = filterToRange(value, -MAX_ZERO_OFFSET, maximum);
  return plausibleValue === null ? null : Math.max(plausibleValue, 0);
}

/**
 * Replaces each non-finite or physically impossible reading with null. Every range ends well beyond
 * the highest limit that a profile accepts, so a real exceedance is never discarded.
 */
export function sanitizeReadings(readings: EngineReadings): EngineReadings {
  return {
    rpm: filterToRange(readings.rpm, 0, 20_000),
    oilPress: filterNonNegative(readings.oilPress, 500),
    oilTemp: filterToRange(readings.oilTemp, MIN_TEMPERATURE_C, 400),
    coolant: filterToRange(readings.coolant, MIN_TEMPERATURE_C, 400),
    fuelFlowLph: filterToRange(readings.fuelFlowLph, 0, 999),
    tankLevels: readings.tankLevels.map((levelL) => filterNonNegative(levelL, 2000)),
    egt: readings.egt.map((egtC) => filterToRange(egtC, MIN_TEMPERATURE_C, 1400)),
    cht: readings.cht.map((chtC) => filterToRange(chtC, MIN_TEMPERATURE_C, 530)),
  };
}

/** Returns exactly `channelCount` readings, with null for each channel that `values` lacks. */
export function selectChannels(
  values: readonly (number | null)[],
  channelCount: number
): (number | null)[] {
  return Array.from({ length: channelCount }, (_, index) => values[index] ?? null);
}

/** Returns the index of the highest non-null value, or 0 if every value is null. */
export function findHighestIndex(values: readonly (number | null)[]): number {
  const knownValues = values.filter((value) => value !== null);
  return Math.max(values.indexOf(Math.max(...knownValues)), 0);
}
