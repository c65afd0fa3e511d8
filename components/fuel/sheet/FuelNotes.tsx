import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";
import { SET_FUEL_TEXT } from "@/i18n/setFuelText";

const NOTES = [
  { ...SET_FUEL_TEXT.notes.timer, icon: "timer-outline" },
  { ...SET_FUEL_TEXT.notes.switching, icon: "swap-horizontal" },
  { ...SET_FUEL_TEXT.notes.confirming, icon: "checkmark-circle-outline" },
] as const;

/** Explains the estimate, where the window has room for it. */
export function FuelNotes() {
  return (
    <Panel style={styles.panel}>
      {NOTES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.note}>
          <IconTile icon={icon} />
          <AppText variant="label">{title}</AppText>
          <AppText color="secondaryText" variant="caption">
            {detail}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", gap: GAPS.xxl, padding: GAPS.xl },
  note: { flex: 1, gap: GAPS.sm },
});
