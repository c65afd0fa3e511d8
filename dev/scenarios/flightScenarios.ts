import {
  createAirborneEntries,
  createAirborneFuelEntries,
  HOME_COURSE_ENTRIES,
} from "@/dev/sampleAirborneFlight";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import {
  createScriptedFlightSource,
  type FlightScript,
  NO_FIX_FIELDS,
} from "@/dev/scriptedFlightSource";
import type { SimulationOptions } from "@/dev/sensors/simulatedDevice";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import type { StoredData } from "@/dev/storedData";
import { loadFonts } from "@/device/loadFonts";

const CLIMBING_TURN = {
  pitchDeg: 7,
  rollDeg: 15,
  slipG: 0.01,
  flightPathDeg: 3.1,
  verticalSpeedFpm: 520,
};
const CRUISE_DATA = {
  settings: { altitudeBugFt: 3500 },
  rawEntries: {
    ...createAirborneEntries(3008),
    ...createAirborneFuelEntries(createSampleAircraft()),
  },
};
const HOME_DATA = { rawEntries: { ...CRUISE_DATA.rawEntries, ...HOME_COURSE_ENTRIES } };
const ALTITUDE_BUG_DATA = { settings: { altitudeBugFt: 3500 }, courseDeg: 70 };

function createScriptedScenario(script: FlightScript, storedData: StoredData = {}): Scenario {
  return {
    storedData: { courseDeg: 90, ...storedData },
    createServices: ({ clock }) => ({ flightSource: createScriptedFlightSource(clock, script) }),
  };
}

function createSimulatedScenario(options: SimulationOptions): Scenario {
  return {
    storedData: { courseDeg: 90 },
    createServices: (environment) => ({
      flightSource: createSimulatedFlightSource(environment, options),
    }),
  };
}

export const FLIGHT_SCENARIOS: Record<string, Scenario> = {
  "simulated-ios": createSimulatedScenario({ platform: "ios" }),
  "simulated-android": createSimulatedScenario({ platform: "android" }),
  searching: createSimulatedScenario({ hasGpsFix: false }),
  "permission-undetermined": createSimulatedScenario({ locationAccess: "undetermined" }),
  "permission-denied": createSimulatedScenario({ locationAccess: "denied" }),
  "approximate-location": createSimulatedScenario({ locationAccess: "approximate" }),
  "location-services-off": createSimulatedScenario({ locationAccess: "servicesOff" }),
  "no-motion-sensor": createSimulatedScenario({ hasMotionSensor: false }),

  "no-aircraft": { storedData: { aircraftList: [] } },
  demo: { storedData: { settings: { demoMode: true } } },
  "startup-failure": {
    storedData: {},
    createServices: () => ({
      loadFonts: () =>
        loadFonts().then(() => Promise.reject(new Error("Injected failure after loadFonts"))),
    }),
  },

  "climbing-turn": createScriptedScenario((elapsedMs) => ({
    ...CLIMBING_TURN,
    groundSpeedKt: 91.4 + 8 * Math.sin(elapsedMs / 6000),
  })),
  "cross-country": createScriptedScenario(
    () => ({ ...CLIMBING_TURN, groundSpeedKt: 95, altitudeFt: 3320 }),
    CRUISE_DATA
  ),
  "course-off": createScriptedScenario(
    () => ({ pitchDeg: 7, rollDeg: -8, flightPathDeg: 2.3, trackDeg: 284, verticalSpeedFpm: 380 }),
    { ...CRUISE_DATA, settings: { mountType: "yoke" }, courseDeg: null }
  ),
  home: createScriptedScenario(() => ({ pitchDeg: 2, flightPathDeg: 0, trackDeg: 41 }), HOME_DATA),
  "home-stale": {
    storedData: { ...HOME_DATA, settings: { speedUnit: "mph" } },
    createServices({ clock }) {
      const lastFixMs = clock.getMonotonicMs() + 2000;
      const getFields = () => ({ fixTimeMs: Math.min(clock.getMonotonicMs(), lastFixMs) });
      return { flightSource: createScriptedFlightSource(clock, getFields) };
    },
  },
  "long-flight": createScriptedScenario(
    () => ({
      altitudeFt: 12_484,
      groundSpeedKt: 118,
      trackDeg: 268,
      verticalSpeedFpm: -1250,
      loadFactorG: 1.7,
      attitudeStatus: "unaided",
    }),
    {
      settings: { altitudeBugFt: 12_500 },
      rawEntries: { ...CRUISE_DATA.rawEntries, ...createAirborneEntries(38_888) },
    }
  ),
  "on-course": createScriptedScenario(
    () => ({ pitchDeg: 2, flightPathDeg: 0, trackDeg: 89, groundSpeedKt: 70 }),
    {
      settings: { speedUnit: "mph", trackReference: "true" },
    }
  ),
  taxi: createScriptedScenario(() => ({ groundSpeedKt: 2, altitudeFt: 810 })),
  aligning: createScriptedScenario(() => ({ attitudeStatus: "aligning" })),
  "no-sensors": createScriptedScenario(() => ({ ...NO_FIX_FIELDS, motionTimeMs: null })),
  "poor-accuracy": createScriptedScenario(() => ({ gpsAccuracyM: 80 })),
  "stale-fix": {
    storedData: { courseDeg: 90 },
    createServices({ clock }) {
      const fixTimeMs = clock.getMonotonicMs() - 10_000;
      return {
        flightSource: createScriptedFlightSource(clock, () => ({ ...CLIMBING_TURN, fixTimeMs })),
      };
    },
  },
  "steep-turn": createScriptedScenario(() => ({
    rollDeg: -60,
    flightPathDeg: 0,
    pitchDeg: 3,
    loadFactorG: 2.1,
    slipG: -0.08,
    trackDeg: 265,
  })),
  inverted: createScriptedScenario(() => ({ rollDeg: 165, pitchDeg: 8, loadFactorG: -1 })),
  "vertical-climb": createScriptedScenario(() => ({
    pitchDeg: 86,
    groundSpeedKt: 22,
    verticalSpeedFpm: 6000,
  })),
  dive: createScriptedScenario(() => ({
    pitchDeg: -42,
    rollDeg: 30,
    groundSpeedKt: 128,
    verticalSpeedFpm: -10_400,
  })),
  "below-sea-level": createScriptedScenario(() => ({
    altitudeFt: -210,
    groundSpeedKt: 52.45,
    verticalSpeedFpm: -380,
  })),
  "high-altitude": createScriptedScenario(() => ({ altitudeFt: 12_484, trackDeg: 358 }), {
    settings: { altitudeBugFt: 14_500 },
  }),
  "altitude-bug": createScriptedScenario(
    () => ({ pitchDeg: 5, altitudeFt: 3360, verticalSpeedFpm: 500 }),
    ALTITUDE_BUG_DATA
  ),
  "altitude-deviation": createScriptedScenario(
    (elapsedMs) => ({ altitudeFt: Math.max(3270, 3500 - elapsedMs / 4) }),
    ALTITUDE_BUG_DATA
  ),
};
