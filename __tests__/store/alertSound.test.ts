import {
  acknowledgeFirstAlert,
  CRUISE,
  LOW_CRUISE,
  launchAndTakeOff,
  launchFlight,
} from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

const LOW_OIL_PRESSURE = { oilPress: 5 };
const STOPPED_ENGINE = { rpm: 0, oilPress: 0 };
/** An engine alert clears after 2 s inside its limits. */
const CLEAR_DELAY_MS = 2000;

beforeEach(() => {
  jest.useFakeTimers();
});

function launchInFlight(settings = {}) {
  return launchAndTakeOff(1, {
    engine: {},
    settings: { altitudeBugFt: CRUISE.altitudeFt, ...settings },
  });
}

function listSounds(app) {
  return app.playAlertSound.mock.calls.flat();
}

describe("a warning", () => {
  test("sounds at once and then every 10 s", async () => {
    const app = await launchInFlight();
    await app.runEngine(LOW_OIL_PRESSURE, 25_000);
    expect(listSounds(app)).toEqual(["warning", "warning", "warning"]);
  });

  test("stops repeating when acknowledged", async () => {
    const app = await launchInFlight();
    await app.runEngine(LOW_OIL_PRESSURE, 1000);
    acknowledgeFirstAlert(app);
    await app.runEngine(LOW_OIL_PRESSURE, 90_000);
    expect(listSounds(app)).toEqual(["warning"]);
  });

  test.each([
    [59_000, 1],
    [61_000, 2],
  ])(
    "that was acknowledged and returns after %d ms has sounded %d times",
    async (delayMs, count) => {
      const app = await launchInFlight();
      await app.runEngine(LOW_OIL_PRESSURE, 1000);
      acknowledgeFirstAlert(app);
      await app.runEngine({}, CLEAR_DELAY_MS + delayMs);
      await app.runEngine(LOW_OIL_PRESSURE, 1000);
      expect(listSounds(app)).toHaveLength(count);
    }
  );

  test("that was acknowledged before the device slept for an hour sounds again", async () => {
    const app = await launchFlight({ engine: LOW_OIL_PRESSURE });
    acknowledgeFirstAlert(app);
    await app.visitBackground(0, 3_600_000);
    expect(listSounds(app)).toEqual(["warning", "warning"]);
  });

  test("that is unacknowledged and intermittent keeps its 10 s interval", async () => {
    const app = await launchInFlight();
    for (let cycleIndex = 0; cycleIndex < 7; cycleIndex += 1) {
      await app.runEngine(LOW_OIL_PRESSURE, 1000);
      await app.runEngine({}, 4000);
    }
    expect(listSounds(app)).toHaveLength(4);
  });

  test("shares one repeat interval with a later warning", async () => {
    const app = await launchInFlight();
    await app.runEngine(LOW_OIL_PRESSURE, 4000);
    await app.runEngine({ ...LOW_OIL_PRESSURE, oilTemp: 140 }, 15_000);
    expect(listSounds(app)).toHaveLength(3);
  });

  test("for a second tank sounds although the first is acknowledged", async () => {
    const app = await launchInFlight();
    await app.runEngine({ tankLevels: [1, 30] }, 1000);
    acknowledgeFirstAlert(app);
    await app.runEngine({ tankLevels: [1, 3] }, 1000);
    expect(listSounds(app)).toEqual(["warning", "warning"]);
  });

  test("sounds although the same warning was acknowledged in the demo", async () => {
    const app = await launchFlight({
      settings: { demoMode: true },
      engine: { tankLevels: [1, 30] },
    });
    await jest.advanceTimersByTimeAsync(95_000);
    acknowledgeFirstAlert(app);
    await app.setDemoMode(false);
    expect(listSounds(app)).toEqual(["warning"]);
  });
});

describe("low fuel", () => {
  test("in a 40 L tank at 16% that sloshes ±7% every 5 s sounds once in 60 s", async () => {
    const app = await launchInFlight();
    await app.runEngine(
      (timeMs) => ({
        tankLevels: [40 * (0.16 + 0.07 * Math.sin((2 * Math.PI * timeMs) / 5000)), 30],
      }),
      60_000
    );
    expect(listSounds(app)).toEqual(["warning"]);
  });

  test("that is sustained repeats every 10 s", async () => {
    const app = await launchInFlight();
    await app.runEngine({ tankLevels: [3, 30] }, 25_000);
    expect(listSounds(app)).toHaveLength(3);
  });
});

