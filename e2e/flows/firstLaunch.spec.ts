import { expect } from "@playwright/test";
import { ROTAX_LIMIT_TEXTS } from "@/dev/sampleLimitTexts";
import { test } from "@/e2e/previewTest";
import { scaleText } from "@/e2e/scaleText";
import {
  acceptNotice,
  createAircraft,
  fillInputs,
  getInput,
  saveEditor,
  tapButton,
} from "@/e2e/setupSteps";
import { swipeToPage } from "@/e2e/touchInput";

async function enterLimits(page) {
  await tapButton(page, "Engine");
  await fillInputs(page, ROTAX_LIMIT_TEXTS);
  await saveEditor(page);
}

async function enterTanks(page) {
  await tapButton(page, "Tanks");
  await fillInputs(page, { "Tank 1 name": "Wing", "Tank 1 capacity": "37,5" });
  await tapButton(page, "Add tank");
  await fillInputs(page, { "Tank 2 name": "Header", "Tank 2 capacity": "9" });
  await saveEditor(page);
}

test("a first launch leads through aircraft, limits, tanks and demo, and all survive a reload", async ({
  page,
}) => {
  await page.goto("/?scenario=parked");
  await acceptNotice(page);
  await createAircraft(page);
  await enterLimits(page);
  await enterTanks(page);
  await page.getByRole("switch", { name: "Demo mode" }).tap();
  await swipeToPage(page, "right", "Engine panel");
  await expect(page.getByTestId("engine-page").getByLabel("Wing tank")).toHaveAttribute(
    "aria-valuetext",
    /^10\.\d%, [34]\.\d L/
  );

  await page.reload();

  await expect(page.getByTestId("flight-page").getByTestId("demo-watermark")).toBeInViewport();
  await swipeToPage(page, "left", "Engine panel");
  await swipeToPage(page, "left", "Settings");
  await expect(page.getByRole("radio", { name: "Kitfox S7" })).toBeChecked();
  await expect(page.getByText("N912KF · 4 cylinders · 46.5 L")).toBeVisible();
  await tapButton(page, "Engine");
  await expect(getInput(page, "RPM redline")).toHaveValue("5800");
});

test("the whole notice and its button fit the smallest phone at 130% text", async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await page.goto("/?scenario=first-launch&fontScale=1.3");
  const acceptButton = page.getByRole("button", { name: "I understand" });
  await acceptButton.waitFor();

  await page.evaluate(scaleText, 1.3);

  await expect(acceptButton).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/firm mount/)).toBeInViewport({ ratio: 1 });
});
