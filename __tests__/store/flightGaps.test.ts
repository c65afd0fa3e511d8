import {
  CRUISE,
  FIELD_POSITION,
  LOW_CRUISE,
  launchAndTakeOff,
  PARKED,
  stepWallClock,
} from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";
import { MS_PER_MINUTE } from "@/utils/units";

const HIGHER_FIELD = { ...PARKED, altitudeFt: 2000 };

beforeEach(() => {
  jest.useFakeTimers();
});

/** Ends at a flight time of 60.6 s, just after a periodic write. */
function launchWithArmedBug() {
  return launchAndTakeOff(60.3, { settings: { altitudeBugFt: CRUISE.altitudeFt } });
}

/** Each interrupts `app` for `gapMs`, and returns the app whose first fix then has `flight`. */
const INTERRUPTIONS = {
  "a restart": (app, gapMs, flight) => app.restart(gapMs, { flight }),
  async "the background"(app, gapMs, flight) {
    app.flightSource.script = () => flight;
    await app.visitBackground(0, gapMs);
    return app;
  },
};

describe.each(Object.entries(INTERRUPTIONS))("after %s", (_cause, interrupt) => {
  async function resumeFlight(gapMs, flight, durationMs = 1000) {
    const app = await interrupt(await launchWithArmedBug(), gapMs, flight);
    await app.fly(flight, durationMs);
    return app.getFlightState();
  }

  test("the time continues once a fix shows flight", async () => {
    expect(await resumeFlight(10 * MS_PER_MINUTE, CRUISE)).toMatchObject({
      flightTimeS: 661,
      isTimerRunning: true,
    });
  });

  test("the altitude alert is still armed", async () => {
    expect((await resumeFlight(MS_PER_MINUTE, LOW_CRUISE)).altitudeBugState).toBe("low");
  });

  test("the take-off point remains", async () => {
    expect((await resumeFlight(MS_PER_MINUTE, CRUISE)).flight.takeoffPoint).toEqual(FIELD_POSITION);
  });

  test("the flight is unconfirmed without a fix", async () => {
    expect(await resumeFlight(MS_PER_MINUTE, NO_FIX_FIELDS)).toMatchObject({
      flightPhase: "airborne",
      isTimerRunning: false,
    });
  });

  test("fixes on the ground end the flight at its last observation", async () => {
    expect((await resumeFlight(10 * MS_PER_MINUTE, PARKED, 31_000)).lastLanding).toMatchObject({
      durationMs: expect.closeTo(60_500, -3),
      isLandingObserved: false,
    });
  });

  test("fixes on the ground at a higher field end the flight within 31 s", async () => {
    expect((await resumeFlight(10 * MS_PER_MINUTE, HIGHER_FIELD, 31_000)).flightPhase).toBe(
      "parked"
    );
  });

  test("fixes on the ground raise no altitude alert while the landing is unconfirmed", async () => {
    expect((await resumeFlight(MS_PER_MINUTE, PARKED, 10_000)).altitudeBugState).not.toBe("low");
  });

  test("a gap of over 30 minutes ends the flight at its last observation", async () => {
    expect((await resumeFlight(31 * MS_PER_MINUTE, CRUISE)).lastLanding).toMatchObject({
      durationMs: expect.closeTo(60_500, -3),
      isLandingObserved: false,
    });
  });

  test("a gap of a day clears the flight time and disarms the bug", async () => {
    expect(await resumeFlight(24 * 60 * MS_PER_MINUTE, PARKED, 0)).toMatchObject({
      flightPhase: "parked",
      flightTimeS: null,
      altitudeBugState: "approaching",
    });
  });
});

test("a negative gap across a restart counts as zero", async () => {
  const app = await launchWithArmedBug();
  stepWallClock(-90_000);
  const restartedApp = await app.restart(5000, { flight: CRUISE });
  await restartedApp.fly(CRUISE, 1000);
  expect(restartedApp.getFlightState().flightTimeS).toBe(61);
});

test.each([-90_000, 3_600_000])(
  "a clock step of %d ms shortly before a restart leaves the time unchanged",
  async (stepMs) => {
    const app = await launchAndTakeOff(70);
    stepWallClock(stepMs);
    await app.fly(CRUISE, 1000);
    const restartedApp = await app.restart(5000, { flight: CRUISE });
    expect(restartedApp.getFlightState().flightTimeS).toBe(76);
  }
);

