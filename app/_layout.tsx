import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { usePalette } from "@/hooks/usePalette";

/** Keeps the pager beneath a screen that a link opened directly, so that Back leads there. */
export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const palette = usePalette();
  // The navigator draws this background behind each screen, and between screens in a transition.
  const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{
          headerShown: false,
          autoHideHomeIndicator: true,
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen
          name="aircraft/[profileId]/fuel"
          options={{ animation: "slide_from_bottom" }}
        />
      </Stack>
    </ThemeProvider>
  );
}
