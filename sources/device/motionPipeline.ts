import { rotateVector } from "@/domain/attitude/vectorMath";
import { isAttitudeUsable, MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import {
  calculateAxesChange,
  calculateDownVector,
  calculateMountOffset,
  createMountRotation,
} from "@/domain/mount/mountRotation";
import { createMotionFilter } from "@/domain/sensors/motionFilter";
import type {
  AttitudeEstimate,
  AttitudeEstimator,
  GpsMeasurement,
  ImuSample,
  MountOffset,
  Quaternion,
} from "@/types/attitude";
import type { FlightSample, MountMeasurement } from "@/types/flight";
import type { MotionReading } from "@/types/sensors";
import type { MountType } from "@/types/settings";

const MAX_LEVELLING_RATE_DEG_PER_S = 2;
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
  setMountOffset: (offset: MountOffset) => void;
  setMountType: (mountType: MountType) => void;
  measureMountOffset: (nowMs: number) => MountMeasurement;
}

/** Rotates readings into aircraft axes and passes them to `estimator` and the motion filter. */
export function createMotionPipeline(
  estimator: AttitudeEstimator,
  initialOffset: MountOffset
): MotionPipeline {
  const filter = createMotionFilter();
  let mount = createMountRotation(initialOffset);
  let mountType: MountType = "fixed";
  let previousReading: MotionReading | null = null;
  let arrivalTimeMs = Number.NEGATIVE_INFINITY;
  let settledTimeMs = Number.POSITIVE_INFINITY;

  function isExpired(nowMs: number): boolean {
    return nowMs - arrivalTimeMs >= MOTION_TIMEOUT_MS;
  }

  function rotateAxes(rotation: Quaternion) {
    estimator.rotateBodyAxes(rotation);
    filter.rotateAxes(rotation);
  }

  return {
    addReading(reading, nowMs) {
      const isFirstReading = previousReading === null;
      const { timeS, screenRotationDeg } = previousReading ?? reading;
      previousReading = reading;
      // The offset describes the upright picture in the mount, so a screen rotation leaves it valid.
      if (reading.screenRotationDeg !== screenRotationDeg) {
        rotateAxes(
          calculateAxesChange(mount, mount, reading.screenRotationDeg - screenRotationDeg)
        );
      }
      const stepS = reading.timeS - timeS;
      if (stepS <= 0 && !isFirstReading) {
        return null;
      }

      if (isExpired(nowMs)) {
        settledTimeMs = nowMs + FILTER_SETTLING_TIME_MS;
      }
      arrivalTimeMs = nowMs;

      const sample: ImuSample = {
        timeS: reading.timeS,
        angularRateRadPerS: rotateVector(mount, reading.angularRateRadPerS),
        specificForceMps2: rotateVector(mount, reading.specificForceMps2),
      };
      estimator.addImuSample(sample);
      filter.addSample(sample, stepS);
      const estimate = estimator.getEstimate();
      return {
        motionTimeMs: nowMs,
        attitudeStatus: estimate.status,
        pitchDeg: estimate.pitchDeg,
        rollDeg: estimate.rollDeg,
        slipG: filter.getSlipG(),
        loadFactorG: filter.getLoadFactorG(),
        isYokeMode: mountType === "yoke",
        mountFault: null,
        velocity: estimate.velocity,
        isGpsRejected: estimate.isGpsRejected,
      };
    },

    addGpsMeasurement(measurement, nowMs) {
      // Only a recent reading relates the monotonic clock to the sensor's clock.
      if (previousReading && !isExpired(nowMs)) {
        const timeS = previousReading.timeS + (nowMs - arrivalTimeMs) / 1000;
        estimator.addGpsMeasurement({ ...measurement, timeS });
      }
    },

    setMountOffset(offset) {
      const nextMount = createMountRotation(offset);
      const hasChanged = nextMount.some((component, index) => component !== mount[index]);
      if (previousReading && hasChanged) {
        rotateAxes(calculateAxesChange(mount, nextMount, 0));
      }
      mount = nextMount;
    },

    setMountType(type) {
      mountType = type;
    },

    measureMountOffset(nowMs) {
      if (isExpired(nowMs) || arrivalTimeMs < settledTimeMs) {
        return { status: "noMotionData" };
      }
      if (filter.getAngularSpeedDegPerS() > MAX_LEVELLING_RATE_DEG_PER_S) {
        return { status: "moving" };
      }
      // A wrong offset can be the reason that there is no estimate, so levelling works without one.
      const estimate = estimator.getEstimate();
      const down = isAttitudeUsable(estimate.status)
        ? calculateDownVector(estimate)
        : filter.getApparentDown();
      return { status: "measured", offset: calculateMountOffset(down, mount) };
    },
  };
}
