import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";

interface MessagePanelProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Positions the icon beside the text instead of above it. */
  isHorizontal?: boolean;
  /** A button after the text. */
  children?: ReactNode;
}

/** An empty state that takes one card of a screen. */
export function MessagePanel({
  icon,
  title,
  detail,
  isHorizontal = false,
  children,
}: MessagePanelProps) {
  const textAlign = isHorizontal ? "left" : "center";
  return (
    <Panel style={[styles.panel, isHorizontal && styles.horizontal]}>
      <Panel border="accent" style={styles.iconPanel} topFill="accentPanel">
        <AppIcon name={icon} size={32} />
      </Panel>
      <View style={[styles.text, !isHorizontal && styles.centeredText]}>
        <AppText role="heading" style={{ textAlign }} variant="title">
          {title}
        </AppText>
        <AppText color="secondaryText" style={{ textAlign }} variant="caption">
          {detail}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: GAPS.lg, padding: GAPS.xl },
  horizontal: { flexDirection: "row" },
  iconPanel: { padding: GAPS.lg, borderRadius: CORNER_RADII.dialog },
  text: { flexShrink: 1, maxWidth: 620, gap: GAPS.sm },
  centeredText: { maxWidth: 380 },
});
