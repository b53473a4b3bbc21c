import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { SubmitEventHandler } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { getFieldErrors } from "../lib/errors";

export interface ServerFormOptions<Values, Result> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Partial<Values>>;
  saveValues: (values: Values) => Promise<Result>;
  onSaved?: (result: Result, values: Values) => void;
}

interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm: SubmitEventHandler;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  formError: Error | null;
}

/** A form that validates with the endpoint's schema, and shows the server's errors by their fields. */
export function useServerForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
}: ServerFormOptions<Values, Result>): ServerForm<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  function listOwnFieldErrors(error: Error | null): [name: string, message: string][] {
    return Object.entries(getFieldErrors(error)).filter(([name]) => name in form.getValues());
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: saveValues,
    onSuccess: onSaved,
    onError: (saveError) => {
      for (const [name, message] of listOwnFieldErrors(saveError)) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
    },
  });

  return {
    form,
    submitForm: (event) => void form.handleSubmit((values) => mutate(values))(event),
    isSaving: isPending,
    formError: listOwnFieldErrors(error).length === 0 ? error : null,
  };
}
