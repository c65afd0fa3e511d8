import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import type { FlightExtremes, GeoPoint } from "@/types/currentFlight";

/** The valid part of `FlightReadings`. A reading that is stale, flagged or missing is null. */
export interface FlightObservation {
  groundSpeedKt: number | null;
  altitudeFt: number | null;
  altitudeJumpFt: number;
  verticalSpeedFpm: number | null;
  position: GeoPoint | null;
  motion: { pitchDeg: number; rollDeg: number; loadFactorG: number } | null;
}

export const EMPTY_OBSERVATION: FlightObservation = {
  groundSpeedKt: null,
  altitudeFt: null,
  altitudeJumpFt: 0,
  verticalSpeedFpm: null,
  position: null,
  motion: null,
};

export const EMPTY_EXTREMES: FlightExtremes = {
  minAltitudeFt: null,
  maxAltitudeFt: null,
  maxGroundSpeedKt: null,
  minLoadFactorG: null,
  maxLoadFactorG: null,
};

export function createObservation(readings: FlightReadings): FlightObservation {
  const { latitudeDeg, longitudeDeg, pitchDeg, rollDeg, loadFactorG, attitudeFlag } = readings;
  const hasGoodFix = readings.gpsQuality === "good";
  const hasPosition = hasGoodFix && latitudeDeg !== null && longitudeDeg !== null;
  // A device that moves in or out of its mount does not measure the aircraft's motion.
  const hasMotion = isAttitudeUsable(readings.attitudeStatus) && attitudeFlag !== "mountMoving";
  return {
    groundSpeedKt: hasGoodFix ? readings.groundSpeedKt : null,
    altitudeFt: readings.isAltitudeReliable ? readings.altitudeFt : null,
    altitudeJumpFt: readings.altitudeJumpFt,
    verticalSpeedFpm: readings.isAltitudeReliable ? readings.verticalSpeedFpm : null,
    position: hasPosition ? { latitudeDeg, longitudeDeg } : null,
    motion: hasMotion ? { pitchDeg, rollDeg, loadFactorG } : null,
  };
}

function selectExtreme(
  select: (first: number, second: number) => number,
  extreme: number | null,
  value: number | null
): number | null {
  return value === null ? extreme : select(extreme ?? value, value);
}

export function updateExtremes(
  extremes: FlightExtremes,
  { altitudeFt, groundSpeedKt, motion }: FlightObservation
): FlightExtremes {
  const loadFactorG = motion?.loadFactorG ?? null;
  return {
    minAltitudeFt: selectExtreme(Math.min, extremes.minAltitudeFt, altitudeFt),
    maxAltitudeFt: selectExtreme(Math.max, extremes.maxAltitudeFt, altitudeFt),
    maxGroundSpeedKt: selectExtreme(Math.max, extremes.maxGroundSpeedKt, groundSpeedKt),
    minLoadFactorG: selectExtreme(Math.min, extremes.minLoadFactorG, loadFactorG),
    maxLoadFactorG: selectExtreme(Math.max, extremes.maxLoadFactorG, loadFactorG),
  };
}
