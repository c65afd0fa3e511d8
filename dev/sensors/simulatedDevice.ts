import {
  createFakeLocationModule,
  type FakeLocationModule,
} from "@/dev/sensors/fakeLocationModule";
import { createFakeMotionModule, type FakeMotionModule } from "@/dev/sensors/fakeMotionModule";
import {
  createFakeOrientationModule,
  type FakeOrientationModule,
  IOS_ORIENTATION_BY_ROTATION,
} from "@/dev/sensors/fakeOrientationModule";
import {
  advanceFlightState,
  createInitialFlightState,
  type FlightProfile,
  type SimulatedAircraftState,
} from "@/dev/sensors/flightModel";
import { getCruiseLoopCondition } from "@/dev/sensors/flightProfiles";
import {
  createLocationPayload,
  createMotionPayload,
  type Installation,
} from "@/dev/sensors/rawPayloads";
import { addEngineVibration } from "@/dev/sensors/vibration";
import { createLocationSensor } from "@/device/locationSensor";
import { createMotionSensor } from "@/device/motionSensor";
import { createDeviceFlightSource } from "@/sources/device/deviceFlightSource";
import type { DeviceFlightSource, LocationAccess } from "@/types/flight";
import type { AppServices } from "@/types/services";

export const FRAME_RATE_HZ = 60;
/** A fix is delivered 0.4 s after its measurement. */
const GPS_LATENCY_FRAME_COUNT = 24;

export type SimulationServices = Pick<AppServices, "clock" | "lifecycle">;

export interface SimulationOptions extends Partial<Installation> {
  locationAccess?: LocationAccess;
  hasGpsFix?: boolean;
  hasMotionSensor?: boolean;
  profile?: FlightProfile;
  initialAltitudeFt?: number;
}

interface SimulatedDevice {
  /** The production source and adapters. A subscription is ready once pending promises settle. */
  flightSource: DeviceFlightSource;
  motionModule: FakeMotionModule;
  locationModule: FakeLocationModule;
  orientationModule: FakeOrientationModule;
  /** Advances the flight by 1/60 s and emits a motion payload, and a position on every 60th call. */
  emitFrame: () => void;
  /** Advances the flight to `timeS` without emitting, as while the sensors are off. */
  skipToTime: (timeS: number) => void;
  getFlightState: () => SimulatedAircraftState;
}

/** A device in a simulated aircraft. It emits only when the caller drives it. */
export function createSimulatedDevice(
  { clock, lifecycle }: SimulationServices,
  {
    platform = "ios",
    screenRotationDeg = 90,
    mountPose = { pitchDeg: 0, rollDeg: 0 },
    locationAccess = "granted",
    hasGpsFix = true,
    hasMotionSensor = true,
    profile = getCruiseLoopCondition,
    initialAltitudeFt,
  }: SimulationOptions = {}
): SimulatedDevice {
  const installation = { platform, screenRotationDeg, mountPose };
  const motionModule = createFakeMotionModule();
  const locationModule = createFakeLocationModule(locationAccess);
  const orientationModule = createFakeOrientationModule(
    IOS_ORIENTATION_BY_ROTATION[screenRotationDeg]
  );
  const startEpochMs = clock.getEpochMs();
  let state = createInitialFlightState(profile, initialAltitudeFt);
  let fixState = state;
  let frameCount = 0;

  return {
    flightSource: createDeviceFlightSource({
      clock,
      lifecycle,
      locationSensor: createLocationSensor(locationModule),
      motionSensor: createMotionSensor(platform, motionModule, orientationModule),
    }),
    motionModule,
    locationModule,
    orientationModule,
    emitFrame() {
      state = advanceFlightState(state, profile, 1 / FRAME_RATE_HZ);
      frameCount += 1;
      if (hasMotionSensor) {
        motionModule.emitPayload(createMotionPayload(addEngineVibration(state), installation));
      }
      if ((frameCount + GPS_LATENCY_FRAME_COUNT) % FRAME_RATE_HZ === 0) {
        fixState = state;
      }
      if (hasGpsFix && frameCount % FRAME_RATE_HZ === 0) {
        locationModule.emitPosition(createLocationPayload(fixState, platform, startEpochMs));
      }
    },
    skipToTime(timeS) {
      while (state.timeS < timeS) {
        state = advanceFlightState(state, profile, 1 / FRAME_RATE_HZ);
        fixState = state;
        frameCount = 0;
      }
    },
    getFlightState: () => state,
  };
}
