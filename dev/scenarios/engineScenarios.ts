import { createSampleAircraft, LYCOMING_LIMITS } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource, type EngineScript } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import type { AppSettings } from "@/types/settings";

const US_UNITS: Partial<AppSettings> = { temperatureUnit: "fahrenheit", volumeUnit: "usGallon" };

const LYCOMING_READINGS = {
  rpm: 2450,
  oilPress: 74,
  oilTemp: 88,
  coolant: null,
  fuelFlowLph: 34,
  tankLevels: [58, 61],
  egt: [742, 760, 731, 753, 768, 738, 749, 757],
  cht: [182, 191, 204, 196, 187, 199, 193, 185],
};

function createModuleScenario(
  script: EngineScript,
  aircraftOptions?: Parameters<typeof createSampleAircraft>[0],
  settings?: Partial<AppSettings>
): Scenario {
  return {
    storedData: {
      aircraftList: [createSampleAircraft(aircraftOptions)],
      settings: { sensorSource: "module", ...settings },
      courseDeg: 70,
    },
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => ({})),
      engineModuleSource: createScriptedEngineSource(clock, script),
    }),
  };
}

export const ENGINE_SCENARIOS: Record<string, Scenario> = {
  "engine-normal": createModuleScenario(() => ({})),
  "engine-caution": createModuleScenario(() => ({
    rpm: 2200,
    oilPress: 84,
    oilTemp: 38,
    coolant: 51,
    fuelFlowLph: 6.2,
    egt: [512, 534, 498, 520],
    cht: [55, 58, 61, 56],
  })),
  "engine-low-fuel": createModuleScenario(() => ({ oilTemp: 116, tankLevels: [3.9, 18.4] })),
  "engine-all-warnings": createModuleScenario(() => ({
    rpm: 5920,
    oilPress: 8,
    oilTemp: 134,
    coolant: 124,
    fuelFlowLph: 27.1,
    tankLevels: [0, 4],
    egt: [861, 902, 855, 887],
    cht: [128, 131, 139, 126],
  })),
  "engine-missing-values": createModuleScenario(() => ({
    oilPress: null,
    tankLevels: [31.2, null],
    egt: [772, Number.NaN, 764, 783],
  })),
  "engine-data-lost": createModuleScenario((elapsedMs) =>
    elapsedMs < 1000 ? { oilPress: 8 } : null
  ),
  "engine-no-aircraft": { storedData: { aircraftList: [] } },
  "engine-no-limits": createModuleScenario(
    () => ({ ...LYCOMING_READINGS, tankLevels: [58, 61, 2, 12] }),
    {
      limits: null,
      cylinderCount: 8,
      tankCapacities: { Left: 80, Right: 80, Header: 20, Ferry: null },
    }
  ),
  "engine-no-tanks": createModuleScenario(() => ({}), { tankCapacities: {} }),
  "engine-set-capacity": createModuleScenario(() => ({}), {
    tankCapacities: { Left: 40, Right: null },
  }),
  "engine-lycoming": createModuleScenario(
    () => LYCOMING_READINGS,
    { limits: LYCOMING_LIMITS, tankCapacities: { Left: 80, Right: 80 } },
    US_UNITS
  ),
  "engine-one-cylinder": createModuleScenario(
    () => ({}),
    { cylinderCount: 1, tankCapacities: { Main: 40 } },
    { pressureUnit: "bar" }
  ),
  "engine-long-names": createModuleScenario(
    () => ({ ...LYCOMING_READINGS, tankLevels: [1000, 142] }),
    {
      limits: LYCOMING_LIMITS,
      cylinderCount: 6,
      tankCapacities: { "LEFT WINGTIP": 1000, "Правое крыло": 1000 },
    }
  ),
  "engine-eight-cylinders": createModuleScenario(
    () => ({ ...LYCOMING_READINGS, coolant: 96, fuelFlowLph: 82, tankLevels: [120, 96, 3.5, 5.6] }),
    {
      limits: { ...LYCOMING_LIMITS, coolantMax: 115, egtMax: 765 },
      cylinderCount: 8,
      tankCapacities: {
        "Left inboard": 120,
        "Right centre": 120,
        "LEFT WINGTIP": 40,
        "Правое крыло": 40,
      },
    },
    { ...US_UNITS, pressureUnit: "bar" }
  ),
  "engine-demo": { storedData: { aircraftList: [], settings: { demoMode: true } } },
};
