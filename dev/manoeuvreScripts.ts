import type { EngineReadings } from "@/domain/engine/readings";
import type { FlightSample } from "@/types/flight";

function sampleWave(elapsedMs: number, periodS: number): number {
  return Math.sin((2 * Math.PI * elapsedMs) / (1000 * periodS));
}

/** Changes every drawn value in each sample, and crosses no limit that changes a status. */
export function getManoeuvreFields(elapsedMs: number): Partial<FlightSample> {
  return {
    pitchDeg: 4 + 12 * sampleWave(elapsedMs, 17),
    rollDeg: 55 * sampleWave(elapsedMs, 23),
    slipG: 0.05 * sampleWave(elapsedMs, 7),
    loadFactorG: 1.8 + 0.2 * sampleWave(elapsedMs, 11),
    flightPathDeg: 2 + 11 * sampleWave(elapsedMs, 17),
    groundSpeedKt: 90 + 25 * sampleWave(elapsedMs, 29),
    trackDeg: (elapsedMs / 200) % 360,
    altitudeFt: 3200 + 250 * sampleWave(elapsedMs, 31),
    verticalSpeedFpm: 1500 * sampleWave(elapsedMs, 17),
  };
}

/** Keeps every value of the sample aircraft inside its green band. */
export function getManoeuvreReadings(elapsedMs: number): Partial<EngineReadings> {
  const wave = sampleWave(elapsedMs, 13);
  return {
    rpm: 5000 + 300 * wave,
    oilPress: 52 + 8 * wave,
    oilTemp: 98 + 4 * wave,
    fuelFlowLph: 18 + 3 * wave,
    tankLevels: [30 + wave, 28, 15, 12],
    egt: Array.from({ length: 8 }, (_, index) => 750 + 4 * index + 20 * wave),
    cht: Array.from({ length: 8 }, (_, index) => 95 + index + 5 * wave),
  };
}
