import type { Vector3 } from "@/types/attitude";
import { convertToDegrees, convertToRadians, normalizeBearing } from "@/utils/angles";
import { METRES_PER_FOOT, MPS_PER_KNOT, STANDARD_GRAVITY_MPS2 } from "@/utils/units";

const EARTH_RADIUS_M = 6_371_000;
const DERIVATIVE_STEP_S = 0.001;

export interface FlightCondition {
  speedKt: number;
  rollDeg: number;
  pitchDeg: number;
}

/** Must be continuous, because the sensor values are its derivatives. */
export type FlightProfile = (timeS: number) => FlightCondition;

interface Navigation {
  latitudeDeg: number;
  longitudeDeg: number;
  /** Above mean sea level. */
  altitudeM: number;
  trueTrackDeg: number;
}

/** Vectors are in aircraft axes: x forward, y right, z down. */
interface Dynamics {
  turnRateRadPerS: number;
  angularRateRadPerS: Vector3;
  specificForceMps2: Vector3;
  gravityMps2: Vector3;
}

export interface SimulatedAircraftState extends FlightCondition, Navigation, Dynamics {
  timeS: number;
}

/** Over Oshkosh, Wisconsin. */
const INITIAL_NAVIGATION = {
  latitudeDeg: 43.984,
  longitudeDeg: -88.557,
  trueTrackDeg: 70,
};

/** Coordinated flight in still air with the velocity along x. At 0 kt a bank causes no turn. */
function calculateDynamics(profile: FlightProfile, timeS: number): Dynamics {
  const condition = profile(timeS);
  const laterCondition = profile(timeS + DERIVATIVE_STEP_S);
  const calculateRate = (key: keyof FlightCondition) =>
    (laterCondition[key] - condition[key]) / DERIVATIVE_STEP_S;

  const speedMps = condition.speedKt * MPS_PER_KNOT;
  const rollRad = convertToRadians(condition.rollDeg);
  const pitchRad = convertToRadians(condition.pitchDeg);
  const rollRateRadPerS = convertToRadians(calculateRate("rollDeg"));
  const pitchRateRadPerS = convertToRadians(calculateRate("pitchDeg"));
  const turnRateRadPerS =
    speedMps === 0
      ? 0
      : Math.tan(rollRad) *
        (STANDARD_GRAVITY_MPS2 / speedMps + pitchRateRadPerS / Math.cos(pitchRad));

  const downX = -Math.sin(pitchRad);
  const downY = Math.sin(rollRad) * Math.cos(pitchRad);
  const downZ = Math.cos(rollRad) * Math.cos(pitchRad);
  const angularRateRadPerS: Vector3 = [
    turnRateRadPerS * downX + rollRateRadPerS,
    turnRateRadPerS * downY + pitchRateRadPerS * Math.cos(rollRad),
    turnRateRadPerS * downZ - pitchRateRadPerS * Math.sin(rollRad),
  ];
  const gravityMps2: Vector3 = [
    STANDARD_GRAVITY_MPS2 * downX,
    STANDARD_GRAVITY_MPS2 * downY,
    STANDARD_GRAVITY_MPS2 * downZ,
  ];
  const specificForceMps2: Vector3 = [
    calculateRate("speedKt") * MPS_PER_KNOT - gravityMps2[0],
    angularRateRadPerS[2] * speedMps - gravityMps2[1],
    -angularRateRadPerS[1] * speedMps - gravityMps2[2],
  ];
  return { turnRateRadPerS, angularRateRadPerS, specificForceMps2, gravityMps2 };
}

function advanceNavigation(state: SimulatedAircraftState, stepS: number): Navigation {
  const distanceM = state.speedKt * MPS_PER_KNOT * stepS;
  const pitchRad = convertToRadians(state.pitchDeg);
  const trackRad = convertToRadians(state.trueTrackDeg);
  const arcDeg = convertToDegrees((distanceM * Math.cos(pitchRad)) / EARTH_RADIUS_M);
  return {
    latitudeDeg: state.latitudeDeg + arcDeg * Math.cos(trackRad),
    longitudeDeg:
      state.longitudeDeg +
      (arcDeg * Math.sin(trackRad)) / Math.cos(convertToRadians(state.latitudeDeg)),
    altitudeM: state.altitudeM + distanceM * Math.sin(pitchRad),
    trueTrackDeg: normalizeBearing(
      state.trueTrackDeg + convertToDegrees(state.turnRateRadPerS * stepS)
    ),
  };
}

export function createInitialFlightState(
  profile: FlightProfile,
  altitudeFt = 3000
): SimulatedAircraftState {
  return {
    timeS: 0,
    ...profile(0),
    ...INITIAL_NAVIGATION,
    altitudeM: altitudeFt * METRES_PER_FOOT,
    ...calculateDynamics(profile, 0),
  };
}

export function advanceFlightState(
  state: SimulatedAircraftState,
  profile: FlightProfile,
  stepS: number
): SimulatedAircraftState {
  const timeS = state.timeS + stepS;
  return {
    timeS,
    ...profile(timeS),
    ...advanceNavigation(state, stepS),
    ...calculateDynamics(profile, timeS),
  };
}
