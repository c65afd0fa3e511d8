import { createFuelEntries } from "@/dev/sampleFuel";
import type { FlightRecord } from "@/domain/currentFlight/flightRecord";
import { CURRENT_FLIGHT_KEY } from "@/storage/storageKeys";
import type { Aircraft } from "@/types/aircraft";

const FLIGHT_ID = "sample-flight";
/** 14.2 NM from the scripted position, on a true bearing of 034°. */
const TAKEOFF_POINT = { latitudeDeg: 44.1802, longitudeDeg: -88.3728 };

/** Returns `StoredData.rawEntries` with a flight that has lasted `durationS` and resumes at launch. */
export function createAirborneEntries(durationS: number): Record<string, string> {
  const durationMs = 1000 * durationS;
  const record: FlightRecord = {
    savedAtEpochMs: Date.now(),
    airborne: {
      flight: {
        id: FLIGHT_ID,
        profileId: "kitfox",
        takeoffEpochMs: Date.now() - durationMs,
        isTakeoffObserved: true,
        takeoffPoint: TAKEOFF_POINT,
        durationMs,
        minAltitudeFt: 800,
        maxAltitudeFt: 3400,
        maxGroundSpeedKt: 104,
        minLoadFactorG: 0.8,
        maxLoadFactorG: 1.4,
      },
      lastObservedMs: durationMs,
      landingMs: null,
      gapStartMs: null,
    },
    altitudeAlert: { bugFt: null, phase: "approaching" },
    taxiBack: null,
    unloggedFlights: [],
  };
  return { [CURRENT_FLIGHT_KEY]: JSON.stringify(record) };
}

/** `StoredData.rawEntries` with a fuel estimate that has counted the flight of `createAirborneEntries`. */
export function createAirborneFuelEntries(aircraft: Aircraft): Record<string, string> {
  return createFuelEntries(aircraft, {
    levelsL: [26.2, 31],
    motion: "airborne",
    isBurning: true,
    flight: { id: FLIGHT_ID, usedL: 15, sinceEndMs: null },
  });
}

/** `StoredData.rawEntries` that select home as the course. */
export const HOME_COURSE_ENTRIES = {
  course: JSON.stringify({ courseDeg: 90, isHomeSelected: true }),
};
