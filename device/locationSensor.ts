import type { LocationPermissionResponse, WatchPositionParams } from "expo-location/next";
import { convertLocationPayload } from "@/device/locationPayload";
import type { LocationSensor } from "@/types/sensors";

export interface PermissionPayload {
  status: `${LocationPermissionResponse["status"]}`;
  accuracy: `${LocationPermissionResponse["accuracy"]}`;
}

export type WatchCallbacks = Required<Pick<WatchPositionParams, "onPosition" | "onError">>;

/** The part of expo-location/next that the adapter uses. */
export interface LocationModule<Profile> {
  LocationProfile: { AIRBORNE: Profile };
  Location: {
    hasLocationServicesEnabled: () => boolean;
    getForegroundPermissions: () => Promise<PermissionPayload>;
    requestForegroundPermissions: () => Promise<PermissionPayload>;
    watchPosition: (parameters: WatchCallbacks & { profile: Profile }) => { dispose: () => void };
  };
}

export function createLocationSensor<Profile>({
  Location,
  LocationProfile,
}: LocationModule<Profile>): LocationSensor {
  return {
    async getAccess() {
      // Checked first, because iOS can also report the permission as denied while services are off.
      if (!Location.hasLocationServicesEnabled()) {
        return "servicesOff";
      }
      const { status, accuracy } = await Location.getForegroundPermissions();
      return status === "granted" && accuracy === "reduced" ? "approximate" : status;
    },

    async requestPermission() {
      await Location.requestForegroundPermissions();
    },

    startWatch({ onFix, onError }) {
      const watch = Location.watchPosition({
        profile: LocationProfile.AIRBORNE,
        onPosition(position) {
          const fix = convertLocationPayload(position);
          if (fix) {
            onFix(fix);
          }
        },
        onError,
      });
      return () => watch.dispose();
    },
  };
}
