import { createScreenRotationTracker } from "@/device/iosScreenRotation";
import { convertMotionPayload, type MotionPayload } from "@/device/motionPayload";
import type {
  AircraftMovement,
  MotionReading,
  MotionSensor,
  ScreenRotationDeg,
  SensorPlatform,
} from "@/types/sensors";

interface ModuleSubscription {
  remove: () => void;
}

/** The part of expo-sensors' `DeviceMotion` that the adapter uses. */
export interface MotionModule {
  setUpdateInterval: (intervalMs: number) => void;
  addListener: (listener: (payload: MotionPayload) => void) => ModuleSubscription;
}

type OrientationName = "PORTRAIT_UP" | "PORTRAIT_DOWN" | "LANDSCAPE_LEFT" | "LANDSCAPE_RIGHT";

export interface OrientationEvent {
  orientationInfo: { orientation: number };
}

/** The part of expo-screen-orientation that the adapter uses. */
export interface OrientationModule {
  Orientation: Record<OrientationName, number>;
  getOrientationAsync: () => Promise<number>;
  addOrientationChangeListener: (listener: (event: OrientationEvent) => void) => ModuleSubscription;
}

const IOS_UPDATE_INTERVAL_MS = 1000 / 60;
/** Android emits on the first display frame after the interval, so 16 ms would skip frames. */
const ANDROID_UPDATE_INTERVAL_MS = 10;

function createConvertingSensor(
  motionModule: MotionModule,
  updateIntervalMs: number,
  convertPayload: (payload: MotionPayload, movement: AircraftMovement) => MotionReading | null
): MotionSensor {
  return {
    subscribe(onReading, getMovement) {
      motionModule.setUpdateInterval(updateIntervalMs);
      const subscription = motionModule.addListener((payload) => {
        const reading = convertPayload(payload, getMovement());
        if (reading) {
          onReading(reading);
        }
      });
      return () => subscription.remove();
    },
  };
}

/**
 * The payload's `orientation` is the physical pose on iOS, which can differ from the screen
 * rotation.
 */
function createIosMotionSensor(
  motionModule: MotionModule,
  orientationModule: OrientationModule
): MotionSensor {
  const { Orientation } = orientationModule;
  const rotationByOrientation = new Map<number, ScreenRotationDeg>([
    [Orientation.PORTRAIT_UP, 0],
    [Orientation.LANDSCAPE_RIGHT, 90],
    [Orientation.PORTRAIT_DOWN, 180],
    [Orientation.LANDSCAPE_LEFT, -90],
  ]);
  // Persists across subscriptions, because the module reports UNKNOWN until the next screen
  // rotation.
  const rotationTracker = createScreenRotationTracker();
  let lastOrientation: number | null = null;

  function applyOrientation(orientation: number) {
    lastOrientation = orientation;
    rotationTracker.setReportedRotation(rotationByOrientation.get(orientation) ?? null);
  }

  const sensor = createConvertingSensor(
    motionModule,
    IOS_UPDATE_INTERVAL_MS,
    (payload, movement) => {
      const screenRotationDeg = rotationTracker.resolveRotation(payload, movement);
      if (screenRotationDeg === null) {
        return null;
      }
      const reading = convertMotionPayload(payload, "ios", screenRotationDeg);
      return reading && { ...reading, isRotationGuessed: !rotationTracker.isRotationConfirmed() };
    }
  );

  return {
    ...sensor,
    subscribe(onReading, getMovement) {
      const orientationSubscription = orientationModule.addOrientationChangeListener((event) =>
        applyOrientation(event.orientationInfo.orientation)
      );
      orientationModule.getOrientationAsync().then((orientation) => {
        // After the background the module repeats its last report, which gravity may have corrected.
        if (orientation !== lastOrientation) {
          applyOrientation(orientation);
        }
      });
      const unsubscribeFromMotion = sensor.subscribe(onReading, getMovement);
      return () => {
        unsubscribeFromMotion();
        orientationSubscription.remove();
      };
    },
  };
}

export function createMotionSensor(
  platform: SensorPlatform,
  motionModule: MotionModule,
  orientationModule: OrientationModule
): MotionSensor {
  if (platform === "ios") {
    return createIosMotionSensor(motionModule, orientationModule);
  }
  return createConvertingSensor(motionModule, ANDROID_UPDATE_INTERVAL_MS, (payload) =>
    convertMotionPayload(payload, "android", payload.orientation)
  );
}
