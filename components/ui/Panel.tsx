import { StyleSheet, View, type ViewProps } from "react-native";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

interface PanelProps extends ViewProps {
  fill?: ColorName;
  border?: ColorName;
}

/** A flat tonal surface with a hairline border. */
export function Panel({ fill = "panel", border = "outline", style, ...viewProps }: PanelProps) {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.panel,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER_RADII.panel, borderWidth: OUTLINE_WIDTH },
});
