import { Stack } from "expo-router";
import { usePalette } from "@/hooks/usePalette";

/** Keeps the pager beneath a screen that a link opened directly, so that Back leads there. */
export const unstable_settings = { anchor: "index" };

export default function AppLayout() {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        autoHideHomeIndicator: true,
        contentStyle: { backgroundColor: palette.screen },
      }}
    >
      <Stack.Screen name="index" />
      <Stack.Screen name="aircraft/[profileId]/fuel" options={{ animation: "slide_from_bottom" }} />
    </Stack>
  );
}
