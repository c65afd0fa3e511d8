import { useCallback } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { FlightFrame } from "@/domain/flight/flightFrame";
import { useAppContext } from "@/hooks/useAppContext";
import { usePolledValue } from "@/hooks/usePolledValue";
import { useStoreFrame } from "@/hooks/useStoreFrame";

function selectFrame(frame: FlightFrame): FlightFrame {
  return frame;
}

/** For drawing, at the sample rate. */
export function useFlightFrame(isVisible: boolean): SharedValue<FlightFrame> {
  return useStoreFrame(useAppContext().stores.flightFrame, selectFrame, isVisible);
}

/** For discrete values only: a slice that changes with each sample would render at 60 Hz. */
export function useFlightFrameValue<Slice>(selectSlice: (frame: FlightFrame) => Slice): Slice {
  return useStore(useAppContext().stores.flightFrame, selectSlice);
}

/** For continuous values in React, at 1 Hz. `selectValue` must be memoized. */
export function usePolledFlightFrame<Value>(
  selectValue: (frame: FlightFrame) => Value,
  isVisible: boolean
): Value {
  const { flightFrame } = useAppContext().stores;
  const readValue = useCallback(
    () => selectValue(flightFrame.getState()),
    [flightFrame, selectValue]
  );
  return usePolledValue(readValue, isVisible);
}