test("a backward clock step in the background loses no monotonic time", async () => {
  const app = await launchWithArmedBug();
  await app.visitBackground(20_000, -90_000);
  expect(app.getFlightState().flightTimeS).toBe(80);
});

test("locking the device during the rollout counts as an observed landing", async () => {
  const app = await launchAndTakeOff(60);
  await app.fly(PARKED, 10_000);
  await app.visitBackground(0, 120 * MS_PER_MINUTE);
  expect(app.getFlightState()).toMatchObject({
    flightTimeS: 60,
    lastLanding: { isLandingObserved: true },
  });
});

test("a stop in the background, 40 s after parking at a higher field, keeps the landing", async () => {
  const app = await launchAndTakeOff(60);
  await app.fly(HIGHER_FIELD, 40_000);
  app.lifecycle.setState("background");
  const restartedApp = await app.restart(120 * MS_PER_MINUTE);
  expect(restartedApp.getFlightState()).toMatchObject({
    flightTimeS: 60,
    lastLanding: { isLandingObserved: true },
  });
});

test("20 minutes in the background after the rollout are not added to the next flight", async () => {
  const app = await launchAndTakeOff(60);
  await app.fly(PARKED, 10_000);
  await app.visitBackground(0, 20 * MS_PER_MINUTE);
  await app.fly(CRUISE, 15_500);
  expect(app.getFlightState().flightTimeS).toBe(10);
});

test("a stop in the background loses no time to a backward clock step", async () => {
  const app = await launchAndTakeOff(80);
  app.lifecycle.setState("background");
  await jest.advanceTimersByTimeAsync(0);
  stepWallClock(-90_000);
  const restartedApp = await app.restart(5000, { flight: CRUISE });
  expect(restartedApp.getFlightState().flightTimeS).toBe(80);
});

test("a taxi-back continues its flight across a restart", async () => {
  const app = await launchAndTakeOff(60);
  const { id } = app.getFlightState().flight;
  await app.fly(PARKED, 31_000);
  const restartedApp = await app.restart(10_000);
  await restartedApp.fly(CRUISE, 6000);
  expect(restartedApp.getFlightState().flight.id).toBe(id);
});

describe("the demo", () => {
  test("has its own flight time", async () => {
    const app = await launchAndTakeOff(60);
    await app.setDemoMode(true);
    await app.fly(CRUISE, 7500);
    expect(app.getFlightState().flightTimeS).toBe(2);
  });

  test("does not interrupt the real flight's time", async () => {
    const app = await launchAndTakeOff(60);
    await app.setDemoMode(true);
    await app.fly(CRUISE, 20_000);
    await app.setDemoMode(false);
    expect(app.getFlightState()).toMatchObject({ flightTimeS: 80, isTimerRunning: true });
  });

  test("leaves the real altitude alert armed", async () => {
    const app = await launchWithArmedBug();
    await app.setDemoMode(true);
    await app.fly(LOW_CRUISE, 5000);
    await app.setDemoMode(false);
    expect(app.getFlightState().altitudeBugState).toBe("low");
  });

  test("sets no extreme of the real flight", async () => {
    const app = await launchAndTakeOff(5);
    await app.setDemoMode(true);
    await app.fly(CRUISE, 15_000);
    await app.setDemoMode(false);
    expect(app.getFlightState().flight.maxAltitudeFt).toBe(CRUISE.altitudeFt);
  });

  test("continues its loop after the background", async () => {
    const app = await launchAndTakeOff(0);
    await app.setDemoMode(true);
    await app.fly(CRUISE, 9900);
    await app.visitBackground(3000);
    expect(app.stores.flightTelemetry.getState().readings.rollDeg).toBeCloseTo(25);
  });

  test("starts its loop again when it is turned on again", async () => {
    const app = await launchAndTakeOff(0);
    await app.setDemoMode(true);
    await app.fly(CRUISE, 9900);
    await app.setDemoMode(false);
    await app.updateSettings({ demoMode: true });
    expect(app.stores.flightTelemetry.getState().readings.rollDeg).toBe(0);
  });
});
