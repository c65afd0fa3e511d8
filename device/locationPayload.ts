import type { Position } from "expo-location/next";
import type { LocationFix } from "@/types/sensors";
import { filterToRange } from "@/utils/numbers";

function filterToNonNegative(value: number | null): number | null {
  return filterToRange(value, 0, Number.MAX_VALUE);
}

/** Returns null when a value of `position` is not finite or its coordinates are out of range. */
export function convertLocationPayload(position: Position): LocationFix | null {
  const { latitude, longitude } = position.coordinates;
  const optionalValues = [
    position.speed,
    position.heading,
    position.altitude,
    position.mslAltitude,
    position.horizontalAccuracy,
    position.verticalAccuracy,
  ];
  const isValid =
    Number.isFinite(position.timestamp) &&
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180 &&
    optionalValues.every((value) => Number.isFinite(value ?? 0));
  if (!isValid) {
    return null;
  }

  return {
    epochMs: position.timestamp,
    latitudeDeg: latitude,
    longitudeDeg: longitude,
    speedMps: filterToNonNegative(position.speed),
    trueTrackDeg: filterToRange(position.heading, 0, 360),
    ellipsoidAltitudeM: position.altitude ?? null,
    seaLevelAltitudeM: position.mslAltitude ?? null,
    horizontalAccuracyM: filterToNonNegative(position.horizontalAccuracy),
    verticalAccuracyM: filterToNonNegative(position.verticalAccuracy),
  };
}
