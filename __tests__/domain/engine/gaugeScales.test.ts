import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { LYCOMING_LIMITS, ROTAX_LIMITS } from "@/dev/sampleAircraft";
import { calculateScaleFraction, createGaugeScales } from "@/domain/engine/gaugeScales";

const ROTAX_SCALES = createGaugeScales(ROTAX_LIMITS, DEFAULT_SETTINGS);
const LYCOMING_SCALES = createGaugeScales(LYCOMING_LIMITS, DEFAULT_SETTINGS);

function getTickLabels(scale) {
  return scale.ticks.flatMap(({ label }) => label ?? []).join(" ");
}

function getThresholdLabels(scale) {
  return scale.thresholds.map(({ label }) => label).join(" ");
}

function listBandStarts(scale) {
  return scale.bands.map(({ level, from }) => `${level} ${Math.round(from)}`).join(", ");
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

test("the oil pressure bands are bounded by its four limits", () => {
  expect(listBandStarts(ROTAX_SCALES.oilPress)).toBe(
    "warning 0, caution 12, normal 29, caution 73, warning 102"
  );
});

test("oil below the minimum temperature is in the same caution band as cool oil", () => {
  expect(listBandStarts(ROTAX_SCALES.oilTemp)).toBe(
    "caution 41, normal 90, caution 110, warning 130"
  );
});

test("a minimum oil temperature at the start of the green band adds no band", () => {
  const { oilTemp } = createGaugeScales({ ...ROTAX_LIMITS, oilTempMin: 90 }, DEFAULT_SETTINGS);
  expect(listBandStarts(oilTemp)).toBe("caution 86, normal 90, caution 110, warning 130");
});

test("a blank maximum gives a scale without bands or thresholds", () => {
  expect(LYCOMING_SCALES.egt).toMatchObject({ bands: [], thresholds: [] });
});

test("no scale has a band without limits", () => {
  expect(
    Object.values(createGaugeScales(null, DEFAULT_SETTINGS)).flatMap(({ bands }) => bands)
  ).toEqual([]);
});

describe("in bar and °F", () => {
  const units = { pressureUnit: "bar", temperatureUnit: "fahrenheit" };
  const scales = createGaugeScales(ROTAX_LIMITS, units);

  test("threshold labels are converted", () => {
    expect(getThresholdLabels(scales.oilTemp)).toBe("122 194 230 266");
  });

  test("a minimum of 0.83 bar is labelled 0.9, the lowest readout inside the limit", () => {
    expect(getThresholdLabels(scales.oilPress)).toBe("0.9 2.0 5.0 7.0");
  });

  test("ticks lie at round display values", () => {
    expect(getTickLabels(scales.oilTemp)).toBe("150 200 250");
  });
});

test("an off-scale value clamps to 0–1", () => {
  expect([-40, 400].map((value) => calculateScaleFraction(ROTAX_SCALES.oilTemp, value))).toEqual([
    0, 1,
  ]);
});
