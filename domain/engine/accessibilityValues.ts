import type { GaugeReading, GaugeReadings } from "@/domain/engine/gaugeReadings";
import { ENGINE_TEXT } from "@/i18n/engineText";
import type { DisplayUnits } from "@/types/settings";
import { MISSING_VALUE } from "@/utils/format";
import { UNITS } from "@/utils/units";

const { accessibility } = ENGINE_TEXT;

export type AccessibilityChannel = keyof typeof accessibility.labels;

/** A channel, or a tank by its index. */
export type AccessibilityValueKey = AccessibilityChannel | `tank${number}`;

/** `values` contains only the known values, each with its unit. */
function describeGauge(values: string[], { alert, isHottest }: GaugeReading): string {
  const direction = alert.isLow ? accessibility.low : accessibility.high;
  return [
    ...(values.length > 0 ? values : [accessibility.missing]),
    ...(isHottest ? [accessibility.hottest] : []),
    ...(alert.level === "normal" ? [] : [`${direction} ${accessibility[alert.level]}`]),
  ].join(", ");
}

function listKnownValues(reading: GaugeReading | undefined, unitSuffix: string): string[] {
  return reading === undefined || reading.text === MISSING_VALUE ? [] : [reading.text + unitSuffix];
}

function describeChannel(readings: GaugeReading[], unitSymbol: string): string {
  return readings
    .map((reading) => describeGauge(listKnownValues(reading, ` ${unitSymbol}`), reading))
    .map((text, index) =>
      readings.length === 1 ? text : accessibility.formatCylinder(index + 1, text)
    )
    .join("; ");
}

/** Returns the accessibility value of each gauge. */
export function createAccessibilityValues(
  readings: GaugeReadings,
  units: DisplayUnits
): Record<AccessibilityValueKey, string> {
  const temperatureSymbol = UNITS[units.temperatureUnit].symbol;
  const volumeSymbol = ENGINE_TEXT.shortVolumeSymbols[units.volumeUnit];
  const tankEntries = readings.tankPercent.map((percent, index) => {
    const quantities = listKnownValues(readings.tankQuantity[index], ` ${volumeSymbol}`);
    return [
      `tank${index}`,
      describeGauge([...listKnownValues(percent, "%"), ...quantities], percent),
    ] as const;
  });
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
    fuelTotal: describeChannel(readings.fuelTotal, volumeSymbol),
    endurance: describeChannel(readings.endurance, accessibility.enduranceUnit),
    ...Object.fromEntries(tankEntries),
  };
}
