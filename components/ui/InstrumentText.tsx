import type { TextProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { ColorName } from "@/constants/palettes";
import { FONT_FAMILIES } from "@/constants/typography";
import type { FontWeightName } from "@/types/fonts";

interface InstrumentTextProps extends TextProps {
  /** Points. */
  size: number;
  weight?: FontWeightName;
  color?: ColorName;
}

/** Text on an instrument page, which scales with the window instead of the system text size. */
export function InstrumentText({
  size,
  weight = "bold",
  style,
  ...textProps
}: InstrumentTextProps) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[{ fontFamily: FONT_FAMILIES[weight], fontSize: size }, style]}
    />
  );
}
