import type { MountOffset } from "@/types/attitude";
import type {
  DeviceFlightSource,
  FlightSample,
  FlightSourceListener,
  LocationAccess,
  MountMeasurement,
} from "@/types/flight";
import type { Clock } from "@/types/services";
import type { MountType } from "@/types/settings";

const SAMPLE_INTERVAL_MS = 100;

/** Returns the fields that differ from level cruise, or null to emit no sample. */
export type FlightScript = (elapsedMs: number) => Partial<FlightSample> | null;

interface ScriptedFlightSource extends DeviceFlightSource {
  script: FlightScript;
  mountMeasurement: MountMeasurement;
  mountOffset: MountOffset | null;
  mountType: MountType;
  listeners: Set<FlightSourceListener>;
  emitSample: (fields?: Partial<FlightSample>) => void;
  setLocationAccess: (access: LocationAccess) => void;
}

export const NO_FIX_FIELDS = {
  attitudeStatus: "unaided",
  fixTimeMs: null,
  latitudeDeg: null,
  longitudeDeg: null,
  groundSpeedKt: null,
  trackDeg: null,
  altitudeFt: null,
  verticalSpeedFpm: null,
  gpsAccuracyM: null,
  verticalAccuracyM: null,
} satisfies Partial<FlightSample>;

/** Returns a sample of level cruise with fresh motion and GPS data, changed by `fields`. */
export function createFlightSample(
  timeMs: number,
  fields: Partial<FlightSample> = {}
): FlightSample {
  return {
    time: timeMs,
    source: "device",
    motionTimeMs: timeMs,
    attitudeStatus: "aided",
    pitchDeg: 0,
    rollDeg: 0,
    slipG: 0,
    loadFactorG: 1,
    isYokeMode: false,
    mountFault: null,
    flightPathDeg: null,
    fixTimeMs: timeMs,
    latitudeDeg: 43.984,
    longitudeDeg: -88.557,
    groundSpeedKt: 96,
    trackDeg: 70,
    altitudeFt: 3200,
    verticalSpeedFpm: 0,
    isAltitudeRejected: false,
    altitudeJumpFt: 0,
    isGpsRejected: false,
    currentValues: null,
    gpsAccuracyM: 5,
    verticalAccuracyM: 8,
    magneticVariationDeg: 0,
    ...fields,
  };
}

/** Emits `script` on subscription and then at 10 Hz. */
export function createScriptedFlightSource(
  clock: Clock,
  script: FlightScript,
  initialAccess: LocationAccess = "granted"
): ScriptedFlightSource {
  let locationAccess = initialAccess;
  const source: ScriptedFlightSource = {
    script,
    mountMeasurement: { status: "measured", offset: { pitchDeg: 12, rollDeg: -1.5 } },
    mountOffset: null,
    mountType: "fixed",
    listeners: new Set(),
    emitSample(fields) {
      for (const listener of source.listeners) {
        const isYokeMode = source.mountType === "yoke";
        listener.onSample(createFlightSample(clock.getMonotonicMs(), { isYokeMode, ...fields }));
      }
    },
    setLocationAccess(access) {
      locationAccess = access;
      for (const listener of source.listeners) {
        listener.onLocationAccess(access);
      }
    },
    subscribe(listener) {
      const startMs = clock.getMonotonicMs();
      function emitScriptedSample() {
        const fields = source.script(clock.getMonotonicMs() - startMs);
        if (fields !== null) {
          source.emitSample(fields);
        }
      }
      source.listeners.add(listener);
      listener.onLocationAccess(locationAccess);
      emitScriptedSample();
      const intervalId = setInterval(emitScriptedSample, SAMPLE_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        source.listeners.delete(listener);
      };
    },
    setMountOffset(offset) {
      source.mountOffset = offset;
    },
    setMountType(mountType) {
      source.mountType = mountType;
    },
    hasTakeoffLevelError: () => false,
    restoreTakeoffLevelError: () => undefined,
    measureMountOffset: () => source.mountMeasurement,
    requestLocationPermission() {
      if (locationAccess === "undetermined") {
        source.setLocationAccess("granted");
      }
      return Promise.resolve();
    },
  };
  return source;
}
