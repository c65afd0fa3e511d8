import { StyleSheet, View } from "react-native";
import { AppIcon, type IconName } from "@/components/ui/AppIcon";
import { CORNER_RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
}

export function IconTile({ icon, color = "accent", fill = "accentPanel" }: IconTileProps) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[fill] }]}>
      <AppIcon color={color} name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER_RADII.control,
  },
});
