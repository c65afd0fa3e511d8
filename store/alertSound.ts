import type { AlertsStore } from "@/store/alertsStore";
import type { PreferencesStore } from "@/store/preferencesStore";
import type { AppServices } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

/** Plays each sound that the alerts schedule, while the Sound setting is on. */
export function startAlertSound(
  { alerts, preferences }: { alerts: AlertsStore; preferences: PreferencesStore },
  { playAlertSound }: Pick<AppServices, "playAlertSound">
): Unsubscribe {
  return alerts.subscribe(async ({ lastSound }, previousState) => {
    const isNewSound = lastSound !== null && lastSound !== previousState.lastSound;
    if (isNewSound && preferences.getState().settings.isSoundEnabled) {
      try {
        await playAlertSound(lastSound.level);
      } catch {
        // The alert is on the display, and an error message would cover the instruments.
      }
    }
  });
}
