import { type Alert, type AlertLevel, type EngineAlerts, NO_ALERT } from "@/domain/engine/alerts";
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
  formatInUnit,
  type GaugeScale,
  type GaugeScales,
} from "@/domain/engine/gaugeScales";
import { type EngineReadings, findHottestIndex, selectChannels } from "@/domain/engine/readings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { Aircraft } from "@/types/aircraft";
import type { DisplayUnits, Unit, VolumeUnit } from "@/types/settings";
import { formatNumber, MISSING_VALUE } from "@/utils/format";

const RPM_READOUT_STEP = 10;
const FUEL_DECIMAL_BELOW_PERCENT = 15;

/** The inputs of the gauges that no sample changes. */
export interface GaugeConfiguration {
  aircraft: Aircraft;
  units: DisplayUnits;
  scales: GaugeScales;
}

export interface GaugeReading {
  text: string;
  /** Position on the scale from 0 to 1; null for a missing value or a readout without a scale. */
  fraction: number | null;
  level: AlertLevel;
  isLow: boolean;
  isHottest: boolean;
}

type FuelChannel = "fuelFlow" | "tankPercent" | "tankQuantity" | "fuelTotal" | "endurance";

export type GaugeChannel = keyof GaugeScales | FuelChannel;

/** A channel has one reading per cylinder, one per tank, or a single one. */
export type GaugeReadings = Record<GaugeChannel, GaugeReading[]>;

interface EngineStatus {
  readings: EngineReadings;
  alerts: EngineAlerts;
}

export function createGaugeConfiguration(
  aircraft: Aircraft,
  units: DisplayUnits
): GaugeConfiguration {
  return { aircraft, units, scales: createGaugeScales(aircraft.limits, units) };
}

/** Rounds down, so that the readout reaches the redline together with the alert. */
function formatRpm(rpm: number | null): string {
  return formatNumber(rpm === null ? null : rpm - (rpm % RPM_READOUT_STEP));
}

function formatFuelPercent(percent: number | null): string {
  return percent === null
    ? MISSING_VALUE
    : `${formatNumber(percent, percent < FUEL_DECIMAL_BELOW_PERCENT ? 1 : 0)}%`;
}

function formatVolume(volumeL: number | null, unit: VolumeUnit): string {
  return volumeL === null
    ? MISSING_VALUE
    : `${formatInUnit(volumeL, unit)} ${ENGINE_TEXT.shortVolumeSymbols[unit]}`;
}

function formatEndurance(enduranceMin: number | null): string {
  return enduranceMin === null
    ? MISSING_VALUE
    : `${Math.floor(enduranceMin / 60)}:${String(enduranceMin % 60).padStart(2, "0")}`;
}

function createTextReading(text: string): GaugeReading {
  return { text, fraction: null, level: "normal", isLow: false, isHottest: false };
}

function createScaleReading(
  text: string,
  value: number | null,
  scale: GaugeScale,
  { level, isLow }: Alert = NO_ALERT
): GaugeReading {
  const fraction = value === null ? null : calculateScaleFraction(scale, value);
  return { text, fraction, level, isLow, isHottest: false };
}

function createFuelReadings(
  { readings, alerts }: EngineStatus,
  { aircraft, units }: GaugeConfiguration
): Pick<GaugeReadings, FuelChannel> {
  const { fuelFlowLph, tankLevels } = readings;
  const levelsL = aircraft.tanks.map(({ order, capacity }) =>
    calculateUsableFuelL(tankLevels[order] ?? null, capacity)
  );
  const totalFuelL = calculateTotalFuelL(levelsL);
  return {
    fuelFlow: [createTextReading(formatInUnit(fuelFlowLph, units.volumeUnit))],
    tankPercent: aircraft.tanks.map(({ capacity }, index) => {
      const percent = calculateFuelPercent(levelsL[index] ?? null, capacity);
      return createScaleReading(
        formatFuelPercent(percent),
        percent,
        FUEL_SCALE,
        alerts.tanks[index]
      );
    }),
    tankQuantity: levelsL.map((levelL) =>
      createTextReading(formatVolume(levelL, units.volumeUnit))
    ),
    fuelTotal: [createTextReading(formatVolume(totalFuelL, units.volumeUnit))],
    endurance: [createTextReading(formatEndurance(calculateEnduranceMin(totalFuelL, fuelFlowLph)))],
  };
}

export function createGaugeReadings(
  status: EngineStatus,
  configuration: GaugeConfiguration
): GaugeReadings {
  const { readings, alerts } = status;
  const { aircraft, units, scales } = configuration;

  function createUnitReading(
    channel: "oilPress" | "oilTemp" | "coolant",
    unit: Unit
  ): GaugeReading {
    const value = readings[channel];
    return createScaleReading(formatInUnit(value, unit), value, scales[channel], alerts[channel]);
  }

  function createCylinderReadings(channel: "egt" | "cht"): GaugeReading[] {
    const temperaturesC = selectChannels(readings[channel], aircraft.profile.cylinderCount);
    const hottestIndex = findHottestIndex(temperaturesC);
    return temperaturesC.map((temperatureC, index) => {
      const text = formatInUnit(temperatureC, units.temperatureUnit);
      return {
        ...createScaleReading(text, temperatureC, scales[channel], alerts[channel][index]),
        isHottest: index === hottestIndex,
      };
    });
  }

  return {
    rpm: [createScaleReading(formatRpm(readings.rpm), readings.rpm, scales.rpm, alerts.rpm)],
    oilPress: [createUnitReading("oilPress", units.pressureUnit)],
    oilTemp: [createUnitReading("oilTemp", units.temperatureUnit)],
    coolant: [createUnitReading("coolant", units.temperatureUnit)],
    egt: createCylinderReadings("egt"),
    cht: createCylinderReadings("cht"),
    ...createFuelReadings(status, configuration),
  };
}
