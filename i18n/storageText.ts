import type { AppSettings } from "@/types/settings";

const MAX_LISTED_NAME_COUNT = 3;
const UNREAD_DETAIL = "This device's storage did not answer.\nNothing has been deleted.";
const CORRUPT_DETAIL = "Enter them again. Saving replaces the damaged ones.";

function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const omittedCount = names.length - listedNames.length;
  const lastName = omittedCount > 0 ? `${omittedCount} more` : listedNames.pop();
  return listedNames.length > 0 ? `${listedNames.join(", ")} and ${lastName}` : `${lastName}`;
}

export const STORAGE_TEXT = {
  recordNames: {
    settings: "your settings",
    course: "your course",
    profiles: "your aircraft",
    formatProfileCount: (profileCount: number) => `${profileCount} of your aircraft`,
    formatLimits: (aircraftName: string) => `the engine limits of ${aircraftName}`,
    formatTanks: (aircraftName: string) => `the tanks of ${aircraftName}`,
  },
  settingNames: {
    activeProfileId: "which aircraft is active",
    speedUnit: "your speed unit",
    temperatureUnit: "your temperature unit",
    pressureUnit: "your pressure unit",
    volumeUnit: "your fuel unit",
    theme: "your theme",
    demoMode: "the demo setting",
    sensorSource: "your sensor source",
    attitudeOffsetPitch: "your attitude level in pitch",
    attitudeOffsetRoll: "your attitude level in roll",
    disclaimerAcceptedAt: "when you accepted the notice",
    trackReference: "your track reference",
    mountType: "your mount type",
    yokeDeclinedFlightId: "your last choice of mount",
    levelErrorFlightId: "the last check of the horizon",
    isSoundEnabled: "the sound setting",
    altitudeBugFt: "your altitude bug",
  } satisfies Record<keyof AppSettings, string>,
  formatReadFailure: (recordNames: readonly string[]) =>
    `Could not read ${formatNameList(recordNames)}. Check your setup before you fly.`,
  writeFailures: {
    settings: "Could not save your settings. The change lasts until you close KitGlass.",
    course: "Could not save the course. It stays set until you close KitGlass.",
    profile: "Could not save the aircraft. Check this device's free space and try again.",
    duplicate: "Could not duplicate the aircraft. Check this device's free space and try again.",
    delete: "Could not delete the aircraft. Nothing was changed.",
    limits: "Could not save the engine limits. Check this device's free space and try again.",
    tanks: "Could not save the tanks. Check this device's free space and try again.",
  },
  settingsRecovered: "Your saved settings are back in use.",
  unread: {
    settings: {
      title: "Could not read your settings",
      detail:
        "Nothing has been deleted. Until they are read, units and attitude level are defaults.",
    },
    profiles: { title: "Could not read your aircraft", detail: UNREAD_DETAIL },
    limits: { title: "Could not read the engine limits", detail: UNREAD_DETAIL },
    tanks: { title: "Could not read the tanks", detail: UNREAD_DETAIL },
  },
  corrupt: {
    profiles: {
      title: "Your saved aircraft are damaged",
      detail: "KitGlass cannot open them. Creating an aircraft starts a new list.",
    },
    limits: { title: "The saved engine limits are damaged", detail: CORRUPT_DETAIL },
    tanks: { title: "The saved tanks are damaged", detail: CORRUPT_DETAIL },
  },
  stillUnread: {
    retry: "Still could not read your data. If this continues, restart the device.",
    settings: "Your saved settings still cannot be read. Check your units and attitude level.",
    profiles: "Could not save, because your other aircraft cannot be read. Try again.",
    limits: "Not saved, because the stored engine limits had not been read. Open them again.",
    tanks: "Not saved, because the stored tanks had not been read. Open them again.",
    duplicate: "Could not duplicate, because the engine limits or tanks cannot be read. Try again.",
  },
  profileMissing: "This aircraft has been deleted.",
  formatProfileLimit: (maxProfileCount: number) =>
    `KitGlass holds up to ${maxProfileCount} aircraft. Delete one to add another.`,
  formatCopySuffix: (copyNumber: number) => (copyNumber === 1 ? " copy" : ` copy ${copyNumber}`),
} as const;
