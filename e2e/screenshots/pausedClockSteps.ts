import { REPEAT_TAP_WINDOW_MS } from "@/domain/input/tapRules";
import { getButton } from "@/e2e/setupSteps";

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
