import { tapButtons, tapOnPausedClock } from "@/e2e/screenshots/pausedClockSteps";
import { type ScreenState, SETTINGS_PAGE_INDEX } from "@/e2e/screenshots/screenState";

/** A warning's fill is at full opacity at this time. At the default time it is dimmed. */
const LIT_FILL_MS = 1000;

export const ALERT_STATES: ScreenState[] = [
  { name: "alert-warning", scenario: "alert-oil-pressure", elapsedMs: LIT_FILL_MS },
  { name: "alert-silence-engine", scenario: "alert-fuel-low", pageIndex: 1 },
  { name: "alert-silence-fuel", scenario: "fuel-tank-empty", pageIndex: 1, elapsedMs: 8000 },
  { name: "alert-long-tank-name", scenario: "alert-fuel-low" },
  { name: "alert-caution", scenario: "alert-engine-lost", elapsedMs: 4500 },
  {
    name: "alert-acknowledged",
    scenario: "alert-battery",
    prepare: tapButtons("DEVICE BATTERY 18%"),
  },
  {
    name: "settings-sound",
    scenario: "alert-battery",
    pageIndex: SETTINGS_PAGE_INDEX,
    prepare: (page) => page.getByLabel("Test warning sound").scrollIntoViewIfNeeded(),
  },
  {
    name: "settings-demo-while-moving",
    scenario: "alert-battery",
    pageIndex: SETTINGS_PAGE_INDEX,
    prepare: (page) => tapOnPausedClock(page.getByRole("switch", { name: "Demo mode" })),
  },
];
