import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { test } from "@/e2e/previewTest";
import { fillInputs, getButton, saveEditor, tapAndWait, tapButton } from "@/e2e/setupSteps";

const LOG_URL = "/aircraft/kitfox/flights?scenario=flights";

function getFlightRow(page, flightNumber) {
  return page.getByRole("radio", { name: `Flight ${flightNumber},` });
}

test("a corrected duration appears in the list and in the total", async ({ page }) => {
  await page.goto(LOG_URL);
  await tapAndWait(getFlightRow(page, 10));
  await tapButton(page, "Correct duration");
  await fillInputs(page, { Hours: "2" });

  await saveEditor(page);

  await expect(getFlightRow(page, 10)).toContainText("2:06");
  await expect(page.getByText("26.6 h to go")).toBeVisible();
});

test("a double tap on the confirmation deletes one flight", async ({ page }) => {
  await page.goto(LOG_URL);
  await tapButton(page, "Delete flight");
  const { x, y, width, height } = await getButton(page, "Delete").boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByText("29.0 h to go")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("Export produces a CSV file with every flight", async ({ page }) => {
  await page.goto(LOG_URL);
  const download = page.waitForEvent("download");

  await tapButton(page, "Export");

  const text = await readFile(await (await download).path(), "utf8");
  expect(parse(text, { bom: true, columns: true })).toHaveLength(11);
});
