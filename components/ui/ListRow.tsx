import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { PRESSED_STYLE } from "@/constants/controlStates";
import { GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { useViewport } from "@/hooks/useViewport";

export interface ListRowContent {
  icon: IconName;
  title: string;
  detail?: string;
}

interface ListRowProps extends ListRowContent {
  /** The value or control at the trailing edge. */
  children?: ReactNode;
}

export function ListRow({ icon, title, detail, children }: ListRowProps) {
  const { isTablet } = useViewport();
  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      <AppIcon name={icon} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {detail ? (
          <AppText color="secondaryText" variant="caption">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

interface PressableRowProps extends ListRowProps {
  role: "button" | "radio" | "switch";
  /** Omit for a button. */
  isChecked?: boolean;
  /** Announced after `title`; defaults to `detail`. */
  accessibilityHint?: string;
  onPress: () => void;
}

/** A row that is one control, labelled by its title. */
export function PressableRow({
  role,
  isChecked,
  accessibilityHint,
  onPress,
  ...rowProps
}: PressableRowProps) {
  return (
    <AppPressable
      accessibilityHint={accessibilityHint ?? rowProps.detail}
      aria-checked={isChecked}
      aria-label={rowProps.title}
      onPress={onPress}
      role={role}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      <ListRow {...rowProps} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGETS.inFlight,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GAPS.md,
    paddingVertical: GAPS.xs,
  },
  tabletRow: { minHeight: 60 },
  text: { flex: 1, paddingLeft: GAPS.md, paddingRight: GAPS.xs, paddingVertical: GAPS.xs },
  trailing: { flexDirection: "row", alignItems: "center", gap: GAPS.sm },
});
