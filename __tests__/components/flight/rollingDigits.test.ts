import { splitRollingDigits } from "@/components/flight/instruments/rollingDigits";

test.each([
  [3200, "32", "00"],
  [2996, "30", "00"],
  [12_484, "124", "80"],
  [-210, "−2", "10"],
  [-40, "−", "40"],
  [-4, "", "0"],
])("splits %d ft into %p and %p", (altitudeFt, leadingText, currentText) => {
  expect(splitRollingDigits(altitudeFt)).toMatchObject({
    leadingText,
    currentText,
  });
});

test("puts the higher altitude above the current one below sea level", () => {
  expect(splitRollingDigits(-210)).toMatchObject({
    higherText: "00",
    lowerText: "20",
  });
});

test("rolls without a jump where the rounded value changes", () => {
  expect(splitRollingDigits(3204.999).rowOffset).toBeCloseTo(0.5);
  expect(splitRollingDigits(3205.001).rowOffset).toBeCloseTo(-0.5);
});
