import {
  CRUISE,
  FIELD_POSITION,
  launchAndTakeOff,
  launchFlight,
  PARKED,
} from "@/__tests__/support/launchFlight";
import { NO_FIX_FIELDS } from "@/dev/scriptedFlightSource";

const HIGHER_FIELD = { ...PARKED, altitudeFt: 2000 };

beforeEach(() => {
  jest.useFakeTimers();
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
