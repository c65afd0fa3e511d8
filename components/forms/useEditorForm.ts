import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";

interface FormDefinition<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
}

/** Leaves revalidation and the focus after a failed Save to `EditorScreen`. */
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
