import { getDistance, getGreatCircleBearing } from "geolib";
import type { GeoPoint } from "@/types/currentFlight";
import { convertToRadians } from "@/utils/angles";
import { METRES_PER_NAUTICAL_MILE, SECONDS_PER_HOUR } from "@/utils/units";

/** The time to home is unbounded as the closing speed approaches zero. */
const MIN_CLOSING_SPEED_KT = 5;

export interface HomeVector {
  trueBearingDeg: number;
  distanceNm: number;
}

export function calculateHomeVector(position: GeoPoint, home: GeoPoint): HomeVector {
  const from = { latitude: position.latitudeDeg, longitude: position.longitudeDeg };
  const to = { latitude: home.latitudeDeg, longitude: home.longitudeDeg };
  return {
    trueBearingDeg: getGreatCircleBearing(from, to),
    distanceNm: getDistance(from, to) / METRES_PER_NAUTICAL_MILE,
  };
}

/** `deviationDeg` is the angle between the track and the bearing. Returns null unless closing. */
export function calculateTimeToHomeS(
  distanceNm: number,
  groundSpeedKt: number,
  deviationDeg: number
): number | null {
  const closingSpeedKt = groundSpeedKt * Math.cos(convertToRadians(deviationDeg));
  return closingSpeedKt < MIN_CLOSING_SPEED_KT
    ? null
    : (distanceNm / closingSpeedKt) * SECONDS_PER_HOUR;
}
