import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { TOUCH_TARGETS } from "@/constants/layout";

interface PillButtonProps {
  label: string;
  hint: string;
  onTap: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Extends a pill's touch target downwards, over the tape, to the in-flight size. */
export function PillButton({ label, hint, onTap, style, children }: PillButtonProps) {
  return (
    <View style={[style, styles.container]}>
      <TapTarget
        accessibilityHint={hint}
        label={label}
        onTap={onTap}
        pressedStyle={PRESSED_STYLE}
        style={styles.target}
      >
        {children}
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGETS.inFlight },
  target: { flex: 1 },
});
