/** Averages over about 20 measurements. */
const SMOOTHING_WEIGHT = 0.05;
/** Limits the effect of one jump, as a multiple of the current variance. */
const MAX_VARIANCE_RATIO = 6;
/** Share of the variance of a residual that comes from the measurement, and not from the prediction. */
const MEASUREMENT_VARIANCE_FRACTION = 0.6;

export interface ResidualNoise {
  addResiduals: (residuals: readonly number[]) => void;
  getSigma: () => number;
}

/**
 * Estimates a measurement's noise from the differences between consecutive residuals. Differences
 * exclude a slow divergence of the filter, which must not be mistaken for noise.
 */
export function createResidualNoise(minSigma: number, initialSigma: number): ResidualNoise {
  let variance = initialSigma ** 2;
  let previousResiduals: readonly number[] = [];

  return {
    addResiduals(residuals) {
      const differences = residuals.map((value, index) => value - (previousResiduals[index] ?? 0));
      const residualVariance = Math.hypot(...differences) ** 2 / (2 * differences.length);
      const sampleVariance = Math.min(
        MEASUREMENT_VARIANCE_FRACTION * residualVariance,
        MAX_VARIANCE_RATIO * variance
      );
      variance = Math.max(variance + SMOOTHING_WEIGHT * (sampleVariance - variance), minSigma ** 2);
      previousResiduals = residuals;
    },
    getSigma: () => Math.sqrt(variance),
  };
}
