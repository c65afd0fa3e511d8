import { vec3 } from "gl-matrix";
import { MIN_FLIGHT_SPEED_MPS } from "@/domain/attitude/sampleValidation";
import { addVectors, rotateVectorInversely, ZERO_VECTOR } from "@/domain/attitude/vectorMath";
import { MAX_PARKED_SPEED_MPS, type MountObservation } from "@/domain/mount/mountObservation";
import { calculateDownVector, calculateMountOffset } from "@/domain/mount/mountRotation";
import { createSlipDetector } from "@/domain/mount/slipDetector";
import type { Quaternion, Vector3, VelocityEstimate } from "@/types/attitude";
import type { LevellingRefusal, MountMeasurement } from "@/types/flight";
import { convertToDegrees, convertToRadians, normalizeSignedAngle } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

const MAX_PARKED_RATE_DEG_PER_S = 2;
/** Five times a large accelerometer bias. */
const MAX_GRAVITY_ERROR_MPS2 = 1;
/** A plumb line that is further from the estimated vertical shows an acceleration. */
const MAX_PLUMB_LINE_ERROR_DEG = 5;
/**
 * Without GPS, only vibration separates a steady climb or a gentle turn from rest. This is several
 * times the noise of a phone's accelerometer, and below the vibration of a running engine.
 */
const MAX_RESTING_VIBRATION_MPS2 = 0.35;

/** Flight is checked and averaged over this window, which filters out light turbulence. */
const FLIGHT_WINDOW_S = 4;
/** Spans at least one fix, when the aiding has only just begun. */
const MIN_FLIGHT_WINDOW_S = 1.5;
const RECORD_INTERVAL_S = 0.25;
/** Each of these limits is also the error that a levelling in flight can store. */
const MAX_BANK_DEG = 2.5;
const MAX_FLIGHT_PATH_DEG = 1.5;
/** About 0.7 kt/s. The angle of attack is not that of cruise until the speed has settled. */
const MAX_SPEED_CHANGE_MPS2 = 0.35;
/** Light turbulence stays within this of the mean attitude. */
const MAX_ATTITUDE_SCATTER_DEG = 4;
/** Replaces a lower groundspeed in a headwind, as the airspeed of a slow cruise. */
const MIN_CRUISE_SPEED_MPS = 25;

/** 30° past flat. Further on, the picture is upside down. */
const MAX_OFFSET_PITCH_DEG = 120;
/** Further on, the picture is nearer to sideways than to upright. */
const MAX_OFFSET_ROLL_DEG = 45;

interface FlightRecord {
  timeS: number;
  /** In screen axes, which a change of the mount offset leaves valid. */
  down: Vector3;
  velocity: VelocityEstimate;
}

function calculateAngleDeg(first: Vector3, second: Vector3): number {
  return convertToDegrees(vec3.angle(first, second));
}

function measureUprightOffset(screenDown: Vector3): MountMeasurement {
  const offset = calculateMountOffset(screenDown);
  const isUpright =
    Math.abs(offset.pitchDeg) <= MAX_OFFSET_PITCH_DEG &&
    Math.abs(offset.rollDeg) <= MAX_OFFSET_ROLL_DEG;
  return isUpright ? { status: "measured", offset } : { status: "notUpright" };
}

function measureParked(
  observation: MountObservation,
  mount: Quaternion,
  hasFix: boolean
): MountMeasurement {
  const { estimate, hasAttitude, apparentDownMps2, angularSpeedDegPerS } = observation;
  if (angularSpeedDegPerS > MAX_PARKED_RATE_DEG_PER_S) {
    return { status: "moving" };
  }
  if (!hasFix && observation.vibrationMps2 > MAX_RESTING_VIBRATION_MPS2) {
    return { status: "vibrating" };
  }
  // A wrong offset can be the reason that there is no estimate, so levelling works without one.
  const down = hasAttitude ? calculateDownVector(estimate) : apparentDownMps2;
  const isGravity =
    Math.abs(vec3.length(apparentDownMps2) - STANDARD_GRAVITY_MPS2) <= MAX_GRAVITY_ERROR_MPS2 &&
    calculateAngleDeg(down, apparentDownMps2) <= MAX_PLUMB_LINE_ERROR_DEG;
  return isGravity
    ? measureUprightOffset(rotateVectorInversely(mount, down))
    : { status: "notGravity" };
}

