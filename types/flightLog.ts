import type { LandedFlight } from "@/types/currentFlight";
import type { ReadError } from "@/types/storage";

/** The summary of one flight. It contains no position and no samples. */
export interface LoggedFlight extends Omit<LandedFlight, "profileId" | "minAltitudeFt"> {
  /** The fuel estimate's burn; null if it did not cover the whole flight. */
  fuelUsedL: number | null;
  /** The pilot's replacement for `durationMs`. */
  correctedDurationMin: number | null;
}

export interface FlightTotals {
  flightCount: number;
  durationMin: number;
}

export interface HourSettings {
  /** The test phase's length. */
  goalHours: number | null;
  /** Hours flown before the first logged flight. */
  priorHours: number | null;
}

export type FlightLogSummary = FlightTotals & HourSettings;

/** The flights of one aircraft, newest first, without those of `damagedYears`. */
export interface FlightList {
  flights: readonly LoggedFlight[];
  damagedYears: readonly number[];
}

export interface AircraftFlightLog {
  /** Null while the log's index is unread. */
  summary: FlightLogSummary | null;
  /** Null until the log has been opened. */
  list: FlightList | Extract<ReadError, "rejected"> | null;
}
