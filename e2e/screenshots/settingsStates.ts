import type { Page } from "@playwright/test";
import type { ScreenState } from "@/e2e/screenshots/screenState";

const RENDER_DELAY_MS = 200;

function pressButtons(...names: string[]) {
  return async (page: Page) => {
    for (const name of names) {
      await page.getByRole("button", { name }).first().dispatchEvent("click");
      await page.clock.runFor(RENDER_DELAY_MS);
    }
  };
}

/** Repeats until nothing moves, because the aircraft list mounts more cards as it scrolls. */
async function scrollToEnd(page: Page) {
  const hasScrolled = await page.getByTestId("settings-page").evaluate((settingsPage) =>
    [...settingsPage.querySelectorAll("div")]
      .filter((element) => getComputedStyle(element).overflowY === "auto")
      .map((element) => {
        const previousScrollTop = element.scrollTop;
        element.scrollTop = element.scrollHeight;
        return element.scrollTop !== previousScrollTop;
      })
      .includes(true)
  );
  if (hasScrolled) {
    await page.clock.runFor(5 * RENDER_DELAY_MS);
    await scrollToEnd(page);
  }
}

const SETTINGS_PAGE_STATES: ScreenState[] = [
  { name: "settings", scenario: "settings" },
  { name: "settings-end", scenario: "settings", prepare: scrollToEnd },
  { name: "settings-empty", scenario: "settings-empty" },
  { name: "settings-new-aircraft", scenario: "settings-new-aircraft" },
  { name: "settings-none-active", scenario: "settings-none-active" },
  { name: "settings-demo", scenario: "settings-demo" },
  { name: "settings-longest-names", scenario: "settings-longest-names" },
  {
    name: "settings-profile-limit",
    scenario: "settings-profile-limit",
    async prepare(page) {
      await scrollToEnd(page);
      await page
        .getByText(/holds up to/)
        .evaluate((element) => element.scrollIntoView({ block: "end" }));
    },
  },
  {
    name: "settings-units",
    scenario: "settings",
    prepare: (page) =>
      page
        .getByRole("radiogroup", { name: "Fuel" })
        .evaluate((element) => element.closest("[role=group]")?.scrollIntoView({ block: "end" })),
  },
  { name: "settings-menu", scenario: "settings", prepare: pressButtons("Options for Zenith") },
  {
    name: "settings-menu-longest-name",
    scenario: "settings-longest-names",
    prepare: pressButtons("Options for"),
  },
  { name: "settings-delete", scenario: "settings", prepare: pressButtons("Options for", "Delete") },
  { name: "settings-levelled", scenario: "settings", prepare: pressButtons("Level now") },
  {
    name: "settings-write-failure",
    scenario: "rejecting-storage",
    prepare: pressButtons("Options for", "Duplicate"),
  },
  { name: "settings-read-failure", scenario: "corrupt-storage" },
];

export const SETTINGS_STATES: ScreenState[] = [
  { name: "first-launch", scenario: "first-launch" },
  ...SETTINGS_PAGE_STATES.map((state) => ({ ...state, pageIndex: 2 })),
  { name: "sensor-source", scenario: "settings", path: "/sensor-source" },
  { name: "sensor-source-connected", scenario: "sensor-module-connected", path: "/sensor-source" },
];
