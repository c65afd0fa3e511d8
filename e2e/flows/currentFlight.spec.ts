import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import {
  advancePausedClock,
  CLOCK_STEP_MS,
  openOnPausedClock,
  scrollPagerTo,
  tapButtons,
  tapOnPausedClock,
} from "@/e2e/screenshots/pausedClockSteps";
import { fillInputs, getButton } from "@/e2e/setupSteps";

const PAGE_INDEXES = { "Flight display": 0, "Engine panel": 1, Settings: 2 };

/** Advances the paused clock until it is `timeS` after `startEpochMs`. */
async function flyUntil(page, startEpochMs, timeS) {
  const remainingMs = startEpochMs + timeS * 1000 - (await page.evaluate(() => Date.now()));
  await advancePausedClock(page, remainingMs);
}

/** Opens `scenario`, and returns the wall-clock time at which its flight starts. */
async function openScenario(page, scenario) {
  await openOnPausedClock(page, { scenario, elapsedMs: 0 });
  return page.evaluate(() => Date.now());
}

async function reloadApp(page) {
  await page.reload();
  await page.getByTestId("pager").waitFor();
}

async function showPage(page, pageName) {
  await scrollPagerTo(page, PAGE_INDEXES[pageName]);
  await page.clock.runFor(CLOCK_STEP_MS);
  await expect(page.getByLabel("Page", { exact: true })).toHaveAttribute(
    "aria-valuetext",
    pageName
  );
}

test("a reload in flight keeps the timer and ALT LOW", async ({ page }) => {
  const startEpochMs = await openScenario(page, "altitude-loss");
  await flyUntil(page, startEpochMs, 12);
  await expect(getButton(page, "ALT LOW")).toBeVisible();

  await reloadApp(page);
  await flyUntil(page, startEpochMs, 15);

  await expect(getButton(page, "ALT LOW")).toBeVisible();
  // The timer starts 5 s into the scenario, and its accessibility value updates once a second.
  await expect(page.getByLabel("Flight time")).toHaveAttribute("aria-valuetext", /^0:00:(09|10)$/);
});

test("a circuit with a reload in the air burns fuel and logs one flight", async ({ page }) => {
  test.slow();
  const startEpochMs = await openScenario(page, "circuit");
  await showPage(page, "Engine panel");
  await tapButtons("Set fuel")(page);
  await fillInputs(page, { "Fuel in Left": "36", "Fuel in Right": "36", "Cruise burn": "72" });
  await tapOnPausedClock(page.getByRole("radio", { name: "Left", exact: true }));
  await tapButtons("Save")(page);
  await expect(page.getByLabel("Estimated time to reserve")).toHaveAttribute(
    "aria-valuetext",
    /^0:30/
  );
  // Settings draws no instruments, which keeps each clock step short.
  await showPage(page, "Settings");
  await flyUntil(page, startEpochMs, 130);

  await reloadApp(page);
  await showPage(page, "Settings");
  await flyUntil(page, startEpochMs, 300);

  await tapOnPausedClock(page.getByRole("button", { name: /^Flights/ }));
  // 3 min 10 s from take-off to landing, and 4 min 15 s at 72 L/h from the first taxi.
  await expect(page.getByTestId("flight-list").getByRole("radio")).toHaveAccessibleName(
    /^Flight 1, .*, 0:03$/
  );
  await expect(page.getByLabel("Fuel used est")).toHaveAttribute("aria-valuetext", "5 L");
});
