import fc from "fast-check";
import { getFieldErrors } from "@/__tests__/domain/aircraft/getFieldErrors";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { createAircraftForm } from "@/domain/aircraft/aircraftForm";
import { createLimitsForm } from "@/domain/aircraft/limitsForm";
import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";
import { BLANK_TANK_ROW, createTanksForm } from "@/domain/aircraft/tanksForm";

const RUN_OPTIONS = { seed: 36_554, numRuns: 300 };
const GROUPING_PATHS = ["rpmRedline", "egtMax"];
const { profile, limits, tanks } = createSampleAircraft();

// A case types into one field. `reloadText` passes the output through the stored record's schema,
// as a relaunch does, and returns the text that the field then shows.

function createSpeedCases(unit) {
  const { speedFields, schema, defaultValues } = createAircraftForm(profile, unit);
  return speedFields.map((field) => ({
    field,
    schema,
    buildValues: (text) => ({ ...defaultValues, [field.path]: text }),
    reloadText: (output) =>
      createAircraftForm(aircraftProfileSchema.parse({ ...profile, ...output }), unit)
        .defaultValues[field.path],
  }));
}

function createLimitCases(units) {
  const { fields, schema, defaultValues } = createLimitsForm(limits, units);
  return Object.values(fields).map((field) => ({
    field,
    schema,
    buildValues: (text) => ({ ...defaultValues, [field.path]: text }),
    reloadText: (output) =>
      createLimitsForm(engineLimitsSchema.parse({ ...limits, ...output }), units).defaultValues[
        field.path
      ],
  }));
}

function createCapacityCase(unit) {
  const { getRowFields, schema, defaultValues } = createTanksForm(tanks, unit);
  return {
    field: getRowFields(BLANK_TANK_ROW, 0)[1],
    schema,
    buildValues: (text) => ({ tanks: [{ ...defaultValues.tanks[0], capacity: text }] }),
    reloadText: ([output]) =>
      createTanksForm(fuelTanksSchema.parse([{ ...tanks[0], ...output }]), unit).defaultValues
        .tanks[0].capacity,
  };
}

/**
 * An oracle independent of the parser's patterns. It returns NaN for text that is not a valid
 * number.
 */
function calculateExpectedNumber(text, allowsGrouping) {
  const unsignedText = text.trim().replace(/^[-−]/, "");
  const [integerDigits, ...laterGroups] = unsignedText.split(/(?=\D)/);
  const startsWithDigit = /^\d/.test(integerDigits);
  let hundredths = startsWithDigit ? Number(integerDigits) * 100 : 0;
  const groups = startsWithDigit ? laterGroups : [integerDigits, ...laterGroups];
  for (const [index, [separator, ...digits]] of groups.entries()) {
    const isLastGroup = index === groups.length - 1;
    if (digits.length === 3 && allowsGrouping && /[.,\s]/.test(separator)) {
      hundredths = hundredths * 1000 + Number(digits.join("")) * 100;
    } else if (isLastGroup && [1, 2].includes(digits.length) && ".,".includes(separator)) {
      hundredths += Number(digits.join("").padEnd(2, "0"));
    } else {
      return Number.NaN;
    }
  }
  return (unsignedText === text.trim() ? hundredths : -hundredths) / 100;
}

const numberLikeText = fc
  .tuple(
    fc.constantFrom("", "", "", " ", "-"),
    fc.oneof(fc.nat(15), fc.nat(400), fc.nat(12_000)),
    fc.stringMatching(/^([., ][0-9]{0,4}){0,2}$/)
  )
  .map((parts) => parts.join(""));
const typedText = fc.oneof(
  { arbitrary: numberLikeText, weight: 6 },
  { arbitrary: fc.stringMatching(/^[0-9., ex+-]{0,7}$/), weight: 2 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 }
);

test.each([
  ...["kt", "mph"].flatMap(createSpeedCases),
  ...createLimitCases({ pressureUnit: "psi", temperatureUnit: "celsius" }),
  ...createLimitCases({ pressureUnit: "bar", temperatureUnit: "fahrenheit" }),
  ...["litre", "usGallon"].map(createCapacityCase),
])(
  "any typed text yields the expected number or an inline error: $field.name in $field.unit",
  ({ field, schema, buildValues, reloadText }) => {
    let acceptedCount = 0;

    fc.assert(
      fc.property(typedText, (text) => {
        const result = schema.safeParse(buildValues(text));
        const isBlank = text.trim() === "";
        if (result.success) {
          acceptedCount += 1;
          const expectedText = isBlank
            ? ""
            : String(calculateExpectedNumber(text, GROUPING_PATHS.includes(field.path)));
          expect(reloadText(result.data)).toBe(expectedText);
        } else {
          expect(getFieldErrors(schema, buildValues(text))).toEqual({
            [field.path]: isBlank ? "Required" : expect.stringContaining(field.name),
          });
        }
      }),
      RUN_OPTIONS
    );

    expect(acceptedCount).toBeGreaterThan(0);
  }
);
