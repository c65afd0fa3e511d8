import type { SensorTrace } from "@/scripts/replayTraceFiles";
import type { AttitudeEstimate, AttitudeEstimator } from "@/types/attitude";

export type ReplayEstimator = Omit<AttitudeEstimator, "rotateBodyAxes">;

export interface TimedEstimate extends AttitudeEstimate {
  timeS: number;
}

/** Feeds `trace` to `estimator` in time order, and returns the estimate after each IMU sample. */
export function replayTrace(trace: SensorTrace, estimator: ReplayEstimator): TimedEstimate[] {
  // The sort is stable, so a fix precedes an IMU sample with the same timestamp.
  const readings = [...trace.fixes, ...trace.imuSamples].sort((a, b) => a.timeS - b.timeS);
  const estimates: TimedEstimate[] = [];
  for (const reading of readings) {
    if ("speedMps" in reading) {
      estimator.addGpsMeasurement(reading);
    } else {
      estimator.addImuSample(reading);
      estimates.push({ timeS: reading.timeS, ...estimator.getEstimate() });
    }
  }
  return estimates;
}
