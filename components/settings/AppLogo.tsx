import { Image } from "react-native";

import { usePreferences } from "@/hooks/usePreferences";

/** Dims the image's white markings to below the luminance of Night text. */
const NIGHT_OPACITY = 0.5;
const CORNER_RADIUS_RATIO = 0.225;

/** The app icon, as decoration beside the app's name. `size` is in points. */
export function AppLogo({ size }: { size: number }) {
  const isNight = usePreferences((state) => state.settings.theme === "night");
  return (
    <Image
      accessibilityIgnoresInvertColors
      aria-hidden
      source={require("@/assets/images/icon.png")}
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RADIUS_RATIO,
        opacity: isNight ? NIGHT_OPACITY : 1,
      }}
    />
  );
}
