import { z } from "zod";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import type { AppSettings } from "@/types/settings";

type SettingName = keyof AppSettings;

const offsetAngleSchema = z.number().min(-180).max(180);

const SETTING_SCHEMAS: { [Name in SettingName]: z.ZodType<AppSettings[Name]> } = {
  activeProfileId: z.string().nullable(),
  speedUnit: z.enum(["kt", "mph"]),
  temperatureUnit: z.enum(["celsius", "fahrenheit"]),
  pressureUnit: z.enum(["psi", "bar"]),
  volumeUnit: z.enum(["litre", "usGallon"]),
  theme: z.enum(["dark", "day", "night"]),
  demoMode: z.boolean(),
  sensorSource: z.enum(["none", "module"]),
  attitudeOffsetPitch: offsetAngleSchema,
  attitudeOffsetRoll: offsetAngleSchema,
  disclaimerAcceptedAt: z.iso.datetime({ offset: true }).nullable(),
  trackReference: z.enum(["magnetic", "true"]),
  mountType: z.enum(["fixed", "yoke"]),
  yokeDeclinedFlightId: z.string().nullable(),
  levelErrorFlightId: z.string().nullable(),
  isSoundEnabled: z.boolean(),
  altitudeBugFt: z.number().nullable(),
};

/** Accepts any object: `parseSettings` validates each field separately. */
export const settingsRecordSchema = z.looseObject({});

/** Returns the settings in `record`, with the default in place of each absent or invalid field. */
export function parseSettings(record: Record<string, unknown> | null) {
  const settings = { ...DEFAULT_SETTINGS };
  const invalidNames: SettingName[] = [];
  for (const name of Object.keys(SETTING_SCHEMAS) as SettingName[]) {
    const result = SETTING_SCHEMAS[name].safeParse(record?.[name]);
    if (result.success) {
      Object.assign(settings, { [name]: result.data });
    } else if (record?.[name] !== undefined) {
      invalidNames.push(name);
    }
  }
  return { settings, invalidNames };
}

/** A record with `courseDeg` alone is a course that is on, in the selected track reference. */
export const courseRecordSchema = z.object({
  courseDeg: z.int().min(0).max(359),
  reference: SETTING_SCHEMAS.trackReference.optional(),
  isOn: z.boolean().default(true),
  isHomeSelected: z.boolean().default(false),
});

export type CourseRecord = z.infer<typeof courseRecordSchema>;
