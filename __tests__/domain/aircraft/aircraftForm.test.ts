import { getFieldErrors } from "@/__tests__/domain/aircraft/getFieldErrors";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createAircraftForm } from "@/domain/aircraft/aircraftForm";

const { profile } = createSampleAircraft();
const VALID_TEXTS = createAircraftForm(profile, "kt").defaultValues;

describe("the form of a new aircraft", () => {
  const { schema, defaultValues, readValidSpeeds } = createAircraftForm(null, "kt");

  test("requires the name and all five speeds", () => {
    expect(getFieldErrors(schema, defaultValues)).toEqual({
      name: "Required",
      vs0: "Required",
      vs1: "Required",
      vfe: "Required",
      vno: "Required",
      vne: "Required",
    });
  });

  test("trims the name and otherwise keeps it as typed", () => {
    expect(schema.parse({ ...VALID_TEXTS, name: ' <b>Zlín</b> "007" ' }).name).toBe(
      '<b>Zlín</b> "007"'
    );
  });

  test("outputs null for a blank registration", () => {
    expect(schema.parse({ ...VALID_TEXTS, registration: " " }).registration).toBeNull();
  });

  test.each([
    ["vs0", "0", "Vs0 must be above 0 kt."],
    ["vs0", "46", "Vs0 must be at or below Vs1 (45 kt)."],
    ["vs0", "80", "Vs0 must be at or below Vs1 (45 kt)."],
    ["vfe", "39", "Vfe must be at or above Vs0 (40 kt)."],
    ["vfe", "101", "Vfe must be at or below Vno (100 kt)."],
    ["vno", "45", "Vno must be above Vs1 (45 kt)."],
    ["vne", "100", "Vne must be above Vno (100 kt)."],
    ["vne", "301", "Vne must be at most 300 kt."],
    ["vne", "120 kt", "Vne takes a number, without letters or symbols."],
    ["name", "N".repeat(41), "Name takes up to 40 characters."],
    ["registration", "N".repeat(13), "Registration takes up to 12 characters."],
  ])("reports %s %j on that field only", (path, text, message) => {
    expect(getFieldErrors(schema, { ...VALID_TEXTS, [path]: text })).toEqual({ [path]: message });
  });

  test("reports a number that overflows to Infinity", () => {
    expect(getFieldErrors(schema, { ...VALID_TEXTS, vne: "9".repeat(400) })).toEqual({
      vne: "Vne has too many digits.",
    });
  });

  test("omits blank and invalid speeds from the preview values", () => {
    expect(readValidSpeeds({ ...VALID_TEXTS, vs0: "70", vfe: "" })).toEqual({
      vs1: 45,
      vno: 100,
      vne: 120,
    });
  });
});

describe("the form of a stored aircraft in MPH", () => {
  const { schema, defaultValues } = createAircraftForm(profile, "mph");

  test("shows the stored knots converted", () => {
    expect(defaultValues).toMatchObject({ vs1: "51.79", vno: "115.08" });
  });

  test("outputs a typed speed in knots", () => {
    expect(schema.parse({ ...defaultValues, vne: "140" }).vne).toBeCloseTo(121.6566, 4);
  });

  test("keeps the exact stored value of each untouched speed", () => {
    expect(schema.parse({ ...defaultValues, vne: "140" })).toMatchObject({
      vs0: 40,
      vs1: 45,
      vfe: 70,
      vno: 100,
    });
  });

  test("treats a speed typed equal to an untouched one as equal", () => {
    expect(schema.parse({ ...defaultValues, vs0: "51.79" }).vs0).toBe(45);
  });

  test("reports a conflict on the changed field", () => {
    expect(getFieldErrors(schema, { ...defaultValues, vs1: "30" })).toEqual({
      vs1: "Vs1 must be at or above Vs0 (46.03 MPH).",
    });
  });

  test("quotes the maximum in MPH", () => {
    expect(getFieldErrors(schema, { ...defaultValues, vne: "345.24" })).toEqual({
      vne: "Vne must be at most 345.23 MPH.",
    });
  });
});
