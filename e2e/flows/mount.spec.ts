import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { tapButton } from "@/e2e/setupSteps";

test("a tap on the flag of a flat, unlevelled device levels it", async ({ page }) => {
  await page.goto("/?scenario=mount-flat");
  await expect(page.getByText("Press and hold the horizon to level it")).toBeVisible({
    timeout: 15_000,
  });

  await tapButton(page, "NOT LEVELLED");
  await page.getByRole("alert").getByRole("button", { name: "Level now" }).tap();

  await expect(page.getByRole("img", { name: "Attitude" })).toHaveAttribute(
    "aria-valuetext",
    "pitch 0°, bank 0°"
  );
  await expect(page.getByText("NOT LEVELLED")).toBeHidden();
});
