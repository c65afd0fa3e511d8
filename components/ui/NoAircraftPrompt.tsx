import { ActionButton } from "@/components/ui/ActionButton";
import type { IconName } from "@/components/ui/AppIcon";
import { EmptyState } from "@/components/ui/EmptyState";
import { RetryReadButton } from "@/components/ui/RetryReadButton";
import { useAircraft } from "@/hooks/useAircraft";
import { useDemoGuard } from "@/hooks/useDemoGuard";
import { usePager } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { STORAGE_TEXT } from "@/i18n/storageText";

/** Fills an instrument page while no aircraft is active, or the active one is not known. */
export function NoAircraftPrompt({ icon, detail }: { icon: IconName; detail: string }) {
  const { showPage } = usePager();
  const { isDemoOffered, startDemo } = useDemoGuard();
  const hasAircraft = useAircraft((state) => state.aircraftList.length > 0);
  const areProfilesUnread = useAircraft((state) => state.profilesError === "rejected");
  const areSettingsUnread = usePreferences((state) => state.isUnread);

  if (areProfilesUnread || areSettingsUnread) {
    const text = STORAGE_TEXT.unread[areProfilesUnread ? "profiles" : "settings"];
    return (
      <EmptyState {...text} icon="alert-circle-outline" isCaution>
        <RetryReadButton variant="primary" />
        <ActionButton label={COMMON_TEXT.goToSettings} onPress={() => showPage("settings")} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      detail={hasAircraft ? COMMON_TEXT.selectAircraftPrompt : detail}
      icon={icon}
      title={COMMON_TEXT.createAircraftPrompt}
    >
      <ActionButton
        label={COMMON_TEXT.goToSettings}
        onPress={() => showPage("settings")}
        variant="primary"
      />
      {isDemoOffered ? (
        <ActionButton
          icon="play-circle-outline"
          label={COMMON_TEXT.startDemo}
          onPress={startDemo}
        />
      ) : null}
    </EmptyState>
  );
}
