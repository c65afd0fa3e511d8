import { MIN_FIX_INTERVAL_S } from "@/domain/attitude/fixBuffer";
import type { LocationFix } from "@/types/sensors";
import { convertToRadians } from "@/utils/angles";

/**
 * 1 g for the second between two fixes. A fix with a smaller velocity change is displayed without a
 * delay.
 */
const MAX_IMMEDIATE_VELOCITY_CHANGE_MPS = 10;
/** The estimator checks a fix at its next correction, within 250 ms and two motion readings. */
const CHECK_DELAY_MS = 400;
const MIN_FIX_INTERVAL_MS = MIN_FIX_INTERVAL_S * 1000;

export interface ArrivedFix {
  fix: LocationFix;
  /** A `Clock.getMonotonicMs` value. */
  arrivalMs: number;
}

/** Each method returns the fix that may now be displayed, if there is one. */
interface FixGate {
  /** `isEstimatorRunning` is false while no motion readings arrive. */
  addFix: (arrivedFix: ArrivedFix, isEstimatorRunning: boolean) => ArrivedFix | null;
  addEstimate: (isGpsRejected: boolean, nowMs: number) => ArrivedFix | null;
  /** True from the estimator's rejection until a later fix has passed its check. */
  isRejecting: () => boolean;
}

function calculateVelocityChangeMps(fix: LocationFix, earlierFix: LocationFix): number {
  const speedMps = fix.speedMps ?? 0;
  const earlierSpeedMps = earlierFix.speedMps ?? 0;
  const turnRad = convertToRadians((fix.trueTrackDeg ?? 0) - (earlierFix.trueTrackDeg ?? 0));
  return Math.hypot(speedMps * Math.cos(turnRad) - earlierSpeedMps, speedMps * Math.sin(turnRad));
}

/**
 * Withholds an implausible fix until the estimator has checked it, so a false one is never
 * displayed.
 */
export function createFixGate(): FixGate {
  let passedFix: LocationFix | null = null;
  let pendingFix: ArrivedFix | null = null;
  let checkTimeMs = 0;
  let previousArrivalMs = Number.NEGATIVE_INFINITY;
  let isRejecting = false;

  function passFix(arrivedFix: ArrivedFix): ArrivedFix {
    passedFix = arrivedFix.fix;
    pendingFix = null;
    isRejecting = false;
    return arrivedFix;
  }

  return {
    addFix(arrivedFix, isEstimatorRunning) {
      const { arrivalMs } = arrivedFix;
      const intervalMs = arrivalMs - previousArrivalMs;
      previousArrivalMs = arrivalMs;
      const hasJumped =
        passedFix !== null &&
        calculateVelocityChangeMps(arrivedFix.fix, passedFix) > MAX_IMMEDIATE_VELOCITY_CHANGE_MPS;
      if (!(isRejecting || (hasJumped && isEstimatorRunning))) {
        return passFix(arrivedFix);
      }
      if (!isEstimatorRunning) {
        pendingFix = null;
      } else if (pendingFix === null) {
        pendingFix = arrivedFix;
        // The estimator skips most fixes of a fast receiver, so a later fix decides for this one.
        const skipMs = intervalMs < MIN_FIX_INTERVAL_MS ? MIN_FIX_INTERVAL_MS : 0;
        checkTimeMs = arrivalMs + skipMs + CHECK_DELAY_MS;
      }
      return null;
    },

    addEstimate(isGpsRejected, nowMs) {
      isRejecting ||= isGpsRejected;
      if (pendingFix === null || nowMs < checkTimeMs) {
        return null;
      }
      const checkedFix = pendingFix;
      pendingFix = null;
      return isGpsRejected ? null : passFix(checkedFix);
    },

    isRejecting: () => isRejecting,
  };
}
