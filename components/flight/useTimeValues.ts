import { useCallback } from "react";
import type { DataFieldValue } from "@/components/flight/DataField";
import { useAppContext } from "@/hooks/useAppContext";
import { useCurrentFlight } from "@/hooks/useCurrentFlight";
import { useIsPageVisible } from "@/hooks/usePager";
import { usePolledValue } from "@/hooks/usePolledValue";
import { FLIGHT_TEXT } from "@/i18n/flightText";
import { formatElapsedTime } from "@/utils/format";

/** Returns null before the first take-off. */
export function useFlightTimeValue(): DataFieldValue | null {
  const isVisible = useIsPageVisible("flight");
  const flightTimeS = useCurrentFlight((state) => (isVisible ? state.flightTimeS : null));
  const isRunning = useCurrentFlight((state) => state.isTimerRunning);
  if (flightTimeS === null) {
    return null;
  }
  return {
    title: FLIGHT_TEXT.fields.flightTime,
    value: formatElapsedTime(flightTimeS),
    color: isRunning ? "overlayText" : "overlayStaleText",
  };
}

export function useUtcValue(): DataFieldValue {
  const { clock } = useAppContext().services;
  const readTime = useCallback(
    () => new Date(clock.getEpochMs()).toISOString().slice(11, 19),
    [clock]
  );
  return {
    title: FLIGHT_TEXT.fields.utc,
    value: usePolledValue(readTime, useIsPageVisible("flight")),
  };
}
