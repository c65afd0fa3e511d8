import {
  getFuel,
  getRemainingL,
  KITFOX,
  launchAirborne,
  launchWithFuel,
  TAXI,
  TEN_MINUTES_MS,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, PARKED, stepWallClock } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function visitBackground(app, durationMs) {
  app.lifecycle.setState("background");
  // The monotonic clock pauses while the device sleeps.
  stepWallClock(durationMs);
  app.lifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

describe("10 minutes in flight burn 3 L and leave the estimate confirmed", () => {
  const interruptions = {
    "without GPS": async (app) => {
      await app.fly(NO_FIX_FIELDS, TEN_MINUTES_MS);
      return app;
    },
    "in the background": (app) => visitBackground(app, TEN_MINUTES_MS),
    "in the demo": async (app) => {
      app.updateSettings({ demoMode: true });
      await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
      app.updateSettings({ demoMode: false });
      return app;
    },
    "across a restart": (app) => app.restart(TEN_MINUTES_MS, { flight: CRUISE }),
    "with the clock stepped back 90 s": async (app) => {
      stepWallClock(-90_000);
      await app.fly(CRUISE, TEN_MINUTES_MS);
      return app;
    },
    "with the clock stepped forward an hour": async (app) => {
      stepWallClock(MS_PER_HOUR);
      await app.fly(CRUISE, TEN_MINUTES_MS);
      return app;
    },
  };

  test.each(Object.keys(interruptions))("%s", async (name) => {
    const firstApp = await launchAirborne();
    const initialL = getRemainingL(firstApp);

    const app = await interruptions[name](firstApp);

    expect(initialL - getRemainingL(app)).toBeCloseTo(3, 2);
    await app.fly(CRUISE, 20_000);
    expect(getFuel(app).summary.unconfirmedReason).toBeNull();
  });
});

test("a clock step just before a restart does not count as flight time", async () => {
  const app = await launchAirborne();
  const initialL = getRemainingL(app);
  stepWallClock(MS_PER_HOUR);
  await app.fly(CRUISE, 2000);

  const nextApp = await app.restart(TEN_MINUTES_MS - 2000, { flight: CRUISE });

  expect(initialL - getRemainingL(nextApp)).toBeCloseTo(3, 2);
});

describe("the estimate turns unconfirmed", () => {
  const causes = {
    longStop: async () => (await launchWithFuel()).restart(12 * MS_PER_HOUR),
    missedTakeoff: async () => {
      const app = await launchWithFuel({}, { flight: CRUISE });
      await app.fly(CRUISE, 10_000);
      return app;
    },
    missedLanding: async () => {
      const app = await (await launchAirborne()).restart(TEN_MINUTES_MS);
      await app.fly(PARKED, 2 * MS_PER_MINUTE);
      return app;
    },
    lastSeenTaxiing: async () => {
      const app = await launchWithFuel();
      await app.fly(TAXI, MS_PER_MINUTE);
      return visitBackground(app, MS_PER_HOUR);
    },
    clockBackwards: async () => visitBackground(await launchWithFuel(), -MS_PER_MINUTE),
    tanksChanged: async () => {
      const app = await launchWithFuel();
      await app.stores.aircraft.getState().saveTanks("kitfox", KITFOX.tanks.slice(0, 1));
      return app;
    },
  };

  test.each(Object.keys(causes))("for %s, and stays so across a restart", async (reason) => {
    const app = await (await causes[reason]()).restart(2 * MS_PER_MINUTE);

    expect(getFuel(app).summary).toMatchObject({
      unconfirmedReason: reason,
      timeToReserveText: "—",
    });
  });
});

describe("over 10 minutes without fixes after the taxi out leave the estimate unconfirmed", () => {
  const interruptions = {
    "in the background, from the holding point": async (app) => {
      await app.fly(PARKED, MS_PER_MINUTE);
      await visitBackground(app, MS_PER_HOUR);
    },
    "without GPS": (app) => app.fly(NO_FIX_FIELDS, 11 * MS_PER_MINUTE),
    "in the demo": async (app) => {
      await app.setDemoMode(true);
      await visitBackground(app, MS_PER_HOUR);
      await app.setDemoMode(false);
    },
  };

  test.each(Object.keys(interruptions))("%s", async (name) => {
    const app = await launchWithFuel();
    await app.fly(TAXI, MS_PER_MINUTE);

    await interruptions[name](app);
    await app.fly(PARKED, 5000);

    expect(getFuel(app).summary.unconfirmedReason).toBe("lastSeenTaxiing");
  });
});

describe("the background, entered before a probable landing is confirmed", () => {
  async function leaveDuringRollout(durationMs, fieldsOnReturn = PARKED) {
    const app = await launchAirborne();
    await app.fly(CRUISE, 10 * MS_PER_MINUTE);
    await app.fly(PARKED, 15_000);
    app.flightSource.script = () => fieldsOnReturn;
    return visitBackground(app, durationMs);
  }

  test.each([25, 600])("burns 10 of %d minutes", async (durationMin) => {
    const app = await leaveDuringRollout(durationMin * MS_PER_MINUTE);
    await app.fly(PARKED, MS_PER_MINUTE);

    expect(getRemainingL(app)).toBeCloseTo(66, 0);
  });

  test("does not count towards the fuel used by the flight", async () => {
    const app = await leaveDuringRollout(25 * MS_PER_MINUTE);
    await app.fly(PARKED, MS_PER_MINUTE);

    expect(getFuel(app).getFuelUsedL(app.getFlightState().lastLanding.id)).toBeCloseTo(3, 0);
  });

  test("burns in full if the aircraft is then found in the air", async () => {
    const app = await leaveDuringRollout(20 * MS_PER_MINUTE, CRUISE);
    await app.fly(CRUISE, 6000);

    expect(getRemainingL(app)).toBeCloseTo(63, 0);
  });
});

test("a confirmation after 45 minutes in the background gives the remaining fuel", async () => {
  const app = await visitBackground(await launchAirborne(), 45 * MS_PER_MINUTE);
  await app.fly(CRUISE, 20_000);

  getFuel(app).confirmFuel();

  expect(getFuel(app).summary.timeToReserveText).toBe("2:44");
});
