import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { openOnPausedClock, tapButtons } from "@/e2e/screenshots/pausedClockSteps";
import { ENGINE_PAGE_INDEX, SETTINGS_PAGE_INDEX } from "@/e2e/screenshots/screenState";
import { fillInputs, getButton } from "@/e2e/setupSteps";
import { dragFinger } from "@/e2e/touchInput";

const SETTINGS = { scenario: "settings", pageIndex: SETTINGS_PAGE_INDEX };
const MENU = /^Options for Kitfox/;

/** `target` is tapped twice, after `prepare`. */
const CASES = [
  { name: "the aircraft menu", ...SETTINGS, target: MENU },
  { name: "Duplicate", ...SETTINGS, prepare: tapButtons(MENU), target: "Duplicate" },
  { name: "Delete", ...SETTINGS, prepare: tapButtons(MENU, "Delete"), target: "Delete" },
  { name: "Cancel", ...SETTINGS, prepare: tapButtons(MENU, "Delete"), target: "Cancel" },
  {
    name: "Discard",
    ...SETTINGS,
    async prepare(page) {
      await tapButtons("Create aircraft")(page);
      await fillInputs(page, { Name: "Sonex" });
      await tapButtons("Back")(page);
    },
    target: "Discard",
  },
  {
    name: "a tank's trash button",
    scenario: "editor-longest-names",
    path: "/aircraft/kitfox/tanks",
    target: "Delete tank 1",
  },
  {
    name: "Set limits",
    scenario: "engine-no-limits",
    pageIndex: ENGINE_PAGE_INDEX,
    target: "Set limits",
  },
  { name: "the track box", scenario: "on-course", target: "Track" },
  { name: "Done", scenario: "on-course", prepare: tapButtons("Track"), target: "Done" },
  { name: "the red engine alert", scenario: "engine-all-warnings", target: /RPM|OIL/ },
];

/** Returns the controls, their states, the page and the course. */
async function captureState(page) {
  const values = await page
    .locator('[aria-label="Page"], [aria-label="Compass rose"]')
    .evaluateAll((elements) => elements.map((element) => element.ariaValueText));
  return { tree: await page.locator("body").ariaSnapshot(), values };
}

// The clock is paused, so that the interval between the touches does not depend on the machine.
for (const { name, target, prepare, ...state } of CASES) {
  test(`second taps 120 and 450 ms after a tap on ${name} change nothing`, async ({ page }) => {
    await openOnPausedClock(page, state);
    await prepare?.(page);
    const button = getButton(page, target);
    await button.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await button.boundingBox();
    const tapPoint = () => page.touchscreen.tap(x + width / 2, y + height / 2);
    const initialState = await captureState(page);

    await tapPoint();
    await page.clock.runFor(120);
    await expect.poll(() => captureState(page)).not.toEqual(initialState);
    const expectedState = await captureState(page);
    await tapPoint();
    await page.clock.runFor(330);
    await tapPoint();
    await page.clock.runFor(40);

    expect(await captureState(page)).toEqual(expectedState);
  });
}

test("three taps on +1 within 240 ms add 3°", async ({ page }) => {
  await openOnPausedClock(page, { scenario: "on-course" });
  await tapButtons("Track")(page);

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    await getButton(page, "+1").tap();
    await page.clock.runFor(120);
  }

  await expect(page.getByLabel("Compass rose")).toHaveAttribute("aria-valuetext", /^093°/);
});

test("a swipe from the Demo mode row leaves the demo off", async ({ page }) => {
  await openOnPausedClock(page, SETTINGS);
  const demoSwitch = page.getByRole("switch", { name: "Demo mode", includeHidden: true });
  await demoSwitch.scrollIntoViewIfNeeded();
  const { x, y, height } = await demoSwitch.boundingBox();

  await dragFinger(page, { x: x + 20, y: y + height / 2 }, { x: x + 120, y: y + height / 2 });
  await page.clock.runFor(200);

  await expect(demoSwitch).not.toBeChecked();
});
