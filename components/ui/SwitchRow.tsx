import { StyleSheet, View } from "react-native";
import { type ListRowContent, PressableRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles; the track and thumb only indicate the state. */
export function SwitchRow({ isOn, onChange, ...rowContent }: SwitchRowProps) {
  const palette = usePalette();
  const thumbColor = isOn ? palette.textOnAccent : palette.secondaryText;
  return (
    <PressableRow {...rowContent} isChecked={isOn} onPress={() => onChange(!isOn)} role="switch">
      <Panel
        border={isOn ? "accent" : "staleText"}
        fill={isOn ? "accent" : "screen"}
        style={[styles.track, isOn && styles.trackOn]}
      >
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </Panel>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: CORNER_RADII.capsule },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: CORNER_RADII.capsule },
});
