import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { FuelText } from "@/components/fuel/FuelText";
import { useFuelLayout } from "@/components/fuel/useFuelLayout";
import { BUTTON_VARIANT_COLORS, type ButtonVariant } from "@/components/ui/ActionButton";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { Panel } from "@/components/ui/Panel";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, TOUCH_TARGETS } from "@/constants/layout";

interface ButtonFaceProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
}

/** The appearance of a button, for a card that is one target as a whole. */
export function ButtonFace({ label, icon, variant = "secondary", style }: ButtonFaceProps) {
  const { scale } = useFuelLayout();
  const colors = BUTTON_VARIANT_COLORS[variant];
  const frame = {
    height: TOUCH_TARGETS.inFlight * scale,
    gap: 6 * scale,
    paddingHorizontal: (icon ? GAPS.lg : GAPS.sm) * scale,
    borderRadius: CORNER_RADII.control * scale,
  };
  return (
    <Panel border={colors.border} fill={colors.fill} style={[styles.face, frame, style]}>
      {icon ? <AppIcon color={colors.icon} name={icon} size={20 * scale} /> : null}
      <FuelText color={colors.text} size={16}>
        {label}
      </FuelText>
    </Panel>
  );
}

export interface FuelButtonProps extends ButtonFaceProps {
  onPress: () => void;
}

/** Scales with the page, unlike `ActionButton`, which follows the system text size. */
export function FuelButton({ onPress, style, ...faceProps }: FuelButtonProps) {
  return (
    <AppPressable
      aria-label={faceProps.label}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      <ButtonFace {...faceProps} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
});
