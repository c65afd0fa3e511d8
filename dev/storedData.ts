import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import { createSampleAircraft } from "@/dev/sampleAircraft";
import type { Aircraft } from "@/types/aircraft";
import type { AppSettings } from "@/types/settings";

export interface StoredData {
  /** Defaults to one complete sample aircraft. The first is active. */
  aircraftList?: readonly Aircraft[];
  settings?: Partial<AppSettings>;
  /** Null leaves the course off. */
  courseDeg?: number | null;
  /** Raw text by key, which replaces the generated entry. */
  rawEntries?: Record<string, string>;
}

/** Returns the storage entries of an installation whose notice has been accepted. */
export function createStorageEntries({
  aircraftList = [createSampleAircraft()],
  settings,
  courseDeg = 0,
  rawEntries,
}: StoredData = {}): Record<string, string> {
  const entries: Record<string, string> = {
    settings: JSON.stringify({
      ...DEFAULT_SETTINGS,
      disclaimerAcceptedAt: "2027-01-01T12:00:00.000Z",
      activeProfileId: aircraftList[0]?.profile.id ?? null,
      ...settings,
    }),
    course: JSON.stringify(courseDeg === null ? { courseDeg: 0, isOn: false } : { courseDeg }),
    profiles: JSON.stringify(aircraftList.map(({ profile }) => profile)),
  };
  for (const { profile, limits, tanks } of aircraftList) {
    if (limits !== null) {
      entries[`limits:${profile.id}`] = JSON.stringify(limits);
    }
    if (tanks.length > 0) {
      entries[`tanks:${profile.id}`] = JSON.stringify(tanks);
    }
  }
  return { ...entries, ...rawEntries };
}
