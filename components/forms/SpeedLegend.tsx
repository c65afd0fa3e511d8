import { StyleSheet, View } from "react-native";
import { BAND_BAR_COLORS } from "@/components/forms/BandBar";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import type { BandScale } from "@/domain/aircraft/bandScale";
import { formatFieldLabel, formatQuantity } from "@/domain/aircraft/fieldUnits";
import { AIRCRAFT_FORM_TEXT } from "@/i18n/formText";
import type { SpeedUnit } from "@/types/settings";
import { MISSING_VALUE } from "@/utils/format";

const LEGEND_KINDS = ["flap", "normal", "caution", "limit"] as const;

interface SpeedLegendProps {
  preview: BandScale;
  unit: SpeedUnit;
  /** If false, the entries form two columns. */
  isSingleRow: boolean;
}

/** Names each colour of the speed tape, with the speeds that it covers. */
export function SpeedLegend({ preview, unit, isSingleRow }: SpeedLegendProps) {
  function formatSpeeds(legendKind: (typeof LEGEND_KINDS)[number]): string {
    const band = preview.bands.find(({ kind }) => kind === legendKind);
    const point = preview.points.find(({ kind }) => kind === legendKind);
    if (band) {
      return `${formatFieldLabel(band.from.value, unit)}–${formatQuantity(band.to.value, unit)}`;
    }
    return point ? formatQuantity(point.value, unit) : MISSING_VALUE;
  }

  return (
    <View style={styles.legend}>
      {LEGEND_KINDS.map((kind) => (
        <View accessible key={kind} style={[styles.entry, { flexBasis: isSingleRow ? 0 : "40%" }]}>
          <Panel
            border={kind === "flap" ? "primaryText" : BAND_BAR_COLORS[kind]}
            fill={BAND_BAR_COLORS[kind]}
            style={styles.swatch}
          />
          <View style={styles.text}>
            <AppText color="secondaryText" variant="caption">
              {AIRCRAFT_FORM_TEXT.legend[kind]}
            </AppText>
            <AppText variant="numeral">{formatSpeeds(kind)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", gap: GAPS.lg },
  entry: { flexGrow: 1, flexDirection: "row", gap: GAPS.md },
  swatch: { width: GAPS.sm, borderRadius: CORNER_RADII.marker },
  text: { flex: 1, gap: GAPS.xs },
});
