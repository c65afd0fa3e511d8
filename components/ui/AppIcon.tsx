import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the control around it carries the label. */
export function AppIcon({ name, size = 22, color = "accent" }: AppIconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden color={palette[color]} name={name} size={size} />;
}
