import { vec3 } from "gl-matrix";
import { calculateCabinDown, calculateCabinForward } from "@/domain/attitude/alignment";
import {
  addDirectionalUncertainty,
  calculateSigma,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureAirflowAngle, measureAirspeed } from "@/domain/attitude/measurements";
import type { ImuInterval } from "@/domain/attitude/propagation";
import {
  composeRotations,
  createRotation,
  createRotationFromAxes,
  IDENTITY_ROTATION,
  normalizeVector,
  projectOntoPlane,
  rotateVector,
  rotateVectorInversely,
  scaleVector,
  subtractVectors,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/** About 30 kt. A slower aircraft is on the ground. */
const MIN_FLIGHT_SPEED_MPS = 15;
/** On the runway the wheels, and not the wind, set the heading. A takeoff run ends in this time. */
const TAKEOFF_RUN_S = 20;
// These three are wide, because one gust or change of speed is in many consecutive measurements.
const SIDESLIP_SIGMA_RAD = convertToRadians(12);
const ANGLE_OF_ATTACK_SIGMA_RAD = convertToRadians(5);
const HELD_AIRSPEED_SIGMA_MPS = 30;
/** A ball off centre shows a deliberate slip. */
const SIDESLIP_SIGMA_RAD_PER_LATERAL_MPS2 = 0.2;

/** About 16° of sideslip, which no aircraft holds with the ball centred. */
const SIDESLIP_GATE_SIGMAS = 1.3;
/** Reaching the gate sooner takes about 7°/s, which is a swivelled device and not a gyro drift. */
const MAX_SWIVEL_GROWTH_S = 1.8;
/** The yaw error and the step in gyro bias that a sideslip beyond the gate may indicate. */
const RECOVERY_YAW_SIGMA_RAD = convertToRadians(20);
const RECOVERY_YAW_BIAS_SIGMA_RAD_PER_S = convertToRadians(2);

/** A wind of 15 kt, a mount that is aimed by eye, and the range from cruise to slow flight. */
const INITIAL_WIND_SIGMA_MPS = 8;
const INITIAL_MOUNT_YAW_SIGMA_RAD = convertToRadians(6);
const INITIAL_ANGLE_OF_ATTACK_SIGMA_RAD = convertToRadians(6);

/** A faster rotation is a hand or aerobatics. */
const MAX_MOUNTED_RATE_RAD_PER_S = convertToRadians(60);
/** More than a sideslip or a stall explains, so the device has moved in the cabin. */
const MAX_AXIS_ERROR_RAD = convertToRadians(25);
/** Time without fast rotation after which a moved device counts as mounted. */
const SETTLING_TIME_S = 2;
/** A smaller tilt is an angle of attack, and not a mount that has yet to be levelled. */
const MAX_LEVELLED_TILT_RAD = convertToRadians(12);

/** A yaw estimate of this size can come from sideslip alone, and is half removed. */
const MOUNT_YAW_THRESHOLD_RAD = convertToRadians(2);
/** The removal fades from half of this yaw to none at it: such a device is not a panel display. */
const MAX_MOUNT_YAW_RAD = convertToRadians(80);

export interface AirflowAiding {
  /** Returns false when the assumption does not apply: on the ground, or off the mount. */
  correctFilter: (interval: ImuInterval, hasGps: boolean) => boolean;
  /** Returns the rotation, in body axes, that removes the mount yaw from the attitude. */
  getYawRemoval: () => Quaternion;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

function calculateRemovedYaw(filter: KalmanFilter): number {
  const yawRad = filter.state.mountYawRad;
  const thresholdRad = Math.hypot(MOUNT_YAW_THRESHOLD_RAD, calculateSigma(filter, "mountYaw"));
  const significance = yawRad ** 4 / (yawRad ** 4 + thresholdRad ** 4);
  const plausibility = clampToRange(2 * (1 - Math.abs(yawRad) / MAX_MOUNT_YAW_RAD), 0, 1);
  return yawRad * significance * plausibility;
}

/**
 * Uses the fact that an aircraft flies nose first. That holds the heading in straight flight,
 * reveals the mount yaw and, with the last known airspeed, bounds the tilt error without GPS.
 */
export function createAirflowAiding(filter: KalmanFilter): AirflowAiding {
  let cabinAxes = IDENTITY_ROTATION;
  let isMounted = false;
  let remainingSettlingS = 0;
  let remainingTakeoffS = 0;
  let sideslipGrowthS = 0;

  filter.state.windMps = ZERO_VECTOR;
  filter.state.mountYawRad = 0;
  resetUncertainty(filter, { wind: INITIAL_WIND_SIGMA_MPS });

  function initializeMount(cabinDown: Vector3, bodyAirVelocityMps: Vector3): void {
    const isLevelled = vec3.angle(cabinDown, Z_AXIS) < MAX_LEVELLED_TILT_RAD;
    cabinAxes = isLevelled
      ? IDENTITY_ROTATION
      : createRotationFromAxes(calculateCabinForward(cabinDown), cabinDown);
    const [forwardMps, rightMps, downMps] = rotateVectorInversely(cabinAxes, bodyAirVelocityMps);
    filter.state.mountYawRad = -Math.atan2(rightMps, forwardMps);
    filter.state.angleOfAttackRad = Math.atan2(downMps, Math.hypot(forwardMps, rightMps));
    resetUncertainty(filter, {
      mountYaw: INITIAL_MOUNT_YAW_SIGMA_RAD,
      angleOfAttack: INITIAL_ANGLE_OF_ATTACK_SIGMA_RAD,
    });
    isMounted = true;
  }

  function releaseMount(): void {
    isMounted = false;
    remainingSettlingS = SETTLING_TIME_S;
  }

  /** GPS cannot see a drift about the cabin's vertical, which leaves the specific force unchanged. */
  function addYawDriftUncertainty(): void {
    const cabinDown = rotateVector(cabinAxes, Z_AXIS);
    addDirectionalUncertainty(filter, "attitude", [
      scaleVector(rotateVector(filter.state.attitude, cabinDown), RECOVERY_YAW_SIGMA_RAD),
    ]);
    addDirectionalUncertainty(filter, "gyroBias", [
      scaleVector(cabinDown, RECOVERY_YAW_BIAS_SIGMA_RAD_PER_S),
    ]);
    resetUncertainty(filter, { mountYaw: INITIAL_MOUNT_YAW_SIGMA_RAD });
  }

  function constrainSideslip(lateralForceMps2: number, durationS: number): void {
    const measurement = measureAirflowAngle(filter.state, cabinAxes, Y_AXIS);
    const sigmaRad = Math.hypot(
      SIDESLIP_SIGMA_RAD,
      SIDESLIP_SIGMA_RAD_PER_LATERAL_MPS2 * lateralForceMps2
    );
    const { residualSigmas, apply } = prepareCorrection(filter, [measurement], sigmaRad);
    sideslipGrowthS = residualSigmas < SIDESLIP_GATE_SIGMAS / 3 ? 0 : sideslipGrowthS + durationS;
    if (residualSigmas <= SIDESLIP_GATE_SIGMAS) {
      apply();
    } else if (sideslipGrowthS < MAX_SWIVEL_GROWTH_S) {
      releaseMount();
    } else {
      addYawDriftUncertainty();
    }
  }

  return {
    correctFilter(interval, hasGps) {
      const { attitude, velocityMps, windMps } = filter.state;
      const bodyAirVelocityMps = rotateVectorInversely(
        attitude,
        subtractVectors(velocityMps, windMps)
      );
      const airspeedMps = vec3.length(bodyAirVelocityMps);
      const bodyForceMps2 = rotateVectorInversely(attitude, interval.meanForceMps2);
      // Thrust and drag act along the airflow; the remaining force is lift.
      const cabinDown = calculateCabinDown(
        projectOntoPlane(bodyForceMps2, normalizeVector(bodyAirVelocityMps))
      );
      if (hasGps) {
        filter.state.airspeedMps = airspeedMps;
        resetUncertainty(filter, { airspeed: calculateSigma(filter, "wind") });
      }

      remainingSettlingS -= interval.durationS;
      const isRotatingFast = vec3.length(interval.meanRateRadPerS) > MAX_MOUNTED_RATE_RAD_PER_S;
      if (
        isRotatingFast ||
        (isMounted && vec3.angle(cabinDown, rotateVector(cabinAxes, Z_AXIS)) > MAX_AXIS_ERROR_RAD)
      ) {
        releaseMount();
      }
      const isSlow = vec3.length(velocityMps) < MIN_FLIGHT_SPEED_MPS;
      remainingTakeoffS = isSlow ? TAKEOFF_RUN_S : remainingTakeoffS - interval.durationS;
      if (remainingSettlingS > 0 || isSlow) {
        return false;
      }

      if (!isMounted) {
        initializeMount(cabinDown, bodyAirVelocityMps);
      }
      if (remainingTakeoffS > 0) {
        return false;
      }
      constrainSideslip(rotateVectorInversely(cabinAxes, bodyForceMps2)[1], interval.durationS);
      const angleOfAttack = measureAirflowAngle(filter.state, cabinAxes, Z_AXIS);
      prepareCorrection(filter, [angleOfAttack], ANGLE_OF_ATTACK_SIGMA_RAD).apply();
      if (!hasGps) {
        prepareCorrection(filter, [measureAirspeed(filter.state)], HELD_AIRSPEED_SIGMA_MPS).apply();
      }
      return true;
    },
    getYawRemoval: () =>
      createRotation(rotateVector(cabinAxes, [0, 0, -calculateRemovedYaw(filter)])),
    rotateBodyAxes(rotation) {
      cabinAxes = composeRotations(rotation, cabinAxes);
    },
  };
}
