import {
  createPlainFormat,
  createUnitFormat,
  formatReadout,
  type ReadoutFormat,
} from "@/domain/engine/readoutFormat";
import {
  type AlertLevel,
  classifyValue,
  type EngineChannel,
  LOW_FUEL_THRESHOLD,
  listThresholds,
  type Threshold,
} from "@/domain/engine/thresholds";
import type { EngineLimits } from "@/types/aircraft";
import type { DisplayUnits, Unit } from "@/types/settings";
import { formatNumber } from "@/utils/format";
import { clampToRange } from "@/utils/numbers";
import { convertToDisplayUnit, convertToStoredUnit } from "@/utils/units";

interface ScaleRange {
  minimum: number;
  maximum: number;
}

/** Values are in the stored unit and only text is converted, so a unit change moves no pointer. */
export interface GaugeScale extends ScaleRange {
  format: ReadoutFormat;
  /** Empty on a neutral gauge, which has no limit. */
  thresholds: (Threshold & { label: string })[];
  /** The intervals between the thresholds; empty on a neutral gauge. */
  bands: { from: number; to: number; level: AlertLevel }[];
  /** Graduations. A minor one has no label. */
  ticks: { value: number; label: string | null }[];
}

export type GaugeScales = Record<EngineChannel, GaugeScale>;

/** The fraction of a scale that continues past a limit, so that an exceedance is visible. */
const OVERRANGE_RATIO = 0.11;
const RPM_FORMAT = createPlainFormat(10, 0);
const NEUTRAL_MAXIMUM_RPM = 7000;
/** A tachometer up to this speed is labelled in hundreds, as on direct-drive engines. */
const MAX_RPM_LABELLED_IN_HUNDREDS = 4000;
const MAX_LABELLED_TICK_COUNT = 6;

/** `startRatio` of the limit is the scale's minimum, which omits non-operating temperatures. */
const TEMPERATURE_SCALES = {
  coolant: { startRatio: 0.33, neutralRange: { minimum: 0, maximum: 150 } },
  egt: { startRatio: 0.55, neutralRange: { minimum: 400, maximum: 950 } },
  cht: { startRatio: 0.37, neutralRange: { minimum: 40, maximum: 280 } },
};

/** Returns the position of `value` on the scale, clamped to 0–1. */
export function calculateScaleFraction({ minimum, maximum }: ScaleRange, value: number): number {
  return clampToRange((value - minimum) / (maximum - minimum), 0, 1);
}

/** Returns the factor by which the tachometer's labels are multiplied. */
export function getRpmMultiplier({ maximum }: ScaleRange): number {
  return maximum <= MAX_RPM_LABELLED_IN_HUNDREDS ? 100 : 1000;
}

function createBands({ minimum, maximum }: ScaleRange, thresholds: Threshold[]) {
  const bands: GaugeScale["bands"] = [];
  let from = minimum;
  for (const to of [...thresholds.map(({ value }) => value), maximum]) {
    const { level } = classifyValue((from + to) / 2, thresholds);
    const previousBand = bands.at(-1);
    if (previousBand?.level === level) {
      previousBand.to = to;
    } else {
      bands.push({ from, to, level });
    }
    from = to;
  }
  return thresholds.length === 0 ? [] : bands;
}

/** Returns ticks at round display values; every second one is labelled. */
function createUnitTicks({ minimum, maximum }: ScaleRange, unit: Unit): GaugeScale["ticks"] {
  const start = convertToDisplayUnit(minimum, unit);
  const end = convertToDisplayUnit(maximum, unit);
  const minLabelStep = (end - start) / MAX_LABELLED_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minLabelStep));
  const labelStep =
    magnitude * ([1, 2, 5].find((ratio) => ratio * magnitude >= minLabelStep) ?? 10);
  const decimalCount = Math.max(0, -Math.floor(Math.log10(labelStep)));
  const tickStep = labelStep / 2;
  const ticks: GaugeScale["ticks"] = [];
  for (let index = Math.ceil(start / tickStep); index * tickStep <= end; index += 1) {
    ticks.push({
      value: convertToStoredUnit(index * tickStep, unit),
      label: index % 2 === 0 ? formatNumber(index * tickStep, decimalCount) : null,
    });
  }
  return ticks;
}

