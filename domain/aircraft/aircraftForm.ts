import { z } from "zod";
import { formatFieldValue } from "@/domain/aircraft/fieldUnits";
import {
  type FormField,
  type NumberField,
  parseTextField,
  unwrapFieldResult,
} from "@/domain/aircraft/formFields";
import { createNumberFieldGroup } from "@/domain/aircraft/numberFieldGroup";
import { SPEED_ORDER_RULES } from "@/domain/aircraft/orderRules";
import { aircraftProfileSchema } from "@/domain/aircraft/schemas";
import { AIRCRAFT_FORM_TEXT } from "@/i18n/formText";
import type { ProfileInput, VSpeeds } from "@/types/aircraft";
import type { SpeedUnit } from "@/types/settings";

const INITIAL_CYLINDER_COUNT = 4;

type TextKey = Exclude<keyof ProfileInput, "cylinderCount">;

export type AircraftFormValues = Record<TextKey, string> & { cylinderCount: number };

const { shape } = aircraftProfileSchema;
const TEXT = AIRCRAFT_FORM_TEXT.fields;

const NAME_FIELD: FormField<string> = {
  ...TEXT.name,
  path: "name",
  inputKind: "words",
  schema: shape.name,
};
const REGISTRATION_FIELD: FormField<string> = {
  ...TEXT.registration,
  path: "registration",
  inputKind: "uppercase",
  schema: shape.registration,
};

/** Returns the fields, initial values and schema of the editor. `profile` is null for a new one. */
export function createAircraftForm(profile: ProfileInput | null, unit: SpeedUnit) {
  function createSpeedField(key: keyof VSpeeds): NumberField {
    return {
      ...TEXT[key],
      path: key,
      inputKind: "decimal",
      schema: shape[key],
      unit,
      storedText: formatFieldValue(profile?.[key], unit),
    };
  }

  const speedFields = {
    vs0: createSpeedField("vs0"),
    vs1: createSpeedField("vs1"),
    vfe: createSpeedField("vfe"),
    vno: createSpeedField("vno"),
    vne: createSpeedField("vne"),
  };
  const speedGroup = createNumberFieldGroup(speedFields, SPEED_ORDER_RULES, profile ?? {});

  const defaultValues: AircraftFormValues = {
    name: profile?.name ?? "",
    registration: profile?.registration ?? "",
    cylinderCount: profile?.cylinderCount ?? INITIAL_CYLINDER_COUNT,
    ...speedGroup.defaultTexts,
  };

  const schema = z.preprocess(
    (values: AircraftFormValues, context) => ({
      name: unwrapFieldResult(parseTextField(values.name, NAME_FIELD), NAME_FIELD, context),
      registration: unwrapFieldResult(
        parseTextField(values.registration, REGISTRATION_FIELD),
        REGISTRATION_FIELD,
        context
      ),
      cylinderCount: values.cylinderCount,
      ...speedGroup.validateTexts(values, context),
    }),
    z.object(shape).omit({ id: true, createdAt: true, updatedAt: true })
  );

  return {
    identityFields: [NAME_FIELD, REGISTRATION_FIELD],
    speedFields: Object.values(speedFields),
    defaultValues,
    schema,
    readValidSpeeds: speedGroup.readValidValues,
  };
}
