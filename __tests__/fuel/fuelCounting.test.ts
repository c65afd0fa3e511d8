import {
  createEntry,
  getFuel,
  getRemainingL,
  KITFOX,
  LEFT_ID,
  launchAirborne,
  launchWithFuel,
  RIGHT_ID,
  takeOff,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, PARKED, stepWallClock } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

const TAXI = { ...PARKED, groundSpeedKt: 10 };
const TEN_MINUTES_MS = 10 * MS_PER_MINUTE;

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

async function landAircraft(app) {
  await app.fly(TAXI, 5000);
  await app.fly(PARKED, 2 * MS_PER_MINUTE);
}

test("publishes no summary until fuel is set", async () => {
  const app = await launchAirborne(null);

  expect(getFuel(app).summary).toBeNull();
});

test("72 L at 18 L/h reads 3:30 when set, and 2:40 in the 50th minute from the taxi", async () => {
  const app = await launchWithFuel(null);
  await getFuel(app).setFuel("kitfox", createEntry());
  await app.fly(PARKED, 5 * MS_PER_MINUTE);
  const parkedTime = getFuel(app).summary.timeToReserveText;

  await app.fly(TAXI, 5 * MS_PER_MINUTE);
  await app.fly(CRUISE, 45 * MS_PER_MINUTE);

  expect([parkedTime, getFuel(app).summary.timeToReserveText]).toEqual(["3:30", "2:40"]);
});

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
      stepWallClock(60 * MS_PER_MINUTE);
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
  stepWallClock(60 * MS_PER_MINUTE);
  await app.fly(CRUISE, 2000);

  const nextApp = await app.restart(TEN_MINUTES_MS - 2000, { flight: CRUISE });

  expect(initialL - getRemainingL(nextApp)).toBeCloseTo(3, 2);
});

test("stops burning after the landing", async () => {
  const app = await launchAirborne();
  await landAircraft(app);
  const landedL = getRemainingL(app);

  await app.fly(PARKED, TEN_MINUTES_MS);

  expect(getRemainingL(app)).toBe(landedL);
});

test("reports the fuel used by a landed flight, also after a restart", async () => {
  const app = await launchAirborne();
  const flightId = app.getFlightState().flight.id;
  await app.fly(CRUISE, 20 * MS_PER_MINUTE);
  await landAircraft(app);

  const nextApp = await app.restart(MS_PER_MINUTE);

  expect(getFuel(nextApp).getFuelUsedL(flightId)).toBeCloseTo(6.2, 0);
});

test("reports no fuel used for a flight in which fuel was first set", async () => {
  const app = await launchAirborne(null);
  await getFuel(app).setFuel("kitfox", createEntry());
  await app.fly(CRUISE, MS_PER_MINUTE);

  expect(getFuel(app).getFuelUsedL(app.getFlightState().flight.id)).toBeNull();
});

test("an entry in the air is confirmed and burns at once", async () => {
  const app = await launchAirborne(null);
  await getFuel(app).setFuel("kitfox", createEntry());
  await app.fly(CRUISE, TEN_MINUTES_MS);

  expect(getFuel(app).summary.timeToReserveText).toBe("3:20");
});

test("marks a parked estimate as awaiting a fix while there is no GPS", async () => {
  const app = await launchWithFuel({}, { flight: NO_FIX_FIELDS });
  await app.fly(NO_FIX_FIELDS, 2000);

  expect(getFuel(app).summary.isAwaitingFix).toBe(true);
});

describe("selecting another aircraft in flight", () => {
  async function flyWithOtherAircraftSelected() {
    const app = await launchAirborne();
    app.updateSettings({ activeProfileId: "zenith" });
    await app.fly(CRUISE, TEN_MINUTES_MS);
    return app;
  }

  test("burns from the aircraft that took off", async () => {
    const app = await flyWithOtherAircraftSelected();

    expect([Math.round(getRemainingL(app)), getRemainingL(app, "zenith")]).toEqual([69, 72]);
  });

  test("shows the fuel of the aircraft that took off", async () => {
    const { aircraft, summary } = getFuel(await flyWithOtherAircraftSelected());

    expect([aircraft.profile.id, summary.totalText]).toEqual(["kitfox", "68"]);
  });
});

describe("the estimate turns unconfirmed", () => {
  const causes = {
    longStop: async () => (await launchWithFuel()).restart(12 * 60 * MS_PER_MINUTE),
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
      return visitBackground(app, 60 * MS_PER_MINUTE);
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

describe("measured levels", () => {
  test("replace the summary", async () => {
    const app = await launchAirborne();

    await app.runEngine({}, 1000);

    expect(getFuel(app).summary).toBeNull();
  });

  test("are not implied by engine data without tank levels", async () => {
    const app = await launchAirborne();

    await app.runEngine({ tankLevels: [] }, 1000);

    expect(getFuel(app).summary).toMatchObject({ totalText: "71" });
  });

  test("keep replacing the summary through a dropout of the senders", async () => {
    const app = await launchAirborne();
    await app.runEngine({}, 1000);

    await app.runEngine({ tankLevels: [null, null] }, 1000);

    expect(getFuel(app).summary).toBeNull();
  });

  test("do not enter the estimate, which returns when the data is lost", async () => {
    const app = await launchAirborne();
    await app.runEngine({ tankLevels: [10, 10] }, TEN_MINUTES_MS);

    await app.runEngine(null, 4000);

    expect(getFuel(app).summary.totalText).toBe("68");
  });
});

describe("the demo on the ground", () => {
  async function runDemo() {
    const app = await launchWithFuel();
    app.updateSettings({ demoMode: true });
    await jest.advanceTimersByTimeAsync(2 * MS_PER_MINUTE);
    return app;
  }

  test("hides the estimate", async () => {
    expect(getFuel(await runDemo()).summary).toBeNull();
  });

  test("burns nothing", async () => {
    expect(getRemainingL(await runDemo())).toBe(72);
  });
});

test("the Undo of a switch does nothing after a later switch", async () => {
  const app = await takeOff(await launchWithFuel({ feedingTankId: null }));
  const undoFirstSwitch = getFuel(app).switchTank(LEFT_ID);
  getFuel(app).switchTank(RIGHT_ID);

  undoFirstSwitch();

  expect(getFuel(app).summary.feedingTankName).toBe("Right");
});

test("the Undo of a switch does nothing after an entry", async () => {
  const app = await launchWithFuel();
  const undoSwitch = getFuel(app).switchTank(RIGHT_ID);
  await getFuel(app).setFuel("kitfox", createEntry([10, 10], { feedingTankId: RIGHT_ID }));

  undoSwitch();

  expect(getFuel(app).summary).toMatchObject({ feedingTankName: "Right", totalText: "20" });
});
