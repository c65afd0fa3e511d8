import { vec3 } from "gl-matrix";
import { calculateCabinDown, calculateCabinForward } from "@/domain/attitude/alignment";
import type { ImuStep } from "@/domain/attitude/imuMonitor";
import { calculateGpsVelocity } from "@/domain/attitude/measurements";
import {
  MAX_CONSECUTIVE_FIX_INTERVAL_S,
  MIN_FLIGHT_SPEED_MPS,
} from "@/domain/attitude/sampleValidation";
import {
  addScaledVector,
  calculateAngleAboutZ,
  crossVectors,
  mapAxes,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";
import type { GpsMeasurement, Vector3 } from "@/types/attitude";
import { convertToRadians } from "@/utils/angles";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** The sums forget with a time constant of 30 fixes, which spans a turn and its entry. */
const FORGETTING_FACTOR = 1 - 1 / 30;
/**
 * The root of the summed squares of the expected angles, about the roll, pitch and yaw axes, that
 * stands out from GPS noise, turbulence and gyro bias. A turn at 20° of bank reaches all three.
 */
const MIN_EVIDENCE_RAD: Vector3 = [convertToRadians(15), convertToRadians(4), convertToRadians(10)];
/** Unrelated rotations, as of a hand or a sideways device, correlate less than this. */
const MIN_CORRELATION = 0.7;
/** A vehicle on wheels leans out of a turn, but by less than this share of the matching bank. */
const MIN_SLOPE = 0.5;

/** Sums of products of the measured and the expected rotation about one axis, in rad². */
interface AxisRegression {
  measuredSquares: number;
  expectedSquares: number;
  products: number;
}

/** The motion between two consecutive fixes. */
interface FixInterval {
  durationS: number;
  /** Integrals of the gyro and of the accelerometer, in body axes. */
  rotationRad: Vector3;
  impulseMps: Vector3;
}

const EMPTY_FIX_INTERVAL: FixInterval = {
  durationS: 0,
  rotationRad: ZERO_VECTOR,
  impulseMps: ZERO_VECTOR,
};

export interface GyroSignMonitor {
  addStep: (step: ImuStep) => void;
  addFix: (fix: GpsMeasurement) => void;
  isAxisReversed: () => boolean;
  /** The roll or the pitch has the wrong sign, and the other has yet to show whether that is a fault. */
  isAxisSuspect: () => boolean;
}

function createRegression(): AxisRegression {
  return { measuredSquares: 0, expectedSquares: 0, products: 0 };
}

function updateRegression(sums: AxisRegression, measuredRad: number, expectedRad: number): void {
  sums.measuredSquares = FORGETTING_FACTOR * sums.measuredSquares + measuredRad ** 2;
  sums.expectedSquares = FORGETTING_FACTOR * sums.expectedSquares + expectedRad ** 2;
  sums.products = FORGETTING_FACTOR * sums.products + measuredRad * expectedRad;
}

/** Returns 1 or -1, or 0 while the sign is undetermined. */
function determineSign(sums: AxisRegression, minEvidenceRad: number): number {
  const { measuredSquares, expectedSquares, products } = sums;
  const isDetermined =
    expectedSquares > minEvidenceRad ** 2 &&
    Math.abs(products) > MIN_CORRELATION * Math.sqrt(measuredSquares * expectedSquares) &&
    Math.abs(products) > MIN_SLOPE * expectedSquares;
  return isDetermined ? Math.sign(products) : 0;
}

/** Returns the rotation of `interval` about the cabin's forward, right and down axes. */
function calculateCabinRotation({ rotationRad, impulseMps }: FixInterval): Vector3 {
  const down = calculateCabinDown(impulseMps);
  const forward = calculateCabinForward(down);
  return [
    vec3.dot(rotationRad, forward),
    vec3.dot(rotationRad, crossVectors(down, forward)),
    vec3.dot(rotationRad, down),
  ];
}

/**
 * Compares the sign of each gyro axis with the rotation that GPS and the load factor imply for an
 * aircraft. It uses no filter state, because a reversed axis corrupts all of it.
 */
export function createGyroSignMonitor(): GyroSignMonitor {
  const regressions = mapAxes(createRegression);
  let interval = EMPTY_FIX_INTERVAL;
  let previousFix: GpsMeasurement | null = null;
  /** The two intervals before the current one, oldest first. Two halve the effect of GPS noise. */
  let history: { bankRad: number; rollRad: number }[] = [];
  /** A positive sign is latched, because false fixes are indistinguishable from a reversal. */
  let signs = ZERO_VECTOR;

  function compareRotations(startFix: GpsMeasurement, endFix: GpsMeasurement): void {
    const turnRad = calculateAngleAboutZ(
      calculateGpsVelocity(startFix),
      calculateGpsVelocity(endFix)
    );
    const gravityMps = STANDARD_GRAVITY_MPS2 * interval.durationS;
    const bankRad = Math.atan2(endFix.speedMps * turnRad, gravityMps);
    const unbalancedLiftMps = vec3.length(interval.impulseMps) - gravityMps * Math.cos(bankRad);
    const [rollRad, pitchRad, yawRad] = calculateCabinRotation(interval);
    updateRegression(regressions[1], pitchRad, unbalancedLiftMps / endFix.speedMps);
    updateRegression(regressions[2], yawRad, turnRad * Math.cos(bankRad));
    const [older, newer] = history;
    if (older && newer) {
      // The mean bank of an interval is about one interval old, so the latest roll is not yet in it.
      updateRegression(regressions[0], older.rollRad + newer.rollRad, bankRad - older.bankRad);
    }
    history = [...history, { bankRad, rollRad }].slice(-2);
  }

  return {
    addStep({ gyro, accelerometer, durationS }) {
      interval = {
        durationS: interval.durationS + durationS,
        rotationRad: addScaledVector(interval.rotationRad, gyro.mean, durationS),
        impulseMps: addScaledVector(interval.impulseMps, accelerometer.mean, durationS),
      };
    },
    addFix(fix) {
      const flightFix = fix.speedMps >= MIN_FLIGHT_SPEED_MPS ? fix : null;
      if (
        previousFix &&
        flightFix &&
        Math.abs(fix.timeS - previousFix.timeS) < MAX_CONSECUTIVE_FIX_INTERVAL_S
      ) {
        compareRotations(previousFix, flightFix);
      } else {
        history = [];
      }
      previousFix = flightFix;
      interval = EMPTY_FIX_INTERVAL;
      signs = mapAxes((axisIndex) =>
        signs[axisIndex] > 0
          ? 1
          : determineSign(regressions[axisIndex], MIN_EVIDENCE_RAD[axisIndex])
      );
    },
    isAxisReversed() {
      const [rollSign, pitchSign, yawSign] = signs;
      // Roll and pitch are both reversed on a fault-free device that faces backward.
      return rollSign * pitchSign < 0 || yawSign < 0;
    },
    isAxisSuspect: () => signs[0] + signs[1] === -1,
  };
}
