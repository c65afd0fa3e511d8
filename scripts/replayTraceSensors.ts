import type { GpsMeasurement, ImuSample } from "@/types/attitude";
import type { LocationFix, LocationSensor, MotionReading, MotionSensor } from "@/types/sensors";
import type { Clock } from "@/types/services";

/** The date and the position select only the magnetic variation, which a replay does not use. */
const START_EPOCH_MS = Date.UTC(2027, 0, 1);
const POSITION = { latitudeDeg: 0, longitudeDeg: 0 };

interface TraceSensors {
  clock: Clock;
  locationSensor: LocationSensor;
  motionSensor: MotionSensor;
  /** Sets `clock` to the time of `entry` and delivers it. */
  emitEntry: (entry: ImuSample | GpsMeasurement) => void;
}

function filterToFinite(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function createFix(measurement: GpsMeasurement, epochMs: number): LocationFix {
  return {
    ...POSITION,
    epochMs,
    speedMps: filterToFinite(measurement.speedMps),
    trueTrackDeg: filterToFinite(measurement.trueTrackDeg),
    ellipsoidAltitudeM: null,
    seaLevelAltitudeM: filterToFinite(measurement.altitudeM),
    horizontalAccuracyM: filterToFinite(measurement.horizontalAccuracyM),
    verticalAccuracyM: null,
  };
}

/** Stand-ins for the device adapters. Like those, they deliver finite values only. */
export function createTraceSensors(startTimeS: number): TraceSensors {
  let timeMs = startTimeS * 1000;
  let onFix: ((fix: LocationFix) => void) | null = null;
  let onReading: ((reading: MotionReading) => void) | null = null;
  const clock = { getMonotonicMs: () => timeMs, getEpochMs: () => START_EPOCH_MS + timeMs };

  return {
    clock,
    locationSensor: {
      getAccess: () => Promise.resolve("granted"),
      requestPermission: () => Promise.resolve(),
      startWatch(listener) {
        ({ onFix } = listener);
        return () => {
          onFix = null;
        };
      },
    },
    motionSensor: {
      subscribe(listener) {
        onReading = listener;
        return () => {
          onReading = null;
        };
      },
    },
    emitEntry(entry) {
      timeMs = entry.timeS * 1000;
      if ("speedMps" in entry) {
        onFix?.(createFix(entry, clock.getEpochMs()));
      } else if ([...entry.angularRateRadPerS, ...entry.specificForceMps2].every(Number.isFinite)) {
        onReading?.({ ...entry, screenRotationDeg: 0 });
      }
    },
  };
}
