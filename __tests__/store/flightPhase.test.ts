import {
  CRUISE,
  FIELD_POSITION,
  launchAndTakeOff,
  launchFlight,
  PARKED,
  stepWallClock,
  TAKEOFF_ROLL,
} from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

beforeEach(() => {
  jest.useFakeTimers();
});

describe("on the ground", () => {
  test.each([
    [2.9, 60_000, "parked"],
    [5, 2900, "parked"],
    [5, 3000, "taxiing"],
    [30, 60_000, "taxiing"],
    [30.1, 4900, "taxiing"],
    [30.1, 5000, "airborne"],
  ])("%d kt for %d ms is %s", async (groundSpeedKt, durationMs, expectedPhase) => {
    const flight = { ...PARKED, groundSpeedKt };
    const app = await launchFlight({ flight });
    await app.fly(flight, durationMs);
    expect(app.getFlightState().flightPhase).toBe(expectedPhase);
  });

  test("the take-off delay restarts when the speed drops", async () => {
    const app = await launchFlight();
    await app.fly(TAKEOFF_ROLL, 3000);
    await app.fly({ ...PARKED, groundSpeedKt: 20 }, 1000);
    await app.fly(TAKEOFF_ROLL, 3000);
    expect(app.getFlightState().flightPhase).toBe("taxiing");
  });

  test("an inaccurate fix starts no flight", async () => {
    const app = await launchFlight();
    await app.fly({ ...CRUISE, gpsAccuracyM: 80 }, 10_000);
    expect(app.getFlightState().flightPhase).toBe("parked");
  });

  test("there is no flight time before the first take-off", async () => {
    expect((await launchFlight()).getFlightState().flightTimeS).toBeNull();
  });

  test.each([
    ["a good fix at 0 kt", PARKED, true],
    ["a good fix at 21 kt", { groundSpeedKt: 21 }, false],
    ["no fix", NO_FIX_FIELDS, false],
  ])("isKnownOnGround with %s", async (_description, flight, expectedValue) => {
    const app = await launchFlight({ flight });
    expect(app.getFlightState().isKnownOnGround).toBe(expectedValue);
  });

  test("the altitude alert does not arm", async () => {
    const app = await launchFlight({ settings: { altitudeBugFt: PARKED.altitudeFt } });
    await app.fly({ ...PARKED, altitudeFt: PARKED.altitudeFt - 300 }, 5000);
    expect(app.getFlightState().altitudeBugState).toBe("approaching");
  });
});

describe("a take-off", () => {
  test("records the end of the ground roll as its point", async () => {
    const { flight } = (await launchAndTakeOff()).getFlightState();
    expect(flight).toMatchObject({ isTakeoffObserved: true, takeoffPoint: FIELD_POSITION });
  });

  test.each([
    ["at flying speed", CRUISE],
    ["slow in a headwind", { ...CRUISE, groundSpeedKt: 25 }],
  ])("is not observed when the first fix is %s", async (_description, flight) => {
    const app = await launchFlight({ flight });
    await app.fly(flight, 5000);
    await app.fly(CRUISE, 6000);
    expect(app.getFlightState().flight).toMatchObject({
      isTakeoffObserved: false,
      takeoffPoint: null,
    });
  });

  test("is not observed when the climb starts below 30 kt in a headwind", async () => {
    const app = await launchFlight();
    await app.fly({ ...CRUISE, groundSpeedKt: 22, verticalSpeedFpm: 500 }, 120_000);
    await app.fly(CRUISE, 6000);
    expect(app.getFlightState().flight.takeoffPoint).toBeNull();
  });

  test("is not observed when it occurs during a GPS outage", async () => {
    const app = await launchFlight();
    await app.fly(NO_FIX_FIELDS, 60_000);
    await app.fly(CRUISE, 6000);
    expect(app.getFlightState().flight.takeoffPoint).toBeNull();
  });

  test("assigns the flight to the aircraft that is active then", async () => {
    const app = await launchAndTakeOff();
    await app.updateSettings({ activeProfileId: null });
    await app.fly(CRUISE, 1000);
    expect(app.getFlightState().flight.profileId).toBe("kitfox");
  });
});

describe("in flight", () => {
  test("the time advances without GPS", async () => {
    const app = await launchAndTakeOff(60);
    await app.fly(NO_FIX_FIELDS, 120_000);
    expect(app.getFlightState()).toMatchObject({ flightTimeS: 180, isTimerRunning: true });
  });

  test.each([-90_000, 3_600_000])(
    "a step of the system clock by %d ms leaves the time unchanged",
    async (stepMs) => {
      const app = await launchAndTakeOff(60);
      stepWallClock(stepMs);
      await app.fly(CRUISE, 10_000);
      expect(app.getFlightState().flightTimeS).toBe(70);
    }
  );

  test("valid readings set the extremes", async () => {
    const app = await launchAndTakeOff(5);
    await app.fly({ altitudeFt: 4200, groundSpeedKt: 118, loadFactorG: 2.1 }, 1000);
    await app.fly({ ...CRUISE, loadFactorG: 0.4 }, 1000);
    expect(app.getFlightState().flight).toMatchObject({
      maxAltitudeFt: 4200,
      maxGroundSpeedKt: 118,
      minLoadFactorG: 0.4,
      maxLoadFactorG: 2.1,
    });
  });

  test.each([
    ["an inaccurate fix", { gpsAccuracyM: 80, groundSpeedKt: 250, altitudeFt: 9000 }],
    ["an inaccurate altitude", { verticalAccuracyM: 80, altitudeFt: 9000 }],
    ["a failed attitude", { attitudeStatus: "failed", loadFactorG: 4 }],
    ["a moving mount", { mountFault: "mountMoving", loadFactorG: 4 }],
  ])("%s sets no extreme", async (_description, fields) => {
    const app = await launchAndTakeOff(5);
    await app.fly({ ...CRUISE, ...fields }, 2000);
    await app.fly(CRUISE, 2000);
    expect(app.getFlightState().flight).toMatchObject({
      maxAltitudeFt: CRUISE.altitudeFt,
      maxGroundSpeedKt: CRUISE.groundSpeedKt,
      maxLoadFactorG: 1,
    });
  });
});
