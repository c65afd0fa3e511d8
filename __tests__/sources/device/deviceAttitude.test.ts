import { subscribeToSimulatedDevice } from "@/__tests__/support/subscribeToSimulatedDevice";
import { ORIENTATIONS } from "@/dev/sensors/fakeOrientationModule";
import { createTurnProfile, getParkedCondition } from "@/dev/sensors/flightProfiles";

function findPeakError(samples, field, expected) {
  return Math.max(...samples.map((sample) => Math.abs(sample[field] - expected)));
}

function getAttitudeErrorDeg({ samples }, expected) {
  const { rollDeg, pitchDeg } = samples.at(-1);
  return Math.hypot(rollDeg - expected.rollDeg, pitchDeg - expected.pitchDeg);
}

function levelDevice({ flightSource }) {
  flightSource.setMountOffset(flightSource.measureMountOffset("airborne").offset);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(["ios", "android"])("on %s", (platform) => {
  test("holds a coordinated 30° turn for 60 s, with the ball centred at 1.155 g", async () => {
    const device = await subscribeToSimulatedDevice({ platform, profile: createTurnProfile(30) });
    device.advanceFlight(15);
    const turnStartIndex = device.samples.length;

    device.advanceFlight(60);

    const turnSamples = device.samples.slice(turnStartIndex);
    expect(findPeakError(turnSamples, "rollDeg", 30)).toBeLessThan(3);
    expect(findPeakError(turnSamples, "slipG", 0)).toBeLessThan(0.01);
    expect(findPeakError(turnSamples, "loadFactorG", 1.155)).toBeLessThan(0.01);
    expect(turnSamples.at(-1).attitudeStatus).toBe("aided");
  });

  test.each([0, 90, 180, -90])(
    "reads a 20° left bank at screen rotation %d°",
    async (screenRotationDeg) => {
      const profile = createTurnProfile(-20);
      const device = await subscribeToSimulatedDevice({ platform, screenRotationDeg, profile });

      device.advanceFlight(20);

      expect(getAttitudeErrorDeg(device, { rollDeg: -20, pitchDeg: 0 })).toBeLessThan(0.5);
    }
  );

  test("follows a hand-held device with no GPS", async () => {
    const getHandHeldCondition = (timeS) => {
      const wave = Math.sin((Math.max(timeS - 5, 0) * Math.PI) / 2);
      return { speedKt: 0, rollDeg: 40 * wave, pitchDeg: 15 * wave };
    };
    const device = await subscribeToSimulatedDevice({
      platform,
      profile: getHandHeldCondition,
      hasGpsFix: false,
    });

    device.advanceFlight(10);

    expect(getAttitudeErrorDeg(device, { rollDeg: 40, pitchDeg: 15 })).toBeLessThan(2);
  });
});

describe.each([
  ["reclined 30°", { pitchDeg: -30, rollDeg: 0 }],
  ["flat and leaning 3° sideways", { pitchDeg: -90, rollDeg: 3 }],
])("a device that is %s", (_description, mountPose) => {
  test("measures its pose as the mount offset", async () => {
    const device = await subscribeToSimulatedDevice({ mountPose });

    device.advanceFlight(8);

    expect(device.flightSource.measureMountOffset("airborne").offset).toEqual({
      pitchDeg: expect.closeTo(mountPose.pitchDeg, 1),
      rollDeg: expect.closeTo(mountPose.rollDeg, 1),
    });
  });

  test("reads level on the first sample after levelling", async () => {
    const device = await subscribeToSimulatedDevice({ mountPose });
    device.advanceFlight(8);

    levelDevice(device);
    device.emitFrame();

    expect(device.samples.at(-1)).toMatchObject({
      pitchDeg: expect.closeTo(0, 1),
      rollDeg: expect.closeTo(0, 1),
      slipG: expect.closeTo(0),
      loadFactorG: expect.closeTo(1),
    });
  });

  test("reads a 30° bank with no pitch after levelling", async () => {
    const device = await subscribeToSimulatedDevice({ mountPose, profile: createTurnProfile(30) });
    device.advanceFlight(8);

    levelDevice(device);
    device.advanceFlight(20);

    expect(getAttitudeErrorDeg(device, { rollDeg: 30, pitchDeg: 0 })).toBeLessThan(1);
  });
});

test("refuses to level in a turn with no GPS", async () => {
  const profile = createTurnProfile(15);
  const device = await subscribeToSimulatedDevice({ hasGpsFix: false, profile });

  device.advanceFlight(20);

  expect(device.flightSource.measureMountOffset("parked")).toEqual({ status: "moving" });
});

describe("with a wrong report of the iOS screen orientation", () => {
  test("a parked iPad in a portrait window reads level", async () => {
    const device = await subscribeToSimulatedDevice({
      screenRotationDeg: 0,
      profile: getParkedCondition,
    });

    device.orientationModule.setOrientation(ORIENTATIONS.LANDSCAPE_LEFT);
    device.advanceFlight(3);

    expect(getAttitudeErrorDeg(device, { rollDeg: 0, pitchDeg: 0 })).toBeLessThan(1);
  });

  test("a flat iPhone in straight flight is flagged", async () => {
    const mountPose = { pitchDeg: -90, rollDeg: 0 };
    const device = await subscribeToSimulatedDevice({ mountPose, profile: createTurnProfile(0) });
    device.flightSource.setMountOffset(mountPose);

    device.orientationModule.setOrientation(ORIENTATIONS.LANDSCAPE_LEFT);
    device.advanceFlight(5);

    expect(device.samples.at(-1).mountFault).toBe("mayBeReversed");
  });

  test("a flat iPhone reads a right turn as a right bank", async () => {
    const mountPose = { pitchDeg: -90, rollDeg: 0 };
    const device = await subscribeToSimulatedDevice({ mountPose, profile: createTurnProfile(20) });
    device.flightSource.setMountOffset(mountPose);

    device.orientationModule.setOrientation(ORIENTATIONS.LANDSCAPE_LEFT);
    device.advanceFlight(40);

    expect(getAttitudeErrorDeg(device, { rollDeg: 20, pitchDeg: 0 })).toBeLessThan(3);
  });
});

test("CHECK LEVEL stays after the sensors restart, as they do after the background", async () => {
  const device = await subscribeToSimulatedDevice({ profile: createTurnProfile(0) });
  device.flightSource.setMountOffset({ pitchDeg: 11, rollDeg: 0 });
  device.advanceFlight(30);
  device.unsubscribe();
  const onSample = jest.fn();

  device.flightSource.subscribe({ onSample, onLocationAccess: jest.fn() });
  device.emitFrame();

  expect(onSample.mock.lastCall[0].mountFault).toBe("checkLevel");
});

test("a flat Android device, which reports its rotation, has no flag in straight flight", async () => {
  const mountPose = { pitchDeg: -90, rollDeg: 0 };
  const profile = createTurnProfile(0);
  const device = await subscribeToSimulatedDevice({ platform: "android", mountPose, profile });
  device.flightSource.setMountOffset(mountPose);

  device.advanceFlight(5);

  expect(device.samples.at(-1).mountFault).toBeNull();
});

test("ATT FAIL for a reversed gyro axis stays after the sensors restart", async () => {
  const device = await subscribeToSimulatedDevice({ profile: createTurnProfile(30) });
  const { emitPayload } = device.motionModule;
  device.motionModule.emitPayload = ({ rotationRate, ...payload }) =>
    emitPayload({ ...payload, rotationRate: { ...rotationRate, alpha: -rotationRate.alpha } });
  device.advanceFlight(30);
  device.unsubscribe();
  const onSample = jest.fn();

  device.flightSource.subscribe({ onSample, onLocationAccess: jest.fn() });
  device.advanceFlight(0.5);

  expect(onSample.mock.lastCall[0].attitudeStatus).toBe("failed");
});
