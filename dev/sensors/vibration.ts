import type { SimulatedAircraftState } from "@/dev/sensors/flightModel";
import { addScaledVector, mapAxes } from "@/domain/attitude/vectorMath";

const CRANKSHAFT_FREQUENCY_HZ = 5000 / 60;
const FORCE_AMPLITUDE_MPS2 = 0.2;
const RATE_AMPLITUDE_RAD_PER_S = 0.005;

/** Returns `state` as the sensors measure it. Without vibration, a steady turn reads as a stuck sensor. */
export function addEngineVibration(state: SimulatedAircraftState): SimulatedAircraftState {
  const wave = mapAxes((axisIndex) =>
    Math.sin(2 * Math.PI * (CRANKSHAFT_FREQUENCY_HZ * state.timeS + axisIndex / 3))
  );
  return {
    ...state,
    specificForceMps2: addScaledVector(state.specificForceMps2, wave, FORCE_AMPLITUDE_MPS2),
    angularRateRadPerS: addScaledVector(state.angularRateRadPerS, wave, RATE_AMPLITUDE_RAD_PER_S),
  };
}
