import type { AppLifecycle, LifecycleState } from "@/types/services";

interface ManualLifecycle extends AppLifecycle {
  listeners: Set<(state: LifecycleState) => void>;
  setState: (state: LifecycleState) => void;
}

export function createManualLifecycle(): ManualLifecycle {
  const listeners: ManualLifecycle["listeners"] = new Set();
  let currentState: LifecycleState = "active";
  return {
    listeners,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      for (const listener of [...listeners]) {
        listener(state);
      }
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
