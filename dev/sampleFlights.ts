import type { FlightRecord } from "@/domain/currentFlight/flightRecord";
import {
  calculateTotals,
  type FlightIndex,
  getPageYear,
} from "@/domain/flightLog/flightLogRecords";
import { CURRENT_FLIGHT_KEY, getFlightIndexKey, getFlightPageKey } from "@/storage/storageKeys";
import type { HourSettings, LoggedFlight } from "@/types/flightLog";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/utils/units";

const NEWEST_TAKEOFF_EPOCH_MS = Date.parse("2026-10-17T09:42:00Z");
const MS_PER_DAY = 24 * MS_PER_HOUR;
const DURATIONS_MIN = [84, 66, 96, 78, 90, 54, 72, 75, 57, 45, 27];

/** `index` 0 is the newest flight, and each further one is `intervalDays` older. */
export function createSampleFlight(
  index: number,
  fields: Partial<LoggedFlight> = {},
  intervalDays = 7
): LoggedFlight {
  const durationMin = DURATIONS_MIN[index % DURATIONS_MIN.length] ?? 0;
  const takeoffOffsetMs = ((index * 137) % 420) * MS_PER_MINUTE - index * intervalDays * MS_PER_DAY;
  return {
    // As long as a UUID, so that storage sizes are realistic.
    id: `flight-${String(index).padStart(29, "0")}`,
    takeoffEpochMs: NEWEST_TAKEOFF_EPOCH_MS + takeoffOffsetMs,
    durationMs: durationMin * MS_PER_MINUTE,
    isTakeoffObserved: true,
    isLandingObserved: true,
    maxAltitudeFt: 5520 - ((index * 730) % 3000),
    maxGroundSpeedKt: 112 - ((index * 7) % 20),
    minLoadFactorG: (4 + (index % 4)) / 10,
    maxLoadFactorG: (21 - (index % 7)) / 10,
    fuelUsedL: (durationMin * 3) / 10,
    correctedDurationMin: null,
    ...fields,
  };
}

export function createSampleFlights(flightCount: number, intervalDays = 7): LoggedFlight[] {
  return Array.from({ length: flightCount }, (_, index) =>
    createSampleFlight(index, {}, intervalDays)
  );
}

/** Returns the storage entries of a log with `flights`, which is newest first. */
export function createFlightLogEntries(
  flights: readonly LoggedFlight[],
  { profileId = "kitfox", ...hourSettings }: Partial<HourSettings> & { profileId?: string } = {}
): Record<string, string> {
  const oldestFirst = [...flights].reverse();
  const index: FlightIndex = { goalHours: null, priorHours: null, ...hourSettings, pages: [] };
  const entries: Record<string, string> = {};
  for (const year of new Set(oldestFirst.map(getPageYear))) {
    const pageFlights = oldestFirst.filter((flight) => getPageYear(flight) === year);
    const page = { flights: pageFlights, deletedFlights: [] };
    entries[getFlightPageKey(profileId, year)] = JSON.stringify(page);
    index.pages.push({ year, totals: calculateTotals(pageFlights) });
  }
  return { ...entries, [getFlightIndexKey(profileId)]: JSON.stringify(index) };
}

/** Returns the storage entry of `flights` that have landed and are not in the log yet. */
export function createUnloggedFlightEntries(
  flights: readonly LoggedFlight[],
  profileId: string | null = "kitfox"
): Record<string, string> {
  const record: FlightRecord = {
    savedAtEpochMs: 0,
    airborne: null,
    altitudeAlert: { bugFt: null, phase: "approaching" },
    taxiBack: null,
    unloggedFlights: flights.map((flight) => ({ ...flight, profileId, minAltitudeFt: 800 })),
  };
  return { [CURRENT_FLIGHT_KEY]: JSON.stringify(record) };
}
