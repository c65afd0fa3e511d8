import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { usePreferences } from "@/hooks/usePreferences";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { VSpeeds } from "@/types/aircraft";
import { formatNumber } from "@/utils/format";
import { convertToDisplayUnit, UNITS } from "@/utils/units";

const SPEED_KEYS = ["vs0", "vs1", "vfe", "vno", "vne"] as const;

/** The five V-speeds in the selected unit. */
export function SpeedSummary({ speeds }: { speeds: VSpeeds }) {
  const unit = usePreferences((state) => state.settings.speedUnit);
  return (
    <View style={styles.row}>
      {SPEED_KEYS.map((key) => (
        <View accessible key={key} style={styles.cell}>
          <AppText color="secondaryText" variant="caption">
            {SETTINGS_TEXT.aircraft.speedNames[key]}
          </AppText>
          <AppText style={styles.value} variant="numeral">
            {formatNumber(convertToDisplayUnit(speeds[key], unit))}
            <AppText color="secondaryText" variant="caption">
              {` ${UNITS[unit].symbol}`}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center" },
  value: { textAlign: "center" },
});
