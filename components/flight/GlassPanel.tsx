import { StyleSheet, type ViewProps } from "react-native";
import { GLASS_RADIUS } from "@/components/flight/flightLayout";
import { Panel } from "@/components/ui/Panel";
import type { ColorName } from "@/constants/palettes";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface GlassPanelProps extends ViewProps {
  rect: Rect;
  scale: number;
  fill?: ColorName;
  border?: ColorName;
  /** In canvas units. */
  cornerRadius?: number;
}

/** The view that matches the canvas's glass. It takes no touches. */
export function GlassPanel({
  rect,
  scale,
  fill = "glass",
  border = "glassEdge",
  cornerRadius = GLASS_RADIUS,
  style,
  ...viewProps
}: GlassPanelProps) {
  return (
    <Panel
      {...viewProps}
      border={border}
      fill={fill}
      style={[
        getAbsoluteStyle(rect, scale),
        styles.panel,
        { borderRadius: cornerRadius * scale },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
