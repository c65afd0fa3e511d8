import type { EngineAlerts } from "@/domain/engine/alerts";
import {
  calculateEnduranceMin,
  calculateFuelPercent,
  calculateTotalFuelL,
  calculateUsableFuelL,
} from "@/domain/engine/fuel";
import {
  calculateScaleFraction,
  createGaugeScales,
  FUEL_SCALE,
  type GaugeScale,
  type GaugeScales,
} from "@/domain/engine/gaugeScales";
import { type EngineReadings, findHighestIndex, selectChannels } from "@/domain/engine/readings";
import {
  createPlainFormat,
  createUnitFormat,
  formatReadout,
  type ReadoutFormat,
  roundReadout,
} from "@/domain/engine/readoutFormat";
import {
  type AlertLevel,
  classifyValue,
  type EngineChannel,
  LOW_FUEL_THRESHOLD,
  NORMAL_STATE,
  type ValueState,
} from "@/domain/engine/thresholds";
import type { Aircraft } from "@/types/aircraft";
import type { DisplayUnits } from "@/types/settings";
import { formatHoursAndMinutes, formatNumber, MISSING_VALUE } from "@/utils/format";

const FUEL_DECIMAL_BELOW_PERCENT = 15;
const LOW_FUEL_SCALE = { ...FUEL_SCALE, format: createPlainFormat(0.1, 1) };

/** The inputs of the gauges that no sample changes. */
export interface GaugeConfiguration {
  aircraft: Aircraft;
  units: DisplayUnits;
  scales: GaugeScales;
}

export interface GaugeReading {
  /** The digits, without a unit. */
  text: string;
  /** Position on the scale from 0 to 1; null for a missing value or a readout without a scale. */
  fraction: number | null;
  /** The level of the displayed value, which colours its digits, pointer and band. */
  level: AlertLevel;
  /** Index into the scale's `bands`; -1 for a missing value or a scale without bands. */
  bandIndex: number;
  /** Clears later than `level` by the clear delay, and persists while the value is missing. */
  alert: ValueState;
  /** True for the highest known temperature among the cylinders. */
  isHighest: boolean;
  /** As `isHighest`, but false while fewer than two temperatures are known. */
  isHottest: boolean;
}

type FuelChannel = "fuelFlow" | "tankPercent" | "tankQuantity" | "fuelTotal" | "endurance";

export type GaugeChannel = EngineChannel | FuelChannel;

/** A channel has one reading per cylinder, one per tank, or a single one. */
export type GaugeReadings = Record<GaugeChannel, GaugeReading[]>;

interface EngineStatus {
  readings: EngineReadings;
  alerts: EngineAlerts;
}

export const MISSING_READING: GaugeReading = {
  text: MISSING_VALUE,
  fraction: null,
  level: "normal",
  bandIndex: -1,
  alert: NORMAL_STATE,
  isHighest: false,
  isHottest: false,
};

export function createGaugeConfiguration(
  aircraft: Aircraft,
  units: DisplayUnits
): GaugeConfiguration {
  return { aircraft, units, scales: createGaugeScales(aircraft.limits, units) };
}

function createTextReading(text: string): GaugeReading {
  return { ...MISSING_READING, text };
}

function createScaleReading(
  value: number | null,
  scale: GaugeScale,
  { level: alertLevel, isLow }: ValueState = NORMAL_STATE
): GaugeReading {
  const alert = { level: alertLevel, isLow };
  if (value === null) {
    return { ...MISSING_READING, alert };
  }
  const { level } = classifyValue(value, scale.thresholds);
  const valueOnScale = Math.min(value, scale.maximum);
  return {
    ...MISSING_READING,
    text: formatReadout(value, scale.format, scale.thresholds),
    fraction: calculateScaleFraction(scale, value),
    level,
    bandIndex: scale.bands.findIndex((band) => band.level === level && valueOnScale <= band.to),
    alert,
  };
}

/** Returns the quantity in the display unit, on the same side of the low-fuel limit as its percentage. */
function roundTankQuantity(
  levelL: number | null,
  capacityL: number | null,
  format: ReadoutFormat
): number | null {
  const percent = calculateFuelPercent(levelL, capacityL);
  if (percent === null || capacityL === null) {
    return levelL === null ? null : roundReadout(levelL, format);
  }
  const threshold = { ...LOW_FUEL_THRESHOLD, value: (LOW_FUEL_THRESHOLD.value * capacityL) / 100 };
  return roundReadout((percent * capacityL) / 100, format, [threshold]);
}

function formatEndurance(enduranceMin: number | null): string {
  return enduranceMin === null ? MISSING_VALUE : formatHoursAndMinutes(enduranceMin);
}

function createFuelReadings(
  { readings: { fuelFlowLph, tankLevels }, alerts }: EngineStatus,
  { aircraft: { tanks }, units }: GaugeConfiguration
): Pick<GaugeReadings, FuelChannel> {
  const format = createUnitFormat(units.volumeUnit);
  const tankStates = tanks.map(({ order, capacity }) => {
    const levelL = calculateUsableFuelL(tankLevels[order] ?? null, capacity);
    const percent = calculateFuelPercent(levelL, capacity);
    return { levelL, percent, quantity: roundTankQuantity(levelL, capacity, format) };
  });
  const totalFuelL = calculateTotalFuelL(tankStates.map(({ levelL }) => levelL));
  // The sum of the displayed quantities, so that the total of a single tank equals its quantity.
  const totalQuantity = tankStates.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0);
  return {
    fuelFlow: [createTextReading(formatReadout(fuelFlowLph, format))],
    tankPercent: tankStates.map(({ percent }, index) => {
      const hasDecimal = percent !== null && percent < FUEL_DECIMAL_BELOW_PERCENT;
      const scale = hasDecimal ? LOW_FUEL_SCALE : FUEL_SCALE;
      return createScaleReading(percent, scale, alerts.tanks[index]);
    }),
    tankQuantity: tankStates.map(({ quantity }) =>
      createTextReading(formatNumber(quantity, format.decimalCount))
    ),
    fuelTotal: [
      createTextReading(
        formatNumber(totalFuelL === null ? null : totalQuantity, format.decimalCount)
      ),
    ],
    endurance: [createTextReading(formatEndurance(calculateEnduranceMin(totalFuelL, fuelFlowLph)))],
  };
}

export function createGaugeReadings(
  status: EngineStatus,
  configuration: GaugeConfiguration
): GaugeReadings {
  const { readings, alerts } = status;
  const { aircraft, scales } = configuration;

  function createSingleReading(channel: Exclude<EngineChannel, "egt" | "cht">): GaugeReading[] {
    return [createScaleReading(readings[channel], scales[channel], alerts[channel])];
  }

  function createCylinderReadings(channel: "egt" | "cht"): GaugeReading[] {
    const temperaturesC = selectChannels(readings[channel], aircraft.profile.cylinderCount);
    const highestIndex = findHighestIndex(temperaturesC);
    const knownCount = temperaturesC.filter((temperatureC) => temperatureC !== null).length;
    return temperaturesC.map((temperatureC, index) => ({
      ...createScaleReading(temperatureC, scales[channel], alerts[channel][index]),
      isHighest: index === highestIndex,
      isHottest: index === highestIndex && knownCount > 1,
    }));
  }

  return {
    rpm: createSingleReading("rpm"),
    oilPress: createSingleReading("oilPress"),
    oilTemp: createSingleReading("oilTemp"),
    coolant: createSingleReading("coolant"),
    egt: createCylinderReadings("egt"),
    cht: createCylinderReadings("cht"),
    ...createFuelReadings(status, configuration),
  };
}
