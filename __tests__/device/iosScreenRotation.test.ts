import { createScreenRotationTracker } from "@/device/iosScreenRotation";

/** Returns the payload of a device at rest whose x axis has the upward component `upX`. */
function createPayload(upX) {
  return { acceleration: { x: 0 }, accelerationIncludingGravity: { x: -upX } };
}

function createTracker(reportedDeg) {
  const tracker = createScreenRotationTracker();
  tracker.setReportedRotation(reportedDeg);
  return tracker;
}

test.each([
  [90, 9.8, 90],
  [-90, 9.8, 90],
  [90, -9.8, -90],
  [null, -9.8, -90],
  [-90, 4, -90],
  [-90, Number.NaN, -90],
  [0, 9.8, 0],
])("the report %p with %d m/s² up along x resolves to %d°", (reportedDeg, upX, expectedDeg) => {
  expect(createTracker(reportedDeg).resolveRotation(createPayload(upX))).toBe(expectedDeg);
});

test("keeps a confirmed rotation in inverted flight", () => {
  const tracker = createTracker(90);
  tracker.resolveRotation(createPayload(9.8));

  expect(tracker.resolveRotation(createPayload(-9.8))).toBe(90);
});
