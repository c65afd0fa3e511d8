import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { UnitControl } from "@/components/forms/UnitControl";
import { useFormLayout } from "@/components/forms/useFormLayout";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Panel } from "@/components/ui/Panel";
import { GAPS, TOUCH_TARGETS } from "@/constants/layout";
import { EDITOR_TEXT } from "@/i18n/formText";
import type { DisplayUnits } from "@/types/settings";

interface FormSectionProps {
  title: string;
  icon: IconName;
  /** The unit setting of the section's fields, which its header lets the user change. */
  unitKey?: keyof DisplayUnits;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormSection({ title, icon, unitKey, style, children }: FormSectionProps) {
  const { isTablet, sectionGap } = useFormLayout();
  const rowGap = isTablet ? GAPS.lg : GAPS.sm;
  return (
    <Panel style={style}>
      <View
        style={[styles.header, isTablet && styles.tabletHeader, { paddingHorizontal: sectionGap }]}
      >
        <AppIcon name={icon} size={isTablet ? 24 : 20} />
        <AppText role="heading" style={styles.title} variant={isTablet ? "heading" : "label"}>
          {title}
        </AppText>
        {unitKey ? (
          <UnitControl
            accessibilityLabel={EDITOR_TEXT.formatUnitLabel(title)}
            settingKey={unitKey}
          />
        ) : null}
      </View>
      <Divider />
      <View style={[styles.content, { padding: sectionGap, paddingTop: rowGap, gap: rowGap }]}>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGETS.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.sm,
  },
  tabletHeader: { minHeight: 56 },
  title: { flex: 1 },
  content: { flexGrow: 1 },
});
