import { simulateFlight } from "@/benchmarks/attitude/flightSimulator";
import { createAttitudeEstimator } from "@/domain/attitude/attitudeEstimator";
import { calculateRollAndPitch } from "@/domain/attitude/vectorMath";
import { createMountMonitor } from "@/domain/mount/mountMonitor";
import { createMotionPipeline } from "@/sources/device/motionPipeline";
import { normalizeSignedAngle } from "@/utils/angles";

/** Half of the app's rate, which halves the duration of the tests. */
const IMU_RATE_HZ = 30;

/** `flyUntil` continues the flight, and returns the pipeline's output and its errors for that leg. */
export function startFlight(
  plan,
  { mountType = "fixed", offset = { pitchDeg: 0, rollDeg: 0 }, isRotationGuessed = false } = {}
) {
  const mount = createMountMonitor();
  mount.setType(mountType);
  mount.setOffset(offset);
  const pipeline = createMotionPipeline(createAttitudeEstimator(), mount);
  const frames = simulateFlight({
    ...plan,
    durationS: Number.POSITIVE_INFINITY,
    imuRateHz: IMU_RATE_HZ,
  });
  let timeS = 0;

  function flyUntil(endS) {
    const rows = [];
    while (timeS < endS) {
      const { imu, fix, aircraftAttitude } = frames.next().value;
      ({ timeS } = imu);
      if (fix) {
        pipeline.addGpsMeasurement(fix, 1000 * timeS);
      }
      const values = pipeline.addReading(
        { ...imu, screenRotationDeg: 90, isRotationGuessed },
        1000 * timeS
      );
      const truth = calculateRollAndPitch(aircraftAttitude);
      rows.push({
        ...values,
        timeS,
        rollErrorDeg: normalizeSignedAngle(values.rollDeg - truth.rollDeg),
        pitchErrorDeg: values.pitchDeg - truth.pitchDeg,
      });
    }
    return rows;
  }

  return {
    mount,
    flyUntil,
    measureOffset: (flightPhase) => pipeline.measureMountOffset(flightPhase, 1000 * timeS),
  };
}

export function findPeak(rows, field) {
  return Math.max(...rows.map((row) => Math.abs(row[field])));
}

/** Returns the rows that show an error of more than 10° without a flag. */
export function listMisleadingRows(rows) {
  return rows.filter(
    ({ attitudeStatus, mountFault, rollErrorDeg, pitchErrorDeg }) =>
      attitudeStatus === "aided" &&
      mountFault === null &&
      Math.hypot(rollErrorDeg, pitchErrorDeg) > 10
  );
}

/** Returns each fault that occurs in `rows`, in order of first occurrence. */
export function listFaults(rows) {
  return [...new Set(rows.map(({ mountFault }) => mountFault))].filter(Boolean);
}
