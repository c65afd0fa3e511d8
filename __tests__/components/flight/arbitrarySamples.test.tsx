import { screen } from "@testing-library/react-native";
import fc from "fast-check";
import { collectDrawnTexts } from "@/__tests__/support/captureCanvas";
import { advanceTime, getAccessibilityValue, renderApp } from "@/__tests__/support/renderApp";

const NUMERIC_FIELDS = [
  "pitchDeg",
  "rollDeg",
  "slipG",
  "loadFactorG",
  "flightPathDeg",
  "groundSpeedKt",
  "trackDeg",
  "altitudeFt",
  "verticalSpeedFpm",
  "gpsAccuracyM",
  "verticalAccuracyM",
  "magneticVariationDeg",
  "motionTimeMs",
  "fixTimeMs",
];
const anyNumber = fc.oneof(
  fc.double(),
  fc.double({ min: -5, max: 400 }),
  fc.constantFrom(Number.NaN, Number.POSITIVE_INFINITY, Number.NEGATIVE_INFINITY, -0, -0.04)
);
const anyFields = fc.record(Object.fromEntries(NUMERIC_FIELDS.map((name) => [name, anyNumber])), {
  requiredKeys: [],
});

function getViewTexts() {
  return screen
    .getByTestId("flight-page")
    .queryAll(() => true)
    .flatMap(({ props, children }) => [props["aria-valuetext"], ...children])
    .filter((text) => typeof text === "string");
}

test("no sample puts NaN, Infinity, undefined or -0 on the display", async () => {
  const app = await renderApp();

  const property = fc.asyncProperty(anyFields, async (fields) => {
    app.flightSource.script = () => fields;
    const drawnTexts = await collectDrawnTexts(() => advanceTime(1000));

    expect(drawnTexts).not.toEqual([]);
    expect([...drawnTexts, ...getViewTexts()].join("\n")).not.toMatch(
      /NaN|Infinity|undefined|[-−]0(\.0+)?(?![.\d])/
    );
  });

  await fc.assert(property, { seed: 20_270_109, numRuns: 150 });
});

test("displays normally again after a sample of NaN values", async () => {
  const app = await renderApp({
    flight: Object.fromEntries(NUMERIC_FIELDS.map((name) => [name, Number.NaN])),
  });

  app.flightSource.script = () => ({ rollDeg: 20, groundSpeedKt: 96 });
  await advanceTime(1000);

  expect(getAccessibilityValue("Attitude")).toBe("pitch 0°, bank 20° right");
  expect(getAccessibilityValue("Groundspeed")).toBe("96 knots");
});
