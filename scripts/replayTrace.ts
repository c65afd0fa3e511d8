import type { SensorTrace } from "@/scripts/replayTraceFiles";
import type {
  AttitudeEstimate,
  AttitudeEstimator,
  GpsMeasurement,
  ImuSample,
} from "@/types/attitude";

export type ReplayEstimator = Omit<AttitudeEstimator, "rotateBodyAxes">;

export interface TimedEstimate extends AttitudeEstimate {
  timeS: number;
}

/** The sort is stable, so a fix precedes an IMU sample with the same timestamp. */
export function sortTraceEntries(trace: SensorTrace): (GpsMeasurement | ImuSample)[] {
  return [...trace.fixes, ...trace.imuSamples].sort((a, b) => a.timeS - b.timeS);
}

/** Feeds `trace` to `estimator` in time order, and returns the estimate after each IMU sample. */
export function replayTrace(trace: SensorTrace, estimator: ReplayEstimator): TimedEstimate[] {
  const estimates: TimedEstimate[] = [];
  for (const reading of sortTraceEntries(trace)) {
    if ("speedMps" in reading) {
      estimator.addGpsMeasurement(reading);
    } else {
      estimator.addImuSample(reading);
      estimates.push({ timeS: reading.timeS, ...estimator.getEstimate() });
    }
  }
  return estimates;
}
