import { tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import type { ScreenState } from "@/e2e/screenshots/screenState";

const STATIC_SCENARIOS = [
  "no-aircraft",
  "aligning",
  "no-sensors",
  "taxi",
  "poor-accuracy",
  "stale-fix",
  "steep-turn",
  "inverted",
  "vertical-climb",
  "dive",
  "below-sea-level",
  "high-altitude",
  "altitude-bug",
  "altitude-deviation",
];
const SETTLING_SCENARIOS = [
  "climbing-turn",
  "cross-country",
  "course-off",
  "home",
  "long-flight",
  "searching",
  "permission-undetermined",
  "permission-denied",
  "approximate-location",
  "location-services-off",
  "no-motion-sensor",
];

function holdAttitudeIndicator(durationMs) {
  return async (page) => {
    await page.getByRole("img", { name: "Attitude" }).hover();
    await page.mouse.down();
    await page.clock.runFor(durationMs);
  };
}

export const FLIGHT_STATES: ScreenState[] = [
  ...STATIC_SCENARIOS.map((scenario) => ({ name: `flight-${scenario}`, scenario })),
  ...SETTLING_SCENARIOS.map((scenario) => ({
    name: `flight-${scenario}`,
    scenario,
    elapsedMs: 4000,
  })),
  { name: "flight-on-course", scenario: "on-course", elapsedMs: 12_000 },
  { name: "flight-home-stale", scenario: "home-stale", elapsedMs: 9000 },
  { name: "flight-theme-picker", scenario: "cross-country", prepare: tapButtons("Display theme") },
  { name: "flight-demo-at-launch", scenario: "demo" },
  { name: "flight-demo", scenario: "demo", elapsedMs: 8000, prepare: tapButtons("Keep demo") },
  { name: "flight-level-progress", scenario: "taxi", prepare: holdAttitudeIndicator(700) },
  { name: "flight-level-toast", scenario: "taxi", prepare: holdAttitudeIndicator(1300) },
  { name: "crash", scenario: "startup-failure" },
];