describe("a caution", () => {
  test("sounds once", async () => {
    const app = await launchInFlight();
    await app.fly(LOW_CRUISE, 90_000);
    expect(listSounds(app)).toEqual(["caution"]);
  });

  test.each([
    [59_000, 1],
    [61_000, 2],
  ])("that returns after %d ms has sounded %d times", async (delayMs, expectedCount) => {
    const app = await launchInFlight();
    await app.fly(LOW_CRUISE, 1000);
    await app.fly(CRUISE, delayMs);
    await app.fly(LOW_CRUISE, 1000);
    expect(listSounds(app)).toHaveLength(expectedCount);
  });

  test.each([
    [1000, ["warning"]],
    [2500, ["warning", "caution"]],
  ])("is deferred during a warning tone: after %d ms, %j", async (durationMs, expectedSounds) => {
    const app = await launchInFlight();
    await app.runEngine(LOW_OIL_PRESSURE, 100);
    await app.fly(LOW_CRUISE, durationMs);
    expect(listSounds(app)).toEqual(expectedSounds);
  });
});

describe.each([
  ["attitude", { attitudeStatus: "failed" }],
  ["GPS", NO_FIX_FIELDS],
])("the loss of %s", (_signalName, fields) => {
  test("sounds once in flight", async () => {
    const app = await launchInFlight();
    await app.fly({ ...CRUISE, ...fields }, 30_000);
    expect(listSounds(app)).toEqual(["caution"]);
  });

  test("is silent on the ground", async () => {
    const app = await launchFlight();
    await app.fly({ groundSpeedKt: 0, ...fields }, 30_000);
    expect(listSounds(app)).toEqual([]);
  });

  test("is silent while the sensors start after a restart in flight", async () => {
    const flight = { ...CRUISE, ...fields };
    const app = await (await launchInFlight()).restart(1000, { flight });
    await app.fly(flight, 5000);
    expect(listSounds(app)).toEqual([]);
  });
});

describe("a stopped engine", () => {
  test("on the ground shows its warning without a sound", async () => {
    const app = await launchFlight({ engine: STOPPED_ENGINE });
    await app.runEngine(STOPPED_ENGINE, 15_000);
    expect(app.stores.alerts.getState().rankedAlerts).toHaveLength(1);
    expect(listSounds(app)).toEqual([]);
  });

  test("on the ground stays silent when the module is switched off", async () => {
    const app = await launchFlight({ engine: STOPPED_ENGINE });
    await app.runEngine(null, 15_000);
    expect(listSounds(app)).toEqual([]);
  });

  test("in flight sounds", async () => {
    const app = await launchInFlight();
    await app.runEngine(STOPPED_ENGINE, 1000);
    expect(listSounds(app)).toEqual(["warning"]);
  });
});

test("the demo's low-fuel warning is silent, also at the exit from the demo", async () => {
  const app = await launchFlight({ settings: { demoMode: true } });
  await jest.advanceTimersByTimeAsync(95_000);
  expect(app.stores.alerts.getState().rankedAlerts).toMatchObject([{ level: "warning" }]);
  await app.setDemoMode(false);
  expect(listSounds(app)).toEqual([]);
});

test("nothing sounds while Sound is off", async () => {
  const app = await launchInFlight({ isSoundEnabled: false });
  await app.runEngine(LOW_OIL_PRESSURE, 15_000);
  expect(listSounds(app)).toEqual([]);
});

test.each([
  ["rejects", () => Promise.reject(new Error("Injected failure"))],
  [
    "throws",
    () => {
      throw new Error("Injected failure");
    },
  ],
])("a player that %s leaves the alerts running", async (_description, failToPlay) => {
  const app = await launchInFlight();
  app.playAlertSound.mockImplementation(failToPlay);
  await app.runEngine(LOW_OIL_PRESSURE, 15_000);
  expect(listSounds(app)).toEqual(["warning", "warning"]);
});
