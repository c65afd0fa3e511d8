import {
  calculateAngleToTrackRad,
  INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S,
  INITIAL_TILT_SIGMA_RAD,
  resetGyroScale,
} from "@/domain/attitude/alignment";
import type { BufferedFix } from "@/domain/attitude/fixBuffer";
import { createGravityAiding } from "@/domain/attitude/gravityAiding";
import { createHeadingCheck } from "@/domain/attitude/headingCheck";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import type { FilterHealth, FixOutcome } from "@/domain/attitude/integrityMonitor";
import {
  addUncertainty,
  calculateSigma,
  type KalmanFilter,
  resetUncertainty,
  rotateBlockCovariance,
} from "@/domain/attitude/kalmanFilter";
import { type Navigation, startNavigation } from "@/domain/attitude/navigation";
import {
  EMPTY_INTERVAL,
  integrateImuStep,
  propagateCovariance,
  rotateInterval,
} from "@/domain/attitude/propagation";
import { GPS_TIMEOUT_S, MIN_NAVIGATION_SPEED_MPS } from "@/domain/attitude/sampleValidation";
import {
  composeRotations,
  createRotation,
  invertRotation,
  rotateVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3, VelocityEstimate } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** The covariance is the expensive part, and changes little in this time. */
const CORRECTION_INTERVAL_S = 0.25;
/** Above the noise of a parked receiver. */
const STOPPED_SPEED_MPS = 0.4;
/** An aircraft that heads into a strong wind stands still over the ground for fewer fixes. */
const STOPPED_FIX_COUNT = 60;
/** The tilt error that gravity aiding acquires while the aircraft starts to roll. */
const GROUND_START_TILT_SIGMA_RAD = convertToRadians(1);
/** The Kalman filter corrects a smaller error by itself. A device that lies sideways has more. */
const MAX_HEADING_ERROR_RAD = convertToRadians(50);

