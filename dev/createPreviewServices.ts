import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import appConfig from "@/app.json";
import { playBrowserSound } from "@/dev/browserAlertPlayer";
import { downloadCsvFile } from "@/dev/downloadCsvFile";
import { createMemoryStorage } from "@/dev/memoryStorage";
import { ScrollPager } from "@/dev/ScrollPager";
import type { Scenario } from "@/dev/scenarios/scenario";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import { createStorageEntries } from "@/dev/storedData";
import { appLifecycle } from "@/device/appLifecycle";
import { loadFonts } from "@/device/loadFonts";
import { noneEngineSource } from "@/sources/noneEngineSource";
import type { AppServices, KeyValueStorage } from "@/types/services";
import type { ThemeName } from "@/types/settings";
import { systemClock } from "@/utils/systemClock";

function ignoreCall(): void {
  // A browser has no equivalent of this device capability.
}

/** A scenario with `storedData` stays in memory, so that it never changes the preview's own data. */
function createScenarioStorage(
  { storedData, rejectsWrites = false, unreadableKeys = [], writeDelayMs = 0 }: Scenario,
  theme: ThemeName
): KeyValueStorage {
  if (storedData === undefined) {
    return AsyncStorage;
  }
  const storage = createMemoryStorage(
    createStorageEntries({ ...storedData, settings: { theme, ...storedData.settings } })
  );
  storage.shouldReject = (operation, key) =>
    operation === "get" ? unreadableKeys.includes(key) : rejectsWrites;
  storage.writeDelayMs = writeDelayMs;
  return storage;
}

export function createPreviewServices(scenario: Scenario, theme: ThemeName): AppServices {
  const environment = { clock: systemClock, lifecycle: appLifecycle };
  return {
    ...environment,
    appVersion: appConfig.expo.version,
    storage: createScenarioStorage(scenario, theme),
    flightSource: createSimulatedFlightSource(environment),
    engineModuleSource: noneEngineSource,
    Pager: ScrollPager,
    loadFonts,
    createUuid: randomUUID,
    acquireWakeLock: () => ignoreCall,
    triggerHapticPulse: ignoreCall,
    shareCsvFile: downloadCsvFile,
    removeCsvFile: () => undefined,
    playAlertSound: playBrowserSound,
    readBatteryStatus: () => Promise.resolve({ levelFraction: 0.82, isCharging: false }),
    openSystemSettings: ignoreCall,
    enterFullScreen: ignoreCall,
    hideSplashScreen: ignoreCall,
    ...scenario.createServices?.(environment),
  };
}
