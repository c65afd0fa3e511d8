import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH, TOUCH_TARGETS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

const HIGHLIGHT_INSET = 2;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <Panel aria-label={accessibilityLabel} fill="screen" role="radiogroup" style={styles.control}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <AppPressable
            aria-checked={isSelected}
            aria-label={label}
            key={value}
            onPress={() => onSelect(value)}
            role="radio"
            style={({ pressed }) => [styles.segment, pressed && PRESSED_STYLE]}
          >
            <View style={[styles.highlight, isSelected && { backgroundColor: palette.accent }]}>
              <AppText color={isSelected ? "textOnAccent" : "primaryText"} variant="label">
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", borderRadius: CORNER_RADII.control },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: TOUCH_TARGETS.standard,
    padding: HIGHLIGHT_INSET,
  },
  highlight: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAPS.xs,
    borderRadius: CORNER_RADII.control - HIGHLIGHT_INSET - OUTLINE_WIDTH,
  },
});
