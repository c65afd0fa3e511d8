import storedRecord from "@/__tests__/storage/currentFlightFormat1.json";
import {
  CRUISE,
  launchAndTakeOff,
  launchFlight,
  PARKED,
  TAKEOFF_ROLL,
} from "@/__tests__/support/launchFlight";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createStorageEntries } from "@/dev/storedData";
import { createFlightRecord, flightRecordSchema } from "@/domain/currentFlight/flightRecord";

const KEY = "currentFlight";

beforeEach(() => {
  jest.useFakeTimers({ now: storedRecord.savedAtEpochMs });
});

/** Rejects the writes of the flight log, so that landed flights stay in `unloggedFlights`. */
function createStorage(recordText, shouldReject = () => false) {
  const storage = createMemoryStorage(
    createStorageEntries({
      settings: { altitudeBugFt: 3500 },
      rawEntries: recordText === undefined ? {} : { [KEY]: recordText },
    })
  );
  storage.shouldReject = (operation, key) =>
    key === KEY ? shouldReject(operation) : operation !== "get";
  return storage;
}

function countWrites({ storage }) {
  return storage.writtenKeys.filter((key) => key === KEY).length;
}

function listUnloggedIds(app) {
  return app.getFlightState().unloggedFlights.map(({ id }) => id);
}

async function flyAndLand(storage = createStorage()) {
  const app = await launchAndTakeOff(10, { storage });
  await app.fly(PARKED, 31_000);
  return app;
}

test("format 1 loads with every field", async () => {
  const storage = createStorage(JSON.stringify(storedRecord));
  const app = await launchFlight({ storage, flight: { altitudeFt: 3500 } });
  expect(createFlightRecord(app.getFlightState().realTracker, Date.now())).toEqual(storedRecord);
});

describe("writes", () => {
  test("do not occur on the ground", async () => {
    const app = await launchFlight();
    await app.fly({ ...PARKED, groundSpeedKt: 8 }, 60_000);
    await app.fly(PARKED, 60_000);
    expect(countWrites(app)).toBe(0);
  });

  test("do not occur for the demo's flight", async () => {
    const app = await launchFlight({ settings: { demoMode: true } });
    await app.fly(PARKED, 40_000);
    expect(countWrites(app)).toBe(0);
  });

  test("occur at take-off and then twice a minute", async () => {
    expect(countWrites(await launchAndTakeOff(120))).toBe(5);
  });

  test("occur when the altitude alert arms", async () => {
    const app = await launchAndTakeOff(1, { storage: createStorage() });
    await app.fly({ altitudeFt: 3500 }, 1000);
    expect(JSON.parse(app.storage.entries.get(KEY)).altitudeAlert.phase).toBe("captured");
  });

  test("remove the take-off point at the landing", async () => {
    expect((await flyAndLand()).storage.entries.get(KEY)).not.toMatch(/latitude|longitude/);
  });

  test("remove the record 3 minutes after a logged landing", async () => {
    const app = await flyAndLand();
    app.getFlightState().confirmFlightLogged(app.getFlightState().lastLanding);
    await app.fly(PARKED, 180_000);
    expect(app.storage.entries.has(KEY)).toBe(false);
  });

  test("that fail are repeated on the ground", async () => {
    let isFull = true;
    const app = await flyAndLand(createStorage(undefined, (type) => isFull && type !== "get"));
    isFull = false;
    await app.fly(PARKED, 30_000);
    expect(JSON.parse(app.storage.entries.get(KEY)).unloggedFlights).toHaveLength(1);
  });

  test("that fail show one toast", async () => {
    const storage = createMemoryStorage(createStorageEntries());
    storage.shouldReject = (operation, key) => key === KEY && operation !== "get";
    const app = await launchAndTakeOff(1, { storage });
    const { message, dismissToast } = app.stores.toast.getState();
    dismissToast();
    await app.fly(CRUISE, 61_000);
    expect(message.text).toMatch(/^Could not save this flight/);
    expect(app.stores.toast.getState().message).toBeNull();
  });
});

describe("unloggedFlights", () => {
  test("is stored with the landing", async () => {
    const app = await flyAndLand();
    expect(flightRecordSchema.parse(JSON.parse(app.storage.entries.get(KEY)))).toMatchObject({
      airborne: null,
      unloggedFlights: [app.getFlightState().lastLanding],
    });
  });

  test("omits a fast taxi that never climbs", async () => {
    const app = await launchFlight({ storage: createStorage() });
    await app.fly(TAKEOFF_ROLL, 15_000);
    await app.fly(PARKED, 31_000);
    expect(app.getFlightState()).toMatchObject({ flightPhase: "parked", unloggedFlights: [] });
  });

  test("keeps a continued flight when only its first landing is confirmed", async () => {
    const app = await flyAndLand();
    const firstLanding = app.getFlightState().lastLanding;
    await app.fly(CRUISE, 20_000);
    await app.fly(PARKED, 31_000);
    app.getFlightState().confirmFlightLogged(firstLanding);
    expect(listUnloggedIds(app)).toEqual([firstLanding.id]);
  });
});

describe("a record whose read was rejected", () => {
  async function launchUnread(flight) {
    const rejections = { isReadRejected: true };
    const storage = createStorage(
      JSON.stringify(storedRecord),
      (operation) => operation === "get" && rejections.isReadRejected
    );
    return { app: await launchFlight({ storage, flight }), rejections };
  }

  test("is not overwritten while it stays unread", async () => {
    const { app } = await launchUnread(CRUISE);
    await app.fly(CRUISE, 40_000);
    expect(JSON.parse(app.storage.entries.get(KEY))).toEqual(storedRecord);
  });

  test("continues its flight once it is read in the air", async () => {
    const { app, rejections } = await launchUnread(CRUISE);
    rejections.isReadRejected = false;
    await app.fly(CRUISE, 10_000);
    expect(app.getFlightState().flightTimeS).toBe(1210);
  });

  test("adds its flights to unloggedFlights once it is read at a new take-off", async () => {
    const { app, rejections } = await launchUnread(PARKED);
    rejections.isReadRejected = false;
    await app.fly(TAKEOFF_ROLL, 6000);
    expect(listUnloggedIds(app)).toEqual(["first-flight", "second-flight"]);
  });
});

test("a corrupt record is reported at launch", async () => {
  const app = await launchFlight({ storage: createStorage("{") });
  expect(app.stores.toast.getState().message.text).toMatch(/^Could not read your last flight/);
});
