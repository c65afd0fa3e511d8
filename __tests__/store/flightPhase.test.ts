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

const HIGHER_FIELD = { ...PARKED, altitudeFt: 2000 };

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

describe("a landing", () => {
  test.each([
    [9.9, 30_500, "parked"],
    [9.9, 29_500, "airborne"],
    [10, 60_000, "airborne"],
  ])("at the field, %d kt for %d ms is %s", async (groundSpeedKt, durationMs, expectedPhase) => {
    const app = await launchAndTakeOff(5);
    await app.fly({ ...PARKED, groundSpeedKt }, durationMs);
    expect(app.getFlightState().flightPhase).toBe(expectedPhase);
  });

  const sampleSine = (timeMs, periodS) => Math.sin((2 * Math.PI * timeMs) / 1000 / periodS);

  test.each([
    ["a varying altitude", (timeMs) => ({ altitudeFt: 800 + 20 * sampleSine(timeMs, 40) })],
    ["a slow descent", (timeMs) => ({ altitudeFt: 900 - timeMs / 1000 })],
    ["a varying bank", (timeMs) => ({ rollDeg: 3 * sampleSine(timeMs, 7) })],
    ["a varying pitch", (timeMs) => ({ pitchDeg: 3 * sampleSine(timeMs, 9) })],
    ["a varying load factor", (timeMs) => ({ loadFactorG: 1 + 0.25 * sampleSine(timeMs, 3) })],
    ["an unreliable altitude", () => ({ verticalAccuracyM: 80 })],
    ["no motion data", () => ({ attitudeStatus: "failed" })],
  ])("is not detected at 2 kt in a headwind with %s", async (_description, getFields) => {
    const app = await launchAndTakeOff(5);
    await app.fly((timeMs) => ({ ...PARKED, groundSpeedKt: 2, ...getFields(timeMs) }), 120_000);
    expect(app.getFlightState().lastLanding).toBeNull();
  });

  test.each([
    ["at the top of the climb", CRUISE.altitudeFt],
    ["after a descent", 2000],
  ])("is not detected in 4 minutes of steady hovering %s", async (_description, altitudeFt) => {
    const app = await launchAndTakeOff(5);
    await app.fly({ groundSpeedKt: 0, altitudeFt }, 240_000);
    expect(app.getFlightState().lastLanding).toBeNull();
  });

  test("is not detected in 4 minutes of steady hovering after a launch in the air", async () => {
    const app = await launchFlight({ flight: CRUISE });
    await app.fly(CRUISE, 10_000);
    await app.fly({ ...CRUISE, groundSpeedKt: 0 }, 240_000);
    expect(app.getFlightState().lastLanding).toBeNull();
  });

  test.each([
    ["at a higher field", HIGHER_FIELD],
    ["without motion data", { ...PARKED, attitudeStatus: "failed" }],
    ["without a reliable altitude", { ...PARKED, verticalAccuracyM: 80 }],
  ])("%s is confirmed after 5 minutes, which are not flight time", async (_description, fields) => {
    const app = await launchAndTakeOff(60);
    await app.fly(fields, 301_000);
    expect(app.getFlightState()).toMatchObject({ flightPhase: "parked", flightTimeS: 60 });
  });

  test.each([
    ["the GPS altitude drifts by 40 ft", { altitudeFt: HIGHER_FIELD.altitudeFt + 40 }],
    ["the device leaves its mount", { mountFault: "mountMoving" }],
  ])("at a higher field keeps its time when %s after a minute", async (_description, fields) => {
    const app = await launchAndTakeOff(60);
    await app.fly(HIGHER_FIELD, 60_000);
    await app.fly({ ...HIGHER_FIELD, ...fields }, 241_000);
    expect(app.getFlightState()).toMatchObject({ flightPhase: "parked", flightTimeS: 60 });
  });

  test("holds the flight's time, without the 30 s of its detection", async () => {
    const app = await launchAndTakeOff(60);
    await app.fly(PARKED, 120_000);
    expect(app.getFlightState()).toMatchObject({ flightTimeS: 60, isTimerRunning: false });
  });

  test("ends the flight when GPS is lost for 3 minutes after the rollout", async () => {
    const app = await launchAndTakeOff(60);
    await app.fly(PARKED, 10_000);
    await app.fly(NO_FIX_FIELDS, 181_000);
    expect(app.getFlightState()).toMatchObject({ flightPhase: "parked", flightTimeS: 60 });
  });

  test("disarms the altitude alert", async () => {
    const app = await launchAndTakeOff(5, { settings: { altitudeBugFt: CRUISE.altitudeFt } });
    await app.fly(PARKED, 31_000);
    expect(app.getFlightState().altitudeBugState).toBe("approaching");
  });

  test("in a GPS outage ends the flight at the last fix", async () => {
    const app = await launchAndTakeOff(60);
    await app.fly(NO_FIX_FIELDS, 120_000);
    await app.fly(PARKED, 31_000);
    expect(app.getFlightState().lastLanding).toMatchObject({
      durationMs: expect.closeTo(60_400, -3),
      isLandingObserved: false,
    });
  });
});

describe("a take-off after a landing", () => {
  async function flySecondTakeoff(groundTimeMs, position = FIELD_POSITION) {
    const app = await launchAndTakeOff(60);
    const firstId = app.getFlightState().flight.id;
    await app.fly({ ...PARKED, ...position }, 30_000 + groundTimeMs);
    await app.fly(CRUISE, 5000);
    await app.fly(CRUISE, 500);
    return { app, firstId };
  }

  test("within 3 minutes continues the flight", async () => {
    const { app, firstId } = await flySecondTakeoff(174_000);
    expect(app.getFlightState()).toMatchObject({ flight: { id: firstId }, flightTimeS: 269 });
  });

  test("within 3 minutes at another field keeps the first take-off point", async () => {
    const { app } = await flySecondTakeoff(10_000, { latitudeDeg: 45, longitudeDeg: -89 });
    expect(app.getFlightState().flight.takeoffPoint).toEqual(FIELD_POSITION);
  });

  test("after 3 minutes starts a new flight from zero", async () => {
    const { app, firstId } = await flySecondTakeoff(176_000);
    expect(app.getFlightState().flight.id).not.toBe(firstId);
    expect(app.getFlightState().flightTimeS).toBe(0);
  });
});
