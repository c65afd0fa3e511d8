import { useState } from "react";
import { FlightDisplay } from "@/components/flight/FlightDisplay";
import type { SelectorActions } from "@/components/flight/InstrumentTargets";
import { NoAircraftPrompt } from "@/components/ui/NoAircraftPrompt";
import { useDisplayedAircraft } from "@/hooks/useAircraft";
import { usePreferences } from "@/hooks/usePreferences";
import { FLIGHT_TEXT } from "@/i18n/flightText";

export function FlightPage(selectorActions: SelectorActions) {
  const aircraft = useDisplayedAircraft();
  const isDemo = usePreferences((state) => state.settings.demoMode);
  // Open from the start only when the demo was left on before this launch.
  const [isDemoBannerOpen, setIsDemoBannerOpen] = useState(isDemo);
  if (isDemoBannerOpen && !isDemo) {
    setIsDemoBannerOpen(false);
  }

  if (aircraft === null) {
    return <NoAircraftPrompt detail={FLIGHT_TEXT.noAircraftDetail} icon="aircraft" />;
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
