import type { z } from "zod";
import { parseDecimalInput } from "@/domain/aircraft/decimalInput";
import {
  convertFromFieldUnit,
  type FieldUnit,
  formatFieldValue,
  formatRangeBound,
} from "@/domain/aircraft/fieldUnits";
import { FIELD_ERROR_TEXT as ERROR_TEXT, type FieldText } from "@/i18n/formText";

export type InputKind = "words" | "uppercase" | "integer" | "decimal" | "signedDecimal";

/** Describes one input, for both its rendering and its validation. */
export interface FormField<Value = unknown> extends FieldText {
  /** Dot-separated path in the form values. */
  path: string;
  inputKind: InputKind;
  /** The rule of the stored value. The field is optional if this accepts null. */
  schema: z.ZodType<Value | null>;
  unit?: FieldUnit;
  /** The stored value in `unit`, which an untouched input shows after the unit has changed. */
  storedText?: string;
}

export interface NumberField extends FormField<number> {
  unit: FieldUnit;
  allowsGrouping?: boolean;
}

/** Either `value`, which is null for a blank optional field, or `errorMessage` is defined. */
interface FieldResult<Value> {
  value?: Value | null;
  errorMessage?: string;
}

function validateValue<Value>(
  value: Value | null,
  schema: z.ZodType<Value | null>,
  describeIssue: z.core.$ZodErrorMap
): FieldResult<Value> {
  const { data, error } = schema.safeParse(value, {
    error: value === null ? () => ERROR_TEXT.required : describeIssue,
  });
  return { value: data, errorMessage: error?.issues[0]?.message };
}

export function parseTextField(
  text: string,
  { name, schema }: FormField<string>
): FieldResult<string> {
  return validateValue(text.trim() || null, schema, (issue) =>
    issue.code === "too_big" ? ERROR_TEXT.formatMaxLength(name, Number(issue.maximum)) : undefined
  );
}

function describeNumberIssue(issue: z.core.$ZodRawIssue, { name, unit }: NumberField): string {
  if (issue.code === "too_big") {
    return ERROR_TEXT.formatMaximum(
      name,
      formatRangeBound(Number(issue.maximum), unit, Math.floor)
    );
  }
  if (issue.code === "too_small") {
    const bound = formatRangeBound(Number(issue.minimum), unit, Math.ceil);
    return ERROR_TEXT.formatMinimum(name, bound, issue.inclusive === true);
  }
  return Number.isFinite(issue.input)
    ? ERROR_TEXT.formatInteger(name)
    : ERROR_TEXT.formatOverflow(name);
}

/**
 * Returns the value in its stored unit. The input shows a stored value rounded, so a number that
 * reads the same as one of `storedValues` yields that exact value, and saving never shifts it.
 */
export function parseNumberField(
  text: string,
  field: NumberField,
  storedValues: readonly (number | null | undefined)[]
): FieldResult<number> {
  const { name, unit, schema, allowsGrouping } = field;
  const parseResult = parseDecimalInput(text, { allowsGrouping });
  if ("errorCause" in parseResult) {
    return {
      errorMessage: ERROR_TEXT.formatSyntax(name, ERROR_TEXT.syntax[parseResult.errorCause]),
    };
  }
  const convertedValue =
    parseResult.value === null ? null : convertFromFieldUnit(parseResult.value, unit);
  const displayedText = formatFieldValue(convertedValue, unit);
  const storedValue = storedValues.find((value) => formatFieldValue(value, unit) === displayedText);
  return validateValue(storedValue ?? convertedValue, schema, (issue) =>
    describeNumberIssue(issue, field)
  );
}

/** Returns the value of `result`, after adding its error, if any, to `context` at `field.path`. */
export function unwrapFieldResult<Value>(
  { value, errorMessage }: FieldResult<Value>,
  field: FormField,
  context: z.RefinementCtx
) {
  if (errorMessage !== undefined) {
    context.addIssue({ code: "custom", path: field.path.split("."), message: errorMessage });
  }
  return value;
}
