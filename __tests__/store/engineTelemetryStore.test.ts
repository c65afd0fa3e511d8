import { createStore } from "zustand/vanilla";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import { CRUISE_READINGS, createScriptedEngineSource } from "@/dev/scriptedEngineSource";
import { NO_ALERTS } from "@/domain/engine/alerts";
import { MISSING_READINGS } from "@/domain/engine/readings";
import { createEngineTelemetryStore } from "@/store/engineTelemetryStore";
import { systemClock } from "@/utils/systemClock";

beforeEach(() => {
  jest.useFakeTimers();
});

function connectEngine(initialReadings = {}, aircraft = createSampleAircraft()) {
  const displayedAircraft = createStore(() => ({ aircraft }));
  const store = createEngineTelemetryStore({ clock: systemClock, displayedAircraft });
  const source = createScriptedEngineSource(systemClock, () => initialReadings);
  const disconnectSource = store.getState().connectSource(source);

  /** Null readings silence the source. */
  function emitReadings(readings, durationMs) {
    source.script = () => readings;
    jest.advanceTimersByTime(durationMs);
  }

  return { store, displayedAircraft, disconnectSource, emitReadings };
}

describe("a sample", () => {
  test("replaces the readings, without its non-finite values", () => {
    const { store } = connectEngine({ oilTemp: Number.NaN });
    expect(store.getState()).toMatchObject({
      hasData: true,
      readings: { ...CRUISE_READINGS, oilTemp: null },
    });
  });

  test("is one store write", () => {
    const { store, emitReadings } = connectEngine();
    const onWrite = jest.fn();
    store.subscribe(onWrite);
    emitReadings({ rpm: 6000 }, 1000);
    expect(onWrite).toHaveBeenCalledTimes(10);
  });

  test("raises no alert without an aircraft", () => {
    expect(connectEngine({ rpm: 9000 }, null).store.getState().alerts).toEqual(NO_ALERTS);
  });
});

describe("a source that stops emitting", () => {
  test("loses its readings after 3 s", () => {
    const { store, emitReadings } = connectEngine();
    emitReadings(null, 2999);
    expect(store.getState().hasData).toBe(true);
    emitReadings(null, 1);
    expect(store.getState()).toMatchObject({ hasData: false, readings: MISSING_READINGS });
  });

  test("keeps an active alert", () => {
    const { store, emitReadings } = connectEngine({ oilPress: 5 });
    emitReadings(null, 60_000);
    expect(store.getState().alerts.oilPress.level).toBe("warning");
  });

  test("does not count the time without frames towards the clear delay", () => {
    const { store, emitReadings } = connectEngine({ oilPress: 5 });
    emitReadings({}, 500);
    emitReadings(null, 5000);
    emitReadings({}, 500);
    expect(store.getState()).toMatchObject({
      hasData: true,
      alerts: { oilPress: { level: "warning" } },
    });
  });
});

describe("disconnecting", () => {
  test("clears the readings and the alerts", () => {
    const { store, disconnectSource } = connectEngine({ oilPress: 5 });
    disconnectSource();
    expect(store.getState()).toMatchObject({
      hasData: false,
      readings: MISSING_READINGS,
      alerts: NO_ALERTS,
    });
  });

  test("leaves no timer", () => {
    connectEngine().disconnectSource();
    expect(jest.getTimerCount()).toBe(0);
  });
});

test("a change of aircraft discards the previous aircraft's alerts", () => {
  const { store, displayedAircraft, emitReadings } = connectEngine({ tankLevels: [3] });
  displayedAircraft.setState({
    aircraft: createSampleAircraft({ id: "other", tankCapacities: { Header: 5 } }),
  });
  emitReadings({ tankLevels: [3] }, 100);
  expect(store.getState().alerts.tanks).toMatchObject([{ level: "normal" }]);
});

test("renaming the aircraft keeps its alerts", () => {
  const { store, displayedAircraft } = connectEngine({ oilPress: 5 });
  const { aircraft } = displayedAircraft.getState();
  displayedAircraft.setState({
    aircraft: { ...aircraft, profile: { ...aircraft.profile, name: "Renamed" } },
  });
  expect(store.getState().alerts.oilPress.level).toBe("warning");
});
