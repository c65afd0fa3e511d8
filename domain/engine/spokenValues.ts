import type { GaugeReading, GaugeReadings } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { DisplayUnits } from "@/types/settings";
import { MISSING_VALUE } from "@/utils/format";
import { UNITS } from "@/utils/units";

const { spoken } = ENGINE_TEXT;

export type SpokenChannel = keyof typeof spoken.labels;

/** A channel, or a tank by its index. */
export type SpokenValueKey = SpokenChannel | `tank${number}`;

function describeAlert({ level, isLow }: GaugeReading): string[] {
  return level === "normal" ? [] : [`${isLow ? spoken.low : spoken.high} ${spoken[level]}`];
}

function describeReading(reading: GaugeReading, unitSymbol: string): string {
  const value = reading.text === MISSING_VALUE ? spoken.missing : `${reading.text} ${unitSymbol}`;
  return [value, ...(reading.isHottest ? [spoken.hottest] : []), ...describeAlert(reading)].join(
    ", "
  );
}

function describeChannel(readings: GaugeReading[], unitSymbol: string): string {
  return readings
    .map((reading) => describeReading(reading, unitSymbol))
    .map((text, index) => (readings.length === 1 ? text : spoken.formatCylinder(index + 1, text)))
    .join("; ");
}

function describeTank(percent: GaugeReading, quantityText = MISSING_VALUE): string {
  const values = [percent.text, quantityText].filter((text) => text !== MISSING_VALUE);
  return [...(values.length > 0 ? values : [spoken.missing]), ...describeAlert(percent)].join(", ");
}

/** Returns what a screen reader announces for each gauge. */
export function createSpokenValues(
  readings: GaugeReadings,
  units: DisplayUnits
): Record<SpokenValueKey, string> {
  const temperatureSymbol = UNITS[units.temperatureUnit].symbol;
  const tankEntries = readings.tankPercent.map(
    (percent, index) =>
      [`tank${index}`, describeTank(percent, readings.tankQuantity[index]?.text)] as const
  );
  return {
    rpm: describeChannel(readings.rpm, ENGINE_TEXT.titles.rpm),
    oilPress: describeChannel(readings.oilPress, UNITS[units.pressureUnit].symbol),
    oilTemp: describeChannel(readings.oilTemp, temperatureSymbol),
    coolant: describeChannel(readings.coolant, temperatureSymbol),
    egt: describeChannel(readings.egt, temperatureSymbol),
    cht: describeChannel(readings.cht, temperatureSymbol),
    fuelFlow: describeChannel(
      readings.fuelFlow,
      ENGINE_TEXT.formatFlowSymbol(UNITS[units.volumeUnit].symbol)
    ),
    // The text of the total already ends with its unit.
    fuelTotal: describeChannel(readings.fuelTotal, "").trimEnd(),
    endurance: describeChannel(readings.endurance, spoken.enduranceUnit),
    ...Object.fromEntries(tankEntries),
  };
}
