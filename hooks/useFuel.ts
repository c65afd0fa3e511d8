import { useStore } from "zustand";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import { useAppContext } from "@/hooks/useAppContext";
import type { FuelState } from "@/store/fuelStore";

export function useFuel<Slice>(selectSlice: (state: FuelState) => Slice): Slice {
  return useStore(useAppContext().stores.fuel, selectSlice);
}

export function useFuelSummary(): FuelSummary | null {
  return useFuel((state) => state.summary);
}

export function useHasFuelEstimate(): boolean {
  return useFuel((state) => state.summary !== null);
}
