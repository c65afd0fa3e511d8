import { useCallback } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useStoreFrame } from "@/hooks/useStoreFrame";
import type { FlightTelemetryState } from "@/store/flightTelemetryStore";

function selectReadings(state: FlightTelemetryState): FlightReadings {
  return state.readings;
}

/** For discrete state only: a slice that changes with each sample would render at 60 Hz. */
export function useFlightTelemetry<Slice>(
  selectSlice: (state: FlightTelemetryState) => Slice
): Slice {
  return useStore(useAppContext().stores.flightTelemetry, selectSlice);
}

/** For continuous values in React, at 1 Hz. `selectValue` must be memoized. */
export function usePolledFlightReading<Value>(
  selectValue: (readings: FlightReadings) => Value,
  isVisible: boolean
): Value {
  const { flightTelemetry } = useAppContext().stores;
  const readValue = useCallback(
    () => selectValue(flightTelemetry.getState().readings),
    [flightTelemetry, selectValue]
  );
  return usePolledValue(readValue, isVisible);
}

/** For drawing, at the sample rate. */
export function useFlightFrame(isVisible: boolean): SharedValue<FlightReadings> {
  return useStoreFrame(useAppContext().stores.flightTelemetry, selectReadings, isVisible);
}
