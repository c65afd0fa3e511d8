import { stepAltitudeBug } from "@/domain/guidance/altitudeBug";

test.each([
  [3500, 3240, 100, 3600],
  [null, 3240, 1000, 4200],
  [null, null, 1000, 1000],
  [29_500, 0, 1000, 30_000],
  [-500, 0, -1000, -1000],
])("bug %p at altitude %p steps by %d to %d", (bugFt, altitudeFt, stepFt, expectedFt) => {
  expect(stepAltitudeBug(bugFt, altitudeFt, stepFt)).toBe(expectedFt);
});
