import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { createAlertRules } from "@/domain/engine/alertRules";
import { calculateScaleFraction, createGaugeScales } from "@/domain/engine/gaugeScales";

const ROTAX_SCALES = createGaugeScales(ROTAX_LIMITS, DEFAULT_SETTINGS);
const LYCOMING_SCALES = createGaugeScales(LYCOMING_LIMITS, DEFAULT_SETTINGS);

function getTickLabels(scale) {
  return scale.ticks.flatMap(({ label }) => label ?? []).join(" ");
}

test.each([1000, 2700, 5800, 10_000])(
  "a redline of %d RPM lies near the end of its scale",
  (rpmRedline) => {
    const { rpm } = createGaugeScales({ ...ROTAX_LIMITS, rpmRedline }, DEFAULT_SETTINGS);
    expect(calculateScaleFraction(rpm, rpmRedline)).toBeGreaterThan(0.65);
    expect(calculateScaleFraction(rpm, rpmRedline)).toBeLessThan(0.91);
  }
);

test("a geared engine's tachometer is labelled in thousands", () => {
  expect(getTickLabels(ROTAX_SCALES.rpm)).toBe("0 1 2 3 4 5 6");
});

test("a direct-drive engine's tachometer is labelled in hundreds", () => {
  expect(getTickLabels(LYCOMING_SCALES.rpm)).toBe("0 5 10 15 20 25 30");
});

test.each(Object.keys(ROTAX_SCALES))("each %s band has the level of the alert rule", (channel) => {
  const levelsByZone = {
    belowLimit: "warning",
    belowGreen: "caution",
    green: "normal",
    aboveGreen: "caution",
    aboveLimit: "warning",
  };
  const classifyValue = createAlertRules(ROTAX_LIMITS)[channel];
  const { bands } = ROTAX_SCALES[channel];
  const ruleLevels = bands.map(({ from, to }) =>
    [from + 0.01, to - 0.01].map((value) => levelsByZone[classifyValue(value)])
  );
  expect(bands.length).toBeGreaterThan(1);
  expect(ruleLevels).toEqual(bands.map(({ level }) => [level, level]));
});

test("the minimum oil temperature is a mark but not a limit", () => {
  expect(ROTAX_SCALES.oilTemp.marks).toContainEqual({ value: 50, isLimit: false });
});

test("a blank maximum gives a scale without bands or marks", () => {
  expect(LYCOMING_SCALES.egt).toMatchObject({ bands: [], marks: [] });
});

test("no scale has a band without limits", () => {
  expect(
    Object.values(createGaugeScales(null, DEFAULT_SETTINGS)).flatMap(({ bands }) => bands)
  ).toEqual([]);
});

test("threshold labels follow the selected units", () => {
  const scales = createGaugeScales(ROTAX_LIMITS, {
    ...DEFAULT_SETTINGS,
    pressureUnit: "bar",
    temperatureUnit: "fahrenheit",
  });
  expect(getTickLabels(scales.oilPress)).toBe("0.8 2.0 5.0 7.0");
  expect(getTickLabels(scales.oilTemp)).toBe("122 194 230 266");
});

test("an off-scale value parks at the nearer end", () => {
  expect([-40, 400].map((value) => calculateScaleFraction(ROTAX_SCALES.oilTemp, value))).toEqual([
    0, 1,
  ]);
});
