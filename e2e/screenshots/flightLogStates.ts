import { tapButtons, tapOnPausedClock } from "@/e2e/screenshots/pausedClockSteps";
import { type ScreenState, SETTINGS_PAGE_INDEX } from "@/e2e/screenshots/screenState";

const LOG_PATH = "/aircraft/kitfox/flights";

const LOG_SCENARIOS = [
  "flights",
  "flights-empty",
  "flights-incomplete",
  "flights-widest",
  "flights-unread",
  "flights-damaged",
  "flights-waiting",
  "flights-full",
];

function createLogState(name, scenario, prepare): ScreenState {
  return { name: `flights-${name}`, scenario, path: LOG_PATH, prepare };
}

function selectFlight(page, flightNumber) {
  return tapOnPausedClock(page.getByRole("radio", { name: `Flight ${flightNumber},` }));
}

export const FLIGHT_LOG_STATES: ScreenState[] = [
  ...LOG_SCENARIOS.map((scenario) => ({ name: scenario, scenario, path: LOG_PATH })),
  createLogState("corrected", "flights-incomplete", (page) => selectFlight(page, 3)),
  createLogState("unknown-values", "flights-incomplete", (page) => selectFlight(page, 2)),
  createLogState("delete", "flights", tapButtons("Delete flight")),
  createLogState("goal-editor", "flights", tapButtons("Goal")),
  createLogState("duration-editor", "flights-incomplete", async (page) => {
    await selectFlight(page, 3);
    await tapButtons("Correct duration")(page);
  }),
  { name: "flights-aircraft-card", scenario: "flights", pageIndex: SETTINGS_PAGE_INDEX },
  {
    name: "flights-aircraft-menu",
    scenario: "flights",
    pageIndex: SETTINGS_PAGE_INDEX,
    prepare: tapButtons("Options for Kitfox S7"),
  },
];
