import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { EngineTelemetryState } from "@/store/engineTelemetryStore";

/** `selectSlice` must return a discrete value; one that changes with each sample renders each time. */
export function useEngineTelemetry<Slice>(
  selectSlice: (state: EngineTelemetryState) => Slice
): Slice {
  return useStore(useAppContext().stores.engineTelemetry, selectSlice);
}

export function useHasEngineData(): boolean {
  return useEngineTelemetry((state) => state.hasData);
}
