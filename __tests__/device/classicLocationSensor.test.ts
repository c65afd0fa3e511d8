import { setImmediate as flushPromises } from "node:timers/promises";
import { createFix, FIX_EPOCH_MS } from "@/__tests__/support/sensorFixtures";
import { createClassicLocationSensor } from "@/device/classicLocationSensor";
import { convertClassicLocationPayload } from "@/device/locationPayload";

function createLocation(overrides = {}) {
  const coords = {
    latitude: 43.984,
    longitude: -88.557,
    accuracy: 5,
    altitude: 497,
    altitudeAccuracy: 8,
    speed: 46.3,
    heading: 70,
  };
  return { timestamp: FIX_EPOCH_MS, coords: { ...coords, ...overrides } };
}

function createAndroidSensor(moduleOverrides = {}) {
  const subscription = { remove: jest.fn() };
  const locationModule = {
    Accuracy: { BestForNavigation: 6 },
    hasServicesEnabledAsync: jest.fn().mockResolvedValue(true),
    watchPositionAsync: jest.fn().mockResolvedValue(subscription),
    ...moduleOverrides,
  };
  const sensor = createClassicLocationSensor("android", locationModule);
  return {
    sensor,
    locationModule,
    subscription,
    listener: { onFix: jest.fn(), onError: jest.fn() },
  };
}

describe("an Android payload", () => {
  test("has its altitude above the ellipsoid", () => {
    expect(convertClassicLocationPayload(createLocation(), "android")).toEqual(
      createFix({ seaLevelAltitudeM: null })
    );
  });

  test.each([
    ["an accuracy of 0 is unknown", { accuracy: 0 }, { horizontalAccuracyM: null }],
    ["an altitude of 0 is unknown", { altitude: 0 }, { ellipsoidAltitudeM: null }],
    ["a vertical accuracy of 0 is unknown", { altitudeAccuracy: 0 }, { verticalAccuracyM: null }],
    ["a speed of 0 is a standstill in a satellite fix", { speed: 0 }, { speedMps: 0 }],
    ["a speed of 0 is unknown at 30 m accuracy", { speed: 0, accuracy: 30 }, { speedMps: null }],
    ["a speed of 0 is unknown without an altitude", { speed: 0, altitude: 0 }, { speedMps: null }],
    ["a track of 0 is unknown at rest", { speed: 0, heading: 0 }, { trueTrackDeg: null }],
    ["a track of 0 is north in motion", { heading: 0 }, { trueTrackDeg: 0 }],
  ])("%s", (_description, overrides, expected) => {
    expect(convertClassicLocationPayload(createLocation(overrides), "android")).toMatchObject(
      expected
    );
  });

  test("is dropped when a value is NaN", () => {
    expect(
      convertClassicLocationPayload(createLocation({ speed: Number.NaN }), "android")
    ).toBeNull();
  });
});

describe("an iOS payload", () => {
  test("has its altitude above sea level", () => {
    expect(convertClassicLocationPayload(createLocation({ altitude: 533 }), "ios")).toEqual(
      createFix({ ellipsoidAltitudeM: null })
    );
  });

  test.each([
    ["speed", "speedMps"],
    ["heading", "trueTrackDeg"],
    ["accuracy", "horizontalAccuracyM"],
    ["altitudeAccuracy", "seaLevelAltitudeM"],
  ])("with %s -1 has no %s", (payloadField, fixField) => {
    const fix = convertClassicLocationPayload(createLocation({ [payloadField]: -1 }), "ios");

    expect(fix[fixField]).toBeNull();
  });
});

test.each([
  ["granted", { status: "granted", android: { accuracy: "fine" } }],
  ["approximate", { status: "granted", android: { accuracy: "coarse" } }],
  ["approximate", { status: "granted", ios: { accuracy: "reduced" } }],
  ["denied", { status: "denied", android: { accuracy: "none" } }],
  ["undetermined", { status: "undetermined", android: { accuracy: "none" } }],
])("reports access %s for the permission %j", async (expectedAccess, permission) => {
  const { sensor } = createAndroidSensor({
    getForegroundPermissionsAsync: jest.fn().mockResolvedValue(permission),
  });

  expect(await sensor.getAccess()).toBe(expectedAccess);
});

test("reports that services are off", async () => {
  const { sensor } = createAndroidSensor({
    hasServicesEnabledAsync: jest.fn().mockResolvedValue(false),
  });

  expect(await sensor.getAccess()).toBe("servicesOff");
});

test("reports an error when the watch does not start", async () => {
  const { sensor, listener } = createAndroidSensor({
    watchPositionAsync: jest.fn().mockRejectedValue(new Error("watchPositionAsync failed")),
  });

  sensor.startWatch(listener);
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test("removes a watch that is stopped before it has started", async () => {
  const { sensor, listener, subscription } = createAndroidSensor();

  sensor.startWatch(listener)();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("delivers fixes only until the watch is stopped", () => {
  const { sensor, listener, locationModule } = createAndroidSensor();
  const stopWatch = sensor.startWatch(listener);
  const [[, emitLocation]] = locationModule.watchPositionAsync.mock.calls;

  emitLocation(createLocation());
  stopWatch();
  emitLocation(createLocation());

  expect(listener.onFix).toHaveBeenCalledTimes(1);
});
