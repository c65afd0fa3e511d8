import { z } from "zod";
import {
  aircraftProfileSchema,
  engineLimitsSchema,
  fuelTanksSchema,
} from "@/domain/aircraft/schemas";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { RecordStorage } from "@/storage/recordStorage";
import { getLimitsKey, getTanksKey, PROFILES_KEY } from "@/storage/storageKeys";
import type {
  Aircraft,
  AircraftProfile,
  StoredAircraft,
  UnreadableProfile,
} from "@/types/aircraft";

const profileEntriesSchema = z.array(z.unknown());
const { shape } = aircraftProfileSchema;
const profileIdentitySchema = z
  .object({ id: shape.id.nullable().catch(null), name: shape.name.nullable().catch(null) })
  .catch({ id: null, name: null });

/** Validates each entry separately. An entry that repeats an earlier id is unreadable too. */
function partitionProfileEntries(entries: readonly unknown[]) {
  const profilesById = new Map<string, AircraftProfile>();
  const unreadableProfiles: UnreadableProfile[] = [];
  for (const entry of entries) {
    const { data: profile } = aircraftProfileSchema.safeParse(entry);
    if (profile === undefined || profilesById.has(profile.id)) {
      unreadableProfiles.push({ ...profileIdentitySchema.parse(entry), entry });
    } else {
      profilesById.set(profile.id, profile);
    }
  }
  return { profiles: [...profilesById.values()], unreadableProfiles };
}

/** Reads the limits and tanks of `profile`. Never rejects. */
export async function readDependentRecords(
  records: RecordStorage,
  profile: AircraftProfile
): Promise<Aircraft> {
  const hasMatchingProfileId = ({ profileId }: { profileId: string }) => profileId === profile.id;
  const [limitsRead, tanksRead] = await Promise.all([
    records.readRecord(getLimitsKey(profile.id), engineLimitsSchema.refine(hasMatchingProfileId)),
    records.readRecord(
      getTanksKey(profile.id),
      fuelTanksSchema.refine((tanks) =>
        tanks.every((tank) => hasMatchingProfileId(tank) && tank.order < tanks.length)
      )
    ),
  ]);
  return {
    profile,
    limits: limitsRead.value,
    tanks: [...(tanksRead.value ?? [])].sort((first, second) => first.order - second.order),
    limitsError: limitsRead.error ?? undefined,
    tanksError: tanksRead.error ?? undefined,
  };
}

/** Reads every profile with its limits and tanks. Never rejects and never writes. */
export async function readAircraft(records: RecordStorage): Promise<StoredAircraft> {
  const { value, error } = await records.readRecord(PROFILES_KEY, profileEntriesSchema);
  const { profiles, unreadableProfiles } = partitionProfileEntries(value ?? []);
  return {
    aircraftList: await Promise.all(
      profiles.map((profile) => readDependentRecords(records, profile))
    ),
    unreadableProfiles,
    profilesError: error,
  };
}

/** Returns the user-facing name of each record that could not be read. */
export function listUnreadableNames({
  aircraftList,
  unreadableProfiles,
  profilesError,
}: StoredAircraft): string[] {
  const { profiles, formatProfileCount, formatLimits, formatTanks } = STORAGE_TEXT.recordNames;
  return [
    profilesError && profiles,
    unreadableProfiles.length > 0 && formatProfileCount(unreadableProfiles.length),
    ...aircraftList.flatMap(({ profile, limitsError, tanksError }) => [
      limitsError && formatLimits(profile.name),
      tanksError && formatTanks(profile.name),
    ]),
  ].filter((name) => typeof name === "string");
}
