import { createUprightPayload } from "@/__tests__/support/sensorFixtures";
import { subscribeToSimulatedDevice } from "@/__tests__/support/subscribeToSimulatedDevice";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("emits one sample for each motion reading and each new fix", async () => {
  const { advanceFlight, samples } = await subscribeToSimulatedDevice();

  advanceFlight(3);

  expect(samples).toHaveLength(3 * 60 + 2);
});

test("repeats the last fix with its own time between fixes", async () => {
  const { advanceFlight, samples } = await subscribeToSimulatedDevice();

  advanceFlight(2.5);

  const { time, motionTimeMs, fixTimeMs, groundSpeedKt } = samples.at(-1);
  expect(groundSpeedKt).toBeCloseTo(90);
  expect(motionTimeMs).toBe(time);
  expect(time - fixTimeMs).toBeCloseTo(500, -1);
});

test("has no GPS values before the first fix", async () => {
  const { advanceFlight, samples } = await subscribeToSimulatedDevice({ hasGpsFix: false });

  advanceFlight(3);

  expect(samples.at(-1)).toMatchObject({ fixTimeMs: null, groundSpeedKt: null, altitudeFt: null });
});

test("reports GPS values and no motion time without a motion sensor", async () => {
  const { advanceFlight, samples } = await subscribeToSimulatedDevice({ hasMotionSensor: false });

  advanceFlight(3);

  expect(samples.at(-1)).toMatchObject({
    motionTimeMs: null,
    groundSpeedKt: expect.closeTo(90),
  });
});

test("continues normally after a motion reading with NaN", async () => {
  const { advanceFlight, motionModule, samples } = await subscribeToSimulatedDevice();
  advanceFlight(5);
  const payload = createUprightPayload();
  payload.rotationRate.alpha = Number.NaN;

  motionModule.emitPayload(payload);
  advanceFlight(1);

  expect(samples.at(-1)).toMatchObject({
    rollDeg: expect.closeTo(0),
    pitchDeg: expect.closeTo(0),
    loadFactorG: expect.closeTo(1),
  });
});

test("starts GPS when the permission prompt is accepted", async () => {
  const device = await subscribeToSimulatedDevice({ locationAccess: "undetermined" });

  await device.flightSource.requestLocationPermission();
  device.advanceFlight(2);

  expect(device.accesses).toEqual(["undetermined", "granted"]);
  expect(device.samples.at(-1).groundSpeedKt).toBeCloseTo(90);
});

test("resolves when the permission prompt rejects", async () => {
  const { flightSource, locationModule } = await subscribeToSimulatedDevice();
  jest
    .spyOn(locationModule.Location, "requestForegroundPermissions")
    .mockRejectedValue(new Error("requestForegroundPermissions failed"));

  await expect(flightSource.requestLocationPermission()).resolves.toBeUndefined();
});

test("checks access again when the app becomes active", async () => {
  const device = await subscribeToSimulatedDevice({ locationAccess: "approximate" });

  device.locationModule.setAccess("granted");
  await device.emitLifecycleState("active");

  expect(device.accesses).toEqual(["approximate", "granted"]);
});

test("discards the last fix when permission is revoked", async () => {
  const device = await subscribeToSimulatedDevice();
  device.advanceFlight(3);

  device.locationModule.setAccess("denied");
  await device.emitLifecycleState("active");
  device.advanceFlight(1);

  expect(device.samples.at(-1)).toMatchObject({ fixTimeMs: null, groundSpeedKt: null });
});

test("leaves no sensor or timer running after unsubscribing", async () => {
  const device = await subscribeToSimulatedDevice();

  device.unsubscribe();
  await device.emitLifecycleState("active");

  expect(device.motionModule.getListenerCount()).toBe(0);
  expect(device.locationModule.getWatchCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("starts a new subscription with no earlier attitude or fix", async () => {
  const { advanceFlight, emitFrame, flightSource, unsubscribe } =
    await subscribeToSimulatedDevice();
  advanceFlight(20);
  unsubscribe();
  const onSample = jest.fn();

  flightSource.subscribe({ onSample, onLocationAccess: jest.fn() });
  emitFrame();

  expect(onSample).toHaveBeenCalledWith(
    expect.objectContaining({ attitudeStatus: "aligning", fixTimeMs: null })
  );
});

test("cannot measure the mount offset without a subscription", async () => {
  const { advanceFlight, flightSource, unsubscribe } = await subscribeToSimulatedDevice();
  advanceFlight(5);

  unsubscribe();

  expect(flightSource.measureMountOffset("parked")).toEqual({ status: "noMotionData" });
});
