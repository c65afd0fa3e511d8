import { array, assert, asyncProperty, boolean, constantFrom, integer, record } from "fast-check";
import {
  createLogStorage,
  launchFlightLog,
  PROFILE_ID,
} from "@/__tests__/store/flightLog/launchFlightLog";
import { createMemoryStorage } from "@/dev/memoryStorage";
import {
  createFlightLogEntries,
  createSampleFlights,
  createUnloggedFlightEntries,
} from "@/dev/sampleFlights";
import { calculateTotals } from "@/domain/flightLog/flightLogRecords";

/** Six flights over three years. The newest three have landed and are not logged yet. */
const FLIGHTS = createSampleFlights(6, 150);
const INITIAL_ENTRIES = Object.fromEntries(
  createLogStorage({
    ...createFlightLogEntries(FLIGHTS.slice(3)),
    ...createUnloggedFlightEntries(FLIGHTS.slice(0, 3)),
  }).entries
);

/** One run of the app: which storage operations fail, when it stops, and what the pilot does. */
const runs = record({
  rejections: array(constantFrom(false, false, false, true), { maxLength: 40, size: "max" }),
  rejectsHandOverWrites: boolean(),
  stopWriteIndex: integer({ min: 0, max: 25 }),
  actions: array(
    record({ kind: constantFrom("delete", "correct"), index: integer({ min: 0, max: 5 }) }),
    { maxLength: 3 }
  ),
});

/** After write number `stopWriteIndex`, nothing reaches `entries`, as after a force-quit. */
function createFaultyStorage(entries, { rejections, rejectsHandOverWrites, stopWriteIndex }) {
  const storage = createMemoryStorage(entries);
  let operationCount = 0;
  storage.isStopped = () => storage.writtenKeys.length >= stopWriteIndex;
  storage.shouldReject = (operation, key) => {
    operationCount += 1;
    const isBlocked = storage.isStopped() || (rejectsHandOverWrites && key === "currentFlight");
    return (operation !== "get" && isBlocked) || rejections[operationCount] === true;
  };
  return storage;
}

/** Applies the run's actions, and records in `expectedFlights` each one that reported success. */
async function applyActions(app, actions, expectedFlights) {
  for (const { kind, index } of actions) {
    await app.getState().openLog(PROFILE_ID);
    const flight = app.getLog().list.flights?.[index];
    if (flight === undefined) {
      continue;
    }
    if (kind === "delete" && (await app.getState().deleteFlight(PROFILE_ID, flight))) {
      expectedFlights.delete(flight.id);
    }
    if (kind === "correct" && (await app.getState().saveDuration(PROFILE_ID, flight, 200))) {
      expectedFlights.set(flight.id, 200);
    }
  }
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("no sequence of terminations and rejected operations loses, duplicates or restores a flight", async () => {
  await assert(
    asyncProperty(array(runs, { minLength: 1, maxLength: 4 }), async (appRuns) => {
      const expectedFlights = new Map(FLIGHTS.map(({ id }) => [id, null]));
      let entries = INITIAL_ENTRIES;
      for (const run of appRuns) {
        const storage = createFaultyStorage(entries, run);
        await applyActions(await launchFlightLog(storage), run.actions, expectedFlights);
        entries = Object.fromEntries(storage.entries);
      }

      const app = await launchFlightLog(createMemoryStorage(entries));
      const { summary } = app.getLog();
      const flights = await app.readFlights();
      expect(flights.map(({ id, correctedDurationMin }) => [id, correctedDurationMin])).toEqual([
        ...expectedFlights,
      ]);
      expect(summary).toMatchObject(calculateTotals(flights));
    }),
    { seed: 912, numRuns: 400 }
  );
});
