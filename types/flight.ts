import type { AttitudeStatus, MountOffset } from "@/types/attitude";
import type { FlightPhase } from "@/types/currentFlight";
import type { MountType } from "@/types/settings";
import type { Unsubscribe } from "@/types/subscription";

/** A fault of the mount or its levelling that makes the attitude unreliable; see docs/mount.md. */
export type MountFault =
  | "needsLevelling"
  | "mayBeReversed"
  | "checkLevel"
  | "mountMoving"
  | "checkBank";

export interface TapeValues {
  groundSpeedKt: number | null;
  /** True track. */
  trackDeg: number | null;
  /** Above mean sea level. */
  altitudeFt: number | null;
}

export interface GpsValues extends TapeValues {
  verticalSpeedFpm: number | null;
}

/** The values of the latest fix that the estimator did not reject. */
export interface FixValues extends GpsValues {
  /** When the source accepted the fix; null before the first. */
  fixTimeMs: number | null;
  latitudeDeg: number | null;
  longitudeDeg: number | null;
  /** The altitude is frozen or converging, or has just jumped, whatever accuracy the fix states. */
  isAltitudeRejected: boolean;
  /** The sum of the altitude's jumps in the last 5 minutes, which the aircraft did not fly. */
  altitudeJumpFt: number;
  gpsAccuracyM: number | null;
  verticalAccuracyM: number | null;
  /** East positive: magnetic track = true track - variation. */
  magneticVariationDeg: number;
}

export interface GpsSampleValues extends FixValues {
  /** Later fixes have arrived, and contradict the motion sensors. */
  isGpsRejected: boolean;
  /** The estimator's values, which are those of GPS without its delay; null unless it is aided. */
  currentValues: GpsValues | null;
  /** Angle of the velocity over the ground above the horizon; null without an estimate. */
  flightPathDeg: number | null;
}

/**
 * The latest motion and GPS values. Times are `Clock.getMonotonicMs` values.
 * A source repeats old values with their old times; the consumer expires them.
 */
export interface FlightSample extends GpsSampleValues {
  time: number;
  source: "device" | "demo";

  /** Arrival of the latest motion reading; null before the first. */
  motionTimeMs: number | null;
  attitudeStatus: AttitudeStatus;
  pitchDeg: number;
  rollDeg: number;
  /** Filtered; positive when the ball is right of centre. */
  slipG: number;
  /** Filtered; 1 in level flight. */
  loadFactorG: number;
  /** The device turns with the controls, so `rollDeg` is the direction of lift. */
  isYokeMode: boolean;
  mountFault: MountFault | null;
}

export type LocationAccess = "granted" | "undetermined" | "denied" | "approximate" | "servicesOff";

export interface FlightSourceListener {
  onSample: (sample: FlightSample) => void;
  onLocationAccess: (access: LocationAccess) => void;
}

export interface FlightSource {
  /** Starts the sensors or the generator; unsubscribing stops them. */
  subscribe: (listener: FlightSourceListener) => Unsubscribe;
}

export type LevellingRefusal =
  | "noMotionData"
  | "moving"
  | "notGravity"
  | "notUpright"
  | "rolling"
  | "unconfirmed"
  | "vibrating"
  | "slipping"
  | "turning"
  | "climbing"
  | "accelerating";

export type MountMeasurement =
  | { status: "measured"; offset: MountOffset }
  | { status: LevellingRefusal };

export interface DeviceFlightSource extends FlightSource {
  setMountOffset: (offset: MountOffset) => void;
  setMountType: (mountType: MountType) => void;
  /** A takeoff run has proved the mount offset wrong. False again after the offset changes. */
  hasTakeoffLevelError: () => boolean;
  /** Restores the level error after a restart. */
  restoreTakeoffLevelError: () => void;
  /** Returns the offset at which the current device pose reads level, without applying it. */
  measureMountOffset: (flightPhase: FlightPhase) => MountMeasurement;
  /** Shows the system prompt and applies the answer to a running subscription. Never rejects. */
  requestLocationPermission: () => Promise<void>;
}
