import type { Position } from "expo-location/next";
import { vec3 } from "gl-matrix";
import type { SimulatedAircraftState } from "@/dev/sensors/flightModel";
import type { MotionPayload } from "@/device/motionPayload";
import type { MountOffset, Vector3 } from "@/types/attitude";
import type { ScreenRotationDeg, SensorPlatform } from "@/types/sensors";
import { convertToDegrees, convertToRadians } from "@/utils/angles";
import { MPS_PER_KNOT } from "@/utils/units";

const ORIGIN: Vector3 = [0, 0, 0];
const INITIAL_UPTIME_S = 5000;
/** No receiver repeats an altitude exactly, and the app treats one that does as frozen. */
const ALTITUDE_NOISE_M = 0.005;
const OSHKOSH_GEOID_HEIGHT_M = -36.4;

/** How the simulated device is installed in the aircraft. */
export interface Installation {
  platform: SensorPlatform;
  screenRotationDeg: ScreenRotationDeg;
  mountPose: MountOffset;
}

/** Shares no code with the production conversion, so that an error in one cannot cancel out. */
function convertToDeviceAxes(
  aircraftVector: Vector3,
  { mountPose, screenRotationDeg }: Installation
): Vector3 {
  const screenVector: [number, number, number] = [0, 0, 0];
  vec3.rotateX(screenVector, aircraftVector, ORIGIN, -convertToRadians(mountPose.rollDeg));
  vec3.rotateY(screenVector, screenVector, ORIGIN, -convertToRadians(mountPose.pitchDeg));
  const [inward, right, down] = screenVector;
  const deviceVector: [number, number, number] = [right, -down, -inward];
  vec3.rotateZ(deviceVector, deviceVector, ORIGIN, -convertToRadians(screenRotationDeg));
  return deviceVector;
}

export function createMotionPayload(
  state: SimulatedAircraftState,
  installation: Installation
): MotionPayload {
  const timestamp = INITIAL_UPTIME_S + state.timeS;
  const force = convertToDeviceAxes(state.specificForceMps2, installation);
  const gravity = convertToDeviceAxes(state.gravityMps2, installation);
  const rate = convertToDeviceAxes(state.angularRateRadPerS, installation);
  const rateX = convertToDegrees(rate[0]);
  const rateY = convertToDegrees(rate[1]);
  const rateZ = convertToDegrees(rate[2]);
  const combineVectors = (forceFactor: number, gravityFactor: number) => ({
    x: forceFactor * force[0] + gravityFactor * gravity[0],
    y: forceFactor * force[1] + gravityFactor * gravity[1],
    z: forceFactor * force[2] + gravityFactor * gravity[2],
    timestamp,
  });

  if (installation.platform === "ios") {
    return {
      acceleration: combineVectors(-1, -1),
      accelerationIncludingGravity: combineVectors(-1, 0),
      rotationRate: { alpha: rateZ, beta: rateY, gamma: rateX, timestamp },
      // The value for a reclined device, whatever the screen shows.
      orientation: 0,
    };
  }
  return {
    acceleration: combineVectors(1, 1),
    accelerationIncludingGravity: combineVectors(1, 2),
    rotationRate: { alpha: rateX, beta: rateY, gamma: rateZ, timestamp },
    orientation: installation.screenRotationDeg,
  };
}

/** The Android payload is that of Android 13 and earlier, which has no `mslAltitude`. */
export function createLocationPayload(
  state: SimulatedAircraftState,
  platform: SensorPlatform,
  startEpochMs: number
): Position {
  const altitudeM = state.altitudeM + ALTITUDE_NOISE_M * Math.sin(state.timeS);
  return {
    timestamp: Math.round(startEpochMs + state.timeS * 1000),
    coordinates: { latitude: state.latitudeDeg, longitude: state.longitudeDeg },
    horizontalAccuracy: 5,
    altitude: altitudeM + OSHKOSH_GEOID_HEIGHT_M,
    mslAltitude: platform === "ios" ? altitudeM : null,
    verticalAccuracy: 8,
    speed: state.speedKt * MPS_PER_KNOT * Math.cos(convertToRadians(state.pitchDeg)),
    speedAccuracy: 0.3,
    heading: state.speedKt === 0 ? null : state.trueTrackDeg,
    headingAccuracy: state.speedKt === 0 ? null : 1,
    mocked: false,
  };
}
