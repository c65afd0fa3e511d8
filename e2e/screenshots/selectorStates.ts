import { tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import type { ScreenState } from "@/e2e/screenshots/screenState";

export const SELECTOR_STATES: ScreenState[] = [
  { name: "selector-course", scenario: "climbing-turn", prepare: tapButtons("Track") },
  { name: "selector-course-off", scenario: "taxi", prepare: tapButtons("Track", "Off") },
  { name: "selector-home", scenario: "home", elapsedMs: 4000, prepare: tapButtons("Track") },
  {
    name: "selector-keypad-error",
    scenario: "climbing-turn",
    prepare: tapButtons("Track", "Type", "4", "2", "0"),
  },
  { name: "selector-altitude", scenario: "high-altitude", prepare: tapButtons("GPS altitude") },
  { name: "selector-altitude-off", scenario: "stale-fix", prepare: tapButtons("GPS altitude") },
  { name: "combined", scenario: "combined", elapsedMs: 12_000 },
  { name: "combined-inverted", scenario: "combined-inverted", elapsedMs: 12_000 },
  {
    name: "combined-selector-toast",
    scenario: "combined",
    elapsedMs: 12_000,
    prepare: tapButtons("Course", "+1"),
  },
];
