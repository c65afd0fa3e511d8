import { getDurationMin } from "@/domain/flightLog/flightLogRecords";
import type { LoggedFlight } from "@/types/flightLog";

export interface MonthRow {
  kind: "month";
  key: string;
  /** The month's newest flight. */
  flight: LoggedFlight;
  durationMin: number;
}

export interface FlightRow {
  kind: "flight";
  key: string;
  flight: LoggedFlight;
  /** 1 for the oldest flight. */
  flightNumber: number;
  /** The duration of all newer flights. */
  laterDurationMin: number;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function getMonthIndex({ takeoffEpochMs }: LoggedFlight): number {
  const date = new Date(takeoffEpochMs);
  return date.getFullYear() * 12 + date.getMonth();
}

/** Returns one row per flight, with a heading before each local month. `flights` is newest first. */
export function createFlightRows(flights: readonly LoggedFlight[]): (MonthRow | FlightRow)[] {
  const monthIndexes = flights.map(getMonthIndex);
  const rows: (MonthRow | FlightRow)[] = [];
  let monthRow: MonthRow | undefined;
  let laterDurationMin = 0;
  for (const [index, flight] of flights.entries()) {
    const isFirstOfMonth = monthIndexes[index] !== monthIndexes[index - 1];
    if (monthRow === undefined || isFirstOfMonth) {
      monthRow = { kind: "month", key: `month-${monthIndexes[index]}`, flight, durationMin: 0 };
      rows.push(monthRow);
    }
    rows.push({
      kind: "flight",
      key: flight.id,
      flight,
      flightNumber: flights.length - index,
      laterDurationMin,
      isFirstOfMonth,
      isLastOfMonth: monthIndexes[index] !== monthIndexes[index + 1],
    });
    monthRow.durationMin += getDurationMin(flight);
    laterDurationMin += getDurationMin(flight);
  }
  return rows;
}
