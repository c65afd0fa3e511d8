import Ionicons from "@expo/vector-icons/Ionicons";
import { Path, Svg } from "react-native-svg";
import { AIRCRAFT_ICON_PATH } from "@/constants/aircraftIcon";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap | "aircraft";

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control around it carries the label. */
export function AppIcon({ name, size = 22, color = "accent" }: AppIconProps) {
  const palette = usePalette();
  if (name === "aircraft") {
    return (
      <Svg aria-hidden height={size} viewBox="0 0 24 24" width={size}>
        <Path d={AIRCRAFT_ICON_PATH} fill={palette[color]} fillRule="evenodd" />
      </Svg>
    );
  }
  return <Ionicons aria-hidden color={palette[color]} name={name} size={size} />;
}
