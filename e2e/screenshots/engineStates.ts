import { ENGINE_PAGE_INDEX, type ScreenState } from "@/e2e/screenshots/screenState";

const PANEL_SCENARIOS = [
  "engine-normal",
  "engine-caution",
  "engine-low-fuel",
  "engine-all-warnings",
  "engine-missing-values",
  "engine-no-aircraft",
  "engine-no-limits",
  "engine-no-tanks",
  "engine-set-capacity",
  "engine-lycoming",
  "engine-one-cylinder",
  "engine-long-names",
  "engine-eight-cylinders",
  "engine-demo",
];

export const ENGINE_STATES: ScreenState[] = [
  ...PANEL_SCENARIOS.map((scenario) => ({
    name: scenario,
    scenario,
    pageIndex: ENGINE_PAGE_INDEX,
  })),
  {
    name: "engine-other-flash-phase",
    scenario: "engine-all-warnings",
    pageIndex: ENGINE_PAGE_INDEX,
    prepare: (page) => page.clock.runFor(400),
  },
  {
    name: "engine-data-lost",
    scenario: "engine-data-lost",
    pageIndex: ENGINE_PAGE_INDEX,
    elapsedMs: 5500,
  },
  { name: "engine-cards-normal", scenario: "engine-normal" },
  { name: "engine-cards-low-fuel", scenario: "engine-low-fuel" },
  { name: "engine-cards-all-warnings", scenario: "engine-all-warnings" },
  { name: "engine-cards-four-tanks", scenario: "engine-eight-cylinders" },
];
