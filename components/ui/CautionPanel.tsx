import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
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
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText color="secondaryText" variant="caption">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: GAPS.md, padding: GAPS.md },
  message: { flexDirection: "row", gap: GAPS.md },
  text: { flex: 1, gap: 2 },
});
