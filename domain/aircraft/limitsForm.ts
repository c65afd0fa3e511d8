import { z } from "zod";
import { type FieldUnit, formatFieldValue } from "@/domain/aircraft/fieldUnits";
import type { NumberField } from "@/domain/aircraft/formFields";
import { createNumberFieldGroup } from "@/domain/aircraft/numberFieldGroup";
import { LIMIT_ORDER_RULES } from "@/domain/aircraft/orderRules";
import { engineLimitsSchema } from "@/domain/aircraft/schemas";
import { LIMITS_FORM_TEXT } from "@/i18n/formText";
import type { LimitsInput } from "@/types/aircraft";
import type { DisplayUnits } from "@/types/settings";

type LimitKey = keyof LimitsInput;

const { shape } = engineLimitsSchema;

/** Returns the fields, initial values and schema of the editor. `limits` is null until first saved. */
export function createLimitsForm(
  limits: LimitsInput | null,
  { pressureUnit, temperatureUnit }: Pick<DisplayUnits, "pressureUnit" | "temperatureUnit">
) {
  function createLimitField(key: LimitKey, unit: FieldUnit): NumberField {
    return {
      ...LIMITS_FORM_TEXT.fields[key],
      path: key,
      inputKind: "decimal",
      schema: shape[key],
      unit,
      storedText: formatFieldValue(limits?.[key], unit),
    };
  }

  const fields: Record<LimitKey, NumberField> = {
    rpmRedline: {
      ...createLimitField("rpmRedline", "rpm"),
      inputKind: "integer",
      allowsGrouping: true,
    },
    coolantMax: createLimitField("coolantMax", temperatureUnit),
    egtMax: { ...createLimitField("egtMax", temperatureUnit), allowsGrouping: true },
    chtMax: createLimitField("chtMax", temperatureUnit),
    oilPressMin: createLimitField("oilPressMin", pressureUnit),
    oilPressGreenLo: createLimitField("oilPressGreenLo", pressureUnit),
    oilPressGreenHi: createLimitField("oilPressGreenHi", pressureUnit),
    oilPressMax: createLimitField("oilPressMax", pressureUnit),
    oilTempMin: { ...createLimitField("oilTempMin", temperatureUnit), inputKind: "signedDecimal" },
    oilTempGreenLo: createLimitField("oilTempGreenLo", temperatureUnit),
    oilTempGreenHi: createLimitField("oilTempGreenHi", temperatureUnit),
    oilTempMax: createLimitField("oilTempMax", temperatureUnit),
  };
  const group = createNumberFieldGroup(fields, LIMIT_ORDER_RULES, limits ?? {});

  return {
    fields,
    defaultValues: group.defaultTexts,
    schema: z.preprocess(group.validateTexts, z.object(shape).omit({ profileId: true })),
    readValidLimits: group.readValidValues,
  };
}
