import { useMemo } from "react";
import { PixelRatio } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { InstrumentCanvas } from "@/components/drawing/InstrumentCanvas";
import { useDrawingTools } from "@/components/drawing/useDrawingTools";
import { useFrameWatchdog } from "@/components/drawing/useFrameWatchdog";
import { useSpriteDisposal } from "@/components/drawing/useSpriteDisposal";
import { drawFlightDisplay } from "@/components/flight/drawFlightDisplay";
import type { FlightLayout } from "@/components/flight/flightLayout";
import { createFlightArtwork } from "@/components/flight/flightScene";
import { buildBandScale, SPEED_BAR } from "@/domain/aircraft/bandScale";
import { MOTION_TIMEOUT_MS } from "@/domain/flight/dataQuality";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { useHasEngineData } from "@/hooks/useEngineTelemetry";
import { useFlightFrame } from "@/hooks/useFlightFrame";
import { useIsPageVisible, usePager } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";
import type { VSpeeds } from "@/types/aircraft";

const EXPIRED_READINGS = {
  attitudeStatus: "failed",
  peakLoadFactorG: null,
  flightPathDeg: null,
  isTrackReliable: false,
  gpsQuality: "stale",
  speedTrendKt: 0,
  isAltitudeReliable: false,
  courseDeviationDeg: null,
  isHomeStale: true,
} satisfies Partial<FlightFrame>;

/** Returns the flight frame, marked as failed and stale while the JavaScript thread is blocked. */
function useExpiringFlightFrame(): DerivedValue<FlightFrame> {
  const isVisible = useIsPageVisible("flight");
  const frame = useFlightFrame(isVisible);
  const isExpired = useFrameWatchdog(frame, { timeoutMs: MOTION_TIMEOUT_MS, isVisible });
  return useDerivedValue(() =>
    isExpired.get() ? { ...frame.get(), ...EXPIRED_READINGS } : frame.get()
  );
}

export function FlightCanvas({ layout, speeds }: { layout: FlightLayout; speeds: VSpeeds }) {
  const tools = useDrawingTools();
  const speedUnit = usePreferences((state) => state.settings.speedUnit);
  const trackReference = usePreferences((state) => state.settings.trackReference);
  const hasEngineData = useHasEngineData();
  const { isSelectorOpen } = usePager();
  const frame = useExpiringFlightFrame();
  const artwork = useMemo(
    () => createFlightArtwork(tools, layout, PixelRatio.get()),
    [tools, layout]
  );
  useSpriteDisposal(artwork.sprites);
  const scene = useMemo(
    () => ({
      layout,
      artwork,
      speedBands: buildBandScale(SPEED_BAR, speeds),
      speedUnit,
      trackReference,
      hasEngineData,
      isSelectorOpen,
    }),
    [layout, artwork, speeds, speedUnit, trackReference, hasEngineData, isSelectorOpen]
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
