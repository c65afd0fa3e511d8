import { type AlertRule, classifyFuelPercent, createAlertRules } from "@/domain/engine/alertRules";
import { calculateFuelPercent } from "@/domain/engine/fuel";
import { type EngineReadings, selectChannels } from "@/domain/engine/readings";
import type { Aircraft } from "@/types/aircraft";

const ALERT_CLEAR_DELAY_MS = 2000;

export type AlertLevel = "normal" | "caution" | "warning";

export interface Alert {
  level: AlertLevel;
  /** Whether the value that raised the alert was too low rather than too high. */
  isLow: boolean;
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

export const NO_ALERT: Alert = {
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

/** An alert rises at once and falls after the clear delay. A missing value holds it and restarts the delay. */
function updateAlert(
  alert: Alert,
  value: number | null,
  rule: AlertRule | null,
  timeMs: number
): Alert {
  if (rule === null) {
    return NO_ALERT;
  }
  if (value === null) {
    return { ...alert, insideLimitsSinceMs: null, insideGreenSinceMs: null };
  }
  const zone = rule(value);
  if (zone === "belowLimit" || zone === "aboveLimit") {
    return { ...NO_ALERT, level: "warning", isLow: zone === "belowLimit" };
  }

  const insideLimitsSinceMs = alert.insideLimitsSinceMs ?? timeMs;
  const insideGreenSinceMs = zone === "green" ? (alert.insideGreenSinceMs ?? timeMs) : null;
  const timedAlert = { ...alert, insideLimitsSinceMs, insideGreenSinceMs };
  if (alert.level === "warning" && timeMs - insideLimitsSinceMs < ALERT_CLEAR_DELAY_MS) {
    return timedAlert;
  }
  if (insideGreenSinceMs === null) {
    return { ...timedAlert, level: "caution", isLow: zone === "belowGreen" };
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
  const rules = createAlertRules(limits);

  function updateCylinderAlerts(channel: "egt" | "cht"): Alert[] {
    return selectChannels(readings[channel], profile.cylinderCount).map((temperatureC, index) =>
      updateAlert(alerts[channel][index] ?? NO_ALERT, temperatureC, rules[channel], timeMs)
    );
  }

  return {
    rpm: updateAlert(alerts.rpm, readings.rpm, rules.rpm, timeMs),
    oilPress: updateAlert(alerts.oilPress, readings.oilPress, rules.oilPress, timeMs),
    oilTemp: updateAlert(alerts.oilTemp, readings.oilTemp, rules.oilTemp, timeMs),
    coolant: updateAlert(alerts.coolant, readings.coolant, rules.coolant, timeMs),
    egt: updateCylinderAlerts("egt"),
    cht: updateCylinderAlerts("cht"),
    tanks: tanks.map(({ capacity, order }, index) => {
      const percent = calculateFuelPercent(readings.tankLevels[order] ?? null, capacity);
      return updateAlert(alerts.tanks[index] ?? NO_ALERT, percent, classifyFuelPercent, timeMs);
    }),
  };
}
