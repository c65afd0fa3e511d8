import { createAirborneEntries, HOME_COURSE_ENTRIES } from "@/dev/sampleAirborneFlight";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import type { FlightSample } from "@/types/flight";

const TEN_HOURS_S = 36_000;

/** Two alerts, a flag, five-digit altitude, 10 h of flight and 12-letter tank names. Writes fail. */
function createCombinedScenario(fields: Partial<FlightSample>): Scenario {
  return {
    storedData: {
      aircraftList: [
        createSampleAircraft({ tankCapacities: { "Left inboard": 40, "Wing main RH": 40 } }),
      ],
      settings: { sensorSource: "module", altitudeBugFt: 12_500 },
      rawEntries: { ...createAirborneEntries(TEN_HOURS_S), ...HOME_COURSE_ENTRIES },
    },
    rejectsWrites: true,
    createServices: ({ clock }) => ({
      flightSource: createScriptedFlightSource(clock, () => ({
        altitudeFt: 12_484,
        groundSpeedKt: 118,
        verticalSpeedFpm: -1250,
        attitudeStatus: "unaided",
        ...fields,
      })),
      engineModuleSource: createScriptedEngineSource(clock, () => ({ tankLevels: [3, 2] })),
    }),
  };
}

export const COMBINED_SCENARIOS: Record<string, Scenario> = {
  combined: createCombinedScenario({ rollDeg: -25, pitchDeg: -6, loadFactorG: 1.7 }),
  "combined-inverted": createCombinedScenario({ rollDeg: -170, pitchDeg: 10, loadFactorG: -1 }),
};
