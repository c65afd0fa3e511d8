import { StyleSheet, View } from "react-native";
import { FormSection } from "@/components/forms/FormSection";
import { formatUnitHint } from "@/components/forms/unitHint";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { formatQuantity } from "@/domain/aircraft/fieldUnits";
import type { TankSummary } from "@/domain/aircraft/tanksForm";
import { calculateTotalFuelL } from "@/domain/engine/fuel";
import { TANKS_FORM_TEXT as TEXT } from "@/i18n/formText";
import type { VolumeUnit } from "@/types/settings";
import { MISSING_VALUE } from "@/utils/format";

interface CapacityPreviewProps {
  tanks: readonly TankSummary[];
  unit: VolumeUnit;
}

/** Shows the total, and a bar per tank in proportion to the largest, which exposes a mistyped capacity. */
export function CapacityPreview({ tanks, unit }: CapacityPreviewProps) {
  const { isTablet, isNarrow, fieldGap } = useFormLayout();
  const totalL = calculateTotalFuelL(tanks.map(({ capacityL }) => capacityL));
  const maxCapacityL = Math.max(...tanks.map(({ capacityL }) => capacityL ?? 0));
  return (
    <FormSection hint={formatUnitHint(unit)} icon="stats-chart-outline" title={TEXT.previewHeading}>
      <View style={[!isNarrow && styles.row, { gap: fieldGap }]}>
        <AppText
          color={totalL === null ? "staleText" : "primaryText"}
          style={styles.total}
          testID="total-capacity"
          variant={isTablet ? "display" : "title"}
        >
          {totalL === null ? MISSING_VALUE : formatQuantity(totalL, unit)}
        </AppText>
        {tanks.map(({ channel, name, capacityL }) => (
          <View accessible key={channel} style={[styles.tank, !isNarrow && styles.tankColumn]}>
            <View style={styles.caption}>
              <AppText color="secondaryText" numberOfLines={1} variant="caption">
                {name || TEXT.formatTankName(channel)}
              </AppText>
              <AppText color={capacityL === null ? "cautionText" : "primaryText"} variant="caption">
                {capacityL === null ? TEXT.capacityNotSet : formatQuantity(capacityL, unit)}
              </AppText>
            </View>
            <Panel fill="gaugeTrack" style={[styles.bar, { height: isTablet ? 18 : 10 }]}>
              {capacityL === null ? null : (
                <Panel
                  fill="accent"
                  style={[
                    styles.bar,
                    { height: "100%", width: `${(100 * capacityL) / maxCapacityL}%` },
                  ]}
                />
              )}
            </Panel>
          </View>
        ))}
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end" },
  total: { minWidth: "14%", alignSelf: "center" },
  tank: { gap: GAPS.xs },
  tankColumn: { flex: 1 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAPS.sm,
  },
  bar: { borderWidth: 0, borderRadius: CORNER_RADII.marker },
});
