import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Marks a failure, as opposed to something that has not been set up. */
  isCaution?: boolean;
  /** The action buttons. */
  children: ReactNode;
}

/** A full-page message with actions, shown in place of missing content. */
export function EmptyState({ icon, title, detail, isCaution = false, children }: EmptyStateProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Panel
        border={isCaution ? "cautionBand" : "accent"}
        style={styles.iconPanel}
        topFill={isCaution ? "panelTop" : "accentPanel"}
      >
        <AppIcon color={isCaution ? "cautionText" : "accent"} name={icon} size={40} />
      </Panel>
      <AppText role="heading" style={styles.text} variant="title">
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {detail}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAPS.sm,
    padding: GAPS.xxl,
  },
  iconPanel: { padding: GAPS.lg, marginBottom: GAPS.sm, borderRadius: CORNER_RADII.dialog },
  text: { maxWidth: 440, textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: GAPS.md,
    marginTop: GAPS.lg,
  },
});
