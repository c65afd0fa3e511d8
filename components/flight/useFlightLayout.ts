import { useMemo } from "react";
import { calculateFlightLayout, type FlightLayout } from "@/components/flight/flightLayout";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { useHasFuelEstimate } from "@/hooks/useFuel";
import { useViewport } from "@/hooks/useViewport";

export function useFlightLayout(): FlightLayout {
  const viewport = useViewport();
  const hasEngineData = useHasEngineData();
  const hasFuelEstimate = useHasFuelEstimate();
  const hasFuelCard = viewport.isTablet && (hasEngineData || hasFuelEstimate);
  return useMemo(() => calculateFlightLayout(viewport, hasFuelCard), [viewport, hasFuelCard]);
}
