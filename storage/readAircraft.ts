import { z } from "zod";
import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { RecordStorage } from "@/storage/recordStorage";
import { getLimitsKey, getTanksKey, PROFILES_KEY } from "@/storage/storageKeys";
import type { Aircraft, AircraftProfile } from "@/types/aircraft";

export interface AircraftReadResult {
  aircraftList: readonly Aircraft[];
  /** The entries of `profiles` that failed validation, as stored. */
  invalidProfileEntries: readonly unknown[];
  /** True when `profiles` may hold intact aircraft that `aircraftList` lacks. */
  isProfilesReadRejected: boolean;
  /** User-facing names of the records that could not be read. */
  unreadableNames: readonly string[];
}

const profileEntriesSchema = z.array(z.unknown());

/** Validates each entry separately. Of several valid entries with one id, only the first is kept. */
function partitionProfileEntries(entries: readonly unknown[]) {
  const profilesById = new Map<string, AircraftProfile>();
  const invalidProfileEntries: unknown[] = [];
  for (const entry of entries) {
    const { data: profile } = aircraftProfileSchema.safeParse(entry);
    if (profile === undefined) {
      invalidProfileEntries.push(entry);
    } else if (!profilesById.has(profile.id)) {
      profilesById.set(profile.id, profile);
    }
  }
  return { profiles: [...profilesById.values()], invalidProfileEntries };
}

async function readDependentRecords(records: RecordStorage, profile: AircraftProfile) {
  const belongsToProfile = ({ profileId }: { profileId: string }) => profileId === profile.id;
  const [limitsRead, tanksRead] = await Promise.all([
    records.readRecord(getLimitsKey(profile.id), engineLimitsSchema.refine(belongsToProfile)),
    records.readRecord(
      getTanksKey(profile.id),
      fuelTanksSchema.refine((tanks) =>
        tanks.every((tank) => belongsToProfile(tank) && tank.order < tanks.length)
      )
    ),
  ]);
  const aircraft: Aircraft = {
    profile,
    limits: limitsRead.value,
    tanks: [...(tanksRead.value ?? [])].sort((first, second) => first.order - second.order),
    limitsError: limitsRead.error ?? undefined,
    tanksError: tanksRead.error ?? undefined,
  };
  const unreadableNames = [
    limitsRead.error && STORAGE_TEXT.recordNames.formatLimits(profile.name),
    tanksRead.error && STORAGE_TEXT.recordNames.formatTanks(profile.name),
  ];
  return { aircraft, unreadableNames };
}

/** Reads every profile with its limits and tanks. Never rejects and never writes. */
export async function readAircraft(records: RecordStorage): Promise<AircraftReadResult> {
  const profilesRead = await records.readRecord(PROFILES_KEY, profileEntriesSchema);
  const entries = profilesRead.value ?? [];
  const { profiles, invalidProfileEntries } = partitionProfileEntries(entries);
  const skippedCount = entries.length - profiles.length;
  const results = await Promise.all(
    profiles.map((profile) => readDependentRecords(records, profile))
  );
  return {
    aircraftList: results.map(({ aircraft }) => aircraft),
    invalidProfileEntries,
    isProfilesReadRejected: profilesRead.error === "rejected",
    unreadableNames: [
      profilesRead.error && STORAGE_TEXT.recordNames.profiles,
      skippedCount > 0 ? STORAGE_TEXT.recordNames.formatProfileCount(skippedCount) : null,
      ...results.flatMap(({ unreadableNames }) => unreadableNames),
    ].filter((name) => name !== null),
  };
}
