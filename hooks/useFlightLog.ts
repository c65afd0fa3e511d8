import { useEffect } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import type { FlightLogState } from "@/store/flightLogStore";
import type { AircraftFlightLog, FlightLogSummary } from "@/types/flightLog";

const UNOPENED_LOG: AircraftFlightLog = { summary: null, list: null };

export function useFlightLog<Slice>(selectSlice: (state: FlightLogState) => Slice): Slice {
  return useStore(useAppContext().stores.flightLog, selectSlice);
}

/** Returns null while the aircraft's log is unread. */
export function useFlightLogSummary(profileId: string): FlightLogSummary | null {
  return useFlightLog((state) => state.logsByProfileId[profileId]?.summary ?? null);
}

/** Reads the aircraft's flights on mount. `list` is null until that read has ended. */
export function useOpenedFlightLog(profileId: string): AircraftFlightLog {
  const openLog = useFlightLog((state) => state.openLog);
  useEffect(() => {
    openLog(profileId);
  }, [openLog, profileId]);
  return useFlightLog((state) => state.logsByProfileId[profileId] ?? UNOPENED_LOG);
}
