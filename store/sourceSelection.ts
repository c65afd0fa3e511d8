import { createDemoSources } from "@/sources/demoSources";
import { noneEngineSource } from "@/sources/noneEngineSource";
import type { AppStores } from "@/store/appStores";
import { startMountSupervisor } from "@/store/mountSupervisor";
import type { AppServices } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

type SourceServices = Pick<
  AppServices,
  "clock" | "lifecycle" | "flightSource" | "engineModuleSource"
>;

/** Returns a setter that keeps at most one source connected and ignores an unchanged one. */
function createSourceSwitch<Source>(connectSource: (source: Source) => Unsubscribe) {
  let currentSource: Source | null = null;
  let disconnectSource: Unsubscribe | null = null;
  return (source: Source | null) => {
    if (source === currentSource) {
      return;
    }
    disconnectSource?.();
    currentSource = source;
    disconnectSource = source === null ? null : connectSource(source);
  };
}

/**
 * Keeps the telemetry stores connected to the sources that the settings select.
 * No source runs before the notice is accepted or while the app is in the background.
 */
export function startSourceSelection(stores: AppStores, services: SourceServices): Unsubscribe {
  const { clock, lifecycle, flightSource, engineModuleSource } = services;
  const getAircraft = () => stores.displayedAircraft.getState().aircraft;
  /** Lasts from the start of the demo to its exit, so that the background does not restart the loop. */
  let demoSources: ReturnType<typeof createDemoSources> | null = null;
  const setFlightSource = createSourceSwitch(stores.flightTelemetry.getState().connectSource);
  const setEngineSource = createSourceSwitch(stores.engineTelemetry.getState().connectSource);

  function disconnectSources() {
    setFlightSource(null);
    setEngineSource(null);
  }

  function selectSources() {
    const { disclaimerAcceptedAt, demoMode, sensorSource } = stores.preferences.getState().settings;
    const isInBackground = lifecycle.getState() === "background";
    stores.currentFlight.getState().setIsInBackground(isInBackground);
    demoSources = demoMode ? (demoSources ?? createDemoSources({ clock, getAircraft })) : null;
    if (disclaimerAcceptedAt === null || isInBackground) {
      disconnectSources();
    } else if (demoSources === null) {
      setFlightSource(flightSource);
      setEngineSource(sensorSource === "module" ? engineModuleSource : noneEngineSource);
    } else {
      setFlightSource(demoSources.flightSource);
      setEngineSource(demoSources.engineSource);
    }
  }

  const unsubscribeLifecycle = lifecycle.subscribe(selectSources);
  const stopMountSupervisor = startMountSupervisor({
    flightSource,
    preferences: stores.preferences,
    flightTelemetry: stores.flightTelemetry,
    showToast: stores.toast.getState().showToast,
    getFlightId: () => stores.currentFlight.getState().flight?.id ?? null,
  });
  const unsubscribePreferences = stores.preferences.subscribe(selectSources);
  selectSources();

  return () => {
    unsubscribeLifecycle();
    unsubscribePreferences();
    stopMountSupervisor();
    disconnectSources();
  };
}
