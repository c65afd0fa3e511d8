import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { GLASS_RADIUS } from "@/components/flight/flightLayout";
import { TapTarget } from "@/components/ui/TapTarget";
import { TOUCH_TARGETS } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import type { Rect } from "@/types/geometry";
import { getAbsoluteStyle } from "@/utils/geometry";

interface InstrumentButtonProps
  extends Omit<ComponentProps<typeof TapTarget>, "style" | "pressedStyle"> {
  rect: Rect;
  scale: number;
}

/** A transparent button over an instrument. A small `rect` grows down and left to the in-flight size. */
export function InstrumentButton({ rect, scale, ...targetProps }: InstrumentButtonProps) {
  const palette = usePalette();
  const width = Math.max(rect.width, TOUCH_TARGETS.inFlight / scale);
  const height = Math.max(rect.height, TOUCH_TARGETS.inFlight / scale);
  const targetRect = { x: rect.x + rect.width - width, y: rect.y, width, height };
  return (
    <View style={getAbsoluteStyle(targetRect, scale)}>
      <TapTarget
        {...targetProps}
        pressedStyle={[styles.pressed, { backgroundColor: palette.overlayAccent }]}
        style={[styles.target, { borderRadius: GLASS_RADIUS * scale }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  pressed: { opacity: 0.2 },
});
