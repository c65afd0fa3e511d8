import { createFix } from "@/__tests__/support/sensorFixtures";
import { calculateMagneticVariationDeg } from "@/domain/sensors/magneticVariation";

test("gives 2.59° east at 80°N 0°E in mid-2027", () => {
  const fix = createFix({ latitudeDeg: 80, longitudeDeg: 0, epochMs: Date.UTC(2027, 6, 2, 12) });

  expect(calculateMagneticVariationDeg(fix)).toBeCloseTo(2.59);
});

test("gives a negative value for the westerly variation of Boston", () => {
  const fix = createFix({ latitudeDeg: 42.36, longitudeDeg: -71.01 });

  expect(calculateMagneticVariationDeg(fix)).toBeCloseTo(-14, 0);
});

test("extrapolates after the model's validity ends", () => {
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();
  const fix = createFix({ latitudeDeg: 42.36, longitudeDeg: -71.01, epochMs: Date.UTC(2031, 0) });

  expect(calculateMagneticVariationDeg(fix)).toBeCloseTo(-13.6, 0);
  warnSpy.mockRestore();
});
