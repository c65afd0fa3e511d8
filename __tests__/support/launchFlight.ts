import { randomUUID } from "node:crypto";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { loadAppStores } from "@/store/appStores";
import { startAppStores } from "@/store/startAppStores";
import { systemClock } from "@/utils/systemClock";

export const FIELD_POSITION = { latitudeDeg: 43.98, longitudeDeg: -88.56 };
export const PARKED = { ...FIELD_POSITION, groundSpeedKt: 0, altitudeFt: 800 };
export const TAKEOFF_ROLL = { ...PARKED, groundSpeedKt: 50 };
export const CRUISE = {
  latitudeDeg: 44.2,
  longitudeDeg: -88.3,
  groundSpeedKt: 96,
  altitudeFt: 3000,
};
export const LOW_CRUISE = { ...CRUISE, altitudeFt: CRUISE.altitudeFt - 300 };

/**
 * Starts the app's stores and scripted sources on jest's fake timers, without any view.
 * `flight` and `engine` are the fields of a steady script; null emits nothing.
 */
export async function launchFlight({
  settings = {},
  storage = createMemoryStorage(
    createStorageEntries({ settings: { sensorSource: "module", ...settings } })
  ),
  flight = PARKED,
  engine = null,
  ...serviceOverrides
} = {}) {
  const services = {
    clock: systemClock,
    lifecycle: createManualLifecycle(),
    storage,
    flightSource: createScriptedFlightSource(systemClock, () => flight),
    engineModuleSource: createScriptedEngineSource(systemClock, () => engine),
    createUuid: randomUUID,
    triggerHapticPulse: jest.fn(),
    removeCsvFile: jest.fn(),
    playAlertSound: jest.fn(() => Promise.resolve()),
    readBatteryStatus: () => Promise.resolve({ levelFraction: 0.82, isCharging: false }),
    ...serviceOverrides,
  };
  const stores = await loadAppStores(services);
  const stopStores = startAppStores(stores, services);

  const app = {
    ...services,
    stores,
    getFlightState: () => stores.currentFlight.getState(),
    updateSettings: stores.preferences.getState().updateSettings,
    /** `fields` can be a function of the milliseconds since the source started. */
    async fly(fields, durationMs) {
      services.flightSource.script = typeof fields === "function" ? fields : () => fields;
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async runEngine(readings, durationMs) {
      services.engineModuleSource.script =
        typeof readings === "function" ? readings : () => readings;
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async setDemoMode(demoMode) {
      await app.updateSettings({ demoMode });
      await jest.advanceTimersByTimeAsync(100);
    },
    /** The monotonic clock pauses for `sleepMs`, as while the device sleeps. */
    async visitBackground(awakeMs, sleepMs = 0) {
      services.lifecycle.setState("background");
      await jest.advanceTimersByTimeAsync(awakeMs);
      stepWallClock(sleepMs);
      services.lifecycle.setState("active");
    },
    /** Ends the app without a further write, as a crash does, and launches it after `gapMs`. */
    async restart(gapMs, options = {}) {
      await jest.advanceTimersByTimeAsync(0);
      const storedEntries = Object.fromEntries(storage.entries);
      stopStores();
      await jest.advanceTimersByTimeAsync(gapMs);
      return launchFlight({ storage: createMemoryStorage(storedEntries), ...options });
    },
  };
  return app;
}

/** Returns an app that has observed a take-off, at a flight time of `flightTimeS` in cruise. */
export async function launchAndTakeOff(flightTimeS = 60, options = {}) {
  const app = await launchFlight(options);
  await app.fly(PARKED, 1000);
  await app.fly(TAKEOFF_ROLL, 5500);
  await app.fly(CRUISE, flightTimeS * 1000);
  return app;
}

export function stepWallClock(stepMs) {
  jest.setSystemTime(Date.now() + stepMs);
}

export function acknowledgeFirstAlert(app) {
  const { rankedAlerts, acknowledgeAlert } = app.stores.alerts.getState();
  acknowledgeAlert(rankedAlerts[0].id);
}
