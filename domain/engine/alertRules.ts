import { LOW_FUEL_PERCENT } from "@/domain/engine/fuel";
import type { EngineLimits } from "@/types/aircraft";

/** The position of a value relative to its limits and its green band. */
type LimitZone = "belowLimit" | "belowGreen" | "green" | "aboveGreen" | "aboveLimit";

export type AlertRule = (value: number) => LimitZone;

/** Null where the aircraft has no such limit. */
type EngineAlertRules = Record<
  "rpm" | "oilPress" | "oilTemp" | "coolant" | "egt" | "cht",
  AlertRule | null
>;

function createBandRule(
  minimum: number,
  greenLow: number,
  greenHigh: number,
  maximum: number
): AlertRule {
  return (value) => {
    if (value < minimum) {
      return "belowLimit";
    }
    if (value > maximum) {
      return "aboveLimit";
    }
    if (value < greenLow) {
      return "belowGreen";
    }
    return value > greenHigh ? "aboveGreen" : "green";
  };
}

function createMaximumRule(maximum: number | null): AlertRule | null {
  return maximum === null ? null : (value) => (value > maximum ? "aboveLimit" : "green");
}

export function classifyFuelPercent(percent: number): LimitZone {
  return percent <= LOW_FUEL_PERCENT ? "belowLimit" : "green";
}

export function createAlertRules(limits: EngineLimits | null): EngineAlertRules {
  if (limits === null) {
    return { rpm: null, oilPress: null, oilTemp: null, coolant: null, egt: null, cht: null };
  }
  return {
    rpm: (rpm) => (rpm >= limits.rpmRedline ? "aboveLimit" : "green"),
    oilPress: createBandRule(
      limits.oilPressMin,
      limits.oilPressGreenLo,
      limits.oilPressGreenHi,
      limits.oilPressMax
    ),
    // Every start begins with cold oil, so oil below `oilTempMin` is a caution and never a warning.
    oilTemp: createBandRule(
      Number.NEGATIVE_INFINITY,
      limits.oilTempGreenLo,
      limits.oilTempGreenHi,
      limits.oilTempMax
    ),
    coolant: createMaximumRule(limits.coolantMax),
    egt: createMaximumRule(limits.egtMax),
    cht: createMaximumRule(limits.chtMax),
  };
}
