import { getFieldErrors } from "@/__tests__/domain/aircraft/getFieldErrors";
import { ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { createLimitsForm } from "@/domain/aircraft/limitsForm";

const STORED_UNITS = { pressureUnit: "psi", temperatureUnit: "celsius" };
const CONVERTED_UNITS = { pressureUnit: "bar", temperatureUnit: "fahrenheit" };

test("the form of an aircraft without limits is blank", () => {
  expect(Object.values(createLimitsForm(null, STORED_UNITS).defaultValues)).toEqual(
    new Array(12).fill("")
  );
});

describe("the limits form in psi and °C", () => {
  const { schema, defaultValues } = createLimitsForm(ROTAX_LIMITS, STORED_UNITS);

  test.each(["coolantMax", "egtMax", "chtMax"])("outputs null for a blank %s", (path) => {
    expect(schema.parse({ ...defaultValues, [path]: "" })).toEqual({
      ...ROTAX_LIMITS,
      [path]: null,
    });
  });

  test.each(["rpmRedline", "egtMax"])("groups thousands in %s", (path) => {
    expect(schema.parse({ ...defaultValues, [path]: "1.050" })[path]).toBe(1050);
  });

  test.each([
    ["rpmRedline", "", "Required"],
    ["rpmRedline", "5,8", "RPM redline must be at least 1000 RPM."],
    ["rpmRedline", "10,001", "RPM redline must be at most 10000 RPM."],
    ["rpmRedline", "5800.5", "RPM redline must be a whole number."],
    ["chtMax", "135.000", "CHT maximum takes up to two decimals and no thousands separator."],
    ["coolantMax", "0", "Coolant maximum must be above 0 °C."],
    ["oilPressMin", "30", "Oil pressure minimum must be below Green low (29 psi)."],
    ["oilPressGreenLo", "80", "Oil pressure green low must be below Green high (73 psi)."],
    ["oilPressGreenHi", "110", "Oil pressure green high must be below Maximum (102 psi)."],
    ["oilTempMin", "-41", "Oil temperature minimum must be at least −40 °C."],
    ["oilTempMax", "109", "Oil temperature maximum must be above Green high (110 °C)."],
    ["oilTempMax", "266", "Oil temperature maximum must be at most 200 °C."],
  ])("reports %s %j on that field only", (path, text, message) => {
    expect(getFieldErrors(schema, { ...defaultValues, [path]: text })).toEqual({ [path]: message });
  });
});

describe("a green band that ends at its red line", () => {
  const LYCOMING_TEXTS = { oilTempGreenLo: "100", oilTempGreenHi: "245", oilTempMax: "245" };
  const { schema, defaultValues } = createLimitsForm(ROTAX_LIMITS, CONVERTED_UNITS);
  const values = { ...defaultValues, oilTempMin: "75" };

  test.each([
    [LYCOMING_TEXTS, "oilTempMax", "enter 244 °F as Green high."],
    [{ oilTempGreenHi: "266" }, "oilTempGreenHi", "enter 265 °F as Green high."],
    [{ oilPressGreenHi: "7", oilPressMax: "7" }, "oilPressMax", "enter 6.9 bar as Green high."],
    [{ oilPressMin: "2" }, "oilPressMin", "enter 2.1 bar as Green low."],
    [{ oilPressGreenLo: "0.83" }, "oilPressGreenLo", "enter 0.93 bar as Green low."],
  ])("%j names the value to enter instead", (texts, path, expectedHint) => {
    expect(getFieldErrors(schema, { ...values, ...texts })).toEqual({
      [path]: expect.stringContaining(expectedHint),
    });
  });

  test("is accepted with the suggested value", () => {
    const texts = { ...values, ...LYCOMING_TEXTS, oilTempGreenHi: "244" };

    expect(getFieldErrors(schema, texts)).toEqual({});
  });
});

test("the oil temperature minimum may equal green low", () => {
  const { schema, defaultValues } = createLimitsForm(ROTAX_LIMITS, STORED_UNITS);

  expect(schema.parse({ ...defaultValues, oilTempMin: "90" }).oilTempMin).toBe(90);
});

describe("the limits form in bar and °F", () => {
  const { schema, defaultValues } = createLimitsForm(ROTAX_LIMITS, CONVERTED_UNITS);

  test("keeps every untouched value exactly", () => {
    expect(schema.parse(defaultValues)).toEqual(ROTAX_LIMITS);
  });

  test.each([
    ["oilTempMax", "284", 140],
    ["oilTempMax", "392", 200],
    ["oilTempMin", "-40", -40],
    ["chtMax", "662", 350],
    ["egtMax", "2,012", 1100],
  ])("outputs %s %s °F as exactly %d °C", (path, text, expected) => {
    expect(schema.parse({ ...defaultValues, [path]: text })[path]).toBe(expected);
  });

  test("rounds a quoted maximum down", () => {
    expect(getFieldErrors(schema, { ...defaultValues, oilPressMax: "13.79" })).toEqual({
      oilPressMax: "Oil pressure maximum must be at most 13.78 bar.",
    });
  });

  test("accepts the quoted maximum", () => {
    expect(schema.parse({ ...defaultValues, oilPressMax: "13.78" }).oilPressMax).toBeCloseTo(
      199.86,
      2
    );
  });

  test("accepts an untouched maximum whose text rounds past the limit", () => {
    const form = createLimitsForm({ ...ROTAX_LIMITS, oilPressMax: 200 }, CONVERTED_UNITS);

    expect(form.defaultValues.oilPressMax).toBe("13.79");
    expect(form.schema.parse(form.defaultValues).oilPressMax).toBe(200);
  });
});