function createUnitScale(range: ScaleRange, thresholds: Threshold[], unit: Unit): GaugeScale {
  const format = createUnitFormat(unit, thresholds);
  return {
    ...range,
    format,
    thresholds: thresholds.map((threshold) => ({
      ...threshold,
      label: formatReadout(threshold.value, format, thresholds),
    })),
    bands: createBands(range, thresholds),
    ticks: createUnitTicks(range, unit),
  };
}

function createRpmScale(limits: EngineLimits | null): GaugeScale {
  const thresholds = listThresholds(limits, "rpm");
  const maximum = limits
    ? Math.ceil((limits.rpmRedline * (1 + OVERRANGE_RATIO)) / 500) * 500
    : NEUTRAL_MAXIMUM_RPM;
  const range = { minimum: 0, maximum };
  const multiplier = getRpmMultiplier(range);
  const [tickStep, labelStep] = multiplier === 100 ? [100, 500] : [250, 1000];
  return {
    ...range,
    format: RPM_FORMAT,
    thresholds: thresholds.map((threshold) => ({ ...threshold, label: String(threshold.value) })),
    bands: createBands(range, thresholds),
    ticks: Array.from({ length: maximum / tickStep + 1 }, (_, index) => {
      const value = index * tickStep;
      return { value, label: value % labelStep === 0 ? String(value / multiplier) : null };
    }),
  };
}

function getOilTemperatureRange({ oilTempMin, oilTempMax }: EngineLimits): ScaleRange {
  const overrangeC = (oilTempMax - oilTempMin) * OVERRANGE_RATIO;
  return { minimum: oilTempMin - overrangeC, maximum: oilTempMax + overrangeC };
}

function createTemperatureScale(
  limits: EngineLimits | null,
  channel: keyof typeof TEMPERATURE_SCALES,
  unit: Unit
): GaugeScale {
  const { startRatio, neutralRange } = TEMPERATURE_SCALES[channel];
  const thresholds = listThresholds(limits, channel);
  const [limit] = thresholds;
  if (limit === undefined) {
    return createUnitScale(neutralRange, thresholds, unit);
  }
  const minimum = startRatio * limit.value;
  const maximum = limit.value + (limit.value - minimum) * OVERRANGE_RATIO;
  return createUnitScale({ minimum, maximum }, thresholds, unit);
}

export function createGaugeScales(
  limits: EngineLimits | null,
  { pressureUnit, temperatureUnit }: DisplayUnits
): GaugeScales {
  return {
    rpm: createRpmScale(limits),
    oilPress: createUnitScale(
      { minimum: 0, maximum: limits ? limits.oilPressMax * (1 + OVERRANGE_RATIO) : 120 },
      listThresholds(limits, "oilPress"),
      pressureUnit
    ),
    oilTemp: createUnitScale(
      limits ? getOilTemperatureRange(limits) : { minimum: 0, maximum: 160 },
      listThresholds(limits, "oilTemp"),
      temperatureUnit
    ),
    coolant: createTemperatureScale(limits, "coolant", temperatureUnit),
    egt: createTemperatureScale(limits, "egt", temperatureUnit),
    cht: createTemperatureScale(limits, "cht", temperatureUnit),
  };
}

const PERCENT_RANGE = { minimum: 0, maximum: 100 };

export const FUEL_SCALE: GaugeScale = {
  ...PERCENT_RANGE,
  format: createPlainFormat(1, 0),
  thresholds: [{ ...LOW_FUEL_THRESHOLD, label: String(LOW_FUEL_THRESHOLD.value) }],
  bands: createBands(PERCENT_RANGE, [LOW_FUEL_THRESHOLD]),
  ticks: [25, 50, 75].map((value) => ({ value, label: value === 50 ? String(value) : null })),
};
