import {
  calculateEnduranceMin,
  calculateFuelPercent,
  calculateTotalFuelL,
} from "@/domain/engine/fuel";

test.each([
  [20, 40, 50],
  [45, 40, 100],
  [-1, 40, 0],
  [1.1, 11, 10],
  [null, 40, null],
  [20, null, null],
])("a level of %s L in a tank of %s L is %s percent", (levelL, capacityL, expectedPercent) => {
  expect(calculateFuelPercent(levelL, capacityL)).toBe(expectedPercent);
});

test.each([
  [[10, 0, 2.5], 12.5],
  [[10, null], null],
  [[], null],
])("the total of %j is %s", (levelsL, expectedTotalL) => {
  expect(calculateTotalFuelL(levelsL)).toBe(expectedTotalL);
});

test("endurance rounds down to whole minutes", () => {
  expect(calculateEnduranceMin(19.99, 20)).toBe(59);
});

test.each([
  ["the total is missing", null, 18],
  ["the flow is missing", 40, null],
  ["the engine is stopped", 40, 0],
  ["it would be 100 hours", 100, 1],
])("endurance is unknown when %s", (_condition, totalFuelL, fuelFlowLph) => {
  expect(calculateEnduranceMin(totalFuelL, fuelFlowLph)).toBeNull();
});
