import { MAX_TANK_COUNT } from "@/domain/aircraft/sizeLimits";
import type { AlertDefinition, AlertInputs } from "@/domain/alerts/alertDefinition";
import type { Alert } from "@/domain/engine/alerts";
import { FUEL_ESTIMATE_ALERTS } from "@/domain/fuel/fuelAlerts";
import { ALERT_TEXT } from "@/i18n/alertText";

const LOW_BATTERY_PERCENT = 20;

const ENGINE_WARNING = {
  level: "warning",
  page: "engine",
  inhibit: "engineStoppedOnGround",
  repeat: "untilAcknowledged",
} as const;

const CAUTION = {
  level: "caution",
  page: null,
  inhibit: "engineStoppedOnGround",
  repeat: "once",
} as const;

function isWarning(alert: Alert | undefined): boolean {
  return alert?.level === "warning";
}

function getBatteryPercent({ battery }: AlertInputs): number {
  return Math.round((battery.levelFraction ?? 1) * 100);
}

/**
 * Each tank has its own alert, so that acknowledging an emptied tank cannot silence another.
 * It names the tank only when that is the only low one, since a name implies that the others have fuel.
 */
function createLowFuelAlert(tankIndex: number): AlertDefinition {
  return {
    ...ENGINE_WARNING,
    id: `fuelLow:${tankIndex}`,
    priority: 70,
    isActive: ({ engineAlerts }) => isWarning(engineAlerts.tanks[tankIndex]),
    text({ engineAlerts, tanks }) {
      const tank = tanks[tankIndex];
      return tank === undefined || engineAlerts.tanks.filter(isWarning).length > 1
        ? ALERT_TEXT.fuelLow
        : ALERT_TEXT.formatTankLow(tank.name);
    },
    // Fuel that sloshes across the limit would otherwise sound for as long as the turbulence lasts.
    repeat: "whileSustained",
  };
}

/** Engine warnings are ordered by how soon the fault damages the engine. */
export const ALERT_TABLE: readonly AlertDefinition[] = [
  {
    ...ENGINE_WARNING,
    id: "oilPressLow",
    priority: 10,
    isActive: ({ engineAlerts: { oilPress } }) => isWarning(oilPress) && oilPress.isLow,
    text: ALERT_TEXT.oilPressLow,
  },
  {
    ...ENGINE_WARNING,
    id: "oilPressHigh",
    priority: 10,
    isActive: ({ engineAlerts: { oilPress } }) => isWarning(oilPress) && !oilPress.isLow,
    text: ALERT_TEXT.oilPressHigh,
  },
  {
    ...ENGINE_WARNING,
    id: "rpm",
    priority: 20,
    isActive: ({ engineAlerts }) => isWarning(engineAlerts.rpm),
    text: ALERT_TEXT.rpm,
  },
  {
    ...ENGINE_WARNING,
    id: "oilTemp",
    priority: 30,
    isActive: ({ engineAlerts }) => isWarning(engineAlerts.oilTemp),
    text: ALERT_TEXT.oilTemp,
  },
  {
    ...ENGINE_WARNING,
    id: "coolant",
    priority: 40,
    isActive: ({ engineAlerts }) => isWarning(engineAlerts.coolant),
    text: ALERT_TEXT.coolant,
  },
  {
    ...ENGINE_WARNING,
    id: "cht",
    priority: 50,
    isActive: ({ engineAlerts }) => engineAlerts.cht.some(isWarning),
    text: ALERT_TEXT.cht,
  },
  {
    ...ENGINE_WARNING,
    id: "egt",
    priority: 60,
    isActive: ({ engineAlerts }) => engineAlerts.egt.some(isWarning),
    text: ALERT_TEXT.egt,
  },
  ...Array.from({ length: MAX_TANK_COUNT }, (_, tankIndex) => createLowFuelAlert(tankIndex)),
  ...FUEL_ESTIMATE_ALERTS,
  {
    ...CAUTION,
    id: "attitudeLost",
    priority: 0,
    isActive: (inputs) => inputs.isAttitudeLost,
    text: null,
    inhibit: "onGround",
  },
  {
    ...CAUTION,
    id: "gpsLost",
    priority: 0,
    isActive: (inputs) => inputs.isGpsLost,
    text: null,
    inhibit: "onGround",
  },
  {
    ...CAUTION,
    id: "altitudeLow",
    priority: 10,
    isActive: (inputs) => inputs.altitudeBugState === "low",
    text: ALERT_TEXT.altitudeLow,
  },
  {
    ...CAUTION,
    id: "altitudeHigh",
    priority: 10,
    isActive: (inputs) => inputs.altitudeBugState === "high",
    text: ALERT_TEXT.altitudeHigh,
  },
  {
    ...CAUTION,
    id: "engineDataLost",
    priority: 50,
    isActive: (inputs) => inputs.isEngineDataLost,
    text: ALERT_TEXT.engineDataLost,
    page: "engine",
  },
  {
    ...CAUTION,
    id: "batteryLow",
    priority: 90,
    isActive: (inputs) =>
      getBatteryPercent(inputs) <= LOW_BATTERY_PERCENT && !inputs.battery.isCharging,
    text: (inputs) => ALERT_TEXT.formatBatteryLow(getBatteryPercent(inputs)),
  },
];
