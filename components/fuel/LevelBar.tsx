import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { Path, Svg } from "react-native-svg";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";
import type { Size } from "@/types/geometry";

const HATCH_LINE_WIDTH = 1.6;
const HATCH_OPACITY = 0.6;
const FILL_OPACITY = 0.16;
const CAP_THICKNESS = 3;

/** Returns 45° lines that cover `size`, `spacing` points apart along its width. */
function createHatchPath({ width, height }: Size, spacing: number): string {
  const lineCount = Math.ceil((width + height) / spacing);
  return Array.from(
    { length: lineCount },
    (_, index) => `M${index * spacing - height} ${height}l${height} ${-height}`
  ).join("");
}

interface LevelBarProps extends Pick<ViewProps, "children"> {
  /** Null draws the track only. */
  percent: number | null;
  /** Fills from the bottom instead of from the left. */
  isVertical?: boolean;
  color: ColorName;
  trackColor: ColorName;
  scale: number;
  style: StyleProp<ViewStyle>;
}

/** An estimated level. The hatching distinguishes it from a measured one. */
export function LevelBar({
  percent,
  isVertical = false,
  color,
  trackColor,
  scale,
  style,
  children,
}: LevelBarProps) {
  const palette = usePalette();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const fillColor = palette[color];
  const extent = `${percent ?? 0}%` as const;
  const capThickness = CAP_THICKNESS * scale;

  return (
    <View style={[styles.track, { backgroundColor: palette[trackColor] }, style]}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        style={StyleSheet.absoluteFill}
      >
        <View
          style={[
            styles.level,
            isVertical ? { width: "100%", height: extent } : { width: extent, height: "100%" },
          ]}
        >
          <View style={[styles.fill, { backgroundColor: fillColor }]} />
          <Svg aria-hidden height={size.height} style={styles.hatch} width={size.width}>
            <Path
              d={createHatchPath(size, (isVertical ? 10 : 7) * scale)}
              opacity={HATCH_OPACITY}
              stroke={fillColor}
              strokeWidth={HATCH_LINE_WIDTH * scale}
            />
          </Svg>
          <View
            style={[
              styles.cap,
              { backgroundColor: fillColor },
              isVertical ? { left: 0, height: capThickness } : { bottom: 0, width: capThickness },
            ]}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden" },
  level: { position: "absolute", left: 0, bottom: 0, overflow: "hidden" },
  fill: { position: "absolute", inset: 0, opacity: FILL_OPACITY },
  hatch: { position: "absolute", left: 0, bottom: 0 },
  cap: { position: "absolute", top: 0, right: 0 },
});
