import { z } from "zod";
import {
  applySensorGap,
  endFlight,
  type FlightTracker,
  INITIAL_FLIGHT_TRACKER,
} from "@/domain/currentFlight/flightTracker";

const durationSchema = z.number().nonnegative();

const flightSummarySchema = z.object({
  id: z.string(),
  profileId: z.string().nullable(),
  takeoffEpochMs: z.number(),
  isTakeoffObserved: z.boolean(),
  durationMs: durationSchema,
  minAltitudeFt: z.number().nullable(),
  maxAltitudeFt: z.number().nullable(),
  maxGroundSpeedKt: z.number().nullable(),
  minLoadFactorG: z.number().nullable(),
  maxLoadFactorG: z.number().nullable(),
});

const landedFlightSchema = flightSummarySchema.extend({ isLandingObserved: z.boolean() });

const geoPointSchema = z.object({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
});

/** One record, so that a landing moves a flight from `airborne` to `unloggedFlights` atomically. */
export const flightRecordSchema = z.object({
  savedAtEpochMs: z.number(),
  airborne: z
    .object({
      flight: flightSummarySchema.extend({ takeoffPoint: geoPointSchema.nullable() }),
      lastObservedMs: durationSchema,
      landingMs: durationSchema.nullable(),
      gapStartMs: durationSchema.nullable(),
    })
    .nullable(),
  altitudeAlert: z.object({
    bugFt: z.number().nullable(),
    phase: z.enum(["approaching", "captured", "deviating"]),
  }),
  taxiBack: z.object({ flight: landedFlightSchema, groundTimeMs: durationSchema }).nullable(),
  unloggedFlights: z.array(landedFlightSchema).readonly(),
});

export type FlightRecord = z.infer<typeof flightRecordSchema>;

/** Returns null when no state must persist across a restart. A landed flight has no position. */
export function createFlightRecord(tracker: FlightTracker, epochMs: number): FlightRecord | null {
  const { airborne, altitudeAlert, taxiBack, unloggedFlights } = tracker;
  if (airborne === null && taxiBack === null && unloggedFlights.length === 0) {
    return null;
  }
  return {
    savedAtEpochMs: epochMs,
    airborne,
    altitudeAlert,
    taxiBack: taxiBack && { flight: taxiBack.flight, groundTimeMs: taxiBack.groundTimeMs },
    unloggedFlights,
  };
}

/** Returns the stored tracker as it was written, before any time has passed. */
export function restoreFlightTracker(record: FlightRecord | null): FlightTracker {
  if (record === null) {
    return INITIAL_FLIGHT_TRACKER;
  }
  const { airborne, altitudeAlert, taxiBack, unloggedFlights } = record;
  return {
    ...INITIAL_FLIGHT_TRACKER,
    airborne,
    altitudeAlert,
    taxiBack: taxiBack && { ...taxiBack, takeoffPoint: null },
    unloggedFlights,
  };
}

/** Restores `record` and adds the time since it was written. A negative gap counts as zero. */
export function resumeFlightTracker(record: FlightRecord | null, epochMs: number): FlightTracker {
  const gapMs = epochMs - (record?.savedAtEpochMs ?? epochMs);
  const tracker = applySensorGap(restoreFlightTracker(record), Math.max(0, gapMs));
  // After a negative gap, the stored landing can be of any age.
  return gapMs < 0 ? { ...tracker, taxiBack: null } : tracker;
}

/**
 * Merges `storedTracker`, whose read was rejected at launch, into the running `tracker`.
 * A flight that was first observed in the air is the stored flight, if that is still in progress.
 */
export function mergeStoredTracker(
  tracker: FlightTracker,
  storedTracker: FlightTracker
): FlightTracker {
  const isSameFlight =
    storedTracker.airborne !== null &&
    tracker.airborne?.flight.isTakeoffObserved === false &&
    tracker.lastLanding === null;
  if (isSameFlight) {
    return { ...storedTracker, timeMs: tracker.timeMs };
  }
  const { unloggedFlights } = endFlight(storedTracker);
  return { ...tracker, unloggedFlights: [...unloggedFlights, ...tracker.unloggedFlights] };
}
