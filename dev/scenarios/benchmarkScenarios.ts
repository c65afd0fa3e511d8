import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Scenario } from "@/dev/scenarios/scenario";

function createProfileListScenario(profileCount: number): Scenario {
  const aircraftList = Array.from({ length: profileCount }, (_, index) =>
    createSampleAircraft({ id: `kit-${index}`, name: `Workshop kit ${index + 1}` })
  );
  return { storedData: { aircraftList } };
}

export const BENCHMARK_SCENARIOS: Record<string, Scenario> = {
  "10-profiles": createProfileListScenario(10),
  "100-profiles": createProfileListScenario(100),
  "demo-largest-engine": {
    storedData: {
      aircraftList: [
        createSampleAircraft({ cylinderCount: 8, tankCapacities: { A: 40, B: 40, C: 20, D: 20 } }),
      ],
      settings: { demoMode: true },
    },
  },
};
