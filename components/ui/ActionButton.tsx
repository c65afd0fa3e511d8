import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { useTouchTargetSize } from "@/components/ui/useTouchTargetSize";
import { DISABLED_STYLE, PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

export type ButtonVariant = "primary" | "secondary" | "outlined" | "danger" | "destructive";

export const BUTTON_VARIANT_COLORS: Record<
  ButtonVariant,
  Record<"fill" | "border" | "text" | "icon", ColorName>
> = {
  primary: { fill: "accent", border: "accent", text: "textOnAccent", icon: "textOnAccent" },
  secondary: { fill: "raisedPanel", border: "outline", text: "accent", icon: "accent" },
  outlined: { fill: "screen", border: "outline", text: "accent", icon: "accent" },
  /** Leads to the confirmation, whose button is `destructive`. */
  danger: { fill: "raisedPanel", border: "outline", text: "warningText", icon: "warningText" },
  destructive: {
    fill: "warningFill",
    border: "warningFill",
    text: "textOnWarning",
    icon: "textOnWarning",
  },
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a progress indicator and ignores taps. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = "secondary",
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const minHeight = useTouchTargetSize();
  const colors = BUTTON_VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [
        styles.button,
        { minHeight, backgroundColor: palette[colors.fill], borderColor: palette[colors.border] },
        pressed && PRESSED_STYLE,
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette[colors.icon]} /> : null}
      {icon && !isBusy ? <AppIcon color={colors.icon} name={icon} size={20} /> : null}
      <AppText color={colors.text} style={styles.label} variant="label">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAPS.sm,
    paddingHorizontal: GAPS.lg,
    paddingVertical: GAPS.xs,
    borderRadius: CORNER_RADII.control,
    borderWidth: OUTLINE_WIDTH,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
