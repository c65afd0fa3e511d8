import { useStore } from "zustand";
import { useAppContext } from "@/hooks/useAppContext";
import { usePreferences } from "@/hooks/usePreferences";
import type { AlertsState } from "@/store/alertsStore";
import type { RankedAlert } from "@/types/alerts";

export function useAlerts<Slice>(selectSlice: (state: AlertsState) => Slice): Slice {
  return useStore(useAppContext().stores.alerts, selectSlice);
}

/** Returns the most urgent warning whose tone repeats, or null if none does. */
export function useSoundingWarning(): RankedAlert | null {
  const isSoundEnabled = usePreferences((state) => state.settings.isSoundEnabled);
  const warning = useAlerts(({ rankedAlerts, repeatingAlertId }) =>
    rankedAlerts.find(({ id }) => id === repeatingAlertId)
  );
  return isSoundEnabled ? (warning ?? null) : null;
}
