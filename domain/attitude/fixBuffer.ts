import { calculateYawRateRadPerS } from "@/domain/attitude/alignment";
import { type ImuStep, MIN_GAP_S } from "@/domain/attitude/imuMonitor";
import {
  GPS_TIMEOUT_S,
  MIN_NAVIGATION_SPEED_MPS,
  validateFix,
} from "@/domain/attitude/sampleValidation";
import { MIN_TURN_RATE_RAD_PER_S } from "@/domain/attitude/turnDetector";
import type { GpsMeasurement } from "@/types/attitude";

/** A fix stamped further than this from the IMU clock is out of order. */
const MAX_CLOCK_OFFSET_S = 1;
/** The noise model and the integrity counts assume about 1 Hz, so faster fixes are decimated. */
export const MIN_FIX_INTERVAL_S = 0.6;

/** A stalled thread delivers its waiting fix within this time of the first new motion sample. */
const MAX_DELIVERY_AFTER_GAP_S = 0.05;

export interface BufferedFix extends GpsMeasurement {
  /** Uncertainty of `timeS`. It is 0 unless a stalled thread has delayed the fix. */
  timeSigmaS: number;
}

export interface FixBuffer {
  addFix: (fix: GpsMeasurement) => void;
  /** Removes the buffered fix, and returns it if it is usable at `step`. */
  takeFix: (step: ImuStep) => BufferedFix | null;
  /** Returns the latest usable fix, unless it has timed out at `timeS`. */
  getRecentFix: (timeS: number) => BufferedFix | null;
}

/** A receiver that has lost its satellites may repeat its last velocity, which no turn does. */
function isFrozenFix(fix: GpsMeasurement, previousFix: GpsMeasurement, step: ImuStep): boolean {
  return (
    fix.speedMps >= MIN_NAVIGATION_SPEED_MPS &&
    fix.speedMps === previousFix.speedMps &&
    fix.trueTrackDeg === previousFix.trueTrackDeg &&
    Math.abs(calculateYawRateRadPerS(step)) > MIN_TURN_RATE_RAD_PER_S
  );
}

/** A fix that arrives at the end of `gap`, a step without samples, was due at any time in it. */
function correctDeliveryTime(fix: GpsMeasurement, gap: ImuStep | null): BufferedFix {
  return gap && Math.abs(fix.timeS - gap.timeS) <= MAX_DELIVERY_AFTER_GAP_S
    ? { ...fix, timeS: gap.timeS - gap.durationS / 2, timeSigmaS: gap.durationS / Math.sqrt(12) }
    : { ...fix, timeSigmaS: 0 };
}

/** Holds the latest fix until the next IMU step, and drops those that carry no new velocity. */
export function createFixBuffer(): FixBuffer {
  let bufferedFix: GpsMeasurement | null = null;
  let previousFix: BufferedFix | null = null;
  let lastGap: ImuStep | null = null;

  return {
    addFix(fix) {
      bufferedFix = validateFix(fix) ?? bufferedFix;
    },
    takeFix(step) {
      lastGap = step.durationS > MIN_GAP_S ? step : lastGap;
      const fix = bufferedFix && correctDeliveryTime(bufferedFix, lastGap);
      bufferedFix = null;
      if (!fix || Math.abs(step.timeS - fix.timeS) > MAX_CLOCK_OFFSET_S) {
        return null;
      }
      if (
        previousFix &&
        (Math.abs(fix.timeS - previousFix.timeS) < MIN_FIX_INTERVAL_S ||
          isFrozenFix(fix, previousFix, step))
      ) {
        return null;
      }
      previousFix = fix;
      return fix;
    },
    getRecentFix: (timeS) =>
      previousFix && Math.abs(timeS - previousFix.timeS) < GPS_TIMEOUT_S ? previousFix : null,
  };
}
