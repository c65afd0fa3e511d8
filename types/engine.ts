import type { Unsubscribe } from "@/types/subscription";

/** Pressure in psi, temperatures in °C, volumes in litres. Null is a missing reading. */
export interface EngineSample {
  /** A `Clock.getMonotonicMs` value. */
  time: number;
  source: "module" | "demo";
  rpm: number | null;
  oilPress: number | null;
  oilTemp: number | null;
  coolant: number | null;
  fuelFlowLph: number | null;
  /** Indexed by `FuelTank.order`. */
  tankLevels: readonly (number | null)[];
  egt: readonly (number | null)[];
  cht: readonly (number | null)[];
}

/** `unavailable` means that no module exists to connect to. */
type EngineConnectionState = "unavailable" | "disconnected" | "connected";

export interface EngineConnection {
  state: EngineConnectionState;
  /** A `Clock.getEpochMs` value; null before the first frame. */
  lastFrameEpochMs: number | null;
}

export interface EngineSource {
  subscribe: (onSample: (sample: EngineSample) => void) => Unsubscribe;
  getConnection: () => EngineConnection;
}
