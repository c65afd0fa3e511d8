import { convertToRadians } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/** Half of a standard-rate turn, and three times a large gyro bias. */
export const MIN_TURN_RATE_RAD_PER_S = convertToRadians(1.5);
/** A gust can stop the heading for a moment in mid-turn, so the rate is also averaged over this time. */
export const TURN_DETECTION_TIME_S = 3;
/** Limits how long the average keeps a quick rotation by hand. */
const MAX_RATE_RAD_PER_S = 4 * MIN_TURN_RATE_RAD_PER_S;

/** Returns a function that takes the rate about the vertical, and is true during a turn. */
export function createTurnDetector(): (turnRateRadPerS: number, durationS: number) => boolean {
  let meanRateRadPerS = 0;
  return (turnRateRadPerS, durationS) => {
    const rateRadPerS = clampToRange(turnRateRadPerS, -MAX_RATE_RAD_PER_S, MAX_RATE_RAD_PER_S);
    meanRateRadPerS += ((rateRadPerS - meanRateRadPerS) * durationS) / TURN_DETECTION_TIME_S;
    return Math.max(Math.abs(rateRadPerS), Math.abs(meanRateRadPerS)) > MIN_TURN_RATE_RAD_PER_S;
  };
}
