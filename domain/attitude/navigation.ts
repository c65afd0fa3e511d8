import { createAccelerationHistory } from "@/domain/attitude/accelerationHistory";
import { createAirflowAiding } from "@/domain/attitude/airflowAiding";
import { createAltitudeAiding } from "@/domain/attitude/altitudeAiding";
import type { BufferedFix } from "@/domain/attitude/fixBuffer";
import type { FixOutcome } from "@/domain/attitude/integrityMonitor";
import {
  type KalmanFilter,
  resetUncertainty,
  rotateBlockCovariance,
} from "@/domain/attitude/kalmanFilter";

import type { ImuInterval } from "@/domain/attitude/propagation";
import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import {
  addScaledVector,
  composeRotations,
  createRotation,
  projectOntoPlane,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import { createVelocityAiding, resetHorizontalVelocity } from "@/domain/attitude/velocityAiding";
import type { Quaternion, Vector3, VelocityEstimate } from "@/types/attitude";
import { convertToDegrees, convertToRadians, normalizeBearing } from "@/utils/angles";

/** The heading of the device differs from the track by the crab angle and the mount yaw. */
const INITIAL_HEADING_SIGMA_RAD = convertToRadians(20);
/** About 800 ft/min. */
const INITIAL_SINK_RATE_SIGMA_MPS = 4;

/** Without GPS or airflow for this long, the integrated velocity is of no further use. */
const UNCORRECTED_TIMEOUT_S = 20;

/** The aiding of a device whose velocity is known and above walking speed. */
export interface Navigation {
  addAcceleration: (endTimeS: number, durationS: number, accelerationMps2: Vector3) => void;
  applyFix: (fix: BufferedFix, timeS: number) => FixOutcome;
  applyConstraints: (interval: ImuInterval, timeS: number) => void;
  hasExpired: (timeS: number) => boolean;
  /** Returns the horizontal velocity at the time when `fix` was measured. */
  predictFixVelocity: (fix: BufferedFix, timeS: number) => Vector3;
  getVelocity: (timeS: number) => VelocityEstimate;
  isDeviceDisplaced: () => boolean;
  getYawRemoval: () => Quaternion;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

/** Sets the velocity from `firstFix`, and adds `headingErrorRad` to the heading. */
export function startNavigation(
  filter: KalmanFilter,
  firstFix: BufferedFix,
  { headingErrorRad, isGroundStart }: { headingErrorRad: number; isGroundStart: boolean }
): Navigation {
  const headingRotation = createRotation([0, 0, headingErrorRad]);
  filter.state.attitude = composeRotations(headingRotation, filter.state.attitude);
  filter.state.velocityMps = ZERO_VECTOR;
  rotateBlockCovariance(filter, "attitude", headingRotation);
  resetUncertainty(filter, {
    heading: INITIAL_HEADING_SIGMA_RAD,
    downVelocity: INITIAL_SINK_RATE_SIGMA_MPS,
  });
  resetHorizontalVelocity(filter, firstFix);

  const history = createAccelerationHistory();
  const velocityAiding = createVelocityAiding(filter);
  const altitudeAiding = createAltitudeAiding(filter);
  const airflowAiding = createAirflowAiding(filter, isGroundStart);
  let lastFixTimeS = firstFix.timeS;
  let lastAirflowTimeS = firstFix.timeS;

  function getMotionSinceFix(fix: BufferedFix, timeS: number) {
    return history.getMotionBetween(fix.timeS - filter.state.gpsLatencyS, timeS);
  }

  return {
    addAcceleration: history.addStep,
    applyFix(fix, timeS) {
      const outcome = velocityAiding.correctFilter(fix, getMotionSinceFix(fix, timeS));
      // The filter coasts through a jump as through an outage.
      if (outcome.result !== "jump") {
        lastFixTimeS = timeS;
      }
      if (fix.altitudeM !== null) {
        altitudeAiding.correctFilter(fix.altitudeM, getMotionSinceFix(fix, timeS), timeS);
      }
      return outcome;
    },
    predictFixVelocity(fix, timeS) {
      const { meanAccelerationMps2, durationS } = getMotionSinceFix(fix, timeS);
      return projectOntoPlane(
        addScaledVector(filter.state.velocityMps, meanAccelerationMps2, -durationS),
        Z_AXIS
      );
    },
    applyConstraints(interval, timeS) {
      velocityAiding.addInterval(interval);
      if (airflowAiding.correctFilter(interval, timeS - lastFixTimeS < GPS_TIMEOUT_S)) {
        lastAirflowTimeS = timeS;
      }
    },
    hasExpired: (timeS) => timeS - Math.max(lastFixTimeS, lastAirflowTimeS) > UNCORRECTED_TIMEOUT_S,
    getVelocity(timeS) {
      const [northMps, eastMps, downMps] = filter.state.velocityMps;
      const speedMps = Math.hypot(northMps, eastMps);
      return {
        speedMps,
        trueTrackDeg: normalizeBearing(convertToDegrees(Math.atan2(eastMps, northMps))),
        verticalSpeedMps: -downMps,
        flightPathDeg: convertToDegrees(Math.atan2(-downMps, speedMps)),
        altitudeM: altitudeAiding.getAltitudeM(timeS),
      };
    },
    isDeviceDisplaced: airflowAiding.isDeviceDisplaced,
    getYawRemoval: airflowAiding.getYawRemoval,
    rotateBodyAxes: airflowAiding.rotateBodyAxes,
  };
}
