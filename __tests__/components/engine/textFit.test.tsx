import { TYPEFACES } from "@/__tests__/support/typefaces";
import { createDrawingTools, recordPicture } from "@/components/drawing/drawingTools";
import { drawGauges } from "@/components/engine/drawing/drawGauges";
import { PANEL_GAUGE_COLORS } from "@/components/engine/drawing/gaugeColors";
import { recordGaugeScene } from "@/components/engine/drawing/gaugeScene";
import { CAP_HEIGHT_RATIO } from "@/components/engine/layout/layoutParts";
import { layOutPanel } from "@/components/engine/layout/panelLayout";
import {
  layOutEngineSideCard,
  layOutFuelSideCard,
} from "@/components/engine/layout/sideCardLayout";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { PALETTES } from "@/constants/palettes";
import { createSampleAircraft, LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import { createGaugeConfiguration, createGaugeReadings } from "@/domain/engine/gaugeReadings";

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

const TANK_NAME_SETS = [
  ["A", "B", "C", "D"],
  ["Left wingtip", "Right centre", "Header tank1", "Header tank2"],
];

/** One to eight cylinders, paired with one to four tanks, in both sets of units and of names. */
function createConfigurations(limits) {
  return UNIT_CHOICES.flatMap((units) =>
    Array.from({ length: 16 }, (_, index) => {
      const names = TANK_NAME_SETS[Math.floor(index / 8)].slice(0, (index % 4) + 1);
      const aircraft = createSampleAircraft({
        cylinderCount: (index % 8) + 1,
        limits,
        tankCapacities: Object.fromEntries(names.map((name) => [name, 1000])),
      });
      return createGaugeConfiguration(aircraft, units);
    })
  );
}

const tools = createDrawingTools(TYPEFACES, PALETTES.dark);

/** Draws `group` with the widest readings and returns the size and bounds of each distinct text. */
function measureDrawnTexts(group, configuration) {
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
  // Alternative states overlap by design, so each alert frame contributes its normal texts only.
  const frameLabels = group.alertFrames.flatMap(({ title, caption }) =>
    [title ?? [], caption ?? []].flat()
  );
  const labelledGroup = { ...group, alertFrames: [], labels: [...group.labels, ...frameLabels] };
  const scene = recordGaugeScene(tools, labelledGroup, PANEL_GAUGE_COLORS);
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

function findTextFaults({ group, scale, cards = group.cards }, configuration) {
  const texts = measureDrawnTexts(group, configuration);
  const faults = texts.length === 0 ? ["no text was drawn"] : [];
  for (const [index, bounds] of texts.entries()) {
    if (bounds.size * scale < 11.99) {
      faults.push(`"${bounds.text}" is ${(bounds.size * scale).toFixed(1)} pt`);
    }
    if (
      !cards.some(
        (rect) => calculateOverlapArea(rect, bounds) > 0.999 * bounds.width * bounds.height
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
  ["with every dial", WIDEST_LIMITS, true],
  ["without the coolant dial", { ...LYCOMING_LIMITS, egtMax: 1100 }, false],
  ["under the banner for missing limits", null, true],
])("the panel %s", (_name, limits, hasCoolantDial) => {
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
    const faults = createConfigurations(limits).flatMap((configuration) =>
      findTextFaults(layOutPanel(viewport, configuration, hasCoolantDial), configuration)
    );
    expect([...new Set(faults)]).toEqual([]);
  });
});

describe.each([
  ["engine", layOutEngineSideCard],
  ["fuel", layOutFuelSideCard],
])("the %s side card", (_name, layOutCard) => {
  test.each([120, 143])("has no small, clipped or overlapping text at %d pt", (side) => {
    const rect = { x: 0, y: 0, width: side, height: side };
    const faults = createConfigurations(WIDEST_LIMITS).flatMap((configuration) =>
      findTextFaults({ ...layOutCard(rect, configuration), cards: [rect], scale: 1 }, configuration)
    );
    expect([...new Set(faults)]).toEqual([]);
  });
});
