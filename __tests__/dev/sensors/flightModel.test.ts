import { quat, vec3 } from "gl-matrix";
import { GRAVITY } from "@/__tests__/support/sensorFixtures";
import { advanceFlightState, createInitialFlightState } from "@/dev/sensors/flightModel";
import { getCruiseLoopCondition } from "@/dev/sensors/flightProfiles";
import { MPS_PER_KNOT } from "@/utils/units";

const STEP_S = 1 / 60;
const states = [createInitialFlightState(getCruiseLoopCondition)];
while (states.at(-1).timeS < 205) {
  states.push(advanceFlightState(states.at(-1), getCruiseLoopCondition, STEP_S));
}

function getAttitude(state) {
  return quat.fromEuler([], state.rollDeg, state.pitchDeg, state.trueTrackDeg, "zyx");
}

function getEarthVelocity(state) {
  return vec3.transformQuat([], [state.speedKt * MPS_PER_KNOT, 0, 0], getAttitude(state));
}

function findPeakStepError(calculateError) {
  return Math.max(...states.slice(1).map((next, index) => calculateError(states[index], next)));
}

test("the specific force matches the derivative of the velocity", () => {
  const peakErrorMps2 = findPeakStepError((state, next) => {
    const velocityChange = vec3.subtract([], getEarthVelocity(next), getEarthVelocity(state));
    const expected = vec3.scaleAndAdd([], [0, 0, -GRAVITY], velocityChange, 1 / STEP_S);
    const actual = vec3.transformQuat([], state.specificForceMps2, getAttitude(state));
    return vec3.distance(actual, expected);
  });

  expect(peakErrorMps2).toBeLessThan(0.03);
});

test("the angular rate matches the derivative of the attitude", () => {
  const peakErrorRadPerS = findPeakStepError((state, next) => {
    const [x, y, z, w] = quat.multiply([], quat.invert([], getAttitude(state)), getAttitude(next));
    const expected = vec3.scale([], [x, y, z], 2 / (w * STEP_S));
    return vec3.distance(state.angularRateRadPerS, expected);
  });

  expect(peakErrorRadPerS).toBeLessThan(0.002);
});

test("the cruise loop stays between 60 and 100 kt", () => {
  const speedsKt = states.map((state) => state.speedKt);

  expect(Math.min(...speedsKt)).toBeGreaterThan(60);
  expect(Math.max(...speedsKt)).toBeLessThan(100);
});

test("the cruise loop climbs and returns to its initial altitude", () => {
  const altitudesM = states.map((state) => state.altitudeM);

  expect(Math.max(...altitudesM)).toBeGreaterThan(altitudesM[0] + 100);
  expect(altitudesM.at(-1)).toBeCloseTo(altitudesM[0]);
});
