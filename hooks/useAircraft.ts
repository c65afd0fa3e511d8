import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { AircraftState } from "@/store/aircraftStore";
import type { Aircraft } from "@/types/aircraft";

/** Selects from the stored aircraft and their operations. */
export function useAircraft<Slice>(selectSlice: (state: AircraftState) => Slice): Slice {
  return useStore(useAppContext().stores.aircraft, selectSlice);
}

/** Returns the aircraft that the instruments show. In the demo it may contain unsaved defaults. */
export function useDisplayedAircraft(): Aircraft | null {
  return useStore(useAppContext().stores.displayedAircraft, (state) => state.aircraft);
}
