import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { BatteryState, getPowerStateAsync } from "expo-battery";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from "expo-screen-orientation";
import { DeviceMotion } from "expo-sensors";
import { shareAsync } from "expo-sharing";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";
import { createAlertPlayer } from "@/device/alertPlayer";
import { appLifecycle } from "@/device/appLifecycle";
import { createBatteryReader } from "@/device/battery";
import { createCsvSharing } from "@/device/csvSharing";
import { enterFullScreen } from "@/device/fullScreen";
import { triggerHapticPulse } from "@/device/haptics";
import { ignoreRejection } from "@/device/ignoreRejection";
import { loadFonts } from "@/device/loadFonts";
import { selectLocationSensor } from "@/device/locationSensorSelection";
import { createMotionSensor } from "@/device/motionSensor";
import { NativePager } from "@/device/NativePager";
import { openSystemSettings } from "@/device/systemSettings";
import { acquireWakeLock } from "@/device/wakeLock";
import { loadGeoid } from "@/domain/sensors/seaLevelAltitude";
import { createDeviceFlightSource } from "@/sources/device/deviceFlightSource";
import { noneEngineSource } from "@/sources/noneEngineSource";
import type { AppServices } from "@/types/services";
import { MISSING_VALUE } from "@/utils/format";
import { systemClock } from "@/utils/systemClock";

/** Call before the first render: it also holds the splash screen until `hideSplashScreen`. */
export function createDeviceServices(): AppServices {
  ignoreRejection(preventAutoHideAsync());
  const platform = Platform.OS === "ios" ? "ios" : "android";
  // Any Android fix can need the geoid, and loading it then would interrupt the motion readings.
  if (platform === "android") {
    loadGeoid();
  }

  return {
    appVersion: Constants.expoConfig?.version ?? MISSING_VALUE,
    clock: systemClock,
    lifecycle: appLifecycle,
    storage: AsyncStorage,
    flightSource: createDeviceFlightSource({
      clock: systemClock,
      lifecycle: appLifecycle,
      locationSensor: selectLocationSensor(platform),
      motionSensor: createMotionSensor(platform, DeviceMotion, {
        Orientation,
        getOrientationAsync,
        addOrientationChangeListener,
      }),
    }),
    engineModuleSource: noneEngineSource,
    Pager: NativePager,
    loadFonts,
    createUuid: randomUUID,
    acquireWakeLock,
    triggerHapticPulse,
    ...createCsvSharing({ Directory, File, Paths, shareAsync }),
    playAlertSound: createAlertPlayer({ createAudioPlayer, setAudioModeAsync }),
    readBatteryStatus: createBatteryReader({ BatteryState, getPowerStateAsync }),
    openSystemSettings,
    enterFullScreen,
    hideSplashScreen,
  };
}
