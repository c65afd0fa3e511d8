import { MAX_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import type { AlertDefinition, AlertInputs } from "@/domain/alerts/alertDefinition";
import { FUEL_TEXT } from "@/i18n/fuelText";

const TEXT = FUEL_TEXT.alerts;
const ID_PREFIX = "fuelEstimate:";
const FUEL_ALERT = { page: "engine", inhibit: "noFuelBurnOnGround" } as const;

/** Each tank has its own alert, so that acknowledging one cannot silence the next after a switch. */
function createLowFeedAlert(tankIndex: number): AlertDefinition {
  return {
    ...FUEL_ALERT,
    id: `${ID_PREFIX}low:${tankIndex}`,
    level: "warning",
    priority: 80,
    isActive: ({ fuel }) =>
      fuel?.alerts.isFeedLow === true &&
      fuel.tanks.findIndex(({ isFeeding }) => isFeeding) === tankIndex,
    // A name implies that another tank has fuel.
    text: ({ fuel }) =>
      fuel?.feedingTankName && fuel.tanks.some(({ isLow }) => !isLow)
        ? TEXT.formatTankLow(fuel.feedingTankName)
        : TEXT.feedLow,
    repeat: "untilAcknowledged",
  };
}

/**
 * Reports that the other fuel alerts are disabled, because the estimate is unconfirmed or unread.
 */
function isFuelCheckRequired({ fuel, isFuelUnread, isAirborne }: AlertInputs): boolean {
  if (fuel === null) {
    return isFuelUnread && isAirborne;
  }
  return fuel.unconfirmedReason !== null && fuel.isBurning;
}

export const FUEL_ESTIMATE_ALERTS: readonly AlertDefinition[] = [
  ...Array.from({ length: MAX_TANK_COUNT }, (_, tankIndex) => createLowFeedAlert(tankIndex)),
  {
    ...FUEL_ALERT,
    id: `${ID_PREFIX}reserve`,
    level: "caution",
    priority: 20,
    isActive: ({ fuel }) => fuel?.alerts.isReserveReached === true,
    text: TEXT.reserveReached,
    repeat: "once",
  },
  {
    ...FUEL_ALERT,
    id: `${ID_PREFIX}switchTank`,
    level: "caution",
    priority: 30,
    isActive: ({ fuel }) => fuel?.alerts.isSwitchDue === true,
    text: TEXT.switchTank,
    repeat: "once",
  },
  {
    ...FUEL_ALERT,
    id: `${ID_PREFIX}check`,
    level: "caution",
    priority: 40,
    isActive: isFuelCheckRequired,
    text: TEXT.checkFuel,
    repeat: "once",
  },
];

export function isFuelEstimateAlert(alertId: string): boolean {
  return alertId.startsWith(ID_PREFIX);
}
