import type { Page } from "@playwright/test";
import { tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import {
  ENGINE_PAGE_INDEX,
  type ScreenState,
  SETTINGS_PAGE_INDEX,
} from "@/e2e/screenshots/screenState";

const RENDER_DELAY_MS = 200;
const AFTER_TOAST_MS = 8000;

/**
 * Repeats until the scroll offset is constant, because the aircraft list mounts more cards as it
 * scrolls.
 */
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
  { name: "settings-menu", scenario: "settings", prepare: tapButtons("Options for Zenith CH 750") },
  {
    name: "settings-menu-longest-name",
    scenario: "settings-longest-names",
    prepare: tapButtons(/^Options for Van/),
  },
  {
    name: "settings-delete",
    scenario: "settings",
    prepare: tapButtons("Options for Kitfox S7", "Delete"),
  },
  { name: "settings-levelled", scenario: "settings", prepare: tapButtons("Level now") },
  {
    name: "settings-write-failure",
    scenario: "rejecting-storage",
    prepare: tapButtons("Options for Kitfox S7", "Duplicate"),
  },
  { name: "settings-read-failure", scenario: "corrupt-storage" },
  { name: "settings-unread-aircraft", scenario: "unread-aircraft", elapsedMs: AFTER_TOAST_MS },
  { name: "settings-unread-records", scenario: "unread-records", elapsedMs: AFTER_TOAST_MS },
  {
    name: "settings-unread-menu",
    scenario: "unread-records",
    elapsedMs: AFTER_TOAST_MS,
    prepare: tapButtons("Options for Kitfox S7"),
  },
  {
    name: "settings-invalid-profile",
    scenario: "invalid-profile",
    elapsedMs: AFTER_TOAST_MS,
    prepare: (page) =>
      page.getByText("RV-12").evaluate((element) => element.scrollIntoView({ block: "center" })),
  },
];

export const SETTINGS_STATES: ScreenState[] = [
  { name: "first-launch", scenario: "first-launch" },
  ...SETTINGS_PAGE_STATES.map((state) => ({ ...state, pageIndex: SETTINGS_PAGE_INDEX })),
  {
    name: "settings-unread",
    scenario: "unread-settings",
    elapsedMs: AFTER_TOAST_MS,
    prepare: tapButtons("I understand"),
  },
  { name: "prompt-unread-aircraft", scenario: "unread-aircraft", elapsedMs: AFTER_TOAST_MS },
  {
    name: "engine-unread-records",
    scenario: "unread-records",
    pageIndex: ENGINE_PAGE_INDEX,
    elapsedMs: AFTER_TOAST_MS,
  },
  { name: "prompt-none-active", scenario: "settings-none-active" },
  { name: "sensor-source", scenario: "settings", path: "/sensor-source" },
  { name: "sensor-source-connected", scenario: "sensor-module-connected", path: "/sensor-source" },
];
