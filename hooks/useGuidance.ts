import { useStore } from "zustand";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { useAppContext } from "@/hooks/useAppContext";
import type { GuidanceState } from "@/store/guidanceStore";

/** Selects from the pilot's course and altitude bug, and their operations. */
export function useGuidance<Slice>(selectSlice: (state: GuidanceState) => Slice): Slice {
  return useStore(useAppContext().stores.guidance, selectSlice);
}

/** For discrete values only: a slice that changes with each sample would render at 60 Hz. */
export function useGuidanceReading<Slice>(
  selectSlice: (readings: GuidanceReadings) => Slice
): Slice {
  return useStore(useAppContext().stores.guidanceReadings, selectSlice);
}
