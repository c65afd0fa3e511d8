import { formatDecimalInput, parseDecimalInput } from "@/domain/aircraft/decimalInput";

describe("parseDecimalInput", () => {
  test.each([
    ["45", 45],
    ["  45 ", 45],
    ["37,5", 37.5],
    ["135.0", 135],
    ["0,85", 0.85],
    [".8", 0.8],
    ["-20", -20],
    ["−20", -20],
    ["-0", 0],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimalInput(text)).toEqual({ value: expected });
  });

  test.each(["", "   "])("parses the blank text %j as null", (text) => {
    expect(parseDecimalInput(text)).toEqual({ value: null });
  });

  test.each([
    ["45 kt", "invalidCharacter"],
    ["1e2", "invalidCharacter"],
    ["0x20", "invalidCharacter"],
    ["Infinity", "invalidCharacter"],
    ["5,800", "unexpectedGrouping"],
    ["5.800", "unexpectedGrouping"],
    ["5 800", "unexpectedGrouping"],
    ["1.2345", "tooManyDecimals"],
    ["45.", "missingDecimals"],
    ["4 5", "misplacedSeparator"],
    ["1.2.3", "misplacedSeparator"],
    ["90-110", "misplacedSeparator"],
    ["-", "misplacedSeparator"],
  ])("rejects %j with the cause %s", (text, errorCause) => {
    expect(parseDecimalInput(text)).toEqual({ errorCause });
  });

  test.each([
    ["5,800", 5800],
    ["5.800", 5800],
    ["5 800", 5800],
    ["5\u202F800", 5800],
    ["10,000", 10_000],
    ["1,616.5", 1616.5],
    ["1.616,5", 1616.5],
    ["5,80", 5.8],
  ])("parses %j as %d when grouping is allowed", (text, expected) => {
    expect(parseDecimalInput(text, { allowsGrouping: true })).toEqual({ value: expected });
  });

  test.each(["0.880", "58 00", "1.616.5", "5,,800"])(
    "rejects %j although grouping is allowed",
    (text) => {
      expect(parseDecimalInput(text, { allowsGrouping: true })).toEqual({
        errorCause: "misplacedSeparator",
      });
    }
  );
});

describe("formatDecimalInput", () => {
  test.each([
    [40, "40"],
    [37.5, "37.5"],
    [51.7851, "51.79"],
    [5800, "5800"],
    [-0.001, "0"],
  ])("formats %d as %j", (value, expected) => {
    expect(formatDecimalInput(value)).toBe(expected);
  });
});
