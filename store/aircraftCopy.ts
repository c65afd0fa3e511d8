import { MAX_AIRCRAFT_NAME_LENGTH } from "@/domain/aircraft/sizeLimits";
import { STORAGE_TEXT } from "@/i18n/storageText";
import type { Aircraft } from "@/types/aircraft";

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the first unused numbered name, with `name` truncated so that the suffix fits. */
function createCopyName(name: string, usedNames: readonly string[], copyNumber = 1): string {
  const suffix = STORAGE_TEXT.formatCopySuffix(copyNumber);
  const prefix = name.slice(0, MAX_AIRCRAFT_NAME_LENGTH - suffix.length);
  const copyName = prefix.replace(TRAILING_HIGH_SURROGATE, "").trimEnd() + suffix;
  return usedNames.includes(copyName) ? createCopyName(name, usedNames, copyNumber + 1) : copyName;
}

interface CopyOptions {
  usedNames: readonly string[];
  /** ISO 8601. */
  timestamp: string;
  createUuid: () => string;
}

/** Copies the profile, limits and tanks under new ids and a distinct name. */
export function copyAircraft(
  { profile, limits, tanks }: Aircraft,
  { usedNames, timestamp, createUuid }: CopyOptions
): Aircraft {
  const profileId = createUuid();
  return {
    profile: {
      ...profile,
      id: profileId,
      name: createCopyName(profile.name, usedNames),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    limits: limits && { ...limits, profileId },
    tanks: tanks.map((tank) => ({ ...tank, id: createUuid(), profileId })),
  };
}
