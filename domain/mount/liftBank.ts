import { MIN_FLIGHT_SPEED_MPS } from "@/domain/attitude/sampleValidation";
import type { MountObservation } from "@/domain/mount/mountObservation";
import { calculateLowPassWeight, createVectorLowPassFilter } from "@/domain/sensors/lowPassFilter";
import type { Vector3 } from "@/types/attitude";
import { convertToDegrees, normalizeSignedAngle } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";
import { STANDARD_GRAVITY_MPS2 } from "@/utils/units";

/** Of each of the two stages that remove vibration. The roll rate compensates their delay. */
const VIBRATION_TIME_CONSTANT_S = 0.12;
/** Of each of two further stages, whose delay is the baseline of the roll rate. */
const RATE_TIME_CONSTANT_S = 0.15;
/** Beyond the stop of any yoke, so lift that is further from the device's roll is negative. */
const MAX_YOKE_ANGLE_DEG = 110;
/** The bank fades in over this range below the lowest flight speed. */
const TAXI_FADE_RANGE_MPS = 4;
/** Bridges the reversal between two taxi turns, where force and turn rate both pass zero. */
const IMPLIED_SPEED_TIME_CONSTANT_S = 0.7;
/** Half of a large gyro bias. A lower turn rate implies no speed. */
const MIN_TURN_RATE_RAD_PER_S = 0.004;

/** The filtered components: specific force to the right and upward, and the turn rate. */
const LEVEL_FLIGHT: Vector3 = [0, STANDARD_GRAVITY_MPS2, 0];

export interface LiftBank {
  /** The aircraft's bank in coordinated flight, at any roll of the device. */
  bankDeg: number;
  rateDegPerS: number;
  /** Negative in an inverted manoeuvre. */
  liftG: number;
}

/**
 * Returns a function that gives 1 in flight and 0 in a taxi turn, where the tyres supply the
 * lateral force. That force divided by the turn rate is the airspeed, even at zero groundspeed.
 */
function createFlightWeightFilter(): (filtered: Vector3, observation: MountObservation) => number {
  let lateralMps2 = 0;
  let turnRateRadPerS = 0;

  return ([rightMps2, , signedRateRadPerS], { stepS, groundSpeedMps }) => {
    const weight = calculateLowPassWeight(stepS, IMPLIED_SPEED_TIME_CONSTANT_S);
    lateralMps2 += weight * (Math.abs(rightMps2) - lateralMps2);
    turnRateRadPerS += weight * (Math.abs(signedRateRadPerS) - turnRateRadPerS);
    const impliedSpeedMps = lateralMps2 / Math.max(turnRateRadPerS, MIN_TURN_RATE_RAD_PER_S);
    const deficitMps = MIN_FLIGHT_SPEED_MPS - Math.max(impliedSpeedMps, groundSpeedMps ?? 0);
    return clampToRange(1 - deficitMps / TAXI_FADE_RANGE_MPS, 0, 1);
  };
}

function calculateDirectionDeg([rightMps2, upMps2]: Vector3): number {
  return convertToDegrees(Math.atan2(rightMps2, upMps2));
}

/** Returns a function that measures bank from the direction of lift, which a yoke does not move. */
export function createLiftBankFilter(): (observation: MountObservation) => LiftBank {
  const current = createVectorLowPassFilter(VIBRATION_TIME_CONSTANT_S, LEVEL_FLIGHT);
  const delayed = createVectorLowPassFilter(RATE_TIME_CONSTANT_S, LEVEL_FLIGHT);
  const getFlightWeight = createFlightWeightFilter();

  return (observation) => {
    const { stepS, estimate, wingsLevelForceMps2, turnRateRadPerS } = observation;
    current.addInput([wingsLevelForceMps2[1], -wingsLevelForceMps2[2], turnRateRadPerS], stepS);
    delayed.addInput(current.output, stepS);

    const directionDeg = calculateDirectionDeg(current.output);
    const rateDegPerS =
      normalizeSignedAngle(directionDeg - calculateDirectionDeg(delayed.output)) /
      (2 * RATE_TIME_CONSTANT_S);
    const isLiftNegative =
      Math.abs(normalizeSignedAngle(directionDeg - estimate.rollDeg)) > MAX_YOKE_ANGLE_DEG;
    const bankDeg = normalizeSignedAngle(
      directionDeg + 2 * VIBRATION_TIME_CONSTANT_S * rateDegPerS + (isLiftNegative ? 180 : 0)
    );
    const liftG = Math.hypot(current.output[0], current.output[1]) / STANDARD_GRAVITY_MPS2;
    const flightWeight = getFlightWeight(current.output, observation);
    // Inverted flight also has no lateral force.
    const weight = Math.abs(bankDeg) < 90 ? flightWeight : 1;
    return {
      bankDeg: weight * bankDeg,
      rateDegPerS: weight * rateDegPerS,
      liftG: isLiftNegative ? -liftG : liftG,
    };
  };
}
