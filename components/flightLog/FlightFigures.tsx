import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Quantity } from "@/components/ui/Quantity";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { formatHours } from "@/domain/flightLog/flightFormat";
import { usePalette } from "@/hooks/usePalette";
import { useDisplayUnits } from "@/hooks/usePreferences";
import { FLIGHT_LOG_TEXT as TEXT } from "@/i18n/flightLogText";
import type { LoggedFlight } from "@/types/flightLog";
import type { Unit } from "@/types/settings";
import { formatNumber, formatSignedNumber, MISSING_VALUE } from "@/utils/format";
import { roundToStep } from "@/utils/numbers";
import { convertToDisplayUnit, UNITS } from "@/utils/units";

/** The scale of the G range, which extends to include the flight's own values. */
const DEFAULT_SCALE_G = { minimum: -1, maximum: 4 };
const MAX_SCALE_STEP_COUNT = 6;
const ALTITUDE_STEP_FT = 10;

interface FigureProps {
  label: string;
  /** Null for a value that the flight does not have. */
  value: string | null;
  unit?: string;
  isLarge: boolean;
  /** Replaces the rendering of `value`. */
  children?: ReactNode;
}

function Figure({ label, value, unit, isLarge, children }: FigureProps) {
  const variant = isLarge ? "display" : "largeNumeral";
  const accessibilityText = value === null ? TEXT.unknown : [value, unit ?? []].flat().join(" ");
  return (
    <View accessible aria-label={label} aria-valuetext={accessibilityText} style={styles.figure}>
      <AppText color="secondaryText" variant="overline">
        {label}
      </AppText>
      {value === null ? (
        <Quantity color="staleText" value={MISSING_VALUE} variant={variant} />
      ) : (
        (children ?? <Quantity unit={unit} value={value} variant={variant} />)
      )}
    </View>
  );
}

function LoadFactorFigure({ flight, isLarge }: { flight: LoggedFlight; isLarge: boolean }) {
  const minText = formatSignedNumber(flight.minLoadFactorG, 1);
  const maxText = formatSignedNumber(flight.maxLoadFactorG, 1);
  const separator = ` ${TEXT.rangeSeparator} `;
  const value = flight.minLoadFactorG === null ? null : minText + separator + maxText;
  return (
    <Figure isLarge={isLarge} label={TEXT.loadFactorRange} value={value}>
      <AppText variant={isLarge ? "display" : "largeNumeral"}>
        {minText}
        <AppText color="secondaryText" variant="caption">
          {separator}
        </AppText>
        {maxText}
      </AppText>
    </Figure>
  );
}

function LoadFactorBar({ minG, maxG }: { minG: number; maxG: number }) {
  const palette = usePalette();
  const lowestG = Math.min(DEFAULT_SCALE_G.minimum, minG);
  const highestG = Math.max(DEFAULT_SCALE_G.maximum, maxG);
  const stepG = Math.ceil((highestG - lowestG) / MAX_SCALE_STEP_COUNT);
  const startG = Math.floor(lowestG / stepG) * stepG;
  const spanG = Math.ceil(highestG / stepG) * stepG - startG;
  const getPercent = (offsetG: number) => `${(offsetG / spanG) * 100}%` as const;
  const range = { left: getPercent(minG - startG), width: getPercent(maxG - minG) };
  return (
    <View aria-hidden style={styles.loadFactorBar}>
      <View style={[styles.track, { backgroundColor: palette.gaugeTrack }]}>
        <View style={[styles.track, styles.range, range, { backgroundColor: palette.accent }]} />
      </View>
      <View style={styles.scale}>
        {Array.from({ length: spanG / stepG + 1 }, (_, index) => startG + index * stepG).map(
          (valueG) => (
            <AppText
              color="secondaryText"
              key={valueG}
              style={styles.scaleLabel}
              variant="overline"
            >
              {formatNumber(valueG)}
            </AppText>
          )
        )}
      </View>
    </View>
  );
}

function formatInUnit(storedValue: number | null, unit: Unit, decimalCount: number) {
  return storedValue === null
    ? null
    : formatNumber(convertToDisplayUnit(storedValue, unit), decimalCount);
}

interface FlightFiguresProps {
  flight: LoggedFlight;
  /** The aircraft's total at the end of this flight; null if it is unknown. */
  totalAfterFlightMin: number | null;
  isLarge: boolean;
  rowStyle: StyleProp<ViewStyle>;
}

/** The extremes and the fuel of a flight. The large layout adds the total and the G scale. */
export function FlightFigures({
  flight,
  totalAfterFlightMin,
  isLarge,
  rowStyle,
}: FlightFiguresProps) {
  const { speedUnit, volumeUnit } = useDisplayUnits();
  const { maxAltitudeFt, maxGroundSpeedKt, fuelUsedL, minLoadFactorG, maxLoadFactorG } = flight;
  return (
    <>
      <Divider />
      <View style={[styles.row, rowStyle]}>
        <Figure
          isLarge={isLarge}
          label={TEXT.maxAltitude}
          unit={TEXT.altitudeSymbol}
          value={
            maxAltitudeFt === null
              ? null
              : formatNumber(roundToStep(maxAltitudeFt, ALTITUDE_STEP_FT))
          }
        />
        <Figure
          isLarge={isLarge}
          label={TEXT.maxGroundSpeed}
          unit={UNITS[speedUnit].symbol}
          value={formatInUnit(maxGroundSpeedKt, speedUnit, 0)}
        />
      </View>
      <Divider />
      <View style={[styles.row, rowStyle]}>
        <Figure
          isLarge={isLarge}
          label={TEXT.fuelUsed}
          unit={UNITS[volumeUnit].symbol}
          value={formatInUnit(fuelUsedL, volumeUnit, volumeUnit === "litre" ? 0 : 1)}
        />
        {isLarge ? (
          <Figure
            isLarge
            label={TEXT.totalAfterFlight}
            unit={TEXT.hourSymbol}
            value={totalAfterFlightMin === null ? null : formatHours(totalAfterFlightMin)}
          />
        ) : (
          <LoadFactorFigure flight={flight} isLarge={false} />
        )}
      </View>
      {isLarge ? (
        <>
          <Divider />
          <View style={[styles.row, rowStyle]}>
            <LoadFactorFigure flight={flight} isLarge />
            {minLoadFactorG !== null && maxLoadFactorG !== null && (
              <LoadFactorBar maxG={maxLoadFactorG} minG={minLoadFactorG} />
            )}
          </View>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", alignContent: "center" },
  // A figure that needs more than half of the row, as with large text, takes a line of its own.
  figure: { minWidth: "50%", maxWidth: "100%" },
  loadFactorBar: { flex: 1, minWidth: "40%", gap: GAPS.sm, paddingTop: GAPS.lg },
  track: { height: 8, borderRadius: CORNER_RADII.capsule },
  range: { position: "absolute", minWidth: 8 },
  // Half a label's width on each side centres the end labels under the ends of the track.
  scale: { flexDirection: "row", justifyContent: "space-between", marginHorizontal: -GAPS.md },
  scaleLabel: { width: 2 * GAPS.md, textAlign: "center" },
});
