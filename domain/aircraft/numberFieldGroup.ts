import type { z } from "zod";
import {
  formatFieldValue,
  formatQuantity,
  formatSteppedQuantity,
} from "@/domain/aircraft/fieldUnits";
import {
  type NumberField,
  parseNumberField,
  unwrapFieldResult,
} from "@/domain/aircraft/formFields";
import {
  findOrderViolations,
  invertOrderRule,
  type OrderRule,
  type OrderViolation,
} from "@/domain/aircraft/orderRules";
import { FIELD_ERROR_TEXT } from "@/i18n/formText";

type NumberValues<Key extends string> = Partial<Record<Key, number | null>>;

function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Result
): Record<Key, Result> {
  const keys = Object.keys(record) as Key[];
  return Object.fromEntries(keys.map((key) => [key, mapValue(record[key], key)])) as Record<
    Key,
    Result
  >;
}

/** Binds the number fields of one record to their `orderRules` and their `storedValues`. */
export function createNumberFieldGroup<Key extends string>(
  fields: Record<Key, NumberField>,
  orderRules: readonly OrderRule<Key>[],
  storedValues: NumberValues<NoInfer<Key>>
) {
  /** Siblings are included so that two fields that read the same also compare as equal. */
  function getStoredValuesInUnitOf(key: Key) {
    const siblingValues = mapValues(fields, ({ unit }, siblingKey) =>
      unit === fields[key].unit ? storedValues[siblingKey] : undefined
    );
    return [storedValues[key], ...Object.values<number | null | undefined>(siblingValues)];
  }

  /** For a band that ends at its red line, suggests a shorter band: the red line must not move. */
  function describeViolation(
    { field, relation, boundField, bound, bandEndField }: OrderViolation<Key>,
    isEqualToBound: boolean
  ) {
    const { name, unit } = fields[field];
    const boundLabel = fields[boundField].label;
    const message = FIELD_ERROR_TEXT.formatOrder(
      name,
      relation,
      boundLabel,
      formatQuantity(bound, unit)
    );
    if (bandEndField === undefined || !isEqualToBound) {
      return message;
    }
    const isBandAboveRedLine = relation === (field === bandEndField ? "above" : "below");
    const suggestion = formatSteppedQuantity(bound, unit, isBandAboveRedLine ? 1 : -1);
    return `${message} ${FIELD_ERROR_TEXT.formatBandEndHint(fields[bandEndField].label, suggestion)}`;
  }

  function parseFields(texts: Record<Key, string>) {
    const results = mapValues(fields, (field, key) =>
      parseNumberField(texts[key], field, getStoredValuesInUnitOf(key))
    );
    const values = mapValues(results, ({ value }) => value);
    // The stored record is valid, so of two conflicting fields the changed one gets the error.
    const rules = orderRules.map((rule) =>
      values[rule.field] === storedValues[rule.field] ? invertOrderRule(rule) : rule
    );
    for (const violation of findOrderViolations(values, rules)) {
      results[violation.field] = {
        errorMessage: describeViolation(violation, values[violation.field] === violation.bound),
      };
    }
    return results;
  }

  return {
    defaultTexts: mapValues(fields, ({ unit }, key) => formatFieldValue(storedValues[key], unit)),
    /** Returns the values in stored units; a blank or invalid field is undefined. */
    readValidValues: (texts: Record<Key, string>) =>
      mapValues(parseFields(texts), ({ value }) => value ?? undefined),
    /** Returns the values in stored units, and adds each error to `context`. */
    validateTexts: (texts: Record<Key, string>, context: z.RefinementCtx) =>
      mapValues(parseFields(texts), (result, key) =>
        unwrapFieldResult(result, fields[key], context)
      ),
  };
}
