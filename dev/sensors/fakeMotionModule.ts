import type { MotionPayload } from "@/device/motionPayload";
import type { MotionModule } from "@/device/motionSensor";

export interface FakeMotionModule extends MotionModule {
  emitPayload: (payload: MotionPayload) => void;
  getListenerCount: () => number;
  getUpdateIntervalMs: () => number | null;
}

export function createFakeMotionModule(): FakeMotionModule {
  const listeners = new Set<(payload: MotionPayload) => void>();
  let updateIntervalMs: number | null = null;

  return {
    setUpdateInterval(intervalMs) {
      updateIntervalMs = intervalMs;
    },
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitPayload(payload) {
      for (const listener of listeners) {
        listener(payload);
      }
    },
    getListenerCount: () => listeners.size,
    getUpdateIntervalMs: () => updateIntervalMs,
  };
}
