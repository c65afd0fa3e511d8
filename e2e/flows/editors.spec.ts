import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { fillInputs, getInput, tapButton } from "@/e2e/setupSteps";

// These flows need what jest lacks: real layout, real focus and the React Compiler's memoization.

test("a failed Save shows the invalid field and its error in the height that a keyboard leaves", async ({
  page,
}) => {
  await page.setViewportSize({ width: page.viewportSize().width, height: 150 });
  await page.goto("/aircraft/kitfox/limits?scenario=editor-filled");
  await fillInputs(page, { "Oil temperature maximum": "266", "RPM redline": "5500" });

  await tapButton(page, "Save");

  await expect(getInput(page, "Oil temperature maximum")).toBeFocused();
  await expect(getInput(page, "Oil temperature maximum")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Oil temperature maximum must be at most 200 °C.")).toBeInViewport({
    ratio: 1,
  });
});

test("an error follows the keystrokes in the field that it quotes", async ({ page }) => {
  await page.goto("/aircraft/new?scenario=editor-empty");
  await fillInputs(page, { Vs0: "70", Vs1: "60", Vno: "100" });
  await expect(page.getByRole("alert")).toHaveText("Vs0 must be at or below Vs1 (60 kt).");

  await fillInputs(page, { Vs1: "65" });
  await expect(page.getByRole("alert")).toHaveText("Vs0 must be at or below Vs1 (65 kt).");

  await fillInputs(page, { Vs1: "75" });
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("the band preview follows the keystrokes", async ({ page }) => {
  await page.goto("/aircraft/kitfox?scenario=editor-filled");

  await fillInputs(page, { Vne: "135" });

  await expect(page.getByTestId("band-label-vne")).toHaveText("135");
});

test("an added tank takes the focus", async ({ page }) => {
  await page.goto("/aircraft/kitfox/tanks?scenario=editor-filled");

  await tapButton(page, "Add tank");

  await expect(getInput(page, "Tank 3 name")).toBeFocused();
});

test("Next field follows the order of reordered tanks", async ({ page }) => {
  await page.goto("/aircraft/kitfox/tanks?scenario=editor-filled");
  await tapButton(page, "Move tank 2 up");
  await getInput(page, "Tank 1 capacity").tap();

  await tapButton(page, "Next field");

  await expect(getInput(page, "Tank 2 name")).toBeFocused();
  await expect(getInput(page, "Tank 2 name")).toHaveValue("Left");
});

test("a unit change keeps the typed number and converts the others", async ({ page }) => {
  await page.goto("/aircraft/kitfox?scenario=editor-filled");
  await fillInputs(page, { Vne: "140" });

  await page.getByRole("radio", { name: "MPH" }).tap();

  await expect(getInput(page, "Vno")).toHaveValue("115.08");
  await expect(getInput(page, "Vne")).toHaveValue("140");
  await expect(page.getByTestId("band-label-vne")).toHaveText("140");
});

test("an order error stays visible when a keystroke moves it to another field", async ({
  page,
}) => {
  await page.goto("/aircraft/kitfox?scenario=editor-filled");
  await fillInputs(page, { Vs1: "30" });
  await tapButton(page, "Save");

  await fillInputs(page, { Vs0: "32" });

  await expect(page.getByRole("alert")).toHaveText("Vs0 must be at or below Vs1 (30 kt).");
});
