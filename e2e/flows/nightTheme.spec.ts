import { expect } from "@playwright/test";
import initializeCanvasKit from "canvaskit-wasm";
import { measureLuminance } from "@/__tests__/support/luminance";
import { test } from "@/e2e/previewTest";
import { tapButton } from "@/e2e/setupSteps";

/** Measures the whole window, so that the views over the canvas count too. */
async function measureWindowLuminance(page) {
  const canvasKit = await initializeCanvasKit();
  const image = canvasKit.MakeImageFromEncoded(await page.screenshot());
  const pixelFormat = {
    ...image.getImageInfo(),
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  return measureLuminance(image.readPixels(0, 0, pixelFormat));
}

test("two taps dim the flight display to a quarter of Dark, without white", async ({ page }) => {
  await page.goto("/?scenario=cross-country");
  await expect(page.getByText("GPS OK")).toBeInViewport();
  await page.getByLabel("Turn cue").waitFor();
  const dark = await measureWindowLuminance(page);

  await tapButton(page, "Display theme");
  await tapButton(page, "Night");

  const night = await measureWindowLuminance(page);
  expect(night.mean / dark.mean).toBeLessThanOrEqual(0.25);
  expect(night.maximum).toBeLessThan(0.5);
});
