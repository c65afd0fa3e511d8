import type { StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import {
  createFlightRecord,
  type FlightRecord,
  flightRecordSchema,
  restoreFlightTracker,
} from "@/domain/currentFlight/flightRecord";
import type { FlightTracker } from "@/domain/currentFlight/flightTracker";
import { CURRENT_FLIGHT_TEXT } from "@/i18n/currentFlightText";
import type { RecordStorage } from "@/storage/recordStorage";
import { createRecordWriter } from "@/storage/recordWriter";
import { CURRENT_FLIGHT_KEY } from "@/storage/storageKeys";
import type { Clock } from "@/types/services";
import type { ShowToast } from "@/types/toast";

const WRITE_INTERVAL_MS = 30_000;
const MIN_CLOCK_STEP_MS = 1000;

interface FlightRecordWriterOptions {
  store: Pick<StoreApi<{ realTracker: FlightTracker }>, "getState" | "subscribe">;
  clock: Clock;
  records: RecordStorage;
  /** The record that the launch read. */
  initialRecord: FlightRecord | null;
  /** Returns the wall-clock time of the tracker's latest update. */
  getTrackerEpochMs: () => number;
  onLateRead: (record: FlightRecord | null) => void;
  showToast: ShowToast;
}

/** A change of one of these values is written at once. */
function selectRecordPhases({ airborne, taxiBack, altitudeAlert, unloggedFlights }: FlightTracker) {
  const isArmed = airborne !== null && altitudeAlert.phase !== "approaching";
  return [
    airborne?.flight.id,
    // The system can end the app in the background without notice.
    airborne?.gapStartMs,
    taxiBack?.flight.id,
    isArmed && altitudeAlert.bugFt,
    unloggedFlights,
  ];
}

/**
 * Writes the real flight at each phase change, and every 30 s in flight or after a failed write.
 * A step of the wall clock in flight also writes, or a restart would count the step as a gap.
 */
export function connectFlightRecordWriter({
  store,
  clock,
  records,
  initialRecord,
  getTrackerEpochMs,
  onLateRead,
  showToast,
}: FlightRecordWriterOptions): void {
  let writtenPhases = selectRecordPhases(restoreFlightTracker(initialRecord));
  let lastWriteMs = Number.NEGATIVE_INFINITY;
  let writtenClockOffsetMs = 0;
  let shouldRetry = false;
  let hasReportedFailure = false;

  const writeRecord = createRecordWriter({
    records,
    key: CURRENT_FLIGHT_KEY,
    schema: flightRecordSchema,
    getValue: () => createFlightRecord(store.getState().realTracker, getTrackerEpochMs()),
    onLateRead,
    onFailure() {
      shouldRetry = true;
      // Each retry would otherwise cover the instruments with the same toast.
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        showToast({ kind: "error", text: CURRENT_FLIGHT_TEXT.writeFailure });
      }
    },
  });

  store.subscribe(({ realTracker }) => {
    const phases = selectRecordPhases(realTracker);
    const nowMs = clock.getMonotonicMs();
    const clockOffsetMs = getTrackerEpochMs() - realTracker.timeMs;
    const isClockStepped = Math.abs(clockOffsetMs - writtenClockOffsetMs) >= MIN_CLOCK_STEP_MS;
    const isIntervalElapsed = nowMs - lastWriteMs >= WRITE_INTERVAL_MS;
    const isDue =
      realTracker.airborne === null
        ? shouldRetry && isIntervalElapsed
        : isIntervalElapsed || isClockStepped;
    if (isDue || !shallow(phases, writtenPhases)) {
      writtenPhases = phases;
      writtenClockOffsetMs = clockOffsetMs;
      lastWriteMs = nowMs;
      shouldRetry = false;
      writeRecord();
    }
  });
}
