import { useMemo } from "react";
import { createGaugeConfiguration, type GaugeConfiguration } from "@/domain/engine/gaugeReadings";
import { useDisplayedAircraft } from "@/hooks/useAircraft";
import { useDisplayUnits } from "@/hooks/usePreferences";

/** Returns null while no aircraft is displayed. */
export function useGaugeConfiguration(): GaugeConfiguration | null {
  const aircraft = useDisplayedAircraft();
  const units = useDisplayUnits();
  return useMemo(() => aircraft && createGaugeConfiguration(aircraft, units), [aircraft, units]);
}
