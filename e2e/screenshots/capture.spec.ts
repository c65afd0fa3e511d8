import { expect } from "@playwright/test";
import { test } from "@/e2e/previewTest";
import { scaleText } from "@/e2e/scaleText";
import { ALERT_STATES } from "@/e2e/screenshots/alertStates";
import { ENGINE_STATES } from "@/e2e/screenshots/engineStates";
import { FLIGHT_LOG_STATES } from "@/e2e/screenshots/flightLogStates";
import { FLIGHT_STATES } from "@/e2e/screenshots/flightStates";
import { FORM_STATES } from "@/e2e/screenshots/formStates";
import { FUEL_STATES } from "@/e2e/screenshots/fuelStates";
import { MOUNT_STATES } from "@/e2e/screenshots/mountStates";
import { openOnPausedClock } from "@/e2e/screenshots/pausedClockSteps";
import { SELECTOR_STATES } from "@/e2e/screenshots/selectorStates";
import { SETTINGS_STATES } from "@/e2e/screenshots/settingsStates";

const STATES = [
  ...FLIGHT_STATES,
  ...SELECTOR_STATES,
  ...ALERT_STATES,
  ...ENGINE_STATES,
  ...FUEL_STATES,
  ...MOUNT_STATES,
  ...SETTINGS_STATES,
  ...FORM_STATES,
  ...FLIGHT_LOG_STATES,
];

/** In the order of the preview's theme shortcut, from the default theme. */
const ALL_THEMES = ["dark", "night", "day"];

const MAIN_STATE_NAMES = [
  "flight-cross-country",
  "flight-permission-denied",
  "combined-selector-toast",
  "engine-eight-cylinders",
  "fuel-four-tanks",
  "first-launch",
  "settings",
  "settings-end",
  "settings-delete",
  "sensor-source",
  "editor-aircraft-errors",
  "editor-limits-filled",
  "editor-tanks-longest-names",
  "set-fuel-four-tanks",
  "flights-widest",
];
const MAIN_STATES = STATES.filter(({ name }) => MAIN_STATE_NAMES.includes(name));

const WINDOWS = [
  { name: "small", width: 667, height: 375, themes: ALL_THEMES },
  {
    name: "phone",
    width: 852,
    height: 393,
    themes: ALL_THEMES,
    insets: { left: 59, right: 59, bottom: 21 },
  },
  { name: "tablet", width: 1180, height: 820, themes: ALL_THEMES, insets: { bottom: 20 } },
  { name: "portrait", width: 820, height: 1180, themes: ["dark"], states: MAIN_STATES },
  { name: "square", width: 700, height: 700, themes: ["day"], states: MAIN_STATES },
  {
    name: "large-text",
    width: 667,
    height: 375,
    themes: ["dark"],
    states: MAIN_STATES,
    textScale: 1.3,
  },
];

async function applyTextScale(page, textScale) {
  if (textScale !== 1) {
    await page.evaluate(scaleText, textScale);
    await page.clock.runFor(100);
  }
}

async function openState(page, state, { theme, textScale }) {
  await openOnPausedClock(page, state, `&theme=${theme}&fontScale=${textScale}`);
  await applyTextScale(page, textScale);
  await state.prepare?.(page);
  await applyTextScale(page, textScale);
  await page.clock.runFor(100);
}

for (const {
  name: windowName,
  width,
  height,
  themes,
  states = STATES,
  insets = {},
  textScale = 1,
} of WINDOWS) {
  test.describe(() => {
    test.use({
      viewport: { width, height },
      deviceScaleFactor: height < 600 ? 2 : 1,
      timezoneId: "UTC",
    });

    for (const state of states) {
      test(`${state.name}.${windowName}`, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await openState(page, state, { theme: themes[0], textScale });
        await expect(page.locator("#root")).not.toContainText(/NaN|undefined/);
        for (const theme of themes) {
          const path = `screenshots/${state.name}.${windowName}.${theme}.png`;
          await page.screenshot({ path, animations: "disabled" });
          if (theme !== themes.at(-1)) {
            await page.locator("body").dispatchEvent("keyup", { key: "F2" });
            await page.clock.runFor(50);
          }
        }
      });
    }
  });
}
