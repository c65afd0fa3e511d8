import type { AircraftStore } from "@/store/aircraftStore";
import { connectAlertHaptics } from "@/store/alertHaptics";
import { type AlertsStore, createAlertsStore } from "@/store/alertsStore";
import { type BatteryStore, createBatteryStore } from "@/store/batteryStore";
import { type CurrentFlightStore, loadCurrentFlightStore } from "@/store/currentFlightStore";
import {
  createDisplayedAircraftStore,
  type DisplayedAircraftStore,
} from "@/store/displayedAircraftStore";
import {
  createEngineTelemetryStore,
  type EngineTelemetryStore,
} from "@/store/engineTelemetryStore";
import { createFlightFrameStore, type FlightFrameStore } from "@/store/flightFrameStore";
import { type FlightLogStore, loadFlightLogStore } from "@/store/flightLogStore";
import {
  createFlightTelemetryStore,
  type FlightTelemetryStore,
} from "@/store/flightTelemetryStore";
import { type FuelStore, loadFuelStore } from "@/store/fuelStore";
import {
  createGuidanceReadingsStore,
  type GuidanceReadingsStore,
} from "@/store/guidanceReadingsStore";
import type { GuidanceStore } from "@/store/guidanceStore";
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
  fuel: FuelStore;
  flightLog: FlightLogStore;
  guidance: GuidanceStore;
  guidanceReadings: GuidanceReadingsStore;
  flightFrame: FlightFrameStore;
  battery: BatteryStore;
  alerts: AlertsStore;
  toast: ToastStore;
}

export async function loadAppStores({
  storage,
  clock,
  lifecycle,
  createUuid,
  triggerHapticPulse,
}: Pick<
  AppServices,
  "storage" | "clock" | "lifecycle" | "createUuid" | "triggerHapticPulse"
>): Promise<AppStores> {
  const toast = createToastStore();
  const { showToast } = toast.getState();
  const { records, preferences, guidance, aircraft, reportReadFailures } =
    await loadPersistentStores({
      storage,
      clock,
      createUuid,
      showToast,
    });
  const displayedAircraft = createDisplayedAircraftStore(preferences, aircraft);
  const flightTelemetry = createFlightTelemetryStore({ clock, preferences });
  const engineTelemetry = createEngineTelemetryStore({ clock, displayedAircraft });
  const currentFlight = await loadCurrentFlightStore({
    clock,
    createUuid,
    records,
    preferences,
    flightTelemetry,
    getAltitudeBugFt: () => guidance.getState().altitudeBugFt,
    showToast,
    reportReadFailures,
  });
  const fuel = await loadFuelStore({
    clock,
    lifecycle,
    records,
    preferences,
    aircraft,
    currentFlight,
    engineTelemetry,
    showToast,
    reportReadFailures,
  });
  const flightLog = await loadFlightLogStore({
    records,
    aircraft,
    currentFlight,
    getActiveProfileId: () => preferences.getState().settings.activeProfileId,
    getFuelUsedL: fuel.getState().getFuelUsedL,
    showToast,
    reportReadFailures,
  });
  const guidanceReadings = createGuidanceReadingsStore({
    preferences,
    guidance,
    flightTelemetry,
    currentFlight,
  });
  const battery = createBatteryStore();
  const alerts = createAlertsStore({
    battery,
    currentFlight,
    displayedAircraft,
    engineTelemetry,
    flightTelemetry,
    fuel,
  });
  connectAlertHaptics({ currentFlight, engineTelemetry, triggerHapticPulse });
  return {
    preferences,
    aircraft,
    displayedAircraft,
    flightTelemetry,
    engineTelemetry,
    currentFlight,
    fuel,
    flightLog,
    guidance,
    guidanceReadings,
    flightFrame: createFlightFrameStore({ flightTelemetry, currentFlight, guidanceReadings }),
    battery,
    alerts,
    toast,
  };
}
