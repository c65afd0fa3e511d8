import type { FlightCondition, FlightProfile } from "@/dev/sensors/flightModel";
import { convertToDegrees } from "@/utils/angles";
import { clampToRange } from "@/utils/numbers";
import { METRES_PER_FOOT, MPS_PER_KNOT } from "@/utils/units";

const CIRCUIT_DURATION_S = 200;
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

/** Repeats a right turn, a climb, a left turn and an equal descent, with straight legs between. */
export function getCircuitCondition(timeS: number): FlightCondition {
  const circuitTimeS = timeS % CIRCUIT_DURATION_S;
  const calculatePulse = (startS: number, endS: number, transitionS = ATTITUDE_TRANSITION_S) =>
    calculateRamp(circuitTimeS, startS, transitionS) -
    calculateRamp(circuitTimeS, endS, transitionS);

  const speedKt =
    CRUISE_SPEED_KT -
    18 * calculatePulse(50, 85, SPEED_TRANSITION_S) +
    8 * calculatePulse(145, 180, SPEED_TRANSITION_S);
  const climbRateMps = CLIMB_RATE_MPS * (calculatePulse(50, 85) - calculatePulse(145, 180));
  return {
    speedKt,
    rollDeg: 25 * calculatePulse(TURN_ENTRY_TIME_S, 40) - 15 * calculatePulse(110, 130),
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
