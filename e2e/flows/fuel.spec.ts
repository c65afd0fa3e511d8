import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import {
  fillInputs,
  getButton,
  getInput,
  saveEditor,
  tapAndWait,
  tapButton,
} from "@/e2e/setupSteps";
import { dragFinger, swipeToPage } from "@/e2e/touchInput";

const SHEET_URL = "/aircraft/kitfox/fuel?scenario=fuel-parked";

/** Sets 72 L at 18 L/h in tanks named Left and Right. Starts and ends on the engine page. */
async function setFuel(page) {
  await tapButton(page, "Set fuel");
  await fillInputs(page, { "Fuel in Left": "32", "Fuel in Right": "40", "Cruise burn": "18" });
  await tapAndWait(page.getByRole("radio", { name: "Left", exact: true }));
  await saveEditor(page);
}

async function getSliderPoint(page, widthFraction) {
  const { x, y, width, height } = await page
    .getByRole("slider", { name: "Left level" })
    .boundingBox();
  return { x: x + width * widthFraction, y: y + height / 2 };
}

test("fuel that is set on the engine page appears on the flight display", async ({ page }) => {
  await page.goto("/?scenario=fuel-not-set");
  await swipeToPage(page, "left", "Engine panel");

  await setFuel(page);
  await swipeToPage(page, "right", "Flight display");

  await expect(getButton(page, "Fuel estimate")).toHaveText(/LEFT TANK3:30EST/);
});

test("a drag on the slider sets the level", async ({ page }) => {
  await page.goto(SHEET_URL);

  await dragFinger(page, await getSliderPoint(page, 0.8), await getSliderPoint(page, 0.5));

  await expect(getInput(page, "Fuel in Left")).toHaveValue("20");
});

test("a tap on the slider sets the level", async ({ page }) => {
  await page.goto(SHEET_URL);
  const { x, y } = await getSliderPoint(page, 0.5);

  await page.touchscreen.tap(x, y);

  await expect(getInput(page, "Fuel in Left")).toHaveValue("20");
});

test("a vertical drag from the slider does not change the level", async ({ page }) => {
  await page.goto(SHEET_URL);
  const start = await getSliderPoint(page, 0.3);

  await dragFinger(page, start, { x: start.x + 4, y: start.y - 80 });

  await expect(getInput(page, "Fuel in Left")).toHaveValue("32");
});

test("a swipe that starts on a tank changes the page without a tank switch", async ({ page }) => {
  await page.goto("/?scenario=fuel-parked");
  await swipeToPage(page, "left", "Engine panel");

  const { x, y, width, height } = await getButton(page, "Switch to Right").boundingBox();
  const start = { x: x + width * 0.8, y: y + height / 2 };
  await dragFinger(page, start, { x: 40, y: start.y });
  await page.locator('[aria-label="Page"][aria-valuetext="Settings"]').waitFor();

  await expect(page.locator('[aria-label="Switch to Right"]')).toBeAttached();
});

test("a failed Save shows the invalid field and its error above a keyboard", async ({ page }) => {
  await page.setViewportSize({ width: page.viewportSize().width, height: 170 });
  await page.goto(SHEET_URL);
  await fillInputs(page, { "Fuel in Right": "45", "Cruise burn": "20" });

  await tapButton(page, "Save");

  await expect(getInput(page, "Fuel in Right")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Fuel in Right must be at most 40 L.")).toBeInViewport({ ratio: 1 });
});

test("a Save without a feeding tank scrolls to that choice", async ({ page }) => {
  await page.setViewportSize({ width: 600, height: 300 });
  await page.goto("/aircraft/kitfox/fuel?scenario=fuel-not-set");
  await fillInputs(page, { "Cruise burn": "18", "Fuel in Right": "40", "Fuel in Left": "32" });

  await tapButton(page, "Save");

  await expect(page.getByText("Choose which tank feeds.")).toBeInViewport({ ratio: 1 });
});
