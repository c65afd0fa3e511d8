import type { Alert, EngineAlerts } from "@/domain/engine/alerts";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { FuelTank } from "@/types/aircraft";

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

/** A longer name would push the words FUEL LOW out of the flight display's alert. */
const MAX_ALERT_TANK_NAME_LENGTH = 6;

function isWarning(alert: Alert | undefined): boolean {
  return alert?.level === "warning";
}

export function findMostUrgentChannel(alerts: EngineAlerts): keyof EngineAlerts | null {
  return CHANNELS_BY_URGENCY.find((channel) => [alerts[channel]].flat().some(isWarning)) ?? null;
}

/** Names the tank only when it is the only low one, since a name implies that the others have fuel. */
function formatFuelWarning(tankAlerts: readonly Alert[], tanks: readonly FuelTank[]): string {
  const [lowTank, ...otherLowTanks] = tanks.filter((_, index) => isWarning(tankAlerts[index]));
  if (
    lowTank === undefined ||
    otherLowTanks.length > 0 ||
    lowTank.name.length > MAX_ALERT_TANK_NAME_LENGTH
  ) {
    return ENGINE_TEXT.warnings.tanks;
  }
  return ENGINE_TEXT.formatTankWarning(lowTank.name);
}

/** Returns the label of the most urgent red alert, or null without any. */
export function formatMostUrgentWarning(
  alerts: EngineAlerts,
  tanks: readonly FuelTank[]
): string | null {
  const channel = findMostUrgentChannel(alerts);
  switch (channel) {
    case null:
      return null;
    case "oilPress":
      return ENGINE_TEXT.warnings[alerts.oilPress.isLow ? "oilPressLow" : "oilPressHigh"];
    case "tanks":
      return formatFuelWarning(alerts.tanks, tanks);
    default:
      return ENGINE_TEXT.warnings[channel];
  }
}
