import {
  createLogStorage,
  INDEX_KEY,
  launchFlightLog,
  PAGE_KEY,
  PROFILE_ID,
} from "@/__tests__/store/flightLog/launchFlightLog";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import {
  createFlightLogEntries,
  createSampleFlight,
  createSampleFlights,
  createUnloggedFlightEntries,
} from "@/dev/sampleFlights";
import { MAX_FLIGHT_COUNT } from "@/domain/flightLog/flightLogRecords";

/** 84, 66 and 96 minutes. */
const FLIGHTS = createSampleFlights(3);
const LOG_ENTRIES = createFlightLogEntries(FLIGHTS, { goalHours: 40 });
const NEW_FLIGHT = createSampleFlight(0, { id: "new", takeoffEpochMs: Date.parse("2026-11-01") });
const NEW_FLIGHT_ENTRIES = createUnloggedFlightEntries([NEW_FLIGHT]);

function listLogKeys(storage) {
  return [...storage.entries.keys()].filter((key) => key.startsWith("flight"));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("at launch", () => {
  test("the totals are known", async () => {
    const app = await launchFlightLog(createLogStorage(LOG_ENTRIES));
    expect(app.getLog().summary).toEqual({
      flightCount: 3,
      durationMin: 246,
      goalHours: 40,
      priorHours: null,
    });
  });

  test("no page of flights is read", async () => {
    const storage = createLogStorage(LOG_ENTRIES);
    const getItem = jest.spyOn(storage, "getItem");
    await launchFlightLog(storage);
    expect(getItem).not.toHaveBeenCalledWith(PAGE_KEY);
  });

  test("a landed flight moves into the log", async () => {
    const app = await launchFlightLog(createLogStorage({ ...LOG_ENTRIES, ...NEW_FLIGHT_ENTRIES }));
    expect([app.getLog().summary.flightCount, app.countUnloggedFlights()]).toEqual([4, 0]);
  });

  test.each([
    ["of a deleted aircraft", "deleted", PROFILE_ID],
    ["without an aircraft, while none is active,", null, null],
  ])("a flight %s is discarded", async (_description, profileId, activeProfileId) => {
    const storage = createLogStorage(createUnloggedFlightEntries([NEW_FLIGHT], profileId), {
      settings: { activeProfileId },
    });
    const app = await launchFlightLog(storage);
    expect([listLogKeys(storage), app.countUnloggedFlights()]).toEqual([[], 0]);
  });

  test("a flight is logged although the read of the profiles is rejected", async () => {
    const storage = createLogStorage(NEW_FLIGHT_ENTRIES);
    storage.shouldReject = (operation, key) => operation === "get" && key === "profiles";
    await launchFlightLog(storage);
    storage.shouldReject = () => false;
    expect((await launchFlightLog(storage)).getLog().summary.flightCount).toBe(1);
  });
});

describe("a change", () => {
  test("of a duration changes the total", async () => {
    const app = await launchFlightLog(createLogStorage(LOG_ENTRIES));
    await app.getState().saveDuration(PROFILE_ID, FLIGHTS[0], 90);
    expect(app.getLog().summary.durationMin).toBe(252);
  });

  test("back to the recorded duration removes the correction", async () => {
    const app = await launchFlightLog(createLogStorage(LOG_ENTRIES));
    await app.getState().saveDuration(PROFILE_ID, FLIGHTS[0], 90);
    await app.getState().saveDuration(PROFILE_ID, FLIGHTS[0], 84);
    expect(await app.readFlights()).toEqual(FLIGHTS);
  });

  test("of the hour settings survives a relaunch with the totals", async () => {
    const storage = createLogStorage(LOG_ENTRIES);
    const settings = { goalHours: 25, priorHours: 3.5 };
    await (await launchFlightLog(storage)).getState().saveHourSettings(PROFILE_ID, settings);
    expect((await launchFlightLog(storage)).getLog().summary).toMatchObject({
      ...settings,
      flightCount: 3,
    });
  });

  test("that is rejected leaves the flights and shows a toast", async () => {
    const storage = createLogStorage(LOG_ENTRIES);
    const app = await launchFlightLog(storage);
    storage.shouldReject = (operation, key) => operation === "set" && key === PAGE_KEY;
    expect(await app.getState().deleteFlight(PROFILE_ID, FLIGHTS[1])).toBe(false);
    expect(await app.readFlights()).toEqual(FLIGHTS);
    expect(app.getToastText()).toBe("Could not delete the flight. Try again.");
  });
});

describe.each([INDEX_KEY, PAGE_KEY])("while the read of %s is rejected", (unreadKey) => {
  async function launchUnread() {
    const storage = createLogStorage({ ...LOG_ENTRIES, ...NEW_FLIGHT_ENTRIES });
    storage.shouldReject = (operation, key) => operation === "get" && key === unreadKey;
    return { storage, app: await launchFlightLog(storage) };
  }

  test("the list is unread rather than empty", async () => {
    const { app } = await launchUnread();
    await app.getState().openLog(PROFILE_ID);
    expect(app.getLog().list).toBe("rejected");
  });

  test("a landed flight replaces nothing", async () => {
    const { storage } = await launchUnread();
    expect(Object.fromEntries(storage.entries)).toMatchObject(LOG_ENTRIES);
  });

  test("opening the log after the fault logs the landed flight", async () => {
    const { storage, app } = await launchUnread();
    storage.shouldReject = () => false;
    expect(await app.readFlights()).toHaveLength(4);
  });
});

test("a corrupt index is rebuilt from the pages", async () => {
  const flights = createSampleFlights(60);
  const storage = createLogStorage({ ...createFlightLogEntries(flights), [INDEX_KEY]: "{" });
  expect(await (await launchFlightLog(storage)).readFlights()).toEqual(flights);
});

describe("a corrupt page", () => {
  const entries = { ...LOG_ENTRIES, ...NEW_FLIGHT_ENTRIES, [PAGE_KEY]: "{" };

  test("is not replaced by a landed flight", async () => {
    const storage = createLogStorage(entries);
    const app = await launchFlightLog(storage);
    expect([storage.entries.get(PAGE_KEY), app.countUnloggedFlights()]).toEqual(["{", 1]);
  });

  test("accepts the landed flight once the pilot has deleted it", async () => {
    const app = await launchFlightLog(createLogStorage(entries));
    await app.getState().deleteDamagedYear(PROFILE_ID, 2026);
    expect(await app.readFlights()).toMatchObject([{ id: "new" }]);
  });
});

describe("at the limit, counted over all aircraft", () => {
  function launchFullLog() {
    const otherFlights = createSampleFlights(MAX_FLIGHT_COUNT - FLIGHTS.length, 1);
    const otherEntries = createFlightLogEntries(otherFlights, { profileId: "other" });
    const aircraftList = [createSampleAircraft(), createSampleAircraft({ id: "other" })];
    const entries = { ...LOG_ENTRIES, ...otherEntries, ...NEW_FLIGHT_ENTRIES };
    return launchFlightLog(createLogStorage(entries, { aircraftList }));
  }

  test("a toast reports that the log is full", async () => {
    expect((await launchFullLog()).getToastText()).toMatch(/^The flight log is full/);
  });

  test("neither an old flight nor the new one is dropped", async () => {
    const app = await launchFullLog();
    expect([await app.readFlights(), app.countUnloggedFlights()]).toEqual([FLIGHTS, 1]);
  });

  test("deleting a flight logs the waiting one", async () => {
    const app = await launchFullLog();
    await app.getState().deleteFlight(PROFILE_ID, FLIGHTS[2]);
    expect((await app.readFlights())[0].id).toBe("new");
  });
});

test("deleting an aircraft removes its index and every page", async () => {
  const storage = createLogStorage(createFlightLogEntries(createSampleFlights(120)));
  const { stores } = await launchFlightLog(storage);
  await stores.aircraft.getState().deleteProfile(PROFILE_ID);
  expect(listLogKeys(storage)).toEqual([]);
});

test("a duplicated aircraft has no flights and no goal", async () => {
  const app = await launchFlightLog(createLogStorage(LOG_ENTRIES));
  await app.stores.aircraft.getState().duplicateProfile(PROFILE_ID);
  await jest.advanceTimersByTimeAsync(0);
  const [, copy] = app.stores.aircraft.getState().aircraftList;
  expect(app.getState().logsByProfileId[copy.profile.id].summary).toEqual({
    flightCount: 0,
    durationMin: 0,
    goalHours: null,
    priorHours: null,
  });
});
