import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { useTouchTargetSize } from "@/components/ui/useTouchTargetSize";
import { DISABLED_STYLE, PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = "primaryText",
  isDisabled = false,
  style,
}: IconButtonProps) {
  const size = useTouchTargetSize();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        pressed && PRESSED_STYLE,
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      <AppIcon color={color} name={icon} size={24} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER_RADII.control,
  },
});
