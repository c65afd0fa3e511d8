import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { PILL_HEIGHT } from "@/components/flight/flightLayout";
import { InstrumentText } from "@/components/ui/InstrumentText";
import { Panel } from "@/components/ui/Panel";
import { CORNER_RADII, GAPS } from "@/constants/layout";

const PILL_COLORS = {
  normal: { fill: "overlayBackground", text: "overlayNormal" },
  neutral: { fill: "overlayBackground", text: "overlayText" },
  demo: { fill: "overlayAccent", text: "overlayBackground" },
  caution: { fill: "overlayCaution", text: "overlayBackground" },
  warning: { fill: "warningFill", text: "textOnWarning" },
} as const;

interface StatusPillProps {
  text: string;
  tone: keyof typeof PILL_COLORS;
  scale: number;
  style?: StyleProp<ViewStyle>;
  /** Rendered behind the text. */
  children?: ReactNode;
}

export function StatusPill({ text, tone, scale, style, children }: StatusPillProps) {
  const colors = PILL_COLORS[tone];
  return (
    <Panel
      aria-live="polite"
      border="overlayOutline"
      fill={colors.fill}
      style={[
        styles.pill,
        { height: PILL_HEIGHT * scale, paddingHorizontal: GAPS.sm * scale },
        style,
      ]}
    >
      {children}
      <InstrumentText color={colors.text} size={14 * scale}>
        {text}
      </InstrumentText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: "center", justifyContent: "center", borderRadius: CORNER_RADII.capsule },
});
