import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ListRow } from "@/components/ui/ListRow";
import { GAPS } from "@/constants/layout";
import { useLevelAttitude } from "@/hooks/useLevelAttitude";
import { usePreferences } from "@/hooks/usePreferences";
import { MOUNT_TEXT } from "@/i18n/mountText";
import { SETTINGS_TEXT } from "@/i18n/settingsText";
import { formatSignedNumber } from "@/utils/format";

const TEXT = SETTINGS_TEXT.sensors;

export function AttitudeLevelRow() {
  const pitchDeg = usePreferences((state) => state.settings.attitudeOffsetPitch);
  const rollDeg = usePreferences((state) => state.settings.attitudeOffsetRoll);
  const { levelAttitude, resetAttitude } = useLevelAttitude();
  const hasOffset = pitchDeg !== 0 || rollDeg !== 0;
  const detail = hasOffset
    ? TEXT.formatOffset(formatSignedNumber(pitchDeg, 1), formatSignedNumber(rollDeg, 1))
    : TEXT.noOffset;
  return (
    <View>
      <ListRow detail={detail} icon="locate-outline" title={TEXT.attitudeLevel} />
      <View style={styles.actions}>
        <ActionButton label={MOUNT_TEXT.levelNow} onPress={levelAttitude} style={styles.button} />
        <ActionButton
          isDisabled={!hasOffset}
          label={TEXT.reset}
          onPress={resetAttitude}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    gap: GAPS.sm,
    paddingHorizontal: GAPS.md,
    paddingBottom: GAPS.md,
  },
  button: { flex: 1 },
});
