import { createUprightPayload, GRAVITY, matchVector } from "@/__tests__/support/sensorFixtures";
import { convertMotionPayload } from "@/device/motionPayload";

const RAD_PER_DEG = Math.PI / 180;

function createVector(x, y, z) {
  return { x, y, z, timestamp: 100 };
}

test.each([
  ["ios", createVector(-4.9, -2.83, 0), createVector(0, -11.32, 0)],
  ["android", createVector(4.9, 2.83, 0), createVector(9.81, -5.66, 0)],
])(
  "recovers the specific force of a coordinated 30° turn on %s",
  (platform, linear, withGravity) => {
    const payload = {
      ...createUprightPayload(),
      acceleration: linear,
      accelerationIncludingGravity: withGravity,
    };

    const reading = convertMotionPayload(payload, platform, 0);

    expect(reading.specificForceMps2).toEqual(matchVector([0, 0, -11.32], 1));
  }
);

test.each([
  ["ios", "alpha", "z", [-1, 0, 0]],
  ["ios", "beta", "y", [0, 0, -1]],
  ["ios", "gamma", "x", [0, 1, 0]],
  ["android", "alpha", "x", [0, 1, 0]],
  ["android", "beta", "y", [0, 0, -1]],
  ["android", "gamma", "z", [-1, 0, 0]],
])("reads the %s rate %s as °/s about device %s", (platform, field, _deviceAxis, screenAxis) => {
  const payload = createUprightPayload();
  payload.rotationRate[field] = 1;

  const reading = convertMotionPayload(payload, platform, 0);

  const expected = screenAxis.map((component) => component * RAD_PER_DEG);
  expect(reading.angularRateRadPerS).toEqual(matchVector(expected));
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test.each([
    { rotationDeg: 0, right: 1, up: 2 },
    { rotationDeg: 90, right: -2, up: 1 },
    { rotationDeg: 180, right: -1, up: -2 },
    { rotationDeg: -90, right: 2, up: -1 },
  ])(
    "maps device (1, 2) to right $right, up $up at $rotationDeg°",
    ({ rotationDeg, right, up }) => {
      const payload = createUprightPayload();
      payload.accelerationIncludingGravity = createVector(-1, -2, -3);

      const reading = convertMotionPayload(payload, platform, rotationDeg);

      expect(reading.specificForceMps2).toEqual(matchVector([-3, right, -up]));
    }
  );

  test("reads 1 g upward at rest", () => {
    const reading = convertMotionPayload(createUprightPayload(), platform, 0);

    expect(reading.specificForceMps2).toEqual(matchVector([0, 0, -GRAVITY]));
  });

  test.each([
    ["accelerationIncludingGravity", "x", Number.NaN],
    ["accelerationIncludingGravity", "z", Number.POSITIVE_INFINITY],
    ["accelerationIncludingGravity", "timestamp", Number.NaN],
    ["rotationRate", "alpha", Number.NEGATIVE_INFINITY],
    ["rotationRate", "beta", Number.NaN],
    ["rotationRate", "timestamp", Number.NaN],
    ["rotationRate", "timestamp", Number.POSITIVE_INFINITY],
  ])("drops a payload whose %s.%s is %d", (vectorName, field, value) => {
    const payload = createUprightPayload();
    payload[vectorName][field] = value;

    expect(convertMotionPayload(payload, platform, 0)).toBeNull();
  });
});

describe("with Android's separate sensors", () => {
  const ACCELERATION_NAMES = ["acceleration", "accelerationIncludingGravity"];

  test.each([...ACCELERATION_NAMES, "rotationRate"])("drops an early event without %s", (name) => {
    const payload = { ...createUprightPayload(), [name]: undefined };

    expect(convertMotionPayload(payload, "android", 0)).toBeNull();
  });

  test.each(ACCELERATION_NAMES)("drops a payload whose %s has stalled for 1 s", (name) => {
    const payload = createUprightPayload(100);
    payload[name].timestamp = 99;

    expect(convertMotionPayload(payload, "android", 0)).toBeNull();
  });

  test("drops a payload whose linear acceleration is NaN", () => {
    const payload = createUprightPayload();
    payload.acceleration.y = Number.NaN;

    expect(convertMotionPayload(payload, "android", 0)).toBeNull();
  });

  test("takes the time from the gyroscope", () => {
    const payload = createUprightPayload(100);
    payload.rotationRate.timestamp = 100.004;

    expect(convertMotionPayload(payload, "android", 0).timeS).toBe(100.004);
  });
});
