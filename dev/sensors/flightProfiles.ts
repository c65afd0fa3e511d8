import type { FlightCondition, FlightProfile } from "@/dev/sensors/flightModel";
import { convertToDegrees } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";
import { METRES_PER_FOOT, MPS_PER_KNOT } from "@/utils/units";

export const FIELD_ELEVATION_FT = 808;
export const CIRCUIT_DURATION_S = 300;
const CRUISE_LOOP_DURATION_S = 200;
const CRUISE_SPEED_KT = 90;
const CLIMB_RATE_MPS = (600 * METRES_PER_FOOT) / 60;
const ATTITUDE_TRANSITION_S = 4;
const SPEED_TRANSITION_S = 15;
const TURN_ENTRY_TIME_S = 10;

/** Rises smoothly from 0 at `startS` to 1 at `startS + transitionS`. */
function calculateRamp(timeS: number, startS: number, transitionS: number): number {
  const progress = clampToRange((timeS - startS) / transitionS, 0, 1);
  return progress * progress * (3 - 2 * progress);
}

/** Rises from 0 to 1 at `startS`, and returns to 0 at `endS`. */
function calculatePulse(
  timeS: number,
  startS: number,
  endS: number,
  transitionS = ATTITUDE_TRANSITION_S
): number {
  return calculateRamp(timeS, startS, transitionS) - calculateRamp(timeS, endS, transitionS);
}

/** Repeats a right turn, a climb, a left turn and an equal descent, with straight legs between. */
export function getCruiseLoopCondition(timeS: number): FlightCondition {
  const loopTimeS = timeS % CRUISE_LOOP_DURATION_S;
  const speedKt =
    CRUISE_SPEED_KT -
    18 * calculatePulse(loopTimeS, 50, 85, SPEED_TRANSITION_S) +
    8 * calculatePulse(loopTimeS, 145, 180, SPEED_TRANSITION_S);
  const climbRateMps =
    CLIMB_RATE_MPS * (calculatePulse(loopTimeS, 50, 85) - calculatePulse(loopTimeS, 145, 180));
  return {
    speedKt,
    rollDeg:
      25 * calculatePulse(loopTimeS, TURN_ENTRY_TIME_S, 40) -
      15 * calculatePulse(loopTimeS, 110, 130),
    pitchDeg: convertToDegrees(Math.asin(climbRateMps / (speedKt * MPS_PER_KNOT))),
  };
}

/** Flies straight at 90 kt for 10 s, rolls to `bankDeg` in 4 s and holds that turn. */
export function createTurnProfile(bankDeg: number): FlightProfile {
  return (timeS) => ({
    speedKt: CRUISE_SPEED_KT,
    rollDeg: bankDeg * calculateRamp(timeS, TURN_ENTRY_TIME_S, ATTITUDE_TRANSITION_S),
    pitchDeg: 0,
  });
}

export function getParkedCondition(): FlightCondition {
  return { speedKt: 0, rollDeg: 0, pitchDeg: 0 };
}

/**
 * A whole flight: taxi from 30 s, the take-off roll from 55 s, a left-hand circuit 600 ft above the
 * field, touchdown at 245 s, and parking from 275 s.
 */
export function getCircuitCondition(timeS: number): FlightCondition {
  const speedKt =
    8 * calculatePulse(timeS, 30, 271) + 62 * calculatePulse(timeS, 55, 243, SPEED_TRANSITION_S);
  const climbRateFpm = 800 * calculatePulse(timeS, 68, 113) - 600 * calculatePulse(timeS, 181, 241);
  const climbRateMps = (climbRateFpm * METRES_PER_FOOT) / 60;
  return {
    speedKt,
    // Each turn is 180° at 70 kt.
    rollDeg: -25 * (calculatePulse(timeS, 100, 124.85) + calculatePulse(timeS, 190, 214.85)),
    pitchDeg:
      speedKt === 0 ? 0 : convertToDegrees(Math.asin(climbRateMps / (speedKt * MPS_PER_KNOT))),
  };
}
