import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { AlertsState } from "@/store/alertsStore";

export function useAlerts<Slice>(selectSlice: (state: AlertsState) => Slice): Slice {
  return useStore(useAppContext().stores.alerts, selectSlice);
}
