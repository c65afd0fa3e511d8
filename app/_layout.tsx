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
    />
  );
}
