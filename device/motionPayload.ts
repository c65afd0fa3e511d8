import type { Vector3 } from "@/types/attitude";
import type { MotionReading, ScreenRotationDeg, SensorPlatform } from "@/types/sensors";
import { convertToRadians } from "@/utils/angles";

interface AccelerationPayload {
  x: number;
  y: number;
  z: number;
  timestamp: number;
}

interface RotationRatePayload {
  alpha: number;
  beta: number;
  gamma: number;
  timestamp: number;
}

/** A `DeviceMotion` event. Android omits a vector until its sensor has reported. */
export interface MotionPayload {
  acceleration?: AccelerationPayload | null;
  accelerationIncludingGravity?: AccelerationPayload | null;
  rotationRate?: RotationRatePayload | null;
  orientation: ScreenRotationDeg;
}

/** Results are in device axes: x right, y top and z out of the screen, in the natural orientation. */
interface PlatformConvention {
  getSpecificForce: (linear: AccelerationPayload, withGravity: AccelerationPayload) => Vector3;
  getRateDegPerS: (rate: RotationRatePayload) => Vector3;
}

const PLATFORM_CONVENTIONS: Record<SensorPlatform, PlatformConvention> = {
  ios: {
    getSpecificForce: (_linear, withGravity) => [-withGravity.x, -withGravity.y, -withGravity.z],
    getRateDegPerS: (rate) => [rate.gamma, rate.beta, rate.alpha],
  },
  android: {
    // linear = f - u and withGravity = f - 2u, so the system's gravity estimate u cancels.
    getSpecificForce: (linear, withGravity) => [
      2 * linear.x - withGravity.x,
      2 * linear.y - withGravity.y,
      2 * linear.z - withGravity.z,
    ],
    getRateDegPerS: (rate) => [rate.alpha, rate.beta, rate.gamma],
  },
};

const SCREEN_AXES: Record<ScreenRotationDeg, (deviceVector: Vector3) => Vector3> = {
  0: ([x, y, z]) => [-z, x, -y],
  90: ([x, y, z]) => [-z, -y, -x],
  180: ([x, y, z]) => [-z, -x, y],
  [-90]: ([x, y, z]) => [-z, y, x],
};

/** Android keeps sending the last value of a stalled sensor beside fresh values of the others. */
const MAX_TIMESTAMP_SKEW_S = 0.5;

/** Returns null when a vector of `payload` is missing, stalled or not finite. */
export function convertMotionPayload(
  payload: MotionPayload,
  platform: SensorPlatform,
  screenRotationDeg: ScreenRotationDeg
): MotionReading | null {
  const { acceleration, accelerationIncludingGravity, rotationRate } = payload;
  if (!(acceleration && accelerationIncludingGravity && rotationRate)) {
    return null;
  }

  const convention = PLATFORM_CONVENTIONS[platform];
  const timeS = rotationRate.timestamp;
  const specificForce = convention.getSpecificForce(acceleration, accelerationIncludingGravity);
  const rateDegPerS = convention.getRateDegPerS(rotationRate);
  const isValid =
    Math.abs(timeS - acceleration.timestamp) <= MAX_TIMESTAMP_SKEW_S &&
    Math.abs(timeS - accelerationIncludingGravity.timestamp) <= MAX_TIMESTAMP_SKEW_S &&
    specificForce.every(Number.isFinite) &&
    rateDegPerS.every(Number.isFinite);
  if (!isValid) {
    return null;
  }

  const convertToScreenAxes = SCREEN_AXES[screenRotationDeg];
  return {
    timeS,
    angularRateRadPerS: convertToScreenAxes([
      convertToRadians(rateDegPerS[0]),
      convertToRadians(rateDegPerS[1]),
      convertToRadians(rateDegPerS[2]),
    ]),
    specificForceMps2: convertToScreenAxes(specificForce),
    screenRotationDeg,
  };
}
