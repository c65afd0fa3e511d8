import { formatBearing, formatNumber, formatSignedNumber } from "@/utils/format";

test.each([null, Number.NaN, Number.POSITIVE_INFINITY])("formats %p as a dash", (value) => {
  expect(formatNumber(value)).toBe("—");
});

test("omits the sign of a negative value that rounds to zero", () => {
  expect(formatNumber(-0.04, 1)).toBe("0.0");
});

test.each([
  [520, "+520"],
  [-520, "−520"],
  [0.2, "0"],
])("formats %d with a sign as %s", (value, expectedText) => {
  expect(formatSignedNumber(value)).toBe(expectedText);
});

test("pads a bearing to three digits", () => {
  expect(formatBearing(7)).toBe("007");
});
