import { Pressable } from "react-native";
import { StatusPill, type StatusPillProps } from "@/components/flight/StatusPill";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { TOUCH_TARGETS } from "@/constants/layout";

interface PillButtonProps extends StatusPillProps {
  hint: string;
  onPress: () => void;
}

/** A pill whose touch target extends below it to the in-flight size. */
export function PillButton({ hint, onPress, style, ...pillProps }: PillButtonProps) {
  return (
    <Pressable
      accessibilityHint={hint}
      aria-label={pillProps.text}
      onPress={() => onPress()}
      role="button"
      style={({ pressed }) => [
        style,
        { minHeight: TOUCH_TARGETS.inFlight },
        pressed && PRESSED_STYLE,
      ]}
    >
      <StatusPill {...pillProps} />
    </Pressable>
  );
}