/** Uses the velocity alone, because the displayed attitude is what may be wrong. */
function findManoeuvre(
  first: FlightRecord,
  last: FlightRecord,
  climbMps: number
): LevellingRefusal | null {
  const durationS = last.timeS - first.timeS;
  const { speedMps, trueTrackDeg } = last.velocity;
  const trackChangeDeg = normalizeSignedAngle(trueTrackDeg - first.velocity.trueTrackDeg);
  const lateralMps2 = (speedMps * convertToRadians(trackChangeDeg)) / durationS;
  if (convertToDegrees(Math.abs(lateralMps2) / STANDARD_GRAVITY_MPS2) > MAX_BANK_DEG) {
    return "turning";
  }
  const flightPathRad = climbMps / Math.max(speedMps, MIN_CRUISE_SPEED_MPS);
  if (convertToDegrees(Math.abs(flightPathRad)) > MAX_FLIGHT_PATH_DEG) {
    return "climbing";
  }
  const speedChangeMps2 = Math.abs(speedMps - first.velocity.speedMps) / durationS;
  return speedChangeMps2 > MAX_SPEED_CHANGE_MPS2 ? "accelerating" : null;
}

function measureInFlight(records: FlightRecord[], isSlipping: boolean): MountMeasurement {
  const [first] = records;
  const last = records.at(-1);
  if (!(first && last) || last.timeS - first.timeS < MIN_FLIGHT_WINDOW_S) {
    return { status: "unconfirmed" };
  }
  const meanClimbMps =
    records.reduce((sum, { velocity }) => sum + velocity.verticalSpeedMps, 0) / records.length;
  const manoeuvre = findManoeuvre(first, last, meanClimbMps);
  if (manoeuvre) {
    return { status: manoeuvre };
  }
  const meanDown = records.reduce((sum, { down }) => addVectors(sum, down), ZERO_VECTOR);
  if (records.some(({ down }) => calculateAngleDeg(down, meanDown) > MAX_ATTITUDE_SCATTER_DEG)) {
    return { status: "moving" };
  }
  return isSlipping ? { status: "slipping" } : measureUprightOffset(meanDown);
}

/** `mount` is the rotation from screen axes to the aircraft axes of the observation. */
export interface Levelling {
  addObservation: (observation: MountObservation, mount: Quaternion) => void;
  measureOffset: (situation: { isAirborne: boolean; speedMps: number | null }) => MountMeasurement;
}

/** Measures the mount offset, when parked or in straight and level flight. */
export function createLevelling(): Levelling {
  const detectSlip = createSlipDetector();
  let isSlipping = false;
  let latest: { observation: MountObservation; mount: Quaternion } | null = null;
  let records: FlightRecord[] = [];
  let timeS = 0;

  return {
    addObservation(observation, mount) {
      const { stepS, estimate } = observation;
      latest = { observation, mount };
      timeS += stepS;
      isSlipping = detectSlip(observation);
      if (!estimate.deviceVelocity) {
        records = [];
      } else if (timeS - (records.at(-1)?.timeS ?? 0) >= RECORD_INTERVAL_S) {
        const down = rotateVectorInversely(mount, calculateDownVector(estimate));
        records = records.filter((record) => timeS - record.timeS <= FLIGHT_WINDOW_S);
        records.push({ timeS, down, velocity: estimate.deviceVelocity });
      }
    },
    measureOffset({ isAirborne, speedMps }) {
      if (!latest) {
        return { status: "noMotionData" };
      }
      // The flight phase changes some seconds after the speed does.
      if (isAirborne || (speedMps ?? 0) >= MIN_FLIGHT_SPEED_MPS) {
        return measureInFlight(records, isSlipping);
      }
      return (speedMps ?? 0) > MAX_PARKED_SPEED_MPS
        ? { status: "rolling" }
        : measureParked(latest.observation, latest.mount, speedMps !== null);
    },
  };
}
