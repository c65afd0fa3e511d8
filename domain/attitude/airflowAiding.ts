import { vec3 } from "gl-matrix";
import { calculateCabinDown, calculateCabinForward } from "@/domain/attitude/alignment";
import {
  calculateSigma,
  type KalmanFilter,
  prepareCorrection,
  resetUncertainty,
} from "@/domain/attitude/kalmanFilter";
import { measureAirVelocity } from "@/domain/attitude/measurements";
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
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { Quaternion, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";

/** About 30 kt. A slower aircraft is on the ground. */
const MIN_FLIGHT_SPEED_MPS = 15;
/** Gusts and uncoordinated flight. */
const SIDESLIP_SIGMA_MPS = 3;
const NORMAL_SIGMA_MPS = 3;
/** Wide, because the same change of airspeed is in many consecutive measurements. */
const HELD_AIRSPEED_SIGMA_MPS = 15;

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
const MOUNT_YAW_THRESHOLD_RAD = convertToRadians(3);
const YK = 1;
/** The removal fades from half of this yaw to none at it: such a device is not a panel display. */
const MAX_MOUNT_YAW_RAD = convertToRadians(80);

export interface AirflowAiding {
  correctFilter: (interval: ImuInterval, hasGps: boolean) => boolean;
  /** Returns the rotation, in body axes, that removes the mount yaw from the attitude. */
  getYawRemoval: () => Quaternion;
  rotateBodyAxes: (rotation: Quaternion) => void;
}

function calculateRemovedYaw(filter: KalmanFilter): number {
  const yawRad = filter.state.mountYawRad;
  const thresholdRad = Math.hypot(MOUNT_YAW_THRESHOLD_RAD, YK * calculateSigma(filter, "mountYaw"));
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
  let lastKnownAirspeedMps = 0;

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

  function hasDeviceMoved(cabinDown: Vector3, airspeedMps: number): boolean {
    const crossflowMps = [Y_AXIS, Z_AXIS].map(
      (axis) => measureAirVelocity(filter.state, cabinAxes, axis, 0).residual
    );
    return (
      Math.hypot(...crossflowMps) > airspeedMps * Math.sin(MAX_AXIS_ERROR_RAD) ||
      vec3.angle(cabinDown, rotateVector(cabinAxes, Z_AXIS)) > MAX_AXIS_ERROR_RAD
    );
  }

  function constrainAirVelocity(airflowAxis: Vector3, expectedMps: number, sigmaMps: number): void {
    const measurement = measureAirVelocity(filter.state, cabinAxes, airflowAxis, expectedMps);
    prepareCorrection(filter, [measurement], sigmaMps).apply();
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
        lastKnownAirspeedMps = airspeedMps;
      }

      remainingSettlingS -= interval.durationS;
      const isRotatingFast = vec3.length(interval.meanRateRadPerS) > MAX_MOUNTED_RATE_RAD_PER_S;
      if (isRotatingFast || (isMounted && hasDeviceMoved(cabinDown, airspeedMps))) {
        isMounted = false;
        remainingSettlingS = SETTLING_TIME_S;
      }
      if (remainingSettlingS > 0 || vec3.length(velocityMps) < MIN_FLIGHT_SPEED_MPS) {
        return false;
      }

      if (!isMounted) {
        initializeMount(cabinDown, bodyAirVelocityMps);
      }
      constrainAirVelocity(Y_AXIS, 0, SIDESLIP_SIGMA_MPS);
      constrainAirVelocity(Z_AXIS, 0, NORMAL_SIGMA_MPS);
      if (!hasGps) {
        constrainAirVelocity(X_AXIS, lastKnownAirspeedMps, HELD_AIRSPEED_SIGMA_MPS);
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
