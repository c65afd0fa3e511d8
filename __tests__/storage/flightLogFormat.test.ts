import FORMAT_1_ENTRIES from "@/__tests__/storage/flightLogFormat1.json";
import {
  createLogStorage,
  launchFlightLog,
  PROFILE_ID,
} from "@/__tests__/store/flightLog/launchFlightLog";
import { createFlightLogEntries, createSampleFlight } from "@/dev/sampleFlights";
import { createLoggedFlight, MAX_FLIGHT_COUNT } from "@/domain/flightLog/flightLogRecords";

// The fixture is what released versions have written. Never edit it; add a fixture for a new format.

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("format 1 opens with its totals, including those of an interrupted write", async () => {
  const app = await launchFlightLog(createLogStorage(FORMAT_1_ENTRIES));
  expect(app.getLog().summary).toEqual({
    flightCount: 2,
    durationMin: 179,
    goalHours: 40,
    priorHours: 2.5,
  });
});

test("format 1 opens with every field of every flight", async () => {
  const app = await launchFlightLog(createLogStorage(FORMAT_1_ENTRIES));
  const storedFlights = [2026, 2025].flatMap(
    (year) => JSON.parse(FORMAT_1_ENTRIES[`flights:kitfox:${year}`]).flights
  );
  expect(await app.readFlights()).toEqual(storedFlights);
});

test("a rewritten page has the text of format 1", async () => {
  const storage = createLogStorage(FORMAT_1_ENTRIES);
  const app = await launchFlightLog(storage);
  const [flight] = await app.readFlights();
  await app.getState().saveDuration(PROFILE_ID, flight, 84);
  expect(storage.writtenKeys).toContain("flights:kitfox:2026");
  expect(storage.entries.get("flights:kitfox:2026")).toBe(FORMAT_1_ENTRIES["flights:kitfox:2026"]);
});

test("a full log of the longest records fits Android's limit per value in a single year", () => {
  const landedFlight = createSampleFlight(0, {
    durationMs: 172_799_999.123_456,
    isTakeoffObserved: false,
    isLandingObserved: false,
    maxAltitudeFt: 59_999.123_456,
    maxGroundSpeedKt: 399.123_456,
    minLoadFactorG: -10.123_456,
    maxLoadFactorG: 12.123_456,
  });
  const flight = { ...createLoggedFlight(landedFlight, null), fuelUsedL: 3999.9 };
  const entries = createFlightLogEntries(new Array(MAX_FLIGHT_COUNT).fill(flight));
  expect(Buffer.byteLength(Object.values(entries).join(""))).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});
