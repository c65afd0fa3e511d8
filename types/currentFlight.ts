export type FlightPhase = "parked" | "taxiing" | "airborne";

/** `approaching` waits for the capture; `high` and `low` are armed and outside the deviation band. */
export type AltitudeBugState = "off" | "approaching" | "armed" | "high" | "low";

export interface GeoPoint {
  latitudeDeg: number;
  longitudeDeg: number;
}

/** Each value is null until its first valid reading. */
export interface FlightExtremes {
  minAltitudeFt: number | null;
  maxAltitudeFt: number | null;
  maxGroundSpeedKt: number | null;
  minLoadFactorG: number | null;
  maxLoadFactorG: number | null;
}

interface FlightSummary extends FlightExtremes {
  id: string;
  /** The aircraft that was active at take-off. */
  profileId: string | null;
  /** When `isTakeoffObserved` is false, the first time that the aircraft was observed in flight. */
  takeoffEpochMs: number;
  isTakeoffObserved: boolean;
  /** Independent of the wall clock. The landing time is `takeoffEpochMs + durationMs`. */
  durationMs: number;
}

export interface CurrentFlight extends FlightSummary {
  /** Null when the take-off was not observed. */
  takeoffPoint: GeoPoint | null;
}

export interface LandedFlight extends FlightSummary {
  /** When false, `durationMs` ends at the last time that the aircraft was observed. */
  isLandingObserved: boolean;
}
