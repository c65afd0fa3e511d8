import { TYPEFACES } from "@/__tests__/support/typefaces";
import { createDrawingTools, recordPicture } from "@/components/drawing/drawingTools";
import { drawGauges } from "@/components/engine/drawing/drawGauges";
import { recordGaugeScene } from "@/components/engine/drawing/gaugeScene";
import { layOutPanel } from "@/components/engine/layout/panelLayout";
import { layOutStrip } from "@/components/engine/layout/stripLayout";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { PALETTES } from "@/constants/palettes";
import { createSampleAircraft, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import { createGaugeConfiguration, createGaugeReadings } from "@/domain/engine/gaugeReadings";

const CAP_HEIGHT_RATIO = 0.711;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const UNIT_CHOICES = [
  DEFAULT_SETTINGS,
  { temperatureUnit: "fahrenheit", pressureUnit: "bar", volumeUnit: "usGallon" },
];
const WIDEST_LIMITS = { ...ROTAX_LIMITS, rpmRedline: 10_000, egtMax: 1100 };
const WIDEST_READINGS = {
  rpm: 10_200,
  oilPress: 120,
  oilTemp: 140,
  coolant: 130,
  fuelFlowLph: 110,
  tankLevels: [100, 1000, 1000, 1000],
  egt: new Array(8).fill(1120),
  cht: new Array(8).fill(300),
};

/** One to eight cylinders, paired with one to four tanks, in both sets of units. */
const CONFIGURATIONS = UNIT_CHOICES.flatMap((units) =>
  Array.from({ length: 8 }, (_, index) => {
    const tankEntries = [..."ABCD"].slice(0, (index % 4) + 1).map((name) => [name, 1000]);
    const aircraft = createSampleAircraft({
      cylinderCount: index + 1,
      limits: WIDEST_LIMITS,
      tankCapacities: Object.fromEntries(tankEntries),
    });
    return createGaugeConfiguration(aircraft, units);
  })
);

const tools = createDrawingTools(TYPEFACES, PALETTES.dark);

/** Draws `cards` with the widest readings and returns the size and bounds of each distinct text. */
function measureDrawnTexts(cards, configuration) {
  const textsByKey = new Map();
  const drawText = jest
    .spyOn(globalThis.CanvasKit.Canvas.prototype, "drawText")
    .mockImplementation((...[text, x, baselineY, , font]) => {
      const size = font.getSize();
      const width = font
        .getGlyphWidths(font.getGlyphIDs(text))
        .reduce((sum, advance) => sum + advance, 0);
      const height = size * CAP_HEIGHT_RATIO;
      textsByKey.set(`${text} ${x} ${baselineY}`, {
        text,
        size,
        x,
        y: baselineY - height,
        width,
        height,
      });
    });
  const alerts = updateEngineAlerts(NO_ALERTS, WIDEST_READINGS, configuration.aircraft, 0);
  const readings = createGaugeReadings({ readings: WIDEST_READINGS, alerts }, configuration);
  const scene = recordGaugeScene(tools, cards);
  recordPicture(tools, (painter) => drawGauges(painter, scene, { readings, isFlashOn: true }));
  drawText.mockRestore();
  return [...textsByKey.values()];
}

function calculateOverlapArea(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

function findTextFaults({ cards, scale }, configuration) {
  const texts = measureDrawnTexts(cards, configuration);
  const faults = texts.length === 0 ? ["no text was drawn"] : [];
  for (const [index, bounds] of texts.entries()) {
    if (bounds.size * scale < 11.99) {
      faults.push(`"${bounds.text}" is ${(bounds.size * scale).toFixed(1)} pt`);
    }
    if (
      !cards.some(
        ({ rect }) => calculateOverlapArea(rect, bounds) > 0.999 * bounds.width * bounds.height
      )
    ) {
      faults.push(`"${bounds.text}" leaves its card`);
    }
    for (const other of texts.slice(index + 1)) {
      if (calculateOverlapArea(bounds, other) > 0) {
        faults.push(`"${bounds.text}" overlaps "${other.text}"`);
      }
    }
  }
  return faults;
}

describe.each([
  ["without", false],
  ["with", true],
])("the panel %s a banner", (_name, hasBanner) => {
  test.each([
    [667, 375, NO_INSETS],
    [800, 360, NO_INSETS],
    [852, 393, { top: 0, right: 59, bottom: 21, left: 59 }],
    [1024, 600, NO_INSETS],
    [1280, 800, NO_INSETS],
    [1180, 820, NO_INSETS],
    [820, 1180, NO_INSETS],
    [700, 700, NO_INSETS],
  ])("has no small, clipped or overlapping text at %d×%d", (width, height, insets) => {
    const viewport = { width, height, insets, isTablet: height >= 600 };
    const faults = CONFIGURATIONS.flatMap((configuration) =>
      findTextFaults(layOutPanel(viewport, configuration, hasBanner), configuration)
    );
    expect([...new Set(faults)]).toEqual([]);
  });
});

test.each([560, 800])(
  "the strip has no small, clipped or overlapping text at width %d",
  (width) => {
    const faults = CONFIGURATIONS.flatMap((configuration) =>
      findTextFaults(
        { cards: layOutStrip({ width, height: 52 }, configuration), scale: 1.1 },
        configuration
      )
    );
    expect([...new Set(faults)]).toEqual([]);
  }
);
