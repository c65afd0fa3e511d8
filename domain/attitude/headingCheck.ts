import { vec3 } from "gl-matrix";
import { createAccelerationHistory } from "@/domain/attitude/accelerationHistory";
import { TYPICAL_GPS_LATENCY_S } from "@/domain/attitude/alignment";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import { calculateGpsVelocity } from "@/domain/attitude/measurements";
import { MAX_CONSECUTIVE_FIX_INTERVAL_S } from "@/domain/attitude/sampleValidation";
import {
  addScaledVector,
  composeRotations,
  createRotation,
  crossVectors,
  IDENTITY_ROTATION,
  invertRotation,
  projectOntoPlane,
  rotateVector,
  scaleVector,
  subtractVectors,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { GpsMeasurement, Quaternion, Vector3 } from "@/types/attitude";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Fewer pairs can correlate by chance. More would let the gyro drift along a curve. */
const MIN_PAIR_COUNT = 5;
const MAX_PAIR_COUNT = 10;
/** Summed squared change, in (m/s²)², of a manoeuvre that is well above GPS noise. */
const MIN_CHANGE_ENERGY = 0.8;
/** Vibration makes the gyro axes drift. A change must exceed its effect by this factor. */
const GYRO_NOISE_MARGIN = 10;
/** The correlation is 1 when both sensors show the same changes apart from a rotation. */
const MIN_CORRELATION = 0.85;

export interface HeadingCheck {
  addStep: (step: ImuStep) => void;
  /** Returns the angle in radians to add to the heading of `attitude`, or null while unknown. */
  measureHeadingError: (fix: GpsMeasurement, attitude: Quaternion) => number | null;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/** Subtracts the least-squares line from equally spaced `values`. */
function removeTrend(values: Vector3[]): Vector3[] {
  const count = values.length;
  const middleIndex = (count - 1) / 2;
  const squaredOffsetSum = (count * (count ** 2 - 1)) / 12;
  let mean = ZERO_VECTOR;
  let slope = ZERO_VECTOR;
  for (const [index, value] of values.entries()) {
    mean = addScaledVector(mean, value, 1 / count);
    slope = addScaledVector(slope, value, (index - middleIndex) / squaredOffsetSum);
  }
  return values.map((value, index) =>
    subtractVectors(value, addScaledVector(mean, slope, index - middleIndex))
  );
}

/** Returns the angle about the vertical from `imuChanges` to `gpsChanges`, if they match. */
function findRotationRad(
  imuChanges: Vector3[],
  gpsChanges: Vector3[],
  minEnergy: number
): number | null {
  let cosineSum = 0;
  let sineSum = 0;
  let energy = 0;
  for (const [index, imuChange] of imuChanges.entries()) {
    const gpsChange = gpsChanges[index] ?? ZERO_VECTOR;
    cosineSum += vec3.dot(imuChange, gpsChange);
    sineSum += crossVectors(imuChange, gpsChange)[2];
    energy += (vec3.squaredLength(imuChange) + vec3.squaredLength(gpsChange)) / 2;
  }
  const isCorrelated = Math.hypot(sineSum, cosineSum) > MIN_CORRELATION * energy;
  return isCorrelated && energy > minEnergy ? Math.atan2(sineSum, cosineSum) : null;
}

/**
 * Measures a heading error of any size, which a linearized filter cannot. It compares the
 * directions in which the motion sensors and GPS see the acceleration change. A tilt error adds
 * a constant to that acceleration and a gyro bias adds a slope, so removing the trend excludes both.
 */
export function createHeadingCheck(): HeadingCheck {
  /** Maps body axes to gyro axes, which the gyro alone holds still: the filter may be wrong. */
  let bodyToGyroAxes = IDENTITY_ROTATION;
  const forceHistory = createAccelerationHistory();
  /** Means between consecutive fixes: specific force in gyro axes, acceleration in earth axes. */
  let pairs: { imuMps2: Vector3; gpsMps2: Vector3 }[] = [];
  let angleVariancePerS = 0;
  let previousFix: GpsMeasurement | null = null;

  function createPair(startFix: GpsMeasurement, endFix: GpsMeasurement) {
    const { durationS, meanAccelerationMps2 } = forceHistory.getMotionBetween(
      startFix.timeS - TYPICAL_GPS_LATENCY_S,
      endFix.timeS - TYPICAL_GPS_LATENCY_S
    );
    const changeMps = subtractVectors(calculateGpsVelocity(endFix), calculateGpsVelocity(startFix));
    return { imuMps2: meanAccelerationMps2, gpsMps2: scaleVector(changeMps, 1 / durationS) };
  }

  return {
    addStep({ timeS, durationS, gyro, accelerometer }) {
      bodyToGyroAxes = composeRotations(
        bodyToGyroAxes,
        createRotation(scaleVector(gyro.mean, durationS))
      );
      angleVariancePerS = Math.max(...gyro.integralVariance) / durationS;
      forceHistory.addStep(timeS, durationS, rotateVector(bodyToGyroAxes, accelerometer.mean));
    },
    measureHeadingError(fix, attitude) {
      pairs =
        previousFix && fix.timeS - previousFix.timeS < MAX_CONSECUTIVE_FIX_INTERVAL_S
          ? [...pairs, createPair(previousFix, fix)].slice(-MAX_PAIR_COUNT)
          : [];
      previousFix = fix;
      if (pairs.length < MIN_PAIR_COUNT) {
        return null;
      }
      const gyroAxesToEarth = composeRotations(attitude, invertRotation(bodyToGyroAxes));
      const horizontalForces = pairs.map(({ imuMps2 }) =>
        projectOntoPlane(rotateVector(gyroAxesToEarth, imuMps2), Z_AXIS)
      );
      const gyroNoiseEnergy = STANDARD_GRAVITY_MPS2 ** 2 * angleVariancePerS * pairs.length;
      return findRotationRad(
        removeTrend(horizontalForces),
        removeTrend(pairs.map(({ gpsMps2 }) => gpsMps2)),
        MIN_CHANGE_ENERGY + GYRO_NOISE_MARGIN * gyroNoiseEnergy
      );
    },
    rotateBodyAxes(rotation) {
      bodyToGyroAxes = composeRotations(bodyToGyroAxes, invertRotation(rotation));
    },
  };
}
