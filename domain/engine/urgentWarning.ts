import type { Alert, EngineAlerts } from "@/domain/engine/alerts";

/**
 * Ordered by how soon the fault damages the engine. Low fuel ranks last, because an emptied tank
 * alerts for the rest of the flight and would hide the others.
 */
const CHANNELS_BY_URGENCY = [
  "oilPress",
  "rpm",
  "oilTemp",
  "coolant",
  "cht",
  "egt",
  "tanks",
] as const;

function isWarning(alert: Alert | undefined): boolean {
  return alert?.level === "warning";
}

export function findMostUrgentChannel(alerts: EngineAlerts): keyof EngineAlerts | null {
  return CHANNELS_BY_URGENCY.find((channel) => [alerts[channel]].flat().some(isWarning)) ?? null;
}