export interface AidedFilter {
  /** Returns the filter's health after a step that corrects it, and null after any other step. */
  addStep: (step: ImuStep, fix: BufferedFix | null) => FilterHealth | null;
  /** Maps body axes, with the mount yaw removed, to earth axes. */
  getAttitude: () => Quaternion;
  /** Null unless the filter is navigating, as is the result of `predictFixVelocity`. */
  getVelocity: (timeS: number) => VelocityEstimate | null;
  predictFixVelocity: (fix: BufferedFix, timeS: number) => Vector3 | null;
  isDeviceDisplaced: () => boolean;
  getCovariance: () => number[][];
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/**
 * Runs one Kalman filter from its alignment on, and selects its aiding: navigation while the
 * velocity is known and above walking speed, otherwise gravity.
 */
export function createAidedFilter(filter: KalmanFilter): AidedFilter {
  const headingCheck = createHeadingCheck();
  let gravityAiding = createGravityAiding(filter);
  let navigation: Navigation | null = null;
  let interval = EMPTY_INTERVAL;
  let pendingFix: BufferedFix | null = null;
  /** Once true, the filter holds the heading better than the check measures it. */
  let isHeadingConfirmed = false;
  let lastSlowFix: BufferedFix | null = null;
  let stoppedFixCount = 0;

  function getKnownSlowSpeedMps(timeS: number): number | null {
    return lastSlowFix && timeS - lastSlowFix.timeS < GPS_TIMEOUT_S ? lastSlowFix.speedMps : null;
  }

  function restartNavigation(fix: BufferedFix, headingErrorRad: number): FixOutcome {
    const isGroundStart = !navigation && getKnownSlowSpeedMps(fix.timeS) !== null;
    // Otherwise the filter has been mistaking accelerations for tilt and gyro bias.
    addUncertainty(
      filter,
      isGroundStart
        ? { tilt: GROUND_START_TILT_SIGMA_RAD }
        : { tilt: INITIAL_TILT_SIGMA_RAD, gyroBias: INITIAL_GYRO_BIAS_SIGMA_RAD_PER_S }
    );
    interval = rotateInterval(interval, createRotation([0, 0, headingErrorRad]));
    navigation = startNavigation(filter, fix, { headingErrorRad, isGroundStart });
    gravityAiding = createGravityAiding(filter);
    return { result: isGroundStart ? "consistent" : "unconfirmed", residualMps: 0 };
  }

  function applyFix(fix: BufferedFix, step: ImuStep): FixOutcome {
    const { attitude } = filter.state;
    const measuredErrorRad = headingCheck.measureHeadingError(fix, attitude);
    if (!navigation && fix.speedMps < MIN_NAVIGATION_SPEED_MPS) {
      lastSlowFix = fix;
      return { result: "consistent", residualMps: 0 };
    }

    const assumedErrorRad = navigation
      ? 0
      : calculateAngleToTrackRad(attitude, step, fix.trueTrackDeg ?? 0);
    if (measuredErrorRad !== null && !isHeadingConfirmed) {
      if (Math.cos(measuredErrorRad - assumedErrorRad) < Math.cos(MAX_HEADING_ERROR_RAD)) {
        return restartNavigation(fix, measuredErrorRad);
      }
      isHeadingConfirmed = true;
    }
    if (!navigation) {
      return restartNavigation(fix, assumedErrorRad);
    }

    const outcome = navigation.applyFix(fix, step.timeS);
    const isStopped = outcome.result === "consistent" && fix.speedMps < STOPPED_SPEED_MPS;
    stoppedFixCount = isStopped ? stoppedFixCount + 1 : 0;
    if (stoppedFixCount >= STOPPED_FIX_COUNT) {
      navigation = null;
      lastSlowFix = fix;
    }
    return outcome;
  }

  function applyConstraints(timeS: number): void {
    if (navigation && !navigation.hasExpired(timeS)) {
      navigation.applyConstraints(interval, timeS);
      return;
    }
    navigation = null;
    isHeadingConfirmed = false;
    // Nothing observes these states without navigation, so they would grow without bound.
    filter.state.velocityMps = ZERO_VECTOR;
    resetUncertainty(filter, { heading: 0, velocity: 0, altitude: 0 });
    gravityAiding.correctFilter(interval, getKnownSlowSpeedMps(timeS));
  }

  return {
    addStep(step, fix) {
      const previousVelocityMps = filter.state.velocityMps;
      interval = integrateImuStep(filter.state, interval, step);
      const velocityChangeMps = subtractVectors(filter.state.velocityMps, previousVelocityMps);
      navigation?.addAcceleration(
        step.timeS,
        step.durationS,
        scaleVector(velocityChangeMps, 1 / step.durationS)
      );
      headingCheck.addStep(step);
      pendingFix = fix ?? pendingFix;
      if (interval.durationS < CORRECTION_INTERVAL_S) {
        return null;
      }

      propagateCovariance(filter, interval);
      const fixOutcome = pendingFix && applyFix(pendingFix, step);
      applyConstraints(step.timeS);
      interval = EMPTY_INTERVAL;
      pendingFix = null;
      const isMoving = navigation !== null && stoppedFixCount === 0;
      return {
        fixOutcome,
        tiltSigmaRad: calculateSigma(filter, "tilt"),
        gravityDisagreementS: gravityAiding.getDisagreementS(),
        isTurnUnexplained: gravityAiding.isTurnUnexplained(),
        // Some devices report a constant rate at rest, so a constant gyro is a fault only in motion.
        isGyroStuck: isMoving && step.gyro.isStuck,
        isAccelerometerStuck: isMoving && step.accelerometer.isStuck,
      };
    },
    getAttitude: () =>
      navigation
        ? composeRotations(filter.state.attitude, navigation.getYawRemoval())
        : filter.state.attitude,
    getVelocity: (timeS) => navigation?.getVelocity(timeS) ?? null,
    predictFixVelocity: (fix, timeS) => navigation?.predictFixVelocity(fix, timeS) ?? null,
    isDeviceDisplaced: () => navigation?.isDeviceDisplaced() ?? false,
    getCovariance: () => filter.covariance.to2DArray(),
    rotateBodyAxes(rotation) {
      const { state } = filter;
      state.attitude = composeRotations(state.attitude, invertRotation(rotation));
      state.gyroBiasRadPerS = rotateVector(rotation, state.gyroBiasRadPerS);
      state.accelerometerBiasMps2 = rotateVector(rotation, state.accelerometerBiasMps2);
      resetGyroScale(filter);
      rotateBlockCovariance(filter, "gyroBias", rotation);
      rotateBlockCovariance(filter, "accelerometerBias", rotation);
      navigation?.rotateBodyAxes(rotation);
      headingCheck.rotateBodyAxes(rotation);
    },
  };
}
