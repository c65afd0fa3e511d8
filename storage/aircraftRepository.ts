import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";
import { readAircraft, readDependentRecords } from "@/storage/readAircraft";
import type { RecordStorage } from "@/storage/recordStorage";
import { getLimitsKey, getTanksKey, PROFILES_KEY } from "@/storage/storageKeys";
import type { Aircraft, EngineLimits, FuelTank, StoredAircraft } from "@/types/aircraft";

/** The complete content of the `profiles` key after a change. */
export type ProfileLists = Pick<StoredAircraft, "aircraftList" | "unreadableProfiles">;

/** Each write rejects unless it was committed, and rejects a record that would not load. */
export interface AircraftRepository {
  /** Repeats the rejected reads of `stored`. An aircraft without one keeps its identity. */
  repeatRejectedReads: (stored: StoredAircraft) => Promise<StoredAircraft>;
  writeProfiles: (lists: ProfileLists) => Promise<void>;
  writeLimits: (limits: EngineLimits) => Promise<void>;
  writeTanks: (profileId: string, tanks: readonly FuelTank[]) => Promise<void>;
  /** Writes `profiles` last, so that an interruption leaves no partial aircraft. */
  insertAircraft: (aircraft: Aircraft, lists: ProfileLists) => Promise<void>;
  /** Ignores a rejection, because a key whose profile is not in `profiles` is never read. */
  removeDependentRecords: (profileId: string) => Promise<void>;
}

export function hasUnreadRecord({ limitsError, tanksError }: Aircraft): boolean {
  return limitsError === "rejected" || tanksError === "rejected";
}

export function createAircraftRepository(records: RecordStorage): AircraftRepository {
  async function writeProfiles({ aircraftList, unreadableProfiles }: ProfileLists) {
    await records.writeRecord(PROFILES_KEY, [
      ...aircraftList.map(({ profile }) => aircraftProfileSchema.parse(profile)),
      ...unreadableProfiles.map(({ entry }) => entry),
    ]);
  }

  async function writeLimits(limits: EngineLimits) {
    await records.writeRecord(getLimitsKey(limits.profileId), engineLimitsSchema.parse(limits));
  }

  async function writeTanks(profileId: string, tanks: readonly FuelTank[]) {
    await records.writeRecord(getTanksKey(profileId), fuelTanksSchema.parse(tanks));
  }

  async function removeDependentRecords(profileId: string) {
    await Promise.allSettled([
      records.removeRecord(getLimitsKey(profileId)),
      records.removeRecord(getTanksKey(profileId)),
    ]);
  }

  return {
    async repeatRejectedReads({ aircraftList, unreadableProfiles, profilesError }) {
      if (profilesError === "rejected") {
        return readAircraft(records);
      }
      const reads = aircraftList.map((aircraft) =>
        hasUnreadRecord(aircraft) ? readDependentRecords(records, aircraft.profile) : aircraft
      );
      return { aircraftList: await Promise.all(reads), unreadableProfiles, profilesError };
    },
    writeProfiles,
    writeLimits,
    writeTanks,
    async insertAircraft({ profile, limits, tanks }, lists) {
      try {
        if (limits !== null) {
          await writeLimits(limits);
        }
        if (tanks.length > 0) {
          await writeTanks(profile.id, tanks);
        }
        await writeProfiles(lists);
      } catch (error) {
        await removeDependentRecords(profile.id);
        throw error;
      }
    },
    removeDependentRecords,
  };
}
