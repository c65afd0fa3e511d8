import type { AircraftStore } from "@/store/aircraftStore";
import { type CurrentFlightStore, loadCurrentFlightStore } from "@/store/currentFlightStore";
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
  currentFlight: CurrentFlightStore;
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
  const { records, preferences, aircraft, reportReadFailures } = await loadPersistentStores({
    storage,
    clock,
    createUuid,
    showToast,
  });
  const displayedAircraft = createDisplayedAircraftStore(preferences, aircraft);
  const flightTelemetry = createFlightTelemetryStore({ clock, preferences, triggerHapticPulse });
  const currentFlight = await loadCurrentFlightStore({
    clock,
    createUuid,
    records,
    preferences,
    flightTelemetry,
    getAltitudeBugFt: () => preferences.getState().settings.altitudeBugFt,
    showToast,
    reportReadFailures,
  });
  return {
    preferences,
    aircraft,
    displayedAircraft,
    flightTelemetry,
    engineTelemetry: createEngineTelemetryStore({ clock, displayedAircraft, triggerHapticPulse }),
    currentFlight,
    toast,
  };
}
