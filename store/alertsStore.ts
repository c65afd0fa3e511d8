import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { AlertInputs } from "@/domain/alerts/alertDefinition";
import {
  type AlertMonitor,
  clearAlerts,
  findRepeatingAlertId,
  INITIAL_ALERT_MONITOR,
  markAcknowledged,
  rankAlerts,
  updateAlertMonitor,
} from "@/domain/alerts/alertMonitor";
import { ALERT_TABLE } from "@/domain/alerts/alertTable";
import { type SignalState, updateSignalState } from "@/domain/alerts/signalLoss";
import { isAttitudeUsable } from "@/domain/flight/dataQuality";
import type { BatteryStore } from "@/store/batteryStore";
import type { CurrentFlightStore } from "@/store/currentFlightStore";
import type { DisplayedAircraftStore } from "@/store/displayedAircraftStore";
import { EMPTY_ENGINE_TELEMETRY, type EngineTelemetryStore } from "@/store/engineTelemetryStore";
import type { FlightTelemetryStore } from "@/store/flightTelemetryStore";
import type { FuelStore } from "@/store/fuelStore";
import type { RankedAlert } from "@/types/alerts";

export interface AlertsState {
  /** The most urgent first. The array keeps its identity until an alert changes. */
  rankedAlerts: readonly RankedAlert[];
  /** A new object for each sound that is due. The demo's alerts never change it. */
  lastSound: AlertMonitor["lastSound"];
  /** The most urgent alert whose sound repeats. Null in the demo, which is silent. */
  repeatingAlertId: string | null;
  /** Silences the alert, which stays ranked until it clears. */
  acknowledgeAlert: (id: string) => void;
}

export type AlertsStore = StoreApi<AlertsState>;

interface AlertSources {
  battery: BatteryStore;
  currentFlight: CurrentFlightStore;
  displayedAircraft: DisplayedAircraftStore;
  engineTelemetry: EngineTelemetryStore;
  flightTelemetry: FlightTelemetryStore;
  fuel: FuelStore;
}

type Signals = Record<"attitude" | "gps", SignalState>;

const AWAITED_SIGNALS: Signals = { attitude: "awaited", gps: "awaited" };

function updateSignals(signals: Signals, flightTelemetry: FlightTelemetryStore): Signals {
  const { sample, readings } = flightTelemetry.getState();
  if (sample?.source !== "device") {
    return AWAITED_SIGNALS;
  }
  return {
    attitude: updateSignalState(signals.attitude, isAttitudeUsable(readings.attitudeStatus)),
    gps: updateSignalState(signals.gps, readings.gpsQuality === "good"),
  };
}

function collectInputs(sources: AlertSources, signals: Signals): AlertInputs {
  const { flightPhase, altitudeBugState, demoTracker } = sources.currentFlight.getState();
  const telemetry = sources.engineTelemetry.getState();
  // At a demo switch, the engine telemetry can still hold the previous source's alerts.
  const isEngineCurrent = telemetry.source === (demoTracker === null ? "module" : "demo");
  const engine = isEngineCurrent ? telemetry : EMPTY_ENGINE_TELEMETRY;
  return {
    isAirborne: flightPhase === "airborne",
    isEngineStopped: engine.isEngineStopped,
    isEngineDataLost: engine.source !== null && !engine.hasData,
    engineAlerts: engine.alerts,
    tanks: sources.displayedAircraft.getState().aircraft?.tanks ?? [],
    fuel: sources.fuel.getState().summary,
    isFuelUnread: sources.fuel.getState().readError !== null,
    altitudeBugState,
    isAttitudeLost: signals.attitude === "lost",
    isGpsLost: signals.gps === "lost",
    battery: sources.battery.getState(),
  };
}

function areAlertsEqual(first: readonly RankedAlert[], second: readonly RankedAlert[]): boolean {
  return (
    first.length === second.length && first.every((alert, index) => shallow(alert, second[index]))
  );
}

export function createAlertsStore(sources: AlertSources): AlertsStore {
  const { currentFlight, engineTelemetry, flightTelemetry } = sources;
  let signals = AWAITED_SIGNALS;
  let realMonitor = INITIAL_ALERT_MONITOR;
  /** Null outside the demo. An acknowledgement in the demo never silences a real alert. */
  let demoMonitor: AlertMonitor | null = null;

  function updateAlerts() {
    const { realTracker, demoTracker, isInBackground } = currentFlight.getState();
    // Unlike the monotonic clock, the tracker's time also advances while the device sleeps.
    const nowMs = realTracker.timeMs;
    signals = updateSignals(signals, flightTelemetry);
    const inputs = collectInputs(sources, signals);
    realMonitor =
      demoTracker === null && !isInBackground
        ? updateAlertMonitor(realMonitor, ALERT_TABLE, inputs, nowMs)
        : clearAlerts(realMonitor, nowMs);
    demoMonitor =
      demoTracker &&
      updateAlertMonitor(demoMonitor ?? INITIAL_ALERT_MONITOR, ALERT_TABLE, inputs, nowMs);

    const rankedAlerts = rankAlerts(demoMonitor ?? realMonitor, inputs);
    if (!areAlertsEqual(rankedAlerts, store.getState().rankedAlerts)) {
      store.setState({ rankedAlerts });
    }
    const repeatingAlertId = findRepeatingAlertId(realMonitor, inputs);
    if (repeatingAlertId !== store.getState().repeatingAlertId) {
      store.setState({ repeatingAlertId });
    }
    if (realMonitor.lastSound !== store.getState().lastSound) {
      store.setState({ lastSound: realMonitor.lastSound });
    }
  }

  const store = createStore<AlertsState>(() => ({
    rankedAlerts: [],
    lastSound: null,
    repeatingAlertId: null,
    acknowledgeAlert(id) {
      if (demoMonitor === null) {
        realMonitor = markAcknowledged(realMonitor, id);
      } else {
        demoMonitor = markAcknowledged(demoMonitor, id);
      }
      updateAlerts();
    },
  }));

  // The current flight publishes ten times a second, which also samples the slower sources.
  currentFlight.subscribe(updateAlerts);
  engineTelemetry.subscribe(updateAlerts);
  sources.fuel.subscribe(updateAlerts);
  return store;
}
