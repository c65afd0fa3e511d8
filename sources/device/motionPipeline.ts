import { rotateVector } from "@/domain/attitude/vectorMath";
import { exceedsGpsErrorLimit, MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import { createGroundSpeedTracker } from "@/domain/mount/groundSpeedTracker";
import { createLevelling } from "@/domain/mount/levelling";
import type { MountMonitor } from "@/domain/mount/mountMonitor";
import { createMountObservation } from "@/domain/mount/mountObservation";
import { calculateAxesChange } from "@/domain/mount/mountRotation";
import { createMotionFilter, MAX_FILTER_STEP_S } from "@/domain/sensors/motionFilter";
import type {
  AttitudeEstimate,
  AttitudeEstimator,
  GpsMeasurement,
  ImuSample,
} from "@/types/attitude";
import type { FlightPhase } from "@/types/currentFlight";
import type { FlightSample, MountMeasurement } from "@/types/flight";
import type { AircraftMovement, MotionReading } from "@/types/sensors";

/** The motion filter is within 1% of a constant input after this much uninterrupted data. */
const FILTER_SETTLING_TIME_MS = 2000;

type MotionValues = Pick<
  FlightSample,
  | "motionTimeMs"
  | "attitudeStatus"
  | "pitchDeg"
  | "rollDeg"
  | "slipG"
  | "loadFactorG"
  | "isYokeMode"
  | "mountFault"
> &
  Pick<AttitudeEstimate, "velocity" | "isGpsRejected">;

export const NO_MOTION_VALUES: MotionValues = {
  motionTimeMs: null,
  attitudeStatus: "aligning",
  pitchDeg: 0,
  rollDeg: 0,
  slipG: 0,
  loadFactorG: 1,
  isYokeMode: false,
  mountFault: null,
  velocity: null,
  isGpsRejected: false,
};

/** Each `nowMs` is a `Clock.getMonotonicMs` value. */
export interface MotionPipeline {
  /** Returns null for a reading that is not later than the previous one. */
  addReading: (reading: MotionReading, nowMs: number) => MotionValues | null;
  addGpsMeasurement: (measurement: Omit<GpsMeasurement, "timeS">, nowMs: number) => void;
  getMovement: (nowMs: number) => AircraftMovement;
  measureMountOffset: (flightPhase: FlightPhase, nowMs: number) => MountMeasurement;
}

/** Rotates readings into aircraft axes and passes them to `estimator`, the filters and `mount`. */
export function createMotionPipeline(
  estimator: AttitudeEstimator,
  mount: MountMonitor
): MotionPipeline {
  const filter = createMotionFilter();
  const groundSpeed = createGroundSpeedTracker();
  const levelling = createLevelling();
  let mountRotation = mount.getRotation();
  let previousReading: MotionReading | null = null;
  let arrivalTimeMs = Number.NEGATIVE_INFINITY;
  let settledTimeMs = Number.POSITIVE_INFINITY;

  function isExpired(nowMs: number): boolean {
    return nowMs - arrivalTimeMs >= MOTION_TIMEOUT_MS;
  }

  /**
   * Rotates the state of the estimator and the filter at a change of the mount or of the screen
   * rotation.
   */
  function updateAxes({ screenRotationDeg, isRotationGuessed = false }: MotionReading): void {
    mount.setScreenRotation(screenRotationDeg, isRotationGuessed);
    const nextRotation = mount.getRotation();
    const screenChangeDeg =
      screenRotationDeg - (previousReading?.screenRotationDeg ?? screenRotationDeg);
    if (previousReading && (nextRotation !== mountRotation || screenChangeDeg !== 0)) {
      const axesChange = calculateAxesChange(mountRotation, nextRotation, screenChangeDeg);
      estimator.rotateBodyAxes(axesChange);
      filter.rotateAxes(axesChange);
    }
    mountRotation = nextRotation;
  }

  function processReading(reading: MotionReading, stepS: number, nowMs: number): MotionValues {
    const sample: ImuSample = {
      timeS: reading.timeS,
      angularRateRadPerS: rotateVector(mountRotation, reading.angularRateRadPerS),
      specificForceMps2: rotateVector(mountRotation, reading.specificForceMps2),
    };
    estimator.addImuSample(sample);
    filter.addSample(sample, stepS);
    const estimate = estimator.getEstimate();
    const observation = createMountObservation(sample, filter, {
      stepS: Math.min(stepS, MAX_FILTER_STEP_S),
      estimate,
      groundSpeedMps: estimate.velocity?.speedMps ?? groundSpeed.getLastSpeedMps(),
    });
    levelling.addObservation(observation, mountRotation);
    const { rollDeg, isYokeMode, mountFault, loadFactorG } = mount.addObservation(observation);
    return {
      motionTimeMs: nowMs,
      attitudeStatus: estimate.status,
      pitchDeg: estimate.pitchDeg,
      rollDeg,
      slipG: filter.getSlipG(),
      loadFactorG: loadFactorG ?? filter.getLoadFactorG(),
      isYokeMode,
      mountFault,
      velocity: estimate.velocity,
      isGpsRejected: estimate.isGpsRejected,
    };
  }

  return {
    addReading(reading, nowMs) {
      const isFirstReading = previousReading === null;
      const stepS = reading.timeS - (previousReading ?? reading).timeS;
      updateAxes(reading);
      previousReading = reading;
      if (stepS <= 0 && !isFirstReading) {
        return null;
      }
      if (isExpired(nowMs)) {
        settledTimeMs = nowMs + FILTER_SETTLING_TIME_MS;
      }
      arrivalTimeMs = nowMs;
      return processReading(reading, stepS, nowMs);
    },

    addGpsMeasurement(measurement, nowMs) {
      const isPoor = exceedsGpsErrorLimit(measurement.horizontalAccuracyM);
      if (!(isPoor || estimator.getEstimate().isGpsRejected)) {
        groundSpeed.addSpeed(measurement.speedMps, nowMs);
      }
      // Only a recent reading relates the monotonic clock to the sensor's clock.
      if (previousReading && !isExpired(nowMs)) {
        const timeS = previousReading.timeS + (nowMs - arrivalTimeMs) / 1000;
        estimator.addGpsMeasurement({ ...measurement, timeS });
      }
    },

    getMovement: groundSpeed.getMovement,

    measureMountOffset(flightPhase, nowMs) {
      if (isExpired(nowMs) || arrivalTimeMs < settledTimeMs) {
        return { status: "noMotionData" };
      }
      return levelling.measureOffset({
        isAirborne: flightPhase === "airborne",
        speedMps: groundSpeed.getCurrentSpeedMps(nowMs),
      });
    },
  };
}
