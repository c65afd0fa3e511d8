import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAppContext } from "@/hooks/useAppContext";
import type { PreferencesState } from "@/store/preferencesStore";
import type { DisplayUnits } from "@/types/settings";

export function usePreferences<Slice>(selectSlice: (state: PreferencesState) => Slice): Slice {
  return useStore(useAppContext().stores.preferences, selectSlice);
}

export function useDisplayUnits(): DisplayUnits {
  return usePreferences(
    useShallow(({ settings }) => ({
      speedUnit: settings.speedUnit,
      temperatureUnit: settings.temperatureUnit,
      pressureUnit: settings.pressureUnit,
      volumeUnit: settings.volumeUnit,
    }))
  );
}
