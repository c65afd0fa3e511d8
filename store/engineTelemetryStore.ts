import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { type EngineAlerts, NO_ALERTS, updateEngineAlerts } from "@/domain/engine/alerts";
import {
  ENGINE_DATA_TIMEOUT_MS,
  type EngineReadings,
  MISSING_READINGS,
  sanitizeReadings,
} from "@/domain/engine/readings";
import type { DisplayedAircraftStore } from "@/store/displayedAircraftStore";
import type { Aircraft } from "@/types/aircraft";
import type { EngineSample, EngineSource } from "@/types/engine";
import type { Clock } from "@/types/services";
import type { Unsubscribe } from "@/types/subscription";

/** Above cranking speed and below any idle. */
const MIN_RUNNING_RPM = 400;

export interface EngineTelemetryState {
  /** Of the latest sample; null before the first. */
  source: EngineSample["source"] | null;
  /** False before the first sample and after the timeout, when every reading is missing. */
  hasData: boolean;
  /** True from the first tank level until the timeout, so that a sender's dropout does not change it. */
  hasTankLevels: boolean;
  readings: EngineReadings;
  /**
   * From the latest known RPM, which persists after the timeout. False while RPM has never been
   * known.
   */
  isEngineStopped: boolean;
  /**
   * An alert persists after the timeout, because missing data does not indicate that the fault has
   * ended.
   */
  alerts: EngineAlerts;
  /** Disconnecting clears the readings and the alerts. */
  connectSource: (source: EngineSource) => Unsubscribe;
}

export type EngineTelemetryStore = StoreApi<EngineTelemetryState>;

interface EngineTelemetryOptions {
  clock: Clock;
  displayedAircraft: DisplayedAircraftStore;
}

export const EMPTY_ENGINE_TELEMETRY = {
  source: null,
  hasData: false,
  hasTankLevels: false,
  readings: MISSING_READINGS,
  isEngineStopped: false,
  alerts: NO_ALERTS,
};

function selectAlertInputs(aircraft: Aircraft | null) {
  return [aircraft?.profile.id, aircraft?.profile.cylinderCount, aircraft?.limits, aircraft?.tanks];
}

export function createEngineTelemetryStore({
  clock,
  displayedAircraft,
}: EngineTelemetryOptions): EngineTelemetryStore {
  const store = createStore<EngineTelemetryState>(() => ({
    ...EMPTY_ENGINE_TELEMETRY,
    connectSource,
  }));

  function applyReadings({
    source,
    hasData,
    readings,
  }: Pick<EngineTelemetryState, "source" | "hasData" | "readings">) {
    const { aircraft } = displayedAircraft.getState();
    const previousState = store.getState();
    const alerts =
      aircraft === null
        ? NO_ALERTS
        : updateEngineAlerts(previousState.alerts, readings, aircraft, clock.getMonotonicMs());
    const isEngineStopped =
      readings.rpm === null ? previousState.isEngineStopped : readings.rpm < MIN_RUNNING_RPM;
    const hasTankLevels =
      hasData &&
      (previousState.hasTankLevels || readings.tankLevels.some((levelL) => levelL !== null));
    store.setState({ source, hasData, hasTankLevels, readings, isEngineStopped, alerts });
  }

  function connectSource(source: EngineSource): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = source.subscribe((sample) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => applyReadings({ source: sample.source, hasData: false, readings: MISSING_READINGS }),
        ENGINE_DATA_TIMEOUT_MS
      );
      applyReadings({ source: sample.source, hasData: true, readings: sanitizeReadings(sample) });
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
      store.setState(EMPTY_ENGINE_TELEMETRY);
    };
  }

  // Alerts refer to the previous limits and tank order. The next sample raises those that still apply.
  displayedAircraft.subscribe(({ aircraft }, { aircraft: previousAircraft }) => {
    if (!shallow(selectAlertInputs(aircraft), selectAlertInputs(previousAircraft))) {
      store.setState({ alerts: NO_ALERTS });
    }
  });

  return store;
}
