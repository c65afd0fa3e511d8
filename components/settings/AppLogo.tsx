import { Image } from "react-native";

const CORNER_RADIUS_RATIO = 0.225;

/** The app icon, as decoration beside the app's name. `size` is in points. */
export function AppLogo({ size }: { size: number }) {
  return (
    <Image
      accessibilityIgnoresInvertColors
      aria-hidden
      source={require("@/assets/images/icon.png")}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
