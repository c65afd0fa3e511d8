import { useMemo } from "react";
import { calculateFlightLayout } from "@/components/flight/flightLayout";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { useViewport } from "@/hooks/useViewport";

export function useFlightLayout() {
  const viewport = useViewport();
  const hasEngineStrip = useHasEngineData() && viewport.isTablet;
  const layout = useMemo(
    () => calculateFlightLayout(viewport, hasEngineStrip),
    [viewport, hasEngineStrip]
  );
  return { layout, hasEngineStrip };
}
