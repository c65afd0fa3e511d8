import { screen } from "@testing-library/react-native";
import { pressControl, renderSettings } from "@/__tests__/components/settings/settingsActions";
import {
  PHONE_SIZE,
  pressButton,
  readStoredValue,
  TABLET_SIZE,
} from "@/__tests__/support/renderApp";

test.each([
  ["MPH", { speedUnit: "mph" }],
  ["°F", { temperatureUnit: "fahrenheit" }],
  ["bar", { pressureUnit: "bar" }],
  ["US gal", { volumeUnit: "usGallon" }],
  ["Day", { theme: "day" }],
  ["Night", { theme: "night" }],
  ["True", { trackReference: "true" }],
])("selecting %s stores %j", async (label, expectedSettings) => {
  const app = await renderSettings();
  await pressControl("radio", label);
  expect(screen.getByRole("radio", { name: label })).toBeChecked();
  expect(readStoredValue(app, "settings")).toMatchObject(expectedSettings);
});

test("selecting a unit writes only the settings", async () => {
  const app = await renderSettings();
  await pressControl("radio", "MPH");
  expect(app.storage.writtenKeys).toEqual(["settings"]);
});

test("a selection stays in effect, with a toast, when its write is rejected", async () => {
  const app = await renderSettings();
  app.storage.shouldReject = () => true;
  await pressControl("radio", "MPH");
  expect(screen.getByRole("radio", { name: "MPH" })).toBeChecked();
  expect(screen.getByText(/Could not save your settings/)).toBeOnTheScreen();
});

test("a corrupt record shows a toast at launch and causes no write", async () => {
  const app = await renderSettings({ storedData: { rawEntries: { "tanks:kitfox": "{" } } });
  expect(screen.getByText(/Could not read the tanks of Kitfox S7/)).toBeOnTheScreen();
  expect(app.storage.writtenKeys).toEqual([]);
});

test("Level now shows the measured mount offset", async () => {
  await renderSettings();
  await pressButton("Level now");
  expect(screen.getByText("Pitch +12.0° · roll −1.5°")).toBeOnTheScreen();
});

test("Reset clears the mount offset", async () => {
  const app = await renderSettings({ storedData: { settings: { attitudeOffsetRoll: 3 } } });
  await pressButton("Reset");
  expect(readStoredValue(app, "settings").attitudeOffsetRoll).toBe(0);
  expect(screen.getByRole("button", { name: "Reset" })).toBeDisabled();
});

test.each([
  ["phone", PHONE_SIZE],
  ["tablet", TABLET_SIZE],
  ["portrait", { width: 820, height: 1180 }],
])("the %s layout has each section once", async (_layoutName, windowSize) => {
  await renderSettings({ windowSize });
  for (const name of [
    "Aircraft",
    "Display",
    "Sensors",
    "Alerts",
    "Engine units",
    "Before you fly",
  ]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
});

test("shows the app version", async () => {
  await renderSettings({ appVersion: "4.5.6" });
  expect(screen.getByText("KitGlass 4.5.6")).toBeOnTheScreen();
});
