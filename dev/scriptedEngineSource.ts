import type { EngineReadings } from "@/domain/engine/readings";
import type { EngineSample, EngineSource } from "@/types/engine";
import type { Clock } from "@/types/services";

const FRAME_INTERVAL_MS = 100;
const CONNECTION_TIMEOUT_MS = 3000;

/** Cruise readings inside the green bands of `ROTAX_LIMITS`, for four cylinders and two 40 L tanks. */
export const CRUISE_READINGS: EngineReadings = {
  rpm: 5040,
  oilPress: 52,
  oilTemp: 98,
  coolant: 92,
  fuelFlowLph: 18.4,
  tankLevels: [31.2, 25.6],
  egt: [772, 791, 764, 783],
  cht: [97, 102, 108, 99],
};

/** Returns the readings that differ from `CRUISE_READINGS`, or null to emit no frame. */
export type EngineScript = (elapsedMs: number) => Partial<EngineReadings> | null;

interface ScriptedEngineSource extends EngineSource {
  script: EngineScript;
  listeners: Set<(sample: EngineSample) => void>;
  emitSample: (readings?: Partial<EngineReadings>) => void;
}

/** Emits `script` on subscription and then at 10 Hz. A test may replace `script` at any time. */
export function createScriptedEngineSource(
  clock: Clock,
  script: EngineScript = () => ({})
): ScriptedEngineSource {
  let lastFrameEpochMs: number | null = null;
  const source: ScriptedEngineSource = {
    script,
    listeners: new Set(),
    emitSample(readings) {
      lastFrameEpochMs = clock.getEpochMs();
      for (const onSample of source.listeners) {
        onSample({
          ...CRUISE_READINGS,
          ...readings,
          time: clock.getMonotonicMs(),
          source: "module",
        });
      }
    },
    subscribe(onSample) {
      const startMs = clock.getMonotonicMs();
      function emitFrame() {
        const readings = source.script(clock.getMonotonicMs() - startMs);
        if (readings !== null) {
          source.emitSample(readings);
        }
      }
      source.listeners.add(onSample);
      emitFrame();
      const intervalId = setInterval(emitFrame, FRAME_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        source.listeners.delete(onSample);
      };
    },
    getConnection() {
      const isConnected =
        lastFrameEpochMs !== null && clock.getEpochMs() - lastFrameEpochMs < CONNECTION_TIMEOUT_MS;
      return { state: isConnected ? "connected" : "disconnected", lastFrameEpochMs };
    },
  };
  return source;
}
