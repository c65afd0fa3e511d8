import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource, type EngineScript } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";

const LONG_TANK_NAMES = { "Left inboard": 40, "Wing main RH": 40 };

function createAlertScenario(engineScript: EngineScript, batteryFraction = 0.82): Scenario {
  return {
    storedData: {
      aircraftList: [createSampleAircraft({ tankCapacities: LONG_TANK_NAMES })],
      settings: { sensorSource: "module" },
      courseDeg: 70,
    },
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => ({})),
      engineModuleSource: createScriptedEngineSource(clock, engineScript),
      readBatteryStatus: async () => ({ levelFraction: batteryFraction, isCharging: false }),
    }),
  };
}

export const ALERT_SCENARIOS: Record<string, Scenario> = {
  "alert-oil-pressure": createAlertScenario(() => ({ oilPress: 5 })),
  "alert-fuel-low": createAlertScenario(() => ({ tankLevels: [3, 30] }), 0.18),
  "alert-battery": createAlertScenario(() => ({}), 0.18),
  "alert-engine-lost": createAlertScenario((elapsedMs) => (elapsedMs < 500 ? {} : null), 0.18),
};
