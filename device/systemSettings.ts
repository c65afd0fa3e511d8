import { openSettings, sendIntent } from "expo-linking";
import { Platform } from "react-native";
import { ignoreRejection } from "@/device/ignoreRejection";
import type { SystemSettingsTarget } from "@/types/services";

/** iOS lets an app open only its own page. */
export function openSystemSettings(target: SystemSettingsTarget): void {
  const hasDedicatedScreen = target === "locationServices" && Platform.OS === "android";
  ignoreRejection(
    hasDedicatedScreen ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS") : openSettings()
  );
}
