import { useEffect, useRef } from "react";
import { useFormContext } from "react-hook-form";
import type { FormField } from "@/domain/aircraft/formFields";
import { FIELD_ERROR_TEXT } from "@/i18n/formText";

/**
 * react-hook-form revalidates only the changed field, but an edit can cause or resolve an error on
 * another. Each keystroke therefore rechecks every field in error. New errors wait for the returned
 * function, called on blur, so that incomplete input and unvisited fields show none.
 *
 * An order error can also move to the other field of its rule. After a keystroke has cleared an
 * error, every filled field is therefore rechecked until the blur.
 */
export function useLiveValidation(fields: readonly FormField[]): () => void {
  const { subscribe, trigger, getFieldState, getValues } = useFormContext();
  const hasClearedErrorRef = useRef(false);

  function validateFilledFields() {
    trigger(fields.map(({ path }) => path).filter((path) => getValues(path) !== ""));
  }

  async function revalidateFields() {
    const errors = fields.flatMap(({ path }) => {
      const { error } = getFieldState(path);
      return error ? [{ path, message: error.message }] : [];
    });
    if (errors.length > 0) {
      await trigger(errors.map(({ path }) => path));
    }
    hasClearedErrorRef.current ||= errors.some(
      ({ path, message }) => message !== FIELD_ERROR_TEXT.required && !getFieldState(path).invalid
    );
    if (hasClearedErrorRef.current) {
      validateFilledFields();
    }
  }

  useEffect(() => subscribe({ formState: { values: true }, callback: revalidateFields }));

  return function validateOnBlur() {
    hasClearedErrorRef.current = false;
    validateFilledFields();
  };
}
