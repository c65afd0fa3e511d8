import {
  acknowledgeFirstAlert,
  CRUISE,
  launchAndTakeOff,
  launchFlight,
} from "@/__tests__/support/launchFlight";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

beforeEach(() => {
  jest.useFakeTimers();
});

function listAlertTexts(app) {
  return app.stores.alerts.getState().rankedAlerts.map(({ text }) => text.replace("\n", " "));
}

async function launchWithBattery(levelFraction, isCharging = false, options = {}) {
  const readBatteryStatus = jest.fn(async () => ({ levelFraction, isCharging }));
  const app = await launchFlight({ readBatteryStatus, ...options });
  await jest.advanceTimersByTimeAsync(200);
  return app;
}

describe("engine warnings", () => {
  test.each([
    [{ oilPress: 5, rpm: 6000 }, ["OIL PRESS LOW", "RPM REDLINE"]],
    [{ oilPress: 110, rpm: 6000 }, ["OIL PRESS HIGH", "RPM REDLINE"]],
    [{ rpm: 6000, oilTemp: 140 }, ["RPM REDLINE", "OIL TEMP HIGH"]],
    [{ oilTemp: 140, coolant: 130 }, ["OIL TEMP HIGH", "COOLANT HOT"]],
    [{ coolant: 130, cht: [140] }, ["COOLANT HOT", "CHT HIGH"]],
    [{ cht: [140], egt: [900] }, ["CHT HIGH", "EGT HIGH"]],
    [{ egt: [900], tankLevels: [1, 30] }, ["EGT HIGH", "LEFT FUEL LOW"]],
    [{ tankLevels: [30, 1] }, ["RIGHT FUEL LOW"]],
    [{ tankLevels: [1, 1] }, ["FUEL LOW", "FUEL LOW"]],
    [{ oilTemp: 120 }, []],
  ])("%j ranks as %j", async (engine, expectedTexts) => {
    expect(listAlertTexts(await launchFlight({ engine }))).toEqual(expectedTexts);
  });

  test("low fuel names a tank of 12 letters", async () => {
    const app = await launchFlight();
    const aircraft = createSampleAircraft({ tankCapacities: { "Left inboard": 40 } });
    app.stores.displayedAircraft.setState({ aircraft });
    await app.runEngine({ tankLevels: [1] }, 100);
    expect(listAlertTexts(app)).toEqual(["LEFT INBOARD FUEL LOW"]);
  });
});

describe("ENGINE DATA LOST", () => {
  test("appears 3 s after the last frame", async () => {
    const app = await launchFlight({ engine: {} });
    await app.runEngine(null, 3000);
    expect(listAlertTexts(app)).toEqual(["ENGINE DATA LOST"]);
  });

  test("does not appear for a module that never sent a frame", async () => {
    const app = await launchFlight();
    await app.runEngine(null, 10_000);
    expect(listAlertTexts(app)).toEqual([]);
  });

  test("does not appear when the pilot deselects the module", async () => {
    const app = await launchFlight({ engine: {} });
    await app.updateSettings({ sensorSource: "none" });
    await app.runEngine({}, 5000);
    expect(listAlertTexts(app)).toEqual([]);
  });

  test("clears with the next frame", async () => {
    const app = await launchFlight({ engine: {} });
    await app.runEngine(null, 3000);
    await app.runEngine({}, 100);
    expect(listAlertTexts(app)).toEqual([]);
  });
});

describe("the battery caution", () => {
  test.each([
    [0.21, false, []],
    [Math.fround(0.2), false, ["DEVICE BATTERY 20%"]],
    [0.05, true, []],
    [null, false, []],
  ])("at level %p with isCharging %p is %j", async (levelFraction, isCharging, expectedTexts) => {
    expect(listAlertTexts(await launchWithBattery(levelFraction, isCharging))).toEqual(
      expectedTexts
    );
  });

  test("clears when the level cannot be read", async () => {
    const app = await launchWithBattery(0.1);
    app.readBatteryStatus.mockRejectedValue(new Error("Injected failure"));
    await jest.advanceTimersByTimeAsync(10_200);
    expect(listAlertTexts(app)).toEqual([]);
  });
});

test.each([
  [2700, "ALT LOW"],
  [3300, "ALT HIGH"],
])("%d ft after capturing 3000 ft raises %s", async (altitudeFt, expectedText) => {
  const app = await launchAndTakeOff(1, { settings: { altitudeBugFt: 3000 } });
  await app.fly({ ...CRUISE, altitudeFt }, 1000);
  expect(listAlertTexts(app)).toEqual([expectedText]);
});

test("the loss of attitude and GPS stays out of the slot", async () => {
  const app = await launchAndTakeOff(1);
  await app.fly({ ...NO_FIX_FIELDS, attitudeStatus: "failed" }, 6000);
  expect(listAlertTexts(app)).toEqual([]);
});

describe("ranking", () => {
  const launchWithBoth = () => launchWithBattery(0.1, false, { engine: { oilPress: 5 } });

  test("puts a warning before a caution", async () => {
    expect(listAlertTexts(await launchWithBoth())).toEqual(["OIL PRESS LOW", "DEVICE BATTERY 10%"]);
  });

  test("keeps an acknowledged warning, below an unacknowledged caution", async () => {
    const app = await launchWithBoth();
    acknowledgeFirstAlert(app);
    expect(listAlertTexts(app)).toEqual(["DEVICE BATTERY 10%", "OIL PRESS LOW"]);
  });

  test("publishes nothing while the alerts stay the same", async () => {
    const app = await launchWithBoth();
    const { rankedAlerts } = app.stores.alerts.getState();
    await jest.advanceTimersByTimeAsync(5000);
    expect(app.stores.alerts.getState().rankedAlerts).toBe(rankedAlerts);
  });
});
