import { vec3 } from "gl-matrix";
import {
  type FlightFrame,
  type FlightPlan,
  simulateFlight,
} from "@/benchmarks/attitude/flightSimulator";
import { createAttitudeEstimator } from "@/domain/attitude/attitudeEstimator";
import { rotateVector, rotateVectorInversely, Z_AXIS } from "@/domain/attitude/vectorMath";
import { calculateDownVector } from "@/domain/mount/mountRotation";
import type { AttitudeEstimate, AttitudeEstimator, Quaternion } from "@/types/attitude";
import { convertToDegrees } from "@/utils/angles";

interface TestFlight extends FlightPlan {
  /** Runs before a frame is delivered, and may change it. */
  modifyFrame?: (frame: FlightFrame, estimator: AttitudeEstimator) => void;
  hasImu?: (timeS: number) => boolean;
  /** The attitude that errors are measured against. */
  reference?: "aircraftAttitude" | "deviceAttitude";
}

export interface Result extends AttitudeEstimate {
  timeS: number;
  /** Angle between the estimated and the true vertical, which has no singularity in a loop. */
  errorDeg: number;
  frame: FlightFrame;
}

export const IDEAL_SENSORS = {
  gyroBiasRadPerS: [0, 0, 0],
  gyroScale: 1,
  gyroNoiseRadPerS: 0,
  accelerometerBiasMps2: [0, 0, 0],
  accelerometerNoiseMps2: 0,
  gpsLatencyS: 0,
  gpsVelocityNoiseMps: 0,
  gpsAltitudeNoiseM: 0,
} as const;

/** Returns the estimate after each IMU sample of a simulated flight. */
export function runFlight(flight: TestFlight): Result[] {
  const { modifyFrame, hasImu = () => true, reference = "deviceAttitude" } = flight;
  const estimator = createAttitudeEstimator();
  const results: Result[] = [];
  for (const frame of simulateFlight(flight)) {
    const { timeS } = frame.imu;
    modifyFrame?.(frame, estimator);
    if (frame.fix) {
      estimator.addGpsMeasurement(frame.fix);
    }
    if (hasImu(timeS) && !frame.isImuLost) {
      estimator.addImuSample(frame.imu);
      const estimate = estimator.getEstimate();
      const trueDown = rotateVectorInversely(frame[reference], Z_AXIS);
      const errorDeg = convertToDegrees(vec3.angle(calculateDownVector(estimate), trueDown));
      results.push({ ...estimate, timeS, errorDeg, frame });
    }
  }
  return results;
}

export function isBetween(timeS: number, startS: number, endS: number): boolean {
  return timeS >= startS && timeS < endS;
}

export function selectResults(results: Result[], startS: number, endS: number): Result[] {
  const selected = results.filter(({ timeS }) => isBetween(timeS, startS, endS));
  if (selected.length === 0) {
    throw new Error(`no result has a timeS from ${startS} to ${endS}`);
  }
  return selected;
}

export function getPeakErrorDeg(results: Result[], startS = 0, endS = Number.POSITIVE_INFINITY) {
  return selectResults(results, startS, endS).reduce(
    (peak, { errorDeg }) => Math.max(peak, errorDeg),
    0
  );
}

export function getPeakAidedErrorDeg(results: Result[], startS = 0) {
  return getPeakErrorDeg(
    results.filter(({ status }) => status === "aided"),
    startS
  );
}

/** Returns the statuses in order, without consecutive repeats. */
export function getStatusSequence(results: Result[], startS = 0, endS = Number.POSITIVE_INFINITY) {
  return selectResults(results, startS, endS)
    .map(({ status }) => status)
    .filter((status, index, statuses) => status !== statuses[index - 1]);
}

/** Flies straight, turns right, flies straight and turns left, for 15 s each. */
export function getTurningControls(timeS: number) {
  return { bankDeg: [0, 30, 0, -30][Math.floor(timeS / 15) % 4] };
}

export const TURNS = {
  airspeedMps: 50,
  windMps: [5, 4, 0],
  getControls: getTurningControls,
} as const;

/** Returns a `modifyFrame` that changes the body axes at `changeTimeS`, as levelling does. */
export function changeAxesAt(changeTimeS: number, rotation: Quaternion) {
  return ({ imu }: FlightFrame, estimator: AttitudeEstimator) => {
    if (imu.timeS === changeTimeS) {
      estimator.rotateBodyAxes(rotation);
    }
    if (imu.timeS >= changeTimeS) {
      imu.angularRateRadPerS = rotateVector(rotation, imu.angularRateRadPerS);
      imu.specificForceMps2 = rotateVector(rotation, imu.specificForceMps2);
    }
  };
}
