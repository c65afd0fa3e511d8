import type { AircraftStore } from "@/store/aircraftStore";
import {
  createDisplayedAircraftStore,
  type DisplayedAircraftStore,
} from "@/store/displayedAircraftStore";
import {
  createEngineTelemetryStore,
  type EngineTelemetryStore,
} from "@/store/engineTelemetryStore";
import {
  createFlightTelemetryStore,
  type FlightTelemetryStore,
} from "@/store/flightTelemetryStore";
import { loadPersistentStores } from "@/store/persistentStores";
import type { PreferencesStore } from "@/store/preferencesStore";
import { createToastStore, type ToastStore } from "@/store/toastStore";
import type { AppServices } from "@/types/services";

export interface AppStores {
  preferences: PreferencesStore;
  aircraft: AircraftStore;
  displayedAircraft: DisplayedAircraftStore;
  flightTelemetry: FlightTelemetryStore;
  engineTelemetry: EngineTelemetryStore;
  toast: ToastStore;
}

export async function loadAppStores({
  storage,
  clock,
  createUuid,
  triggerHapticPulse,
}: Pick<
  AppServices,
  "storage" | "clock" | "createUuid" | "triggerHapticPulse"
>): Promise<AppStores> {
  const toast = createToastStore();
  const { showToast } = toast.getState();
  const { preferences, aircraft } = await loadPersistentStores({
    storage,
    clock,
    createUuid,
    showToast,
  });
  const displayedAircraft = createDisplayedAircraftStore(preferences, aircraft);
  return {
    preferences,
    aircraft,
    displayedAircraft,
    flightTelemetry: createFlightTelemetryStore({ clock, preferences, triggerHapticPulse }),
    engineTelemetry: createEngineTelemetryStore({ clock, displayedAircraft, triggerHapticPulse }),
    toast,
  };
}
