import {
  AIRBORNE,
  AIRCRAFT,
  createEstimate,
  getLevelTexts,
  LEFT_ID,
  PARKED,
  RIGHT_ID,
  runSteps,
  summarizeEstimate,
} from "@/__tests__/domain/fuel/fuelFixtures";
import { applyFuelEntry } from "@/domain/fuel/fuelEntry";
import { createFuelForm } from "@/domain/fuel/fuelForm";

const VALID_VALUES = {
  levels: ["32", "40"],
  burn: "18",
  reserve: "30",
  feed: LEFT_ID,
  reminder: "off",
};

function createForm(estimate = null, unit = "litre") {
  return createFuelForm(AIRCRAFT.tanks, estimate, unit);
}

function parseValues(values, unit = "litre") {
  return createForm(null, unit).schema.safeParse({ ...VALID_VALUES, ...values });
}

describe("initial values", () => {
  test("assume no fuel, burn or feed, with a 30-minute reserve and the reminder off", () => {
    expect(createForm().defaultValues).toEqual({
      levels: ["", ""],
      burn: "",
      reserve: "30",
      feed: "",
      reminder: "off",
    });
  });

  test("show the estimated levels rounded down", () => {
    const form = createForm(createEstimate({ levelsL: [26.49, 40] }));

    expect(form.defaultValues.levels).toEqual(["26.4", "40"]);
  });

  test("leave the other tanks and the feed blank after the feeding tank reached zero", () => {
    const form = createForm(createEstimate({ levelsL: [0, 40], excessL: 3 }));

    expect(form.defaultValues).toMatchObject({ levels: ["0", ""], feed: "" });
  });

  test("need no choice of feed for a single tank", () => {
    expect(createFuelForm(AIRCRAFT.tanks.slice(0, 1), null, "litre").defaultValues.feed).toBe(
      "all"
    );
  });
});

describe("validation", () => {
  test("reads a decimal comma and surrounding spaces", () => {
    expect(parseValues({ levels: [" 37,5 ", "0"] }).data.tanks[0].levelL).toBe(37.5);
  });

  test("stores gallons as litres", () => {
    const { data } = parseValues({ levels: ["10", "0"], burn: "5" }, "usGallon");

    expect([data.tanks[0].levelL, data.burnLph]).toEqual([37.854_117_84, 18.927_058_92]);
  });

  test("reads the rounded capacity in gallons as exactly full", () => {
    expect(parseValues({ levels: ["10.57", "0"] }, "usGallon").data.tanks[0].levelL).toBe(40);
  });

  test.each([
    [{ levels: ["41", "0"] }, "Fuel in Left must be at most 40\u00A0L."],
    [{ levels: ["0", "-1"] }, "Fuel in Right must be at least 0\u00A0L."],
    [{ levels: ["", "0"] }, "Required"],
    [{ burn: "0" }, "Cruise burn must be at least 1\u00A0L/h."],
    [{ burn: "18 L" }, "Cruise burn takes a number, without letters or symbols."],
    [{ reserve: "181" }, "Reserve must be at most 180\u00A0min."],
    [{ reserve: "0,5" }, "Reserve must be a whole number."],
    [{ feed: "" }, "Choose which tank feeds."],
  ])("rejects %j", (values, expectedMessage) => {
    expect(parseValues(values).error.issues.map(({ message }) => message)).toEqual([
      expectedMessage,
    ]);
  });
});

describe("level control", () => {
  test.each([
    ["litre", "26.4", 1, "27"],
    ["litre", "26.4", -1, "26"],
    ["litre", "26", -1, "25"],
    ["litre", "", 1, "1"],
    ["litre", "0", -1, "0"],
    ["litre", "55", -1, "40"],
    ["usGallon", "10", 1, "10.5"],
    ["usGallon", "10.5", 1, "10.57"],
  ])("in %s steps %j by %d to %j", (unit, text, direction, expectedText) => {
    const [control] = createForm(null, unit).levelControls;

    expect(control.getSteppedText(text, direction)).toBe(expectedText);
  });

  test.each([
    [0.49, "5"],
    [1, "10.57"],
  ])("in gallons converts slider position %d to %j", (fraction, expectedText) => {
    const [control] = createForm(null, "usGallon").levelControls;

    expect(control.getSliderText(fraction)).toBe(expectedText);
  });
});

describe("saving a sheet that was open for 10 minutes in flight", () => {
  function saveAfterFlying(initialFields, values) {
    const initialEstimate = runSteps(createEstimate(initialFields), [AIRBORNE, 20]);
    const { schema, defaultValues } = createForm(initialEstimate);
    const entry = schema.parse({ ...defaultValues, ...values });
    return applyFuelEntry(runSteps(initialEstimate, [AIRBORNE, 10]), entry, AIRBORNE, 0);
  }

  test("does not restore the fuel burnt meanwhile to an unedited tank", () => {
    expect(getLevelTexts(saveAfterFlying({}, { reserve: "45" }))).toEqual(["23", "40"]);
  });

  test("replaces the level of an edited tank only", () => {
    expect(getLevelTexts(saveAfterFlying({}, { levels: ["26", "35"] }))).toEqual(["23", "35"]);
  });

  test("keeps an excess that arose meanwhile", () => {
    const estimate = saveAfterFlying({ levelsL: [7, 40] }, { feed: RIGHT_ID });

    expect(getLevelTexts(estimate)).toEqual(["0.0", "38"]);
  });

  test("drops the excess once the other tanks are entered", () => {
    const estimate = saveAfterFlying({ levelsL: [3, 40] }, { levels: ["0", "30"], feed: RIGHT_ID });

    expect(getLevelTexts(estimate)).toEqual(["0.0", "30"]);
  });

  test("keeps the time on an unchanged feeding tank", () => {
    expect(summarizeEstimate(saveAfterFlying({}, { burn: "20" })).timeOnTankMin).toBe(30);
  });
});

test("an entry confirms the estimate", () => {
  const estimate = createEstimate({ unconfirmedReason: "longStop" });

  expect(applyFuelEntry(estimate, parseValues({}).data, PARKED, 0).unconfirmedReason).toBeNull();
});
