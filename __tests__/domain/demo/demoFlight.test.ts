import { calculateDemoFlight, calculateTrackChangeDeg } from "@/domain/demo/demoFlight";

const V_SPEEDS = { vs0: 40, vs1: 45, vfe: 70, vno: 100, vne: 120 };

test.each([
  ["rollDeg", 10, 25],
  ["rollDeg", 30, -25],
  ["altitudeFt", 15, 3200],
  ["altitudeFt", 45, 2800],
  ["groundSpeedKt", 7.5, 87.5],
  ["groundSpeedKt", 22.5, 57.5],
  ["verticalSpeedFpm", 0, 1260],
  ["verticalSpeedFpm", 30, -1260],
  ["pitchDeg", 0, 9.71],
  ["pitchDeg", 15, 0],
  ["loadFactorG", 10, 1.1],
])("%s at %d s is %d", (field, timeS, expectedValue) => {
  expect(calculateDemoFlight(V_SPEEDS, timeS)[field]).toBeCloseTo(expectedValue, 2);
});

test("25° of right bank at 85.5 kt turns right at 5.96°/s", () => {
  expect(calculateTrackChangeDeg(V_SPEEDS, 9.95, 10.05) / 0.1).toBeCloseTo(5.96, 2);
});

test("the track returns to its start after one loop", () => {
  expect(
    calculateTrackChangeDeg(V_SPEEDS, 0, 50) + calculateTrackChangeDeg(V_SPEEDS, 50, 120)
  ).toBeCloseTo(0, 6);
});

test.each(["rollDeg", "pitchDeg", "groundSpeedKt", "altitudeFt"])(
  "%s ends the loop at its initial value",
  (field) => {
    expect(calculateDemoFlight(V_SPEEDS, 120)[field]).toBeCloseTo(
      calculateDemoFlight(V_SPEEDS, 0)[field],
      6
    );
  }
);

describe("with very low V-speeds", () => {
  const lowSpeeds = { ...V_SPEEDS, vs1: 1, vno: 2 };

  test("the speed stops at zero", () => {
    expect(calculateDemoFlight(lowSpeeds, 22.5).groundSpeedKt).toBe(0);
  });

  test("the turn rate stays bounded", () => {
    expect(Math.abs(calculateTrackChangeDeg(lowSpeeds, 25, 26))).toBeLessThan(30);
  });
});
