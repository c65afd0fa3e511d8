import { useCallback } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { DisplayedFlightStatus } from "@/domain/currentFlight/flightStatus";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { FlightTelemetryState } from "@/store/flightTelemetryStore";

export type FlightFrame = FlightReadings & DisplayedFlightStatus;

function createFlightFrame(
  readings: FlightReadings,
  currentFlight: CurrentFlightStore
): FlightFrame {
  const { flightTimeS, isTimerRunning, altitudeBugState } = currentFlight.getState();
  return { ...readings, flightTimeS, isTimerRunning, altitudeBugState };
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
  const { flightTelemetry, currentFlight } = useAppContext().stores;
  const readValue = useCallback(
    () => selectValue(createFlightFrame(flightTelemetry.getState().readings, currentFlight)),
    [flightTelemetry, currentFlight, selectValue]
  );
  return usePolledValue(readValue, isVisible);
}

/** For drawing, at the sample rate. */
export function useFlightFrame(isVisible: boolean): SharedValue<FlightFrame> {
  const { flightTelemetry, currentFlight } = useAppContext().stores;
  const selectFrame = useCallback(
    ({ readings }: FlightTelemetryState) => createFlightFrame(readings, currentFlight),
    [currentFlight]
  );
  return useStoreFrame(flightTelemetry, selectFrame, isVisible);
}
