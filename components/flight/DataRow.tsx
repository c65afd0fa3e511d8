import type { PropsWithChildren } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { DataField } from "@/components/flight/DataField";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { GlassPanel } from "@/components/flight/GlassPanel";
import type { HomeValues } from "@/components/flight/homeValues";
import { useHomeValues } from "@/components/flight/useHomeValues";
import { useFlightTimeValue, useUtcValue } from "@/components/flight/useTimeValues";
import { FuelField } from "@/components/fuel/FuelField";
import { useBatteryStatus } from "@/hooks/useBatteryStatus";
import { useHasFuelEstimate } from "@/hooks/useFuel";
import { usePalette } from "@/hooks/usePalette";
import { FLIGHT_ACCESSIBILITY_TEXT, FLIGHT_TEXT } from "@/i18n/flightText";
import { formatNumber } from "@/utils/format";
import { getAbsoluteStyle, insetRect, ORIGIN } from "@/utils/geometry";

const { fields } = FLIGHT_TEXT;
const { labels } = FLIGHT_ACCESSIBILITY_TEXT;
const VALUE_SIZE = 19;
/** The least width of each cell, in canvas units. The cells share the remainder equally. */
const CELL_WIDTHS = { time: 96, fuel: 128, home: 214, battery: 88 };

interface CellProps extends PropsWithChildren<ViewProps> {
  width: number;
  scale: number;
}

interface BatteryCellProps {
  levelFraction: number;
  isCharging: boolean;
  scale: number;
}

function Cell({ width, scale, children, ...viewProps }: CellProps) {
  const palette = usePalette();
  return (
    <View {...viewProps} style={[styles.cell, { flexBasis: width * scale }]}>
      <View style={[styles.divider, { backgroundColor: palette.glassEdge }]} />
      {children}
    </View>
  );
}

function getAccessibilityProps(label: string, value: string): ViewProps {
  return { accessible: true, role: "img", "aria-label": label, "aria-valuetext": value };
}

function UtcCell({ scale }: { scale: number }) {
  const utc = useUtcValue();
  return (
    <Cell {...getAccessibilityProps(labels.utc, utc.value)} scale={scale} width={CELL_WIDTHS.time}>
      <DataField {...utc} scale={scale} valueSize={VALUE_SIZE} />
    </Cell>
  );
}

function HomeCell({ home, scale }: { home: HomeValues; scale: number }) {
  const color = home.isStale ? "overlayStaleText" : "overlayText";
  // Fixed widths keep the fields in position while their values change.
  const values = [
    { title: fields.home, value: home.bearing, unit: home.referenceLetter, width: 66 },
    { title: fields.distance, value: home.distance, unit: home.distanceUnit, width: 80 },
    { title: fields.time, value: home.time, unit: home.timeUnit, width: 52 },
  ];
  return (
    <Cell
      {...getAccessibilityProps(labels.home, home.accessibilityValue)}
      scale={scale}
      width={CELL_WIDTHS.home}
    >
      {values.map(({ width, ...value }) => (
        <View key={value.title} style={{ width: width * scale }}>
          <DataField {...value} color={color} scale={scale} valueSize={VALUE_SIZE} />
        </View>
      ))}
    </Cell>
  );
}

function BatteryCell({ levelFraction, isCharging, scale }: BatteryCellProps) {
  const palette = usePalette();
  const percent = formatNumber(100 * levelFraction);
  const title = isCharging ? fields.charging : fields.battery;
  const iconStyle = {
    width: 22 * scale,
    height: 12 * scale,
    marginLeft: 6 * scale,
    padding: 1.5 * scale,
    borderRadius: 3.5 * scale,
    borderWidth: scale,
    borderColor: palette.overlaySecondaryText,
  };
  const levelStyle = {
    flex: 1,
    width: `${100 * levelFraction}%`,
    borderRadius: 1.5 * scale,
    backgroundColor: palette[isCharging ? "overlayNormal" : "overlayText"],
  } as const;
  return (
    <Cell
      {...getAccessibilityProps(
        labels.battery,
        FLIGHT_ACCESSIBILITY_TEXT.formatBattery(percent, isCharging)
      )}
      scale={scale}
      width={CELL_WIDTHS.battery}
    >
      <DataField scale={scale} title={title} unit="%" value={percent} valueSize={VALUE_SIZE}>
        <View style={iconStyle}>
          <View style={levelStyle} />
        </View>
      </DataField>
    </Cell>
  );
}

/** A tablet's top row. The fields that have a value share its width; UTC is the first to be omitted. */
export function DataRow({ layout }: { layout: FlightLayout }) {
  const { topRow, statusChip, themeButton, scale } = layout;
  const flightTime = useFlightTimeValue();
  const hasFuelEstimate = useHasFuelEstimate();
  const home = useHomeValues();
  const { levelFraction, isCharging } = useBatteryStatus();
  const cellArea = insetRect(topRow, {
    left: 2 * (statusChip.x - topRow.x) + statusChip.width,
    right: themeButton.width,
  });
  const usedWidth =
    (flightTime === null ? 0 : CELL_WIDTHS.time) +
    (hasFuelEstimate ? CELL_WIDTHS.fuel : 0) +
    (home === null ? 0 : CELL_WIDTHS.home);
  const hasBattery = levelFraction !== null && usedWidth + CELL_WIDTHS.battery <= cellArea.width;
  const hasUtc = usedWidth + CELL_WIDTHS.battery + CELL_WIDTHS.time <= cellArea.width;

  return (
    <>
      <GlassPanel rect={topRow} scale={scale} />
      <View style={[getAbsoluteStyle(cellArea, scale), styles.row]}>
        {hasUtc ? <UtcCell scale={scale} /> : null}
        {flightTime !== null && (
          <Cell
            {...getAccessibilityProps(labels.flightTime, flightTime.value)}
            scale={scale}
            width={CELL_WIDTHS.time}
          >
            <DataField {...flightTime} scale={scale} valueSize={VALUE_SIZE} />
          </Cell>
        )}
        {hasFuelEstimate ? (
          <Cell scale={scale} width={CELL_WIDTHS.fuel}>
            <View style={{ width: CELL_WIDTHS.fuel * scale, height: topRow.height * scale }}>
              <FuelField
                rect={{ ...ORIGIN, width: CELL_WIDTHS.fuel, height: topRow.height }}
                scale={scale}
              />
            </View>
          </Cell>
        ) : null}
        {home !== null && <HomeCell home={home} scale={scale} />}
        {hasBattery ? (
          <BatteryCell isCharging={isCharging} levelFraction={levelFraction} scale={scale} />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  divider: { position: "absolute", left: 0, top: "18%", bottom: "18%", width: 1 },
});
