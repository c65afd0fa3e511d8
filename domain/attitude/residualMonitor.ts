/** Averages over about 10 fixes. */
const SMOOTHING_WEIGHT = 0.1;
/** One residual counts as no more than this, so that an isolated outlier stays below the limit. */
const MAX_COUNTED_RESIDUAL_MPS = 3;
/** The residual of a tilt error of 8°, and four times that of a healthy phone. */
const MAX_RMS_MPS = 1.3;
/** Lower than `MAX_RMS_MPS`, so that a few small residuals in a persistent fault do not clear the flag. */
const RECOVERED_RMS_MPS = 1;

export interface ResidualMonitor {
  /** `residualMps` is the distance between the velocity of a fix and its prediction. */
  addResidual: (residualMps: number) => void;
  isExcessive: () => boolean;
}

/**
 * Detects motion sensors that keep mispredicting the GPS velocity, as when a resonance of the mount
 * aliases to a slow oscillation. The filter's own gate misses that: it adapts to the residuals, and
 * every recovery widens it. This limit is absolute, and the monitor outlives a failed filter.
 */
export function createResidualMonitor(): ResidualMonitor {
  let meanSquare = 0;
  let isExcessive = false;

  return {
    addResidual(residualMps) {
      const square = Math.min(residualMps, MAX_COUNTED_RESIDUAL_MPS) ** 2;
      meanSquare += SMOOTHING_WEIGHT * (square - meanSquare);
      isExcessive = Math.sqrt(meanSquare) > (isExcessive ? RECOVERED_RMS_MPS : MAX_RMS_MPS);
    },
    isExcessive: () => isExcessive,
  };
}
