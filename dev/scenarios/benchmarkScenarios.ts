import { getManoeuvreFields, getManoeuvreReadings } from "@/dev/manoeuvreScripts";
import { createAirborneEntries } from "@/dev/sampleAirborneFlight";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";

export const EMIT_SAMPLE_EVENT = "emitSample";
const SCRIPT_STEP_MS = 16;

/** Holds its values until a window event advances them by one step and emits them. */
const SAMPLE_ON_EVENT_SCENARIO: Scenario = {
  storedData: { settings: { sensorSource: "module" }, rawEntries: createAirborneEntries(600) },
  createServices({ clock }) {
    let scriptMs = 0;
    const getFlightFields = () => getManoeuvreFields(scriptMs);
    const getEngineReadings = () => getManoeuvreReadings(scriptMs);
    const flightSource = createScriptedFlightSource(clock, getFlightFields);
    const engineModuleSource = createScriptedEngineSource(clock, getEngineReadings);
    addEventListener(EMIT_SAMPLE_EVENT, () => {
      scriptMs += SCRIPT_STEP_MS;
      flightSource.emitSample(getFlightFields());
      engineModuleSource.emitSample(getEngineReadings());
    });
    return { flightSource, engineModuleSource };
  },
};

function createProfileListScenario(profileCount: number): Scenario {
  const aircraftList = Array.from({ length: profileCount }, (_, index) =>
    createSampleAircraft({ id: `kit-${index}`, name: `Workshop kit ${index + 1}` })
  );
  return { storedData: { aircraftList } };
}

export const BENCHMARK_SCENARIOS: Record<string, Scenario> = {
  "sample-on-event": SAMPLE_ON_EVENT_SCENARIO,
  "10-profiles": createProfileListScenario(10),
  "100-profiles": createProfileListScenario(100),
};
