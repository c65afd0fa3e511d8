import { useStore } from "zustand";
import { formatMostUrgentWarning } from "@/domain/engine/urgentWarning";
import { useDisplayedAircraft } from "@/hooks/useAircraft";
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

/** Returns the label of the most urgent red alert, or null without any. */
export function useEngineAlertText(): string | null {
  const aircraft = useDisplayedAircraft();
  return useEngineTelemetry(({ alerts }) => formatMostUrgentWarning(alerts, aircraft?.tanks ?? []));
}
