import { Platform, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { usePreferences } from "@/hooks/usePreferences";

/** Hexadecimal alpha of the selection highlight, through which the text stays readable. */
const SELECTION_ALPHA = "66";

/** Returns the `TextInput` props that apply the theme to the keyboard, caret and selection. */
export function useInputThemeProps(): TextInputProps {
  const { accent } = usePalette();
  const isDay = usePreferences((state) => state.settings.theme === "day");
  return {
    keyboardAppearance: isDay ? "light" : "dark",
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS draws the caret in this colour and lightens the highlight itself.
    selectionColor: Platform.select({ ios: accent, default: accent + SELECTION_ALPHA }),
  };
}
