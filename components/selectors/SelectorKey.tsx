import { type PropsWithChildren, use } from "react";
import { StyleSheet, View } from "react-native";
import { ReportInputContext } from "@/components/selectors/useInputTimeout";
import { useSelectorLayout } from "@/components/selectors/useSelectorLayout";
import { BUTTON_VARIANT_COLORS } from "@/components/ui/ActionButton";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { TapTarget } from "@/components/ui/TapTarget";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { CORNER_RADII, GAPS, OUTLINE_WIDTH } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

const KEY_COLORS = {
  primary: BUTTON_VARIANT_COLORS.primary,
  secondary: BUTTON_VARIANT_COLORS.secondary,
  selected: { fill: "accentPanel", border: "accent", text: "accent", icon: "accent" },
  disabled: { fill: "panel", border: "divider", text: "staleText", icon: "staleText" },
} as const;

const LABEL_SIZES = { word: 15, numeral: 20 };

interface SelectorKeyProps {
  label: string;
  /** A second line: the value that the key applies, or the reason that it is disabled. */
  detail?: string;
  onTap: () => void;
  variant?: "primary" | "secondary" | "selected";
  icon?: IconName;
  /** A `hidden` label serves screen readers only. */
  labelStyle?: "word" | "numeral" | "hidden";
  isDisabled?: boolean;
  /** Flex weight in the row or column, relative to the default of 1. */
  flex?: number;
  /** See `useTapGuard`. */
  groupId?: string;
  isRepeatable?: boolean;
}

export function SelectorKey({
  label,
  detail,
  onTap,
  variant = "secondary",
  icon,
  labelStyle = "word",
  isDisabled = false,
  flex = 1,
  groupId,
  isRepeatable,
}: SelectorKeyProps) {
  const palette = usePalette();
  const { scale } = useSelectorLayout();
  const reportInput = use(ReportInputContext);
  const colors = KEY_COLORS[isDisabled ? "disabled" : variant];
  const themedStyle = {
    backgroundColor: palette[colors.fill],
    borderColor: palette[colors.border],
    borderRadius: CORNER_RADII.control * scale,
  };
  return (
    <View style={{ flex }}>
      <TapTarget
        aria-selected={variant === "selected"}
        groupId={groupId}
        isDisabled={isDisabled}
        isRepeatable={isRepeatable}
        label={detail === undefined ? label : `${label} ${detail}`}
        onTap={() => {
          reportInput();
          onTap();
        }}
        pressedStyle={PRESSED_STYLE}
        style={[styles.key, themedStyle]}
      >
        <View style={styles.title}>
          {icon ? <AppIcon color={colors.icon} name={icon} size={18 * scale} /> : null}
          {labelStyle !== "hidden" && (
            <InstrumentText color={colors.text} size={LABEL_SIZES[labelStyle] * scale}>
              {label}
            </InstrumentText>
          )}
        </View>
        {detail === undefined ? null : (
          <InstrumentText color={colors.icon} size={13 * scale} weight="medium">
            {detail}
          </InstrumentText>
        )}
      </TapTarget>
    </View>
  );
}

export function SelectorKeyRow({ children }: PropsWithChildren) {
  const { keyGap, keyHeight } = useSelectorLayout();
  return <View style={[styles.row, { gap: keyGap, height: keyHeight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: OUTLINE_WIDTH },
  title: { flexDirection: "row", alignItems: "center", gap: GAPS.xs },
});
