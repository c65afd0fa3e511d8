import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { formatQuantity } from "@/domain/aircraft/fieldUnits";
import type { TankSummary } from "@/domain/aircraft/tanksForm";
import { usePalette } from "@/hooks/usePalette";
import { TANKS_FORM_TEXT as TEXT } from "@/i18n/formText";
import type { VolumeUnit } from "@/types/settings";

interface CapacityPreviewProps {
  tanks: readonly TankSummary[];
  unit: VolumeUnit;
}

/** One bar per tank in proportion to the largest, which exposes a mistyped capacity. */
export function CapacityPreview({ tanks, unit }: CapacityPreviewProps) {
  const palette = usePalette();
  const maxCapacityL = Math.max(...tanks.map(({ capacityL }) => capacityL ?? 0));
  return tanks.map(({ channel, name, capacityL }) => (
    <View accessible key={channel} style={styles.row}>
      <AppText color="secondaryText" numberOfLines={1} style={styles.name}>
        {name || TEXT.formatTankName(channel)}
      </AppText>
      <Panel fill="gaugeTrack" style={styles.track}>
        {capacityL === null ? null : (
          <View
            style={[
              styles.bar,
              { width: `${(100 * capacityL) / maxCapacityL}%`, backgroundColor: palette.accent },
            ]}
          />
        )}
      </Panel>
      <AppText
        color={capacityL === null ? "cautionText" : "primaryText"}
        style={styles.capacity}
        variant="label"
      >
        {capacityL === null ? TEXT.capacityNotSet : formatQuantity(capacityL, unit)}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAPS.md },
  name: { width: 132 },
  track: { flex: 1, height: 16, borderWidth: 0, borderRadius: CORNER_RADII.marker },
  bar: { flex: 1, borderRadius: CORNER_RADII.marker },
  capacity: { width: 132, textAlign: "right" },
});
