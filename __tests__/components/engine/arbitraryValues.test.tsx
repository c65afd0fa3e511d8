import { screen } from "@testing-library/react-native";
import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  double,
  integer,
  oneof,
  record,
} from "fast-check";
import { renderEnginePanel } from "@/__tests__/components/engine/renderEngine";

const INVALID_TEXT = /NaN|undefined|null|Infinity|\de[+-]\d|[-−]0(?!\.\d*[1-9])/;

const anyValue = oneof(
  constantFrom(
    null,
    Number.NaN,
    Number.POSITIVE_INFINITY,
    Number.NEGATIVE_INFINITY,
    -0,
    -0.04,
    -17.9
  ),
  double(),
  integer({ min: -10_000, max: 150_000 }).map((hundredths) => hundredths / 100)
);
const anyValues = array(anyValue, { maxLength: 10 });
const anyReadings = record({
  rpm: anyValue,
  oilPress: anyValue,
  oilTemp: anyValue,
  coolant: anyValue,
  fuelFlowLph: anyValue,
  tankLevels: anyValues,
  egt: anyValues,
  cht: anyValues,
});

test.each([
  ["metric units", {}],
  [
    "°F, bar and US gallons",
    { temperatureUnit: "fahrenheit", pressureUnit: "bar", volumeUnit: "usGallon" },
  ],
])("any engine values are drawn and announced as valid text in %s", async (_name, settings) => {
  const app = await renderEnginePanel({ settings });
  const drawText = jest.spyOn(globalThis.CanvasKit.Canvas.prototype, "drawText");

  await assert(
    asyncProperty(anyReadings, async (readings) => {
      drawText.mockClear();
      await app.emitReadings(readings, 100);
      await app.emitReadings(null, 900);
      const drawnTexts = drawText.mock.calls.map(([text]) => text);
      const accessibilityTexts = screen
        .getAllByRole("img")
        .map(({ props }) => String(props["aria-valuetext"]));
      expect(drawnTexts.length).toBeGreaterThan(0);
      expect([...drawnTexts, ...accessibilityTexts].join("\n")).not.toMatch(INVALID_TEXT);
    }),
    { seed: 912, numRuns: 100 }
  );
});
