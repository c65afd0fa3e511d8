import { assert, double, property, record } from "fast-check";
import { matchVector } from "@/__tests__/support/sensorFixtures";
import { rotateVector, rotateVectorInversely } from "@/domain/attitude/vectorMath";
import {
  calculateAxesChange,
  calculateDownVector,
  calculateMountOffset,
  createMountRotation,
} from "@/domain/mount/mountRotation";

const NO_MOUNT = createMountRotation({ pitchDeg: 0, rollDeg: 0 });
const PROPERTY_OPTIONS = { seed: 1 };
const arbitraryAngleDeg = double({ min: -180, max: 180, noNaN: true });
const arbitraryPose = record({ pitchDeg: arbitraryAngleDeg, rollDeg: arbitraryAngleDeg });

test.each([
  ["upright", [0, 0, 1], 0, 0],
  ["reclined 30°", [0.5, 0, 0.866], -30, 0],
  ["leaning 10° right", [0, 0.1736, 0.9848], 0, 10],
  ["flat", [1, 0, 0], -90, 0],
  ["flat and leaning 3° right", [0.9986, 0.0523, 0], -90, 3],
])("measures the offset of a device that is %s", (_pose, down, pitchDeg, rollDeg) => {
  expect(calculateMountOffset(down)).toEqual({
    pitchDeg: expect.closeTo(pitchDeg, 1),
    rollDeg: expect.closeTo(rollDeg, 1),
  });
});

test("shows no false pitch at 45° bank on a mount reclined 20°", () => {
  const mount = createMountRotation({ pitchDeg: -20, rollDeg: 0 });
  const screenDown = [0.2418, Math.SQRT1_2, 0.6645];

  expect(rotateVector(mount, screenDown)).toEqual(matchVector([0, Math.SQRT1_2, Math.SQRT1_2], 3));
});

test("points gravity aft and right when the nose is up and the right wing is down", () => {
  expect(calculateDownVector({ pitchDeg: 30, rollDeg: 30 })).toEqual(
    matchVector([-0.5, 0.433, 0.75], 3)
  );
});

test("levels any attitude, whatever the previous offset", () => {
  assert(
    property(arbitraryPose, arbitraryPose, (attitude, previousOffset) => {
      const previousMount = createMountRotation(previousOffset);
      const down = calculateDownVector(attitude);

      const nextMount = createMountRotation(
        calculateMountOffset(rotateVectorInversely(previousMount, down))
      );

      const axesChange = calculateAxesChange(previousMount, nextMount, 0);
      expect(rotateVector(axesChange, down)).toEqual(matchVector([0, 0, 1], 9));
    }),
    PROPERTY_OPTIONS
  );
});

test("maps screen right to screen up when the screen rotation increases by 90°", () => {
  const axesChange = calculateAxesChange(NO_MOUNT, NO_MOUNT, 90);

  expect(rotateVector(axesChange, [0, 1, 0])).toEqual(matchVector([0, 0, -1]));
});
