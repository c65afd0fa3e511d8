import { bindFlightLog, PAGE_KEY, PROFILE_ID } from "@/__tests__/store/flightLog/launchFlightLog";
import {
  CRUISE,
  launchAndTakeOff,
  launchFlight,
  PARKED,
  TAKEOFF_ROLL,
} from "@/__tests__/support/launchFlight";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createSampleAircraft } from "@/dev/sampleAircraft";

const LANDING_DURATION_MS = 35_000;
const FUEL_ENTRY = {
  tanks: createSampleAircraft().tanks.map((tank) => ({ ...tank, levelL: 36 })),
  feedingTankId: null,
  burnLph: 18,
  reserveMin: 30,
  reminderMin: null,
};

function readFlights(app) {
  return bindFlightLog(app.stores).readFlights();
}

async function launchAndLand(flightTimeS = 120) {
  const app = await launchAndTakeOff(flightTimeS);
  await app.fly(PARKED, LANDING_DURATION_MS);
  return app;
}

async function flyCircuit(app) {
  await app.fly(TAKEOFF_ROLL, 5500);
  await app.fly(CRUISE, 60_000);
  await app.fly(PARKED, LANDING_DURATION_MS);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-10-17T09:42:00Z") }));
afterEach(() => jest.useRealTimers());

test("a flight is in the log within 35 s of stopping, with its extremes", async () => {
  const app = await launchAndLand();
  const page = JSON.parse(app.storage.entries.get(PAGE_KEY));
  expect(page.flights).toMatchObject([
    { maxAltitudeFt: 3000, maxGroundSpeedKt: 96, isTakeoffObserved: true, isLandingObserved: true },
  ]);
});

test("the duration is the flight timer's reading after the landing", async () => {
  const app = await launchAndLand(120);
  const [{ durationMs }] = await readFlights(app);
  expect(Math.floor(durationMs / 1000)).toBe(app.getFlightState().flightTimeS);
});

test("no position remains in storage after the landing", async () => {
  const { storage } = await launchAndLand();
  expect([...storage.entries.values()].join()).not.toMatch(/latitude|longitude|43\.98|88\.56/);
});

test("a take-off within 3 minutes extends the same entry", async () => {
  const app = await launchAndLand();
  const [firstVersion] = await readFlights(app);
  await flyCircuit(app);
  const flights = await readFlights(app);
  expect(flights).toMatchObject([{ id: firstVersion.id }]);
  expect(flights[0].durationMs).toBeGreaterThan(firstVersion.durationMs + 60_000);
});

test("a take-off after 3 minutes adds an entry", async () => {
  const app = await launchAndLand();
  await app.fly(PARKED, 180_000);
  await flyCircuit(app);
  expect(await readFlights(app)).toHaveLength(2);
});

test("a fast taxi that never climbs adds nothing", async () => {
  const app = await launchFlight();
  await app.fly(PARKED, 1000);
  await app.fly(TAKEOFF_ROLL, 20_000);
  await app.fly(PARKED, LANDING_DURATION_MS);
  expect(await readFlights(app)).toEqual([]);
});

test("level cruise is logged if neither its take-off nor its landing was observed", async () => {
  const app = await launchFlight({ flight: CRUISE });
  await app.fly(CRUISE, 360_000);
  expect(await readFlights(await app.restart(3_600_000))).toHaveLength(1);
});

test("a flight without any reliable altitude is logged", async () => {
  const app = await launchFlight({ flight: { ...PARKED, verticalAccuracyM: 80 } });
  await app.fly({ ...CRUISE, verticalAccuracyM: 80 }, 360_000);
  expect(await readFlights(await app.restart(3_600_000))).toHaveLength(1);
});

test("6 minutes of fast taxi runs add nothing", async () => {
  const app = await launchFlight();
  await app.fly(TAKEOFF_ROLL, 360_000);
  await app.fly(PARKED, LANDING_DURATION_MS);
  expect(await readFlights(app)).toEqual([]);
});

describe("a flight that took off without an active aircraft", () => {
  const options = { settings: { activeProfileId: null } };

  test("is logged for the aircraft that is active at the landing", async () => {
    const app = await launchAndTakeOff(60, options);
    await app.updateSettings({ activeProfileId: PROFILE_ID });
    await app.fly(PARKED, LANDING_DURATION_MS);
    expect(await readFlights(app)).toHaveLength(1);
  });

  test("is reported as not logged if none is active at the landing", async () => {
    const app = await launchAndTakeOff(60, options);
    await app.fly(PARKED, LANDING_DURATION_MS);
    expect(bindFlightLog(app.stores).getToastText()).toMatch(/^This flight was not logged/);
  });
});

test("deleting an aircraft removes the exported file", async () => {
  const app = await launchFlight();
  await app.stores.aircraft.getState().deleteProfile(PROFILE_ID);
  expect(app.removeCsvFile).toHaveBeenCalledTimes(1);
});

test("the demo adds nothing", async () => {
  const app = await launchFlight({ settings: { demoMode: true } });
  await app.fly(PARKED, 130_000);
  await app.updateSettings({ demoMode: false });
  await app.fly(PARKED, LANDING_DURATION_MS);
  expect(await readFlights(app)).toEqual([]);
});

test("a flight that the app did not see end is marked", async () => {
  const app = await (await launchAndTakeOff(120)).restart(3_600_000);
  expect(await readFlights(app)).toMatchObject([{ isLandingObserved: false, fuelUsedL: null }]);
});

test("fuel used is empty without an estimate", async () => {
  expect(await readFlights(await launchAndLand())).toMatchObject([{ fuelUsedL: null }]);
});

test("ten minutes at 18 L/h are logged as 3 L", async () => {
  const app = await launchFlight({ settings: { sensorSource: "none" } });
  await app.stores.fuel.getState().setFuel(PROFILE_ID, FUEL_ENTRY);
  await app.fly(PARKED, 1000);
  await app.fly(TAKEOFF_ROLL, 5500);
  await app.fly(CRUISE, 595_000);
  await app.fly(PARKED, LANDING_DURATION_MS);
  const [{ fuelUsedL }] = await readFlights(app);
  expect(fuelUsedL).toBeCloseTo(3, 0);
});

test("a stop after any write of a landing leaves exactly one flight", async () => {
  const app = await launchAndTakeOff(120);
  const snapshots = [];
  app.storage.shouldReject = (operation) => {
    if (operation !== "get") {
      snapshots.push(Object.fromEntries(app.storage.entries));
    }
    return false;
  };
  await app.fly(PARKED, LANDING_DURATION_MS);
  const landingSnapshots = [...snapshots, Object.fromEntries(app.storage.entries)];

  const flightCounts = [];
  for (const entries of landingSnapshots) {
    const relaunchedApp = await launchFlight({ storage: createMemoryStorage(entries) });
    await relaunchedApp.fly(PARKED, LANDING_DURATION_MS);
    flightCounts.push((await readFlights(relaunchedApp)).length);
  }
  expect(landingSnapshots.length).toBeGreaterThan(4);
  expect(flightCounts).toEqual(landingSnapshots.map(() => 1));
});
