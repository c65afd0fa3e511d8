import {
  createEntry,
  getFuel,
  getRemainingL,
  LEFT_ID,
  launchAirborne,
  launchWithFuel,
  RIGHT_ID,
  TAXI,
  TEN_MINUTES_MS,
  takeOff,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, PARKED } from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { MS_PER_MINUTE } from "@/utils/units";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
