import { GRAVITY } from "@/__tests__/support/sensorFixtures";
import { createScreenRotationTracker } from "@/device/iosScreenRotation";
import { convertToRadians } from "@/utils/angles";

const FLAT = { raiseDeg: 0 };

/**
 * `holdPose` returns the last rotation. At `angleDeg` the screen content of that rotation is
 * upright.
 */
function createDevice(reportedDeg) {
  const tracker = createScreenRotationTracker();
  tracker.setReportedRotation(reportedDeg);
  let timestamp = 100;

  function holdPose({ angleDeg = 0, raiseDeg = 90 }, durationS, movement = "slow") {
    const upMps2 = GRAVITY * Math.sin(convertToRadians(raiseDeg));
    const x = -upMps2 * Math.sin(convertToRadians(angleDeg));
    const y = -upMps2 * Math.cos(convertToRadians(angleDeg));
    const endS = timestamp + durationS;
    let rotationDeg: number | null;
    do {
      timestamp += 0.02;
      rotationDeg = tracker.resolveRotation(
        { acceleration: { x: 0, y: 0, timestamp }, accelerationIncludingGravity: { x, y } },
        movement
      );
    } while (timestamp < endS);
    return rotationDeg;
  }

  return { tracker, holdPose };
}

test.each([90, -90, null])(
  "resolves the report %p to the upright landscape at once",
  (reportedDeg) => {
    expect(createDevice(reportedDeg).holdPose({ angleDeg: 90 }, 0)).toBe(90);
  }
);

test.each([
  ["is raised only 24°", { angleDeg: 90, raiseDeg: 24 }],
  ["leans between two rotations", { angleDeg: 45 }],
  ["reads NaN", { angleDeg: Number.NaN }],
])("keeps the report while the device %s", (_description, pose) => {
  expect(createDevice(-90).holdPose(pose, 5)).toBe(-90);
});

describe.each(["slow", "unknown"])("while the movement is %s", (movement) => {
  test.each([0, 90, 180, -90])("sustained gravity selects %d°", (angleDeg) => {
    expect(createDevice(-90).holdPose({ angleDeg }, 2, movement)).toBe(angleDeg);
  });

  test.each([
    ["portrait, leaning 35° the wrong way", { angleDeg: -35 }],
    ["raised 35° at the wrong edge", { angleDeg: -90, raiseDeg: 35 }],
  ])("one sample of a device that is %s does not latch", (_description, pose) => {
    const { holdPose } = createDevice(-90);
    holdPose(pose, 0, movement);

    expect(holdPose({ angleDeg: 90 }, 0, movement)).toBe(90);
  });
});

describe("with a confirmed rotation", () => {
  function createMountedDevice() {
    const device = createDevice(90);
    device.holdPose({ angleDeg: 90 }, 2);
    return device;
  }

  test("sustained gravity reverses it while the aircraft is slow", () => {
    expect(createMountedDevice().holdPose({ angleDeg: -90 }, 2)).toBe(-90);
  });

  test("a pose that lasts 1 s does not change it", () => {
    expect(createMountedDevice().holdPose({ angleDeg: -90 }, 1)).toBe(90);
  });

  test.each(["fast", "unknown"])("inverted flight keeps it when the movement is %s", (movement) => {
    expect(createMountedDevice().holdPose({ angleDeg: -90 }, 30, movement)).toBe(90);
  });

  test("knife-edge flight keeps it", () => {
    expect(createMountedDevice().holdPose({ angleDeg: 0 }, 30, "fast")).toBe(90);
  });

  test("a yoke that taxied at its stop returns to it on the takeoff run", () => {
    const { holdPose } = createMountedDevice();
    holdPose({ angleDeg: 180 }, 60);

    expect(holdPose({ angleDeg: 90 }, 2, "fast")).toBe(90);
  });

  test("a new report replaces it in flight", () => {
    const { tracker, holdPose } = createMountedDevice();

    tracker.setReportedRotation(-90);

    expect(holdPose({ angleDeg: -90 }, 0, "fast")).toBe(-90);
  });
});

test.each([0, 90])("after a launch in flight, the first sustained pose selects %d°", (angleDeg) => {
  expect(createDevice(-90).holdPose({ angleDeg }, 2, "fast")).toBe(angleDeg);
});

test("a bank of 45° does not change the screen rotation of a flat device", () => {
  const { holdPose } = createDevice(90);
  holdPose(FLAT, 10);

  expect(holdPose({ angleDeg: 0, raiseDeg: 45 }, 30, "fast")).toBe(90);
});
