import { ALERT_SCENARIOS } from "@/dev/scenarios/alertScenarios";
import { BENCHMARK_SCENARIOS } from "@/dev/scenarios/benchmarkScenarios";
import { COMBINED_SCENARIOS } from "@/dev/scenarios/combinedScenarios";
import { CURRENT_FLIGHT_SCENARIOS } from "@/dev/scenarios/currentFlightScenarios";
import { ENGINE_SCENARIOS } from "@/dev/scenarios/engineScenarios";
import { FLIGHT_LOG_SCENARIOS } from "@/dev/scenarios/flightLogScenarios";
import { FLIGHT_SCENARIOS } from "@/dev/scenarios/flightScenarios";
import { FORM_SCENARIOS } from "@/dev/scenarios/formScenarios";
import { FUEL_SCENARIOS } from "@/dev/scenarios/fuelScenarios";
import { MOUNT_SCENARIOS } from "@/dev/scenarios/mountScenarios";
import type { Scenario } from "@/dev/scenarios/scenario";
import { SETTINGS_SCENARIOS } from "@/dev/scenarios/settingsScenarios";

export const SCENARIOS: Record<string, Scenario> = {
  ...FLIGHT_SCENARIOS,
  ...CURRENT_FLIGHT_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...ENGINE_SCENARIOS,
  ...FUEL_SCENARIOS,
  ...FLIGHT_LOG_SCENARIOS,
  ...MOUNT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FORM_SCENARIOS,
  ...COMBINED_SCENARIOS,
  ...BENCHMARK_SCENARIOS,
};
