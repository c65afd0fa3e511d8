import type { OrientationEvent, OrientationModule } from "@/device/motionSensor";
import type { ScreenRotationDeg } from "@/types/sensors";

/** The values of expo-screen-orientation's `Orientation`. */
export const ORIENTATIONS = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};

export const IOS_ORIENTATION_BY_ROTATION: Record<ScreenRotationDeg, number> = {
  0: ORIENTATIONS.PORTRAIT_UP,
  90: ORIENTATIONS.LANDSCAPE_RIGHT,
  180: ORIENTATIONS.PORTRAIT_DOWN,
  [-90]: ORIENTATIONS.LANDSCAPE_LEFT,
};

export interface FakeOrientationModule extends OrientationModule {
  setOrientation: (orientation: number) => void;
}

export function createFakeOrientationModule(initialOrientation: number): FakeOrientationModule {
  const listeners = new Set<(event: OrientationEvent) => void>();
  let orientation = initialOrientation;

  return {
    Orientation: ORIENTATIONS,
    getOrientationAsync: () => Promise.resolve(orientation),
    addOrientationChangeListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setOrientation(nextOrientation) {
      orientation = nextOrientation;
      for (const listener of listeners) {
        listener({ orientationInfo: { orientation } });
      }
    },
  };
}
