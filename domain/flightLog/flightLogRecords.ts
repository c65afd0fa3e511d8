import { z } from "zod";
import type { LandedFlight } from "@/types/currentFlight";
import type { FlightTotals, LoggedFlight } from "@/types/flightLog";
import { MS_PER_MINUTE } from "@/utils/units";

/**
 * The limit for all aircraft together. A flight takes under 330 bytes, so even a page with every
 * flight is below Android's 2 MB per value, and the log takes under a third of its 6 MB database.
 */
export const MAX_FLIGHT_COUNT = 5000;
export const MAX_DURATION_MIN = 48 * 60;

/** Only a recent flight can be submitted to the log again. */
const MAX_DELETED_FLIGHT_COUNT = 20;

const loggedFlightSchema = z.object({
  id: z.string(),
  takeoffEpochMs: z.number(),
  durationMs: z.number().nonnegative(),
  isTakeoffObserved: z.boolean(),
  isLandingObserved: z.boolean(),
  maxAltitudeFt: z.number().nullable(),
  maxGroundSpeedKt: z.number().nullable(),
  minLoadFactorG: z.number().nullable(),
  maxLoadFactorG: z.number().nullable(),
  fuelUsedL: z.number().nullable(),
  correctedDurationMin: z.int().positive().nullable(),
}) satisfies z.ZodType<LoggedFlight>;

/** The flights of one aircraft that took off in one UTC year, oldest first. */
export const flightPageSchema = z.object({
  flights: z.array(loggedFlightSchema),
  /** Prevents a repeated submission from restoring a deleted flight. */
  deletedFlights: z.array(loggedFlightSchema.pick({ id: true, durationMs: true })),
});

export const flightIndexSchema = z.object({
  goalHours: z.number().positive().max(1000).nullable(),
  priorHours: z.number().nonnegative().max(50_000).nullable(),
  /** One entry per page. `totals` is null while its page is being written, and must be recounted. */
  pages: z.array(
    z.object({
      year: z.int(),
      totals: z.object({ flightCount: z.int().nonnegative(), durationMin: z.int() }).nullable(),
    })
  ),
});

export type FlightPage = z.infer<typeof flightPageSchema>;
export type FlightIndex = z.infer<typeof flightIndexSchema>;

export const EMPTY_PAGE: FlightPage = { flights: [], deletedFlights: [] };
export const EMPTY_INDEX: FlightIndex = { goalHours: null, priorHours: null, pages: [] };

/** A continued flight keeps its take-off time, so all of its versions belong to one page. */
export function getPageYear({ takeoffEpochMs }: Pick<LoggedFlight, "takeoffEpochMs">): number {
  return new Date(takeoffEpochMs).getUTCFullYear();
}

export function getRecordedDurationMin({ durationMs }: LoggedFlight): number {
  return Math.max(Math.round(durationMs / MS_PER_MINUTE), 1);
}

/** Totals add these whole minutes, so that they equal the sum of the displayed durations. */
export function getDurationMin(flight: LoggedFlight): number {
  return flight.correctedDurationMin ?? getRecordedDurationMin(flight);
}

export function calculateTotals(flights: readonly LoggedFlight[]): FlightTotals {
  return {
    flightCount: flights.length,
    durationMin: flights.reduce((sumMin, flight) => sumMin + getDurationMin(flight), 0),
  };
}

function roundValue(value: number | null, decimalCount: number): number | null {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

/** Rounds each value, which bounds the size of the record. */
export function createLoggedFlight(flight: LandedFlight, fuelUsedL: number | null): LoggedFlight {
  const { id, isTakeoffObserved, isLandingObserved } = flight;
  return {
    id,
    takeoffEpochMs: Math.round(flight.takeoffEpochMs),
    durationMs: Math.round(flight.durationMs),
    isTakeoffObserved,
    isLandingObserved,
    maxAltitudeFt: roundValue(flight.maxAltitudeFt, 0),
    maxGroundSpeedKt: roundValue(flight.maxGroundSpeedKt, 1),
    minLoadFactorG: roundValue(flight.minLoadFactorG, 2),
    maxLoadFactorG: roundValue(flight.maxLoadFactorG, 2),
    fuelUsedL: isTakeoffObserved && isLandingObserved ? roundValue(fuelUsedL, 1) : null,
    correctedDurationMin: null,
  };
}

/** Adds `flight`, or replaces a shorter version of it. Otherwise returns `page` itself. */
export function upsertFlight(page: FlightPage, flight: LoggedFlight): FlightPage {
  const isKnown = [...page.flights, ...page.deletedFlights].some(
    ({ id, durationMs }) => id === flight.id && durationMs >= flight.durationMs
  );
  if (isKnown) {
    return page;
  }
  const flights = [...page.flights.filter(({ id }) => id !== flight.id), flight];
  flights.sort((first, second) => first.takeoffEpochMs - second.takeoffEpochMs);
  return { ...page, flights };
}

export function removeFlight(page: FlightPage, { id, durationMs }: LoggedFlight): FlightPage {
  return {
    flights: page.flights.filter((flight) => flight.id !== id),
    deletedFlights: [...page.deletedFlights, { id, durationMs }].slice(-MAX_DELETED_FLIGHT_COUNT),
  };
}

/** A `durationMin` equal to the recorded duration removes the correction. */
export function correctDuration(page: FlightPage, id: string, durationMin: number): FlightPage {
  return {
    ...page,
    flights: page.flights.map((flight) => {
      const correctedDurationMin =
        durationMin === getRecordedDurationMin(flight) ? null : durationMin;
      return flight.id === id ? { ...flight, correctedDurationMin } : flight;
    }),
  };
}
