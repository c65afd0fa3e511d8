import { Asset } from "expo-asset";
import { SOUND_ASSETS } from "@/device/alertPlayer";
import type { AlertLevel } from "@/types/alerts";

/** Rejects until the first tap on the page, because of the browser's autoplay policy. */
export function playBrowserSound(level: AlertLevel): Promise<void> {
  return new Audio(Asset.fromModule(SOUND_ASSETS[level]).uri).play();
}
