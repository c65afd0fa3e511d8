import { tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import { ENGINE_PAGE_INDEX, type ScreenState } from "@/e2e/screenshots/screenState";
import { fillInputs } from "@/e2e/setupSteps";

const SHEET_PATH = "/aircraft/kitfox/fuel";
/** The scenarios are airborne after this time. */
const TAKEOFF_MS = 8000;

const FLIGHT_DISPLAY_SCENARIOS = [
  "fuel-running",
  "fuel-switch-due",
  "fuel-reserve",
  "fuel-tank-empty",
  "fuel-unconfirmed",
  "fuel-all-tanks",
  "fuel-long-names",
  "fuel-four-tanks",
  "fuel-no-senders",
  "fuel-missed-takeoff",
];
const PAGE_SCENARIOS = [
  ...FLIGHT_DISPLAY_SCENARIOS,
  "fuel-not-set",
  "fuel-no-tanks",
  "fuel-no-capacity",
  "fuel-parked",
  "fuel-one-tank",
  "fuel-unread",
];

function fillAndSave(textsByName) {
  return async (page) => {
    await fillInputs(page, textsByName);
    await tapButtons("Save")(page);
  };
}

export const FUEL_STATES: ScreenState[] = [
  ...PAGE_SCENARIOS.map((scenario) => ({
    name: scenario,
    scenario,
    pageIndex: ENGINE_PAGE_INDEX,
    elapsedMs: TAKEOFF_MS,
  })),
  {
    name: "fuel-switched",
    scenario: "fuel-switch-due",
    pageIndex: ENGINE_PAGE_INDEX,
    elapsedMs: TAKEOFF_MS,
    prepare: tapButtons("Switch to Right"),
  },
  ...FLIGHT_DISPLAY_SCENARIOS.map((scenario) => ({
    name: `flight-${scenario}`,
    scenario,
    elapsedMs: TAKEOFF_MS,
  })),
  {
    name: "fuel-estimate-screen",
    scenario: "fuel-no-senders",
    path: "/fuel-estimate",
    elapsedMs: TAKEOFF_MS,
  },
  { name: "set-fuel-empty", scenario: "fuel-not-set", path: SHEET_PATH },
  { name: "set-fuel-filled", scenario: "fuel-parked", path: SHEET_PATH },
  { name: "set-fuel-all-tanks", scenario: "fuel-all-tanks", path: SHEET_PATH },
  { name: "set-fuel-one-tank", scenario: "fuel-one-tank", path: SHEET_PATH },
  { name: "set-fuel-four-tanks", scenario: "fuel-four-tanks", path: SHEET_PATH },
  {
    name: "set-fuel-errors",
    scenario: "fuel-not-set",
    path: SHEET_PATH,
    prepare: fillAndSave({ "Fuel in Left": "45", "Cruise burn": "18 L" }),
  },
  {
    name: "set-fuel-failed-save",
    scenario: "fuel-failing-storage",
    path: SHEET_PATH,
    prepare: fillAndSave({ "Fuel in Left": "37,5" }),
  },
];
