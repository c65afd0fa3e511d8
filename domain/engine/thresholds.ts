import { LOW_FUEL_PERCENT } from "@/domain/engine/fuel";
import type { LimitsInput } from "@/types/aircraft";

export type AlertLevel = "normal" | "caution" | "warning";

/** Values below `value` (if `isLow`) or above it (otherwise) have at least `level`. */
export interface Threshold {
  value: number;
  level: "caution" | "warning";
  isLow: boolean;
  /** Whether `value` itself has `level`. */
  isInclusive?: boolean;
}

export interface ValueState {
  level: AlertLevel;
  /** Whether the value is too low rather than too high. */
  isLow: boolean;
}

export type EngineChannel = "rpm" | "oilPress" | "oilTemp" | "coolant" | "egt" | "cht";

/** Names the field of `EngineLimits` that holds the threshold's value. */
export type ThresholdDefinition = Omit<Threshold, "value"> & { key: keyof LimitsInput };

/** The source of every alert rule, gauge band and editor preview. Each list is in ascending order. */
export const THRESHOLD_DEFINITIONS: Record<EngineChannel, readonly ThresholdDefinition[]> = {
  rpm: [{ key: "rpmRedline", level: "warning", isLow: false, isInclusive: true }],
  oilPress: [
    { key: "oilPressMin", level: "warning", isLow: true },
    { key: "oilPressGreenLo", level: "caution", isLow: true },
    { key: "oilPressGreenHi", level: "caution", isLow: false },
    { key: "oilPressMax", level: "warning", isLow: false },
  ],
  oilTemp: [
    // Oil is below `oilTempMin` at every cold start, so this threshold is not a warning.
    { key: "oilTempMin", level: "caution", isLow: true },
    { key: "oilTempGreenLo", level: "caution", isLow: true },
    { key: "oilTempGreenHi", level: "caution", isLow: false },
    { key: "oilTempMax", level: "warning", isLow: false },
  ],
  coolant: [{ key: "coolantMax", level: "warning", isLow: false }],
  egt: [{ key: "egtMax", level: "warning", isLow: false }],
  cht: [{ key: "chtMax", level: "warning", isLow: false }],
};

export const LOW_FUEL_THRESHOLD: Threshold = {
  value: LOW_FUEL_PERCENT,
  level: "warning",
  isLow: true,
  isInclusive: true,
};

export const NORMAL_STATE: ValueState = { level: "normal", isLow: false };

/** Returns an empty list if `limits` has no limit for `channel`. */
export function listThresholds(limits: LimitsInput | null, channel: EngineChannel): Threshold[] {
  return THRESHOLD_DEFINITIONS[channel].flatMap(({ key, ...definition }) => {
    const value = limits?.[key] ?? null;
    return value === null ? [] : [{ ...definition, value }];
  });
}

export function exceedsThreshold(value: number, threshold: Threshold): boolean {
  if (value === threshold.value) {
    return threshold.isInclusive === true;
  }
  return threshold.isLow ? value < threshold.value : value > threshold.value;
}

/** Returns the state of the most severe threshold that `value` exceeds. */
export function classifyValue(value: number, thresholds: readonly Threshold[]): ValueState {
  const exceededThresholds = thresholds.filter((threshold) => exceedsThreshold(value, threshold));
  const { level, isLow } =
    exceededThresholds.find((threshold) => threshold.level === "warning") ??
    exceededThresholds[0] ??
    NORMAL_STATE;
  return { level, isLow };
}
