import { useEffect } from "react";
import { useFormContext } from "react-hook-form";
import type { FormField } from "@/domain/aircraft/formFields";

/**
 * react-hook-form revalidates only the changed field, but an edit can cause or resolve an error on
 * another. Each keystroke therefore rechecks every field in error. New errors wait for the returned
 * function, called on blur, so that a half-typed number and a field not reached yet show none.
 */
export function useLiveValidation(fields: readonly FormField[]): () => void {
  const { subscribe, trigger, getFieldState, getValues } = useFormContext();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => {
          const invalidPaths = fields
            .map(({ path }) => path)
            .filter((path) => getFieldState(path).invalid);
          if (invalidPaths.length > 0) {
            trigger(invalidPaths);
          }
        },
      }),
    [fields, subscribe, trigger, getFieldState]
  );

  return function validateFilledFields() {
    trigger(fields.map(({ path }) => path).filter((path) => getValues(path) !== ""));
  };
}
