import { calculateLowPassWeight } from "@/domain/sensors/lowPassFilter";
import { roundToStep } from "@/utils/numbers";

const WINDOW_S = 3;
const MIN_SPAN_S = 2;
/** Keeps the point count of a 1 Hz window constant when the timestamps jitter. */
const TIMESTAMP_TOLERANCE_S = 0.25;
const SMOOTHING_TIME_CONSTANT_S = 1;
const RESOLUTION_FPM = 10;
const SECONDS_PER_MINUTE = 60;

export function roundVerticalSpeed(verticalSpeedFpm: number): number {
  return roundToStep(verticalSpeedFpm, RESOLUTION_FPM);
}

interface AltitudePoint {
  timeS: number;
  altitudeFt: number;
  isAccurate: boolean;
}

interface VerticalSpeedFilter {
  /** Returns the vertical speed in fpm, or null until the window spans 2 s. */
  addAltitude: (point: AltitudePoint) => number | null;
}

function calculateSlopeFtPerS(points: readonly AltitudePoint[]): number {
  const meanTimeS = points.reduce((sum, point) => sum + point.timeS, 0) / points.length;
  const meanAltitudeFt = points.reduce((sum, point) => sum + point.altitudeFt, 0) / points.length;
  let covariance = 0;
  let timeVariance = 0;
  for (const { timeS, altitudeFt } of points) {
    covariance += (timeS - meanTimeS) * (altitudeFt - meanAltitudeFt);
    timeVariance += (timeS - meanTimeS) ** 2;
  }
  return covariance / timeVariance;
}

function isInWindow(point: AltitudePoint, latestPoint: AltitudePoint): boolean {
  const ageS = latestPoint.timeS - point.timeS;
  // The altitude jumps when a receiver converges, which must not read as a valid climb.
  const isLessAccurate = latestPoint.isAccurate && !point.isAccurate;
  return ageS > 0 && ageS <= WINDOW_S + TIMESTAMP_TOLERANCE_S && !isLessAccurate;
}

/** The smoothed least-squares slope of the last 3 s of altitude. */
export function createVerticalSpeedFilter(): VerticalSpeedFilter {
  let points: AltitudePoint[] = [];
  let smoothedFpm: number | null = null;

  return {
    addAltitude(latestPoint) {
      const earlierPoints = points.filter((point) => isInWindow(point, latestPoint));
      const agesS = earlierPoints.map((point) => latestPoint.timeS - point.timeS);
      points = [...earlierPoints, latestPoint];
      if (Math.max(0, ...agesS) < MIN_SPAN_S - TIMESTAMP_TOLERANCE_S) {
        smoothedFpm = null;
        return null;
      }

      const slopeFpm = calculateSlopeFtPerS(points) * SECONDS_PER_MINUTE;
      const weight = calculateLowPassWeight(Math.min(...agesS), SMOOTHING_TIME_CONSTANT_S);
      smoothedFpm ??= slopeFpm;
      smoothedFpm += weight * (slopeFpm - smoothedFpm);
      return roundVerticalSpeed(smoothedFpm);
    },
  };
}
