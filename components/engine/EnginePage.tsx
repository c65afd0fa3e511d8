import { EnginePanel } from "@/components/engine/EnginePanel";
import { useGaugeConfiguration } from "@/components/engine/useGaugeConfiguration";
import { NoAircraftPrompt } from "@/components/ui/NoAircraftPrompt";
import { ENGINE_TEXT } from "@/i18n/engineText";

export function EnginePage() {
  const configuration = useGaugeConfiguration();
  if (configuration === null) {
    return <NoAircraftPrompt detail={ENGINE_TEXT.noAircraftDetail} icon="speedometer-outline" />;
  }
  return <EnginePanel configuration={configuration} />;
}
