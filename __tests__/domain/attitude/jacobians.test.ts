import {
  addStateError,
  expandJacobian,
  STATE_BLOCKS,
  STATE_SIZE,
} from "@/domain/attitude/filterState";
import {
  measureAirflowAngle,
  measureAirspeed,
  measureGpsAltitude,
  measureGpsVelocity,
  measureGravity,
} from "@/domain/attitude/measurements";
import {
  calculateTransition,
  EMPTY_INTERVAL,
  integrateImuStep,
} from "@/domain/attitude/propagation";
import {
  addVectors,
  composeRotations,
  createRotation,
  GRAVITY_MPS2,
  invertRotation,
  rotateVector,
  scaleVector,
  subtractVectors,
  Y_AXIS,
  Z_AXIS,
  ZERO_VECTOR,
} from "@/domain/attitude/vectorMath";

const STATE = {
  attitude: createRotation([0.4, -0.2, 0.9]),
  velocityMps: [30, 40, -3],
  gyroBiasRadPerS: [0.004, -0.002, 0.003],
  gyroScaleError: [0.002, -0.001, 0.001],
  accelerometerBiasMps2: [0.05, -0.1, 0.08],
  altitudeM: 900,
  altitudeDriftM: 2,
  gpsLatencyS: 0.4,
  windMps: [5, -7, 0],
  mountYawRad: 0.2,
  angleOfAttackRad: 0.1,
  airspeedMps: 52,
};
const BODY_FORCE_MPS2 = [1, -0.5, -12];
const CABIN_AXES = createRotation([0.1, 0.5, 0]);
const PERTURBATION = 1e-6;

/** Returns the central difference of `getValue` along each component of the error state. */
function differentiateNumerically(getValue) {
  return Array.from({ length: STATE_SIZE }, (_, index) => {
    const evaluateAt = (offset) =>
      getValue(addStateError(STATE, expandJacobian({}).with(index, offset)));
    return (evaluateAt(PERTURBATION) - evaluateAt(-PERTURBATION)) / (2 * PERTURBATION);
  });
}

function calculateLargestDeviation(jacobian, getValue) {
  const expected = differentiateNumerically(getValue);
  return Math.max(
    ...expandJacobian(jacobian).map((value, index) => Math.abs(value - expected[index]))
  );
}

/** Integrates constant readings for `durationS`, which is negative to go back in time. */
function integrateReadings(startState, rateRadPerS, durationS) {
  const state = { ...startState };
  const step = {
    durationS: durationS / 10,
    gyro: { mean: rateRadPerS, integralVariance: ZERO_VECTOR },
    accelerometer: { mean: BODY_FORCE_MPS2, integralVariance: ZERO_VECTOR },
  };
  let interval = EMPTY_INTERVAL;
  for (let index = 0; index < 10; index += 1) {
    interval = integrateImuStep(state, interval, step);
  }
  return { state, interval };
}

/** The motion that the sensors would have recorded during the latency, if `state` were exact. */
function calculateMotionSinceFix(state) {
  const past = integrateReadings(state, STATE.gyroBiasRadPerS, -state.gpsLatencyS);
  const bodyForce = subtractVectors(BODY_FORCE_MPS2, state.accelerometerBiasMps2);
  return {
    durationS: state.gpsLatencyS,
    meanAccelerationMps2: addVectors(past.interval.meanForceMps2, GRAVITY_MPS2),
    startAccelerationMps2: addVectors(rotateVector(past.state.attitude, bodyForce), GRAVITY_MPS2),
  };
}

describe("measurement Jacobians", () => {
  const recordedMotion = calculateMotionSinceFix(STATE);

  // The GPS velocity rows omit the gyro scale, whose effect is that of the bias times the rate.
  // The altitude row takes the recorded acceleration as exact.
  test.each([
    [
      "GPS north velocity",
      5e-3,
      (state) => measureGpsVelocity(state, calculateMotionSinceFix(state), [29, 41, 0])[0],
    ],
    [
      "GPS east velocity",
      5e-3,
      (state) => measureGpsVelocity(state, calculateMotionSinceFix(state), [29, 41, 0])[1],
    ],
    [
      "GPS altitude",
      1e-6,
      (state) =>
        measureGpsAltitude(state, { ...recordedMotion, durationS: state.gpsLatencyS }, 905),
    ],
    ["forward gravity", 1e-6, (state) => measureGravity(state, BODY_FORCE_MPS2)[0]],
    ["lateral gravity", 1e-6, (state) => measureGravity(state, BODY_FORCE_MPS2)[1]],
    ["vertical gravity", 1e-6, (state) => measureGravity(state, BODY_FORCE_MPS2)[2]],
    ["sideslip", 1e-6, (state) => measureAirflowAngle(state, CABIN_AXES, Y_AXIS)],
    ["angle of attack", 1e-6, (state) => measureAirflowAngle(state, CABIN_AXES, Z_AXIS)],
    ["airspeed", 1e-6, measureAirspeed],
  ])("matches a finite difference for %s", (_name, tolerance, measure) => {
    const getPredictedValue = (state) => -measure(state).residual;

    expect(calculateLargestDeviation(measure(STATE).jacobian, getPredictedValue)).toBeLessThan(
      tolerance
    );
  });
});

describe("the transition matrix", () => {
  const durationS = 0.01;
  const propagateState = (state) => integrateReadings(state, [0.3, -0.2, 0.25], durationS);
  const nominal = propagateState(STATE);
  const transition = calculateTransition(nominal.state.attitude, nominal.interval);

  function calculateAttitudeError({ attitude }) {
    const [x, y, z] = composeRotations(attitude, invertRotation(nominal.state.attitude));
    return scaleVector([x, y, z], 2);
  }

  test.each([
    ["attitude", calculateAttitudeError],
    ["velocity", (state) => state.velocityMps],
    ["altitude", (state) => [state.altitudeM]],
    ["altitudeDrift", (state) => [state.altitudeDriftM]],
  ])("matches a finite difference in its %s rows", (blockName, getBlockValues) => {
    const deviations = STATE_BLOCKS[blockName].map((_, row) =>
      calculateLargestDeviation(
        transition[blockName][row],
        (state) => getBlockValues(propagateState(state).state)[row]
      )
    );

    // The entries are of the order of durationS, and the omitted terms at most of its square.
    expect(Math.max(...deviations)).toBeLessThan(0.015 * durationS);
  });
});
