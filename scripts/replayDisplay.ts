import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { createManualLifecycle } from "@/dev/manualLifecycle";
import { createMemoryStorage } from "@/dev/memoryStorage";
import type { FlightReadings } from "@/domain/flight/flightReadings";
import { sortTraceEntries, type TimedEstimate } from "@/scripts/replayTrace";
import type { SensorTrace } from "@/scripts/replayTraceFiles";
import { createTraceSensors } from "@/scripts/replayTraceSensors";
import { createDeviceFlightSource } from "@/sources/device/deviceFlightSource";
import { createFlightTelemetryStore } from "@/store/flightTelemetryStore";
import { startMountSupervisor } from "@/store/mountSupervisor";
import { loadPersistentStores } from "@/store/persistentStores";
import type { MountType } from "@/types/settings";

/**
 * The displayed values. A value is null while the display shows it grey, as a dash or not at all.
 */
export interface DisplayRow
  extends Pick<TimedEstimate, "timeS" | "rollDeg" | "pitchDeg" | "status"> {
  speedKt: number | null;
  trueTrackDeg: number | null;
  altitudeFt: number | null;
  verticalSpeedFpm: number | null;
  flightPathDeg: number | null;
  readings: FlightReadings;
}

/** Every flag makes the status `unaided`, except the reminder in a sustained turn. */
function createDisplayRow(timeS: number, readings: FlightReadings): DisplayRow {
  const { attitudeStatus, attitudeFlag, isAltitudeReliable } = readings;
  const isFlagged = attitudeFlag !== null && attitudeFlag !== "sustainedTurn";
  return {
    timeS,
    rollDeg: readings.rollDeg,
    pitchDeg: readings.pitchDeg,
    status: attitudeStatus === "aided" && isFlagged ? "unaided" : attitudeStatus,
    speedKt: readings.gpsQuality === "good" ? readings.groundSpeedKt : null,
    trueTrackDeg: readings.isTrackReliable ? readings.trackDeg : null,
    altitudeFt: isAltitudeReliable ? readings.altitudeFt : null,
    verticalSpeedFpm: isAltitudeReliable ? readings.verticalSpeedFpm : null,
    flightPathDeg: readings.flightPathDeg,
    readings,
  };
}

/**
 * Feeds `trace` to the production flight source and telemetry store, on the clock of the trace.
 * Returns one row for each IMU sample.
 */
export async function replayDisplay(
  trace: SensorTrace,
  mountType: MountType = "fixed"
): Promise<DisplayRow[]> {
  const entries = sortTraceEntries(trace);
  const { clock, locationSensor, motionSensor, emitEntry } = createTraceSensors(
    entries[0]?.timeS ?? 0
  );
  const { preferences } = await loadPersistentStores({
    storage: createMemoryStorage(),
    clock,
    createUuid: randomUUID,
    showToast: () => undefined,
  });
  await preferences.getState().updateSettings({ mountType, trackReference: "true" });
  const lifecycle = createManualLifecycle();
  const flightSource = createDeviceFlightSource({ clock, lifecycle, locationSensor, motionSensor });
  const telemetry = createFlightTelemetryStore({ clock, preferences });
  const stopMountSupervisor = startMountSupervisor({
    flightSource,
    preferences,
    flightTelemetry: telemetry,
    showToast: () => undefined,
    getFlightId: () => "replay",
  });
  const disconnectSource = telemetry.getState().connectSource(flightSource);
  // The location watch starts after an asynchronous permission check.
  await setImmediate();

  const rows: DisplayRow[] = [];
  for (const entry of entries) {
    emitEntry(entry);
    if ("angularRateRadPerS" in entry) {
      // No timer runs during the replay, and the source emits nothing for an invalid sample.
      if (telemetry.getState().sample?.motionTimeMs !== clock.getMonotonicMs()) {
        telemetry.getState().refreshReadings();
      }
      rows.push(createDisplayRow(entry.timeS, telemetry.getState().readings));
    }
  }
  disconnectSource();
  stopMountSupervisor();
  return rows;
}
