import { REPEAT_TAP_WINDOW_MS } from "@/domain/input/tapRules";
import { getButton } from "@/e2e/setupSteps";

const START_TIME = new Date("2027-06-01T12:00:00Z");
const CLOCK_STEP_MS = 500;

/** Opens the scenario, route and page of `state`, and runs its `elapsedMs`. */
export async function openOnPausedClock(page, state, extraQuery = "") {
  await page.clock.install({ time: START_TIME.getTime() - 60_000 });
  await page.clock.pauseAt(START_TIME);
  await page.goto(`${state.path ?? "/"}?scenario=${state.scenario}${extraQuery}`);
  await page.locator("[role=button]").first().waitFor({ state: "attached" });
  if (state.pageIndex) {
    await page.getByTestId("pager").evaluate((pager, pageIndex) => {
      pager.scrollLeft = pageIndex * pager.clientWidth;
      return new Promise((resolve) => pager.addEventListener("scroll", () => resolve()));
    }, state.pageIndex);
  }
  for (let elapsedMs = 0; elapsedMs < (state.elapsedMs ?? 1500); elapsedMs += CLOCK_STEP_MS) {
    await page.clock.fastForward(CLOCK_STEP_MS);
  }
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
