import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";

interface FormSectionProps {
  title: string;
  icon: IconName;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormSection({ title, icon, hint, style, children }: FormSectionProps) {
  const { isTablet, sectionGap } = useFormLayout();
  return (
    <Panel style={[{ padding: sectionGap, gap: isTablet ? GAPS.lg : GAPS.sm }, style]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppIcon name={icon} size={isTablet ? 22 : 16} />
          <AppText
            color={isTablet ? "primaryText" : "secondaryText"}
            role="heading"
            variant={isTablet ? "heading" : "overline"}
          >
            {title}
          </AppText>
        </View>
        {hint ? (
          <AppText color="staleText" style={styles.hint} variant="caption">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 18,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAPS.md,
    rowGap: GAPS.xs,
  },
  title: { flexDirection: "row", alignItems: "center", gap: GAPS.sm },
  hint: { flexShrink: 1 },
});
