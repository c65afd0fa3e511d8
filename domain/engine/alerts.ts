import { calculateFuelPercent } from "@/domain/engine/fuel";
import { type EngineReadings, selectChannels } from "@/domain/engine/readings";
import {
  classifyValue,
  type EngineChannel,
  LOW_FUEL_THRESHOLD,
  listThresholds,
  type Threshold,
  type ValueState,
} from "@/domain/engine/thresholds";
import type { Aircraft } from "@/types/aircraft";

const ALERT_CLEAR_DELAY_MS = 2000;

export interface Alert extends ValueState {
  /** Start of the uninterrupted readings inside the limits; null after any other reading. */
  insideLimitsSinceMs: number | null;
  /** Start of the uninterrupted readings inside the green band; null after any other reading. */
  insideGreenSinceMs: number | null;
}

export interface EngineAlerts {
  rpm: Alert;
  oilPress: Alert;
  oilTemp: Alert;
  coolant: Alert;
  egt: readonly Alert[];
  cht: readonly Alert[];
  tanks: readonly Alert[];
}

const NO_ALERT: Alert = {
  level: "normal",
  isLow: false,
  insideLimitsSinceMs: null,
  insideGreenSinceMs: null,
};

export const NO_ALERTS: EngineAlerts = {
  rpm: NO_ALERT,
  oilPress: NO_ALERT,
  oilTemp: NO_ALERT,
  coolant: NO_ALERT,
  egt: [],
  cht: [],
  tanks: [],
};

/** The level rises immediately and falls after the clear delay. A null `value` restarts the delay. */
function updateAlert(
  alert: Alert,
  value: number | null,
  thresholds: readonly Threshold[],
  timeMs: number
): Alert {
  if (thresholds.length === 0) {
    return NO_ALERT;
  }
  if (value === null) {
    return { ...alert, insideLimitsSinceMs: null, insideGreenSinceMs: null };
  }
  const state = classifyValue(value, thresholds);
  if (state.level === "warning") {
    return { ...NO_ALERT, ...state };
  }

  const insideLimitsSinceMs = alert.insideLimitsSinceMs ?? timeMs;
  const insideGreenSinceMs = state.level === "normal" ? (alert.insideGreenSinceMs ?? timeMs) : null;
  const timedAlert = { ...alert, insideLimitsSinceMs, insideGreenSinceMs };
  if (alert.level === "warning" && timeMs - insideLimitsSinceMs < ALERT_CLEAR_DELAY_MS) {
    return timedAlert;
  }
  if (insideGreenSinceMs === null) {
    return { ...timedAlert, ...state };
  }
  const isCaution = alert.level !== "normal" && timeMs - insideGreenSinceMs < ALERT_CLEAR_DELAY_MS;
  return { ...timedAlert, level: isCaution ? "caution" : "normal" };
}

/** Advances the independent alert of each value, cylinder and tank to `timeMs`. */
export function updateEngineAlerts(
  alerts: EngineAlerts,
  readings: EngineReadings,
  { profile, limits, tanks }: Aircraft,
  timeMs: number
): EngineAlerts {
  function updateSingleAlert(channel: Exclude<EngineChannel, "egt" | "cht">): Alert {
    return updateAlert(alerts[channel], readings[channel], listThresholds(limits, channel), timeMs);
  }

  function updateCylinderAlerts(channel: "egt" | "cht"): Alert[] {
    const thresholds = listThresholds(limits, channel);
    return selectChannels(readings[channel], profile.cylinderCount).map((temperatureC, index) =>
      updateAlert(alerts[channel][index] ?? NO_ALERT, temperatureC, thresholds, timeMs)
    );
  }

  return {
    rpm: updateSingleAlert("rpm"),
    oilPress: updateSingleAlert("oilPress"),
    oilTemp: updateSingleAlert("oilTemp"),
    coolant: updateSingleAlert("coolant"),
    egt: updateCylinderAlerts("egt"),
    cht: updateCylinderAlerts("cht"),
    tanks: tanks.map(({ capacity, order }, index) => {
      const percent = calculateFuelPercent(readings.tankLevels[order] ?? null, capacity);
      return updateAlert(alerts.tanks[index] ?? NO_ALERT, percent, [LOW_FUEL_THRESHOLD], timeMs);
    }),
  };
}

export function hasEngineWarning({ egt, cht, tanks, ...singleAlerts }: EngineAlerts): boolean {
  return [...Object.values(singleAlerts), ...egt, ...cht, ...tanks].some(
    ({ level }) => level === "warning"
  );
}
