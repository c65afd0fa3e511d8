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

const CLIMBING_TURN = { pitchDeg: 4, rollDeg: 14, slipG: 0.01, verticalSpeedFpm: 520 };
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
  "on-course": createScriptedScenario(() => ({ pitchDeg: 2, trackDeg: 89, groundSpeedKt: 70 }), {
    settings: { speedUnit: "mph", trackReference: "true" },
  }),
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
