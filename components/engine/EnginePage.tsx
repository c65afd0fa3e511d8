import { EnginePanel } from "@/components/engine/EnginePanel";
import { useGaugeConfiguration } from "@/components/engine/useGaugeConfiguration";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePager } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { ENGINE_TEXT } from "@/i18n/engineText";

export function EnginePage() {
  const configuration = useGaugeConfiguration();
  const { showPage } = usePager();
  const updateSettings = usePreferences((state) => state.updateSettings);

  if (configuration !== null) {
    return <EnginePanel configuration={configuration} />;
  }
  return (
    <EmptyState
      detail={ENGINE_TEXT.noAircraftDetail}
      icon="speedometer-outline"
      title={COMMON_TEXT.createAircraftPrompt}
    >
      <ActionButton
        label={COMMON_TEXT.goToSettings}
        onPress={() => showPage("settings")}
        variant="primary"
      />
      <ActionButton
        icon="play"
        label={ENGINE_TEXT.startDemo}
        onPress={() => updateSettings({ demoMode: true })}
      />
    </EmptyState>
  );
}
