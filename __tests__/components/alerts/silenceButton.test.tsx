import { screen } from "@testing-library/react-native";
import { renderFuelPage } from "@/__tests__/components/fuel/renderFuel";
import { tapTargets } from "@/__tests__/support/gestures";
import { advanceTime, renderApp, swipeLeft } from "@/__tests__/support/renderApp";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

const BUTTON_LABEL = "Silence OIL PRESS LOW";

async function renderWarning({ pageIndex = 1, engine = { oilPress: 5 }, settings = {} } = {}) {
  const app = await renderApp({
    storedData: { settings: { sensorSource: "module", ...settings } },
    flight: { groundSpeedKt: 0 },
    engineModuleSource: createScriptedEngineSource(systemClock, () => engine),
  });
  await swipeLeft(pageIndex);
  await advanceTime(600);
  return app;
}

test.each([
  ["the engine panel", 1],
  ["Settings", 2],
])("a tap on %s silences the warning", async (_pageName, pageIndex) => {
  const app = await renderWarning({ pageIndex });

  await tapTargets(BUTTON_LABEL);
  await advanceTime(11_000);

  expect(app.playAlertSound).toHaveBeenCalledTimes(1);
});

test("a tap above the fuel estimate silences its warning", async () => {
  const app = await renderFuelPage({ fuel: { levelsL: [3, 40] }, flight: { groundSpeedKt: 8 } });
  await advanceTime(4000);

  await tapTargets("Silence LEFT FUEL LOW EST");
  await advanceTime(11_000);

  expect(app.playAlertSound).toHaveBeenCalledTimes(1);
});

test("after a tap, the button names the next warning", async () => {
  await renderWarning({ engine: { oilPress: 5, oilTemp: 140 } });

  await tapTargets(BUTTON_LABEL);

  expect(screen.getByRole("button", { name: "Silence OIL TEMP HIGH" })).toBeOnTheScreen();
});

test.each([
  ["on the flight display", { pageIndex: 0 }],
  ["while Sound is off", { settings: { isSoundEnabled: false } }],
  ["for a stopped engine on the ground", { engine: { rpm: 0, oilPress: 0 } }],
])("is absent %s", async (_description, options) => {
  await renderWarning(options);

  expect(screen.queryByRole("button", { name: BUTTON_LABEL })).toBeNull();
});
