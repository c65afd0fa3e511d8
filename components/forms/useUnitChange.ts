import { useEffect, useRef } from "react";
import { type FieldValues, get, useFormContext, useFormState } from "react-hook-form";
import { getUnitSymbol } from "@/domain/aircraft/fieldUnits";
import type { FormField } from "@/domain/aircraft/formFields";
import { useShowToast } from "@/hooks/useShowToast";
import { EDITOR_TEXT } from "@/i18n/formText";

/**
 * Updates the fields whose unit has changed. A typed number keeps its text, because it was copied
 * from a manual in the new unit. Every other field shows its stored value, converted.
 * `defaultValues` is the stored record as form values, in the current units.
 */
export function useUnitChange(fields: readonly FormField[], defaultValues: FieldValues) {
  const { getValues, setValue, resetDefaultValues, trigger } = useFormContext();
  const { touchedFields } = useFormState();
  const showToast = useShowToast();
  const previousFieldsRef = useRef(fields);

  useEffect(() => {
    const previousUnits = previousFieldsRef.current.map(({ unit }) => unit);
    previousFieldsRef.current = fields;
    const changedFields = fields.filter(
      ({ unit, storedText }) => storedText !== undefined && !previousUnits.includes(unit)
    );
    if (changedFields.length === 0) {
      return;
    }
    resetDefaultValues(defaultValues);
    for (const { path, storedText } of changedFields) {
      if (!get(touchedFields, path)) {
        setValue(path, storedText, { shouldDirty: true });
      }
    }
    const filledFields = changedFields.filter(({ path }) => getValues(path) !== "");
    trigger(filledFields.map(({ path }) => path));
    const typedUnit = filledFields.find(({ path }) => get(touchedFields, path))?.unit;
    if (typedUnit !== undefined) {
      showToast({ kind: "info", text: EDITOR_TEXT.formatUnitChange(getUnitSymbol(typedUnit)) });
    }
  });
}
