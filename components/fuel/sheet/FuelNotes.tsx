import { StyleSheet, View } from "react-native";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";
import { SET_FUEL_TEXT } from "@/i18n/setFuelText";

const { timer, switching, confirming } = SET_FUEL_TEXT.notes;
const TIMER_NOTE = { ...timer, icon: "timer-outline" } as const;
const SWITCHING_NOTE = { ...switching, icon: "swap-horizontal" } as const;
const CONFIRMING_NOTE = { ...confirming, icon: "checkmark-circle-outline" } as const;

/** Explains the estimate, where the window has room for it. */
export function FuelNotes({ hasTankChoice }: { hasTankChoice: boolean }) {
  const { isTablet } = useFormLayout();
  const notes = [TIMER_NOTE, ...(hasTankChoice ? [SWITCHING_NOTE] : []), CONFIRMING_NOTE];
  return (
    <Panel style={[styles.panel, { padding: isTablet ? GAPS.xl : GAPS.md }]}>
      {notes.map(({ icon, title, detail }) => (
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
  panel: { flexDirection: "row", gap: GAPS.xxl },
  note: { flex: 1, gap: GAPS.sm },
});
