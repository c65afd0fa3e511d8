import { StyleSheet, View } from "react-native";
import { formatTankAccessibilityValue } from "@/components/fuel/fuelAccessibility";
import { LevelBar } from "@/components/fuel/LevelBar";
import { AppIcon } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import type { ColorName } from "@/constants/palettes";
import type { FuelSummary, TankSummary } from "@/domain/fuel/fuelSummary";
import { useFuelSummary } from "@/hooks/useFuel";
import { FUEL_TEXT } from "@/i18n/fuelText";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

const LABEL_SIZE = 10;
const MARKER_SIZE = 8;
const SIDE_PADDING = 10;
const LARGE_SIZES = { value: 15, bar: 10 };
const SMALL_SIZES = { value: 11, bar: 4 };
const MAX_LARGE_TANK_COUNT = 2;
const MAX_SHORT_NAME_LENGTH = 5;

function getColors(
  { unconfirmedReason }: FuelSummary,
  { isLow, isFeeding }: TankSummary
): Record<"name" | "value" | "bar", ColorName> {
  if (unconfirmedReason !== null) {
    return { name: "overlayStaleText", value: "overlayStaleText", bar: "overlayStaleText" };
  }
  const name = isFeeding ? "overlayAccent" : "overlaySecondaryText";
  if (isLow) {
    return { name, value: "overlayWarning", bar: "overlayWarningBand" };
  }
  return { name, value: "overlayText", bar: isFeeding ? "overlayAccent" : "overlayHatch" };
}

interface TankLineProps {
  summary: FuelSummary;
  tank: TankSummary;
  scale: number;
}

function hasLongTankName({ tanks }: FuelSummary): boolean {
  return tanks.some(({ name }) => name.length > MAX_SHORT_NAME_LENGTH);
}

function UnitLabel({ summary, scale }: Omit<TankLineProps, "tank">) {
  return (
    <InstrumentText
      color="overlaySecondaryText"
      size={LABEL_SIZE * scale}
      style={{ marginLeft: 2 * scale }}
    >
      {FUEL_TEXT.volumeSymbols[summary.unit]}
    </InstrumentText>
  );
}

function TankLine({ summary, tank, scale }: TankLineProps) {
  const colors = getColors(summary, tank);
  const hasLongName = hasLongTankName(summary);
  const sizes = summary.tanks.length > MAX_LARGE_TANK_COUNT ? SMALL_SIZES : LARGE_SIZES;
  // A long name needs the whole line, so its marker moves into the card's padding.
  const markerMargin = hasLongName
    ? { marginLeft: -MARKER_SIZE * scale }
    : { marginRight: 2 * scale };
  return (
    <View
      accessible
      aria-label={FUEL_TEXT.accessibility.formatTankLabel(tank.name)}
      aria-valuetext={formatTankAccessibilityValue(summary, tank)}
      role="img"
    >
      <View style={styles.line}>
        {tank.isFeeding && !summary.isFeedUnknown ? (
          <View style={markerMargin}>
            <AppIcon color={colors.name} name="play" size={MARKER_SIZE * scale} />
          </View>
        ) : null}
        <InstrumentText color={colors.name} size={LABEL_SIZE * scale} style={styles.name}>
          {hasLongName ? tank.name : tank.name.toUpperCase()}
        </InstrumentText>
        <InstrumentText
          color={colors.value}
          size={(hasLongName ? SMALL_SIZES : sizes).value * scale}
        >
          {tank.levelText}
        </InstrumentText>
        {hasLongName ? null : <UnitLabel scale={scale} summary={summary} />}
      </View>
      <LevelBar
        color={colors.bar}
        percent={tank.percent}
        scale={scale * 0.7}
        style={{ height: sizes.bar * scale, marginTop: scale, borderRadius: 2 * scale }}
        trackColor="overlayTrack"
      />
    </View>
  );
}

/** Each tank's estimated level, over the glass of the tablet's side card. */
export function TankEstimateCard({ rect, scale }: { rect: Rect; scale: number }) {
  const summary = useFuelSummary();
  if (summary === null) {
    return null;
  }
  const padding = { paddingHorizontal: SIDE_PADDING * scale, paddingTop: 7 * scale };
  return (
    <View style={[styles.card, getAbsoluteStyle(rect, scale), padding]}>
      <View style={styles.line}>
        <InstrumentText color="overlaySecondaryText" size={LABEL_SIZE * scale} style={styles.name}>
          {FUEL_TEXT.field.tanksTitle}
        </InstrumentText>
        {hasLongTankName(summary) ? <UnitLabel scale={scale} summary={summary} /> : null}
      </View>
      <View style={[styles.tanks, { paddingBottom: 4 * scale }]}>
        {summary.tanks.map((tank) => (
          <TankLine key={tank.id} scale={scale} summary={summary} tank={tank} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { pointerEvents: "none" },
  tanks: { flex: 1, justifyContent: "space-evenly" },
  line: { flexDirection: "row", alignItems: "baseline" },
  name: { flex: 1 },
});
