import { StyleSheet, View } from "react-native";
import { FuelQuantity, FuelTitle } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import type { FuelSummary } from "@/domain/fuel/fuelSummary";
import { usePalette } from "@/hooks/usePalette";
import { FUEL_TEXT as TEXT } from "@/i18n/fuelText";
import { MISSING_VALUE } from "@/utils/format";

/** On a phone, the values shrink when the total and the burn rate have more characters than this. */
const MAX_LARGE_VALUES_LENGTH = 5;
const SIDE_COLUMN_WIDTH = 205;

function listStatistics({ unit, totalText, burnRateText, ...summary }: FuelSummary) {
  const { statistics } = TEXT;
  return [
    { ...statistics.total, value: totalText, unit: TEXT.volumeSymbols[unit] },
    { ...statistics.burnRate, value: burnRateText, unit: TEXT.formatFlowSymbol(unit) },
    {
      ...(summary.feedingTankName === null ? statistics.burnTime : statistics.timeOnTank),
      value: String(summary.timeOnTankMin ?? MISSING_VALUE),
      unit: TEXT.minutes,
    },
  ];
}

/** The total, the burn rate and the time on the tank: beside the time on a tablet, else beneath. */
export function FuelStatistics({ summary }: { summary: FuelSummary }) {
  const { scale, arrangement, isNarrow } = useFuelLayout();
  const isSideColumn = arrangement === "tablet";
  const isCompact =
    arrangement === "phone" &&
    summary.totalText.length + summary.burnRateText.length > MAX_LARGE_VALUES_LENGTH;
  const compactSize = isNarrow ? 23 : 28;
  const frame = {
    paddingHorizontal: (isSideColumn ? GAPS.xl : GAPS.lg) * scale,
    paddingVertical: GAPS.md * scale,
    borderColor: usePalette().divider,
  };
  return (
    <View style={[isSideColumn ? styles.beside : styles.beneath, frame]}>
      {listStatistics(summary).map(({ name, title, value, unit }) => (
        <View
          accessible
          aria-label={name}
          aria-valuetext={`${value} ${unit}`}
          key={name}
          role="img"
          style={
            isSideColumn ? [styles.line, { width: SIDE_COLUMN_WIDTH * scale }] : { gap: 5 * scale }
          }
        >
          <FuelTitle>{title}</FuelTitle>
          <FuelQuantity
            color={summary.unconfirmedReason === null ? "primaryText" : "staleText"}
            size={isCompact ? compactSize : 32}
            unit={unit}
            value={value}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beneath: { flexDirection: "row", justifyContent: "space-between", borderTopWidth: OUTLINE_WIDTH },
  beside: { justifyContent: "space-around", borderLeftWidth: OUTLINE_WIDTH },
  line: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
});
