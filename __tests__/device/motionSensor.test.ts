import { createUprightPayload } from "@/__tests__/support/sensorFixtures";
import { createFakeMotionModule } from "@/dev/sensors/fakeMotionModule";
import { createFakeOrientationModule, ORIENTATIONS } from "@/dev/sensors/fakeOrientationModule";
import { createMotionSensor } from "@/device/motionSensor";

async function subscribeToSensor(platform, orientationName = "LANDSCAPE_RIGHT") {
  const motionModule = createFakeMotionModule();
  const orientationModule = createFakeOrientationModule(ORIENTATIONS[orientationName]);
  const sensor = createMotionSensor(platform, motionModule, orientationModule);
  const rotationsDeg: number[] = [];
  const startSubscription = () =>
    sensor.subscribe(
      (reading) => rotationsDeg.push(reading.screenRotationDeg),
      () => "slow"
    );
  const unsubscribe = startSubscription();
  await Promise.resolve();
  return { motionModule, orientationModule, rotationsDeg, startSubscription, unsubscribe };
}

test.each([
  ["ios", 1000 / 60],
  ["android", 10],
])("requests the update interval that gives 60 Hz on %s", async (platform, expectedMs) => {
  const { motionModule } = await subscribeToSensor(platform);

  expect(motionModule.getUpdateIntervalMs()).toBe(expectedMs);
});

test.each(["ios", "android"])("stops the %s sensor when unsubscribed", async (platform) => {
  const { motionModule, unsubscribe } = await subscribeToSensor(platform);

  unsubscribe();

  expect(motionModule.getListenerCount()).toBe(0);
});

test.each([0, 90, 180, -90])("takes rotation %d° from the Android payload", async (orientation) => {
  const { motionModule, rotationsDeg } = await subscribeToSensor("android", "LANDSCAPE_LEFT");

  motionModule.emitPayload({ ...createUprightPayload(), orientation });

  expect(rotationsDeg).toEqual([orientation]);
});

describe("on iOS", () => {
  test.each([
    ["PORTRAIT_UP", 0],
    ["LANDSCAPE_RIGHT", 90],
    ["PORTRAIT_DOWN", 180],
    ["LANDSCAPE_LEFT", -90],
  ])("maps screen orientation %s to %d°", async (orientationName, expectedDeg) => {
    const { motionModule, rotationsDeg } = await subscribeToSensor("ios", orientationName);

    motionModule.emitPayload(createUprightPayload());

    expect(rotationsDeg).toEqual([expectedDeg]);
  });

  test("follows a screen rotation", async () => {
    const { motionModule, orientationModule, rotationsDeg } = await subscribeToSensor("ios");

    orientationModule.setOrientation(ORIENTATIONS.LANDSCAPE_LEFT);
    motionModule.emitPayload(createUprightPayload());

    expect(rotationsDeg).toEqual([-90]);
  });

  test("keeps the previous rotation when the orientation becomes unknown", async () => {
    const { motionModule, orientationModule, rotationsDeg } = await subscribeToSensor("ios");

    orientationModule.setOrientation(ORIENTATIONS.UNKNOWN);
    motionModule.emitPayload(createUprightPayload());

    expect(rotationsDeg).toEqual([90]);
  });

  test("keeps the previous rotation for a new subscription", async () => {
    const sensor = await subscribeToSensor("ios");
    sensor.orientationModule.setOrientation(ORIENTATIONS.UNKNOWN);
    sensor.unsubscribe();

    sensor.startSubscription();
    await Promise.resolve();
    sensor.motionModule.emitPayload(createUprightPayload());

    expect(sensor.rotationsDeg).toEqual([90]);
  });

  test("keeps a correction by gravity when a new subscription repeats the report", async () => {
    const sensor = await subscribeToSensor("ios", "LANDSCAPE_LEFT");
    sensor.motionModule.emitPayload(createUprightPayload(100));
    sensor.motionModule.emitPayload(createUprightPayload(102));
    sensor.unsubscribe();

    sensor.startSubscription();
    await Promise.resolve();
    sensor.motionModule.emitPayload(createUprightPayload(200));

    expect(sensor.rotationsDeg).toEqual([-90, 0, 0]);
  });

  test("delivers nothing until the screen orientation is known", async () => {
    const { motionModule, rotationsDeg } = await subscribeToSensor("ios", "UNKNOWN");

    motionModule.emitPayload(createUprightPayload());

    expect(rotationsDeg).toEqual([]);
  });
});
