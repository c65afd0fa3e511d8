import { StyleSheet, View, type ViewProps } from "react-native";
import { CORNER_RADII, OUTLINE_WIDTH } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

interface PanelProps extends ViewProps {
  /** A flat colour in place of the gradient. */
  fill?: ColorName;
  /** The colour that the gradient starts from: `accentPanel` marks the selected card. */
  topFill?: ColorName;
  border?: ColorName;
}

/** A surface with a hairline border and a vertical gradient from `topFill` to the panel colour. */
export function Panel({
  fill,
  topFill = "panelTop",
  border = "outline",
  style,
  ...viewProps
}: PanelProps) {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.panel,
        { backgroundColor: palette[fill ?? "panel"], borderColor: palette[border] },
        fill === undefined && {
          backgroundImage: `linear-gradient(${palette[topFill]}, ${palette.panel})`,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CORNER_RADII.panel, borderWidth: OUTLINE_WIDTH },
});
