import { StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { CORNER_RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
  /** Length of a side, in points. */
  size?: number;
}

export function IconTile({
  icon,
  color = "accent",
  fill = "accentPanel",
  size = 40,
}: IconTileProps) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: palette[fill] }]}>
      <AppIcon color={color} name={icon} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER_RADII.control,
  },
});
