import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { DetailedLabel } from "@/components/ui/DetailedLabel";
import { Panel } from "@/components/ui/Panel";
import { GAPS } from "@/constants/layout";

interface CautionPanelProps {
  title: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
  /** The button that resolves the problem. */
  children?: ReactNode;
}

/** A card that reports a problem among content that still works. */
export function CautionPanel({ title, detail, style, children }: CautionPanelProps) {
  return (
    <Panel border="cautionBand" style={[styles.panel, style]}>
      <View accessible style={styles.message}>
        <AppIcon color="cautionText" name="alert-circle" size={24} />
        <DetailedLabel detail={detail} title={title} />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAPS.md, padding: GAPS.md },
  message: { flexDirection: "row", gap: GAPS.md },
});
