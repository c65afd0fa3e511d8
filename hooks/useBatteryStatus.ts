import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppContext } from "@/hooks/useAppContext";
import type { BatteryStatus } from "@/types/battery";

export function useBatteryStatus(): BatteryStatus {
  return useStore(
    useAppContext().stores.battery,
    useShallow((status) => status)
  );
}
