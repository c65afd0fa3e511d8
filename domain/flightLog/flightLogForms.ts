import { z } from "zod";
import type { NumberField } from "@/domain/aircraft/formFields";
import { createNumberFieldGroup } from "@/domain/aircraft/numberFieldGroup";
import { flightIndexSchema, MAX_DURATION_MIN } from "@/domain/flightLog/flightLogRecords";
import { DURATION_FORM_TEXT, HOURS_FORM_TEXT } from "@/i18n/flightLogText";
import { FIELD_ERROR_TEXT } from "@/i18n/formText";
import type { HourSettings } from "@/types/flightLog";

const hourSettingsSchema = flightIndexSchema.omit({ pages: true });

function createHoursField(key: keyof HourSettings): NumberField {
  return {
    ...HOURS_FORM_TEXT.fields[key],
    path: key,
    inputKind: "decimal",
    schema: hourSettingsSchema.shape[key],
    unit: "hour",
  };
}

/** Returns the fields, initial values and schema of the editor for the goal and the prior hours. */
export function createHoursForm(settings: HourSettings) {
  const fields = {
    goalHours: createHoursField("goalHours"),
    priorHours: createHoursField("priorHours"),
  };
  const group = createNumberFieldGroup(fields, [], settings);
  return {
    fields: Object.values(fields),
    defaultValues: group.defaultTexts,
    schema: z.preprocess(group.validateTexts, hourSettingsSchema),
    readValidValues: group.readValidValues,
  };
}

/** The two fields are added, so "1.4" hours, "84" minutes and 1 h 24 min are the same duration. */
const DURATION_FIELDS: Record<"hours" | "minutes", NumberField> = {
  hours: {
    ...DURATION_FORM_TEXT.fields.hours,
    path: "hours",
    inputKind: "decimal",
    schema: z
      .number()
      .nonnegative()
      .max(MAX_DURATION_MIN / 60)
      .nullable(),
    unit: "hour",
  },
  minutes: {
    ...DURATION_FORM_TEXT.fields.minutes,
    path: "minutes",
    inputKind: "integer",
    schema: z.int().nonnegative().max(MAX_DURATION_MIN).nullable(),
    unit: "minute",
  },
};

/** Returns the fields, initial values and schema of the duration editor, whose output is minutes. */
export function createDurationForm(durationMin: number) {
  const storedValues = { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 };
  const group = createNumberFieldGroup(DURATION_FIELDS, [], storedValues);

  function validateDuration(texts: typeof group.defaultTexts, context: z.RefinementCtx) {
    const { hours, minutes } = group.validateTexts(texts, context);
    const totalMin = Math.round((hours ?? 0) * 60) + (minutes ?? 0);
    const areFieldsValid = hours !== undefined && minutes !== undefined;
    if (areFieldsValid && (totalMin < 1 || totalMin > MAX_DURATION_MIN)) {
      // An empty input shows its error inside itself, where a sentence does not fit.
      const message =
        hours === null && minutes === null
          ? FIELD_ERROR_TEXT.required
          : DURATION_FORM_TEXT.formatRange(MAX_DURATION_MIN / 60);
      const path = [minutes === null ? "hours" : "minutes"];
      context.addIssue({ code: "custom", path, message });
    }
    return totalMin;
  }

  return {
    fields: Object.values(DURATION_FIELDS),
    defaultValues: group.defaultTexts,
    schema: z.preprocess(validateDuration, z.number()),
  };
}
