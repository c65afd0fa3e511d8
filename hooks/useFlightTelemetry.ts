import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { FlightTelemetryState } from "@/store/flightTelemetryStore";

/** For discrete state only: a slice that changes with each sample would render at 60 Hz. */
export function useFlightTelemetry<Slice>(
  selectSlice: (state: FlightTelemetryState) => Slice
): Slice {
  return useStore(useAppContext().stores.flightTelemetry, selectSlice);
}
