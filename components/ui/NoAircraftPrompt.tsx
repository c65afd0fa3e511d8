import { ActionButton } from "@/components/ui/ActionButton";
import type { IconName } from "@/components/ui/AppIcon";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePager } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";

/** Fills an instrument page while no aircraft is active. */
export function NoAircraftPrompt({ icon, detail }: { icon: IconName; detail: string }) {
  const { showPage } = usePager();
  const updateSettings = usePreferences((state) => state.updateSettings);
  return (
    <EmptyState detail={detail} icon={icon} title={COMMON_TEXT.createAircraftPrompt}>
      <ActionButton
        label={COMMON_TEXT.goToSettings}
        onPress={() => showPage("settings")}
        variant="primary"
      />
      <ActionButton
        icon="play-circle-outline"
        label={COMMON_TEXT.startDemo}
        onPress={() => updateSettings({ demoMode: true })}
      />
    </EmptyState>
  );
}
