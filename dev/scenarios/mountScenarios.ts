import type { Scenario } from "@/dev/scenarios/scenario";
import { createScriptedFlightSource } from "@/dev/scriptedFlightSource";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import type { FlightSample } from "@/types/flight";
import type { AppSettings } from "@/types/settings";

/** Like the device source, this one reports `mountMoving` only while Fixed is selected. */
function createScriptedScenario(
  fields: Partial<FlightSample>,
  settings: Partial<AppSettings> = {}
): Scenario {
  return {
    storedData: { courseDeg: 70, settings },
    createServices({ clock }) {
      const flightSource = createScriptedFlightSource(clock, () =>
        fields.mountFault === "mountMoving" && flightSource.mountType === "yoke"
          ? { ...fields, mountFault: null }
          : fields
      );
      return { flightSource };
    },
  };
}

export const MOUNT_SCENARIOS: Record<string, Scenario> = {
  /** A new pilot with a flat device in a parked aircraft. */
  "mount-flat": {
    storedData: {},
    createServices: (environment) => ({
      flightSource: createSimulatedFlightSource(environment, {
        mountPose: { pitchDeg: -87, rollDeg: 0 },
        profile: () => ({ speedKt: 0, rollDeg: 0, pitchDeg: 0 }),
      }),
    }),
  },
  /** In level cruise after a three-point levelling. The flag appears after about 20 s. */
  "mount-check-level": {
    storedData: { settings: { attitudeOffsetPitch: 11 } },
    createServices: (environment) => ({
      flightSource: createSimulatedFlightSource(environment, {
        profile: () => ({ speedKt: 90, rollDeg: 0, pitchDeg: 0 }),
      }),
    }),
  },
  /** A flat iPhone that is launched in straight flight. */
  "mount-may-be-reversed": {
    storedData: { settings: { attitudeOffsetPitch: -87 } },
    createServices: (environment) => ({
      flightSource: createSimulatedFlightSource(environment, {
        mountPose: { pitchDeg: -87, rollDeg: 0 },
        profile: () => ({ speedKt: 90, rollDeg: 0, pitchDeg: 0 }),
      }),
    }),
  },
  "mount-yoke-detected": createScriptedScenario({ rollDeg: 18, mountFault: "mountMoving" }),
  "mount-check-bank": createScriptedScenario({ mountFault: "checkBank" }, { mountType: "yoke" }),
};
