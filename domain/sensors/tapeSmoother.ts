import type { TapeValues } from "@/types/flight";
import { normalizeBearing, normalizeSignedAngle } from "@/utils/angles";

/** The error in a manoeuvre is its acceleration times the square of these: 0.2° at 10°/s². */
const TRACK_TIME_CONSTANT_S = 0.15;
const SPEED_TIME_CONSTANT_S = 0.25;
const ALTITUDE_TIME_CONSTANT_S = 0.4;
/** After a longer pause the rate no longer predicts the input. */
const MAX_STEP_S = 0.5;

/**
 * A critically damped alpha-beta filter. Unlike a low-pass filter, it follows a constant rate with
 * no lag. A null input restarts it.
 */
function createTrackingFilter(timeConstantS: number, wrapError = (error: number) => error) {
  let output: number | null = null;
  let ratePerS = 0;

  return (input: number | null, stepS: number): number | null => {
    if (input === null || output === null || stepS > MAX_STEP_S) {
      output = input;
      ratePerS = 0;
    } else if (stepS > 0) {
      const decay = Math.exp(-stepS / timeConstantS);
      const prediction = output + ratePerS * stepS;
      const error = wrapError(input - prediction);
      output = prediction + (1 - decay ** 2) * error;
      ratePerS += ((1 - decay) ** 2 * error) / stepS;
    }
    return output;
  };
}

/** Returns a function that spreads the step which each fix causes in the estimator's values. */
export function createTapeSmoother(): (values: TapeValues, stepS: number) => TapeValues {
  const filterSpeed = createTrackingFilter(SPEED_TIME_CONSTANT_S);
  const filterTrack = createTrackingFilter(TRACK_TIME_CONSTANT_S, normalizeSignedAngle);
  const filterAltitude = createTrackingFilter(ALTITUDE_TIME_CONSTANT_S);

  return (values, stepS) => {
    const speedKt = filterSpeed(values.groundSpeedKt, stepS);
    const trackDeg = filterTrack(values.trackDeg, stepS);
    return {
      groundSpeedKt: speedKt === null ? null : Math.max(speedKt, 0),
      trackDeg: trackDeg === null ? null : normalizeBearing(trackDeg),
      altitudeFt: filterAltitude(values.altitudeFt, stepS),
    };
  };
}
