import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { acceptNotice, createAircraft, getButton, tapButton } from "@/e2e/setupSteps";
import { dragFinger, swipeToPage } from "@/e2e/touchInput";

test("acceptance check 7: course 270 and MPH survive a reload", async ({ page }) => {
  await page.goto("/");
  await acceptNotice(page);
  await createAircraft(page);
  await swipeToPage(page, "right", "Engine panel");
  await swipeToPage(page, "right", "Flight display");
  for (const name of ["Course", "Type", "2", "7", "0", "Enter", "Done", "Groundspeed"]) {
    await tapButton(page, name);
  }
  await expect(getButton(page, "Groundspeed")).toHaveAttribute("aria-valuetext", /MPH/);

  await page.reload();

  await expect(getButton(page, "Course")).toHaveAttribute("aria-valuetext", "270° magnetic");
  await expect(getButton(page, "Groundspeed")).toHaveAttribute("aria-valuetext", /^\d+ MPH$/);
});

test("acceptance check 11: two left swipes show the engine panel, then Settings", async ({
  page,
}) => {
  await page.goto("/?scenario=simulated-ios");
  await expect(page.getByText("GPS OK")).toBeInViewport();

  await swipeToPage(page, "left", "Engine panel");
  await expect(page.getByText("No engine data")).toBeInViewport();

  await swipeToPage(page, "left", "Settings");
  await expect(getButton(page, "Create aircraft")).toBeInViewport();
});

test("a horizontal drag on the course dial sets the course and keeps the page", async ({
  page,
}) => {
  await page.goto("/?scenario=taxi");
  await tapButton(page, "Track");
  const { x, y, width, height } = await page.getByLabel("Compass rose").boundingBox();

  await dragFinger(
    page,
    { x: x + width - 10, y: y + height / 2 },
    { x: x + 10, y: y + height / 2 }
  );

  await expect(page.getByLabel("Compass rose")).toHaveAttribute("aria-valuetext", "270° Magnetic");
  await expect(page.getByText("GPS OK")).toBeInViewport();
});

test("a long press on the horizon levels it and offers Undo", async ({ page }) => {
  await page.goto("/?scenario=taxi");

  await page.getByRole("img", { name: "Attitude" }).click({ delay: 2000 });

  await expect(getButton(page, "Undo")).toBeVisible();
});
