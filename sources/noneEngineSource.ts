import type { EngineSource } from "@/types/engine";

/** Emits no samples. It also backs the External module choice, because no module exists yet. */
export const noneEngineSource: EngineSource = {
  subscribe: () => () => undefined,
  getConnection: () => ({ state: "unavailable", lastFrameEpochMs: null }),
};
