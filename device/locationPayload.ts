import type { LocationObject } from "expo-location";
import type { Position } from "expo-location/next";
import type { LocationFix, SensorPlatform } from "@/types/sensors";
import { filterToRange } from "@/utils/numbers";

/** A fix from Wi-Fi or cell towers, which has no speed, is rarely more accurate than this. */
const MAX_SATELLITE_ERROR_M = 15;

type PositionPayload = Omit<Position, "mocked" | "speedAccuracy" | "headingAccuracy">;

function filterToNonNegative(value: number | null): number | null {
  return filterToRange(value, 0, Number.MAX_VALUE);
}

/** Returns null when a value of `position` is not finite or its coordinates are out of range. */
export function convertLocationPayload(position: PositionPayload): LocationFix | null {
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

function replaceZeroWithNull(value: number | null): number | null {
  return value === 0 ? null : value;
}

/**
 * Android reports every unknown value as 0. A speed of 0 is therefore a standstill only in a
 * satellite fix, and a track of 0 is north only in motion.
 */
function convertAndroidCoordinates({ coords }: LocationObject) {
  const horizontalAccuracy = replaceZeroWithNull(coords.accuracy);
  const altitude = replaceZeroWithNull(coords.altitude);
  const isSatelliteFix =
    altitude !== null && horizontalAccuracy !== null && horizontalAccuracy <= MAX_SATELLITE_ERROR_M;
  return {
    horizontalAccuracy,
    altitude,
    mslAltitude: null,
    verticalAccuracy: replaceZeroWithNull(coords.altitudeAccuracy),
    speed: isSatelliteFix ? coords.speed : replaceZeroWithNull(coords.speed),
    heading: coords.speed === 0 ? replaceZeroWithNull(coords.heading) : coords.heading,
  };
}

/** iOS reports an unknown value as -1, an unknown altitude by its accuracy, and sea-level altitude. */
function convertIosCoordinates({ coords }: LocationObject) {
  return {
    horizontalAccuracy: coords.accuracy,
    altitude: null,
    mslAltitude: filterToNonNegative(coords.altitudeAccuracy) === null ? null : coords.altitude,
    verticalAccuracy: coords.altitudeAccuracy,
    speed: coords.speed,
    heading: coords.heading,
  };
}

/** As `convertLocationPayload`, for the classic API of expo-location. */
export function convertClassicLocationPayload(
  location: LocationObject,
  platform: SensorPlatform
): LocationFix | null {
  return convertLocationPayload({
    timestamp: location.timestamp,
    coordinates: location.coords,
    ...(platform === "ios" ? convertIosCoordinates(location) : convertAndroidCoordinates(location)),
  });
}
