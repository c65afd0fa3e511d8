import { EnginePanel } from "@/components/engine/EnginePanel";
import { useGaugeConfiguration } from "@/components/engine/useGaugeConfiguration";
import { FuelEstimatePage } from "@/components/fuel/FuelEstimatePage";
import { NoDataBanner } from "@/components/fuel/NoDataBanner";
import { NoAircraftPrompt } from "@/components/ui/NoAircraftPrompt";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { usePreferences } from "@/hooks/usePreferences";
import { ENGINE_TEXT } from "@/i18n/engineText";

export function EnginePage() {
  const configuration = useGaugeConfiguration();
  const hasData = useHasEngineData();
  const isDemo = usePreferences((state) => state.settings.demoMode);
  if (configuration === null) {
    return <NoAircraftPrompt detail={ENGINE_TEXT.noAircraftDetail} icon="speedometer-outline" />;
  }
  return hasData || isDemo ? (
    <EnginePanel configuration={configuration} />
  ) : (
    <FuelEstimatePage
      activeAircraft={configuration.aircraft}
      header={<NoDataBanner aircraft={configuration.aircraft} />}
    />
  );
}
