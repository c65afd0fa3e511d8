import {
  createSensorChannel,
  isChannelStuck,
  type SensorChannel,
  updateSensorChannel,
} from "@/domain/attitude/sensorChannel";
import { interpolateVectors, mapAxes, rotateVector } from "@/domain/attitude/vectorMath";
import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import type { ImuSample, Quaternion, Vector3 } from "@/types/attitude";

/** One sensor over the time between two samples, in body axes. */
interface SensorStep {
  mean: Vector3;
  /** Low-pass filtered over `SMOOTHING_TIME_CONSTANT_S`. */
  smoothed: Vector3;
  /** Variance of `mean` × duration: rad² for the gyro, (m/s)² for the accelerometer. */
  integralVariance: Vector3;
  isStuck: boolean;
}

export interface ImuStep {
  timeS: number;
  durationS: number;
  /** Since the monitor's first sample. */
  elapsedS: number;
  gyro: SensorStep;
  accelerometer: SensorStep;
}

/** "Unit" is rad/s for the gyro and m/s² for the accelerometer. */
interface SensorModel {
  /** White noise without vibration, in unit/√Hz. */
  noiseDensity: number;
  /** Share of the vibration amplitude that integrates like white noise. The rest cancels. */
  vibrationFraction: number;

  /** Growth of the error of the interpolated reading during a gap, in unit/s. */
  gapErrorRate: number;
  /** Just below the smallest full-scale range in use, in unit. A lower peak is not saturation. */
  minFullScale: number;
  /** Replaces `noiseDensity` on a stuck or saturated axis. Covers the motion that it misses. */
  faultNoiseDensity: number;
}

const GYRO_MODEL: SensorModel = {
  noiseDensity: 5e-4,
  vibrationFraction: 0.6,
  gapErrorRate: 0.1,
  minFullScale: 2,
  faultNoiseDensity: 0.1,
};

const ACCELEROMETER_MODEL: SensorModel = {
  noiseDensity: 0.04,
  vibrationFraction: 0.3,
  gapErrorRate: 1,
  minFullScale: 19,
  faultNoiseDensity: 6,
};

/** Removes engine vibration, and lags a manoeuvre by little. */
export const SMOOTHING_TIME_CONSTANT_S = 0.5;
/** A step longer than this has lost samples, so its vibration no longer cancels. */
const MIN_LOSSY_STEP_S = 0.05;
/** A step longer than this is a stall at any sample rate. The change across it is motion. */
export const MIN_GAP_S = 0.12;
/** The error of interpolating a change that came at an unknown time in a gap, as a share of it. */
const GAP_CHANGE_FRACTION = 0.25;

function calculateIntegralVariance(
  model: SensorModel,
  channel: SensorChannel,

  durationS: number
): number {
  const isSaturated = channel.isAtPeak && channel.peakMagnitude > model.minFullScale;
  const noiseDensity =
    isSaturated || isChannelStuck(channel) ? model.faultNoiseDensity : model.noiseDensity;
  const vibrationFraction = durationS > MIN_LOSSY_STEP_S ? 1 : model.vibrationFraction;

  const whiteVariance = noiseDensity ** 2 * durationS;
  const vibrationVariance = channel.noiseVariance * (vibrationFraction * durationS) ** 2;
  const gapVariance = (model.gapErrorRate * durationS ** 2) ** 2;
  return whiteVariance + vibrationVariance + gapVariance;
}

function createSensorMonitor(model: SensorModel, firstReading: Vector3) {
  let channels = mapAxes(createSensorChannel);
  let previous = firstReading;
  let smoothed = firstReading;

  return {
    addReading(reading: Vector3, timing: { durationS: number; elapsedS: number }): SensorStep {
      const { durationS, elapsedS } = timing;
      const mean = interpolateVectors(previous, reading, 0.5);
      const weight = calculateLowPassWeight(durationS, SMOOTHING_TIME_CONSTANT_S, elapsedS);
      smoothed = interpolateVectors(smoothed, mean, weight);
      const integralVariance = mapAxes((index) => {
        const channel = channels[index];
        if (durationS > MIN_GAP_S) {
          const interpolationError =
            GAP_CHANGE_FRACTION * (reading[index] - previous[index]) * durationS;
          return calculateIntegralVariance(model, channel, durationS) + interpolationError ** 2;
        }
        updateSensorChannel(channel, previous[index], reading[index], timing);
        return calculateIntegralVariance(model, channel, durationS);
      });
      previous = reading;
      return { mean, smoothed, integralVariance, isStuck: channels.some(isChannelStuck) };
    },
    rotateAxes(rotation: Quaternion): void {
      channels = mapAxes(createSensorChannel);
      previous = rotateVector(rotation, previous);
      smoothed = rotateVector(rotation, smoothed);
    },
  };
}

export interface ImuMonitor {
  /** `sample` must be later than `getTimeS()`. */
  addSample: (sample: ImuSample) => ImuStep;
  getTimeS: () => number;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/** Converts samples to integration steps, each with the noise that the sensors currently show. */
export function createImuMonitor(firstSample: ImuSample): ImuMonitor {
  const gyro = createSensorMonitor(GYRO_MODEL, firstSample.angularRateRadPerS);
  const accelerometer = createSensorMonitor(ACCELEROMETER_MODEL, firstSample.specificForceMps2);
  const startTimeS = firstSample.timeS;
  let lastTimeS = startTimeS;

  return {
    addSample({ timeS, angularRateRadPerS, specificForceMps2 }) {
      const timing = { durationS: timeS - lastTimeS, elapsedS: timeS - startTimeS };
      lastTimeS = timeS;
      return {
        timeS,
        durationS: timing.durationS,
        elapsedS: timing.elapsedS,
        gyro: gyro.addReading(angularRateRadPerS, timing),
        accelerometer: accelerometer.addReading(specificForceMps2, timing),
      };
    },
    getTimeS: () => lastTimeS,
    rotateBodyAxes(rotation) {
      gyro.rotateAxes(rotation);
      accelerometer.rotateAxes(rotation);
    },
  };
}
