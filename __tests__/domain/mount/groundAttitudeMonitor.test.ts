import { listFaults, startFlight } from "@/__tests__/domain/mount/flyOnMount";
import { createRotationDeg } from "@/benchmarks/attitude/faultModels";
import { calculateRamp } from "@/benchmarks/attitude/randomFlights";

const FLAT_POSE_DEG = [0, -87, 0];

function createParkedPlan(poseDeg) {
  return { airspeedMps: 0, devicePose: createRotationDeg(poseDeg) };
}

test.each([
  ["flat", FLAT_POSE_DEG],
  ["reclined 15°", [0, -15, 0]],
  ["leaning 20°", [20, 0, 0]],
])("reports needsLevelling when a parked device is %s", (_description, poseDeg) => {
  const rows = startFlight(createParkedPlan(poseDeg)).flyUntil(4);

  expect(rows.at(-1).mountFault).toBe("needsLevelling");
});

test("reports needsLevelling with no GPS", () => {
  const rows = startFlight({ ...createParkedPlan(FLAT_POSE_DEG), hasGps: () => false }).flyUntil(4);

  expect(rows.at(-1).mountFault).toBe("needsLevelling");
});

test("accepts the attitude of a parked tailwheel aircraft", () => {
  expect(listFaults(startFlight(createParkedPlan([0, 13, 0])).flyUntil(10))).toEqual([]);
});

test("accepts a parked yoke that rests deflected", () => {
  const flight = startFlight(createParkedPlan([40, 0, 0]), { mountType: "yoke" });

  expect(listFaults(flight.flyUntil(10))).toEqual([]);
});

test("reports no fault while the device is being moved", () => {
  const getDevicePose = (timeS) => createRotationDeg([0, -50 + 20 * Math.sin(2 * timeS), 0]);

  expect(listFaults(startFlight({ airspeedMps: 0, getDevicePose }).flyUntil(10))).toEqual([]);
});

test("reports no fault after the first levelling", () => {
  const offset = { pitchDeg: -20, rollDeg: 1 };

  const rows = startFlight(createParkedPlan(FLAT_POSE_DEG), { offset }).flyUntil(10);

  expect(listFaults(rows)).toEqual([]);
});

test("clears the fault when the device is upright", () => {
  const getDevicePose = (timeS) => createRotationDeg([0, 87 * (calculateRamp(timeS, 5, 2) - 1), 0]);

  const rows = startFlight({ airspeedMps: 0, getDevicePose }).flyUntil(12);

  expect(rows.at(-1).mountFault).toBeNull();
});

test("keeps the fault when the aircraft takes off unlevelled", () => {
  const getControls = (timeS) => ({ accelerationMps2: 2 * calculateRamp(timeS, 5, 1) });

  const rows = startFlight({ ...createParkedPlan(FLAT_POSE_DEG), getControls }).flyUntil(20);

  expect(rows.at(-1).mountFault).toBe("needsLevelling");
});

test("reads 1 g while a flat device awaits levelling", () => {
  const rows = startFlight(createParkedPlan(FLAT_POSE_DEG)).flyUntil(4);

  expect(rows.at(-1).loadFactorG).toBeCloseTo(1, 1);
});
