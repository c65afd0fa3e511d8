import { requireOptionalNativeModule } from "expo";
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { createClassicLocationSensor } from "@/device/classicLocationSensor";
import { createLocationSensor } from "@/device/locationSensor";
import type { LocationSensor, SensorPlatform } from "@/types/sensors";

/** Prefers `expo-location/next`, which has the airborne profile and reports unknown values as null. */
export function selectLocationSensor(platform: SensorPlatform): LocationSensor {
  // Expo Go on Android lacks this module, and importing expo-location/next throws without it.
  if (requireOptionalNativeModule("LocationModuleNext")) {
    const locationModule: typeof import("expo-location/next") = require("expo-location/next");
    return createLocationSensor(locationModule);
  }
  return createClassicLocationSensor(platform, {
    Accuracy,
    getForegroundPermissionsAsync,
    hasServicesEnabledAsync,
    requestForegroundPermissionsAsync,
    watchPositionAsync,
  });
}
