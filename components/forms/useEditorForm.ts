import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
  useForm,
  useWatch,
} from "react-hook-form";
import type { z } from "zod";

interface FormDefinition<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
}

/** Disables revalidation and error focus, which `EditorScreen` implements. */
export function useEditorForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
}: FormDefinition<Values, Output>) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    reValidateMode: "onSubmit",
    shouldFocusError: false,
  });
}

/** Returns all values of `form`, and renders again when one changes. */
export function useFormValues<Values extends FieldValues, Output>({
  control,
}: UseFormReturn<Values, unknown, Output>): Values {
  // Every field has a default value, so none is missing.
  return useWatch({ control }) as Values;
}
