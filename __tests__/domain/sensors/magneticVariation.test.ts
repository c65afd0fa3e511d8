import { calculateMagneticVariationDeg } from "@/domain/sensors/magneticVariation";

const BOSTON = { latitudeDeg: 42.36, longitudeDeg: -71.01 };

test("gives 2.59° east at 80°N 0°E in mid-2027", () => {
  const position = { latitudeDeg: 80, longitudeDeg: 0 };

  expect(calculateMagneticVariationDeg(position, Date.UTC(2027, 6, 2, 12))).toBeCloseTo(2.59);
});

test("gives a negative value for the westerly variation of Boston", () => {
  expect(calculateMagneticVariationDeg(BOSTON, Date.UTC(2027, 0))).toBeCloseTo(-14, 0);
});

test("extrapolates after the model's validity ends", () => {
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();

  expect(calculateMagneticVariationDeg(BOSTON, Date.UTC(2031, 0))).toBeCloseTo(-13.6, 0);
  warnSpy.mockRestore();
});

test("stays within 0.5° when the device's clock has reset to 1970", () => {
  expect(calculateMagneticVariationDeg(BOSTON, 0)).toBeCloseTo(-14, 0);
});
