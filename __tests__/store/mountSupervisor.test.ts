import { createStore } from "zustand/vanilla";
import { startFlight } from "@/__tests__/domain/mount/flyOnMount";
import { calculatePulse } from "@/benchmarks/attitude/randomFlights";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { startMountSupervisor } from "@/store/mountSupervisor";

/** With the three-point offset, the level fuselage reads 11° nose down. */
const TAKEOFF_RUN = {
  airspeedMps: 0,
  getControls: (timeS) => ({ accelerationMps2: 2 * calculatePulse(timeS, 3, 15, 1) }),
};
/** The angle of attack of the climb cancels half of that error. */
const CLIMB = { airspeedMps: 32, getControls: () => ({ pitchDeg: 12, angleOfAttackDeg: 6 }) };

function createPreferences() {
  return createStore((set, get) => ({
    settings: { ...DEFAULT_SETTINGS, attitudeOffsetPitch: 11 },
    updateSettings: (patch) => set({ settings: { ...get().settings, ...patch } }),
  }));
}

/** Flies `plan` with a new mount monitor, as after a launch, and returns the last mount fault. */
function flySupervised(plan, preferences, flightId) {
  const { mount, flyUntil } = startFlight(plan);
  const flightTelemetry = createStore(() => ({ sample: null }));
  const stopSupervisor = startMountSupervisor({
    flightSource: { ...mount, setMountOffset: mount.setOffset, setMountType: mount.setType },
    preferences,
    flightTelemetry,
    showToast: jest.fn(),
    getFlightId: () => flightId,
  });
  for (let timeS = 1; timeS <= 20; timeS += 1) {
    flightTelemetry.setState({ sample: flyUntil(timeS).at(-1) });
  }
  stopSupervisor();
  return flightTelemetry.getState().sample.mountFault;
}

describe("after a takeoff run has proved the offset wrong", () => {
  function flyTakeoff() {
    const preferences = createPreferences();
    flySupervised(TAKEOFF_RUN, preferences, "flight-1");
    return preferences;
  }

  test("a restart in that flight shows CHECK LEVEL", () => {
    expect(flySupervised(CLIMB, flyTakeoff(), "flight-1")).toBe("checkLevel");
  });

  test("another flight does not inherit the level error", () => {
    expect(flySupervised(CLIMB, flyTakeoff(), "flight-2")).toBeNull();
  });
});

test("levelling clears the stored level error", () => {
  const preferences = createPreferences();
  preferences.getState().updateSettings({ levelErrorFlightId: "flight-1" });
  startMountSupervisor({
    flightSource: { setMountOffset: jest.fn(), setMountType: jest.fn() },
    preferences,
    flightTelemetry: createStore(() => ({ sample: null })),
    showToast: jest.fn(),
    getFlightId: () => "flight-1",
  });

  preferences.getState().updateSettings({ attitudeOffsetPitch: 0.5 });

  expect(preferences.getState().settings.levelErrorFlightId).toBeNull();
});
