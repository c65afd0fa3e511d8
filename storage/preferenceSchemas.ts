import { z } from "zod";
import { DEFAULT_SETTINGS } from "@/constants/defaultSettings";
import type { AppSettings, CourseState } from "@/types/settings";

const offsetAngleSchema = z.number().min(-180).max(180);

/** A field with a default may be absent from a stored record. */
export const appSettingsSchema: z.ZodType<AppSettings> = z.object({
  activeProfileId: z.string().nullable().default(DEFAULT_SETTINGS.activeProfileId),
  speedUnit: z.enum(["kt", "mph"]),
  temperatureUnit: z.enum(["celsius", "fahrenheit"]).default(DEFAULT_SETTINGS.temperatureUnit),
  pressureUnit: z.enum(["psi", "bar"]).default(DEFAULT_SETTINGS.pressureUnit),
  volumeUnit: z.enum(["litre", "usGallon"]).default(DEFAULT_SETTINGS.volumeUnit),
  theme: z.enum(["dark", "day", "night"]),
  demoMode: z.boolean(),
  sensorSource: z.enum(["none", "module"]),
  attitudeOffsetPitch: offsetAngleSchema,
  attitudeOffsetRoll: offsetAngleSchema,
  disclaimerAcceptedAt: z.iso
    .datetime({ offset: true })
    .nullable()
    .default(DEFAULT_SETTINGS.disclaimerAcceptedAt),
  trackReference: z.enum(["magnetic", "true"]).default(DEFAULT_SETTINGS.trackReference),
  mountType: z.enum(["fixed", "yoke"]).default(DEFAULT_SETTINGS.mountType),
  isSoundEnabled: z.boolean().default(DEFAULT_SETTINGS.isSoundEnabled),
  altitudeBugFt: z.number().nullable().default(DEFAULT_SETTINGS.altitudeBugFt),
});

export const courseStateSchema: z.ZodType<CourseState> = z.object({
  courseDeg: z.int().min(0).max(359),
});
