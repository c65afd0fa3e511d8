import { LOW_CRUISE, launchAndTakeOff, launchFlight } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

beforeEach(() => {
  jest.useFakeTimers();
});

describe("the redline pulse", () => {
  test("fires once while RPM oscillates around the redline", async () => {
    const app = await launchFlight({ engine: {} });
    await app.runEngine({ rpm: 5800 }, 1000);
    await app.runEngine({ rpm: 5790 }, 1000);
    await app.runEngine({ rpm: 5810 }, 1000);
    expect(app.triggerHapticPulse).toHaveBeenCalledTimes(1);
  });

  test("fires again after the alert has cleared", async () => {
    const app = await launchFlight({ engine: { rpm: 5900 } });
    await app.runEngine({}, 2100);
    await app.runEngine({ rpm: 5900 }, 100);
    expect(app.triggerHapticPulse).toHaveBeenCalledTimes(2);
  });

  test("does not fire for other warnings", async () => {
    const app = await launchFlight({ engine: { oilPress: 5, tankLevels: [0, 0] } });
    expect(app.triggerHapticPulse).not.toHaveBeenCalled();
  });
});

describe("the altitude pulse", () => {
  async function deviateFromBug() {
    const app = await launchAndTakeOff(5, { settings: { altitudeBugFt: 3000 } });
    await app.fly(LOW_CRUISE, 1000);
    return app;
  }

  test("does not repeat after a GPS outage", async () => {
    const app = await deviateFromBug();
    await app.fly(NO_FIX_FIELDS, 6000);
    await app.fly(LOW_CRUISE, 1000);
    expect(app.triggerHapticPulse).toHaveBeenCalledTimes(1);
  });

  test("does not repeat after the demo", async () => {
    const app = await deviateFromBug();
    await app.updateSettings({ demoMode: true });
    await app.fly(LOW_CRUISE, 1000);
    await app.updateSettings({ demoMode: false });
    await app.fly(LOW_CRUISE, 1000);
    expect(app.triggerHapticPulse).toHaveBeenCalledTimes(1);
  });
});
