import { useCallback } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { DisplayedFlightStatus } from "@/domain/currentFlight/flightStatus";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import type { GuidanceReadings } from "@/domain/guidance/guidanceReadings";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import type { AppStores } from "@/store/appStores";
import type { FlightTelemetryState } from "@/store/flightTelemetryStore";

export type FlightFrame = FlightReadings & GuidanceReadings & DisplayedFlightStatus;

function createFlightFrame({
  flightTelemetry,
  guidanceReadings,
  currentFlight,
}: AppStores): FlightFrame {
  const { flightTimeS, isTimerRunning, altitudeBugState } = currentFlight.getState();
  return {
    ...flightTelemetry.getState().readings,
    ...guidanceReadings.getState(),
    flightTimeS,
    isTimerRunning,
    altitudeBugState,
  };
}

/** For discrete state only: a slice that changes with each sample would render at 60 Hz. */
export function useFlightTelemetry<Slice>(
  selectSlice: (state: FlightTelemetryState) => Slice
): Slice {
  return useStore(useAppContext().stores.flightTelemetry, selectSlice);
}

/** For continuous values in React, at 1 Hz. `selectValue` must be memoized. */
export function usePolledFlightReading<Value>(
  selectValue: (readings: FlightFrame) => Value,
  isVisible: boolean
): Value {
  const { stores } = useAppContext();
  const readValue = useCallback(
    () => selectValue(createFlightFrame(stores)),
    [stores, selectValue]
  );
  return usePolledValue(readValue, isVisible);
}

/** For drawing, at the sample rate. */
export function useFlightFrame(isVisible: boolean): SharedValue<FlightFrame> {
  const { stores } = useAppContext();
  const selectFrame = useCallback(() => createFlightFrame(stores), [stores]);
  return useStoreFrame(stores.guidanceReadings, selectFrame, isVisible);
}
