import type { Position } from "expo-location/next";
import type { LocationModule, PermissionPayload, WatchCallbacks } from "@/device/locationSensor";
import type { LocationAccess } from "@/types/flight";

const PERMISSION_PAYLOADS: Record<LocationAccess, PermissionPayload> = {
  granted: { status: "granted", accuracy: "full" },
  approximate: { status: "granted", accuracy: "reduced" },
  undetermined: { status: "undetermined", accuracy: "notGranted" },
  denied: { status: "denied", accuracy: "notGranted" },
  servicesOff: { status: "denied", accuracy: "notGranted" },
};

export interface FakeLocationModule extends LocationModule<"airborne"> {
  /** Changes the system settings, which sends no event to the app. */
  setAccess: (access: LocationAccess) => void;
  emitPosition: (position: Position) => void;
  /** Reports an error to every watch, which then delivers nothing more, as on iOS. */
  failWatches: () => void;
  /** Returns the number of watches that have not been disposed. */
  getWatchCount: () => number;
}

/** The permission prompt grants access when it is undetermined and otherwise changes nothing. */
export function createFakeLocationModule(
  initialAccess: LocationAccess = "granted"
): FakeLocationModule {
  const watches = new Set<WatchCallbacks & { hasFailed: boolean }>();
  let access = initialAccess;

  return {
    LocationProfile: { AIRBORNE: "airborne" },
    Location: {
      hasLocationServicesEnabled: () => access !== "servicesOff",
      getForegroundPermissions: () => Promise.resolve(PERMISSION_PAYLOADS[access]),
      requestForegroundPermissions() {
        if (access === "undetermined") {
          access = "granted";
        }
        return Promise.resolve(PERMISSION_PAYLOADS[access]);
      },
      watchPosition({ onPosition, onError }) {
        if (PERMISSION_PAYLOADS[access].status !== "granted") {
          throw new Error(`watchPosition requires location permission, access is ${access}`);
        }
        const watch = { onPosition, onError, hasFailed: false };
        watches.add(watch);
        return { dispose: () => watches.delete(watch) };
      },
    },
    setAccess(nextAccess) {
      access = nextAccess;
    },
    emitPosition(position) {
      for (const watch of watches) {
        if (access === "granted" && !watch.hasFailed) {
          watch.onPosition(position);
        }
      }
    },
    failWatches() {
      for (const watch of watches) {
        watch.hasFailed = true;
        watch.onError({ code: "ERR_SIMULATED", message: "Simulated location watch failure" });
      }
    },
    getWatchCount: () => watches.size,
  };
}
