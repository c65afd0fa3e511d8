import {
  type AircraftActivity,
  advanceAcrossGap,
  advanceTime,
  applyActivity,
  CLOCK_TOLERANCE_MS,
} from "@/domain/fuel/fuelBurn";
import { applyFuelEntry, type FuelEntry } from "@/domain/fuel/fuelEntry";
import { type FuelEstimate, fuelEstimateSchema, markUnconfirmed } from "@/domain/fuel/fuelEstimate";
import { summarizeFuel } from "@/domain/fuel/fuelSummary";
import { reconcileTanks } from "@/domain/fuel/tankLevels";
import type { RecordStorage } from "@/storage/recordStorage";
import { createRecordWriter } from "@/storage/recordWriter";
import { getFuelKey } from "@/storage/storageKeys";
import type { FuelTank } from "@/types/aircraft";
import type { AppServices } from "@/types/services";
import type { VolumeUnit } from "@/types/settings";
import type { ReadError } from "@/types/storage";

export interface FuelTrackerInputs {
  activity: AircraftActivity;
  tanks: readonly FuelTank[];
  unit: VolumeUnit;
}

interface FuelTrackerOptions extends Pick<AppServices, "clock" | "lifecycle"> {
  profileId: string;
  records: RecordStorage;
  getInputs: () => FuelTrackerInputs;
  onWriteFailure: () => void;
}

/**
 * Covers every displayed value and all state that cannot be derived from elapsed time. A write at
 * each change of this text ensures that a restart never displays more fuel than before it.
 */
function createWriteTrigger(estimate: FuelEstimate, unit: VolumeUnit): string {
  const { isBurning, motion, flight, unobservedMs } = estimate;
  return JSON.stringify([
    { ...summarizeFuel(estimate, unit), isAwaitingFix: null },
    isBurning && motion,
    flight?.id,
    unobservedMs === null,
  ]);
}

/** Keeps one aircraft's estimate current in memory and in storage. */
export function createFuelTracker({
  profileId,
  records,
  clock,
  lifecycle,
  getInputs,
  onWriteFailure,
}: FuelTrackerOptions) {
  const key = getFuelKey(profileId);
  let estimate: FuelEstimate | null = null;
  let readError: ReadError | null = null;
  let updatedMonotonicMs = 0;
  let isInBackground = false;
  let isRemoved = false;
  let lastWriteTrigger: string | null = null;

  const writeEstimate = createRecordWriter({
    records,
    key,
    schema: fuelEstimateSchema,
    getValue: () => (isRemoved ? null : estimate),
    onLateRead: adoptStoredEstimate,
    onFailure: onWriteFailure,
  });

  function storeEstimate(nextEstimate: FuelEstimate, isWriteForced: boolean) {
    const writeTrigger = createWriteTrigger(nextEstimate, getInputs().unit);
    const shouldWrite = isWriteForced || writeTrigger !== lastWriteTrigger;
    estimate = nextEstimate;
    lastWriteTrigger = writeTrigger;
    if (shouldWrite) {
      writeEstimate();
    }
  }

  function updateEstimate() {
    const wasInBackground = isInBackground;
    isInBackground = lifecycle.getState() === "background";
    if (wasInBackground && isInBackground) {
      return;
    }
    const [monotonicMs, epochMs] = [clock.getMonotonicMs(), clock.getEpochMs()];
    const elapsedMs = monotonicMs - updatedMonotonicMs;
    updatedMonotonicMs = monotonicMs;
    if (estimate === null) {
      return;
    }
    const advanceEstimate = wasInBackground ? advanceAcrossGap : advanceTime;
    const advanced = advanceEstimate(estimate, elapsedMs, epochMs);
    if (isInBackground) {
      // The sources have stopped, so the last observed motion is kept for the gap.
      storeEstimate(advanced, true);
      return;
    }
    const { activity, tanks } = getInputs();
    // The gap of a restart is measured from the stored wall-clock time, which a step invalidates.
    const hasClockStepped =
      Math.abs(epochMs - estimate.updatedEpochMs - elapsedMs) > CLOCK_TOLERANCE_MS;
    storeEstimate(applyActivity(reconcileTanks(advanced, tanks), activity), hasClockStepped);
  }

  function adoptStoredEstimate(storedEstimate: FuelEstimate | null) {
    if (storedEstimate === null) {
      return;
    }
    const { activity, unit } = getInputs();
    // A flight that began before the record was read, and is not in it, was not counted.
    const hasMissedFlight =
      activity.flight !== null && activity.flight.id !== storedEstimate.flight?.id;
    const flight = activity.flight && { ...activity.flight, isTakeoffObserved: !hasMissedFlight };
    const resumedEstimate = applyActivity(advanceAcrossGap(storedEstimate, 0, clock.getEpochMs()), {
      ...activity,
      flight,
    });
    estimate = readError === null ? resumedEstimate : markUnconfirmed(resumedEstimate, "lateRead");
    lastWriteTrigger = createWriteTrigger(storedEstimate, unit);
    updatedMonotonicMs = clock.getMonotonicMs();
    updateEstimate();
  }

  function createEnteredEstimate(entry: FuelEntry): FuelEstimate {
    updateEstimate();
    return applyFuelEntry(estimate, entry, getInputs().activity, clock.getEpochMs());
  }

  return {
    getEstimate: () => estimate,
    getReadError: () => readError,
    /** Applies the time since the last call, then the current inputs. */
    updateEstimate,
    /** Never rejects. A further call repeats a rejected read. */
    async loadEstimate() {
      const { value, error } = await records.readRecord(key, fuelEstimateSchema);
      if (estimate === null) {
        adoptStoredEstimate(value);
        readError = error;
      }
    },
    /** Takes effect at once, whether or not the write succeeds. */
    changeEstimate(applyChange: (currentEstimate: FuelEstimate) => FuelEstimate) {
      updateEstimate();
      if (estimate !== null) {
        storeEstimate(applyChange(estimate), true);
      }
    },
    /** Takes effect after the write, and rejects if that failed. */
    async saveEntry(entry: FuelEntry) {
      await records.updateRecord(key, fuelEstimateSchema, () => createEnteredEstimate(entry));
      readError = null;
      // The estimate may have advanced, and been queued for writing, during the write above.
      storeEstimate(createEnteredEstimate(entry), true);
    },
    removeEstimate() {
      isRemoved = true;
      return records.removeRecord(key);
    },
  };
}

export type FuelTracker = ReturnType<typeof createFuelTracker>;
