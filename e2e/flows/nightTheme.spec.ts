import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { FORM_STATES } from "@/e2e/screenshots/formStates";
import { openOnPausedClock } from "@/e2e/screenshots/pausedClockSteps";
import { SETTINGS_STATES } from "@/e2e/screenshots/settingsStates";

const STATE_NAMES = [
  "first-launch",
  "settings-end",
  "settings-delete",
  "sensor-source",
  "editor-aircraft-errors",
  "editor-aircraft-saving",
];
const STATES = [...SETTINGS_STATES, ...FORM_STATES].filter(({ name }) =>
  STATE_NAMES.includes(name)
);

/** A pixel whose three channels all exceed this value counts as white. */
const WHITE_MIN_CHANNEL = 190;

/** Runs in the page, which decodes the PNG. */
async function countWhitePixels({ pngBytes, minChannel }) {
  const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
  const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, image.width, image.height);
  let whitePixelCount = 0;
  for (let index = 0; index < data.length; index += 4) {
    whitePixelCount += Number(Math.min(data[index], data[index + 1], data[index + 2]) > minChannel);
  }
  return whitePixelCount;
}

async function measureWhitePixelCount(page, state, theme) {
  await openOnPausedClock(page, state, `&theme=${theme}`);
  await state.prepare?.(page);
  const pngBytes = [...(await page.screenshot())];
  return page.evaluate(countWhitePixels, { pngBytes, minChannel: WHITE_MIN_CHANNEL });
}

for (const state of STATES) {
  test(`${state.name} has no white pixel in the Night theme`, async ({ page }) => {
    expect(await measureWhitePixelCount(page, state, "night")).toBe(0);
  });
}

test("the same measurement finds white pixels in the Dark theme", async ({ page }) => {
  expect(await measureWhitePixelCount(page, STATES[0], "dark")).toBeGreaterThan(0);
});
