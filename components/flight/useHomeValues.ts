import { useCallback } from "react";
import { formatHomeValues, type HomeValues } from "@/components/flight/homeValues";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { usePolledFlightFrame } from "@/hooks/useFlightFrame";
import { useGuidanceReading } from "@/hooks/useGuidance";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePreferences } from "@/hooks/usePreferences";

/** Returns the formatted values at 1 Hz. Their loss and their staleness show at once. */
export function useHomeValues(): HomeValues | null {
  const speedUnit = usePreferences((state) => state.settings.speedUnit);
  const reference = usePreferences((state) => state.settings.trackReference);
  const hasHome = useGuidanceReading((readings) => readings.homeBearingDeg !== null);
  const isHomeStale = useGuidanceReading((readings) => readings.isHomeStale);
  const formatValues = useCallback(
    (frame: FlightFrame) =>
      hasHome ? formatHomeValues({ ...frame, isHomeStale }, speedUnit, reference) : null,
    [hasHome, isHomeStale, speedUnit, reference]
  );
  return usePolledFlightFrame(formatValues, useIsPageVisible("flight"));
}
