import type { LocationObject, LocationOptions, LocationSubscription } from "expo-location";
import { ignoreRejection } from "@/device/ignoreRejection";
import { convertClassicLocationPayload } from "@/device/locationPayload";
import type { LocationSensor, SensorPlatform } from "@/types/sensors";

interface ClassicPermissionPayload {
  status: "granted" | "undetermined" | "denied";
  ios?: { accuracy: "full" | "reduced" };
  android?: { accuracy: "fine" | "coarse" | "none" };
}

/** The part of expo-location's classic API that the adapter uses. */
interface ClassicLocationModule {
  Accuracy: { BestForNavigation: LocationOptions["accuracy"] };
  hasServicesEnabledAsync: () => Promise<boolean>;
  getForegroundPermissionsAsync: () => Promise<ClassicPermissionPayload>;
  requestForegroundPermissionsAsync: () => Promise<ClassicPermissionPayload>;
  watchPositionAsync: (
    options: LocationOptions,
    onLocation: (location: LocationObject) => void,
    onError: () => void
  ) => Promise<LocationSubscription>;
}

/** For a runtime without `expo-location/next`, such as Expo Go on Android. */
export function createClassicLocationSensor(
  platform: SensorPlatform,
  locationModule: ClassicLocationModule
): LocationSensor {
  return {
    async getAccess() {
      if (!(await locationModule.hasServicesEnabledAsync())) {
        return "servicesOff";
      }
      const { status, ios, android } = await locationModule.getForegroundPermissionsAsync();
      const isApproximate = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
      return status === "granted" && isApproximate ? "approximate" : status;
    },

    async requestPermission() {
      await locationModule.requestForegroundPermissionsAsync();
    },

    startWatch({ onFix, onError }) {
      // The watch starts asynchronously, so it can still report after it has been stopped.
      let isStopped = false;

      function reportLocation(location: LocationObject) {
        const fix = convertClassicLocationPayload(location, platform);
        if (fix && !isStopped) {
          onFix(fix);
        }
      }

      function reportError() {
        if (!isStopped) {
          onError();
        }
      }

      const watch = locationModule.watchPositionAsync(
        // Android's dialog requests network location, and would reopen with every new watch.
        { accuracy: locationModule.Accuracy.BestForNavigation, mayShowUserSettingsDialog: false },
        reportLocation,
        reportError
      );
      watch.catch(reportError);
      return () => {
        isStopped = true;
        ignoreRejection(watch.then((subscription) => subscription.remove()));
      };
    },
  };
}
