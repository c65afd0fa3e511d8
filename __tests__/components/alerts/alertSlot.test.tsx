import { screen } from "@testing-library/react-native";
import { tapTargets } from "@/__tests__/support/gestures";
import { advanceTime, getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { systemClock } from "@/utils/systemClock";

const BATTERY_LABEL = "DEVICE BATTERY 18%";

async function renderAlerts({ engine = {}, levelFraction = 0.82, flight = {} }) {
  const app = await renderApp({
    storedData: { settings: { sensorSource: "module" } },
    flight,
    engineModuleSource: createScriptedEngineSource(systemClock, () => engine),
    readBatteryStatus: () => Promise.resolve({ levelFraction, isCharging: false }),
  });
  await advanceTime(200);
  return app;
}

/** Returns the distinct opacities of the slot's fill during one second. */
async function collectFillOpacities() {
  const opacities = new Set();
  for (let stepIndex = 0; stepIndex < 10; stepIndex += 1) {
    await advanceTime(100);
    opacities.add(screen.getByTestId("alert-fill").props.jestAnimatedStyle.value.opacity);
  }
  return [...opacities].sort();
}

test("shows only the most urgent alert, with the count of the others", async () => {
  await renderAlerts({ engine: { oilPress: 5, oilTemp: 140 }, levelFraction: 0.18 });

  expect(screen.getByRole("button", { name: "OIL PRESS LOW" })).toHaveTextContent(/\+2$/);
  expect(screen.queryByText("OIL TEMP HIGH")).toBeNull();
});

test("has the level and the count in its accessibility value", async () => {
  await renderAlerts({ engine: { oilPress: 5 }, levelFraction: 0.18 });

  expect(getAccessibilityValue("OIL PRESS LOW")).toBe("Warning, 1 more");
});

test.each([
  ["OIL PRESS LOW", { engine: { oilPress: 5 } }, "Engine panel"],
  [BATTERY_LABEL, { levelFraction: 0.18 }, "Flight display"],
])("a tap on %s opens its page, if it has one", async (label, options, expectedPage) => {
  await renderAlerts(options);

  await tapTargets(label);

  expect(getAccessibilityValue("Page")).toBe(expectedPage);
});

test("a tap silences a warning", async () => {
  const app = await renderAlerts({ engine: { oilPress: 5 } });

  await tapTargets("OIL PRESS LOW");
  await advanceTime(11_000);

  expect(app.playAlertSound).toHaveBeenCalledTimes(1);
});

test("an acknowledged alert stays, without its fill", async () => {
  await renderAlerts({ levelFraction: 0.18 });

  await tapTargets(BATTERY_LABEL);

  expect(screen.getByRole("button", { name: BATTERY_LABEL })).toBeOnTheScreen();
  expect(screen.queryByTestId("alert-fill")).toBeNull();
});

test("the fill of a warning flashes", async () => {
  await renderAlerts({ engine: { oilPress: 5 } });

  expect(await collectFillOpacities()).toEqual([0.55, 1]);
});

test("the fill of a caution is steady", async () => {
  await renderAlerts({ levelFraction: 0.18 });

  expect(await collectFillOpacities()).toEqual([1]);
});

test("ATT FAIL shows beside a warning", async () => {
  await renderAlerts({ engine: { oilPress: 5 }, flight: { attitudeStatus: "failed" } });

  expect(screen.getByText("ATT FAIL")).toBeOnTheScreen();
});
