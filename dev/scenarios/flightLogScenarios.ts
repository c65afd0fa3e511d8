import { createSampleAircraft } from "@/dev/sampleAircraft";
import {
  createFlightLogEntries,
  createSampleFlight,
  createSampleFlights,
  createUnloggedFlightEntries,
} from "@/dev/sampleFlights";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import type { StoredData } from "@/dev/storedData";
import { MAX_FLIGHT_COUNT } from "@/domain/flightLog/flightLogRecords";
import { getFlightPageKey } from "@/storage/storageKeys";

const GOAL = { goalHours: 40 };
const UNLOGGED_FLIGHT = createSampleFlight(11, { takeoffEpochMs: Date.parse("2026-10-24T10:00Z") });
const PAGE_KEY = getFlightPageKey("kitfox", 2026);

/** `createEntries` runs only if the scenario is selected, since one has thousands of flights. */
function createLogScenario(
  createEntries: () => Record<string, string>,
  storedData: StoredData = {},
  options: Scenario = {}
): Scenario {
  return {
    get storedData() {
      return { ...storedData, rawEntries: createEntries() };
    },
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => ({ groundSpeedKt: 0 })),
    }),
    ...options,
  };
}

function createSampleLog() {
  return createFlightLogEntries(createSampleFlights(11), GOAL);
}

function createIncompleteLog() {
  const flights = [
    createSampleFlight(0, { isLandingObserved: false, fuelUsedL: null }),
    createSampleFlight(1, { isLandingObserved: false, fuelUsedL: null, correctedDurationMin: 95 }),
    createSampleFlight(2, {
      isTakeoffObserved: false,
      isLandingObserved: false,
      maxAltitudeFt: null,
      minLoadFactorG: null,
      maxLoadFactorG: null,
      fuelUsedL: null,
    }),
    createSampleFlight(3),
  ];
  return createFlightLogEntries(flights, { priorHours: 112.5 });
}

function createWidestLog() {
  const widestFlight = createSampleFlight(0, {
    takeoffEpochMs: Date.parse("2026-09-30T20:48:00Z"),
    durationMs: 38_880_000,
    maxAltitudeFt: 17_480,
    maxGroundSpeedKt: 262,
    minLoadFactorG: -3.4,
    maxLoadFactorG: 6.2,
    fuelUsedL: 412.5,
  });
  return createFlightLogEntries([widestFlight, createSampleFlight(4)], {
    ...GOAL,
    priorHours: 1280,
  });
}

export const FLIGHT_LOG_SCENARIOS: Record<string, Scenario> = {
  flights: createLogScenario(createSampleLog),
  "flights-empty": createLogScenario(() => ({})),
  "flights-incomplete": createLogScenario(createIncompleteLog),
  "flights-widest": createLogScenario(createWidestLog, {
    aircraftList: [
      createSampleAircraft({
        name: "Van’s RV-10 of the Chapter 252 workshop",
        registration: "VH-WWW 12345",
      }),
    ],
    settings: { speedUnit: "mph", volumeUnit: "usGallon" },
  }),
  "flights-unread": createLogScenario(createSampleLog, {}, { unreadableKeys: [PAGE_KEY] }),
  "flights-damaged": createLogScenario(() => ({
    ...createFlightLogEntries(createSampleFlights(60), GOAL),
    [getFlightPageKey("kitfox", 2025)]: "{",
  })),
  "flights-waiting": createLogScenario(
    () => ({ ...createSampleLog(), ...createUnloggedFlightEntries([UNLOGGED_FLIGHT]) }),
    {},
    { rejectsWrites: true }
  ),
  "flights-full": createLogScenario(() =>
    createFlightLogEntries(createSampleFlights(MAX_FLIGHT_COUNT, 2))
  ),
  // The benchmark fills the storage itself. Without samples, only the log's own work is measured.
  "flights-in-browser-storage": {
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => null),
    }),
  },
};
