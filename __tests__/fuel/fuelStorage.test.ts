import FORMAT_1_ENTRIES from "@/__tests__/fuel/fuelFormat1.json";
import {
  createEntry,
  createFuelStorage,
  FUEL_KEY,
  getFuel,
  getToastText,
  launchAirborne,
  launchWithFuel,
  RIGHT_ID,
  takeOff,
} from "@/__tests__/fuel/launchFuel";
import { CRUISE, launchFlight, PARKED } from "@/__tests__/support/launchFlight";
import { MS_PER_MINUTE } from "@/utils/units";

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 5, 1, 13) }));
afterEach(() => jest.clearAllTimers());

function rejectOperation(storage, rejectedOperation, rejectedKey = FUEL_KEY) {
  storage.shouldReject = (operation, key) => operation === rejectedOperation && key === rejectedKey;
}

function launchWithEntry(text) {
  const storage = createFuelStorage();
  storage.entries.set(FUEL_KEY, text);
  return launchFlight({ storage });
}

function countFuelWrites({ storage }) {
  return storage.writtenKeys.filter((key) => key.startsWith("fuel:")).length;
}

test("the format 1 fixture loads with every field", async () => {
  const app = await launchWithEntry(FORMAT_1_ENTRIES[FUEL_KEY]);

  expect(getFuel(app).summary).toMatchObject({
    unconfirmedReason: null,
    timeToReserveText: "2:25",
    feedingTankName: "Right",
    tanks: [{ levelText: "23" }, { levelText: "34" }],
    timeToSwitchMin: 10,
  });
  expect(getFuel(app).getFuelUsedL("f6d1c0de-52b8-4a57-9c3e-0b7a41e9d2aa")).toBe(14.5);
});

describe("writes", () => {
  test("none occurs while parked", async () => {
    const app = await launchWithFuel();

    await app.fly(PARKED, 5 * MS_PER_MINUTE);

    expect(countFuelWrites(app)).toBe(0);
  });

  test("fewer than 4 a minute occur in cruise at 18 L/h", async () => {
    const app = await launchAirborne();

    await app.fly(CRUISE, 20 * MS_PER_MINUTE);

    expect(countFuelWrites(app) / 20).toBeLessThan(4);
  });

  test("a tank switch survives an immediate restart", async () => {
    const app = await launchAirborne();
    getFuel(app).switchTank(RIGHT_ID);

    expect(getFuel(await app.restart(1000)).summary.feedingTankName).toBe("Right");
  });
});

describe("a rejected write", () => {
  test("of an entry keeps the estimate and shows a toast", async () => {
    const app = await launchWithFuel();
    const storedText = app.storage.entries.get(FUEL_KEY);
    rejectOperation(app.storage, "set");

    expect(await getFuel(app).setFuel("kitfox", createEntry([40, 40]))).toBe(false);
    expect(getFuel(app).summary.totalText).toBe("72");
    expect(app.storage.entries.get(FUEL_KEY)).toBe(storedText);
    expect(getToastText(app)).toMatch(/^Could not save the fuel\./);
  });

  test("of a tank switch keeps the switch in effect and shows a toast", async () => {
    const app = await launchAirborne();
    rejectOperation(app.storage, "set");

    getFuel(app).switchTank(RIGHT_ID);
    await app.fly(CRUISE, 1000);

    expect(getFuel(app).summary.feedingTankName).toBe("Right");
    expect(getToastText(app)).toMatch(/^Could not save the fuel estimate\./);
  });

  test("is reported once, however many follow", async () => {
    const app = await launchAirborne();
    rejectOperation(app.storage, "set");
    await app.fly(CRUISE, 2 * MS_PER_MINUTE);
    app.stores.toast.getState().dismissToast();

    await app.fly(CRUISE, 5 * MS_PER_MINUTE);

    expect(getToastText(app)).toBeUndefined();
  });

  test("from before the taxi leaves the estimate unconfirmed after a restart in flight", async () => {
    const app = await launchWithFuel();
    rejectOperation(app.storage, "set");
    await takeOff(app);

    const nextApp = await app.restart(1000, { flight: CRUISE });

    expect(getFuel(nextApp).summary.unconfirmedReason).toBe("missedTakeoff");
  });
});

describe("a rejected read", () => {
  async function launchUnread() {
    const storage = createFuelStorage();
    rejectOperation(storage, "get");
    return await launchFlight({ storage });
  }

  test("is published and reported", async () => {
    const app = await launchUnread();

    expect(getFuel(app)).toMatchObject({ readError: "rejected", summary: null });
    expect(getToastText(app)).toContain("the fuel estimate of Kitfox S7");
  });

  test("keeps the record from being replaced", async () => {
    const app = await takeOff(await launchUnread());

    expect(await getFuel(app).setFuel("kitfox", createEntry())).toBe(false);
    expect(app.storage.writtenKeys).not.toContain(FUEL_KEY);
  });

  test("that succeeds later gives the stored levels, unconfirmed", async () => {
    const app = await launchUnread();
    app.storage.shouldReject = () => false;

    await getFuel(app).retryRead();

    expect(getFuel(app)).toMatchObject({
      readError: null,
      summary: { totalText: "72", unconfirmedReason: "lateRead" },
    });
  });

  test("of the tanks does not count as a change to them", async () => {
    const storage = createFuelStorage();
    rejectOperation(storage, "get", "tanks:kitfox");

    expect(getFuel(await launchFlight({ storage })).summary.timeToReserveText).toBe("3:30");
  });

  test("of the aircraft list loads the estimate once the list is read", async () => {
    const storage = createFuelStorage();
    rejectOperation(storage, "get", "profiles");
    const app = await launchFlight({ storage });
    storage.shouldReject = () => false;

    await app.stores.aircraft.getState().retryReads();
    await app.fly(PARKED, 1000);

    expect(getFuel(app).summary.totalText).toBe("72");
  });
});

describe("a corrupt record", () => {
  test("is published as corrupt", async () => {
    expect(getFuel(await launchWithEntry('{"burnLph":')).readError).toBe("corrupt");
  });

  test("is replaced by the next entry", async () => {
    const app = await launchWithEntry('{"burnLph":');

    await getFuel(app).setFuel("kitfox", createEntry());

    expect(getFuel(await app.restart(1000))).toMatchObject({
      readError: null,
      summary: { totalText: "72" },
    });
  });
});

describe("deleting an aircraft", () => {
  test("removes its estimate only, also in flight", async () => {
    const app = await launchAirborne();

    await app.stores.aircraft.getState().deleteProfile("kitfox");
    await app.fly(CRUISE, 2 * MS_PER_MINUTE);

    expect([...app.storage.entries.keys()].filter((key) => key.startsWith("fuel:"))).toEqual([
      "fuel:zenith",
    ]);
  });

  test("removes an entry that was still being written", async () => {
    const app = await launchWithFuel();
    app.storage.writeDelayMs = 4000;
    app.stores.aircraft.getState().deleteProfile("kitfox");
    await app.fly(PARKED, 1000);

    getFuel(app).setFuel("kitfox", createEntry());
    await app.fly(PARKED, 30_000);

    expect(app.storage.entries.has(FUEL_KEY)).toBe(false);
  });
});

test("a duplicate of an aircraft has no estimate", async () => {
  const app = await launchWithFuel();

  await app.stores.aircraft.getState().duplicateProfile("kitfox");
  const [, copy] = app.stores.aircraft.getState().aircraftList;
  app.updateSettings({ activeProfileId: copy.profile.id });
  await app.fly(PARKED, 1000);

  expect(getFuel(app)).toMatchObject({ aircraft: copy, summary: null });
});
