import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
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
  await fillInputs(page, {
    "RPM redline": "5,800",
    "EGT maximum": "880",
    "CHT maximum": "135",
    "Oil pressure minimum": "12",
    "Oil pressure green low": "29",
    "Oil pressure green high": "73",
    "Oil pressure maximum": "102",
    "Oil temperature minimum": "50",
    "Oil temperature green low": "90",
    "Oil temperature green high": "110",
    "Oil temperature maximum": "130",
  });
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
  await page.goto("/");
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
