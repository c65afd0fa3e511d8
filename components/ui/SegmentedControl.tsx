import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { useTouchTargetSize } from "@/components/ui/useTouchTargetSize";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

const HIGHLIGHT_INSET = 3;
const COMPACT_TRACK_INSET = 5;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Draws a lower track inside the same touch targets, for a header row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const minHeight = useTouchTargetSize();
  const trackInset = isCompact ? COMPACT_TRACK_INSET : 0;
  return (
    <View aria-label={accessibilityLabel} role="radiogroup" style={styles.control}>
      <Panel fill="screen" style={[styles.track, { top: trackInset, bottom: trackInset }]} />
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <AppPressable
            aria-checked={isSelected}
            aria-label={label}
            key={value}
            onPress={() => onSelect(value)}
            role="radio"
            style={({ pressed }) => [
              styles.segment,
              { minHeight, paddingVertical: trackInset + HIGHLIGHT_INSET },
              pressed && PRESSED_STYLE,
            ]}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: palette.accent }]}>
              <AppText color={isSelected ? "textOnAccent" : "primaryText"} variant="label">
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", flexWrap: "wrap" },
  track: { position: "absolute", left: 0, right: 0, borderRadius: CORNER_RADII.control },
  segment: {
    flexGrow: 1,
    minWidth: 52,
    paddingHorizontal: HIGHLIGHT_INSET,
  },
  highlight: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAPS.sm,
    borderRadius: CORNER_RADII.control - HIGHLIGHT_INSET,
  },
});
