import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";

/** Long enough to average the noise, short enough to follow a change of engine power. */
const NOISE_TIME_CONSTANT_S = 1;
/** Noise reverses direction on about two samples in three, and smooth motion on almost none. */
const MIN_NOISY_REVERSAL_FRACTION = 0.15;
/** Below the resolution of any sensor. A smaller difference is rounding, and not noise. */
const MIN_NOISE_DIFFERENCE = 1e-5;
/** A quarter of a second at 60 Hz. A noisy channel does not repeat a value this often by chance. */
const STUCK_REPEAT_COUNT = 15;
/** Readings within this fraction of the largest one count as the same limit. */
const SATURATION_TOLERANCE = 0.001;

/** Running statistics of one axis of one sensor. */
export interface SensorChannel {
  /** Estimated from sample-to-sample differences, so it measures vibration and not motion. */
  noiseVariance: number;
  reversalFraction: number;
  lastDifference: number;
  repeatCount: number;
  peakMagnitude: number;
  /** The latest reading equals the largest earlier one, as it does at the end of the range. */
  isAtPeak: boolean;
}

export function createSensorChannel(): SensorChannel {
  return {
    noiseVariance: 0,
    reversalFraction: 0,
    lastDifference: 0,
    repeatCount: 0,
    peakMagnitude: 0,
    isAtPeak: false,
  };
}

export function updateSensorChannel(
  channel: SensorChannel,
  previousValue: number,
  value: number,
  timing: { durationS: number; elapsedS: number }
): void {
  const magnitude = Math.abs(value);
  channel.isAtPeak = Math.abs(magnitude - channel.peakMagnitude) < SATURATION_TOLERANCE * magnitude;
  channel.peakMagnitude = Math.max(channel.peakMagnitude, magnitude);

  const difference = value - previousValue;
  if (difference === 0) {
    channel.repeatCount += 1;
    return;
  }
  const weight = calculateLowPassWeight(timing.durationS, NOISE_TIME_CONSTANT_S, timing.elapsedS);
  const isReversal = difference * channel.lastDifference < -(MIN_NOISE_DIFFERENCE ** 2);
  channel.noiseVariance += weight * (difference ** 2 / 2 - channel.noiseVariance);
  channel.reversalFraction += weight * (Number(isReversal) - channel.reversalFraction);
  channel.lastDifference = difference;
  channel.repeatCount = 0;
}

/** True when a channel that was noisy has stopped changing. */
export function isChannelStuck(channel: SensorChannel): boolean {
  return (
    channel.repeatCount >= STUCK_REPEAT_COUNT &&
    channel.reversalFraction > MIN_NOISY_REVERSAL_FRACTION
  );
}
