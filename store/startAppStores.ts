import { startAlertSound } from "@/store/alertSound";
import type { AppStores } from "@/store/appStores";
import { startBatteryPolling } from "@/store/batteryStore";
import { startSourceSelection } from "@/store/sourceSelection";
import type { AppServices } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

/** Starts the sources, timers and outputs that keep `stores` current. */
export function startAppStores(stores: AppStores, services: AppServices): Unsubscribe {
  // The exported file can contain the deleted aircraft's flights.
  stores.aircraft.getState().addDeletionListener(async () => services.removeCsvFile());
  const subscriptions = [
    // Before the sources, because their first sample can raise an alert.
    startAlertSound(stores, services),
    startSourceSelection(stores, services),
    // After the sources, so that a return from the background reaches the current flight first.
    stores.fuel.getState().startUpdates(),
    startBatteryPolling(stores.battery, services),
  ];
  return () => {
    for (const unsubscribe of subscriptions) {
      unsubscribe();
    }
  };
}
