import Papa from "papaparse";
import {
  formatFlightDates,
  formatFlightTimes,
  listFlightNotes,
} from "@/domain/flightLog/flightFormat";
import { getDurationMin } from "@/domain/flightLog/flightLogRecords";
import { FLIGHT_CSV_TEXT as TEXT } from "@/i18n/flightLogText";
import type { AircraftProfile } from "@/types/aircraft";
import type { LoggedFlight } from "@/types/flightLog";
import type { DisplayUnits, Unit } from "@/types/settings";
import { convertToDisplayUnit, UNITS } from "@/utils/units";

/** Excel reads a file without this mark in the system's code page instead of UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's own pattern misses a formula after white space or with a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;
const UNSAFE_FILE_NAME_CHARACTERS = /[^A-Za-z0-9-]+/g;

function convertValue(storedValue: number | null, unit: Unit): number | null {
  return storedValue === null
    ? null
    : Number(convertToDisplayUnit(storedValue, unit).toFixed(UNITS[unit].decimalCount));
}

/** Returns "2026-10-17 09:42", which spreadsheets parse as a date and time. */
function formatUtcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 16).replace("T", " ");
}

/** Returns one row per flight, oldest first. `flights` is newest first. An unknown value is empty. */
export function formatFlightsCsv(
  profile: AircraftProfile,
  flights: readonly LoggedFlight[],
  { speedUnit, volumeUnit }: Pick<DisplayUnits, "speedUnit" | "volumeUnit">
): string {
  const data = [...flights].reverse().map((flight, index) => {
    const { takeoff, landing } = formatFlightTimes(flight);
    return [
      profile.name,
      profile.registration,
      index + 1,
      formatFlightDates(flight).isoDate,
      takeoff,
      landing,
      formatUtcTime(flight.takeoffEpochMs),
      getDurationMin(flight),
      Number((getDurationMin(flight) / 60).toFixed(2)),
      flight.maxAltitudeFt,
      convertValue(flight.maxGroundSpeedKt, speedUnit),
      flight.minLoadFactorG,
      flight.maxLoadFactorG,
      convertValue(flight.fuelUsedL, volumeUnit),
      listFlightNotes(flight).join(". "),
    ];
  });
  const fields = TEXT.formatColumns(UNITS[speedUnit].symbol, UNITS[volumeUnit].symbol);
  // The names are always quoted, because some spreadsheets also split at semicolons and tabs.
  const csv = Papa.unparse(
    { fields, data },
    { escapeFormulae: FORMULA_PATTERN, quotes: [true, true] }
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

export function formatCsvFileName({ name, registration }: AircraftProfile): string {
  const baseName = `${TEXT.fileNamePrefix} ${registration ?? name}`;
  return `${baseName.replace(UNSAFE_FILE_NAME_CHARACTERS, " ").trim()}.csv`;
}
