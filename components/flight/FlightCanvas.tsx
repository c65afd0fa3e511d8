import { useMemo } from "react";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { drawFlightDisplay } from "@/components/flight/drawFlightDisplay";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { createFlightScene } from "@/components/flight/flightScene";
import { useExpiringFlightFrame } from "@/components/flight/useExpiringFlightFrame";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import type { VSpeeds } from "@/types/aircraft";

interface FlightCanvasProps {
  layout: FlightLayout;
  speeds: VSpeeds;
  hasBanner: boolean;
}

export function FlightCanvas({ layout, speeds, hasBanner }: FlightCanvasProps) {
  const tools = useDrawingTools();
  const speedUnit = usePreferences((state) => state.settings.speedUnit);
  const trackReference = usePreferences((state) => state.settings.trackReference);
  const isVisible = useIsPageVisible("flight");
  const frame = useExpiringFlightFrame(isVisible);
  const scene = useMemo(
    () => createFlightScene(tools, { layout, speeds, speedUnit, trackReference, hasBanner }),
    [tools, layout, speeds, speedUnit, trackReference, hasBanner]
  );
  return (
    <InstrumentCanvas
      drawFrame={drawFlightDisplay}
      frame={frame}
      scale={layout.scale}
      scene={scene}
      testID="flight-canvas"
    />
  );
}
