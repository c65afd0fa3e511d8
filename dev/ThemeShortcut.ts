import { useEffect } from "react";
import { THEME_NAMES } from "@/constants/palettes";
import { useAppContext } from "@/hooks/useAppContext";

/** F2 shows the current screen in the next theme, without storing it. */
export function ThemeShortcut() {
  const { preferences } = useAppContext().stores;

  useEffect(() => {
    function handleKeyUp({ key }: KeyboardEvent) {
      if (key === "F2") {
        const { settings } = preferences.getState();
        const theme = THEME_NAMES[THEME_NAMES.indexOf(settings.theme) + 1] ?? "day";
        preferences.setState({ settings: { ...settings, theme } });
      }
    }
    window.addEventListener("keyup", handleKeyUp, { capture: true });
    return () => window.removeEventListener("keyup", handleKeyUp, { capture: true });
  }, [preferences]);

  return null;
}
