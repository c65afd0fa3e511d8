import { createStore, type StoreApi } from "zustand/vanilla";
import { fillDemoDefaults } from "@/domain/demo/demoAircraft";
import type { AircraftStore } from "@/store/aircraftStore";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { Aircraft } from "@/types/aircraft";

interface DisplayedAircraftState {
  aircraft: Aircraft | null;
}

export type DisplayedAircraftStore = StoreApi<DisplayedAircraftState>;

/** Derives the aircraft that the instruments show: the active one, completed by defaults in the demo. */
export function createDisplayedAircraftStore(
  preferences: PreferencesStore,
  aircraftStore: AircraftStore
): DisplayedAircraftStore {
  function deriveState(): DisplayedAircraftState {
    const { activeProfileId, demoMode } = preferences.getState().settings;
    const { aircraftList } = aircraftStore.getState();
    const activeAircraft =
      aircraftList.find(({ profile }) => profile.id === activeProfileId) ?? null;
    return { aircraft: demoMode ? fillDemoDefaults(activeAircraft) : activeAircraft };
  }

  const store = createStore(deriveState);
  aircraftStore.subscribe(() => store.setState(deriveState()));
  preferences.subscribe(({ settings }, { settings: previousSettings }) => {
    if (
      settings.activeProfileId !== previousSettings.activeProfileId ||
      settings.demoMode !== previousSettings.demoMode
    ) {
      store.setState(deriveState());
    }
  });
  return store;
}
