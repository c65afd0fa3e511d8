import { useState } from "react";
import { FlightDisplay } from "@/components/flight/FlightDisplay";
import type { SelectorActions } from "@/components/flight/InstrumentTargets";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useDisplayedAircraft } from "@/hooks/useAircraft";
import { usePager } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import { COMMON_TEXT } from "@/i18n/commonText";
import { FLIGHT_TEXT } from "@/i18n/flightText";

export function FlightPage(selectorActions: SelectorActions) {
  const aircraft = useDisplayedAircraft();
  const { showPage } = usePager();
  const isDemo = usePreferences((state) => state.settings.demoMode);
  const updateSettings = usePreferences((state) => state.updateSettings);
  // Open from the start only when the demo was left on before this launch.
  const [isDemoBannerOpen, setIsDemoBannerOpen] = useState(isDemo);
  if (isDemoBannerOpen && !isDemo) {
    setIsDemoBannerOpen(false);
  }

  if (aircraft === null) {
    return (
      <EmptyState
        detail={FLIGHT_TEXT.noAircraftDetail}
        icon="airplane"
        title={COMMON_TEXT.createAircraftPrompt}
      >
        <ActionButton
          label={COMMON_TEXT.goToSettings}
          onPress={() => showPage("settings")}
          variant="primary"
        />
        <ActionButton
          icon="play-circle-outline"
          label={FLIGHT_TEXT.startDemo}
          onPress={() => updateSettings({ demoMode: true })}
        />
      </EmptyState>
    );
  }
  return (
    <FlightDisplay
      isDemoBannerOpen={isDemoBannerOpen}
      onDemoBannerChange={setIsDemoBannerOpen}
      speeds={aircraft.profile}
      {...selectorActions}
    />
  );
}
