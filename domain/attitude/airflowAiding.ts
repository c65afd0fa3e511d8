import { vec3 } from "gl-matrix";
import {
  type Airflow,
  calculateAirflow,
  calculateDevicePose,
  findCabinAxes,
  isDeviceLevel,
} from "@/domain/attitude/cabinAxes";
import {
  createDisplacementMonitor,
  type DevicePose,
  MAX_ROLL_RAD,
} from "@/domain/attitude/displacementMonitor";
import {
  addDirectionalUncertainty,
  addUncertainty,
  calculateSigma,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureAirflowAngle, measureAirspeed } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import { MIN_FLIGHT_SPEED_MPS, TAKEOFF_RUN_S } from "@/domain/attitude/sampleValidation";
import {
  addVectors,
  composeRotations,
  createRotation,
  IDENTITY_ROTATION,
  normalizeVector,
  projectOntoPlane,
  rotateVector,
  rotateVectorInversely,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";

// These three are wide, because one gust or change of speed is in many consecutive measurements.
const SIDESLIP_SIGMA_RAD = convertToRadians(12);
const ANGLE_OF_ATTACK_SIGMA_RAD = convertToRadians(5);
const HELD_AIRSPEED_SIGMA_MPS = 30;
/** A ball off centre shows a deliberate slip. */
const SIDESLIP_SIGMA_RAD_PER_LATERAL_MPS2 = 0.2;

/** About 16° of sideslip, which no aircraft holds with the ball centred. */
const SIDESLIP_GATE_SIGMAS = 1.3;
/** The yaw error and the step in gyro bias that a sideslip beyond the gate may indicate. */
const RECOVERY_YAW_SIGMA_RAD = convertToRadians(20);
const RECOVERY_YAW_BIAS_SIGMA_RAD_PER_S = convertToRadians(2);

/** A wind of 15 kt, a mount that is aimed by eye, and the range from cruise to slow flight. */
const INITIAL_WIND_SIGMA_MPS = 8;
const INITIAL_MOUNT_YAW_SIGMA_RAD = convertToRadians(6);
const INITIAL_ANGLE_OF_ATTACK_SIGMA_RAD = convertToRadians(6);

/** Beyond either limit the aircraft is already flying, in a strong wind, and the angle is a crab. */
const MAX_RUNWAY_TURN_RATE_RAD_PER_S = convertToRadians(3);
const MAX_RUNWAY_YAW_RAD = convertToRadians(20);
/** Above this the horizon is flagged anyway. */
const MAX_MONITORED_TILT_SIGMA_RAD = convertToRadians(2.5);
/** A yaw estimate of this size can come from sideslip alone, and is half removed. */
const MOUNT_YAW_THRESHOLD_RAD = convertToRadians(2);

export interface AirflowAiding {
  /** Returns false when the assumption does not apply: on the ground, or off the mount. */
  correctFilter: (interval: ImuInterval, hasGps: boolean) => boolean;
  isDeviceDisplaced: () => boolean;
  /** Returns the rotation, in body axes, that removes the mount yaw from the attitude. */
  getYawRemoval: () => Quaternion;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

function calculateRemovedYaw(filter: KalmanFilter): number {
  const yawRad = filter.state.mountYawRad;
  const thresholdRad = Math.hypot(MOUNT_YAW_THRESHOLD_RAD, calculateSigma(filter, "mountYaw"));
  return (yawRad * yawRad ** 4) / (yawRad ** 4 + thresholdRad ** 4);
}

/** Changes the wind by the part of the air velocity that is across the nose. */
function assignCrabToWind(filter: KalmanFilter, cabinAxes: Quaternion): void {
  const { state } = filter;
  const bodyNose = rotateVector(
    composeRotations(cabinAxes, createRotation([0, 0, -state.mountYawRad])),
    X_AXIS
  );
  const nose = normalizeVector(projectOntoPlane(rotateVector(state.attitude, bodyNose), Z_AXIS));
  const airVelocityMps = projectOntoPlane(
    subtractVectors(state.velocityMps, state.windMps),
    Z_AXIS
  );
  state.windMps = addVectors(state.windMps, projectOntoPlane(airVelocityMps, nose));
  resetUncertainty(filter, { wind: INITIAL_WIND_SIGMA_MPS });
}

/** GPS cannot see a drift about the cabin's vertical, which leaves the specific force unchanged. */
function addYawDriftUncertainty(filter: KalmanFilter, cabinAxes: Quaternion): void {
  const cabinDown = rotateVector(cabinAxes, Z_AXIS);
  addDirectionalUncertainty(filter, "attitude", [
    scaleVector(rotateVector(filter.state.attitude, cabinDown), RECOVERY_YAW_SIGMA_RAD),
  ]);
  addDirectionalUncertainty(filter, "gyroBias", [
    scaleVector(cabinDown, RECOVERY_YAW_BIAS_SIGMA_RAD_PER_S),
  ]);
  addUncertainty(filter, { wind: INITIAL_WIND_SIGMA_MPS });
  resetUncertainty(filter, { mountYaw: INITIAL_MOUNT_YAW_SIGMA_RAD });
}

function constrainAirflow(filter: KalmanFilter, cabinAxes: Quaternion, airflow: Airflow): void {
  const [, lateralForceMps2] = rotateVectorInversely(cabinAxes, airflow.specificForceMps2);
  const sideslip = prepareCorrection(
    filter,
    [measureAirflowAngle(filter.state, cabinAxes, Y_AXIS)],
    Math.hypot(SIDESLIP_SIGMA_RAD, SIDESLIP_SIGMA_RAD_PER_LATERAL_MPS2 * lateralForceMps2)
  );
  if (sideslip.residualSigmas <= SIDESLIP_GATE_SIGMAS) {
    sideslip.apply();
  } else {
    addYawDriftUncertainty(filter, cabinAxes);
  }
  const angleOfAttack = measureAirflowAngle(filter.state, cabinAxes, Z_AXIS);
  prepareCorrection(filter, [angleOfAttack], ANGLE_OF_ATTACK_SIGMA_RAD).apply();
}

/**
 * Uses the fact that an aircraft flies nose first. That holds the heading in straight flight,
 * makes the mount yaw observable and, with the last known airspeed, bounds the tilt error without GPS.
 */
export function createAirflowAiding(filter: KalmanFilter, isGroundStart: boolean): AirflowAiding {
  /** Maps cabin axes to body axes. */
  let cabinAxes = IDENTITY_ROTATION;
  let hasCabinAxes = false;
  let isFirstTakeoffRun = isGroundStart;
  let remainingTakeoffS = 0;
  /** Null until the aiding starts, and again at low speed. */
  let updateMountState: ReturnType<typeof createDisplacementMonitor> | null = null;
  let isDisplaced = false;
  /** The aircraft has climbed or turned without airflow measurements. */
  let isWindStale = false;

  filter.state.windMps = ZERO_VECTOR;
  filter.state.mountYawRad = 0;
  resetUncertainty(filter, { wind: INITIAL_WIND_SIGMA_MPS, mountYaw: INITIAL_MOUNT_YAW_SIGMA_RAD });

  function initializeCabinAxes(airflow: Airflow, turnRateRadPerS: number): void {
    const foundAxes = findCabinAxes(airflow);
    if (foundAxes) {
      const { yawRad, pitchRad } = calculateDevicePose(airflow, foundAxes);
      const isOnRunway =
        isFirstTakeoffRun && Math.abs(turnRateRadPerS) < MAX_RUNWAY_TURN_RATE_RAD_PER_S;
      if (isOnRunway && Math.abs(yawRad) < MAX_RUNWAY_YAW_RAD) {
        filter.state.mountYawRad = yawRad;
      }
      filter.state.angleOfAttackRad = pitchRad;
      resetUncertainty(filter, { angleOfAttack: INITIAL_ANGLE_OF_ATTACK_SIGMA_RAD });
      cabinAxes = foundAxes;
      hasCabinAxes = true;
    }
    isFirstTakeoffRun = false;
  }

  function discardMountedPose(): void {
    hasCabinAxes = false;
    updateMountState = null;
  }

  function isOnMount(pose: DevicePose, durationS: number): boolean {
    // While the filter converges, its own corrections look like a movement of the device.
    if (!isDisplaced && calculateSigma(filter, "tilt") > MAX_MONITORED_TILT_SIGMA_RAD) {
      updateMountState = null;
    }
    updateMountState ??= createDisplacementMonitor(pose);
    const mountState = updateMountState(pose, durationS);
    if (mountState.name === "remounted") {
      // The filter divides the change between mount yaw, heading and wind, by their uncertainties.
      addUncertainty(filter, { mountYaw: mountState.yawChangeRad });
      discardMountedPose();
    }
    isDisplaced = mountState.name !== "mounted";
    return !isDisplaced && Math.abs(pose.rollRad) <= MAX_ROLL_RAD;
  }

  return {
    correctFilter(interval, hasGps) {
      const airflow = calculateAirflow(filter.state, interval);
      if (hasGps) {
        filter.state.airspeedMps = vec3.length(airflow.airVelocityMps);
        resetUncertainty(filter, { airspeed: calculateSigma(filter, "wind") });
      }
      const isSlow = vec3.length(filter.state.velocityMps) < MIN_FLIGHT_SPEED_MPS;
      // On the runway the wheels, and not the wind, set the heading.
      remainingTakeoffS = isSlow ? TAKEOFF_RUN_S : remainingTakeoffS - interval.durationS;
      if (!(isSlow || hasCabinAxes)) {
        initializeCabinAxes(airflow, interval.meanRateRadPerS[2]);
      }
      if (remainingTakeoffS > 0 || !hasCabinAxes) {
        updateMountState = null;
        isWindStale = true;
        isDisplaced &&= !isDeviceLevel(airflow);
        return false;
      }

      if (isWindStale) {
        assignCrabToWind(filter, cabinAxes);
        isWindStale = false;
      }
      const pose = calculateDevicePose(calculateAirflow(filter.state, interval), cabinAxes);
      if (!isOnMount(pose, interval.durationS)) {
        return false;
      }
      constrainAirflow(filter, cabinAxes, airflow);
      if (!hasGps) {
        prepareCorrection(filter, [measureAirspeed(filter.state)], HELD_AIRSPEED_SIGMA_MPS).apply();
      }
      return true;
    },
    isDeviceDisplaced: () => isDisplaced,
    getYawRemoval: () =>
      createRotation(rotateVector(cabinAxes, [0, 0, -calculateRemovedYaw(filter)])),
    rotateBodyAxes(rotation) {
      cabinAxes = composeRotations(rotation, cabinAxes);
      // Levelling and a screen rotation both declare that the present pose is the mounted one.
      discardMountedPose();
    },
  };
}
