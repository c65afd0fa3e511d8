import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { BUTTON_VARIANT_COLORS, type ButtonVariant } from "@/components/ui/ActionButton";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { DISABLED_STYLE, PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

interface SelectorKeyProps {
  label: string;
  onTap: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** How the label is shown; a `hidden` one is only spoken. */
  labelStyle?: "word" | "numeral" | "hidden";
  isDisabled?: boolean;
  /** See `useTapGuard`. */
  groupId?: string;
}

/** A key that shares its row or column equally with its siblings. */
export function SelectorKey({
  label,
  onTap,
  variant = "secondary",
  icon,
  labelStyle = "word",
  isDisabled = false,
  groupId,
}: SelectorKeyProps) {
  const palette = usePalette();
  const { scale } = useSelectorLayout();
  const colors = BUTTON_VARIANT_COLORS[variant];
  const themedStyle = {
    backgroundColor: palette[colors.fill],
    borderColor: palette[colors.border],
    borderRadius: CORNER_RADII.control * scale,
  };
  return (
    <View style={styles.cell}>
      <TapTarget
        groupId={groupId}
        isDisabled={isDisabled}
        label={label}
        onTap={onTap}
        pressedStyle={PRESSED_STYLE}
        style={[styles.key, themedStyle, isDisabled && DISABLED_STYLE]}
      >
        {icon ? <AppIcon color={colors.icon} name={icon} size={22 * scale} /> : null}
        {labelStyle !== "hidden" && (
          <InstrumentText color={colors.text} size={(labelStyle === "numeral" ? 19 : 16) * scale}>
            {label}
          </InstrumentText>
        )}
      </TapTarget>
    </View>
  );
}

export function SelectorKeyRow({ children }: PropsWithChildren) {
  const { keyGap } = useSelectorLayout();
  return <View style={[styles.row, { gap: keyGap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  key: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAPS.sm,
    borderWidth: OUTLINE_WIDTH,
  },
});
