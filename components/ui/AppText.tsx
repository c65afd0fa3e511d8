import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/palettes";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/hooks/usePalette";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = "body",
  color = "primaryText",
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], { color: palette[color] }, style]} />;
}
