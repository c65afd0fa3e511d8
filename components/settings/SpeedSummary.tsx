import { StyleSheet, View } from "react-native";
import { BandBar } from "@/components/forms/BandBar";
import { AppText } from "@/components/ui/AppText";
import { Quantity } from "@/components/ui/Quantity";
import { GAPS } from "@/constants/layout";
import { buildBandScale, SPEED_BAR } from "@/domain/aircraft/bandScale";
import { usePreferences } from "@/hooks/usePreferences";
import { useViewport } from "@/hooks/useViewport";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import type { VSpeeds } from "@/types/aircraft";
import { formatNumber } from "@/utils/format";
import { convertToDisplayUnit, UNITS } from "@/utils/units";

const SPEED_KEYS = ["vs0", "vs1", "vfe", "vno", "vne"] as const;

/** The speed tape's bands, and the five V-speeds in the selected unit. */
export function SpeedSummary({ speeds }: { speeds: VSpeeds }) {
  const unit = usePreferences((state) => state.settings.speedUnit);
  const { isTablet } = useViewport();
  return (
    <View style={styles.summary}>
      <BandBar preview={buildBandScale(SPEED_BAR, speeds)} trackHeight={8} />
      <View style={styles.row}>
        {SPEED_KEYS.map((key) => (
          <View accessible key={key}>
            <AppText color="secondaryText" variant="overline">
              {SETTINGS_TEXT.aircraft.speedNames[key]}
            </AppText>
            <Quantity
              unit={key === "vne" ? UNITS[unit].symbol : undefined}
              value={formatNumber(convertToDisplayUnit(speeds[key], unit))}
              variant={isTablet ? "largeNumeral" : "numeral"}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: GAPS.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAPS.sm,
  },
});
