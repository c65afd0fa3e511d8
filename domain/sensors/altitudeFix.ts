/** About 23 kt: faster than taxiing, and slower than the flight of any kit aircraft in calm air. */
export const MAX_TAXI_SPEED_MPS = 12;

/** The part of a fix that the altitude monitors read. */
export interface AltitudeFix {
  /** Time of measurement; only differences have meaning. */
  timeS: number;
  altitudeM: number;
  speedMps: number;
  /** The accuracy that the receiver states is within the limit. */
  isAccurate: boolean;
  /** The estimator's vertical speed, positive up; null unless it is aided and navigating. */
  inertialRateMps: number | null;
}

/** The change from one fix to the next. */
export interface AltitudeChange {
  intervalS: number;
  changeM: number;
  speedMps: number;
  /** The estimator's vertical speed during the interval. */
  inertialRateMps: number | null;
  /** The last vertical speed that the fixes themselves gave. */
  previousRateMps: number | null;
}
