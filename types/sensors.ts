import type { Vector3 } from "@/types/attitude";
import type { LocationAccess } from "@/types/flight";
import type { Unsubscribe } from "@/types/subscription";

export type SensorPlatform = "ios" | "android";

/**
 * Rotation of the screen content from the device's natural orientation; at 90 the top edge is on
 * the left.
 */
export type ScreenRotationDeg = 0 | 90 | 180 | -90;

/** In screen axes: x into the screen, y right, z down. Every value is finite. */
export interface MotionReading {
  /** On the sensor's own clock. */
  timeS: number;
  angularRateRadPerS: Vector3;
  specificForceMps2: Vector3;
  screenRotationDeg: ScreenRotationDeg;
  /** iOS only: gravity has not confirmed `screenRotationDeg`. */
  isRotationGuessed?: boolean;
}

/** `slow` is at most taxi speed. `unknown` is without a fix, unless the last fix was `fast`. */
export type AircraftMovement = "slow" | "fast" | "unknown";

export interface MotionSensor {
  /**
   * The same reading can be delivered more than once. `getMovement` tells whether gravity may
   * correct the screen rotation.
   */
  subscribe: (
    onReading: (reading: MotionReading) => void,
    getMovement: () => AircraftMovement
  ) => Unsubscribe;
}

/** Every value is finite; null is unknown. */
export interface LocationFix {
  /** Wall-clock time of the measurement. */
  epochMs: number;
  latitudeDeg: number;
  longitudeDeg: number;
  speedMps: number | null;
  trueTrackDeg: number | null;
  ellipsoidAltitudeM: number | null;
  seaLevelAltitudeM: number | null;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
}

interface LocationWatchListener {
  onFix: (fix: LocationFix) => void;
  onError: () => void;
}

export interface LocationSensor {
  getAccess: () => Promise<LocationAccess>;
  requestPermission: () => Promise<void>;
  /** Throws when the watch cannot start. A fix can be cached or repeated. */
  startWatch: (listener: LocationWatchListener) => Unsubscribe;
}
