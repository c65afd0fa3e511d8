import { createMemoryStorage } from "@/dev/memoryStorage";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createFuelEntries, type SampleFuelOptions } from "@/dev/sampleFuel";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource, type FlightScript } from "@/dev/scriptedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { getFuelKey } from "@/storage/storageKeys";
import type { AppSettings } from "@/types/settings";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

const FOUR_TANKS = {
  "Left inboard": 120,
  "Right centre": 120,
  "LEFT WINGTIP": 40,
  "Правое крыло": 40,
};

const parkScript: FlightScript = () => ({ groundSpeedKt: 0 });
/** Airborne after 7 s, with the take-off observed. */
const takeoffScript: FlightScript = (elapsedMs) => (elapsedMs < 1000 ? { groundSpeedKt: 0 } : {});

interface FuelScenarioOptions {
  /** Undefined stores no estimate. */
  fuel?: SampleFuelOptions;
  aircraft?: Parameters<typeof createSampleAircraft>[0];
  settings?: Partial<AppSettings>;
  script?: FlightScript;
}

function createFuelScenario(options: FuelScenarioOptions): Scenario {
  const { fuel, settings, script = takeoffScript } = options;
  const aircraft = createSampleAircraft(options.aircraft);
  return {
    storedData: {
      aircraftList: [aircraft],
      settings,
      courseDeg: 70,
      rawEntries: fuel && createFuelEntries(aircraft, fuel),
    },
    createServices: ({ clock }) => ({ flightSource: createScriptedFlightSource(clock, script) }),
  };
}

function createUnreadScenario(): Scenario {
  return {
    storedData: {},
    createServices() {
      const storage = createMemoryStorage(createStorageEntries());
      storage.shouldReject = (_, key) => key === getFuelKey("kitfox");
      return { storage };
    },
  };
}

export const FUEL_SCENARIOS: Record<string, Scenario> = {
  "fuel-not-set": createFuelScenario({ script: parkScript }),
  "fuel-no-tanks": createFuelScenario({
    aircraft: { limits: null, tankCapacities: {} },
    script: parkScript,
  }),
  "fuel-no-capacity": createFuelScenario({
    aircraft: { tankCapacities: { Left: 40, Right: 40, Header: null } },
    settings: { sensorSource: "module" },
    script: parkScript,
  }),
  "fuel-parked": createFuelScenario({ fuel: { reminderMin: 30 }, script: parkScript }),
  "fuel-running": createFuelScenario({
    fuel: { levelsL: [26.1, 31], reminderMin: 30, timeOnTankMs: 20 * MS_PER_MINUTE },
  }),
  "fuel-switch-due": createFuelScenario({
    fuel: { levelsL: [23, 31], reminderMin: 30, timeOnTankMs: 31 * MS_PER_MINUTE },
  }),
  "fuel-reserve": createFuelScenario({
    fuel: { levelsL: [3.9, 4.8], timeOnTankMs: 105 * MS_PER_MINUTE },
  }),
  "fuel-tank-empty": createFuelScenario({ fuel: { levelsL: [0, 31], excessL: 2 } }),
  "fuel-unconfirmed": createFuelScenario({
    fuel: { levelsL: [26, 31], groundTimeMs: 13 * MS_PER_HOUR },
    script: parkScript,
  }),
  "fuel-all-tanks": createFuelScenario({
    fuel: { levelsL: [40, 36], feedingTankId: null },
    settings: { volumeUnit: "usGallon" },
  }),
  "fuel-one-tank": createFuelScenario({
    fuel: { levelsL: [48], feedingTankId: null },
    aircraft: { tankCapacities: { Main: 65 } },
  }),
  "fuel-long-names": createFuelScenario({
    fuel: { levelsL: [1000, 142], burnLph: 82.55, reserveMin: 120, reminderMin: 60 },
    aircraft: { tankCapacities: { "LEFT WINGTIP": 1000, "Правое крыло": 1000 } },
  }),
  "fuel-four-tanks": createFuelScenario({
    fuel: { levelsL: [84, 120, 3.5, 22], burnLph: 41, reminderMin: 15 },
    aircraft: { tankCapacities: FOUR_TANKS },
    settings: { volumeUnit: "usGallon" },
  }),
  "fuel-no-senders": {
    ...createFuelScenario({ fuel: { levelsL: [26.1, 31] }, settings: { sensorSource: "module" } }),
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, takeoffScript),
      engineModuleSource: createScriptedEngineSource(clock, () => ({ tankLevels: [] })),
    }),
  },
  "fuel-missed-takeoff": createFuelScenario({ fuel: {}, script: () => ({}) }),
  "fuel-unread": createUnreadScenario(),
  "fuel-failing-storage": {
    ...createFuelScenario({ fuel: {}, script: parkScript }),
    rejectsWrites: true,
  },
};
