import { REPEAT_TAP_WINDOW_MS } from "@/domain/input/tapRules";
import { getButton } from "@/e2e/setupSteps";

const START_TIME = new Date("2027-06-01T12:00:00Z");
/** Shorter than the motion timeout, so the attitude stays valid between two steps. */
export const CLOCK_STEP_MS = 500;

/** Advances the paused clock by `durationMs`, rounded up to whole steps. */
export async function advancePausedClock(page, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.clock.fastForward(CLOCK_STEP_MS);
  }
}

export function scrollPagerTo(page, pageIndex) {
  return page.getByTestId("pager").evaluate((pager, index) => {
    pager.scrollLeft = index * pager.clientWidth;
    return new Promise((resolve) => pager.addEventListener("scroll", () => resolve()));
  }, pageIndex);
}

/** Opens the scenario, route and page of `state`, and runs its `elapsedMs`. */
export async function openOnPausedClock(page, state, extraQuery = "") {
  await page.clock.install({ time: START_TIME.getTime() - 60_000 });
  await page.clock.pauseAt(START_TIME);
  await page.goto(`${state.path ?? "/"}?scenario=${state.scenario}${extraQuery}`);
  await page.locator("[role=button]").first().waitFor({ state: "attached" });
  if (state.pageIndex) {
    await scrollPagerTo(page, state.pageIndex);
  }
  await advancePausedClock(page, state.elapsedMs ?? 1500);
}

/** Taps `locator`, then advances the paused clock until the tap guard accepts any next tap. */
export async function tapOnPausedClock(locator) {
  await locator.tap();
  await locator.page().clock.runFor(1);
  await locator.page().clock.fastForward(REPEAT_TAP_WINDOW_MS);
}

/** Returns a `prepare` step that taps the buttons in order. */
export function tapButtons(...names) {
  return async (page) => {
    for (const name of names) {
      await tapOnPausedClock(getButton(page, name));
    }
  };
}
