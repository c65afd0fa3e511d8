import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";
import { type AircraftReadResult, readAircraft } from "@/storage/readAircraft";
import type { RecordStorage } from "@/storage/recordStorage";
import { getLimitsKey, getTanksKey, PROFILES_KEY } from "@/storage/storageKeys";
import type { Aircraft, EngineLimits, FuelTank } from "@/types/aircraft";

/**
 * Owns the write order. Each write rejects unless it was committed, and rejects a record that the
 * next launch would not load. `aircraftList` is always the complete list after the change.
 */
export interface AircraftRepository {
  loadAircraft: () => Promise<AircraftReadResult>;
  /** True until a read of `profiles` has returned; writing that key rejects until then. */
  needsLoad: () => boolean;
  writeProfiles: (aircraftList: readonly Aircraft[]) => Promise<void>;
  writeLimits: (limits: EngineLimits) => Promise<void>;
  writeTanks: (profileId: string, tanks: readonly FuelTank[]) => Promise<void>;
  insertAircraft: (aircraft: Aircraft, aircraftList: readonly Aircraft[]) => Promise<void>;
  removeAircraft: (profileId: string, aircraftList: readonly Aircraft[]) => Promise<void>;
}

export function createAircraftRepository(records: RecordStorage): AircraftRepository {
  let invalidProfileEntries: readonly unknown[] = [];
  let hasReadProfiles = false;

  async function writeProfiles(aircraftList: readonly Aircraft[]) {
    if (!hasReadProfiles) {
      throw new Error(`Key "${PROFILES_KEY}" must be read before it is overwritten`);
    }
    const profiles = aircraftList.map(({ profile }) => aircraftProfileSchema.parse(profile));
    await records.writeRecord(PROFILES_KEY, [...profiles, ...invalidProfileEntries]);
  }

  async function writeLimits(limits: EngineLimits) {
    await records.writeRecord(getLimitsKey(limits.profileId), engineLimitsSchema.parse(limits));
  }

  async function writeTanks(profileId: string, tanks: readonly FuelTank[]) {
    await records.writeRecord(getTanksKey(profileId), fuelTanksSchema.parse(tanks));
  }

  /** Ignores a rejection, because a key whose profile is not in `profiles` is never read. */
  async function removeDependentRecords(profileId: string) {
    await Promise.allSettled([
      records.removeRecord(getLimitsKey(profileId)),
      records.removeRecord(getTanksKey(profileId)),
    ]);
  }

  return {
    async loadAircraft() {
      const result = await readAircraft(records);
      invalidProfileEntries = result.invalidProfileEntries;
      hasReadProfiles = !result.isProfilesReadRejected;
      return result;
    },
    needsLoad: () => !hasReadProfiles,
    writeProfiles,
    writeLimits,
    writeTanks,
    async insertAircraft({ profile, limits, tanks }, aircraftList) {
      try {
        if (limits !== null) {
          await writeLimits(limits);
        }
        if (tanks.length > 0) {
          await writeTanks(profile.id, tanks);
        }
        await writeProfiles(aircraftList);
      } catch (error) {
        await removeDependentRecords(profile.id);
        throw error;
      }
    },
    async removeAircraft(profileId, aircraftList) {
      await writeProfiles(aircraftList);
      await removeDependentRecords(profileId);
    },
  };
}
