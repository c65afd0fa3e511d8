import { launchFlight } from "@/__tests__/support/launchFlight";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import {
  CIRCUIT_DURATION_S,
  FIELD_ELEVATION_FT,
  getCircuitCondition,
} from "@/dev/sensors/flightProfiles";
import { createSimulatedFlightSource } from "@/dev/sensors/simulatedFlightSource";
import { systemClock } from "@/utils/systemClock";

describe("a circuit on the simulated sensors", () => {
  const phases = [];
  const flown = {};

  beforeAll(async () => {
    jest.useFakeTimers();
    const flightSource = createSimulatedFlightSource(
      { clock: systemClock, lifecycle: createManualLifecycle() },
      { profile: getCircuitCondition, initialAltitudeFt: FIELD_ELEVATION_FT }
    );
    flown.app = await launchFlight({ flightSource });
    await jest.advanceTimersByTimeAsync(0);
    flown.app.stores.currentFlight.subscribe(({ flightPhase }) => {
      if (flightPhase !== phases.at(-1)) {
        phases.push(flightPhase);
      }
    });
    jest.advanceTimersByTime(CIRCUIT_DURATION_S * 1000);
  });

  test("passes through each phase once", () => {
    expect(phases).toEqual(["parked", "taxiing", "airborne", "parked"]);
  });

  test("is one observed flight, from 5 s after 30 kt until 10 kt", () => {
    expect(flown.app.getFlightState().lastLanding).toMatchObject({
      isTakeoffObserved: true,
      isLandingObserved: true,
      durationMs: expect.closeTo(190_000, -4),
      maxAltitudeFt: expect.closeTo(FIELD_ELEVATION_FT + 600, -2),
    });
  });

  test("sounds no alert", () => {
    expect(flown.app.playAlertSound).not.toHaveBeenCalled();
  });
});
