import { createStore, type StoreApi } from "zustand/vanilla";
import { detectUnusualAttitude, type FlightFrame } from "@/domain/flight/flightFrame";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { FlightTelemetryStore } from "@/store/flightTelemetryStore";
import type { GuidanceReadingsStore } from "@/store/guidanceReadingsStore";

export type FlightFrameStore = StoreApi<FlightFrame>;

interface FlightFrameInputStores {
  flightTelemetry: FlightTelemetryStore;
  currentFlight: CurrentFlightStore;
  guidanceReadings: GuidanceReadingsStore;
}

/** Merges the stores that the flight display draws into one frame per sample. */
export function createFlightFrameStore({
  flightTelemetry,
  currentFlight,
  guidanceReadings,
}: FlightFrameInputStores): FlightFrameStore {
  function createFrame(wasUnusualAttitude: boolean): FlightFrame {
    const { readings } = flightTelemetry.getState();
    return {
      ...readings,
      ...guidanceReadings.getState(),
      altitudeBugState: currentFlight.getState().altitudeBugState,
      isUnusualAttitude: detectUnusualAttitude(readings, wasUnusualAttitude),
    };
  }

  const store = createStore(() => createFrame(false));
  // `guidanceReadings` publishes after the other two stores, once for each sample.
  guidanceReadings.subscribe(() =>
    store.setState(createFrame(store.getState().isUnusualAttitude), true)
  );
  return store;
}
