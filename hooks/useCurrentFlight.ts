import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { CurrentFlightState } from "@/store/currentFlightStore";

/** `selectSlice` must return a discrete value: `flight` itself changes ten times a second. */
export function useCurrentFlight<Slice>(selectSlice: (state: CurrentFlightState) => Slice): Slice {
  return useStore(useAppContext().stores.currentFlight, selectSlice);
}
