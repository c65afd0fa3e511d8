import type * as ExpoAudio from "expo-audio";
import cautionSound from "@/assets/sounds/caution.wav";
import warningSound from "@/assets/sounds/warning.wav";
import type { AlertLevel } from "@/types/alerts";
import type { AppServices } from "@/types/services";

export const SOUND_ASSETS: Record<AlertLevel, number> = {
  warning: warningSound,
  caution: cautionSound,
};

/** Each sound replaces the previous one with a new player, so a player that failed is not reused. */
export function createAlertPlayer({
  createAudioPlayer,
  setAudioModeAsync,
}: Pick<
  typeof ExpoAudio,
  "createAudioPlayer" | "setAudioModeAsync"
>): AppServices["playAlertSound"] {
  let player: ExpoAudio.AudioPlayer | null = null;
  return async (level) => {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
    player?.release();
    // Stays null if the next line throws, so that no player is released twice.
    player = null;
    player = createAudioPlayer(SOUND_ASSETS[level]);
    player.play();
  };
}
