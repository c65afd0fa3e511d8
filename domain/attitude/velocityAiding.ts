import { vec3 } from "gl-matrix";
import type { MotionSinceFix } from "@/domain/attitude/accelerationHistory";
import type { BufferedFix } from "@/domain/attitude/fixBuffer";
import type { FixOutcome, FixResult } from "@/domain/attitude/integrityMonitor";
import {
  addUncertainty,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { calculateGpsVelocity, measureGpsVelocity } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { createResidualNoise } from "@/domain/attitude/residualNoise";
import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import { createTrackLagMonitor } from "@/domain/attitude/trackLagMonitor";
import { subtractVectors } from "@/domain/attitude/vectorMath";
import type { Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** Doppler noise of a good receiver, and the value assumed until the noise has been measured. */
const MIN_VELOCITY_SIGMA_MPS = 0.12;
const INITIAL_VELOCITY_SIGMA_MPS = 0.2;
/** A receiver that reports a poor position has a poor velocity too: 0.5 m/s at 50 m. */
const VELOCITY_SIGMA_PER_ACCURACY_PER_S = 0.01;
/** Variation of the latency, and smoothing by the receiver. Acceleration turns both into noise. */
const LATENCY_JITTER_S = 0.05;
/** A consistent filter exceeds this on 1 fix in 3,000. */
const VELOCITY_GATE_SIGMAS = 4;
/** Real receivers exceed the gate more often. A residual this small is harmless to apply. */
const MIN_OUTLIER_MPS = 1;
/** A receiver reports 0 and no track for any speed up to about twice this. */
const STANDSTILL_SIGMA_MPS = 0.4;
/** Below the gate, because a lag that passed the gate would be learned as latency and tilt. */
const MIN_LAG_SIGMAS = 2.5;
/** A track stalls for up to three fixes. The filter coasts through twice as many, with a flag. */
const MAX_AIDED_LAG_COUNT = 3;
const MAX_LAG_COUNT = 6;

/** Between two fixes, the motion sensors would need a tilt error of 30° to produce this. */
const MIN_JUMP_MPS = 5;

/** Wide enough that one fix alone determines the velocity. */
const RESET_VELOCITY_SIGMA_MPS = 10;
/** The attitude error and the bias steps that consecutive outliers may indicate. */
const RECOVERY_ATTITUDE_SIGMA_RAD = convertToRadians(4);
const RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S = convertToRadians(1);
const RECOVERY_ACCELEROMETER_BIAS_SIGMA_MPS2 = 0.1;

export interface VelocityAiding {
  addInterval: (interval: ImuInterval) => void;
  correctFilter: (fix: BufferedFix, motion: MotionSinceFix) => FixOutcome;
}

export function resetHorizontalVelocity(filter: KalmanFilter, fix: BufferedFix): void {
  const [northMps, eastMps] = calculateGpsVelocity(fix);
  filter.state.velocityMps = [northMps, eastMps, filter.state.velocityMps[2]];
  resetUncertainty(filter, { horizontalVelocity: RESET_VELOCITY_SIGMA_MPS });
}

/**
 * Corrects the filter from GPS velocity. An outlier never moves the attitude. A single one is
 * skipped, and so are a jump and a lagging track. After that either sensor may be at fault: the
 * velocity restarts from the fix, and attitude and biases become uncertain, so that later fixes
 * can correct them.
 */
export function createVelocityAiding(filter: KalmanFilter): VelocityAiding {
  const noise = createResidualNoise(MIN_VELOCITY_SIGMA_MPS, INITIAL_VELOCITY_SIGMA_MPS);
  const trackLagMonitor = createTrackLagMonitor();
  let outlierCount = 0;
  let lagCount = 0;
  let previousFixTimeS = Number.NEGATIVE_INFINITY;

  function calculateSigmaMps(fix: BufferedFix, motion: MotionSinceFix): number {
    return Math.hypot(
      Math.max(noise.getSigma(), VELOCITY_SIGMA_PER_ACCURACY_PER_S * fix.horizontalAccuracyM),
      Math.hypot(LATENCY_JITTER_S, fix.timeSigmaS) * vec3.length(motion.startAccelerationMps2),
      fix.trueTrackDeg === null ? Math.max(fix.speedMps, STANDSTILL_SIGMA_MPS) : 0
    );
  }

  function startRecovery(fix: BufferedFix, motion: MotionSinceFix): void {
    addUncertainty(filter, {
      attitude: RECOVERY_ATTITUDE_SIGMA_RAD,
      gyroBias: RECOVERY_GYRO_BIAS_SIGMA_RAD_PER_S,
      accelerometerBias: RECOVERY_ACCELEROMETER_BIAS_SIGMA_MPS2,
    });
    resetHorizontalVelocity(filter, fix);
    // This update advances the reset velocity by the latency.
    const measurements = measureGpsVelocity(filter.state, motion, calculateGpsVelocity(fix));
    prepareCorrection(filter, measurements, calculateSigmaMps(fix, motion)).apply();
  }

  function handleOutlier(fix: BufferedFix, motion: MotionSinceFix, residualMps: number): FixResult {
    // After an outage the prediction has drifted, so a large residual is no jump of the receiver.
    const isAfterOutage = fix.timeS - previousFixTimeS > GPS_TIMEOUT_S;
    if (outlierCount === 0 && residualMps > MIN_JUMP_MPS && !isAfterOutage) {
      return "jump";
    }
    outlierCount += 1;
    if (outlierCount > 1) {
      startRecovery(fix, motion);
    }
    return "inconsistent";
  }

  function applyFix(fix: BufferedFix, motion: MotionSinceFix): FixOutcome {
    const gpsVelocityMps = calculateGpsVelocity(fix);
    const measurements = measureGpsVelocity(filter.state, motion, gpsVelocityMps);
    const residualsMps = measurements.map(({ residual }) => residual);
    const residualVectorMps: Vector3 = [residualsMps[0] ?? 0, residualsMps[1] ?? 0, 0];
    const residualMps = vec3.length(residualVectorMps);
    const correction = prepareCorrection(filter, measurements, calculateSigmaMps(fix, motion));
    const isLagging =
      correction.residualSigmas > MIN_LAG_SIGMAS &&
      outlierCount <= 1 &&
      lagCount < MAX_LAG_COUNT &&
      trackLagMonitor.isTrackLagging(
        gpsVelocityMps,
        subtractVectors(gpsVelocityMps, residualVectorMps)
      );
    if (isLagging) {
      lagCount += 1;
      return { result: lagCount > MAX_AIDED_LAG_COUNT ? "jump" : "lagging", residualMps };
    }

    noise.addResiduals(residualsMps);
    if (correction.residualSigmas > VELOCITY_GATE_SIGMAS && residualMps > MIN_OUTLIER_MPS) {
      return { result: handleOutlier(fix, motion, residualMps), residualMps };
    }
    correction.apply();
    trackLagMonitor.setReference(gpsVelocityMps);
    outlierCount = 0;
    lagCount = 0;
    return { result: "consistent", residualMps };
  }

  return {
    addInterval: trackLagMonitor.addInterval,
    correctFilter(fix, motion) {
      const outcome = applyFix(fix, motion);
      previousFixTimeS = fix.timeS;
      return outcome;
    },
  };
}
