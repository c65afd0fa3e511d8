import { createAccelerationHistory } from "@/domain/attitude/accelerationHistory";
import { createAirflowAiding } from "@/domain/attitude/airflowAiding";
import { calculateCabinDown, calculateCabinForward } from "@/domain/attitude/alignment";
import { createAltitudeAiding } from "@/domain/attitude/altitudeAiding";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import {
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
  rotateBlockCovariance,
} from "@/domain/attitude/kalmanFilter";
import { measureLevelFlight } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { GPS_TIMEOUT_S } from "@/domain/attitude/sampleValidation";
import {
  composeRotations,
  createRotation,
  rotateVector,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import { createVelocityAiding, resetHorizontalVelocity } from "@/domain/attitude/velocityAiding";
import type { GpsMeasurement, Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

/** The heading of the device differs from the track by the crab angle and the mount yaw. */
const INITIAL_HEADING_SIGMA_RAD = convertToRadians(20);
/** About 800 ft/min. */
const INITIAL_SINK_RATE_SIGMA_MPS = 4;
/** Wide, because the same climb is in many consecutive measurements. */
const LEVEL_FLIGHT_SIGMA_MPS = 15;
/** Without GPS or airflow for this long, the integrated velocity is of no further use. */
const UNCORRECTED_TIMEOUT_S = 10;

export interface Navigation {
  addAcceleration: (endTimeS: number, durationS: number, accelerationMps2: Vector3) => void;
  /** Returns true when `fix` agrees with the motion sensors. */
  applyFix: (fix: GpsMeasurement, timeS: number) => boolean;
  applyConstraints: (interval: ImuInterval, timeS: number) => void;
  hasExpired: (timeS: number) => boolean;
  getYawRemoval: () => Quaternion;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

function alignHeadingWithTrack(filter: KalmanFilter, step: ImuStep): void {
  const { attitude, velocityMps } = filter.state;
  const cabinForward = calculateCabinForward(calculateCabinDown(step.accelerometer.smoothed));
  const [north, east] = rotateVector(attitude, cabinForward);
  const trackRad = Math.atan2(velocityMps[1], velocityMps[0]);
  const rotation = createRotation([0, 0, trackRad - Math.atan2(east, north)]);
  filter.state.attitude = composeRotations(rotation, attitude);
  rotateBlockCovariance(filter, "attitude", rotation);
  resetUncertainty(filter, { heading: INITIAL_HEADING_SIGMA_RAD });
}

/** Sets velocity and heading from `firstFix`, and returns the aiding of a moving device. */
export function startNavigation(
  filter: KalmanFilter,
  firstFix: GpsMeasurement,
  step: ImuStep
): Navigation {
  filter.state.velocityMps = ZERO_VECTOR;
  resetUncertainty(filter, { downVelocity: INITIAL_SINK_RATE_SIGMA_MPS });
  resetHorizontalVelocity(filter, firstFix);
  alignHeadingWithTrack(filter, step);

  const history = createAccelerationHistory();
  const velocityAiding = createVelocityAiding(filter);
  const altitudeAiding = createAltitudeAiding(filter);
  const airflowAiding = createAirflowAiding(filter);
  let lastFixTimeS = step.timeS;
  let lastAltitudeTimeS = step.timeS;
  let lastAirflowTimeS = step.timeS;

  return {
    addAcceleration: history.addStep,
    applyFix(fix, timeS) {
      const getMotion = () => history.getMotionBetween(fix.timeS - filter.state.gpsLatencyS, timeS);
      const isConsistent = velocityAiding.correctFilter(fix, getMotion());
      lastFixTimeS = timeS;
      if (fix.altitudeM !== null) {
        altitudeAiding.correctFilter(fix.altitudeM, getMotion());
        lastAltitudeTimeS = timeS;
      }
      return isConsistent;
    },
    applyConstraints(interval, timeS) {
      if (airflowAiding.correctFilter(interval, timeS - lastFixTimeS < GPS_TIMEOUT_S)) {
        lastAirflowTimeS = timeS;
      }
      if (timeS - lastAltitudeTimeS >= GPS_TIMEOUT_S) {
        prepareCorrection(
          filter,
          [measureLevelFlight(filter.state)],
          LEVEL_FLIGHT_SIGMA_MPS
        ).apply();
      }
    },
    hasExpired: (timeS) => timeS - Math.max(lastFixTimeS, lastAirflowTimeS) > UNCORRECTED_TIMEOUT_S,
    getYawRemoval: airflowAiding.getYawRemoval,
    rotateBodyAxes: airflowAiding.rotateBodyAxes,
  };
}
